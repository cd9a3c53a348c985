"""Streaming age encryption to and from the backup storage."""

from dataclasses import dataclass
from hashlib import file_digest
from io import BufferedRandom, BytesIO
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO, cast

import pyrage
from django.conf import settings
from django.core.files.storage import Storage

from kitproof.core.limits import MEGABYTE
from kitproof.operations.backups.errors import BackupError


def parse_public_keys() -> list[pyrage.x25519.Recipient]:
    try:
        return [pyrage.x25519.Recipient.from_str(key.strip()) for key in settings.BACKUP_PUBLIC_KEYS]
    except pyrage.RecipientError as error:
        raise BackupError("BACKUP_PUBLIC_KEYS must hold age public keys (age1...).") from error


def read_private_keys(key_path: Path) -> list[pyrage.x25519.Identity]:
    lines = [line.strip() for line in key_path.read_text().splitlines()]
    try:
        return [pyrage.x25519.Identity.from_str(line) for line in lines if line and not line.startswith("#")]
    except pyrage.IdentityError as error:
        raise BackupError(f"{key_path} must hold age private keys (AGE-SECRET-KEY-1...).") from error


def create_output_file() -> BufferedRandom:
    """Return a temporary file for pyrage to write to.

    pyrage ignores an error, such as a full disk, in its final write. With a large buffer, that write
    reaches the disk only in the caller's next `seek`, which raises the error.
    """
    return cast("BufferedRandom", TemporaryFile(buffering=MEGABYTE))


def save_encrypted(storage: Storage, path: str, plaintext: IO[bytes]) -> str:
    """Store `plaintext` encrypted at `path`, and return the SHA-256 of the stored bytes."""
    with create_output_file() as ciphertext:
        try:
            pyrage.encrypt_io(plaintext, ciphertext, parse_public_keys())
        except pyrage.EncryptError as error:
            raise BackupError(f"Cannot encrypt {path}: {error}") from error
        ciphertext.seek(0)
        ciphertext_hash = file_digest(ciphertext, "sha256").hexdigest()
        ciphertext.seek(0)
        storage.save(path, ciphertext)
    return ciphertext_hash


@dataclass(frozen=True)
class BackupReader:
    storage: Storage
    private_keys: list[pyrage.x25519.Identity]

    def decrypt_file(self, path: str, output: IO[bytes]) -> None:
        try:
            with self.storage.open(path) as ciphertext:
                pyrage.decrypt_io(ciphertext, output, self.private_keys)
        except (pyrage.DecryptError, OSError) as error:
            raise BackupError(f"Cannot decrypt {path}: {error}") from error

    def decrypt_content(self, path: str) -> bytes:
        content = BytesIO()
        self.decrypt_file(path, content)
        return content.getvalue()
