from kitproof.accounts.models import User
from kitproof.accounts.tests.requests import patch_user
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.selectors import UNASSIGNED, Assignee, get_assignee
from kitproof.assignments.tasks import scan_inactive_assignees
from kitproof.assignments.tests.factories import create_assignment, create_staff_team


def reload_assignee(assignment):
    assignment.refresh_from_db()
    return get_assignee(assignment)


def test_deactivation_unassigns_an_open_assignment(tenant):
    assignment = create_assignment(tenant)

    patch_user(tenant, tenant.staff.id, active=False)

    assert reload_assignee(assignment) == UNASSIGNED


def test_deactivation_passes_an_assignment_to_the_responsible_team(tenant):
    team = create_staff_team(tenant)
    assignment = create_assignment(
        tenant, create_asset(tenant, responsible_team=team), user=tenant.supervisor
    )

    patch_user(tenant, tenant.supervisor.id, active=False)

    assert reload_assignee(assignment) == Assignee(team_id=team.id)


def test_deactivation_keeps_the_assignee_of_a_closed_assignment(tenant):
    assignment = create_assignment(tenant)
    tenant.supervisor_client.post(f"/assignments/{assignment.id}/cancel")

    patch_user(tenant, tenant.staff.id, active=False)

    assert reload_assignee(assignment) == Assignee(user_id=tenant.staff.id)


def test_scan_unassigns_a_user_who_was_deactivated_earlier(tenant):
    assignment = create_assignment(tenant)
    User.unscoped.filter(pk=tenant.staff.id).update(is_active=False)

    scan_inactive_assignees()

    assert reload_assignee(assignment) == UNASSIGNED


def test_scan_keeps_an_active_assignee(tenant):
    assignment = create_assignment(tenant)

    scan_inactive_assignees()

    assert reload_assignee(assignment) == Assignee(user_id=tenant.staff.id)
