from datetime import timedelta

from kitproof.expiries.reminders import send_expiry_reminders
from kitproof.infrastructure.celery_tasks import schedule_task


@schedule_task(timedelta(minutes=5))
def scan_expiries() -> None:
    send_expiry_reminders()
