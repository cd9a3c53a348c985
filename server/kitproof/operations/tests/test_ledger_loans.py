import pytest

from kitproof.loans.loan_requests import approve_request
from kitproof.loans.tests.factories import (
    build_loan_body,
    create_approved_request,
    create_inspected_asset,
    create_loan_request,
)
from tests.tenant import create_client


@pytest.fixture
def asset(tenant):
    return create_inspected_asset(tenant)


def build_collection_body(loan_request):
    return build_loan_body(
        loan_request.asset,
        loan_request.borrower_user,
        loanRequestId=loan_request.id,
        dueAt=loan_request.due_at,
        recordedOffline=True,
    )


def test_resent_collection_of_a_request_that_is_newer_than_the_backup_is_stored(tenant, asset, lose_changes):
    with lose_changes():
        body = build_collection_body(create_approved_request(tenant, asset))
        tenant.staff_client.post("/loans", body)

    response = create_client(tenant.staff).post("/loans", body)

    assert (response.status_code, response.json()["hasConflict"]) == (201, False)


def test_request_that_was_approved_after_the_backup_can_be_collected(tenant, asset, lose_changes):
    loan_request = create_loan_request(tenant, asset)

    with lose_changes():
        approve_request(actor=tenant.supervisor, loan_request=loan_request)

    assert tenant.staff_client.post("/loans", build_collection_body(loan_request)).status_code == 201


def test_replayed_approval_reserves_its_asset(tenant, asset, lose_changes):
    with lose_changes():
        create_approved_request(tenant, asset)

    response = tenant.supervisor_client.post("/loans", build_loan_body(asset, tenant.admin))

    assert response.json()["code"] == "asset_reserved"
