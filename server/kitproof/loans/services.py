"""Changes to an open loan other than its return."""

from datetime import datetime

from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError, RequestError
from kitproof.loans import messages
from kitproof.loans.asset_state import refresh_loan_due_at
from kitproof.loans.borrower_assignments import cancel_borrower_assignments
from kitproof.loans.models import Loan, LoanStatus
from kitproof.loans.restrictions import validate_asset_not_blocked
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.services import send_notifications
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write, begin_write


def extend_loan(*, actor: User, loan: Loan, due_at: datetime, reason: str = "") -> Loan:
    with begin_write(actor) as write:
        loan = reload_open_loan(write, loan)
        validate_asset_not_blocked(loan.asset, at=write.now)
        if due_at <= max(loan.due_at, write.now):
            message = "dueAt must be in the future and later than the current due date."
            raise RequestError("loan_extension_too_early", message, field_name="dueAt")
        extension = {
            "userId": str(actor.id),
            "extendedAt": write.now.isoformat(),
            "dueAt": due_at.isoformat(),
            "reason": reason,
        }
        write.update_row(
            loan,
            action="extended",
            status=LoanStatus.ACTIVE,
            due_at=due_at,
            extensions=[*loan.extensions, extension],
        )
        refresh_loan_due_at(write, loan.asset)
        send_notifications(write, [messages.build_extension_message(loan)])
    return loan


def settle_conflict(*, actor: User, loan: Loan, kept_loan: Loan | None, note: str) -> Loan:
    """Close every open loan of the asset of `loan` except `kept_loan`. No record is deleted."""
    if kept_loan and kept_loan.asset_id != loan.asset_id:
        raise RequestError("validation_error", "The kept loan is for another asset.", field_name="keptLoanId")
    with begin_write(actor) as write:
        loan = write.reload_row(loan)
        if loan.returned_at or not loan.has_conflict:
            raise ConflictError("loan_already_settled", f"Loan {loan.id} has no open conflict.")
        kept_loan = reload_open_loan(write, kept_loan) if kept_loan else None
        settlement = {
            "has_conflict": False,
            "settled_by": actor,
            "settled_at": write.now,
            "settlement_note": note,
        }
        closure = settlement | {"status": LoanStatus.RETURNED, "returned_at": write.now}
        closed_loans = [other for other in loan.asset.loans.filter(returned_at=None) if other != kept_loan]
        # The closures come first, because `loan_open_unique` is checked per statement.
        write.update_rows([(closed_loan, closure) for closed_loan in closed_loans], action="settled")
        dismiss_notifications(write, [closed_loan.id for closed_loan in closed_loans])
        for closed_loan in closed_loans:
            cancel_borrower_assignments(write, closed_loan)
        if kept_loan:
            write.update_row(kept_loan, action="settled", **settlement)
        refresh_loan_due_at(write, loan.asset)
        return write.reload_row(loan)


def reload_open_loan(write: Write, loan: Loan) -> Loan:
    loan = write.reload_row(loan)
    if loan.returned_at:
        raise ConflictError("loan_already_returned", f"Loan {loan.id} is already returned.")
    return loan


def mark_overdue_loans() -> None:
    due_loans = Loan.unscoped.filter(status=LoanStatus.ACTIVE, due_at__lt=timezone.now())
    process_in_batches(due_loans.select_related("asset", "site"), mark_batch_overdue)


def mark_batch_overdue(write: Write, loans: list[Loan]) -> None:
    write.update_rows(((loan, {"status": LoanStatus.OVERDUE}) for loan in loans), action="marked_overdue")
    # One call, so that each recipient's notifications can be pushed as one summary.
    send_notifications(write, [messages.build_overdue_message(loan) for loan in loans])
