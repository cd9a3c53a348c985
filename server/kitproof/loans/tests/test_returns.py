from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import (
    build_condition,
    create_conflicting_loan,
    create_loan,
    create_returned_loan,
)
from kitproof.loans.tests.queries import get_asset
from kitproof.loans.tests.requests import post_return


def test_return_closes_loan(tenant):
    assert post_return(tenant.staff_client, create_loan(tenant)).json()["status"] == "returned"


def test_return_makes_asset_available(tenant):
    loan = create_loan(tenant)

    post_return(tenant.staff_client, loan)

    assert get_asset(tenant, loan.asset_id)["status"] == "available"


def test_blocked_asset_can_be_returned(tenant):
    loan = create_loan(tenant)
    create_issue(tenant, loan.asset)

    assert post_return(tenant.staff_client, loan).json()["status"] == "returned"


def test_return_keeps_a_blocked_asset_out_of_service(tenant):
    loan = create_loan(tenant)
    create_issue(tenant, loan.asset)

    post_return(tenant.staff_client, loan)

    assert get_asset(tenant, loan.asset_id)["status"] == "out_of_service"


def test_unserviceable_score_at_return_blocks_asset(tenant):
    loan = create_loan(tenant)

    post_return(tenant.staff_client, loan, returnCondition=build_condition(1))

    assert get_asset(tenant, loan.asset_id)["status"] == "out_of_service"


def test_return_with_short_signature_is_refused(tenant):
    response = post_return(tenant.staff_client, create_loan(tenant), signaturePointCount=9)

    assert response.json()["code"] == "signature_too_short"


def test_staff_cannot_return_another_users_loan(tenant):
    response = post_return(tenant.staff_client, create_loan(tenant, borrower_user=tenant.create_user()))

    assert response.status_code == 404


def test_supervisor_signs_for_absent_borrower_in_own_name(tenant):
    response = post_return(tenant.supervisor_client, create_loan(tenant))

    assert response.json()["returnSignerId"] == str(tenant.supervisor.id)


def test_borrower_signs_on_supervisors_device(tenant):
    response = post_return(tenant.supervisor_client, create_loan(tenant), isSignedByBorrower=True)

    assert response.json()["returnSignerId"] == str(tenant.staff.id)


def test_repeated_client_id_is_detected_before_validation(tenant):
    loan = create_returned_loan(tenant)

    response = tenant.staff_client.post(f"/loans/{loan.id}/return", {"clientId": loan.returns.get().id})

    assert (response.status_code, loan.returns.count()) == (200, 1)


def test_client_id_of_another_author_is_refused(tenant):
    loan = create_returned_loan(tenant)

    response = post_return(tenant.supervisor_client, loan, clientId=loan.returns.get().id)

    assert response.json()["code"] == "client_id_conflict"


def test_second_online_return_is_refused(tenant):
    response = post_return(tenant.supervisor_client, create_returned_loan(tenant))

    assert (response.status_code, response.json()["code"]) == (409, "loan_already_returned")


def test_second_offline_return_is_kept_beside_the_first(tenant):
    loan = create_returned_loan(tenant, return_condition=build_condition(4))

    body = post_return(
        tenant.supervisor_client, loan, returnCondition=build_condition(2), recordedOffline=True
    ).json()

    assert body["returnCondition"]["score"] == 4
    assert [duplicate["condition"]["score"] for duplicate in body["duplicateReturns"]] == [2]


def test_second_return_with_unserviceable_score_blocks_asset(tenant):
    loan = create_returned_loan(tenant)

    post_return(tenant.supervisor_client, loan, returnCondition=build_condition(1))

    assert get_asset(tenant, loan.asset_id)["status"] == "out_of_service"


def test_return_time_is_never_before_the_handover(tenant):
    body = post_return(tenant.staff_client, create_loan(tenant), returnedAt="2020-01-01T12:00:00Z").json()

    assert body["returnedAt"] == body["outAt"]


def test_asset_stays_on_loan_while_a_conflicting_loan_is_open(tenant):
    loan = create_loan(tenant)
    create_conflicting_loan(tenant, loan)

    post_return(tenant.staff_client, loan)

    assert get_asset(tenant, loan.asset_id)["status"] == "on_loan"
