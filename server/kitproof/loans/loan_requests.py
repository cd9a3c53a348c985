from datetime import datetime

from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.core.errors import ConflictError, RequestError
from kitproof.loans import messages
from kitproof.loans.effects import close_requests
from kitproof.loans.models import OPEN_REQUEST_STATUSES, LoanRequest, LoanRequestStatus
from kitproof.loans.restrictions import validate_asset_not_blocked
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.services import send_notifications
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write, begin_write


def request_loan(*, actor: User, asset: Asset, due_at: datetime, note: str = "") -> LoanRequest:
    """An asset that is on loan can be requested, because its availability is checked at the handover."""
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        validate_asset_not_blocked(asset, at=write.now)
        if due_at <= write.now:
            raise RequestError("loan_due_in_past", "dueAt must be in the future.", field_name="dueAt")
        if find_open_request(asset, actor):
            raise ConflictError("loan_request_exists", f"The user has an open request for asset {asset.id}.")
        loan_request = LoanRequest(
            organisation_id=actor.organisation_id,
            asset=asset,
            site_id=asset.site_id,
            borrower_user=actor,
            due_at=due_at,
            note=note,
            requested_at=write.now,
        )
        write.create_row(loan_request, action="requested")
        send_notifications(write, [messages.build_request_message(loan_request)])
    return loan_request


def approve_request(*, actor: User, loan_request: LoanRequest, reason: str = "") -> LoanRequest:
    with begin_write(actor) as write:
        loan_request = reload_undecided_request(write, loan_request)
        validate_asset_not_blocked(loan_request.asset, at=write.now)
        if loan_request.due_at <= write.now:
            raise ConflictError("loan_request_expired", f"The dueAt of request {loan_request.id} has passed.")
        record_decision(write, loan_request, actor=actor, status=LoanRequestStatus.APPROVED, reason=reason)
    return loan_request


def decline_request(*, actor: User, loan_request: LoanRequest, reason: str) -> LoanRequest:
    with begin_write(actor) as write:
        loan_request = reload_undecided_request(write, loan_request)
        record_decision(write, loan_request, actor=actor, status=LoanRequestStatus.DECLINED, reason=reason)
    return loan_request


def cancel_request(*, actor: User, loan_request: LoanRequest) -> LoanRequest:
    with begin_write(actor) as write:
        loan_request = write.reload_row(loan_request)
        if loan_request.status not in OPEN_REQUEST_STATUSES:
            raise ConflictError("loan_request_closed", f"Request {loan_request.id} is {loan_request.status}.")
        close_requests(write, [loan_request], LoanRequestStatus.CANCELLED)
        if actor.id != loan_request.borrower_user_id:
            send_notifications(write, [messages.build_decision_message(loan_request)])
    return loan_request


def expire_requests() -> None:
    due_requests = LoanRequest.unscoped.filter(status__in=OPEN_REQUEST_STATUSES, due_at__lt=timezone.now())
    process_in_batches(
        due_requests, lambda write, batch: close_requests(write, batch, LoanRequestStatus.EXPIRED)
    )


def find_open_request(asset: Asset, borrower_user: User) -> LoanRequest | None:
    return asset.loan_requests.filter(borrower_user=borrower_user, status__in=OPEN_REQUEST_STATUSES).first()


def reload_undecided_request(write: Write, loan_request: LoanRequest) -> LoanRequest:
    loan_request = write.reload_row(loan_request)
    if loan_request.status != LoanRequestStatus.REQUESTED:
        raise ConflictError("loan_request_decided", f"Request {loan_request.id} is {loan_request.status}.")
    return loan_request


def record_decision(
    write: Write, loan_request: LoanRequest, *, actor: User, status: LoanRequestStatus, reason: str
) -> None:
    write.update_row(
        loan_request,
        action=status.value,
        status=status,
        decided_by=actor,
        decided_at=write.now,
        decision_reason=reason,
    )
    dismiss_notifications(write, [loan_request.id])
    send_notifications(write, [messages.build_decision_message(loan_request)])
