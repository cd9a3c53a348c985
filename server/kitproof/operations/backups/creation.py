import logging
from collections import Counter
from tempfile import TemporaryFile

from django.core.files.storage import Storage
from django.utils import timezone

from kitproof.accounts.models import Organisation
from kitproof.infrastructure.backup_storage import is_backup_configured
from kitproof.operations.backups.databases import claim_database_storage
from kitproof.operations.backups.destination import format_backup_name, get_dump_path, get_manifest_path
from kitproof.operations.backups.encryption import save_encrypted
from kitproof.operations.backups.errors import BackupError
from kitproof.operations.backups.manifest import append_to_manifest, list_media_files
from kitproof.operations.backups.media_copies import FileState, copy_media
from kitproof.operations.backups.postgres import export_snapshot, hold_backup_lock, start_dump
from kitproof.operations.backups.pruning import prune_backups
from kitproof.operations.models import BackupRun, BackupRunStatus

logger = logging.getLogger(__name__)


def create_backup() -> BackupRun:
    """Back up the database and the media. Older backups are pruned only after a success."""
    if not is_backup_configured():
        raise BackupError("BACKUP_PUBLIC_KEYS is not set.")
    if not Organisation.unscoped.exists():
        raise BackupError("The database has no organisation, so there is nothing to back up.")
    with hold_backup_lock():
        run = start_run()
        try:
            storage = claim_database_storage()
            state_counts = write_backup(storage, run)
            run.missing_file_count = state_counts[FileState.LOST]
            run.damaged_file_count = state_counts[FileState.DAMAGED]
            run.status = BackupRunStatus.SUCCEEDED
        except BaseException:
            run.status = BackupRunStatus.FAILED
            raise
        finally:
            run.save()
        logger.info("Backup stored.", extra={"fields": {"backup": format_backup_name(run.started_at)}})
        prune_backups(storage)
    return run


def start_run() -> BackupRun:
    # The caller holds the lock, so a run that is still marked as running was interrupted.
    BackupRun.objects.filter(status=BackupRunStatus.RUNNING).update(status=BackupRunStatus.FAILED)
    run = BackupRun.objects.filter(status=BackupRunStatus.QUEUED).first() or BackupRun()
    run.status = BackupRunStatus.RUNNING
    run.started_at = timezone.now()
    run.save()
    return run


def write_backup(storage: Storage, run: BackupRun) -> Counter[FileState]:
    """Return the result of `copy_media`."""
    backup_name = format_backup_name(run.started_at)
    with TemporaryFile() as expected_manifest, TemporaryFile() as manifest:
        with export_snapshot() as snapshot_id, start_dump(snapshot_id) as dump_process:
            assert dump_process.stdout is not None
            save_encrypted(storage, get_dump_path(backup_name), dump_process.stdout)
            append_to_manifest(expected_manifest, list_media_files())
        state_counts = copy_media(
            storage, expected_manifest=expected_manifest, output_manifest=manifest, started_at=run.started_at
        )
        manifest.seek(0)
        save_encrypted(storage, get_manifest_path(backup_name), manifest)
    return state_counts
