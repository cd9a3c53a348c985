"""A backup copies the new media files, and verifies a bounded number of the older ones and their copies."""

import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from enum import StrEnum
from io import BytesIO
from typing import IO, NamedTuple

from django.conf import settings
from django.core.files.storage import Storage
from django.utils import timezone

from kitproof.media.storage import get_media_storage
from kitproof.operations.backups.destination import MEDIA_DIRECTORY
from kitproof.operations.backups.encryption import save_encrypted
from kitproof.operations.backups.manifest import MediaFile, append_to_manifest, read_manifest
from kitproof.operations.backups.media_integrity import is_intact, load_stored_hashes, read_content
from kitproof.operations.models import MediaCopy, UnreferencedCopy

logger = logging.getLogger(__name__)

TRANSFER_THREAD_COUNT = 8


class FileState(StrEnum):
    INTACT = "intact"
    # The media storage lacks the original content, but the backup storage has it.
    DAMAGED = "damaged"
    # Neither storage has it.
    LOST = "lost"


class CopyResult(NamedTuple):
    state: FileState
    # Set for the state INTACT.
    copy_hash: str = ""


def copy_media(
    storage: Storage, *, expected_manifest: IO[bytes], output_manifest: IO[bytes], started_at: datetime
) -> Counter[FileState]:
    """List in `output_manifest` each expected file that has a copy. Count the files read, by state."""
    copy_paths = MediaCopy.objects.order_by("verified_at").values_list("name", flat=True)
    due_paths = set(copy_paths[: settings.BACKUP_VERIFIED_FILE_COUNT])
    unused_directories = {f"{MEDIA_DIRECTORY}/{name}" for name in storage.listdir(MEDIA_DIRECTORY)[0]}
    state_counts: Counter[FileState] = Counter()
    for directory, media_files in read_manifest(expected_manifest):
        unused_directories.discard(directory)
        existing_paths = list_copy_paths(storage, directory)
        unreferenced_paths = existing_paths - {file.copy_path for file in media_files}
        mark_unreferenced_copies(directory, unreferenced_paths, started_at)
        states = update_copies(storage, media_files, existing_paths=existing_paths, due_paths=due_paths)
        append_to_manifest(
            output_manifest, (file for file in media_files if states.get(file) != FileState.LOST)
        )
        state_counts.update(states.values())
    for directory in unused_directories:
        mark_unreferenced_copies(directory, list_copy_paths(storage, directory), started_at)
    return state_counts


def list_copy_paths(storage: Storage, directory: str) -> set[str]:
    return {f"{directory}/{name}" for name in storage.listdir(directory)[1]}


def update_copies(
    storage: Storage, media_files: list[MediaFile], *, existing_paths: set[str], due_paths: set[str]
) -> dict[MediaFile, FileState]:
    """Read those of `media_files`, all of one directory, that lack a recorded copy or are in `due_paths`."""
    directory = media_files[0].copy_directory
    file_hashes = load_stored_hashes(directory)
    copy_hashes = dict(
        MediaCopy.objects.filter(name__startswith=f"{directory}/").values_list("name", "sha256")
    )
    skipped_paths = (existing_paths & copy_hashes.keys()) - due_paths
    with ThreadPoolExecutor(TRANSFER_THREAD_COUNT) as executor:
        futures = {
            file: executor.submit(
                update_copy,
                storage,
                file,
                file_hash=file_hashes.get(file.storage_name, ""),
                copy_hash=copy_hashes.get(file.copy_path),
            )
            for file in media_files
            if file.copy_path not in skipped_paths
        }
    results = {file: future.result() for file, future in futures.items()}
    record_results(results)
    return {file: result.state for file, result in results.items()}


def update_copy(
    storage: Storage, media_file: MediaFile, *, file_hash: str, copy_hash: str | None
) -> CopyResult:
    """Copy `media_file` if it is intact and its copy is not. A damaged file never replaces its copy."""
    content = read_content(get_media_storage(), media_file.storage_name)
    is_file_intact = is_intact(content, file_hash)
    if copy_hash and is_intact(read_content(storage, media_file.copy_path), copy_hash):
        return CopyResult(FileState.INTACT, copy_hash) if is_file_intact else CopyResult(FileState.DAMAGED)
    if is_file_intact:
        return CopyResult(FileState.INTACT, save_encrypted(storage, media_file.copy_path, BytesIO(content)))
    # The server has no private key, so it cannot verify a copy whose hash was never recorded.
    has_unverified_copy = copy_hash is None and storage.exists(media_file.copy_path)
    return CopyResult(FileState.DAMAGED if has_unverified_copy else FileState.LOST)


def record_results(results: dict[MediaFile, CopyResult]) -> None:
    """A file that is not intact keeps its `verified_at`, so every backup reads and reports it again."""
    verified_copies = []
    for file, result in results.items():
        if result.state == FileState.INTACT:
            verified_copies.append(
                MediaCopy(name=file.copy_path, sha256=result.copy_hash, verified_at=timezone.now())
            )
        else:
            fields = {"storageName": file.storage_name, "state": result.state}
            logger.error("A media file does not have its stored hash.", extra={"fields": fields})
    save_copy_records(verified_copies)


def save_copy_records(copies: list[MediaCopy]) -> None:
    MediaCopy.objects.bulk_create(
        copies, update_conflicts=True, unique_fields=["name"], update_fields=["sha256", "verified_at"]
    )


def mark_unreferenced_copies(directory: str, paths: set[str], started_at: datetime) -> None:
    MediaCopy.objects.filter(name__in=paths).delete()
    UnreferencedCopy.objects.filter(name__startswith=f"{directory}/").exclude(name__in=paths).delete()
    UnreferencedCopy.objects.bulk_create(
        (UnreferencedCopy(name=path, unreferenced_at=started_at) for path in paths), ignore_conflicts=True
    )
