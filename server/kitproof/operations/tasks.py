from contextlib import suppress
from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.erasure_ledger import update_erasure_ledger
from kitproof.operations.backups.errors import BackupInProgressError
from kitproof.operations.backups.schedule import is_backup_due
from kitproof.operations.health import store_beat_time


@schedule_task(timedelta(seconds=15))
def record_beat() -> None:
    store_beat_time()


@schedule_task(timedelta(seconds=15))
def run_due_backup() -> None:
    if is_backup_due():
        with suppress(BackupInProgressError):
            create_backup()


@schedule_task(timedelta(minutes=1))
def record_erasures() -> None:
    update_erasure_ledger()
