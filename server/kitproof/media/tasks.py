from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.media.flags import mark_missing_media


@schedule_task(timedelta(minutes=10))
def scan_missing_media() -> None:
    mark_missing_media()
