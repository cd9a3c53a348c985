import os
import tracemalloc
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.media.tests.factories import create_media
from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.destination import list_backup_names
from kitproof.operations.backups.encryption import save_encrypted
from kitproof.operations.backups.errors import BackupError, BackupInProgressError
from kitproof.operations.models import BackupRun
from kitproof.operations.tests.factories import create_named_backup
from kitproof.operations.tests.files import read_files

pytestmark = pytest.mark.usefixtures("backup_directory", "tenant")


@pytest.fixture
def create_backups(time_machine):
    """Return a function that takes one backup at each age in days and returns their names."""
    now = timezone.now()

    def create_backup_at(age_days):
        time_machine.move_to(now - timedelta(days=age_days))
        return create_named_backup()

    return lambda *ages_days: [create_backup_at(age_days) for age_days in ages_days]


def test_every_backup_file_is_encrypted(tenant, backup_directory):
    create_media(tenant.staff)

    create_backup()

    headers = [content[:21] for content in read_files(backup_directory).values() if content]
    assert headers == [b"age-encryption.org/v1"] * 4


def test_expired_backups_are_pruned(settings, backup_storage):
    settings.BACKUP_RETENTION_DAYS = 0

    names = [create_named_backup() for _ in range(4)]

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


def test_second_simultaneous_backup_is_refused(other_backup_lock):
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
