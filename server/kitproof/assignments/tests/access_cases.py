from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.pinning import start_assignment
from kitproof.assignments.tests.factories import (
    build_assignment_body,
    build_bulk_body,
    create_assignment,
    find_recurring_assignment,
)
from tests.access import AccessCase, Call, build_detail_call, build_list_call


def build_create_call(tenant, actor):
    return Call(body=build_assignment_body(tenant, create_asset(tenant)))


def build_bulk_call(tenant, actor):
    return Call(body=build_bulk_body(tenant, [create_asset(tenant)]))


def build_update_call(tenant, actor):
    team = TeamFactory(organisation=tenant.organisation)
    return Call({"id": create_assignment(tenant).id}, {"teamId": str(team.id)})


def build_reassign_call(tenant, actor):
    create_assignment(tenant)
    return Call(body={"fromUserId": str(tenant.staff.id), "assigneeUserId": str(tenant.supervisor.id)})


def build_assign_call(tenant, actor):
    assignment = find_recurring_assignment(create_asset(tenant))
    return Call(body={"assignmentIds": [str(assignment.id)], "assigneeUserId": str(tenant.staff.id)})


def build_release_call(tenant, actor):
    return Call({"id": start_assignment(actor=actor, assignment=create_assignment(tenant)).id})


ACCESS_CASES = [
    AccessCase("GET /assignments", "staff", build_list_call(create_assignment)),
    AccessCase("GET /assignments/{id}", "staff", build_detail_call(create_assignment)),
    AccessCase("POST /assignments", "supervisor", build_create_call),
    AccessCase("POST /assignments/bulk", "supervisor", build_bulk_call),
    AccessCase("POST /assignments/reassign", "supervisor", build_reassign_call),
    AccessCase("POST /assignments/assign", "supervisor", build_assign_call),
    AccessCase("PATCH /assignments/{id}", "supervisor", build_update_call),
    AccessCase("POST /assignments/{id}/start", "staff", build_detail_call(create_assignment, {})),
    AccessCase("POST /assignments/{id}/release", "staff", build_release_call),
    AccessCase("POST /assignments/{id}/cancel", "supervisor", build_detail_call(create_assignment)),
]
