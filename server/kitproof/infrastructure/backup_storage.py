import os
import shutil
from pathlib import Path
from typing import IO

from django.conf import settings
from django.core.files.storage import FileSystemStorage, Storage
from storages.utils import safe_join

from kitproof.core.limits import MEGABYTE
from kitproof.infrastructure.s3 import create_s3_storage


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


def get_backup_storage(directory: str = "") -> Storage:
    """Return the backup storage, or the part of it under `directory`."""
    if not is_backup_configured():
        raise OSError("Set BACKUP_PUBLIC_KEYS, and BACKUP_S3_BUCKET or BACKUP_DIRECTORY.")
    if not settings.BACKUP_S3_BUCKET:
        return AtomicFileSystemStorage(Path(settings.BACKUP_DIRECTORY, directory), allow_overwrite=True)
    options = {
        "bucket_name": settings.BACKUP_S3_BUCKET,
        "location": safe_join(settings.BACKUP_S3_OPTIONS["location"], directory),
        # Without this limit, a download is held in memory whole.
        "max_memory_size": 8 * MEGABYTE,
    }
    storage: Storage = create_s3_storage(settings.BACKUP_S3_OPTIONS | options)
    return storage
