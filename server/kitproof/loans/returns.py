from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.flags import compute_record_flags
from kitproof.assets.models import UNSERVICEABLE_SCORE
from kitproof.core.errors import ConflictError
from kitproof.loans.borrower_assignments import cancel_borrower_assignments
from kitproof.loans.evidence import Evidence, LoanCondition, apply_evidence, validate_signature
from kitproof.loans.models import Loan, LoanReturn, LoanStatus
from kitproof.notifications.inbox import dismiss_notifications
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
            is_duplicate=loan.returned_at is not None,
            received_at=write.now,
            recorded_offline=recorded_offline,
            flags=compute_record_flags(loan.asset, device_time=returned_at, received_at=write.now),
        )
        store_return(write, loan_return)
    return loan


def is_return_stored(*, actor: User, client_id: UUID, loan: Loan) -> bool:
    stored_return = LoanReturn.unscoped.filter(pk=client_id).first()
    if stored_return and (stored_return.author_id, stored_return.loan_id) != (actor.id, loan.id):
        raise ConflictError("client_id_conflict", f"clientId {client_id} belongs to another author or loan.")
    return stored_return is not None


def store_return(write: Write, loan_return: LoanReturn) -> None:
    loan = loan_return.loan
    is_blocking = loan_return.condition["score"] == UNSERVICEABLE_SCORE
    if loan_return.is_duplicate and not (loan_return.recorded_offline or is_blocking):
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
        dismiss_notifications(write, [loan.id])
        cancel_borrower_assignments(write, loan)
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
