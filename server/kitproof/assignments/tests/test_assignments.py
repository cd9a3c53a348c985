from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.reminders import send_due_reminders
from kitproof.assignments.tests.factories import (
    build_assignment_body,
    build_bulk_body,
    create_assignment,
    create_staff_team,
    import_assets,
)
from kitproof.checklists.services import update_template
from kitproof.inspections.tests.factories import create_inspection
from kitproof.notifications.tests.factories import get_notification_titles
from kitproof.sync.tests.pulling import get_current_cursor, pull_records
from kitproof.workflows.assets import archive_asset


def list_ids(client, **query):
    return {assignment["id"] for assignment in client.get("/assignments", query).json()["results"]}


def post_start(tenant, assignment, **body):
    return tenant.staff_client.post(f"/assignments/{assignment.id}/start", body)


def edit_template(tenant, template):
    update_template(actor=tenant.admin, template=template, name="Revised check")


def create_overdue_assignment(tenant):
    assignment = create_assignment(tenant, due_at=timezone.now() - timedelta(hours=1))
    send_due_reminders()
    return assignment


def test_team_members_are_notified_of_a_new_assignment(tenant):
    body = build_assignment_body(
        tenant, create_asset(tenant), assigneeUserId=None, teamId=create_staff_team(tenant).id
    )

    tenant.supervisor_client.post("/assignments", body)

    assert get_notification_titles(tenant.staff_client) == ["New check: Circular saw"]


def test_assignment_without_assignee_is_refused(tenant):
    body = build_assignment_body(tenant, create_asset(tenant), assigneeUserId=None)

    assert list(tenant.supervisor_client.post("/assignments", body).json()["fieldErrors"]) == [
        "assigneeUserId"
    ]


def test_assignment_to_both_user_and_team_is_refused(tenant):
    body = build_assignment_body(tenant, create_asset(tenant), teamId=create_staff_team(tenant).id)

    assert tenant.supervisor_client.post("/assignments", body).status_code == 400


def test_deactivated_assignee_is_refused(tenant):
    body = build_assignment_body(
        tenant, create_asset(tenant), assigneeUserId=tenant.create_user(is_active=False).id
    )

    assert tenant.supervisor_client.post("/assignments", body).json()["code"] == "assignee_inactive"


def test_bulk_request_creates_one_assignment_per_distinct_asset(tenant):
    assets = import_assets(tenant, 3)

    tenant.supervisor_client.post("/assignments/bulk", build_bulk_body(tenant, [*assets, assets[0]]))

    assert len(list_ids(tenant.staff_client)) == 3


def test_bulk_request_with_an_archived_asset_creates_nothing(tenant):
    assets = import_assets(tenant, 2)
    archive_asset(actor=tenant.admin, asset=assets[1])

    response = tenant.supervisor_client.post("/assignments/bulk", build_bulk_body(tenant, assets))

    assert (response.json()["code"], list_ids(tenant.staff_client)) == ("asset_archived", set())


def test_staff_see_only_their_own_and_their_teams_assignments(tenant):
    expected = [create_assignment(tenant), create_assignment(tenant, team=create_staff_team(tenant))]
    create_assignment(tenant, user=tenant.create_user())

    assert list_ids(tenant.staff_client) == {str(assignment.id) for assignment in expected}


def test_staff_cannot_start_a_colleagues_assignment(tenant):
    assert post_start(tenant, create_assignment(tenant, user=tenant.create_user())).status_code == 404


@pytest.mark.parametrize(("body", "expected_version"), [({}, 2), ({"templateVersion": 1}, 1)])
def test_start_takes_the_newest_version_unless_the_device_names_one(tenant, body, expected_version):
    assignment = create_assignment(tenant)
    edit_template(tenant, assignment.template)

    started = post_start(tenant, assignment, **body).json()

    assert (started["status"], started["templateVersion"]) == ("in_progress", expected_version)


def test_started_assignment_keeps_its_version_when_overdue(tenant):
    assignment = create_overdue_assignment(tenant)
    post_start(tenant, assignment)
    edit_template(tenant, assignment.template)

    restarted = post_start(tenant, assignment).json()

    assert (restarted["status"], restarted["templateVersion"]) == ("overdue", 1)


def test_late_start_leaves_a_cancelled_assignment_cancelled(tenant):
    assignment = create_assignment(tenant)
    tenant.supervisor_client.post(f"/assignments/{assignment.id}/cancel")

    assert post_start(tenant, assignment).json()["status"] == "cancelled"


def test_reassignment_sends_the_previous_assignee_a_tombstone(tenant):
    assignment = create_assignment(tenant)
    cursor = get_current_cursor(tenant.staff_client)

    tenant.supervisor_client.patch(f"/assignments/{assignment.id}", {"assigneeUserId": tenant.admin.id})

    assert pull_records(tenant.staff_client, "assignment", cursor) == {str(assignment.id): None}


def test_rescheduling_an_overdue_assignment_makes_it_pending(tenant):
    assignment = create_overdue_assignment(tenant)

    response = tenant.supervisor_client.patch(f"/assignments/{assignment.id}", {"dueAt": "2100-01-01T09:00Z"})

    assert response.json()["status"] == "pending"


def test_done_assignment_cannot_be_rescheduled(tenant):
    assignment = create_overdue_assignment(tenant)
    create_inspection(tenant, assignment.asset)

    response = tenant.supervisor_client.patch(f"/assignments/{assignment.id}", {"dueAt": "2100-01-01T09:00Z"})

    assert response.json()["code"] == "assignment_closed"


def test_reassigning_a_user_moves_only_their_open_assignments(tenant):
    open_assignment = create_assignment(tenant)
    create_inspection(tenant, create_overdue_assignment(tenant).asset, is_failed=True)

    tenant.supervisor_client.post(
        "/assignments/reassign", {"fromUserId": tenant.staff.id, "assigneeUserId": tenant.admin.id}
    )

    assert list_ids(tenant.admin_client, assigneeUserId=tenant.admin.id) == {str(open_assignment.id)}


@pytest.mark.parametrize(("day", "expected_count"), [("2030-07-01", 1), ("2030-07-02", 0), ("2030-06-30", 0)])
def test_date_range_is_in_the_time_zone_of_the_site(tenant, day, expected_count):
    site = SiteFactory(organisation=tenant.organisation, time_zone="America/New_York")
    create_assignment(tenant, create_asset(tenant, site=site), due_at=datetime(2030, 7, 2, 3, 59, tzinfo=UTC))

    assert len(list_ids(tenant.staff_client, startDate=day, endDate=day)) == expected_count


def test_late_completion_filter_excludes_inspections_done_on_time(tenant):
    late_assignment = create_overdue_assignment(tenant)
    for assignment in (late_assignment, create_assignment(tenant)):
        create_inspection(tenant, assignment.asset, assignmentId=assignment.id)

    assert list_ids(tenant.staff_client, isCompletedLate=True) == {str(late_assignment.id)}


def test_assignment_of_a_deleted_asset_keeps_its_name(tenant):
    assignment = create_assignment(tenant)
    tenant.admin_client.delete(f"/assets/{assignment.asset_id}")

    response = tenant.staff_client.get(f"/assignments/{assignment.id}")

    assert (response.json()["status"], response.json()["assetName"]) == ("cancelled", "Circular saw")
