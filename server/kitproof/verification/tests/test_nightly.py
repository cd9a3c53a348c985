import pytest
from django.db import DataError

from kitproof.issues.tests.factories import create_issue
from kitproof.notifications.models import Notification
from kitproof.verification.models import RecordBaseline
from kitproof.verification.tasks import start_nightly_verifications
from kitproof.verification.tests.requests import list_mismatches
from kitproof.verification.tests.tampering import execute_without_triggers, overwrite_row, shorten_chain
from kitproof.writes.transaction import begin_write


@pytest.fixture(autouse=True)
def run_tasks_inline(monkeypatch):
    monkeypatch.setattr("kitproof.verification.tasks.enqueue_task", lambda task, *arguments: task(*arguments))


@pytest.fixture(autouse=True)
def issue(tenant):
    return create_issue(tenant)


@pytest.fixture
def asset_with_long_history(tenant, issue):
    with begin_write(tenant.admin) as write:
        for index in range(25):
            write.update_row(issue.asset, serial=f"S-{index}")
    return issue.asset


def list_notifications():
    return list(Notification.unscoped.filter(ref_entity="organisation").values_list("user__role", "title"))


def test_valid_organisation_is_not_notified():
    start_nightly_verifications()

    assert list_notifications() == []


def test_admins_are_told_of_a_mismatch(issue):
    overwrite_row(issue, severity="low")

    start_nightly_verifications()

    assert list_notifications() == [("admin", "Records do not match the audit trail")]


def test_warning_is_dismissed_once_the_records_match_again(issue):
    overwrite_row(issue, severity="low")
    start_nightly_verifications()
    overwrite_row(issue, severity="critical")

    start_nightly_verifications()

    assert Notification.unscoped.get(ref_entity="organisation").read_at is not None


def test_admins_are_told_of_a_chain_shortened_since_the_last_run():
    start_nightly_verifications()
    shorten_chain(2)

    start_nightly_verifications()

    assert list_notifications() == [("admin", "The audit trail has been altered")]


def test_same_findings_are_notified_once(issue):
    overwrite_row(issue, severity="low")
    start_nightly_verifications()

    start_nightly_verifications()

    assert len(list_notifications()) == 1


def test_further_mismatch_is_notified_again(issue):
    overwrite_row(issue, severity="low")
    start_nightly_verifications()
    overwrite_row(issue.asset, serial="Forged")

    start_nightly_verifications()

    assert len(list_notifications()) == 2


def test_admins_are_told_of_a_run_that_fails():
    execute_without_triggers("UPDATE issues_issue SET reported_at = 'infinity'")

    with pytest.raises(DataError):
        start_nightly_verifications()

    assert list_notifications() == [("admin", "Records could not be verified")]


def test_long_history_gets_a_baseline(asset_with_long_history):
    start_nightly_verifications()

    assert RecordBaseline.unscoped.get(is_complete=True).entity_id == asset_with_long_history.id


def test_baseline_of_a_long_history_does_not_adopt_a_forged_value(tenant, asset_with_long_history):
    overwrite_row(asset_with_long_history, name="Forged")

    start_nightly_verifications()

    assert list_mismatches(tenant) == [("asset", "changed")]
