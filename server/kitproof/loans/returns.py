from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.accounts.role_history import was_demoted_since
from kitproof.assets.flags import compute_condition_flags, compute_record_flags
from kitproof.assets.models import UNSERVICEABLE_SCORE
from kitproof.core.errors import ConflictError
from kitproof.core.models import RecordFlag
from kitproof.loans import messages
from kitproof.loans.closures import apply_closure_effects, refresh_custody
from kitproof.loans.conflicts import flag_other_offline_loans
from kitproof.loans.evidence import Evidence, LoanCondition, apply_evidence, validate_signature
from kitproof.loans.models import Loan, LoanReturn, LoanStatus
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.services import send_notifications
from kitproof.writes.transaction import Write, begin_write


def return_loan(
    *,
    actor: User,
    client_id: UUID,
    loan: Loan,
    returned_at: datetime,
    return_condition: LoanCondition,
    return_signature_key: UUID,
    signature_point_count: int,
    is_signed_by_borrower: bool = False,
    recorded_offline: bool = False,
) -> Loan:
    """Store a return once per `client_id`. No restriction of the asset refuses a return."""
    validate_signature(signature_point_count)
    with begin_write(actor) as write:
        loan = write.reload_row(loan)
        if is_return_stored(actor=actor, client_id=client_id, loan=loan):
            return loan
        loan_return = LoanReturn(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            loan=loan,
            signer=loan.borrower_user if is_signed_by_borrower else actor,
            returned_at=max(loan.out_at, min(returned_at, write.now)),
            condition=return_condition,
            signature_key=return_signature_key,
            is_duplicate=loan.return_signature_key is not None,
            received_at=write.now,
            recorded_offline=recorded_offline,
            flags=compute_record_flags(loan.asset, device_time=returned_at, received_at=write.now),
        )
        loan_return.flags += compute_condition_flags(return_condition)
        store_return(write, loan_return)
        return write.reload_row(loan)


def review_return(*, actor: User, loan: Loan) -> Loan:
    """A loan that needs no review is returned unchanged."""
    with begin_write(actor) as write:
        loan = write.reload_row(loan)
        if loan.needs_review:
            write.update_row(
                loan, action="reviewed", needs_review=False, reviewed_by=actor, reviewed_at=write.now
            )
            dismiss_notifications(write, [loan.id])
    return loan


def can_return_loan(user: User, loan: Loan, *, recorded_offline: bool) -> bool:
    """The device of a demoted Supervisor allows the return of each loan that it held, until it syncs."""
    if user.is_supervisor or user.id == loan.borrower_user_id:
        return True
    return recorded_offline and (user.id == loan.author_id or was_demoted_since(user, loan.received_at))


def is_return_stored(*, actor: User, client_id: UUID, loan: Loan) -> bool:
    stored_return = LoanReturn.unscoped.filter(pk=client_id).first()
    if stored_return and (stored_return.author_id, stored_return.loan_id) != (actor.id, loan.id):
        raise ConflictError("client_id_conflict", f"clientId {client_id} belongs to another author or loan.")
    return stored_return is not None


def store_return(write: Write, loan_return: LoanReturn) -> None:
    loan = loan_return.loan
    is_blocking = loan_return.condition["score"] == UNSERVICEABLE_SCORE
    was_open = loan.returned_at is None
    if not (was_open or loan_return.recorded_offline or is_blocking):
        raise ConflictError("loan_already_returned", f"Loan {loan.id} is already returned.")
    write.create_row(loan_return, action="signed")
    if loan_return.is_duplicate:
        write.queue_sync_change(loan)
    else:
        write.update_row(
            loan,
            action="returned",
            status=LoanStatus.RETURNED,
            returned_at=loan_return.returned_at,
            return_condition=loan_return.condition,
            return_signature_key=loan_return.signature_key,
            return_signer=loan_return.signer,
            flags=sorted({*loan.flags, *loan_return.flags}),
        )
    if was_open:
        apply_closure_effects(write, loan)
    evidence = Evidence(
        field_prefix="return",
        record_id=loan_return.id,
        author=loan_return.author,
        signer=loan_return.signer,
        signature_key=loan_return.signature_key,
        condition=loan_return.condition,
        signed_at=loan_return.returned_at,
        recorded_offline=loan_return.recorded_offline,
    )
    apply_evidence(write, loan, evidence)
    if is_blocking:
        flag_other_offline_loans(write, loan)
    refresh_custody(write, loan.asset, [loan])
    report_return(write, loan_return)


def report_return(write: Write, loan_return: LoanReturn) -> None:
    """Tell the Supervisors of a return with a lower score or an unrelated photo, or after a write-off."""
    loan, score = loan_return.loan, loan_return.condition["score"]
    if score < loan.out_condition["score"]:
        write.update_row(loan, action="flagged", needs_review=True)
        # An unserviceable score has notified them through its issue.
        if score != UNSERVICEABLE_SCORE:
            send_notifications(write, [messages.build_lower_score_message(loan_return)])
    if RecordFlag.PHOTO_UNRELATED in loan_return.flags:
        write.update_row(loan, action="flagged", needs_review=True)
        send_notifications(write, [messages.build_unrelated_photo_message(loan_return)])
    if loan.written_off_at:
        send_notifications(write, [messages.build_superseded_write_off_message(loan)])
