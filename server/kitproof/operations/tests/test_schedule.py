from datetime import UTC, datetime, timedelta

import pytest

from kitproof.operations.backups.schedule import is_backup_due
from kitproof.operations.models import BackupRun
from kitproof.operations.tasks import run_due_backup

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
        ("failed", 0.5, False),
        ("failed", 1, True),
        ("running", 1, True),
        ("queued", 0, True),
    ],
)
def test_backup_is_due_nightly_and_an_hour_after_a_failure(status, age_hours, expected):
    create_run(status, age_hours)

    assert is_backup_due() is expected


@pytest.mark.parametrize(("age_hours", "expected_state"), [(29, "current"), (31, "late")])
def test_state_depends_on_the_last_success(tenant, age_hours, expected_state):
    create_run("succeeded", age_hours)
    create_run("failed", 1)

    assert get_status(tenant)["state"] == expected_state


@pytest.mark.parametrize(("age_hours", "expected_state"), [(1, "awaiting_first"), (31, "late")])
def test_state_without_a_success_depends_on_the_age_of_the_organisation(tenant, age_hours, expected_state):
    tenant.organisation.created_at = NOW - timedelta(hours=age_hours)
    tenant.organisation.save()

    assert get_status(tenant)["state"] == expected_state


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
    }


def test_repeated_request_returns_the_queued_run(tenant):
    run = create_run("queued", 0)

    assert tenant.admin_client.post("/backups").json()["id"] == str(run.id)


def test_request_soon_after_a_backup_is_refused(tenant):
    create_run("succeeded", 0.2)

    response = tenant.admin_client.post("/backups")

    assert (response.status_code, response.json()["code"]) == (409, "backup_too_recent")
