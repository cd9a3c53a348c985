from datetime import UTC, datetime, timedelta

import pytest

from kitproof.assets.tests.factories import build_asset_body, create_asset
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.services import update_assignment
from kitproof.assignments.tests.factories import find_recurring_assignment
from kitproof.checklists.tests.factories import create_template
from kitproof.inspections.tests.factories import create_inspection, create_past_inspection
from kitproof.issues.tests.factories import create_resolved_issue
from kitproof.workflows.assets import update_asset

NOW = datetime(2027, 1, 8, 23, 30, tzinfo=UTC)
DAY = timedelta(days=1)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def asset(tenant):
    return create_asset(tenant)


@pytest.fixture
def other_template(tenant, asset):
    return create_template(tenant, items=asset.template.items, name="Spot check")


def reschedule_asset(tenant, asset, due_at):
    update_assignment(actor=tenant.supervisor, assignment=find_recurring_assignment(asset), due_at=due_at)


def edit_asset(tenant, asset, **changes):
    return update_asset(actor=tenant.supervisor, asset=asset, **changes)


def test_interval_keeps_the_local_time_across_a_clock_change(tenant):
    inspection = create_inspection(tenant, create_asset(tenant, interval_days=91))

    assert inspection.asset.next_due_at == datetime.fromisoformat("2027-04-09T23:30+01:00")


def test_interval_with_a_thousands_separator_is_refused(tenant):
    response = tenant.supervisor_client.post("/assets", build_asset_body(tenant, intervalDays="1,000"))

    assert list(response.json()["fieldErrors"]) == ["intervalDays"]


def test_rescheduling_in_advance_keeps_the_asset_in_date(tenant, asset, time_machine):
    create_inspection(tenant, asset)

    reschedule_asset(tenant, asset, NOW + 20 * DAY)

    time_machine.shift(19 * DAY)
    assert list_restriction_codes(asset) == []


@pytest.mark.parametrize("reschedule_count", [1, 2])
def test_rescheduling_does_not_clear_an_overdue_inspection(tenant, asset, reschedule_count):
    create_past_inspection(tenant, asset, age=8 * DAY)

    for index in range(reschedule_count):
        reschedule_asset(tenant, asset, NOW + (20 + index) * DAY)

    assert list_restriction_codes(asset) == ["inspection_overdue"]


def test_rescheduling_does_not_clear_a_reinspection(tenant, asset):
    create_past_inspection(tenant, asset, age=DAY)
    create_resolved_issue(tenant, asset)

    reschedule_asset(tenant, asset, NOW + 20 * DAY)

    assert list_restriction_codes(asset) == ["reinspection_due"]


def test_pass_clears_a_schedule_that_was_rescheduled_when_overdue(tenant, asset):
    create_past_inspection(tenant, asset, age=8 * DAY)
    reschedule_asset(tenant, asset, NOW + 20 * DAY)

    create_inspection(tenant, asset)

    assert list_restriction_codes(asset) == []


@pytest.mark.parametrize(("interval_days", "expected_day_offset"), [(2, 2), (30, 20)])
def test_new_interval_after_rescheduling_takes_the_earlier_date(
    tenant, asset, interval_days, expected_day_offset
):
    create_inspection(tenant, asset)
    reschedule_asset(tenant, asset, NOW + 20 * DAY)

    edit_asset(tenant, asset, interval_days=interval_days)

    assert find_recurring_assignment(asset).due_at == NOW + expected_day_offset * DAY


def test_new_interval_keeps_the_date_of_a_first_inspection(tenant, asset):
    assert edit_asset(tenant, asset, interval_days=30).next_due_at == asset.next_due_at


def test_new_interval_keeps_the_date_of_a_reinspection(tenant, asset):
    create_past_inspection(tenant, asset, age=DAY)
    create_resolved_issue(tenant, asset)

    edited_asset = edit_asset(tenant, asset, interval_days=30)

    assert edited_asset.next_due_at == datetime(2027, 1, 9, 23, 59, 59, tzinfo=UTC)


def test_new_template_needs_its_own_pass(tenant, asset, other_template):
    create_inspection(tenant, asset)

    edit_asset(tenant, asset, template=other_template)

    assert list_restriction_codes(asset) == ["never_inspected"]


def test_new_template_keeps_the_due_date(tenant, asset, other_template):
    create_inspection(tenant, asset)

    assert edit_asset(tenant, asset, template=other_template).next_due_at == NOW + 7 * DAY


def test_restoring_the_previous_template_restores_its_pass(tenant, asset, other_template):
    create_inspection(tenant, asset)
    edit_asset(tenant, asset, template=other_template)

    edit_asset(tenant, asset, template=asset.template)

    assert list_restriction_codes(asset) == []


def test_lapsed_pass_with_the_new_template_leaves_the_asset_overdue(tenant, asset, other_template):
    create_past_inspection(tenant, asset, age=30 * DAY, templateId=other_template.id)
    create_inspection(tenant, asset)

    edit_asset(tenant, asset, template=other_template)

    assert list_restriction_codes(asset) == ["inspection_overdue"]


def test_pass_with_the_new_template_before_a_repair_leaves_a_reinspection_due(tenant, asset, other_template):
    create_past_inspection(tenant, asset, age=DAY, templateId=other_template.id)
    create_resolved_issue(tenant, asset)
    create_inspection(tenant, asset)

    edit_asset(tenant, asset, template=other_template)

    assert list_restriction_codes(asset) == ["reinspection_due"]
