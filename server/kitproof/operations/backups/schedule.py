"""When a backup is due, and when an Admin may ask for one."""

from datetime import datetime, timedelta
from itertools import takewhile

from django.db import transaction
from django.utils import timezone

from kitproof.accounts.models import Organisation, User
from kitproof.core.errors import ConflictError
from kitproof.infrastructure.backup_storage import is_backup_configured
from kitproof.operations.backups.postgres import try_backup_lock_in_transaction
from kitproof.operations.models import BackupRun, BackupRunStatus
from kitproof.writes.transaction import begin_write

NIGHTLY_HOUR_UTC = 2
# The delay after one failure, after two in a row, and so on.
RETRY_DELAYS = [timedelta(minutes=minute_count) for minute_count in (1, 2, 4, 8, 16, 32, 60)]
# A backup covers every organisation, so the Admin of one must not be able to run it continuously.
MIN_REQUEST_INTERVAL = timedelta(minutes=15)


def get_previous_nightly_time() -> datetime:
    now = timezone.now()
    nightly_time = now.replace(hour=NIGHTLY_HOUR_UTC, minute=0, second=0, microsecond=0)
    return nightly_time if nightly_time <= now else nightly_time - timedelta(days=1)


def fail_interrupted_runs() -> None:
    """A backup holds the lock for as long as it runs, so a running row without the lock was interrupted."""
    running_runs = BackupRun.objects.filter(status=BackupRunStatus.RUNNING)
    if running_runs.exists():
        with transaction.atomic():
            if try_backup_lock_in_transaction():
                running_runs.update(status=BackupRunStatus.FAILED)


def is_backup_due() -> bool:
    if not (is_backup_configured() and Organisation.unscoped.exists()):
        return False
    recent_runs = list(BackupRun.objects.all()[: len(RETRY_DELAYS)])
    if not recent_runs or BackupRun.objects.filter(status=BackupRunStatus.QUEUED).exists():
        return True
    last_run = recent_runs[0]
    if failed_runs := list(takewhile(lambda run: run.status == BackupRunStatus.FAILED, recent_runs)):
        return last_run.started_at <= timezone.now() - RETRY_DELAYS[len(failed_runs) - 1]
    return last_run.status == BackupRunStatus.SUCCEEDED and last_run.started_at < get_previous_nightly_time()


def request_backup(*, actor: User) -> BackupRun:
    """Queue a backup, or return the one that is already queued or running."""
    if not is_backup_configured():
        raise ConflictError("backup_not_configured", "BACKUP_PUBLIC_KEYS is not set.")
    fail_interrupted_runs()
    with begin_write(actor) as write:
        last_run = BackupRun.objects.first()
        if last_run and last_run.status in (BackupRunStatus.QUEUED, BackupRunStatus.RUNNING):
            return last_run
        if last_run and is_recent_success(last_run):
            message = f"The last backup started less than {MIN_REQUEST_INTERVAL} ago."
            raise ConflictError("backup_too_recent", message)
        write.audit_action(actor.organisation, "backup_requested")
        return BackupRun.objects.create()


def is_recent_success(run: BackupRun) -> bool:
    return run.status == BackupRunStatus.SUCCEEDED and run.started_at > timezone.now() - MIN_REQUEST_INTERVAL
