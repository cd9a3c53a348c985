import pytest

from kitproof.assignments.pinning import start_assignment
from kitproof.assignments.services import cancel_assignment
from kitproof.assignments.tests.factories import create_assignment
from kitproof.checklists.services import update_template
from kitproof.inspections.tests.factories import create_inspection


@pytest.fixture
def assignment(tenant):
    """An assignment that `tenant.staff` started on version 1 of a template that is now at version 2."""
    assignment = start_assignment(actor=tenant.staff, assignment=create_assignment(tenant))
    update_template(actor=tenant.admin, template=assignment.template, name="Revised check")
    return assignment


def post_release(client, assignment):
    return client.post(f"/assignments/{assignment.id}/release").json()


def submit_first_version(tenant, assignment, author):
    return create_inspection(tenant, assignment.asset, author, assignmentId=assignment.id, templateVersion=1)


def test_pinned_version_is_current_for_the_user_who_started(tenant, assignment):
    assert submit_first_version(tenant, assignment, tenant.staff).flags == []


def test_pinned_version_is_outdated_for_another_user(tenant, assignment):
    assert submit_first_version(tenant, assignment, tenant.supervisor).flags == ["template_outdated"]


def test_release_undoes_the_start(tenant, assignment):
    body = post_release(tenant.staff_client, assignment)

    assert (body["status"], body["startedBy"], body["templateVersion"]) == ("pending", None, 2)


def test_repeated_release_changes_nothing(tenant, assignment):
    first_body = post_release(tenant.staff_client, assignment)

    assert post_release(tenant.staff_client, assignment) == first_body


def test_release_by_another_user_keeps_the_pin(tenant, assignment):
    assert post_release(tenant.supervisor_client, assignment)["startedBy"] == str(tenant.staff.id)


def test_late_release_leaves_a_cancelled_assignment_cancelled(tenant, assignment):
    cancel_assignment(actor=tenant.supervisor, assignment=assignment)

    assert post_release(tenant.staff_client, assignment)["status"] == "cancelled"
