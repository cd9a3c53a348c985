from datetime import UTC, datetime, timedelta

import pytest

from kitproof.checklists.tests.factories import create_template
from kitproof.operations.backups.schedule import is_backup_due
from kitproof.operations.models import BackupRun
from kitproof.operations.tasks import record_ledger, run_due_backup

NOW = datetime(2027, 3, 10, 9, tzinfo=UTC)

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def create_run(status, age_hours):
    return BackupRun.objects.create(status=status, started_at=NOW - timedelta(hours=age_hours))


def get_status(tenant):
    return tenant.admin_client.get("/backups/status").json()


@pytest.mark.parametrize(
    ("status", "age_hours", "expected"),
    [
        ("succeeded", 7, False),
        ("succeeded", 8, True),
        ("running", 1, False),
        ("queued", 0, True),
    ],
)
def test_backup_is_due_nightly_or_on_request(tenant, status, age_hours, expected):
    create_run(status, age_hours)

    assert is_backup_due() is expected


@pytest.mark.parametrize(
    ("failure_count", "age_minutes", "expected"),
    [(1, 0.5, False), (1, 1, True), (3, 3, False), (3, 4, True), (20, 59, False), (20, 60, True)],
)
def test_retry_delay_doubles_up_to_an_hour(tenant, failure_count, age_minutes, expected):
    for _ in range(failure_count):
        create_run("failed", age_minutes / 60)

    assert is_backup_due() is expected


@pytest.mark.parametrize(("failure_age_hours", "expected_state"), [(1, "failed"), (3, "current")])
def test_failure_is_reported_until_a_backup_succeeds(tenant, failure_age_hours, expected_state):
    create_run("succeeded", 2)
    create_run("failed", failure_age_hours)

    assert get_status(tenant)["state"] == expected_state


def test_run_of_a_killed_worker_is_reported_as_failed(tenant):
    create_run("running", 0)

    assert get_status(tenant)["state"] == "failed"


def test_run_that_holds_the_lock_is_reported_as_running(tenant, other_backup_lock):
    create_run("running", 3)

    assert get_status(tenant)["recentRuns"][0]["status"] == "running"


@pytest.mark.parametrize("status", ["failed", "running"])
def test_failed_or_killed_run_does_not_delay_a_request(tenant, status):
    create_run(status, 0.01)

    assert tenant.admin_client.post("/backups").json()["status"] == "queued"


@pytest.mark.django_db(transaction=True)
def test_scan_repeats_the_run_of_a_killed_worker(tenant, backup_directory):
    create_run("running", 0.1)

    run_due_backup()

    assert [run.status for run in BackupRun.objects.all()] == ["succeeded", "failed"]


@pytest.mark.parametrize(("age_hours", "expected_state"), [(29, "current"), (31, "late")])
def test_state_depends_on_the_last_success(tenant, age_hours, expected_state):
    create_run("succeeded", age_hours)

    assert get_status(tenant)["state"] == expected_state


@pytest.mark.parametrize(("age_hours", "expected_state"), [(1, "awaiting_first"), (31, "late")])
def test_state_without_a_success_depends_on_the_age_of_the_organisation(tenant, age_hours, expected_state):
    tenant.organisation.created_at = NOW - timedelta(hours=age_hours)
    tenant.organisation.save()

    assert get_status(tenant)["state"] == expected_state


@pytest.mark.parametrize(("age_minutes", "expected_state"), [(9, "current"), (11, "ledger_late")])
def test_change_that_has_not_reached_the_ledger_is_reported(
    tenant, time_machine, age_minutes, expected_state
):
    create_run("succeeded", 1)
    time_machine.move_to(NOW - timedelta(minutes=age_minutes))
    create_template(tenant)
    time_machine.move_to(NOW)

    assert get_status(tenant)["state"] == expected_state


def test_change_that_the_ledger_covers_is_not_reported(tenant, time_machine):
    create_run("succeeded", 1)
    create_template(tenant)
    record_ledger()
    time_machine.shift(timedelta(hours=1))

    assert get_status(tenant)["state"] == "current"


def test_state_without_a_key_is_not_configured(tenant, settings):
    settings.BACKUP_PUBLIC_KEYS = []

    assert get_status(tenant)["state"] == "not_configured"


@pytest.mark.django_db(transaction=True)
def test_requested_backup_is_taken_by_the_next_scan(tenant, backup_directory):
    run_id = tenant.admin_client.post("/backups").json()["id"]

    run_due_backup()

    assert get_status(tenant) == {
        "state": "current",
        "lastSuccessAt": "2027-03-10T09:00:00Z",
        "nextBackupAt": "2027-03-11T02:00:00Z",
        "recentRuns": [{"id": run_id, "status": "succeeded", "startedAt": "2027-03-10T09:00:00Z"}],
        "restores": [],
    }


def test_repeated_request_returns_the_queued_run(tenant):
    run = create_run("queued", 0)

    assert tenant.admin_client.post("/backups").json()["id"] == str(run.id)


def test_request_soon_after_a_backup_is_refused(tenant):
    create_run("succeeded", 0.2)

    response = tenant.admin_client.post("/backups")

    assert (response.status_code, response.json()["code"]) == (409, "backup_too_recent")
