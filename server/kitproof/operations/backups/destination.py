"""The storage that holds backups. All content in it is encrypted with age.

database/<backup name>.age    a pg_dump archive
manifests/<backup name>.age   the media files of that backup; written last, so it marks completion
media/<xx>/<file name>.age    one copy of each media file, shared by all backups
erasures/<user id>            an empty file for each erased user; never pruned
"""

import os
import re
import shutil
from datetime import UTC, datetime
from pathlib import Path
from typing import IO

from django.conf import settings
from django.core.files.storage import FileSystemStorage, Storage
from storages.backends.s3 import S3Storage

from kitproof.core.limits import MEGABYTE
from kitproof.operations.backups.errors import BackupError

DATABASE_DIRECTORY = "database"
ERASURE_DIRECTORY = "erasures"
MANIFEST_DIRECTORY = "manifests"
MEDIA_DIRECTORY = "media"
BACKUP_NAME_FORMAT = "%Y%m%dT%H%M%S.%fZ"
BACKUP_NAME_PATTERN = re.compile(r"\d{8}T\d{6}\.\d{6}Z")


class AtomicFileSystemStorage(FileSystemStorage):
    """Behaves as S3 does: a file is complete or absent, and an absent directory is empty."""

    def _save(self, name: str, content: IO[bytes]) -> str:
        path = Path(self.path(name))
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_suffix(".partial")
        try:
            with partial_path.open("wb") as partial_file:
                shutil.copyfileobj(content, partial_file)
                partial_file.flush()
                os.fsync(partial_file)
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
        return name

    def listdir(self, path: str) -> tuple[list[str], list[str]]:
        return super().listdir(path) if self.exists(path) else ([], [])


def is_backup_configured() -> bool:
    return bool(settings.BACKUP_PUBLIC_KEYS)


def get_backup_storage() -> Storage:
    if not is_backup_configured():
        raise BackupError("Set BACKUP_PUBLIC_KEYS, and BACKUP_S3_BUCKET or BACKUP_DIRECTORY.")
    if not settings.BACKUP_S3_BUCKET:
        return AtomicFileSystemStorage(settings.BACKUP_DIRECTORY, allow_overwrite=True)
    # Without max_memory_size, a download is held in memory whole.
    storage: Storage = S3Storage(
        **settings.BACKUP_S3_OPTIONS, bucket_name=settings.BACKUP_S3_BUCKET, max_memory_size=8 * MEGABYTE
    )
    return storage


def format_backup_name(started_at: datetime) -> str:
    return started_at.astimezone(UTC).strftime(BACKUP_NAME_FORMAT)


def parse_backup_name(backup_name: str) -> datetime:
    return datetime.strptime(backup_name, BACKUP_NAME_FORMAT).replace(tzinfo=UTC)


def get_dump_path(backup_name: str) -> str:
    return f"{DATABASE_DIRECTORY}/{backup_name}.age"


def get_manifest_path(backup_name: str) -> str:
    return f"{MANIFEST_DIRECTORY}/{backup_name}.age"


def list_backup_names(storage: Storage) -> list[str]:
    """Return the names of the complete backups, oldest first."""
    _, file_names = storage.listdir(MANIFEST_DIRECTORY)
    return sorted(filter(BACKUP_NAME_PATTERN.fullmatch, (name.removesuffix(".age") for name in file_names)))
