"""Changes to the due time and overdue state of an open loan."""

from datetime import datetime

from django.db.models import Q
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.core.errors import ConflictError, RequestError
from kitproof.core.roles import Role
from kitproof.loans import messages
from kitproof.loans.asset_state import refresh_loan_due_at
from kitproof.loans.models import Loan, LoanStatus
from kitproof.loans.reservations import override_reservations, warn_of_overdue_loans
from kitproof.loans.restrictions import validate_asset_not_blocked, validate_user_qualified
from kitproof.notifications.services import send_notifications
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write, begin_system_write, begin_write


def extend_loan(
    *, actor: User, loan: Loan, due_at: datetime, reason: str = "", override_reservation: bool = False
) -> Loan:
    with begin_write(actor) as write:
        loan = reload_open_loan(write, loan)
        validate_asset_not_blocked(loan.asset, at=write.now)
        validate_user_qualified(loan.asset, loan.borrower_user_id, at=write.now)
        extension_start = max(loan.due_at, write.now)
        if due_at <= extension_start:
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
        override_reservations(write, loan, start_at=extension_start, is_allowed=override_reservation)
        refresh_loan_due_at(write, loan.asset)
        send_notifications(write, [messages.build_extension_message(loan)])
    return loan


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
    notify_overdue_loans(write, loans)
    warn_of_overdue_loans(write, [loan.asset for loan in loans])


def escalate_overdue_loans() -> None:
    """Tell the Supervisors of each loan whose issuer was deactivated or demoted after it became overdue."""
    loans = Loan.unscoped.filter(
        Q(issued_by__is_active=False) | Q(issued_by__role=Role.STAFF),
        returned_at=None,
        status=LoanStatus.OVERDUE,
    )
    for organisation_id in loans.values_list("organisation_id", flat=True).distinct():
        with begin_system_write(organisation_id) as write:
            organisation_loans = loans.filter(organisation_id=organisation_id)
            notify_overdue_loans(write, list(organisation_loans.select_related("asset", "site")))


def notify_overdue_loans(write: Write, loans: list[Loan]) -> None:
    supervisor_ids = get_supervisor_ids(write.organisation_id)
    # One call, so that each recipient's notifications can be pushed as one summary.
    send_notifications(write, [messages.build_overdue_message(loan, supervisor_ids) for loan in loans])
