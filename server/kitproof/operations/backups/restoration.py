import os
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

from django.contrib.postgres.functions import RandomUUID
from django.core.management import call_command
from django.db import connection

from kitproof.accounts.models import Organisation, PasswordLink, Session
from kitproof.audit_chain.verification import verify_audit_chain
from kitproof.core.models import WriteCounter
from kitproof.operations.backups.databases import StoredBackup
from kitproof.operations.backups.destination import get_dump_path, get_manifest_path, parse_backup_name
from kitproof.operations.backups.encryption import BackupReader, create_output_file
from kitproof.operations.backups.errors import BackupError
from kitproof.operations.backups.media_restoration import (
    find_damaged_copy_paths,
    mark_copies_damaged,
    restore_media,
)
from kitproof.operations.backups.postgres import start_restore
from kitproof.operations.ledger.replay import Ledger, read_ledger, replay_ledger
from kitproof.operations.models import BackupRun, BackupRunStatus
from kitproof.operations.restore_notices import create_restore_notice
from kitproof.verification.attestations import attest_restore
from kitproof.writes.transaction import begin_system_write


@dataclass(frozen=True)
class RestoreResult:
    organisation_count: int
    # What could not be restored, worded for the operator.
    warnings: list[str]
    invalid_chain_organisation_ids: list[UUID]


def restore_backup(
    reader: BackupReader, backup: StoredBackup, *, skip_damaged_media: bool, skip_damaged_ledger: bool
) -> RestoreResult:
    """Restore into an empty database. Every file is decrypted once before anything is written."""
    if connection.introspection.table_names():
        raise BackupError(f"Database {connection.settings_dict['NAME']} has tables; it must be empty.")
    with create_output_file() as manifest:
        reader.decrypt_file(get_manifest_path(backup.name), manifest)
        verify_file(reader, get_dump_path(backup.name))
        ledger = read_ledger(backup, reader.private_keys)
        if not skip_damaged_ledger:
            check_no_damage(ledger.damaged_paths, skip_option="--skip-damaged-ledger")
        damaged_copy_paths = find_damaged_copy_paths(reader, manifest)
        if not skip_damaged_media:
            check_no_damage(damaged_copy_paths, skip_option="--skip-damaged-media")

        restore_database(reader, backup.name)
        organisations = list(Organisation.unscoped.all())
        warnings = [f"Skipped {path}." for path in ledger.damaged_paths]
        for organisation in organisations:
            warnings += complete_organisation(
                organisation, ledger, backup_started_at=parse_backup_name(backup.name)
            )
        mark_copies_damaged(damaged_copy_paths)
        warnings += [f"Skipped {storage_name}." for storage_name in restore_media(reader, manifest)]
    return RestoreResult(
        organisation_count=len(organisations),
        warnings=warnings,
        invalid_chain_organisation_ids=[
            organisation.id
            for organisation in organisations
            if not verify_audit_chain(organisation.id).is_chain_valid
        ],
    )


def verify_file(reader: BackupReader, path: str) -> None:
    """age authenticates each chunk and marks the last, so decryption detects damage and truncation."""
    with Path(os.devnull).open("wb") as null_output:
        reader.decrypt_file(path, null_output)


def check_no_damage(damaged_paths: list[str], *, skip_option: str) -> None:
    if damaged_paths:
        raise BackupError(
            f"Cannot decrypt {len(damaged_paths)} files, such as {damaged_paths[0]}. "
            f"{skip_option} restores without them."
        )


def restore_database(reader: BackupReader, backup_name: str) -> None:
    with start_restore() as restore_process:
        assert restore_process.stdin is not None
        reader.decrypt_file(get_dump_path(backup_name), restore_process.stdin)
    if not Organisation.unscoped.exists():
        raise BackupError(
            f"Backup {backup_name} holds no organisation. Restore an earlier one into a new database."
        )
    # A new epoch makes every phone pull in full and replay the records that it has kept.
    WriteCounter.objects.update(epoch=RandomUUID())
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE")
    call_command("migrate", verbosity=0)
    attest_restore(backup_started_at=parse_backup_name(backup_name))
    # Any session or emailed link in the dump may have been used or revoked since it was taken.
    Session.objects.all().delete()
    PasswordLink.objects.all().delete()
    BackupRun.objects.filter(started_at=parse_backup_name(backup_name)).update(
        status=BackupRunStatus.SUCCEEDED
    )


def complete_organisation(
    organisation: Organisation, ledger: Ledger, *, backup_started_at: datetime
) -> list[str]:
    """Audit the restore, replay `ledger` and notify the Admins. Return the warnings for the operator."""
    with begin_system_write(organisation.id) as write:
        write.audit_action(organisation, "backup_restored", after={"backupStartedAt": backup_started_at})
    failures = replay_ledger(organisation.id, ledger)
    lost_asset_names = {failure.lost_asset_name for failure in failures if failure.lost_asset_name}
    with begin_system_write(organisation.id) as write:
        create_restore_notice(
            write, backup_started_at=backup_started_at, lost_asset_names=sorted(lost_asset_names)
        )
    return [failure.message for failure in failures]
