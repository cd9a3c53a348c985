import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import IO
from uuid import UUID

from django.contrib.postgres.functions import RandomUUID
from django.core.files.base import ContentFile
from django.core.management import call_command
from django.db import connection

from kitproof.accounts.models import Session
from kitproof.audit_chain.verification import verify_audit_chain
from kitproof.core.models import WriteCounter
from kitproof.media.storage import get_media_storage
from kitproof.operations.backups.destination import get_dump_path, get_manifest_path, parse_backup_name
from kitproof.operations.backups.encryption import BackupReader, create_output_file
from kitproof.operations.backups.erasure_ledger import read_erasure_ledger, replay_erasures
from kitproof.operations.backups.errors import BackupError
from kitproof.operations.backups.manifest import MediaFile, read_manifest
from kitproof.operations.backups.media_copies import TRANSFER_THREAD_COUNT
from kitproof.operations.backups.postgres import start_restore
from kitproof.operations.models import BackupRun, BackupRunStatus


@dataclass(frozen=True)
class RestoreResult:
    skipped_storage_names: list[str]
    unerased_admin_ids: list[UUID]
    invalid_chain_organisation_ids: list[UUID]


def restore_backup(reader: BackupReader, backup_name: str, *, skip_damaged_media: bool) -> RestoreResult:
    """Restore into an empty database. Every file is decrypted once before anything is written."""
    if connection.introspection.table_names():
        raise BackupError(f"Database {connection.settings_dict['NAME']} has tables; it must be empty.")
    erased_user_ids = read_erasure_ledger(reader.storage)
    with create_output_file() as manifest:
        reader.decrypt_file(get_manifest_path(backup_name), manifest)
        verify_file(reader, get_dump_path(backup_name))
        damaged_files = find_damaged_files(reader, manifest)
        if damaged_files and not skip_damaged_media:
            raise BackupError(
                f"Cannot decrypt {len(damaged_files)} media files, such as {min(damaged_files).copy_path}. "
                "--skip-damaged-media restores without them."
            )
        process_files(manifest, lambda file: None if file in damaged_files else restore_file(reader, file))
    restore_database(reader, backup_name)
    unerased_admin_ids = replay_erasures(erased_user_ids)
    return RestoreResult(
        skipped_storage_names=sorted(file.storage_name for file in damaged_files),
        unerased_admin_ids=unerased_admin_ids,
        invalid_chain_organisation_ids=[
            organisation_id
            for organisation_id in WriteCounter.objects.values_list("organisation_id", flat=True)
            if not verify_audit_chain(organisation_id).is_chain_valid
        ],
    )


def process_files(manifest: IO[bytes], process_file: Callable[[MediaFile], None]) -> None:
    with ThreadPoolExecutor(TRANSFER_THREAD_COUNT) as executor:
        for _, media_files in read_manifest(manifest):
            list(executor.map(process_file, media_files))


def verify_file(reader: BackupReader, path: str) -> None:
    """age authenticates each chunk and marks the last, so decryption detects damage and truncation."""
    with Path(os.devnull).open("wb") as null_output:
        reader.decrypt_file(path, null_output)


def find_damaged_files(reader: BackupReader, manifest: IO[bytes]) -> set[MediaFile]:
    damaged_files = set()

    def check_file(media_file: MediaFile) -> None:
        try:
            verify_file(reader, media_file.copy_path)
        except BackupError:
            damaged_files.add(media_file)

    process_files(manifest, check_file)
    return damaged_files


def restore_file(reader: BackupReader, media_file: MediaFile) -> None:
    content = BytesIO()
    reader.decrypt_file(media_file.copy_path, content)
    storage = get_media_storage()
    if storage.exists(media_file.storage_name):
        if storage.size(media_file.storage_name) == content.tell():
            return
        storage.delete(media_file.storage_name)
    storage.save(media_file.storage_name, ContentFile(content.getvalue()))


def restore_database(reader: BackupReader, backup_name: str) -> None:
    with start_restore() as restore_process:
        assert restore_process.stdin is not None
        reader.decrypt_file(get_dump_path(backup_name), restore_process.stdin)
    # A new epoch makes every phone pull in full and replay the records that it has kept.
    WriteCounter.objects.update(epoch=RandomUUID())
    call_command("migrate", verbosity=0)
    # The dump holds sessions that were revoked after it was taken, and cannot tell which.
    Session.objects.all().delete()
    BackupRun.objects.filter(started_at=parse_backup_name(backup_name)).update(
        status=BackupRunStatus.SUCCEEDED
    )
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE")
