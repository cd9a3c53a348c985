from contextlib import suppress
from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.errors import BackupInProgressError
from kitproof.operations.backups.schedule import fail_interrupted_runs, is_backup_due
from kitproof.operations.health import store_beat_time
from kitproof.operations.ledger.recording import update_ledger


@schedule_task(timedelta(seconds=15))
def record_beat() -> None:
    store_beat_time()


@schedule_task(timedelta(seconds=15))
def run_due_backup() -> None:
    fail_interrupted_runs()
    if is_backup_due():
        with suppress(BackupInProgressError):
            create_backup()


@schedule_task(timedelta(seconds=15))
def record_ledger() -> None:
    update_ledger()
