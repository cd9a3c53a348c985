import os
import tracemalloc
from datetime import timedelta
from unittest.mock import Mock

import psycopg
import pytest
from django.db import connection
from django.utils import timezone

from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.media.services import delete_stored_files
from kitproof.media.tests.factories import create_media
from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.destination import format_backup_name, list_backup_names
from kitproof.operations.backups.encryption import save_encrypted
from kitproof.operations.backups.errors import BackupError, BackupInProgressError
from kitproof.operations.backups.postgres import BACKUP_LOCK_ID
from kitproof.operations.models import BackupRun

pytestmark = pytest.mark.usefixtures("backup_directory")


def read_files(directory):
    return {path: path.read_bytes() for path in directory.rglob("*") if path.is_file()}


@pytest.fixture
def create_backups(time_machine):
    """Return a function that takes one backup at each age in days and returns their names."""
    now = timezone.now()

    def create_backup_at(age_days):
        time_machine.move_to(now - timedelta(days=age_days))
        return format_backup_name(create_backup().started_at)

    return lambda *ages_days: [create_backup_at(age_days) for age_days in ages_days]


def test_every_backup_file_is_encrypted(tenant, backup_directory):
    create_media(tenant.staff)

    create_backup()

    assert [content[:21] for content in read_files(backup_directory).values()] == [
        b"age-encryption.org/v1"
    ] * 4


def test_later_backup_copies_only_new_media(tenant, backup_directory):
    create_media(tenant.staff)
    create_backup()
    first_copies = read_files(backup_directory / "media")
    create_media(tenant.staff)

    create_backup()

    copies = read_files(backup_directory / "media")
    assert len(copies) == 4
    assert first_copies.items() <= copies.items()


def test_expired_backups_are_pruned(settings, backup_storage):
    settings.BACKUP_RETENTION_DAYS = 0

    names = [format_backup_name(create_backup().started_at) for _ in range(4)]

    assert list_backup_names(backup_storage) == names[1:]
    assert len(backup_storage.listdir("database")[1]) == 3


def test_backups_within_the_retention_period_are_kept(create_backups):
    names = create_backups(31, 29, 2, 1, 0)

    assert list_backup_names(get_backup_storage()) == names[1:]


@pytest.mark.parametrize(("age_days", "expected_copy_count"), [(29, 2), (31, 0)])
def test_purged_media_is_kept_until_its_last_backup_expires(
    tenant, backup_directory, create_backups, age_days, expected_copy_count
):
    media = create_media(tenant.staff)
    create_backups(age_days)
    media.delete()

    create_backups(2, 1, 0)

    assert len(read_files(backup_directory / "media")) == expected_copy_count


def test_failed_dump_is_not_listed_and_prunes_nothing(create_backups, settings, tmp_path, monkeypatch):
    names = create_backups(4, 3, 2, 1)
    settings.BACKUP_RETENTION_DAYS = 0
    fake_program = tmp_path / "pg_dump"
    fake_program.write_text("#!/bin/sh\necho PGDMP; echo connection lost >&2; exit 1\n")
    fake_program.chmod(0o700)
    monkeypatch.setenv("PATH", str(tmp_path), prepend=os.pathsep)

    with pytest.raises(BackupError, match="pg_dump failed: connection lost"):
        create_backups(0)

    assert list_backup_names(get_backup_storage()) == names
    assert BackupRun.objects.first().status == "failed"


def test_interrupted_write_leaves_no_file(backup_directory, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError("No space left on device")))

    with pytest.raises(OSError, match="No space left"):
        create_backup()

    assert read_files(backup_directory) == {}


def test_lost_photo_makes_the_backup_incomplete(tenant):
    delete_stored_files(create_media(tenant.staff).storage_name)

    create_backup()

    assert tenant.admin_client.get("/backups/status").json()["state"] == "incomplete"


def test_second_simultaneous_backup_is_refused():
    with psycopg.connect(**connection.get_connection_params()) as other_connection:
        other_connection.execute("SELECT pg_advisory_xact_lock(%s)", [BACKUP_LOCK_ID])

        with pytest.raises(BackupInProgressError):
            create_backup()


def test_run_of_a_killed_worker_is_marked_as_failed():
    BackupRun.objects.create(status="running")

    create_backup()

    assert [run.status for run in BackupRun.objects.all()] == ["succeeded", "failed"]


def test_encryption_does_not_hold_the_file_in_memory(tmp_path):
    with (tmp_path / "dump").open("w+b") as plaintext:
        plaintext.truncate(40_000_000)
        tracemalloc.start()

        save_encrypted(get_backup_storage(), "dump.age", plaintext)

        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()
    assert peak_bytes < 4_000_000
