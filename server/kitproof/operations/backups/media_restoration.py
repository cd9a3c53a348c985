from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import IO

import pyrage
from django.core.files.base import ContentFile

from kitproof.core.limits import MIN_INSTANT
from kitproof.media.storage import get_media_storage
from kitproof.operations.backups.databases import claim_database_storage
from kitproof.operations.backups.destination import format_backup_name, get_manifest_path
from kitproof.operations.backups.encryption import BackupReader, create_output_file
from kitproof.operations.backups.errors import BackupError
from kitproof.operations.backups.manifest import MediaFile, read_manifest
from kitproof.operations.backups.media_copies import TRANSFER_THREAD_COUNT, save_copy_records
from kitproof.operations.backups.media_integrity import is_intact, load_stored_hashes, read_content
from kitproof.operations.models import BackupRun, BackupRunStatus, MediaCopy


def decrypt_copy(reader: BackupReader, media_file: MediaFile) -> bytes | None:
    """Return None if the copy of `media_file` is missing or cannot be decrypted."""
    try:
        return reader.decrypt_content(media_file.copy_path)
    except BackupError:
        return None


def find_damaged_copy_paths(reader: BackupReader, manifest: IO[bytes]) -> list[str]:
    damaged_paths = []
    with ThreadPoolExecutor(TRANSFER_THREAD_COUNT) as executor:
        for _, media_files in read_manifest(manifest):
            results = executor.map(lambda file: decrypt_copy(reader, file) is None, media_files)
            damaged_paths += [
                file.copy_path for file, is_damaged in zip(media_files, results, strict=True) if is_damaged
            ]
    return damaged_paths


def mark_copies_damaged(copy_paths: list[str]) -> None:
    """Make the next backup replace these copies, or omit them if their files are damaged too."""
    save_copy_records([MediaCopy(name=path, sha256="", verified_at=MIN_INSTANT) for path in copy_paths])


def restore_media_from_last_backup(private_keys: list[pyrage.x25519.Identity]) -> list[str]:
    """Like `restore_media`, for a running server. A complete repair clears the Admins' warning."""
    run = BackupRun.objects.filter(status=BackupRunStatus.SUCCEEDED).first()
    if run is None:
        raise BackupError("This database has no complete backup.")
    reader = BackupReader(claim_database_storage(), private_keys)
    with create_output_file() as manifest:
        reader.decrypt_file(get_manifest_path(format_backup_name(run.started_at)), manifest)
        lost_names = restore_media(reader, manifest)
    if not lost_names:
        run.damaged_file_count = 0
        run.save(update_fields=["damaged_file_count"])
    return lost_names


def restore_media(reader: BackupReader, manifest: IO[bytes]) -> list[str]:
    """Replace the missing and damaged media files. Return the storage names of those with no intact copy."""
    lost_names = []
    with ThreadPoolExecutor(TRANSFER_THREAD_COUNT) as executor:
        for directory, media_files in read_manifest(manifest):
            hashes = load_stored_hashes(directory)
            # Retention may have deleted a file since the backup.
            current_files = [file for file in media_files if file.storage_name in hashes]
            results = executor.map(partial(restore_file, reader, hashes), current_files)
            lost_names += [
                file.storage_name
                for file, is_restored in zip(current_files, results, strict=True)
                if not is_restored
            ]
    return lost_names


def restore_file(reader: BackupReader, hashes_by_storage_name: dict[str, str], media_file: MediaFile) -> bool:
    """Return whether the media storage holds the intact file afterwards."""
    storage, name = get_media_storage(), media_file.storage_name
    expected_hash = hashes_by_storage_name[name]
    current_content = read_content(storage, name)
    if expected_hash and is_intact(current_content, expected_hash):
        return True
    copied_content = decrypt_copy(reader, media_file) or b""
    if not is_intact(copied_content, expected_hash):
        return is_intact(current_content, expected_hash)
    if copied_content != current_content:
        storage.delete(name)
        storage.save(name, ContentFile(copied_content))
    return True
