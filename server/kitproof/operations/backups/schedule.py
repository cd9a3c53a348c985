"""When a backup is due, and what Admins are told about it."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from kitproof.accounts.models import Organisation, User
from kitproof.core.errors import ConflictError
from kitproof.infrastructure.backup_storage import is_backup_configured
from kitproof.operations.models import BackupRun, BackupRunStatus
from kitproof.writes.transaction import begin_write

NIGHTLY_HOUR_UTC = 2
LATE_AFTER = timedelta(hours=30)
RETRY_INTERVAL = timedelta(hours=1)
# A backup covers every organisation, so the Admin of one must not be able to run it continuously.
MIN_REQUEST_INTERVAL = timedelta(minutes=15)
RECENT_RUN_COUNT = 7


class BackupState(models.TextChoices):
    NOT_CONFIGURED = "not_configured"
    AWAITING_FIRST = "awaiting_first"
    CURRENT = "current"
    INCOMPLETE = "incomplete"
    LATE = "late"


@dataclass(frozen=True)
class BackupStatus:
    state: BackupState
    last_success_at: datetime | None
    next_backup_at: datetime | None
    recent_runs: list[BackupRun]


def get_previous_nightly_time() -> datetime:
    now = timezone.now()
    nightly_time = now.replace(hour=NIGHTLY_HOUR_UTC, minute=0, second=0, microsecond=0)
    return nightly_time if nightly_time <= now else nightly_time - timedelta(days=1)


def is_backup_due() -> bool:
    if not is_backup_configured():
        return False
    last_run = BackupRun.objects.first()
    if last_run is None or BackupRun.objects.filter(status=BackupRunStatus.QUEUED).exists():
        return True
    if last_run.status == BackupRunStatus.SUCCEEDED:
        return last_run.started_at < get_previous_nightly_time()
    return last_run.started_at <= timezone.now() - RETRY_INTERVAL


def request_backup(*, actor: User) -> BackupRun:
    """Queue a backup, or return the one that is already queued or running."""
    if not is_backup_configured():
        raise ConflictError("backup_not_configured", "BACKUP_PUBLIC_KEYS is not set.")
    with begin_write(actor) as write:
        last_run = BackupRun.objects.first()
        if last_run and last_run.status in (BackupRunStatus.QUEUED, BackupRunStatus.RUNNING):
            return last_run
        if last_run and last_run.started_at > write.now - MIN_REQUEST_INTERVAL:
            message = f"The last backup started less than {MIN_REQUEST_INTERVAL} ago."
            raise ConflictError("backup_too_recent", message)
        write.audit_action(actor.organisation, "backup_requested")
        return BackupRun.objects.create()


def get_backup_status(organisation: Organisation) -> BackupStatus:
    last_success = BackupRun.objects.filter(status=BackupRunStatus.SUCCEEDED).first()
    return BackupStatus(
        state=get_backup_state(organisation, last_success),
        last_success_at=last_success.started_at if last_success else None,
        next_backup_at=get_previous_nightly_time() + timedelta(days=1) if is_backup_configured() else None,
        recent_runs=list(BackupRun.objects.all()[:RECENT_RUN_COUNT]),
    )


def get_backup_state(organisation: Organisation, last_success: BackupRun | None) -> BackupState:
    if not is_backup_configured():
        return BackupState.NOT_CONFIGURED
    unprotected_since = last_success.started_at if last_success else organisation.created_at
    if unprotected_since < timezone.now() - LATE_AFTER:
        return BackupState.LATE
    if last_success is None:
        return BackupState.AWAITING_FIRST
    return BackupState.INCOMPLETE if last_success.missing_file_count else BackupState.CURRENT
