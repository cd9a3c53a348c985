"""How an asset's restrictions refuse a loan, and which of them a loan stores."""

from collections.abc import Sequence
from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from django.db.models import Q

from kitproof.assets.booked_periods import IntendedLoan
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import (
    Readiness,
    Restriction,
    RestrictionCode,
    find_user_block,
    get_readiness,
    list_asset_restrictions,
)
from kitproof.core.errors import ConflictError
from kitproof.issues.models import Issue
from kitproof.loans.models import ConflictReason, Loan
from kitproof.loans.reservations import build_booked_periods, get_reservations
from kitproof.qualifications.selectors import describe_required_types, load_user_state

WRITE_OFF_CODES = (RestrictionCode.ARCHIVED, RestrictionCode.ASSET_MISSING)


class ShownRestriction(TypedDict):
    code: str
    level: str
    refId: NotRequired[str]
    # The description of the issue that `refId` names.
    description: NotRequired[str]


class LoanRestriction(ShownRestriction):
    wasShown: bool


def find_block_reason(asset: Asset, *, at: datetime) -> ConflictReason | None:
    return get_block_reason(list_asset_restrictions(asset, at=at))


def find_handover_block_reason(loan: Loan) -> ConflictReason | None:
    """A later write-off is ignored, as it would be if the handover had arrived before it."""
    restrictions = list_asset_restrictions(loan.asset, at=loan.received_at)
    later_write_offs = loan.asset.loans.filter(written_off_at__gt=get_handover_time(loan))
    if any(row.code in WRITE_OFF_CODES for row in restrictions) and later_write_offs.exists():
        restrictions = [row for row in restrictions if row.code not in WRITE_OFF_CODES]
    return get_block_reason(restrictions)


def get_block_reason(restrictions: Sequence[Restriction]) -> ConflictReason | None:
    if get_readiness(restrictions) != Readiness.BLOCKED:
        return None
    is_archived = Restriction(RestrictionCode.ARCHIVED) in restrictions
    return ConflictReason.ASSET_ARCHIVED if is_archived else ConflictReason.ASSET_OUT_OF_SERVICE


def validate_asset_not_blocked(asset: Asset, *, at: datetime) -> None:
    if reason := find_block_reason(asset, at=at):
        raise ConflictError(reason.value, f"Asset {asset.id} has a blocking restriction: {reason.value}.")


def find_qualification_reason(asset: Asset, user_id: UUID, *, at: datetime) -> ConflictReason | None:
    block = find_user_block(load_user_state(asset, user_id), at=at)
    return ConflictReason(block.code.value) if block else None


def validate_user_qualified(asset: Asset, user_id: UUID, *, at: datetime) -> None:
    if reason := find_qualification_reason(asset, user_id, at=at):
        raise ConflictError(reason.value, f"User {user_id} has no valid {describe_required_types(asset)}.")


def get_handover_time(loan: Loan) -> datetime:
    """The device's clock is used only where the server did not observe the handover."""
    return loan.out_at if loan.recorded_offline else loan.received_at


def build_loan_restrictions(
    loan: Loan, shown_restrictions: Sequence[ShownRestriction]
) -> list[LoanRestriction]:
    """Return what the device showed above the signature, then what else applied at the handover."""
    shown_keys = {(restriction["code"], restriction.get("refId")) for restriction in shown_restrictions}
    stored: list[LoanRestriction] = [{**restriction, "wasShown": True} for restriction in shown_restrictions]
    for restriction, issue in list_handover_restrictions(loan):
        if (restriction.code, restriction.ref_id) not in shown_keys:
            stored.append(build_unshown_restriction(restriction, issue))
    return stored


def list_handover_restrictions(loan: Loan) -> list[tuple[Restriction, Issue | None]]:
    """Return the asset's restrictions, each with its issue, without those that began after the handover."""
    handover_time = get_handover_time(loan)
    issues_by_id = {str(issue.id): issue for issue in loan.asset.issues.filter(resolved_at=None)}
    is_exempt = Q(borrower_user_id=loan.borrower_user_id) | Q(decided_at__gt=handover_time)
    exempt_periods = build_booked_periods(get_reservations([loan.asset]).filter(is_exempt))
    intended_loan = IntendedLoan(loan.due_at, exempt_periods)
    borrower = load_user_state(loan.asset, loan.borrower_user_id)
    pairs = []
    for restriction in list_asset_restrictions(
        loan.asset, at=handover_time, until=loan.due_at, user=borrower, intended_loan=intended_loan
    ):
        issue = issues_by_id.get(restriction.ref_id or "")
        start_time = issue.reported_at if issue else find_start_time(restriction, loan.asset)
        if start_time is None or start_time <= handover_time:
            pairs.append((restriction, issue))
    return pairs


def find_start_time(restriction: Restriction, asset: Asset) -> datetime | None:
    return {
        RestrictionCode.ARCHIVED: asset.archived_at,
        RestrictionCode.ASSET_MISSING: asset.missing_since,
        RestrictionCode.REINSPECTION_DUE: asset.returned_to_service_at,
    }.get(restriction.code)


def build_unshown_restriction(restriction: Restriction, issue: Issue | None) -> LoanRestriction:
    stored = LoanRestriction(code=restriction.code.value, level=restriction.level.value, wasShown=False)
    if restriction.ref_id:
        stored["refId"] = restriction.ref_id
    if issue:
        stored["description"] = issue.description
    return stored
