from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.db import IntegrityError, connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import (
    create_assignment,
    create_staff_team,
    find_recurring_assignment,
    import_assets,
)
from kitproof.checklists.tests.factories import create_template
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.notifications.tests.factories import get_notification_titles
from kitproof.workflows.assets import archive_asset, restore_asset, update_asset


@pytest.fixture
def asset(tenant):
    return create_asset(tenant)


def list_statuses(asset):
    return list(asset.assignments.order_by("created_at").values_list("status", flat=True))


def patch_recurring_assignment(tenant, asset, **body):
    tenant.supervisor_client.patch(f"/assignments/{find_recurring_assignment(asset).id}", body)


def inspect_with_other_template(tenant, asset):
    template = create_template(tenant, items=asset.template.items, name="Spot check")
    create_inspection(tenant, asset, templateId=str(template.id))


def count_import_queries(tenant, asset_count, team):
    with CaptureQueriesContext(connection) as queries:
        import_assets(tenant, asset_count, responsible_team=team)
    return len(queries)


def test_new_asset_has_an_unassigned_assignment_at_its_next_due_time(asset):
    assignment = find_recurring_assignment(asset)

    assert (assignment.due_at, assignment.assignee_user, assignment.team) == (asset.next_due_at, None, None)


def test_database_refuses_a_second_open_recurring_assignment(asset):
    duplicate = find_recurring_assignment(asset)
    duplicate.id = uuid4()

    with pytest.raises(IntegrityError, match="assignment_schedule_unique"):
        duplicate.save(force_insert=True)


def test_pass_schedules_the_next_assignment_one_interval_later(tenant, asset):
    inspection = create_inspection(tenant, asset)

    assert find_recurring_assignment(asset).due_at == inspection.submitted_at + timedelta(days=7)


def test_done_assignment_keeps_its_due_time(tenant, asset):
    create_inspection(tenant, asset)

    assert asset.assignments.get(status="done").due_at == asset.next_due_at


def test_failed_inspection_schedules_no_assignment(tenant, asset):
    create_inspection(tenant, asset, is_failed=True)

    assert find_recurring_assignment(asset) is None


def test_failed_inspection_completes_every_due_assignment(tenant, asset):
    create_assignment(tenant, asset, user=tenant.admin, due_at=timezone.now())

    create_inspection(tenant, asset, is_failed=True)

    assert list_statuses(asset) == ["done", "done"]


def test_inspection_with_another_template_does_not_postpone_the_recurring_assignment(tenant, asset):
    inspect_with_other_template(tenant, asset)

    assert find_recurring_assignment(asset).due_at == asset.next_due_at


def test_pass_that_arrives_after_a_inspection_with_another_template_schedules_the_next_assignment(
    tenant, asset
):
    checked_at = timezone.now()
    inspect_with_other_template(tenant, asset)

    create_inspection(tenant, asset, submittedAt=checked_at, recordedOffline=True)

    assert find_recurring_assignment(asset).due_at == checked_at + timedelta(days=7)


@pytest.mark.parametrize(("severity", "expected_status"), [("critical", "cancelled"), ("high", "pending")])
def test_only_a_blocking_issue_cancels_the_recurring_assignment(tenant, asset, severity, expected_status):
    create_issue(tenant, asset, severity=severity)

    assert list_statuses(asset) == [expected_status]


def test_reinspection_goes_to_the_previous_assignee(tenant, asset):
    patch_recurring_assignment(tenant, asset, assigneeUserId=tenant.staff.id)
    issue = create_inspection(tenant, asset, is_failed=True).issues.get()

    resolve_issue(actor=tenant.supervisor, issue=issue, note="Guard replaced")

    assert find_recurring_assignment(asset).assignee_user == tenant.staff


def test_offline_inspection_made_before_the_repair_does_not_complete_the_reinspection(tenant, asset):
    checked_at = timezone.now().isoformat()
    resolve_issue(actor=tenant.supervisor, issue=create_issue(tenant, asset), note="Guard replaced")

    create_inspection(tenant, asset, submittedAt=checked_at, recordedOffline=True)

    assert list_statuses(asset) == ["cancelled", "pending"]


def test_named_assignment_is_completed_although_the_device_clock_is_behind(tenant, asset):
    assignment = create_assignment(tenant, asset)
    submitted_at = (timezone.now() - timedelta(hours=1)).isoformat()

    create_inspection(tenant, asset, assignmentId=str(assignment.id), submittedAt=submitted_at)

    assignment.refresh_from_db()
    assert assignment.status == "done"


def test_next_assignment_goes_to_the_responsible_team_before_the_previous_assignee(tenant):
    asset = create_asset(tenant, responsible_team=create_staff_team(tenant))
    patch_recurring_assignment(tenant, asset, assigneeUserId=tenant.admin.id)

    create_inspection(tenant, asset)

    assert find_recurring_assignment(asset).team == asset.responsible_team


def test_next_assignment_is_unassigned_if_the_previous_assignee_is_deactivated(tenant, asset):
    assignee = tenant.create_user()
    patch_recurring_assignment(tenant, asset, assigneeUserId=assignee.id)
    assignee.is_active = False
    assignee.save()

    create_inspection(tenant, asset)

    assert find_recurring_assignment(asset).assignee_user is None


def test_new_responsible_team_takes_the_open_assignment(tenant, asset):
    team = create_staff_team(tenant)

    update_asset(actor=tenant.admin, asset=asset, responsible_team=team)

    assert find_recurring_assignment(asset).team == team


def test_asset_edit_keeps_the_assignee_that_a_supervisor_chose(tenant):
    asset = create_asset(tenant, responsible_team=create_staff_team(tenant))
    patch_recurring_assignment(tenant, asset, assigneeUserId=tenant.admin.id)

    update_asset(actor=tenant.admin, asset=asset, name="Mitre saw")

    assert find_recurring_assignment(asset).assignee_user == tenant.admin


def test_new_interval_moves_the_open_assignment(tenant, asset):
    inspection = create_inspection(tenant, asset)

    update_asset(actor=tenant.admin, asset=asset, interval_days=30)

    assert find_recurring_assignment(asset).due_at == inspection.submitted_at + timedelta(days=30)


def test_new_interval_moves_the_open_assignment_after_a_inspection_with_another_template(tenant, asset):
    inspection = create_inspection(tenant, asset)
    inspect_with_other_template(tenant, asset)

    update_asset(actor=tenant.admin, asset=asset, interval_days=1)

    assert find_recurring_assignment(asset).due_at == inspection.submitted_at + timedelta(days=1)


def test_new_template_replaces_the_open_assignment(tenant, asset):
    template = create_template(tenant, name="Mitre saw check")

    update_asset(actor=tenant.admin, asset=asset, template=template)

    assert find_recurring_assignment(asset).template == template


def test_archiving_cancels_every_open_assignment(tenant, asset):
    create_assignment(tenant, asset)

    archive_asset(actor=tenant.admin, asset=asset)

    assert list_statuses(asset) == ["cancelled", "cancelled"]


def test_restoring_an_asset_schedules_its_assignment_again(tenant, asset):
    archive_asset(actor=tenant.admin, asset=asset)

    restore_asset(actor=tenant.admin, asset=asset)

    assert list_statuses(asset) == ["cancelled", "pending"]


def test_rescheduling_moves_the_next_due_time_of_the_asset(tenant, asset):
    patch_recurring_assignment(tenant, asset, dueAt="2100-01-01T09:00Z")

    asset.refresh_from_db()
    assert asset.next_due_at == datetime(2100, 1, 1, 9, tzinfo=UTC)


def test_recurring_assignment_cannot_be_cancelled(tenant, asset):
    response = tenant.supervisor_client.post(f"/assignments/{find_recurring_assignment(asset).id}/cancel")

    assert response.json()["code"] == "assignment_recurring"


def test_import_sends_each_team_member_one_notification(tenant):
    import_assets(tenant, 21, responsible_team=create_staff_team(tenant))

    assert get_notification_titles(tenant.staff_client) == ["21 new checks"]


@pytest.mark.parametrize("has_team", [True, False])
@pytest.mark.usefixtures("use_large_bulk_batches")
def test_import_query_count_does_not_grow_with_the_asset_count(tenant, has_team):
    team = create_staff_team(tenant) if has_team else None

    assert count_import_queries(tenant, 25, team) == count_import_queries(tenant, 100, team)
