"""Stored media never changes, so a backup copies only the files that the backup storage lacks."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import partial
from typing import IO

from django.core.files.storage import Storage

from kitproof.media.storage import get_media_storage
from kitproof.operations.backups.destination import MEDIA_DIRECTORY
from kitproof.operations.backups.encryption import save_encrypted
from kitproof.operations.backups.manifest import MediaFile, append_to_manifest, read_manifest
from kitproof.operations.models import UnreferencedCopy

TRANSFER_THREAD_COUNT = 8


def copy_media(
    storage: Storage, *, expected_manifest: IO[bytes], output_manifest: IO[bytes], started_at: datetime
) -> int:
    """List in `output_manifest` each expected file that has a copy, and return the count of the others."""
    missing_file_count = 0
    unused_directories = {f"{MEDIA_DIRECTORY}/{name}" for name in storage.listdir(MEDIA_DIRECTORY)[0]}
    for directory, media_files in read_manifest(expected_manifest):
        unused_directories.discard(directory)
        copied_files = update_directory(storage, directory, media_files, started_at)
        append_to_manifest(output_manifest, copied_files)
        missing_file_count += len(media_files) - len(copied_files)
    for directory in unused_directories:
        update_directory(storage, directory, [], started_at)
    return missing_file_count


def update_directory(
    storage: Storage, directory: str, media_files: list[MediaFile], started_at: datetime
) -> list[MediaFile]:
    """Copy the new files, mark the copies that are no longer needed, and return the files with a copy."""
    existing_paths = {f"{directory}/{name}" for name in storage.listdir(directory)[1]}
    files_by_path = {file.copy_path: file for file in media_files}
    mark_unreferenced_copies(directory, existing_paths - files_by_path.keys(), started_at)

    new_files = [file for path, file in files_by_path.items() if path not in existing_paths]
    with ThreadPoolExecutor(TRANSFER_THREAD_COUNT) as executor:
        results = executor.map(partial(copy_file, storage), new_files)
        missing_files = {file for file, is_copied in zip(new_files, results, strict=True) if not is_copied}
    return [file for file in media_files if file not in missing_files]


def copy_file(storage: Storage, media_file: MediaFile) -> bool:
    """Return False if the media storage lacks the file: one lost photo must not stop every backup."""
    try:
        plaintext = get_media_storage().open(media_file.storage_name)
    except FileNotFoundError:
        return False
    with plaintext:
        save_encrypted(storage, media_file.copy_path, plaintext)
    return True


def mark_unreferenced_copies(directory: str, paths: set[str], started_at: datetime) -> None:
    UnreferencedCopy.objects.filter(name__startswith=f"{directory}/").exclude(name__in=paths).delete()
    UnreferencedCopy.objects.bulk_create(
        (UnreferencedCopy(name=path, unreferenced_at=started_at) for path in paths), ignore_conflicts=True
    )
