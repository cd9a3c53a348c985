from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.loan_requests import cancel_request, decline_request
from kitproof.loans.tests.factories import (
    build_loan_body,
    create_approved_request,
    create_loan,
    create_loan_request,
    create_returned_loan,
)
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.loans.tests.requests import post_request


def post_collection(tenant, loan_request, **overrides):
    body = build_loan_body(
        loan_request.asset, loan_request.borrower_user, loanRequestId=loan_request.id, **overrides
    )
    return tenant.staff_client.post("/loans", body)


def create_declined_request(tenant):
    return decline_request(actor=tenant.supervisor, loan_request=create_loan_request(tenant), reason="Booked")


def create_cancelled_request(tenant):
    return cancel_request(actor=tenant.staff, loan_request=create_loan_request(tenant))


def create_fulfilled_request(tenant):
    loan_request = create_approved_request(tenant)
    create_returned_loan(tenant, create_loan(tenant, loan_request.asset))
    return loan_request


def create_other_user_request(tenant):
    return create_approved_request(tenant, actor=tenant.create_user())


def test_request_notifies_supervisors(tenant):
    post_request(tenant, create_asset(tenant))

    assert list_notification_titles(tenant.supervisor) == ["Loan request to review"]


def test_second_open_request_for_an_asset_is_refused(tenant):
    assert post_request(tenant, create_loan_request(tenant).asset).json()["code"] == "loan_request_exists"


@pytest.mark.parametrize(
    ("action", "expected_title"),
    [
        ("approve", "Loan request approved"),
        ("decline", "Loan request declined"),
        ("cancel", "Loan request cancelled"),
    ],
)
def test_decision_notifies_borrower(tenant, action, expected_title):
    tenant.supervisor_client.post(
        f"/loan-requests/{create_loan_request(tenant).id}/{action}", {"reason": "Booked"}
    )

    assert list_notification_titles(tenant.staff) == [expected_title]


def test_decline_needs_a_reason(tenant):
    response = tenant.supervisor_client.post(f"/loan-requests/{create_loan_request(tenant).id}/decline", {})

    assert list(response.json()["fieldErrors"]) == ["reason"]


def test_declined_request_cannot_be_approved(tenant):
    response = tenant.admin_client.post(f"/loan-requests/{create_declined_request(tenant).id}/approve", {})

    assert response.json()["code"] == "loan_request_decided"


def test_request_cannot_be_approved_after_its_due_date(tenant):
    with time_machine.travel(timezone.now() - timedelta(days=3)):
        loan_request = create_loan_request(tenant, due_at=timezone.now() + timedelta(days=1))

    response = tenant.supervisor_client.post(f"/loan-requests/{loan_request.id}/approve", {})

    assert response.json()["code"] == "loan_request_expired"


def test_approver_is_the_issuer_of_a_collected_loan(tenant):
    response = post_collection(tenant, create_approved_request(tenant))

    assert response.json()["issuedBy"] == str(tenant.supervisor.id)


def test_loan_fulfils_the_borrowers_open_request(tenant):
    loan_request = create_loan_request(tenant)

    create_loan(tenant, loan_request.asset)

    assert tenant.staff_client.get(f"/loan-requests/{loan_request.id}").json()["status"] == "fulfilled"


@pytest.mark.parametrize("recorded_offline", [False, True])
def test_staff_cannot_borrow_without_a_request(tenant, recorded_offline):
    body = build_loan_body(create_asset(tenant), tenant.staff, recordedOffline=recorded_offline)

    assert tenant.staff_client.post("/loans", body).status_code == 403


@pytest.mark.parametrize(
    "create_request",
    [
        create_loan_request,
        create_declined_request,
        create_cancelled_request,
        create_other_user_request,
    ],
)
def test_recorded_offline_does_not_waive_approval(tenant, create_request):
    response = post_collection(tenant, create_request(tenant), recordedOffline=True)

    assert (response.status_code, response.json()["code"]) == (403, "loan_not_approved")


def test_used_approval_covers_no_online_loan(tenant):
    response = post_collection(tenant, create_fulfilled_request(tenant))

    assert (response.status_code, response.json()["code"]) == (403, "loan_not_approved")


def test_offline_collection_on_a_used_approval_is_stored_with_conflict(tenant):
    loan = post_collection(tenant, create_fulfilled_request(tenant), recordedOffline=True).json()

    assert (loan["hasConflict"], loan["conflictReason"]) == (True, "loan_request_used")


def test_staff_cannot_borrow_beyond_the_approved_date(tenant):
    loan_request = create_approved_request(tenant)

    response = post_collection(tenant, loan_request, dueAt=loan_request.due_at + timedelta(days=1))

    assert response.status_code == 403


def test_offline_collection_after_cancelled_approval_is_stored_with_conflict(tenant):
    loan_request = cancel_request(actor=tenant.supervisor, loan_request=create_approved_request(tenant))

    response = post_collection(tenant, loan_request, recordedOffline=True)

    assert response.json()["conflictReason"] == "loan_request_closed"
