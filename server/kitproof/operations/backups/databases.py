"""Keeps apart the backups of different databases that use one backup storage."""

from typing import NamedTuple

from django.core.files.base import ContentFile
from django.core.files.storage import Storage

from kitproof.accounts.models import Organisation
from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.operations.backups.destination import (
    OTHER_DATABASES_DIRECTORY,
    OWNER_DIRECTORY,
    format_backup_name,
    list_backup_names,
)
from kitproof.operations.backups.errors import BackupError
from kitproof.operations.models import BackupRun


class StoredBackup(NamedTuple):
    name: str
    # The argument of `get_backup_storage` that gives the storage of this backup.
    directory: str
    # None while only versions up to 1.1.0, which recorded no owner, have written to the top level.
    database_id: str | None


def get_database_id() -> str:
    """Return the id of the first organisation. It is never deleted, and a restore keeps it."""
    return str(Organisation.unscoped.earliest("created_at", "id").id)


def claim_database_storage() -> Storage:
    """Return the part of the backup storage in which this database writes and prunes its backups."""
    database_id = get_database_id()
    root_storage = get_backup_storage()
    separate_storage = get_backup_storage(f"{OTHER_DATABASES_DIRECTORY}/{database_id}")
    owner_id = read_owner_id(root_storage)
    if owner_id == database_id:
        return root_storage
    if owner_id or list_backup_names(separate_storage) or has_unknown_backup(root_storage):
        return separate_storage
    root_storage.save(f"{OWNER_DIRECTORY}/{database_id}", ContentFile(b""))
    return root_storage


def read_owner_id(root_storage: Storage) -> str | None:
    _, file_names = root_storage.listdir(OWNER_DIRECTORY)
    return min(file_names, default=None)


def has_unknown_backup(storage: Storage) -> bool:
    """Return whether `storage` holds a backup for which this database has no `BackupRun`."""
    own_names = {format_backup_name(run.started_at) for run in BackupRun.objects.all()}
    return not own_names.issuperset(list_backup_names(storage))


def list_stored_backups() -> list[StoredBackup]:
    """Return the complete backups of every database, oldest first."""
    root_storage = get_backup_storage()
    other_ids, _ = root_storage.listdir(OTHER_DATABASES_DIRECTORY)
    database_ids_by_directory = {"": read_owner_id(root_storage)} | {
        f"{OTHER_DATABASES_DIRECTORY}/{database_id}": database_id for database_id in other_ids
    }
    return sorted(
        StoredBackup(name, directory, database_id)
        for directory, database_id in database_ids_by_directory.items()
        for name in list_backup_names(get_backup_storage(directory))
    )


def are_from_one_database(backups: list[StoredBackup]) -> bool:
    """Each backup without a `database_id` may be of a different database."""
    return len({backup.database_id or backup.name for backup in backups}) <= 1


def select_backup(requested_name: str | None) -> StoredBackup:
    """Return the backup `requested_name`, or by default the newest if that is not ambiguous."""
    backups = list_stored_backups()
    if not backups:
        raise BackupError("The backup storage holds no complete backup.")
    if not (requested_name or are_from_one_database(backups)):
        raise BackupError("The backups may be of different databases. Name one from list_backups.")
    matching_backups = [backup for backup in backups if requested_name in (None, backup.name)]
    if not matching_backups:
        raise BackupError(f"No complete backup has the name {requested_name}; see list_backups.")
    return matching_backups[-1]
