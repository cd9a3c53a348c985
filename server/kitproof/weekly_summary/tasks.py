from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.weekly_summary.delivery import send_weekly_summaries


@schedule_task(timedelta(minutes=5))
def scan_weekly_summaries() -> None:
    send_weekly_summaries()
