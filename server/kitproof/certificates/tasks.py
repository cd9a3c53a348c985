from datetime import timedelta

from kitproof.certificates.blocks import apply_due_blocks
from kitproof.infrastructure.celery_tasks import schedule_task


@schedule_task(timedelta(seconds=15))
def scan_due_blocks() -> None:
    apply_due_blocks()
