"""What Admins are told about the backups."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from kitproof.accounts.models import Organisation, User
from kitproof.infrastructure.backup_storage import is_backup_configured
from kitproof.operations.backups.schedule import fail_interrupted_runs, get_previous_nightly_time
from kitproof.operations.ledger.recording import is_ledger_late
from kitproof.operations.models import BackupRun, BackupRunStatus, RestoreNotice
from kitproof.operations.restore_notices import list_recent_notices

LATE_AFTER = timedelta(hours=30)
RECENT_RUN_COUNT = 7


class BackupState(models.TextChoices):
    NOT_CONFIGURED = "not_configured"
    AWAITING_FIRST = "awaiting_first"
    CURRENT = "current"
    MEDIA_DAMAGED = "media_damaged"
    INCOMPLETE = "incomplete"
    LEDGER_LATE = "ledger_late"
    FAILED = "failed"
    LATE = "late"


@dataclass(frozen=True)
class BackupStatus:
    state: BackupState
    last_success_at: datetime | None
    next_backup_at: datetime | None
    recent_runs: list[BackupRun]
    restores: list[RestoreNotice]


def get_backup_status(admin: User) -> BackupStatus:
    fail_interrupted_runs()
    last_success = BackupRun.objects.filter(status=BackupRunStatus.SUCCEEDED).first()
    return BackupStatus(
        state=get_backup_state(admin.organisation, last_success),
        last_success_at=last_success.started_at if last_success else None,
        next_backup_at=get_previous_nightly_time() + timedelta(days=1) if is_backup_configured() else None,
        recent_runs=list(BackupRun.objects.all()[:RECENT_RUN_COUNT]),
        restores=list_recent_notices(admin.organisation_id),
    )


def get_backup_state(organisation: Organisation, last_success: BackupRun | None) -> BackupState:
    if not is_backup_configured():
        return BackupState.NOT_CONFIGURED
    unprotected_since = last_success.started_at if last_success else organisation.created_at
    if unprotected_since < timezone.now() - LATE_AFTER:
        return BackupState.LATE
    if BackupRun.objects.filter(status=BackupRunStatus.FAILED, started_at__gte=unprotected_since).exists():
        return BackupState.FAILED
    if last_success is None:
        return BackupState.AWAITING_FIRST
    if is_ledger_late(organisation.id):
        return BackupState.LEDGER_LATE
    if last_success.missing_file_count:
        return BackupState.INCOMPLETE
    return BackupState.MEDIA_DAMAGED if last_success.damaged_file_count else BackupState.CURRENT
