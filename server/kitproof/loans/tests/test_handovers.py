from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.models import Loan
from kitproof.loans.tests.factories import (
    build_condition,
    build_loan_body,
    create_conflicting_loan,
    create_loan,
)
from kitproof.loans.tests.queries import get_asset
from kitproof.loans.tests.requests import post_loan
from kitproof.workflows.assets import archive_asset, delete_asset
from tests.concurrency import run_concurrently
from tests.tenant import create_client

UNAVAILABLE_ASSET_FACTORIES = {
    "asset_on_loan": lambda tenant: create_loan(tenant).asset,
    "asset_out_of_service": lambda tenant: create_issue(tenant).asset,
    "asset_archived": lambda tenant: archive_asset(actor=tenant.admin, asset=create_asset(tenant)),
}


def test_loan_puts_asset_on_loan(tenant):
    asset = create_asset(tenant)

    post_loan(tenant, asset)

    assert get_asset(tenant, asset.id)["status"] == "on_loan"


def test_loan_records_the_condition_of_the_asset(tenant):
    asset = create_asset(tenant)

    post_loan(tenant, asset, outCondition=build_condition(3))

    assert get_asset(tenant, asset.id)["conditionScore"] == 3


@pytest.mark.parametrize(("point_count", "expected_status_code"), [(0, 400), (9, 400), (10, 201)])
@pytest.mark.parametrize("recorded_offline", [False, True])
def test_signature_needs_ten_points(tenant, point_count, expected_status_code, recorded_offline):
    response = post_loan(
        tenant, create_asset(tenant), signaturePointCount=point_count, recordedOffline=recorded_offline
    )

    assert response.status_code == expected_status_code


def test_loan_without_photo_is_refused(tenant):
    response = post_loan(tenant, create_asset(tenant), outCondition=build_condition() | {"photoKeys": []})

    assert response.status_code == 400


def test_due_date_before_handover_is_refused(tenant):
    response = post_loan(tenant, create_asset(tenant), dueAt="2020-01-01T12:00:00Z")

    assert response.json()["code"] == "loan_due_in_past"


@pytest.mark.parametrize("reason", UNAVAILABLE_ASSET_FACTORIES)
def test_online_loan_of_unavailable_asset_is_refused(tenant, reason):
    response = post_loan(tenant, UNAVAILABLE_ASSET_FACTORIES[reason](tenant))

    assert (response.status_code, response.json()["code"]) == (409, reason)


@pytest.mark.parametrize("reason", UNAVAILABLE_ASSET_FACTORIES)
def test_offline_loan_of_unavailable_asset_is_stored_with_conflict(tenant, reason):
    loan = post_loan(tenant, UNAVAILABLE_ASSET_FACTORIES[reason](tenant), recordedOffline=True).json()

    assert (loan["hasConflict"], loan["conflictReason"]) == (True, reason)


def test_loan_to_deactivated_user_is_refused(tenant):
    borrower = tenant.create_user(is_active=False)

    response = post_loan(tenant, create_asset(tenant), borrowerUserId=str(borrower.id))

    assert response.json()["code"] == "borrower_inactive"


def test_offline_loan_restores_deleted_asset_as_archived(tenant):
    asset = delete_asset(actor=tenant.admin, asset=create_asset(tenant))

    post_loan(tenant, asset, recordedOffline=True)

    assert get_asset(tenant, asset.id)["status"] == "archived"


def test_unserviceable_score_at_handover_blocks_asset(tenant):
    asset = create_asset(tenant)

    post_loan(tenant, asset, outCondition=build_condition(1))

    assert get_asset(tenant, asset.id)["status"] == "out_of_service"


def test_future_device_time_is_flagged(tenant):
    loan = post_loan(tenant, create_asset(tenant), outAt=timezone.now() + timedelta(hours=2)).json()

    assert loan["flags"] == ["device_clock_ahead"]


def test_future_device_time_is_replaced_by_server_time(tenant):
    loan = post_loan(tenant, create_asset(tenant), outAt=timezone.now() + timedelta(hours=2)).json()

    assert loan["outAt"] == loan["receivedAt"]


def test_repeated_client_id_returns_stored_loan(tenant):
    loan = create_loan(tenant)

    response = post_loan(tenant, loan.asset, clientId=str(loan.id))

    assert (response.status_code, Loan.unscoped.count()) == (200, 1)


def test_one_signature_covers_several_assets(tenant):
    signature_key = create_loan(tenant).out_signature_key

    response = post_loan(tenant, create_asset(tenant), outSignatureKey=signature_key)

    assert response.status_code == 201


def test_signature_of_another_borrower_is_refused(tenant):
    signature_key = create_loan(tenant, borrower_user=tenant.admin).out_signature_key

    response = post_loan(tenant, create_asset(tenant), outSignatureKey=signature_key)

    assert response.json()["code"] == "media_key_invalid"


@pytest.mark.parametrize("method", ["put", "patch", "delete"])
def test_signed_loan_cannot_be_changed(tenant, method):
    response = getattr(tenant.admin_client, method)(f"/loans/{create_loan(tenant).id}", {})

    assert response.status_code == 405


def test_database_refuses_second_open_loan_without_conflict(tenant):
    loan = create_conflicting_loan(tenant)

    with pytest.raises(IntegrityError, match="loan_open_unique"):
        Loan.unscoped.filter(pk=loan.pk).update(has_conflict=False)


@pytest.mark.django_db(transaction=True)
def test_one_of_twenty_simultaneous_loans_succeeds(tenant):
    asset = create_asset(tenant)
    clients = [create_client(tenant.supervisor) for _ in range(20)]

    responses = run_concurrently(
        lambda index: clients[index].post("/loans", build_loan_body(asset, tenant.staff)), 20
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
