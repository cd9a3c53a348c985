"""A signed record is stored if its device allowed it, whatever has changed on the server since."""

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.factories import build_condition, create_approved_request, create_loan
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.loans.tests.requests import post_collection, post_loan, post_return
from kitproof.workflows.users import update_user


def demote_supervisor(tenant):
    update_user(actor=tenant.admin, user=tenant.supervisor, role="staff")


def test_collection_and_return_are_stored_after_a_supervisor_recorded_the_same_handover(tenant):
    loan_request = create_approved_request(tenant)
    create_loan(tenant, loan_request.asset, loan_request=loan_request)
    collected_loan = create_loan(
        tenant, loan_request.asset, actor=tenant.staff, loan_request=loan_request, recorded_offline=True
    )

    post_return(tenant.staff_client, collected_loan, returnCondition=build_condition(2), recordedOffline=True)

    assert set(list_notification_titles(tenant.supervisor, read_at=None)) == {
        "Came back worse: Circular saw",
        "Loan to settle",
    }


def test_collection_without_a_request_id_is_linked_to_the_approval_that_was_used(tenant):
    loan_request = create_approved_request(tenant)
    create_loan(tenant, loan_request.asset)

    response = post_collection(tenant, loan_request, loanRequestId=None)

    assert (response.status_code, response.json()["loanRequestId"]) == (201, str(loan_request.id))


def test_offline_handover_by_a_demoted_supervisor_is_stored_with_conflict(tenant):
    asset = create_asset(tenant)
    demote_supervisor(tenant)

    loan = post_loan(tenant, asset, recordedOffline=True).json()

    assert (loan["hasConflict"], loan["conflictReason"]) == (True, "issuer_demoted")


def test_online_handover_by_a_demoted_supervisor_is_refused(tenant):
    asset = create_asset(tenant)
    demote_supervisor(tenant)

    assert post_loan(tenant, asset).json()["code"] == "loan_not_approved"


def test_offline_handover_long_after_a_demotion_is_refused(tenant):
    asset = create_asset(tenant)
    with time_machine.travel(timezone.now() - timedelta(days=31)):
        demote_supervisor(tenant)

    assert post_loan(tenant, asset, recordedOffline=True).json()["code"] == "loan_not_approved"


@pytest.mark.parametrize(("recorded_offline", "expected_status_code"), [(True, 200), (False, 404)])
def test_demoted_supervisor_returns_a_loan_only_offline(tenant, recorded_offline, expected_status_code):
    loan = create_loan(tenant, actor=tenant.admin)
    demote_supervisor(tenant)

    response = post_return(tenant.supervisor_client, loan, recordedOffline=recorded_offline)

    assert response.status_code == expected_status_code


def test_demoted_supervisor_cannot_return_a_later_loan(tenant):
    demote_supervisor(tenant)
    loan = create_loan(tenant, actor=tenant.admin)

    assert post_return(tenant.supervisor_client, loan, recordedOffline=True).status_code == 404
