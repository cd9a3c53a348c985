"""An asset's readiness as PDFs print it: from the audited rows, not from their summaries on the asset."""

from datetime import datetime
from typing import NamedTuple

from django.db.models import Q
from django.utils import timezone
from django.utils.text import Truncator

from kitproof.annotations.models import Annotation
from kitproof.assets.formatting import format_interval
from kitproof.assets.models import Asset, Schedule
from kitproof.assets.restrictions import (
    AssetState,
    Readiness,
    Restriction,
    RestrictionCode,
    get_certificate_cause,
    get_readiness,
    list_restrictions,
)
from kitproof.assets.schedules import get_due_reading, summarise_schedule
from kitproof.assets.timed_blocks import CertificateSummary
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import load_open_assignments
from kitproof.assignments.summaries import summarise_assignment
from kitproof.certificates.models import Certificate
from kitproof.certificates.summaries import build_certificate_summaries, load_type_names
from kitproof.core.text_keys import build_sort_key
from kitproof.documents.formatting import describe_choice, format_number, join_lines
from kitproof.issues.models import Issue
from kitproof.issues.summaries import summarise_issue
from kitproof.loans.models import LoanReturn
from kitproof.reports.formatting import describe_event
from kitproof.reports.pdf.text import AlertText
from kitproof.verification.printed_records import verify_absent_records, verify_printed_rows
from kitproof.verification.records import Mismatch

READINESS_LABELS = {
    Readiness.BLOCKED: AlertText("Do not use"),
    Readiness.CHECK_REQUIRED: AlertText("Check first"),
    Readiness.READY: "In date",
}
RESTRICTION_LABELS = {
    RestrictionCode.ARCHIVED: "Archived",
    RestrictionCode.ASSET_MISSING: "Missing",
    RestrictionCode.BLOCKING_ISSUE: "Out of service",
    RestrictionCode.CERTIFICATE_MISSING: "A required certificate is missing",
    RestrictionCode.CERTIFICATE_EXPIRED: "A required certificate has expired",
    RestrictionCode.CERTIFICATE_DUE: "Needs a new certificate within 30 days",
    RestrictionCode.NEVER_INSPECTED: "Has not passed a check yet",
    RestrictionCode.INSPECTION_OVERDUE: "Check overdue",
    RestrictionCode.REINSPECTION_DUE: "Re-check due after its return to service",
    RestrictionCode.OPEN_ISSUE: "Open issue",
}
MAX_DESCRIPTION_LENGTH = 100


class RestrictionRows(NamedTuple):
    """The rows from which the restrictions of `asset` follow."""

    asset: Asset
    # The primary schedule is first.
    schedules: list[Schedule]
    issues: list[Issue]
    assignments: list[Assignment]
    certificates: list[Certificate]

    def summarise_certificates(self) -> list[CertificateSummary]:
        asset = self.asset
        requirements = asset.category.certificate_requirements if asset.category else []
        type_names = load_type_names(asset.organisation_id)
        return build_certificate_summaries(self.certificates, requirements, type_names, asset.site.time_zone)

    def list_restrictions(self, *, at: datetime) -> list[Restriction]:
        asset = self.asset
        state = AssetState(
            status=asset.status,
            schedules=[summarise_schedule(schedule) for schedule in self.schedules],
            open_issues=[summarise_issue(issue) for issue in self.issues],
            one_off_assignments=[summarise_assignment(assignment) for assignment in self.assignments],
            is_missing=asset.missing_since is not None,
            certificates=self.summarise_certificates(),
        )
        return list_restrictions(state, at=at)

    def describe_restrictions(self, restrictions: list[Restriction]) -> str:
        certificates = self.summarise_certificates()
        return join_lines(
            *(
                describe_restriction(row, self.asset, self.issues, self.schedules, certificates)
                for row in restrictions
            )
        )


class PrintedAssetState(NamedTuple):
    readiness: str
    restrictions: str
    schedules: str
    next_due_time: str
    mismatches: list[Mismatch]


def load_printed_asset_state(asset: Asset) -> PrintedAssetState:
    schedules = list(
        asset.schedules.select_related("template").order_by("-is_primary", build_sort_key("template__name"))
    )
    issues = list(Issue.unscoped.filter(asset=asset, resolved_at=None).order_by("reported_at"))
    assignments = [assignment for assignment in load_open_assignments([asset]) if not assignment.is_recurring]
    certificates = list(Certificate.unscoped.filter(asset=asset))
    rows = RestrictionRows(
        asset, schedules, issues, assignments, [row for row in certificates if row.voided_at is None]
    )
    restrictions = rows.list_restrictions(at=timezone.now())
    readiness = get_readiness(restrictions)
    due_times = [row.next_due_at for row in schedules if row.next_due_at and not row.is_use_based]
    next_due_at = min(due_times, default=None)
    mismatches_by_row = verify_printed_rows(
        asset.organisation_id,
        [
            asset,
            asset.organisation,
            asset.site,
            *schedules,
            *issues,
            *assignments,
            *certificates,
            *filter(None, [asset.category]),
        ],
    )
    mismatches = [mismatch for row_mismatches in mismatches_by_row.values() for mismatch in row_mismatches]
    return PrintedAssetState(
        readiness=READINESS_LABELS[readiness],
        restrictions=rows.describe_restrictions(restrictions),
        schedules=join_lines(*map(describe_schedule, schedules)),
        next_due_time="" if readiness == Readiness.BLOCKED else describe_due_time(asset, next_due_at),
        mismatches=[*mismatches, *find_deleted_rows(asset)],
    )


def find_deleted_rows(asset: Asset) -> list[Mismatch]:
    """Cover the rows whose deletion changes the readiness, or the text of another record."""
    return [
        mismatch
        for model in (Annotation, Assignment, Certificate, Issue, LoanReturn, Schedule)
        for mismatch in verify_absent_records(
            asset.organisation_id, Q(asset_id=asset.id), model.unscoped.all()
        )
    ]


def describe_restriction(
    restriction: Restriction,
    asset: Asset,
    issues: list[Issue],
    schedules: list[Schedule],
    certificates: list[CertificateSummary],
) -> str:
    if restriction.code == RestrictionCode.ARCHIVED and asset.archive_reason:
        return f"Archived: {asset.get_archive_reason_display()}"
    label = RESTRICTION_LABELS.get(restriction.code) or describe_choice(restriction.code)
    if issue := next((row for row in issues if str(row.id) == restriction.ref_id), None):
        return f"{label}: {Truncator(issue.description).chars(MAX_DESCRIPTION_LENGTH)}"
    for certificate in certificates:
        if get_certificate_cause(certificate)["id"] == restriction.ref_id:
            return f"{label}: {certificate['typeName']}"
    schedule = next((row for row in schedules if str(row.id) == restriction.ref_id), None)
    if schedule and schedule.is_use_based and restriction.code == RestrictionCode.INSPECTION_OVERDUE:
        label = "Needs its check before use"
    return f"{label}: {schedule.template.name}" if schedule and len(schedules) > 1 else label


def describe_schedule(schedule: Schedule) -> str:
    parts = [schedule.template.name, describe_interval(schedule)]
    if schedule.is_use_based:
        parts.append("when in use")
    if (due_reading := get_due_reading(schedule)) is not None:
        parts.append(f"due at {format_number(due_reading, schedule.asset.meter_unit)}")
    return ", ".join(parts)


def describe_interval(schedule: Schedule) -> str:
    return format_interval(schedule.interval_count, schedule.interval_unit, schedule.asset.meter_unit)


def describe_due_time(asset: Asset, due_at: datetime | None) -> str:
    due_time = describe_event(due_at, asset.site)
    return AlertText(f"{due_time}, overdue") if due_at and due_at < timezone.now() else due_time
