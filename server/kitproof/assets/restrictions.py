"""Whether an asset may be used. The app has the same rule; both are tested against test/rule-cases.json."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypedDict

from django.db import models
from django.db.models import Q

from kitproof.assets.booked_periods import BookedPeriod, IntendedLoan, is_reserved
from kitproof.assets.models import Asset, AssetStatus, DueReason
from kitproof.assets.timed_blocks import (
    CertificateSummary,
    IssueSummary,
    is_certificate_blocking,
    is_issue_blocking,
)
from kitproof.assets.user_state import UserState, find_best_qualification, is_qualification_expired

# Without `until`, an expiry within this period is advisory.
ADVISORY_PERIOD = timedelta(days=30)


class Readiness(models.TextChoices):
    BLOCKED = "blocked"
    CHECK_REQUIRED = "check_required"
    READY = "ready"


class RestrictionLevel(models.TextChoices):
    BLOCKING = "blocking"
    CHECK_REQUIRED = "check_required"
    ADVISORY = "advisory"


class RestrictionCode(models.TextChoices):
    ARCHIVED = "archived"
    BLOCKING_ISSUE = "blocking_issue"
    ASSET_MISSING = "asset_missing"
    CERTIFICATE_MISSING = "certificate_missing"
    CERTIFICATE_EXPIRED = "certificate_expired"
    QUALIFICATION_MISSING = "qualification_missing"
    QUALIFICATION_EXPIRED = "qualification_expired"
    NEVER_INSPECTED = "never_inspected"
    INSPECTION_OVERDUE = "inspection_overdue"
    REINSPECTION_DUE = "reinspection_due"
    OPEN_ISSUE = "open_issue"
    CERTIFICATE_DUE = "certificate_due"
    QUALIFICATION_DUE = "qualification_due"
    RESERVED = "reserved"


LEVELS_BY_CODE = {
    RestrictionCode.ARCHIVED: RestrictionLevel.BLOCKING,
    RestrictionCode.BLOCKING_ISSUE: RestrictionLevel.BLOCKING,
    RestrictionCode.ASSET_MISSING: RestrictionLevel.BLOCKING,
    RestrictionCode.CERTIFICATE_MISSING: RestrictionLevel.BLOCKING,
    RestrictionCode.CERTIFICATE_EXPIRED: RestrictionLevel.BLOCKING,
    RestrictionCode.QUALIFICATION_MISSING: RestrictionLevel.BLOCKING,
    RestrictionCode.QUALIFICATION_EXPIRED: RestrictionLevel.BLOCKING,
    RestrictionCode.NEVER_INSPECTED: RestrictionLevel.CHECK_REQUIRED,
    RestrictionCode.INSPECTION_OVERDUE: RestrictionLevel.CHECK_REQUIRED,
    RestrictionCode.REINSPECTION_DUE: RestrictionLevel.CHECK_REQUIRED,
    RestrictionCode.OPEN_ISSUE: RestrictionLevel.ADVISORY,
    RestrictionCode.CERTIFICATE_DUE: RestrictionLevel.ADVISORY,
    RestrictionCode.QUALIFICATION_DUE: RestrictionLevel.ADVISORY,
    RestrictionCode.RESERVED: RestrictionLevel.ADVISORY,
}
CODE_ORDER = list(RestrictionCode)
# These block the user and not the asset, so they change no readiness.
USER_BLOCK_CODES = (RestrictionCode.QUALIFICATION_MISSING, RestrictionCode.QUALIFICATION_EXPIRED)


class ScheduleSummary(TypedDict):
    id: str
    templateId: str
    intervalCount: int
    intervalUnit: str
    isUseBased: bool
    teamId: str | None
    lastPassedAt: str | None
    nextDueAt: str | None
    nextDueReading: float | None
    dueReason: str


class AssignmentSummary(TypedDict):
    id: str
    templateId: str
    dueAt: str


class Cause(TypedDict):
    id: str


@dataclass(frozen=True)
class AssetState:
    """The inputs of `list_restrictions`, as the API returns them. The primary schedule is first."""

    status: str
    schedules: Sequence[ScheduleSummary]
    open_issues: Sequence[IssueSummary]
    one_off_assignments: Sequence[AssignmentSummary]
    is_missing: bool = False
    certificates: Sequence[CertificateSummary] = ()
    booked_periods: Sequence[BookedPeriod] = ()


@dataclass(frozen=True)
class Restriction:
    code: RestrictionCode
    # The id of the record that causes it.
    ref_id: str | None = None

    @property
    def level(self) -> RestrictionLevel:
        return LEVELS_BY_CODE[self.code]


def list_restrictions(
    state: AssetState,
    *,
    at: datetime,
    until: datetime | None = None,
    user: UserState | None = None,
    intended_loan: IntendedLoan | None = None,
) -> list[Restriction]:
    """Return every restriction that applies at `at`, the most severe level first."""
    until = until or at + ADVISORY_PERIOD
    blocking_certificates = [row for row in state.certificates if is_certificate_blocking(row, at)]
    causes_by_code: dict[RestrictionCode, Sequence[Cause]] = {
        RestrictionCode.BLOCKING_ISSUE: [
            issue for issue in state.open_issues if is_issue_blocking(issue, at)
        ],
        RestrictionCode.CERTIFICATE_MISSING: [
            get_certificate_cause(row) for row in blocking_certificates if not row["certificateId"]
        ],
        RestrictionCode.CERTIFICATE_EXPIRED: [
            get_certificate_cause(row) for row in blocking_certificates if row["certificateId"]
        ],
        RestrictionCode.NEVER_INSPECTED: [
            schedule for schedule in state.schedules if schedule["lastPassedAt"] is None
        ],
        RestrictionCode.INSPECTION_OVERDUE: [
            *(schedule for schedule in state.schedules if is_schedule_overdue(schedule, at)),
            *(assignment for assignment in state.one_off_assignments if is_past(assignment["dueAt"], at)),
        ],
        RestrictionCode.REINSPECTION_DUE: [
            schedule for schedule in state.schedules[:1] if schedule["dueReason"] == DueReason.REINSPECTION
        ],
        RestrictionCode.OPEN_ISSUE: [
            issue for issue in state.open_issues if not is_issue_blocking(issue, at)
        ],
        RestrictionCode.CERTIFICATE_DUE: [
            get_certificate_cause(row)
            for row in state.certificates
            if row not in blocking_certificates and is_certificate_blocking(row, until)
        ],
    }
    restrictions = [Restriction(RestrictionCode.ARCHIVED)] if state.status == AssetStatus.ARCHIVED else []
    if state.is_missing:
        restrictions.append(Restriction(RestrictionCode.ASSET_MISSING))
    for code, causes in causes_by_code.items():
        restrictions += [Restriction(code, cause["id"]) for cause in causes]
    if user:
        restrictions += list_user_restrictions(user, at=at, until=until)
    if intended_loan and is_reserved(state.booked_periods, intended_loan, at=at):
        restrictions.append(Restriction(RestrictionCode.RESERVED))
    return sorted(restrictions, key=lambda restriction: CODE_ORDER.index(restriction.code))


def list_user_restrictions(user: UserState, *, at: datetime, until: datetime) -> list[Restriction]:
    if not user.required_type_ids:
        return []
    qualification = find_best_qualification(user)
    if qualification is None:
        return [Restriction(RestrictionCode.QUALIFICATION_MISSING)]
    if is_qualification_expired(qualification, at=at, time_zone=user.time_zone):
        return [Restriction(RestrictionCode.QUALIFICATION_EXPIRED, qualification["id"])]
    if is_qualification_expired(qualification, at=until, time_zone=user.time_zone):
        return [Restriction(RestrictionCode.QUALIFICATION_DUE, qualification["id"])]
    return []


def find_user_block(user: UserState, *, at: datetime) -> Restriction | None:
    restrictions = list_user_restrictions(user, at=at, until=at)
    return next((restriction for restriction in restrictions if restriction.code in USER_BLOCK_CODES), None)


def get_certificate_cause(summary: CertificateSummary) -> Cause:
    return Cause(id=summary["certificateId"] or summary["certificateTypeId"])


def is_schedule_overdue(schedule: ScheduleSummary, at: datetime) -> bool:
    has_lapsed = schedule["dueReason"] in (DueReason.LAPSED, DueReason.METER_REACHED)
    return has_lapsed or (schedule["nextDueAt"] is not None and is_past(schedule["nextDueAt"], at))


def is_past(iso_instant: str, at: datetime) -> bool:
    return at > datetime.fromisoformat(iso_instant)


def get_readiness(restrictions: Iterable[Restriction]) -> Readiness:
    levels = {restriction.level for restriction in restrictions if restriction.code not in USER_BLOCK_CODES}
    if RestrictionLevel.BLOCKING in levels:
        return Readiness.BLOCKED
    return Readiness.CHECK_REQUIRED if RestrictionLevel.CHECK_REQUIRED in levels else Readiness.READY


def list_asset_restrictions(
    asset: Asset,
    *,
    at: datetime,
    until: datetime | None = None,
    user: UserState | None = None,
    intended_loan: IntendedLoan | None = None,
) -> list[Restriction]:
    state = AssetState(
        asset.status,
        asset.schedule_summaries,
        asset.open_issue_summaries,
        asset.one_off_summaries,
        is_missing=asset.missing_since is not None,
        certificates=asset.certificate_summaries,
        booked_periods=asset.booked_periods,
    )
    return list_restrictions(state, at=at, until=until, user=user, intended_loan=intended_loan)


def is_asset_blocked(asset: Asset, *, at: datetime) -> bool:
    return get_readiness(list_asset_restrictions(asset, at=at)) == Readiness.BLOCKED


def get_in_date_until(
    schedules: Sequence[ScheduleSummary], one_off_assignments: Sequence[AssignmentSummary]
) -> datetime | None:
    """Return the last instant without a CHECK_REQUIRED restriction, or None if there is no such instant."""
    due_times = [schedule["nextDueAt"] for schedule in schedules if schedule["nextDueAt"]]
    due_times += [assignment["dueAt"] for assignment in one_off_assignments]
    earliest_due_at = min(map(datetime.fromisoformat, due_times))
    state = AssetState(AssetStatus.AVAILABLE, schedules, [], one_off_assignments)
    return None if list_restrictions(state, at=earliest_due_at) else earliest_due_at


def build_readiness_filter(readiness: str, *, at: datetime) -> Q:
    """Match, on stored columns, the assets for which `get_readiness` gives `readiness` at `at`."""
    is_blocked = Q(status__in=[AssetStatus.OUT_OF_SERVICE, AssetStatus.ARCHIVED]) | Q(blocked_from__lte=at)
    is_in_date = Q(in_date_until__gte=at)
    conditions: dict[str, Q] = {
        Readiness.BLOCKED: is_blocked,
        Readiness.CHECK_REQUIRED: ~is_blocked & ~is_in_date,
        Readiness.READY: ~is_blocked & is_in_date,
    }
    return conditions[readiness]


def build_status_filter(status: str, *, at: datetime) -> Q:
    """Match, on stored columns, the assets for which `Asset.get_status` gives `status` at `at`."""
    has_block_begun = Q(status__in=[AssetStatus.AVAILABLE, AssetStatus.ON_LOAN], blocked_from__lte=at)
    if status == AssetStatus.OUT_OF_SERVICE:
        return Q(status=status) | has_block_begun
    return Q(status=status) & ~has_block_begun
