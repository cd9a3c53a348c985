from datetime import timedelta

import pytest

from kitproof.accounts.tests.factories import create_borrower
from kitproof.assignments.models import OPEN_STATUSES
from kitproof.assignments.tests.factories import create_assignment
from kitproof.core.errors import ConflictError
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.loan_requests import expire_requests
from kitproof.loans.services import mark_overdue_loans
from kitproof.loans.tests.bookings import create_booking
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.workflows.users import update_user


@pytest.fixture
def loan(tenant):
    """Its asset was never inspected."""
    return create_loan(tenant, borrower_user=create_borrower(tenant))


def list_one_off_assignee_ids(loan):
    assignments = loan.asset.assignments.filter(is_recurring=False, status__in=OPEN_STATUSES)
    return [assignment.assignee_user_id for assignment in assignments]


def test_skipped_inspection_is_assigned_to_the_issuer(tenant, loan):
    assert list_one_off_assignee_ids(loan) == [tenant.supervisor.id]


def test_return_cancels_the_assignment_of_the_issuer(tenant, loan):
    create_returned_loan(tenant, loan, actor=tenant.admin)

    assert list_one_off_assignee_ids(loan) == []


def test_borrower_cannot_be_assigned_an_inspection(tenant):
    with pytest.raises(ConflictError, match="cannot sign in"):
        create_assignment(tenant, user=create_borrower(tenant))


def test_overdue_reminder_goes_to_the_issuer_and_not_the_borrower(tenant, loan, time_machine):
    time_machine.move_to(loan.due_at + timedelta(minutes=1))

    mark_overdue_loans()

    assert list_notification_titles(tenant.supervisor) == ["Loan overdue"]
    assert list_notification_titles(loan.borrower_user) == []


def test_block_warning_goes_to_the_issuer(tenant, loan):
    create_issue(tenant, loan.asset)

    assert list_notification_titles(tenant.supervisor) == [f"Do not use {loan.asset.name}"]


def test_block_warning_goes_to_other_supervisors_if_the_issuer_is_deactivated(tenant, loan):
    update_user(actor=tenant.admin, user=tenant.supervisor, is_active=False)

    create_issue(tenant, loan.asset)

    assert list_notification_titles(tenant.admin) == [f"Do not use {loan.asset.name}"]


def test_booking_notification_goes_to_whoever_made_the_booking(tenant, time_machine):
    booking = create_booking(tenant, borrower_user=create_borrower(tenant))
    time_machine.move_to(booking.due_at + timedelta(minutes=1))

    expire_requests()

    assert list_notification_titles(tenant.supervisor) == ["Loan request expired"]
