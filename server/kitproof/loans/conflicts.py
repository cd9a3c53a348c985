"""Derives conflicts from the periods of an asset's loans, so their order of arrival has no effect."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import NamedTuple

from django.db.models import Q

from kitproof.assets.models import Asset
from kitproof.loans import messages
from kitproof.loans.models import ConflictReason, Loan
from kitproof.notifications.inbox import retract_notifications
from kitproof.notifications.services import send_notifications
from kitproof.writes.transaction import Write

# Any other reason describes the server's state when a record arrived, and is never cleared.
DERIVED_REASONS = (ConflictReason.ASSET_ON_LOAN, ConflictReason.LOAN_REQUEST_USED)
UNBOUNDED_END = datetime.max.replace(tzinfo=UTC)


class ConflictState(NamedTuple):
    has_conflict: bool
    conflict_reason: str


def reconcile_conflicts(write: Write, asset: Asset, *, since: datetime) -> None:
    """Derive the state of each loan again after a change to a period that began at `since` or later."""
    affected_loans = list(asset.loans.filter(build_unfinished_filter(since)).prefetch_related("returns"))
    related_loans = load_related_loans(asset, affected_loans)
    states = {loan: derive_conflict_state(loan, related_loans) for loan in affected_loans}
    cleared_ids = [loan.id for loan, state in states.items() if loan.has_conflict and not state.has_conflict]
    write.update_rows(((loan, state._asdict()) for loan, state in states.items()), action="conflict_changed")
    retract_notifications(write, cleared_ids, topic=messages.CONFLICT_TOPIC)


def flag_other_offline_loans(write: Write, returned_loan: Loan) -> None:
    """After an unserviceable return, give each open offline loan the reason that a later arrival gets."""
    loans = returned_loan.asset.loans.filter(
        returned_at=None, recorded_offline=True, conflict_reason__in=["", *DERIVED_REASONS]
    )
    changes = {"conflict_reason": ConflictReason.ASSET_OUT_OF_SERVICE}
    write.update_rows(((loan, changes) for loan in loans), action="conflict_changed")


def notify_open_conflicts(write: Write, asset: Asset) -> None:
    loans = asset.loans.filter(returned_at=None, has_conflict=True)
    send_notifications(write, [messages.build_conflict_message(loan, at=write.now) for loan in loans])


def list_unsettled_loans(asset: Asset) -> list[Loan]:
    """Return the open loans of `asset` and the closed ones that they conflict with, earliest first."""
    open_loans = list(asset.loans.filter(returned_at=None))
    if not any(loan.has_conflict for loan in open_loans):
        return []
    return [
        loan
        for loan in load_related_loans(asset, open_loans)
        if loan.returned_at is None or any(has_open_overlap(open_loan, loan) for open_loan in open_loans)
    ]


def load_related_loans(asset: Asset, loans: Sequence[Loan]) -> list[Loan]:
    """Return every loan that `derive_conflict_state` needs for `loans`, which must not be empty."""
    request_ids = {loan.loan_request_id for loan in loans} - {None}
    condition = build_unfinished_filter(min(loan.out_at for loan in loans)) | Q(loan_request__in=request_ids)
    return list(asset.loans.filter(condition).prefetch_related("returns").order_by("out_at", "id"))


def build_unfinished_filter(at: datetime) -> Q:
    return Q(returned_at=None) | Q(returned_at__gte=at)


def derive_conflict_state(loan: Loan, related_loans: Sequence[Loan]) -> ConflictState:
    others = [other for other in related_loans if other != loan]
    own_reason = "" if loan.conflict_reason in DERIVED_REASONS else loan.conflict_reason
    if not own_reason and any(is_approval_reused(loan, other) for other in others):
        own_reason = ConflictReason.LOAN_REQUEST_USED

    has_conflict = loan.returned_at is None and (
        bool(own_reason and not loan.settled_at) or any(has_open_overlap(loan, other) for other in others)
    )
    shows_overlap = has_conflict or (
        loan.recorded_offline and any(are_overlapping(loan, other) for other in others)
    )
    return ConflictState(has_conflict, own_reason or (ConflictReason.ASSET_ON_LOAN if shows_overlap else ""))


def has_open_overlap(open_loan: Loan, other: Loan) -> bool:
    """While both loans are open, only one that was recorded offline has the conflict."""
    if other.returned_at is None:
        return open_loan.recorded_offline
    return are_overlapping(open_loan, other) and not (open_loan.settled_at and other.settled_at)


def are_overlapping(first: Loan, second: Loan) -> bool:
    return not (has_ended_before(first, second) or has_ended_before(second, first))


def has_ended_before(loan: Loan, other: Loan) -> bool:
    # An online handover is accepted only while every stored loan is closed, whatever a device's clock says.
    is_confirmed = (
        bool(loan.returned_at) and not other.recorded_offline and loan.received_at < other.received_at
    )
    return is_confirmed or get_period_end(loan) <= other.out_at


def get_period_end(loan: Loan) -> datetime:
    """The earliest signed return counts, even if it arrived as a duplicate."""
    if loan.returned_at is None:
        return UNBOUNDED_END
    return min([loan.returned_at, *(loan_return.returned_at for loan_return in loan.returns.all())])


def is_approval_reused(loan: Loan, other: Loan) -> bool:
    """Return whether its borrower collected `loan` on a request that had already covered `other`."""
    return (
        loan.author_id != loan.issued_by_id
        and loan.loan_request_id is not None
        and loan.loan_request_id == other.loan_request_id
        and has_ended_before(other, loan)
    )
