from datetime import UTC, datetime, timedelta

import pytest

from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.services import cancel_assignment, update_assignment
from kitproof.assignments.tests.factories import create_assignment, find_recurring_assignment
from kitproof.checklists.tests.factories import create_template
from kitproof.inspections.tests.factories import create_inspection

# 00:30 on 2 July at the site.
NOW = datetime(2027, 7, 1, 23, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def overdue_assignment(tenant):
    """An overdue one-off assignment of an asset whose schedule is in date."""
    return create_assignment(tenant, create_inspection(tenant).asset, due_at=NOW - timedelta(hours=1))


@pytest.mark.parametrize(
    ("due_at", "expected_status"),
    [
        ("2027-07-01T09:00+01:00", "done"),
        ("2027-07-02T23:59+01:00", "done"),
        ("2027-07-03T00:00+01:00", "pending"),
        ("2027-07-22T09:00+01:00", "pending"),
    ],
)
def test_inspection_that_does_not_name_it_completes_it_from_its_due_day(tenant, due_at, expected_status):
    assignment = create_assignment(tenant, due_at=datetime.fromisoformat(due_at))

    create_inspection(tenant, assignment.asset, author=tenant.admin)

    assignment.refresh_from_db()
    assert assignment.status == expected_status


def test_inspection_that_names_it_completes_it_early(tenant):
    assignment = create_assignment(tenant, due_at=NOW + timedelta(days=20))

    inspection = create_inspection(tenant, assignment.asset, assignmentId=assignment.id)

    assert inspection.assignment.status == "done"


def test_inspection_with_another_template_leaves_it_open(tenant):
    assignment = create_assignment(tenant, template=create_template(tenant), due_at=NOW)

    inspection = create_inspection(tenant, assignment.asset, assignmentId=assignment.id)

    assert inspection.assignment.status == "pending"


def test_its_assignee_does_not_inherit_the_recurring_assignment(tenant):
    assignment = create_assignment(tenant)

    create_inspection(tenant, assignment.asset, assignmentId=assignment.id)

    assert find_recurring_assignment(assignment.asset).assignee_user is None


def test_overdue_assignment_restricts_its_asset(overdue_assignment):
    assert list_restriction_codes(overdue_assignment.asset) == ["inspection_overdue"]


def test_completion_ends_the_restriction(tenant, overdue_assignment):
    create_inspection(tenant, overdue_assignment.asset)

    assert list_restriction_codes(overdue_assignment.asset) == []


def test_cancellation_ends_the_restriction(tenant, overdue_assignment):
    cancel_assignment(actor=tenant.supervisor, assignment=overdue_assignment)

    assert list_restriction_codes(overdue_assignment.asset) == []


def test_rescheduling_ends_the_restriction(tenant, overdue_assignment):
    update_assignment(actor=tenant.supervisor, assignment=overdue_assignment, due_at=NOW + timedelta(days=1))

    assert list_restriction_codes(overdue_assignment.asset) == []
