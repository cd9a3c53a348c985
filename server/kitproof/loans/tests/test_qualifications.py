from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.certificates.tests.factories import get_day
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import (
    build_loan_body,
    create_approved_request,
    create_loan,
    create_loan_request,
)
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.loans.tests.requests import post_extension, post_loan, post_request
from kitproof.loans.unqualified_borrowers import warn_unqualified_borrowers
from kitproof.qualifications.tests.factories import (
    create_qualification,
    create_qualification_type,
    create_restricted_asset,
    void_qualification,
)


@pytest.fixture
def qualification_type(tenant):
    return create_qualification_type(tenant)


@pytest.fixture
def asset(tenant, qualification_type):
    """The unqualified Staff user has inspected it, which anyone may do."""
    return create_inspection(tenant, create_restricted_asset(tenant, qualification_type)).asset


@pytest.fixture
def qualification(tenant, qualification_type):
    return create_qualification(tenant, qualification_type)


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_missing_qualification_restricts_the_user_and_not_the_asset(tenant, asset):
    response = tenant.staff_client.get(f"/assets/{asset.id}/restrictions", {"userId": tenant.staff.id})

    assert response.json() == {
        "readiness": "ready",
        "restrictions": [{"code": "qualification_missing", "level": "blocking"}],
    }


def test_loan_to_an_unqualified_user_is_refused(tenant, asset):
    assert get_refusal(post_loan(tenant, asset)) == (409, "qualification_missing")


def test_refusal_names_the_required_type(tenant, asset):
    assert "IPAF PAL card" in post_loan(tenant, asset).json()["message"]


def test_loan_on_an_expired_qualification_is_refused(tenant, asset, qualification_type):
    create_qualification(tenant, qualification_type, expires_on=get_day(-1))

    assert get_refusal(post_loan(tenant, asset)) == (409, "qualification_expired")


def test_loan_to_a_qualified_user_has_no_restrictions(tenant, asset, qualification):
    assert post_loan(tenant, asset).json()["restrictions"] == []


def test_loan_stores_a_qualification_that_is_due(tenant, asset, qualification_type):
    create_qualification(tenant, qualification_type, expires_on=get_day(0))

    assert [row["code"] for row in post_loan(tenant, asset).json()["restrictions"]] == ["qualification_due"]


def test_offline_loan_to_an_unqualified_user_is_stored_as_a_conflict(tenant, asset):
    loan = post_loan(tenant, asset, recordedOffline=True).json()

    assert (loan["hasConflict"], loan["conflictReason"]) == (True, "qualification_missing")


def test_request_by_an_unqualified_user_is_refused(tenant, asset):
    assert get_refusal(post_request(tenant, asset)) == (409, "qualification_missing")


def test_approval_is_refused_after_a_void(tenant, asset, qualification):
    loan_request = create_loan_request(tenant, asset)
    void_qualification(tenant, qualification)

    response = tenant.supervisor_client.post(f"/loan-requests/{loan_request.id}/approve", {})

    assert get_refusal(response) == (409, "qualification_missing")


def test_collection_is_refused_after_a_void(tenant, asset, qualification):
    create_approved_request(tenant, asset)
    void_qualification(tenant, qualification)

    response = tenant.staff_client.post("/loans", build_loan_body(asset, tenant.staff))

    assert get_refusal(response) == (409, "qualification_missing")


def test_extension_is_refused_after_a_void(tenant, asset, qualification):
    loan = create_loan(tenant, asset)
    void_qualification(tenant, qualification)

    response = post_extension(tenant, loan, timezone.now() + timedelta(days=5))

    assert get_refusal(response) == (409, "qualification_missing")


@pytest.mark.parametrize("create_row", [create_loan, create_approved_request])
def test_borrower_is_warned_once_after_a_void(tenant, asset, qualification, create_row):
    create_row(tenant, asset)
    void_qualification(tenant, qualification)

    warn_unqualified_borrowers()
    warn_unqualified_borrowers()

    assert list_notification_titles(tenant.staff, is_urgent=True) == [f"Not authorised to use {asset.name}"]


def test_qualified_borrower_is_not_warned(tenant, asset, qualification):
    create_loan(tenant, asset)

    warn_unqualified_borrowers()

    assert list_notification_titles(tenant.staff, is_urgent=True) == []
