from kitproof.accounts.tests.requests import patch_user
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import (
    create_assignment,
    create_staff_team,
    find_recurring_assignment,
    import_assets,
)
from kitproof.inspections.tests.factories import create_inspection


def assign_to_admin(tenant, assignments):
    body = {"assignmentIds": [assignment.id for assignment in assignments], "assigneeUserId": tenant.admin.id}
    return tenant.supervisor_client.post("/assignments/assign", body)


def test_only_the_listed_assignments_are_assigned(tenant):
    listed_assignments = [find_recurring_assignment(asset) for asset in import_assets(tenant, 3)[:2]]

    assign_to_admin(tenant, listed_assignments)

    records = tenant.admin_client.get("/assignments", {"assigneeUserId": tenant.admin.id}).json()["results"]
    assert {record["id"] for record in records} == {str(assignment.id) for assignment in listed_assignments}


def test_an_assignment_that_has_an_assignee_is_skipped(tenant):
    response = assign_to_admin(tenant, [create_assignment(tenant)])

    assert response.json() == {"assignmentCount": 0}


def test_an_assignment_of_a_team_with_an_active_member_is_skipped(tenant):
    response = assign_to_admin(tenant, [create_assignment(tenant, team=create_staff_team(tenant))])

    assert response.json() == {"assignmentCount": 0}


def test_an_assignment_of_a_team_without_an_active_member_is_assigned(tenant):
    assignment = create_assignment(tenant, team=create_staff_team(tenant))
    patch_user(tenant, tenant.staff.id, active=False)

    assert assign_to_admin(tenant, [assignment]).json() == {"assignmentCount": 1}


def test_a_closed_assignment_is_skipped(tenant):
    asset = create_asset(tenant)
    assignment = find_recurring_assignment(asset)
    create_inspection(tenant, asset)

    response = assign_to_admin(tenant, [assignment])

    assert response.json() == {"assignmentCount": 0}
