"""Which passes put an asset in date."""

from datetime import UTC, datetime, timedelta

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.tests.factories import find_recurring_assignment
from kitproof.checklists.tests.factories import create_template
from kitproof.inspections.tests.factories import create_inspection, create_past_inspection
from kitproof.issues.tests.factories import create_resolved_issue

NOW = datetime(2027, 1, 8, 9, tzinfo=UTC)
MINUTE = timedelta(minutes=1)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def repaired_asset(tenant, time_machine):
    """An asset that passed yesterday and returned to service three minutes before NOW."""
    time_machine.shift(-3 * MINUTE)
    asset = create_past_inspection(tenant, create_asset(tenant), age=timedelta(days=1)).asset
    create_resolved_issue(tenant, asset)
    time_machine.shift(3 * MINUTE)
    return asset


def test_pass_started_after_the_repair_clears_the_reinspection(tenant, repaired_asset):
    create_inspection(tenant, repaired_asset, startedAt=NOW - 2 * MINUTE)

    assert list_restriction_codes(repaired_asset) == []


@pytest.mark.parametrize("recorded_offline", [False, True])
def test_pass_started_before_the_repair_leaves_the_reinspection_due(tenant, repaired_asset, recorded_offline):
    create_inspection(tenant, repaired_asset, startedAt=NOW - 4 * MINUTE, recordedOffline=recorded_offline)

    assert list_restriction_codes(repaired_asset) == ["reinspection_due"]


def test_pass_started_before_the_repair_is_flagged(tenant, repaired_asset):
    inspection = create_inspection(tenant, repaired_asset, startedAt=NOW - 4 * MINUTE)

    assert inspection.flags == ["started_before_repair"]


def test_pass_started_before_the_repair_leaves_the_assignment_that_it_names_open(tenant, repaired_asset):
    assignment = find_recurring_assignment(repaired_asset)

    create_inspection(tenant, repaired_asset, startedAt=NOW - 4 * MINUTE, assignmentId=assignment.id)

    assert find_recurring_assignment(repaired_asset) == assignment


def test_online_pass_from_a_slow_clock_clears_the_reinspection(tenant, repaired_asset):
    create_inspection(tenant, repaired_asset, startedAt=NOW - 7 * MINUTE, submittedAt=NOW - 5 * MINUTE)

    assert list_restriction_codes(repaired_asset) == []


@pytest.mark.parametrize("recorded_offline", [False, True])
def test_fast_clock_does_not_hide_a_start_before_the_repair(tenant, repaired_asset, recorded_offline):
    times = {"startedAt": NOW + MINUTE, "submittedAt": NOW + 5 * MINUTE}

    create_inspection(tenant, repaired_asset, recordedOffline=recorded_offline, **times)

    assert list_restriction_codes(repaired_asset) == ["reinspection_due"]


def test_pass_with_another_template_leaves_the_reinspection_due(tenant, repaired_asset):
    template = create_template(tenant, items=repaired_asset.template.items, name="Spot check")

    create_inspection(tenant, repaired_asset, templateId=template.id)

    assert list_restriction_codes(repaired_asset) == ["reinspection_due"]


def test_online_record_is_ordered_by_the_server_time(tenant):
    assert create_inspection(tenant, submittedAt=NOW - 5 * MINUTE).checked_at == NOW


@pytest.mark.parametrize(
    ("duration", "expected_flags"), [(timedelta(hours=12), []), (timedelta(hours=13), ["answers_stale"])]
)
def test_answers_older_than_twelve_hours_are_flagged(tenant, duration, expected_flags):
    assert create_inspection(tenant, startedAt=NOW - duration).flags == expected_flags


def test_interval_of_stale_answers_runs_from_their_start(tenant):
    inspection = create_inspection(tenant, startedAt=NOW - timedelta(days=3))

    assert inspection.asset.next_due_at == NOW + timedelta(days=4)


def test_stale_answers_do_not_move_the_last_pass_backwards(tenant):
    asset = create_past_inspection(tenant, create_asset(tenant), age=timedelta(days=1)).asset

    create_inspection(tenant, asset, startedAt=NOW - timedelta(days=3))

    assert asset.schedules.get().last_passed_at == NOW - timedelta(days=1)
