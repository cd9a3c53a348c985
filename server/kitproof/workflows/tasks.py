from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.workflows.obsolete_notifications import dismiss_obsolete_notifications


@schedule_task(timedelta(minutes=1))
def scan_obsolete_notifications() -> None:
    dismiss_obsolete_notifications()
