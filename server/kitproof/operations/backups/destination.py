"""The layout of the backup storage. Every file that is not empty is encrypted with age.

database/<backup name>.age         a pg_dump archive
manifests/<backup name>.age        the media files of that backup; written last, so it marks completion
media/<xx>/<file name>.age         one copy of each media file, shared by all backups
owner/<database id>                an empty file that names the database of those three directories
other-databases/<database id>/     the same three directories for any other database
ledger/<database id>/<organisation id>/<time>.age      see `kitproof.operations.ledger`
audit-chain/                       see `kitproof.verification`
erasures/<user id>                 an empty file for each user erased up to version 1.1.0
"""

import re
from datetime import UTC, datetime

from django.core.files.storage import Storage

DATABASE_DIRECTORY = "database"
ERASURE_DIRECTORY = "erasures"
LEDGER_DIRECTORY = "ledger"
MANIFEST_DIRECTORY = "manifests"
MEDIA_DIRECTORY = "media"
OTHER_DATABASES_DIRECTORY = "other-databases"
OWNER_DIRECTORY = "owner"
BACKUP_NAME_FORMAT = "%Y%m%dT%H%M%S.%fZ"
BACKUP_NAME_PATTERN = re.compile(r"\d{8}T\d{6}\.\d{6}Z")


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
    return list_timestamp_names(storage, MANIFEST_DIRECTORY)


def list_timestamp_names(storage: Storage, directory: str) -> list[str]:
    """Return the stem of each encrypted file in `directory` that has BACKUP_NAME_FORMAT, oldest first."""
    _, file_names = storage.listdir(directory)
    return sorted(filter(BACKUP_NAME_PATTERN.fullmatch, (name.removesuffix(".age") for name in file_names)))
