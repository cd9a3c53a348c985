"""An approved request reserves its asset from `start_at` up to, and not including, `due_at`."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from kitproof.accounts.models import User
from kitproof.assets.booked_periods import BookedPeriod, IntendedLoan
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import Readiness, build_readiness_filter
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.core.errors import ConflictError
from kitproof.core.times import format_iso_instant
from kitproof.loans import request_messages
from kitproof.loans.models import Loan, LoanRequest, LoanRequestStatus, LoanStatus
from kitproof.notifications.services import send_notifications
from kitproof.writes.transaction import Write


def build_overlap_filter(start_at: datetime, due_at: datetime) -> Q:
    return Q(start_at__lt=due_at, due_at__gt=start_at)


def get_reservations(assets: Collection[Asset]) -> QuerySet[LoanRequest]:
    reservations = LoanRequest.unscoped.filter(asset__in=assets, status=LoanRequestStatus.APPROVED)
    return reservations.order_by("start_at", "id")


def build_booked_periods(reservations: Iterable[LoanRequest]) -> list[BookedPeriod]:
    return [
        BookedPeriod(startAt=format_iso_instant(row.start_at), dueAt=format_iso_instant(row.due_at))
        for row in reservations
    ]


def build_intended_loan(asset: Asset, borrower_user: User, *, until: datetime) -> IntendedLoan:
    own_reservations = get_reservations([asset]).filter(borrower_user=borrower_user)
    return IntendedLoan(until, build_booked_periods(own_reservations))


def group_by_asset_id(reservations: Iterable[LoanRequest]) -> dict[UUID, list[LoanRequest]]:
    rows_by_asset_id = defaultdict(list)
    for reservation in reservations:
        rows_by_asset_id[reservation.asset_id].append(reservation)
    return rows_by_asset_id


def refresh_booked_periods(write: Write, assets: Collection[Asset]) -> None:
    rows_by_asset_id = group_by_asset_id(get_reservations(assets))
    facts_by_asset = {
        asset: AssetFacts(booked_periods=build_booked_periods(rows_by_asset_id[asset.id])) for asset in assets
    }
    store_asset_facts(write, facts_by_asset)


def build_reserved_error(reservation: LoanRequest) -> ConflictError:
    """Staff receive the message, so it names neither the request nor its borrower."""
    period_text = f"{format_iso_instant(reservation.start_at)} to {format_iso_instant(reservation.due_at)}"
    return ConflictError("asset_reserved", f"Asset {reservation.asset_id} is reserved from {period_text}.")


def validate_not_reserved(loan_request: LoanRequest, *, now: datetime) -> None:
    """Call under the write lock, which is what keeps simultaneous approvals from overlapping."""
    is_overlapping = build_overlap_filter(max(loan_request.start_at, now), loan_request.due_at)
    if reservation := get_reservations([loan_request.asset]).filter(is_overlapping).first():
        raise build_reserved_error(reservation)


def override_reservations(write: Write, loan: Loan, *, start_at: datetime, is_allowed: bool) -> None:
    """Tell other users whose reservations `loan` overlaps after `start_at`. Refuse unless `is_allowed`."""
    reservations = list(
        get_reservations([loan.asset])
        .filter(build_overlap_filter(start_at, loan.due_at), due_at__gt=write.now)
        .exclude(borrower_user_id=loan.borrower_user_id)
    )
    if reservations and not is_allowed:
        raise build_reserved_error(reservations[0])
    send_notifications(write, [request_messages.build_override_message(row, loan) for row in reservations])


def warn_of_overdue_loans(write: Write, assets: Sequence[Asset]) -> None:
    """Tell each user who has reserved one of `assets` that another user's loan of it is overdue."""
    reservations = get_reservations(assets).select_related("asset", "site", "borrower_user", "decided_by")
    rows_by_asset_id = group_by_asset_id(reservations)
    overdue_loans = Loan.unscoped.filter(
        asset_id__in=list(rows_by_asset_id), returned_at=None, status=LoanStatus.OVERDUE
    )
    messages = [
        request_messages.build_overdue_asset_message(reservation, loan)
        for loan in overdue_loans.select_related("site")
        for reservation in rows_by_asset_id[loan.asset_id]
        if reservation.borrower_user_id != loan.borrower_user_id
    ]
    send_notifications(write, messages)


def build_availability_filter(*, start_at: datetime, due_at: datetime, now: datetime) -> Q:
    """Match the assets that nothing blocks, reserves or keeps on loan. It reads no past loan or request."""
    reservations = LoanRequest.unscoped.filter(asset=OuterRef("pk"), status=LoanRequestStatus.APPROVED)
    is_reserved = Exists(reservations.filter(build_overlap_filter(start_at, due_at)))
    # An overdue loan has no known end.
    is_back = Q(loan_due_at=None) | Q(loan_due_at__gt=now, loan_due_at__lte=start_at)
    return is_back & ~build_readiness_filter(Readiness.BLOCKED, at=start_at) & ~Q(is_reserved)
