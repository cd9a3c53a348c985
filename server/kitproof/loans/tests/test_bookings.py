from uuid import uuid4

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.loan_requests import cancel_request
from kitproof.loans.models import LoanRequest
from kitproof.loans.tests.bookings import build_period, create_booking, post_booking
from kitproof.loans.tests.factories import create_loan_request
from kitproof.loans.tests.queries import get_asset, list_notification_titles
from kitproof.workflows.users import update_user
from tests.concurrency import run_concurrently
from tests.tenant import create_client


def post_staff_booking(tenant, assets, **fields):
    return post_booking(tenant.supervisor_client, assets, borrowerUserId=tenant.staff.id, **fields)


def list_statuses():
    return sorted(LoanRequest.unscoped.values_list("status", flat=True))


@pytest.fixture
def assets(tenant):
    return [create_asset(tenant), create_asset(tenant)]


def test_request_without_a_start_begins_when_it_is_made(tenant):
    loan_request = create_loan_request(tenant)

    assert loan_request.start_at == loan_request.requested_at


def test_request_must_end_after_its_start(tenant, assets):
    response = post_booking(tenant.staff_client, assets, start_day=5, due_day=5)

    assert (response.status_code, response.json()["code"]) == (400, "loan_due_before_start")


def test_booking_for_someone_is_approved_by_its_author(tenant, assets):
    booking = post_staff_booking(tenant, assets).json()

    assert (booking["status"], booking["decidedBy"]) == ("approved", str(tenant.supervisor.id))


def test_staff_cannot_book_for_someone_else(tenant, assets):
    assert post_booking(tenant.staff_client, assets, borrowerUserId=tenant.admin.id).status_code == 403


def test_staff_who_name_themselves_still_need_approval(tenant, assets):
    response = post_booking(tenant.staff_client, assets, borrowerUserId=tenant.staff.id)

    assert response.json()["status"] == "requested"


def test_deactivated_user_cannot_be_booked_for(tenant, assets):
    update_user(actor=tenant.admin, user=tenant.staff, is_active=False)

    assert post_staff_booking(tenant, assets).json()["code"] == "borrower_inactive"


@pytest.mark.parametrize(
    ("start_day", "due_day", "expected_code"),
    [
        (2, 3, None),
        (2, 4, "asset_reserved"),
        (4, 6, "asset_reserved"),
        (2, 6, "asset_reserved"),
        (5, 6, None),
    ],
)
def test_booking_is_refused_only_if_it_overlaps_another(tenant, start_day, due_day, expected_code):
    asset = create_booking(tenant, start_day=3, due_day=5).asset

    response = post_staff_booking(tenant, [asset], start_day=start_day, due_day=due_day)

    assert response.json().get("code") == expected_code


def test_request_that_overlaps_a_booking_cannot_be_approved(tenant):
    loan_request = post_booking(tenant.staff_client, [create_booking(tenant).asset]).json()

    response = tenant.supervisor_client.post(f"/loan-requests/{loan_request['id']}/approve", {})

    assert (response.status_code, response.json()["code"]) == (409, "asset_reserved")


@pytest.mark.django_db(transaction=True)
def test_only_one_of_simultaneous_approvals_succeeds(tenant):
    asset = create_asset(tenant)
    loan_requests = [create_loan_request(tenant, asset, actor=tenant.create_user()) for _ in range(3)]
    clients = [create_client(tenant.supervisor) for _ in loan_requests]

    responses = run_concurrently(
        lambda index: clients[index].post(f"/loan-requests/{loan_requests[index].id}/approve", {}), 3
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_user_can_request_one_asset_for_two_periods(tenant, assets):
    post_booking(tenant.staff_client, assets, start_day=3, due_day=4)

    assert post_booking(tenant.staff_client, assets, start_day=10, due_day=11).status_code == 201


def test_booking_of_several_assets_stores_none_if_one_is_reserved(tenant):
    post_staff_booking(tenant, [create_asset(tenant), create_booking(tenant).asset])

    assert tenant.staff_client.get("/loan-requests").json()["results"] == []


def test_repeated_booking_is_stored_once(tenant, assets):
    client_id = uuid4()
    post_staff_booking(tenant, assets, clientId=client_id)

    response = post_staff_booking(tenant, assets, clientId=client_id)

    assert (response.status_code, list_statuses()) == (200, ["approved", "approved"])


def test_request_for_several_assets_notifies_supervisors_once(tenant, assets):
    post_booking(tenant.staff_client, assets)

    assert list_notification_titles(tenant.supervisor) == ["Loan request to review"]


@pytest.mark.parametrize(
    ("action", "applies_to_booking", "expected_statuses"),
    [
        ("approve", True, ["approved", "approved"]),
        ("decline", True, ["declined", "declined"]),
        ("cancel", True, ["cancelled", "cancelled"]),
        ("approve", False, ["approved", "requested"]),
    ],
)
def test_action_covers_the_booking_only_if_asked(
    tenant, assets, action, applies_to_booking, expected_statuses
):
    request_id = post_booking(tenant.staff_client, assets).json()["id"]

    tenant.supervisor_client.post(
        f"/loan-requests/{request_id}/{action}", {"appliesToBooking": applies_to_booking, "reason": "Plan"}
    )

    assert list_statuses() == expected_statuses


def test_asset_lists_its_booked_periods_in_order(tenant):
    asset = create_booking(tenant, start_day=7, due_day=8).asset
    create_booking(tenant, asset, start_day=3, due_day=5)

    response = tenant.staff_client.get(f"/assets/{asset.id}")

    assert response.json()["bookedPeriods"] == [build_period(3, 5), build_period(7, 8)]


def test_cancelling_a_booking_frees_its_period(tenant):
    booking = cancel_request(actor=tenant.supervisor, loan_request=create_booking(tenant))

    assert get_asset(tenant, booking.asset_id)["bookedPeriods"] == []


def test_staff_pull_no_reference_to_the_booking_of_another_user(tenant):
    booking = create_booking(tenant)

    assert str(booking.id) not in tenant.staff_client.get("/sync").content.decode()


def test_cancelled_request_names_who_cancelled_it(tenant):
    response = tenant.admin_client.post(f"/loan-requests/{create_booking(tenant).id}/cancel")

    assert response.json()["cancelledBy"] == str(tenant.admin.id)


def test_request_for_a_deleted_asset_names_the_asset_and_who_deleted_it(tenant):
    loan_request = create_loan_request(tenant, create_asset(tenant, name="Combi drill"))
    tenant.admin_client.delete(f"/assets/{loan_request.asset_id}")

    [stored_request] = tenant.staff_client.get("/loan-requests").json()["results"]

    assert (stored_request["assetName"], stored_request["cancelledBy"]) == (
        "Combi drill",
        str(tenant.admin.id),
    )
