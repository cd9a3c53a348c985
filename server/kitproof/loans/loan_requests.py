"""A booking is one or more requests, each for one asset, with the same `booking_id`, borrower and period."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from django.db.models import QuerySet
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.core.errors import ConflictError, ForbiddenError, RequestError
from kitproof.loans import request_messages, reservations
from kitproof.loans.effects import close_requests, notify_status_change
from kitproof.loans.models import OPEN_REQUEST_STATUSES, LoanRequest, LoanRequestStatus
from kitproof.loans.restrictions import validate_asset_not_blocked, validate_user_qualified
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.services import send_notifications
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write, begin_write


def request_loan(
    *,
    actor: User,
    assets: Sequence[Asset],
    due_at: datetime,
    start_at: datetime | None = None,
    borrower_user: User | None = None,
    note: str = "",
    client_id: UUID | None = None,
    replaced_client_ids: Sequence[UUID] = (),
) -> LoanRequest:
    """Return the request for the first of `assets`. A Supervisor who passes `borrower_user` also approves.

    An asset that is on loan can be requested, because its availability is checked at the handover.
    """
    if borrower_user not in (None, actor) and not actor.is_supervisor:
        raise ForbiddenError("permission_denied", "Staff may pass only their own id as borrowerUserId.")
    is_approved = borrower_user is not None and actor.is_supervisor
    booking_id = client_id or uuid4()
    with begin_write(actor) as write:
        borrower = write.reload_row(borrower_user or actor)
        cancel_replaced_bookings(write, replaced_client_ids, actor=actor, borrower=borrower)
        booking = [
            LoanRequest(
                organisation_id=actor.organisation_id,
                booking_id=booking_id,
                asset=asset,
                site_id=asset.site_id,
                borrower_user=borrower,
                start_at=max(start_at or write.now, write.now),
                due_at=due_at,
                note=note,
                requested_at=write.now,
            )
            for asset in map(write.reload_row, assets)
        ]
        booking[0].id = booking_id
        for loan_request in booking:
            validate_new_request(loan_request, is_approved=is_approved)
        write.create_rows(booking, action="booked" if is_approved else "requested")
        if is_approved:
            record_approval(write, booking)
        else:
            send_notifications(write, [request_messages.build_review_message(booking)])
    return booking[0]


def cancel_replaced_bookings(
    write: Write, booking_ids: Sequence[UUID], *, actor: User, borrower: User
) -> None:
    """`borrower` is told only of the booking that replaces them."""
    open_requests = LoanRequest.get_visible_rows(actor).filter(status__in=OPEN_REQUEST_STATUSES)
    if loan_requests := list(open_requests.filter(booking_id__in=booking_ids)):
        close_requests(write, loan_requests, LoanRequestStatus.CANCELLED)
        notify_status_change(write, [row for row in loan_requests if row.borrower_user_id != borrower.id])


def approve_request(
    *, actor: User, loan_request: LoanRequest, reason: str = "", applies_to_booking: bool = False
) -> LoanRequest:
    with begin_write(actor) as write:
        loan_request = reload_undecided_request(write, loan_request)
        loan_requests = select_requests(loan_request, applies_to_booking=applies_to_booking)
        for selected_request in loan_requests:
            validate_approval(selected_request, now=write.now)
        record_approval(write, loan_requests, reason)
    return loan_request


def decline_request(
    *, actor: User, loan_request: LoanRequest, reason: str, applies_to_booking: bool = False
) -> LoanRequest:
    with begin_write(actor) as write:
        loan_request = reload_undecided_request(write, loan_request)
        loan_requests = select_requests(loan_request, applies_to_booking=applies_to_booking)
        record_decision(write, loan_requests, LoanRequestStatus.DECLINED, reason)
    return loan_request


def cancel_request(
    *, actor: User, loan_request: LoanRequest, applies_to_booking: bool = False
) -> LoanRequest:
    with begin_write(actor) as write:
        loan_request = write.reload_row(loan_request)
        if loan_request.status not in OPEN_REQUEST_STATUSES:
            raise ConflictError("loan_request_closed", f"Request {loan_request.id} is {loan_request.status}.")
        loan_requests = select_requests(loan_request, applies_to_booking=applies_to_booking)
        close_requests(write, loan_requests, LoanRequestStatus.CANCELLED)
        notify_status_change(write, loan_requests)
    return loan_request


def expire_requests() -> None:
    due_requests = LoanRequest.unscoped.filter(status__in=OPEN_REQUEST_STATUSES, due_at__lt=timezone.now())
    process_in_batches(due_requests.select_related("asset", "site", "borrower_user"), expire_batch)


def expire_batch(write: Write, loan_requests: list[LoanRequest]) -> None:
    close_requests(write, loan_requests, LoanRequestStatus.EXPIRED)
    notify_status_change(write, loan_requests)


def get_overlapping_requests(
    asset: Asset, borrower_user: User, *, start_at: datetime, due_at: datetime
) -> QuerySet[LoanRequest]:
    """Return the requests of `borrower_user` for `asset` that overlap the period, the earliest first."""
    loan_requests = asset.loan_requests.filter(borrower_user=borrower_user)
    return loan_requests.filter(reservations.build_overlap_filter(start_at, due_at)).order_by("start_at")


def validate_new_request(loan_request: LoanRequest, *, is_approved: bool) -> None:
    asset, start_at, due_at = loan_request.asset, loan_request.start_at, loan_request.due_at
    validate_can_borrow(loan_request, at=loan_request.requested_at)
    if due_at <= loan_request.requested_at:
        raise RequestError("loan_due_in_past", "dueAt must be in the future.", field_name="dueAt")
    if due_at <= start_at:
        raise RequestError("loan_due_before_start", "dueAt must be later than startAt.", field_name="dueAt")
    if is_approved:
        reservations.validate_not_reserved(loan_request, now=loan_request.requested_at)
    own_requests = get_overlapping_requests(
        asset, loan_request.borrower_user, start_at=start_at, due_at=due_at
    )
    if own_requests.filter(status__in=OPEN_REQUEST_STATUSES).exists():
        message = f"The borrower has an open request for asset {asset.id} in this period."
        raise ConflictError("loan_request_exists", message)


def validate_can_borrow(loan_request: LoanRequest, *, at: datetime) -> None:
    validate_asset_not_blocked(loan_request.asset, at=at)
    validate_user_qualified(loan_request.asset, loan_request.borrower_user_id, at=at)
    if not loan_request.borrower_user.is_active:
        raise ConflictError("borrower_inactive", f"User {loan_request.borrower_user_id} is deactivated.")


def select_requests(loan_request: LoanRequest, *, applies_to_booking: bool) -> list[LoanRequest]:
    """Return `loan_request`, and with `applies_to_booking` the others of its booking that have its status."""
    if not applies_to_booking:
        return [loan_request]
    booking = LoanRequest.get_organisation_rows(loan_request.organisation_id).filter(
        booking_id=loan_request.booking_id, status=loan_request.status
    )
    return [loan_request, *booking.exclude(pk=loan_request.pk).select_related("asset", "borrower_user")]


def reload_undecided_request(write: Write, loan_request: LoanRequest) -> LoanRequest:
    loan_request = write.reload_row(loan_request)
    if loan_request.status != LoanRequestStatus.REQUESTED:
        raise ConflictError("loan_request_decided", f"Request {loan_request.id} is {loan_request.status}.")
    return loan_request


def validate_approval(loan_request: LoanRequest, *, now: datetime) -> None:
    validate_can_borrow(loan_request, at=now)
    if loan_request.due_at <= now:
        raise ConflictError("loan_request_expired", f"The dueAt of request {loan_request.id} has passed.")
    reservations.validate_not_reserved(loan_request, now=now)


def record_approval(write: Write, loan_requests: Sequence[LoanRequest], reason: str = "") -> None:
    record_decision(write, loan_requests, LoanRequestStatus.APPROVED, reason)
    assets = [loan_request.asset for loan_request in loan_requests]
    reservations.refresh_booked_periods(write, assets)
    reservations.warn_of_overdue_loans(write, assets)


def record_decision(
    write: Write, loan_requests: Sequence[LoanRequest], status: LoanRequestStatus, reason: str
) -> None:
    changes = {
        "status": status,
        "decided_by_id": write.actor_id,
        "decided_at": write.now,
        "decision_reason": reason,
    }
    write.update_rows(((row, changes) for row in loan_requests), action=status.value)
    dismiss_notifications(write, [row.id for row in loan_requests])
    notify_status_change(write, loan_requests)
