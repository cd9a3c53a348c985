from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.loan_requests import cancel_request, expire_requests
from kitproof.loans.tests.factories import (
    build_loan_body,
    create_approved_request,
    create_loan,
    create_loan_request,
    create_returned_loan,
)
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.loans.tests.requests import post_collection


def get_request_status(tenant, loan_request):
    return tenant.staff_client.get(f"/loan-requests/{loan_request.id}").json()["status"]


def create_expired_request(tenant, create_request=create_approved_request):
    with time_machine.travel(timezone.now() - timedelta(days=3)):
        loan_request = create_request(tenant)
    expire_requests()
    return loan_request


@pytest.mark.parametrize("create_request", [create_loan_request, create_approved_request])
def test_open_request_expires_after_its_due_date(tenant, create_request):
    assert get_request_status(tenant, create_expired_request(tenant, create_request)) == "expired"


def test_request_stays_open_until_its_due_date(tenant):
    loan_request = create_approved_request(tenant)

    expire_requests()

    assert get_request_status(tenant, loan_request) == "approved"


def test_offline_collection_before_expiry_has_no_conflict(tenant):
    loan_request = create_expired_request(tenant)

    response = post_collection(tenant, loan_request, outAt=loan_request.decided_at)

    assert response.json()["hasConflict"] is False


def test_offline_collection_before_expiry_fulfils_the_request(tenant):
    loan_request = create_expired_request(tenant)

    post_collection(tenant, loan_request, outAt=loan_request.decided_at)

    assert get_request_status(tenant, loan_request) == "fulfilled"


def test_late_collection_leaves_a_newer_request_open(tenant):
    expired_request = create_expired_request(tenant)
    newer_request = create_loan_request(tenant, expired_request.asset)

    post_collection(tenant, expired_request, outAt=expired_request.decided_at)

    assert get_request_status(tenant, newer_request) == "requested"


def test_late_handover_by_a_supervisor_leaves_a_newer_request_open(tenant):
    newer_request = create_loan_request(tenant)

    create_loan(tenant, newer_request.asset, out_at=timezone.now() - timedelta(days=1), recorded_offline=True)

    assert get_request_status(tenant, newer_request) == "requested"


def test_offline_collection_after_expiry_has_a_conflict(tenant):
    response = post_collection(tenant, create_expired_request(tenant))

    assert response.json()["conflictReason"] == "loan_request_closed"


def test_online_collection_of_expired_request_is_refused(tenant):
    loan_request = create_expired_request(tenant)

    response = post_collection(tenant, loan_request, outAt=loan_request.decided_at, recordedOffline=False)

    assert (response.status_code, response.json()["code"]) == (409, "loan_request_closed")


def test_request_that_expired_undecided_approves_no_loan(tenant):
    response = post_collection(tenant, create_expired_request(tenant, create_loan_request))

    assert response.json()["code"] == "loan_not_approved"


def test_second_offline_collection_on_a_cancelled_approval_has_a_conflict(tenant):
    loan_request = cancel_request(actor=tenant.staff, loan_request=create_approved_request(tenant))
    post_collection(tenant, loan_request)

    assert post_collection(tenant, loan_request).json()["conflictReason"] == "loan_request_closed"


def test_offline_loan_by_supervisor_is_stored_without_its_unknown_request(tenant):
    body = build_loan_body(create_asset(tenant), tenant.staff, loanRequestId=uuid4(), recordedOffline=True)

    response = tenant.supervisor_client.post("/loans", body)

    assert (response.status_code, response.json()["loanRequestId"]) == (201, None)


def test_archiving_an_asset_cancels_its_open_requests(tenant):
    loan_request = create_approved_request(tenant)

    tenant.supervisor_client.post(f"/assets/{loan_request.asset_id}/archive")

    assert get_request_status(tenant, loan_request) == "cancelled"


def test_archiving_an_asset_notifies_its_requesters(tenant):
    tenant.supervisor_client.post(f"/assets/{create_approved_request(tenant).asset_id}/archive")

    assert list_notification_titles(tenant.staff, read_at=None) == ["Loan request cancelled"]


def test_editing_an_asset_keeps_its_open_requests(tenant):
    loan_request = create_approved_request(tenant)

    tenant.supervisor_client.patch(f"/assets/{loan_request.asset_id}", {"name": "Mitre saw"})

    assert get_request_status(tenant, loan_request) == "approved"


def test_decision_dismisses_the_notification_of_other_supervisors(tenant):
    other_supervisor = tenant.create_user(role="supervisor")

    create_approved_request(tenant)

    assert list_notification_titles(other_supervisor, read_at__isnull=False) == ["Loan request to review"]


def test_return_dismisses_the_block_warning(tenant):
    loan = create_loan(tenant)
    create_issue(tenant, loan.asset)

    create_returned_loan(tenant, loan)

    assert list_notification_titles(tenant.staff, read_at__isnull=False) == ["Do not use Circular saw"]
