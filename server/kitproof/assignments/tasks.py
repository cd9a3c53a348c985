from datetime import timedelta

from kitproof.assignments.reminders import send_due_reminders
from kitproof.infrastructure.celery_tasks import schedule_task


@schedule_task(timedelta(seconds=15))
def scan_due_assignments() -> None:
    send_due_reminders()
