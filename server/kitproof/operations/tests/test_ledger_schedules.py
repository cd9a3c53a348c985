from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.tests.factories import create_asset, create_schedule
from kitproof.assignments.services import update_assignment
from kitproof.assignments.tests.factories import find_recurring_assignment
from kitproof.audit_chain.models import AuditEntry
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.workflows.schedules import update_schedule
from tests.tenant import create_client


@pytest.fixture
def asset(tenant):
    """An asset that is in date for a week in the backup."""
    return create_inspection(tenant, create_asset(tenant, interval_days=7)).asset


def get_readiness(tenant, asset):
    return create_client(tenant.admin).get(f"/assets/{asset.id}").json()["readiness"]


def test_added_schedule_with_a_new_template_needs_its_first_check(tenant, asset, lose_changes):
    with lose_changes():
        create_schedule(tenant, asset)

    assert get_readiness(tenant, asset) == "check_required"


def test_shortened_interval_applies(tenant, asset, lose_changes, time_machine):
    with lose_changes():
        update_schedule(actor=tenant.admin, schedule=asset.schedules.get(), interval_count=1)
    time_machine.move_to(timezone.now() + timedelta(days=2))

    assert get_readiness(tenant, asset) == "check_required"


def test_due_time_that_was_brought_forward_applies(tenant, asset, lose_changes, time_machine):
    due_at = timezone.now() + timedelta(days=1)
    with lose_changes():
        update_assignment(actor=tenant.admin, assignment=find_recurring_assignment(asset), due_at=due_at)
    time_machine.move_to(due_at + timedelta(minutes=1))

    assert get_readiness(tenant, asset) == "check_required"


def test_schedule_returns_without_a_team_that_is_newer_than_the_backup(tenant, asset, lose_changes):
    with lose_changes():
        schedule = create_schedule(tenant, asset, team_id=TeamFactory(organisation=tenant.organisation).id)

    assert asset.schedules.get(pk=schedule.id).team_id is None


def test_replayed_asset_gets_each_schedule_once(tenant, lose_changes):
    with lose_changes():
        asset = create_issue(tenant, create_schedule(tenant).asset).asset

    assert asset.schedules.count() == 2


def test_unchanged_schedule_is_not_written(asset, lose_changes):
    entries = AuditEntry.unscoped.filter(entity__in=["schedule", "template"])
    entry_count = entries.count()

    with lose_changes():
        pass

    assert entries.count() == entry_count


def test_replayed_schedule_and_template_pass_verification(tenant, asset, lose_changes):
    with lose_changes():
        create_schedule(tenant, asset)

    assert create_client(tenant.admin).get("/audit-entries/verify").json()["mismatches"] == []
