from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.selectors import Assignee, get_open_assignments
from kitproof.assignments.services import update_assignment
from kitproof.assignments.tests.factories import create_assignment, find_recurring_assignment
from kitproof.checklists.tests.factories import create_template
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.settlements import settle_conflict
from kitproof.loans.tests.factories import (
    create_conflicting_loan,
    create_inspected_asset,
    create_loan,
    create_returned_loan,
)
from kitproof.loans.tests.queries import get_asset
from kitproof.notifications.models import Notification

NOON = datetime(2027, 7, 14, 11, tzinfo=UTC)


def list_open_assignments(user):
    return list(get_open_assignments(user.organisation_id).filter(assignee_user=user))


def test_skipped_inspection_is_assigned_to_the_borrower(tenant):
    asset = create_asset(tenant)

    create_loan(tenant, asset)

    [assignment] = list_open_assignments(tenant.staff)
    assert (assignment.asset_id, assignment.template_id) == (asset.id, asset.template_id)


def test_borrower_is_notified_of_the_assignment(tenant):
    create_loan(tenant)

    assert Notification.get_visible_rows(tenant.staff).get().title == "New check: Circular saw"


@pytest.mark.parametrize(("delay_days", "expected_day"), [(0, 14), (2, 12)])
def test_assignment_is_due_at_the_end_of_the_handover_day_at_the_site(tenant, delay_days, expected_day):
    with time_machine.travel(NOON):
        create_loan(tenant, out_at=NOON - timedelta(days=delay_days), recorded_offline=True)

    [assignment] = list_open_assignments(tenant.staff)
    assert assignment.due_at == datetime(2027, 7, expected_day, 22, 59, 59, tzinfo=UTC)


def test_loan_of_ready_asset_assigns_nothing(tenant):
    create_loan(tenant, create_inspected_asset(tenant))

    assert list_open_assignments(tenant.staff) == []


def test_two_restrictions_of_one_schedule_make_one_assignment(tenant):
    with time_machine.travel(timezone.now() - timedelta(days=30)):
        asset = create_asset(tenant)

    create_loan(tenant, asset)

    assert len(list_open_assignments(tenant.staff)) == 1


def test_overdue_one_off_of_another_user_is_assigned_with_its_template(tenant):
    asset, template = create_inspected_asset(tenant), create_template(tenant)
    due_at = timezone.now() - timedelta(hours=1)
    create_assignment(tenant, asset, user=tenant.admin, template=template, due_at=due_at)

    create_loan(tenant, asset)

    assert [assignment.template_id for assignment in list_open_assignments(tenant.staff)] == [template.id]


def test_borrower_with_the_recurring_assignment_gets_no_duplicate(tenant):
    asset = create_asset(tenant)
    assignment = find_recurring_assignment(asset)
    update_assignment(actor=tenant.admin, assignment=assignment, assignee=Assignee(user_id=tenant.staff.id))

    create_loan(tenant, asset)

    assert list_open_assignments(tenant.staff) == [assignment]


def test_borrower_with_a_due_one_off_gets_no_duplicate(tenant):
    assignment = create_assignment(tenant, due_at=timezone.now())

    create_loan(tenant, assignment.asset)

    assert list_open_assignments(tenant.staff) == [assignment]


def test_one_off_due_on_a_later_day_does_not_replace_the_skipped_inspection(tenant):
    assignment = create_assignment(tenant, due_at=timezone.now() + timedelta(days=20))

    create_loan(tenant, assignment.asset)

    assert len(list_open_assignments(tenant.staff)) == 2


def test_late_loan_assigns_nothing_if_the_asset_has_since_passed(tenant):
    asset = create_asset(tenant)
    shown_restrictions = tenant.staff_client.get(f"/assets/{asset.id}/restrictions").json()["restrictions"]
    create_inspection(tenant, asset, author=tenant.admin)

    create_loan(tenant, asset, shown_restrictions=shown_restrictions, recorded_offline=True)

    assert list_open_assignments(tenant.staff) == []


def test_late_loan_assigns_nothing_if_the_schedule_lapsed_after_the_handover(tenant):
    with time_machine.travel(timezone.now() - timedelta(days=8)):
        asset = create_inspected_asset(tenant)

    create_loan(tenant, asset, out_at=timezone.now() - timedelta(days=2), recorded_offline=True)

    assert list_open_assignments(tenant.staff) == []


def test_offline_loan_of_blocked_asset_assigns_nothing(tenant):
    create_loan(tenant, create_issue(tenant).asset, recorded_offline=True)

    assert list_open_assignments(tenant.staff) == []


def test_offline_loan_to_deactivated_user_assigns_nothing(tenant):
    borrower = tenant.create_user(is_active=False)

    create_loan(tenant, borrower_user=borrower, recorded_offline=True)

    assert list_open_assignments(borrower) == []


def test_inspection_by_another_user_completes_the_assignment(tenant):
    loan = create_loan(tenant)

    create_inspection(tenant, loan.asset, author=tenant.admin)

    assert list_open_assignments(tenant.staff) == []


def test_return_cancels_the_assignment(tenant):
    create_returned_loan(tenant)

    assert list_open_assignments(tenant.staff) == []


def test_return_keeps_an_assignment_that_was_already_missed(tenant):
    with time_machine.travel(timezone.now() - timedelta(days=2)):
        loan = create_loan(tenant)

    create_returned_loan(tenant, loan)

    assert [row.asset_id for row in list_open_assignments(tenant.staff)] == [loan.asset_id]


def test_late_return_that_was_signed_before_the_due_time_cancels_the_assignment(tenant):
    with time_machine.travel(timezone.now() - timedelta(days=2)):
        loan = create_loan(tenant)

    create_returned_loan(tenant, loan, returned_at=loan.out_at, recorded_offline=True)

    assert list_open_assignments(tenant.staff) == []


def test_return_removes_the_assignment_from_the_asset(tenant):
    loan = create_returned_loan(tenant)

    assert get_asset(tenant, loan.asset_id)["oneOffAssignments"] == []


def test_return_keeps_an_assignment_that_a_supervisor_made(tenant):
    assignment = create_assignment(tenant)

    create_returned_loan(tenant, create_loan(tenant, assignment.asset))

    assert list_open_assignments(tenant.staff) == [assignment]


def test_settlement_cancels_only_the_assignment_of_the_closed_loan(tenant):
    kept_loan = create_loan(tenant)
    closed_loan = create_conflicting_loan(tenant, kept_loan)

    settle_conflict(actor=tenant.supervisor, loan=closed_loan, kept_loan=kept_loan, note="Seen in the van")

    one_offs = get_open_assignments(tenant.organisation.id).filter(is_recurring=False)
    assert [assignment.assignee_user_id for assignment in one_offs] == [kept_loan.borrower_user_id]
