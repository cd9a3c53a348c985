from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from kitproof.notifications.tests.factories import get_notification_titles
from kitproof.privacy.tasks import scan_data_request_deadlines
from kitproof.privacy.tests.factories import create_data_request


def record_request(tenant, age_days):
    requested_at = timezone.now() - timedelta(days=age_days)
    return create_data_request(
        tenant, actor=tenant.admin, user=tenant.create_user(), requested_at=requested_at
    )


def list_request_ids(client, **query):
    return [row["id"] for row in client.get("/data-requests", query).json()["results"]]


@pytest.mark.parametrize(
    ("requested_at", "expected_due_at"),
    [
        ("2026-01-08T10:00:00Z", "2026-02-08T23:59:59Z"),
        ("2026-01-31T10:00:00Z", "2026-02-28T23:59:59Z"),
        ("2026-06-30T23:30:00Z", "2026-08-01T22:59:59Z"),
    ],
)
def test_deadline_is_one_calendar_month_after_receipt(tenant, time_machine, requested_at, expected_due_at):
    time_machine.move_to(datetime(2026, 12, 1, tzinfo=UTC))
    body = {"userId": str(tenant.staff.id), "requestedAt": requested_at}

    assert tenant.admin_client.post("/data-requests", body).json()["dueAt"] == expected_due_at


def test_new_request_notifies_only_admins(tenant):
    tenant.staff_client.post("/data-requests", {})

    assert get_notification_titles(tenant.admin_client) == ["New data request"]
    assert get_notification_titles(tenant.supervisor_client) == []


def test_admin_records_request_for_deactivated_user(tenant):
    deactivated_user = tenant.create_user(is_active=False)

    response = tenant.admin_client.post(
        "/data-requests", {"userId": str(deactivated_user.id), "kind": "access"}
    )

    assert (response.json()["userId"], response.json()["recordedById"]) == (
        str(deactivated_user.id),
        str(tenant.admin.id),
    )


def test_supervisor_cannot_record_request_for_another_user(tenant):
    assert (
        tenant.supervisor_client.post("/data-requests", {"userId": str(tenant.staff.id)}).status_code == 403
    )


def test_staff_cannot_backdate_request(tenant):
    assert (
        tenant.staff_client.post("/data-requests", {"requestedAt": "2020-01-01T00:00:00Z"}).status_code == 403
    )


def test_second_open_request_of_one_kind_is_refused(tenant):
    create_data_request(tenant)

    assert tenant.staff_client.post("/data-requests", {}).json()["code"] == "data_request_exists"


def test_supervisor_does_not_see_request_of_another_user(tenant):
    create_data_request(tenant)

    assert list_request_ids(tenant.supervisor_client) == []


def test_open_requests_are_listed_by_nearest_deadline(tenant):
    newer, older, withdrawn = (record_request(tenant, age_days) for age_days in (1, 20, 25))
    tenant.admin_client.post(f"/data-requests/{withdrawn.id}/withdraw")

    assert list_request_ids(tenant.admin_client, isOpen="true") == [str(older.id), str(newer.id)]


def test_decline_needs_reason(tenant):
    path = f"/data-requests/{create_data_request(tenant).id}/decline"

    assert list(tenant.admin_client.post(path, {"reason": " "}).json()["fieldErrors"]) == ["reason"]


def test_decline_notifies_user(tenant):
    path = f"/data-requests/{create_data_request(tenant).id}"

    tenant.admin_client.post(f"{path}/decline", {"reason": "Needed for a claim"})

    assert get_notification_titles(tenant.staff_client) == ["Data request declined"]


def test_user_sees_decline_reason(tenant):
    path = f"/data-requests/{create_data_request(tenant).id}"

    tenant.admin_client.post(f"{path}/decline", {"reason": "Needed for a claim"})

    assert tenant.staff_client.get(path).json()["decisionReason"] == "Needed for a claim"


def test_withdrawn_request_cannot_erase_user(tenant):
    path = f"/data-requests/{create_data_request(tenant).id}"
    tenant.staff_client.post(f"{path}/withdraw")

    assert tenant.admin_client.post(f"{path}/erase").json()["code"] == "data_request_closed"


def test_access_request_cannot_erase_user(tenant):
    path = f"/data-requests/{create_data_request(tenant, kind='access').id}/erase"

    assert tenant.admin_client.post(path).json()["code"] == "data_request_kind_mismatch"


def test_admins_are_reminded_once_in_the_last_week(tenant):
    record_request(tenant, age_days=10)
    record_request(tenant, age_days=27)

    scan_data_request_deadlines()
    scan_data_request_deadlines()

    assert get_notification_titles(tenant.admin_client) == ["Data request not answered"]
