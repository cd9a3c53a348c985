from datetime import UTC, datetime, timedelta

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.loan_requests import expire_requests
from kitproof.loans.tests.factories import create_approved_request
from kitproof.loans.tests.requests import post_collection, post_loan

DUE_AT = datetime(2026, 1, 8, 15, tzinfo=UTC)
END_OF_DAY = "2026-01-08T23:59:59Z"


@pytest.fixture
def expired_request(tenant, time_machine):
    """An approved request that expired 2 minutes ago."""
    time_machine.move_to(DUE_AT - timedelta(hours=1))
    loan_request = create_approved_request(tenant, due_at=DUE_AT)
    time_machine.move_to(DUE_AT + timedelta(minutes=2))
    expire_requests()
    return loan_request


@pytest.mark.parametrize(
    ("out_at", "signed_due_at", "expected_due_at"),
    [
        ("2026-01-08T15:02:00Z", "2026-01-08T15:00:00Z", "2026-01-08T23:59:59Z"),
        ("2026-01-09T00:00:30Z", "2026-01-08T23:59:59Z", "2026-01-09T23:59:59Z"),
        ("2026-01-08T23:59:59.5Z", "2026-01-08T23:59:59Z", "2026-01-09T23:59:59Z"),
        ("2026-01-08T14:58:00Z", "2026-01-08T15:00:00Z", "2026-01-08T15:00:00Z"),
    ],
)
def test_offline_loan_is_never_due_before_it_was_lent(tenant, out_at, signed_due_at, expected_due_at):
    response = post_loan(
        tenant, create_asset(tenant), outAt=out_at, dueAt=signed_due_at, recordedOffline=True
    )

    assert (response.json()["dueAt"], response.json()["signedDueAt"]) == (expected_due_at, signed_due_at)


def test_online_loan_in_the_grace_period_is_due_at_the_end_of_the_day(tenant):
    response = post_loan(tenant, create_asset(tenant), outAt=DUE_AT + timedelta(minutes=15), dueAt=DUE_AT)

    assert response.json()["dueAt"] == END_OF_DAY


def test_online_loan_after_the_grace_period_is_refused(tenant):
    response = post_loan(tenant, create_asset(tenant), outAt=DUE_AT + timedelta(minutes=16), dueAt=DUE_AT)

    assert response.json()["code"] == "loan_due_in_past"


@pytest.mark.parametrize("recorded_offline", [True, False])
@pytest.mark.parametrize("signed_due_at", [DUE_AT, END_OF_DAY])
def test_staff_finish_a_collection_in_the_grace_period(
    tenant, expired_request, signed_due_at, recorded_offline
):
    loan = post_collection(
        tenant, expired_request, dueAt=signed_due_at, recordedOffline=recorded_offline
    ).json()

    assert (loan["dueAt"], loan["hasConflict"]) == (END_OF_DAY, False)


def test_collection_in_the_grace_period_fulfils_the_request(tenant, expired_request):
    post_collection(tenant, expired_request, recordedOffline=False)

    expired_request.refresh_from_db()
    assert expired_request.status == "fulfilled"


def test_collection_in_the_grace_period_cannot_be_due_on_a_later_day(tenant, expired_request):
    response = post_collection(
        tenant, expired_request, dueAt=DUE_AT + timedelta(days=1), recordedOffline=False
    )

    assert response.json()["code"] == "loan_not_approved"


def test_online_collection_after_the_grace_period_is_refused(tenant, expired_request, time_machine):
    time_machine.move_to(DUE_AT + timedelta(minutes=16))

    response = post_collection(tenant, expired_request, dueAt=END_OF_DAY, recordedOffline=False)

    assert response.json()["code"] == "loan_request_closed"
