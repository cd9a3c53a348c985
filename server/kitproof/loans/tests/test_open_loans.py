from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.loans.tasks import scan_overdue_loans, scan_overdue_loans_without_issuer
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.loans.tests.queries import get_asset, list_notification_titles
from kitproof.loans.tests.requests import post_extension

EXTENDED_DUE_AT = "2190-01-02T12:00:00Z"


def create_past_due_loan(tenant):
    return create_loan(
        tenant, out_at=timezone.now() - timedelta(days=2), due_at=timezone.now() - timedelta(days=1)
    )


def test_scan_marks_only_open_past_due_loans_overdue(tenant):
    past_due_loan = create_past_due_loan(tenant)
    create_loan(tenant)
    create_returned_loan(tenant, create_past_due_loan(tenant))

    scan_overdue_loans()

    response = tenant.staff_client.get("/loans", {"status": "overdue"})
    assert [loan["id"] for loan in response.json()["results"]] == [str(past_due_loan.id)]


def test_overdue_loan_notifies_borrower_and_issuer_once(tenant):
    create_past_due_loan(tenant)

    scan_overdue_loans()
    scan_overdue_loans()

    assert list_notification_titles(tenant.staff) == ["Loan overdue"]
    assert list_notification_titles(tenant.supervisor) == ["Loan overdue"]
    assert list_notification_titles(tenant.admin) == []


@pytest.mark.parametrize("issuer_changes", [{"is_active": False}, {"role": "staff"}])
def test_supervisors_replace_a_former_issuer_of_an_overdue_loan(tenant, issuer_changes):
    create_past_due_loan(tenant)
    User.unscoped.filter(pk=tenant.supervisor.pk).update(**issuer_changes)

    scan_overdue_loans()

    assert list_notification_titles(tenant.admin) == ["Loan overdue"]
    assert list_notification_titles(tenant.supervisor) == []


def test_supervisors_are_told_once_if_the_issuer_leaves_while_a_loan_is_overdue(tenant):
    create_past_due_loan(tenant)
    scan_overdue_loans()
    User.unscoped.filter(pk=tenant.supervisor.pk).update(is_active=False)

    scan_overdue_loans_without_issuer()
    scan_overdue_loans_without_issuer()

    assert list_notification_titles(tenant.admin) == ["Loan overdue"]


def test_sixty_overdue_loans_make_one_push(tenant):
    tenant.staff_client.put("/me/push-token", {"token": "phone"})
    for _ in range(60):
        create_past_due_loan(tenant)

    with patch("kitproof.notifications.push.publish_events") as publish_events:
        scan_overdue_loans()

    events = [event for call in publish_events.call_args_list for event in call.args[1]]
    assert [len(event.message["notifications"]) for event in events] == [60]


def test_extension_keeps_the_signed_due_date(tenant):
    loan = create_loan(tenant, due_at=datetime(2190, 1, 1, 12, tzinfo=UTC))

    body = post_extension(tenant, loan, EXTENDED_DUE_AT).json()

    assert (body["signedDueAt"], body["dueAt"]) == ("2190-01-01T12:00:00Z", EXTENDED_DUE_AT)


def test_extension_moves_the_due_date_of_the_asset(tenant):
    loan = create_loan(tenant)

    post_extension(tenant, loan, EXTENDED_DUE_AT)

    assert get_asset(tenant, loan.asset_id)["loanDueAt"] == EXTENDED_DUE_AT


def test_extension_cannot_shorten_a_loan(tenant):
    loan = create_loan(tenant)

    response = post_extension(tenant, loan, loan.due_at - timedelta(hours=1))

    assert response.json()["code"] == "loan_extension_too_early"


def test_returned_loan_cannot_be_extended(tenant):
    response = post_extension(tenant, create_returned_loan(tenant), EXTENDED_DUE_AT)

    assert response.json()["code"] == "loan_already_returned"


def test_extended_loan_becomes_overdue_again(tenant):
    loan = create_past_due_loan(tenant)
    scan_overdue_loans()
    post_extension(tenant, loan, timezone.now() + timedelta(days=1))

    with time_machine.travel(timezone.now() + timedelta(days=2)):
        scan_overdue_loans()

    assert list_notification_titles(tenant.staff) == ["Loan overdue", "Loan extended", "Loan overdue"]
