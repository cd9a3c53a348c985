"""Reads stored files, and refuses those whose content is not what was uploaded."""

from hashlib import sha256

from django.core.exceptions import SuspiciousOperation

from kitproof.media.images import is_same_picture, recreate_thumbnail
from kitproof.media.models import Media
from kitproof.media.storage import get_media_storage

READER_THREAD_COUNT = 8


class FileChangedError(Exception):
    pass


def read_stored_file(storage_name: str) -> bytes:
    try:
        with get_media_storage().open(storage_name) as stored_file:
            return bytes(stored_file.read())
    except (IsADirectoryError, SuspiciousOperation) as error:
        raise FileNotFoundError(f"{storage_name!r} is not the name of a media file.") from error


def read_verified_file(storage_name: str, expected_sha256: str) -> bytes:
    content = read_stored_file(storage_name)
    if sha256(content).hexdigest() != expected_sha256:
        raise FileChangedError(f"{storage_name} does not have the SHA-256 hash {expected_sha256}.")
    return content


def read_verified_image(media: Media) -> bytes:
    return read_verified_file(media.storage_name, media.sha256)


def read_verified_thumbnail(media: Media) -> bytes:
    if media.thumbnail_sha256:
        return read_verified_file(media.thumbnail_storage_name, media.thumbnail_sha256)
    return recreate_thumbnail(read_verified_image(media))


def verify_stored_files(media: Media) -> None:
    """Raise FileNotFoundError or FileChangedError unless the image and its thumbnail are intact."""
    image = read_verified_image(media)
    if media.thumbnail_sha256:
        read_verified_thumbnail(media)
    elif not is_same_picture(recreate_thumbnail(image), read_stored_file(media.thumbnail_storage_name)):
        raise FileChangedError(f"{media.thumbnail_storage_name} does not show {media.storage_name}.")
