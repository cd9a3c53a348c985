from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.shifts.services import update_shift
from kitproof.shifts.tests.factories import build_shift_body, create_shift
from kitproof.sync.tests.pulling import get_current_cursor, pull_records


def list_shift_ids(client, **query):
    return [shift["id"] for shift in client.get("/shifts", query).json()["results"]]


def test_created_shift_is_manual(tenant):
    assert tenant.admin_client.post("/shifts", build_shift_body(tenant)).json()["source"] == "manual"


def test_repeated_client_id_returns_the_stored_shift(tenant):
    body = build_shift_body(tenant, clientId=str(uuid4()))
    tenant.admin_client.post("/shifts", body)

    response = tenant.admin_client.post("/shifts", body)

    assert (response.status_code, list_shift_ids(tenant.admin_client)) == (200, [body["clientId"]])


def test_identical_shift_without_client_id_is_stored_once(tenant):
    tenant.admin_client.post("/shifts", build_shift_body(tenant))

    shift = tenant.admin_client.post("/shifts", build_shift_body(tenant)).json()

    assert list_shift_ids(tenant.admin_client) == [shift["id"]]


@pytest.mark.parametrize(
    ("end", "expected_code"),
    [("2027-01-08T07:00:00Z", "shift_end_not_after_start"), ("2027-01-10T07:01:00Z", "shift_too_long")],
)
def test_invalid_period_is_refused(tenant, end, expected_code):
    response = tenant.admin_client.post("/shifts", build_shift_body(tenant, end=end))

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_new_start_is_validated_against_stored_end(tenant):
    shift = create_shift(tenant, start=datetime(2027, 1, 8, 7, tzinfo=UTC))

    response = tenant.admin_client.patch(f"/shifts/{shift.id}", {"start": "2027-01-09T07:00:00Z"})

    assert response.json()["code"] == "shift_end_not_after_start"


def test_deactivated_user_gets_no_new_shift(tenant):
    user = tenant.create_user(is_active=False)

    response = tenant.admin_client.post("/shifts", build_shift_body(tenant, userId=str(user.id)))

    assert response.json()["code"] == "shift_user_inactive"


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_hr_shift_is_read_only(tenant, method):
    shift = create_shift(tenant, source="hr", external_id="HR-1")

    response = getattr(tenant.admin_client, method)(f"/shifts/{shift.id}")

    assert response.json()["code"] == "shift_managed_by_hr"


def test_staff_list_only_their_own_shifts(tenant):
    own_shift = create_shift(tenant)
    create_shift(tenant, user=tenant.supervisor)

    assert list_shift_ids(tenant.staff_client) == [str(own_shift.id)]


def test_staff_are_denied_another_users_shifts(tenant):
    assert tenant.staff_client.get("/shifts", {"userId": tenant.supervisor.id}).status_code == 403


def test_staff_cannot_retrieve_another_users_shift(tenant):
    shift = create_shift(tenant, user=tenant.supervisor)

    assert tenant.staff_client.get(f"/shifts/{shift.id}").status_code == 404


def test_supervisor_filters_by_team(tenant):
    team = TeamFactory(organisation=tenant.organisation)
    member_shift = create_shift(tenant, user=tenant.create_user(team_ids=[team.id]))
    create_shift(tenant)

    assert list_shift_ids(tenant.supervisor_client, teamId=team.id) == [str(member_shift.id)]


def test_period_filter_includes_overnight_shift_from_previous_day(tenant):
    overnight_shift = create_shift(tenant, start=datetime(2027, 1, 3, 22, tzinfo=UTC))
    create_shift(tenant, start=datetime(2027, 1, 3, 7, tzinfo=UTC))
    create_shift(tenant, start=datetime(2027, 1, 11, tzinfo=UTC))

    shift_ids = list_shift_ids(
        tenant.admin_client, endsAfter="2027-01-04T00:00:00Z", startsBefore="2027-01-11T00:00:00Z"
    )

    assert shift_ids == [str(overnight_shift.id)]


def test_staff_replicate_only_their_own_shifts(tenant):
    own_shift = create_shift(tenant)
    create_shift(tenant, user=tenant.supervisor)

    assert list(pull_records(tenant.staff_client, "shift")) == [str(own_shift.id)]


def test_old_shift_is_not_replicated(tenant):
    create_shift(tenant, start=timezone.now() - timedelta(days=22))

    assert pull_records(tenant.staff_client, "shift") == {}


def test_reassigned_shift_leaves_previous_users_device(tenant):
    shift = create_shift(tenant)
    cursor = get_current_cursor(tenant.staff_client)

    update_shift(actor=tenant.admin, shift=shift, user=tenant.supervisor)

    assert pull_records(tenant.staff_client, "shift", cursor) == {str(shift.id): None}
