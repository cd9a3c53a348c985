"""The list of a backup's media files: one `<media id> <storage name>` line each, in order of id."""

from collections.abc import Iterable, Iterator
from itertools import groupby
from pathlib import PurePosixPath
from typing import IO, NamedTuple

from kitproof.media.models import Media, get_thumbnail_name
from kitproof.operations.backups.destination import MEDIA_DIRECTORY


class MediaFile(NamedTuple):
    media_id: str
    storage_name: str

    @property
    def copy_directory(self) -> str:
        return f"{MEDIA_DIRECTORY}/{self.media_id[:2]}"

    @property
    def copy_path(self) -> str:
        return f"{self.copy_directory}/{PurePosixPath(self.storage_name).name}.age"


def list_media_files() -> Iterator[MediaFile]:
    rows = Media.unscoped.exclude(storage_name="").order_by("id").values_list("id", "storage_name")
    for media_id, storage_name in rows.iterator():
        yield MediaFile(media_id.hex, storage_name)
        yield MediaFile(media_id.hex, get_thumbnail_name(storage_name))


def append_to_manifest(manifest: IO[bytes], media_files: Iterable[MediaFile]) -> None:
    manifest.writelines(f"{file.media_id} {file.storage_name}\n".encode() for file in media_files)


def read_manifest(manifest: IO[bytes]) -> Iterator[tuple[str, list[MediaFile]]]:
    """Yield each copy directory with its files, so that only one directory is in memory at a time."""
    manifest.seek(0)
    media_files = (MediaFile(*line.decode().split()) for line in manifest)
    for directory, directory_files in groupby(media_files, key=lambda file: file.copy_directory):
        yield directory, list(directory_files)
