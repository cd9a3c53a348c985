from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError, RequestError
from kitproof.loans import messages
from kitproof.loans.closures import apply_closure_effects, refresh_custody
from kitproof.loans.conflicts import list_unsettled_loans
from kitproof.loans.models import Loan, LoanStatus
from kitproof.notifications.services import send_notifications
from kitproof.writes.transaction import Write, begin_write


def settle_conflict(
    *, actor: User, loan: Loan, kept_loan: Loan | None, note: str, loan_ids: Sequence[UUID] | None = None
) -> Loan:
    """Settle the loans in conflict with `loan`, and close each open one except `kept_loan`.

    `loan_ids` limits it to the loans that `actor` saw, so one that arrived meanwhile stays in conflict.
    """
    if kept_loan and kept_loan.asset_id != loan.asset_id:
        raise RequestError("validation_error", "The kept loan is for another asset.", field_name="keptLoanId")
    with begin_write(actor) as write:
        asset = write.reload_row(loan.asset)
        loans = [row for row in list_unsettled_loans(asset) if loan_ids is None or row.id in loan_ids]
        if loan not in loans:
            raise ConflictError("loan_already_settled", f"Loan {loan.id} has no open conflict.")
        open_loans = [row for row in loans if row.returned_at is None]
        closed_loans = [row for row in open_loans if row != kept_loan]
        settlement = {"settled_by": actor, "settled_at": write.now, "settlement_note": note}
        closure = settlement | {"status": LoanStatus.RETURNED, "returned_at": write.now}
        write.update_rows(
            ((row, closure if row in closed_loans else settlement) for row in loans), action="settled"
        )
        for closed_loan in closed_loans:
            apply_closure_effects(write, closed_loan)
        refresh_custody(write, asset, loans)
        notify_borrowers(write, open_loans)
        return write.reload_row(loan)


def notify_borrowers(write: Write, settled_loans: Sequence[Loan]) -> None:
    """A holder whose handover was recorded twice hears only of the loan that stays open."""
    holder_ids = {loan.borrower_user_id for loan in settled_loans if loan.returned_at is None}
    loans = [
        loan for loan in settled_loans if loan.returned_at is None or loan.borrower_user_id not in holder_ids
    ]
    send_notifications(write, [messages.build_settlement_message(loan) for loan in loans])
