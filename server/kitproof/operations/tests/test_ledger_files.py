from pathlib import Path
from unittest.mock import Mock

import pytest
from django.utils import timezone

from kitproof.operations.backups.databases import StoredBackup
from kitproof.operations.backups.destination import format_backup_name
from kitproof.operations.backups.encryption import read_private_keys
from kitproof.operations.ledger.recording import prune_ledger
from kitproof.operations.ledger.replay import read_ledger
from kitproof.operations.models import LedgerState
from kitproof.operations.tasks import record_ledger
from kitproof.operations.tests.files import read_files
from kitproof.privacy.tests.factories import post_erasure


@pytest.fixture
def ledger_directory(settings, key_file):
    return Path(settings.BACKUP_DIRECTORY, "ledger")


def read_snapshots(key_file, *, backup_started_at):
    backup = StoredBackup(format_backup_name(backup_started_at), directory="", database_id=None)
    return read_ledger(backup, read_private_keys(key_file)).snapshots_by_organisation_id


def test_ledger_is_encrypted(tenant, ledger_directory):
    record_ledger()

    assert [content[:21] for content in read_files(ledger_directory).values()] == [b"age-encryption.org/v1"]


def test_nothing_is_recorded_without_backups(tenant, ledger_directory, settings):
    settings.BACKUP_PUBLIC_KEYS = []

    record_ledger()

    assert not ledger_directory.exists()


def test_scan_without_changes_is_one_query(tenant, other_tenant, django_assert_num_queries):
    record_ledger()

    with django_assert_num_queries(1):
        record_ledger()


def test_change_of_no_recorded_kind_writes_no_file(tenant, ledger_directory):
    record_ledger()
    expected_files = read_files(ledger_directory)
    tenant.admin_client.patch(f"/sites/{tenant.site.id}", {"name": "York Yard"})

    record_ledger()

    assert read_files(ledger_directory) == expected_files


def test_failed_write_is_repeated_by_the_next_scan(tenant, ledger_directory, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=[OSError("No space left on device"), None]))
    with pytest.raises(OSError, match="No space left"):
        record_ledger()

    record_ledger()

    assert len(read_files(ledger_directory)) == 1


def test_erasure_removes_the_address_from_the_ledger(tenant, key_file):
    started_at = timezone.now()
    record_ledger()
    post_erasure(tenant, tenant.staff)

    record_ledger()

    content = str(read_snapshots(key_file, backup_started_at=started_at))
    assert [user.email in content for user in (tenant.admin, tenant.staff)] == [True, False]


def test_file_that_is_older_than_the_backup_is_not_read(tenant, key_file):
    record_ledger()

    assert read_snapshots(key_file, backup_started_at=timezone.now()) == {}


@pytest.mark.parametrize(("has_older_backup", "expected_file_count"), [(True, 2), (False, 1)])
def test_file_of_a_lost_database_is_kept_while_a_backup_needs_it(
    tenant, ledger_directory, has_older_backup, expected_file_count
):
    earlier_time = timezone.now()
    record_ledger()
    LedgerState.objects.all().delete()
    record_ledger()

    prune_ledger(oldest_backup_started_at=earlier_time if has_older_backup else timezone.now())

    assert len(read_files(ledger_directory)) == expected_file_count
