from hashlib import sha256
from uuid import UUID

from django.core.files.storage import Storage

from kitproof.media.models import Media, get_thumbnail_name


def load_stored_hashes(copy_directory: str) -> dict[str, str]:
    """Return the SHA-256, by storage name, of each file whose copy belongs in `copy_directory`."""
    id_prefix = copy_directory.rpartition("/")[2]
    id_range = (UUID(id_prefix.ljust(32, "0")), UUID(id_prefix.ljust(32, "f")))
    uploads = Media.unscoped.filter(id__range=id_range).exclude(storage_name="")
    hashes: dict[str, str] = {}
    for name, file_hash, thumbnail_hash in uploads.values_list("storage_name", "sha256", "thumbnail_sha256"):
        hashes |= {name: file_hash, get_thumbnail_name(name): thumbnail_hash}
    return hashes


def read_content(storage: Storage, name: str) -> bytes:
    """Return the content of the file `name`, which is empty if the file does not exist."""
    try:
        with storage.open(name) as stored_file:
            return bytes(stored_file.read())
    except FileNotFoundError:
        return b""


def is_intact(content: bytes, expected_hash: str) -> bool:
    """`expected_hash` is empty for a thumbnail stored up to version 1.1.0, which only must not be empty."""
    return sha256(content).hexdigest() == expected_hash if expected_hash else bool(content)
