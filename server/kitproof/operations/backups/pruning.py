from datetime import timedelta
from pathlib import PurePosixPath

from django.conf import settings
from django.core.files.storage import Storage
from django.utils import timezone

from kitproof.operations.backups.destination import (
    BACKUP_NAME_PATTERN,
    DATABASE_DIRECTORY,
    get_manifest_path,
    list_backup_names,
    parse_backup_name,
)
from kitproof.operations.ledger.recording import prune_ledger
from kitproof.operations.models import BackupRun, UnreferencedCopy

# After an outage longer than the retention period, the first new backup must not evict all others.
MIN_RETAINED_BACKUP_COUNT = 3


def prune_backups(storage: Storage) -> None:
    """Delete expired backups, the dumps of failed runs, and the other files that no backup needs."""
    cutoff = timezone.now() - timedelta(days=settings.BACKUP_RETENTION_DAYS)
    for backup_name in list_backup_names(storage)[:-MIN_RETAINED_BACKUP_COUNT]:
        if parse_backup_name(backup_name) < cutoff:
            storage.delete(get_manifest_path(backup_name))

    retained_names = list_backup_names(storage)
    for file_name in storage.listdir(DATABASE_DIRECTORY)[1]:
        backup_name = PurePosixPath(file_name).stem
        if BACKUP_NAME_PATTERN.fullmatch(backup_name) and backup_name not in retained_names:
            storage.delete(f"{DATABASE_DIRECTORY}/{file_name}")

    oldest_started_at = parse_backup_name(retained_names[0])
    expired_copies = UnreferencedCopy.objects.filter(unreferenced_at__lte=oldest_started_at)
    for copy in expired_copies.iterator():
        storage.delete(copy.name)
    expired_copies.delete()
    prune_ledger(oldest_backup_started_at=oldest_started_at)
    BackupRun.objects.filter(started_at__lt=min(cutoff, oldest_started_at)).delete()
