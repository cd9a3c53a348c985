"""The list of a backup's media files: one `<copy path> <storage name>` line each, grouped by directory."""

import posixpath
from collections.abc import Iterable, Iterator
from hashlib import sha256
from itertools import groupby
from typing import IO, NamedTuple

from django.conf import settings

from kitproof.media.models import Media, get_thumbnail_name
from kitproof.operations.backups.destination import MEDIA_DIRECTORY


class MediaFile(NamedTuple):
    copy_path: str
    storage_name: str

    @property
    def copy_directory(self) -> str:
        return posixpath.dirname(self.copy_path)


def list_media_files() -> Iterator[MediaFile]:
    # With other keys the paths differ, so no backup relies on a copy that only a retired key can read.
    key_digest = sha256(",".join(sorted(settings.BACKUP_PUBLIC_KEYS)).encode()).hexdigest()[:8]
    rows = Media.unscoped.exclude(storage_name="").order_by("id").values_list("id", "storage_name")
    for media_id, storage_name in rows.iterator():
        directory = f"{MEDIA_DIRECTORY}/{media_id.hex[:2]}"
        for name in (storage_name, get_thumbnail_name(storage_name)):
            yield MediaFile(f"{directory}/{key_digest}-{posixpath.basename(name)}.age", name)


def append_to_manifest(manifest: IO[bytes], media_files: Iterable[MediaFile]) -> None:
    manifest.writelines(f"{file.copy_path} {file.storage_name}\n".encode() for file in media_files)


def read_manifest(manifest: IO[bytes]) -> Iterator[tuple[str, list[MediaFile]]]:
    """Yield each copy directory with its files, so that only one directory is in memory at a time."""
    manifest.seek(0)
    media_files = (MediaFile(*line.decode().split()) for line in manifest)
    for directory, directory_files in groupby(media_files, key=lambda file: file.copy_directory):
        yield directory, list(directory_files)
