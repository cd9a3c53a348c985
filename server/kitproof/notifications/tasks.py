from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.notifications.digests import send_due_digests
from kitproof.notifications.inbox import delete_expired_notifications


@schedule_task(timedelta(minutes=1))
def scan_pending_emails() -> None:
    send_due_digests()


@schedule_task(timedelta(hours=1))
def scan_expired_notifications() -> None:
    delete_expired_notifications()
