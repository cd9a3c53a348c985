from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.issues.tests.factories import create_issue
from kitproof.loans.loan_requests import expire_requests
from kitproof.loans.services import mark_overdue_loans
from kitproof.loans.tests.bookings import create_booking, get_day_start
from kitproof.loans.tests.factories import build_loan_body, create_inspected_asset, create_loan
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.loans.tests.requests import post_extension, post_loan

OVERRIDE_TITLE = "Booked equipment lent to someone else"


@pytest.fixture
def booking(tenant):
    """From day 3 to day 5, for a user other than `tenant.staff`."""
    return create_booking(tenant, create_inspected_asset(tenant))


def list_titles_after_approval(booking):
    return list_notification_titles(booking.borrower_user)[1:]


def list_restrictions(tenant, booking, *, user, until_day):
    query = {"userId": user.id, "until": get_day_start(until_day).isoformat()}
    return tenant.admin_client.get(f"/assets/{booking.asset_id}/restrictions", query).json()["restrictions"]


def get_status(tenant, booking):
    return tenant.admin_client.get(f"/loan-requests/{booking.id}").json()["status"]


@pytest.mark.parametrize(
    ("until_day", "expected_restrictions"), [(3, []), (4, [{"code": "reserved", "level": "advisory"}])]
)
def test_asset_is_reserved_for_a_period_that_overlaps(tenant, booking, until_day, expected_restrictions):
    assert list_restrictions(tenant, booking, user=tenant.staff, until_day=until_day) == expected_restrictions


def test_asset_is_not_reserved_for_the_holder(tenant, booking):
    assert list_restrictions(tenant, booking, user=booking.borrower_user, until_day=4) == []


def test_loan_that_ends_when_a_booking_starts_is_accepted(tenant, booking):
    assert post_loan(tenant, booking.asset, dueAt=booking.start_at).status_code == 201


def test_loan_into_a_booking_is_refused(tenant, booking):
    response = post_loan(tenant, booking.asset, dueAt=get_day_start(4))

    assert (response.status_code, response.json()["code"]) == (409, "asset_reserved")


@pytest.mark.parametrize("key", ["overrideReservation", "recordedOffline"])
def test_stored_loan_into_a_booking_tells_the_holder(tenant, booking, key):
    post_loan(tenant, booking.asset, dueAt=get_day_start(4), **{key: True})

    assert list_titles_after_approval(booking) == [OVERRIDE_TITLE]


def test_offline_loan_whose_return_is_queued_does_not_tell_the_holder(tenant, booking):
    post_loan(tenant, booking.asset, dueAt=get_day_start(4), recordedOffline=True, isReturnQueued=True)

    assert list_titles_after_approval(booking) == []


def test_loan_records_the_overridden_reservation(tenant, booking):
    response = post_loan(tenant, booking.asset, dueAt=get_day_start(4), overrideReservation=True)

    assert response.json()["restrictions"] == [{"code": "reserved", "level": "advisory", "wasShown": False}]


def test_staff_cannot_override_a_reservation(tenant, booking):
    own_booking = create_booking(tenant, booking.asset, start_day=0, due_day=3, borrower_user=tenant.staff)
    # Version 1.1.0 approved requests that overlap like this.
    booking.start_at = timezone.now()
    booking.save()
    body = build_loan_body(
        booking.asset, tenant.staff, loanRequestId=own_booking.id, overrideReservation=True
    )

    assert tenant.staff_client.post("/loans", body).json()["code"] == "asset_reserved"


def test_staff_cannot_collect_before_the_first_day(tenant):
    booking = create_booking(tenant, borrower_user=tenant.staff)
    body = build_loan_body(booking.asset, tenant.staff, loanRequestId=booking.id)

    assert tenant.staff_client.post("/loans", body).json()["code"] == "loan_request_not_started"


@pytest.mark.parametrize(("due_day", "expected_status"), [(2, "approved"), (4, "fulfilled")])
def test_loan_to_the_holder_fulfils_only_a_booking_that_it_overlaps(
    tenant, booking, due_day, expected_status
):
    create_loan(tenant, booking.asset, borrower_user=booking.borrower_user, due_at=get_day_start(due_day))

    assert get_status(tenant, booking) == expected_status


def test_extension_into_a_booking_is_refused(tenant, booking):
    response = post_extension(tenant, create_loan(tenant, booking.asset), get_day_start(4))

    assert (response.status_code, response.json()["code"]) == (409, "asset_reserved")


def test_overriding_extension_tells_the_holder(tenant, booking):
    path = f"/loans/{create_loan(tenant, booking.asset).id}/extend"

    tenant.supervisor_client.post(path, {"dueAt": get_day_start(4), "overrideReservation": True})

    assert list_titles_after_approval(booking) == [OVERRIDE_TITLE]


def test_holder_is_told_when_the_asset_becomes_overdue(tenant, booking, time_machine):
    loan = create_loan(tenant, booking.asset)
    time_machine.move_to(loan.due_at + timedelta(minutes=1))

    mark_overdue_loans()

    assert list_titles_after_approval(booking) == ["Booked equipment is not back"]


def test_holder_is_told_if_the_asset_was_already_overdue(tenant, time_machine):
    loan = create_loan(tenant)
    time_machine.move_to(loan.due_at + timedelta(minutes=1))
    mark_overdue_loans()

    booking = create_booking(tenant, loan.asset)

    assert "Booked equipment is not back" in list_notification_titles(booking.borrower_user)


def test_holder_is_told_when_the_asset_is_blocked(tenant, booking):
    create_issue(tenant, booking.asset)

    assert list_titles_after_approval(booking) == [f"Do not use {booking.asset.name}"]


def test_holder_is_told_when_the_request_expires(booking, time_machine):
    time_machine.move_to(booking.due_at + timedelta(minutes=1))

    expire_requests()

    assert list_notification_titles(booking.borrower_user, read_at=None) == ["Loan request expired"]
