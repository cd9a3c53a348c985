from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.flags import compute_record_flags
from kitproof.assets.models import Asset
from kitproof.core.errors import ConflictError, ForbiddenError, RequestError
from kitproof.loans import messages
from kitproof.loans.borrower_assignments import assign_skipped_inspections
from kitproof.loans.effects import close_requests
from kitproof.loans.evidence import Evidence, LoanCondition, apply_evidence, validate_signature
from kitproof.loans.loan_requests import find_open_request
from kitproof.loans.models import ConflictReason, Loan, LoanRequest, LoanRequestStatus
from kitproof.loans.restrictions import ShownRestriction, build_loan_restrictions, find_block_reason
from kitproof.notifications.services import send_notifications
from kitproof.writes.transaction import Write, begin_write


def lend_asset(
    *,
    actor: User,
    client_id: UUID,
    asset: Asset,
    borrower_user: User,
    out_at: datetime,
    due_at: datetime,
    out_condition: LoanCondition,
    out_signature_key: UUID,
    signature_point_count: int,
    shown_restrictions: Sequence[ShownRestriction] = (),
    loan_request: LoanRequest | None = None,
    recorded_offline: bool = False,
) -> Loan:
    validate_signature(signature_point_count)
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        open_request = find_open_request(asset, borrower_user)
        loan = Loan(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            asset=asset,
            site_id=asset.site_id,
            borrower_user=write.reload_row(borrower_user),
            loan_request=write.reload_row(loan_request) if loan_request else open_request,
            out_at=min(out_at, write.now),
            signed_due_at=due_at,
            due_at=due_at,
            out_condition=out_condition,
            out_signature_key=out_signature_key,
            received_at=write.now,
            recorded_offline=recorded_offline,
        )
        loan.issued_by = actor if actor.is_supervisor else get_approver(loan)
        loan.restrictions = build_loan_restrictions(loan, shown_restrictions)
        loan.conflict_reason = find_conflict_reason(loan)
        loan.has_conflict = bool(loan.conflict_reason)
        loan.flags = compute_record_flags(asset, device_time=out_at, received_at=write.now)
        store_loan(write, loan)
        if open_request:
            close_requests(write, [open_request], LoanRequestStatus.FULFILLED)
    return loan


def get_approver(loan: Loan) -> User:
    """Return the Supervisor who approved a loan that Staff recorded. One approval covers one loan.

    A request that was cancelled or expired after its approval passes, because the handover may have
    been recorded offline before that. `is_approval_closed` decides whether it is a conflict.
    """
    request = loan.loan_request
    if (
        request is None
        or request.decided_by is None
        or request.status in (LoanRequestStatus.DECLINED, LoanRequestStatus.FULFILLED)
        or loan.borrower_user_id != loan.author_id
        or request.loans.exists()
    ):
        raise ForbiddenError("loan_not_approved", "Staff need an approved loan request of their own.")
    if loan.due_at > request.due_at:
        message = f"dueAt is later than the approved {request.due_at.isoformat()}."
        raise ForbiddenError("loan_not_approved", message, field_name="dueAt")
    return request.decided_by


def find_conflict_reason(loan: Loan) -> str:
    if block_reason := find_block_reason(loan.asset, at=loan.received_at):
        return block_reason
    if loan.asset.loan_due_at:
        return ConflictReason.ASSET_ON_LOAN
    if not loan.borrower_user.is_active:
        return ConflictReason.BORROWER_INACTIVE
    if not loan.author.is_supervisor and is_approval_closed(loan):
        return ConflictReason.LOAN_REQUEST_CLOSED
    return ""


def is_approval_closed(loan: Loan) -> bool:
    request = loan.loan_request
    if request and request.status == LoanRequestStatus.EXPIRED:
        return not (loan.recorded_offline and loan.out_at <= request.due_at)
    return request is not None and request.status == LoanRequestStatus.CANCELLED


def validate_online_loan(loan: Loan) -> None:
    """An offline handover has already happened, so only an online one is refused."""
    if loan.has_conflict:
        code = str(loan.conflict_reason)
        raise ConflictError(code, f"Asset {loan.asset_id} cannot be lent: {code}.")
    if loan.due_at <= loan.out_at:
        raise RequestError("loan_due_in_past", "dueAt must be later than outAt.", field_name="dueAt")


def store_loan(write: Write, loan: Loan) -> None:
    if not loan.recorded_offline:
        validate_online_loan(loan)
    write.create_row(loan, action="lent")
    evidence = Evidence(
        field_prefix="out",
        record_id=loan.id,
        author=loan.author,
        signer=loan.borrower_user,
        signature_key=loan.out_signature_key,
        condition=loan.out_condition,
        signed_at=loan.out_at,
        recorded_offline=loan.recorded_offline,
    )
    apply_evidence(write, loan, evidence)
    assign_skipped_inspections(write, loan)
    if loan.has_conflict:
        send_notifications(write, messages.build_conflict_messages(loan))
