from uuid import UUID

from celery import shared_task
from celery.schedules import crontab

from kitproof.accounts.models import Organisation
from kitproof.infrastructure.celery_tasks import enqueue_task, schedule_task
from kitproof.privacy.data_requests import send_deadline_reminders
from kitproof.privacy.retention.purge import purge_organisation


@schedule_task(crontab(hour=4, minute=0))
def start_nightly_purges() -> None:
    """One task per organisation, so that a failure in one does not stop the others."""
    for organisation_id in Organisation.unscoped.values_list("id", flat=True):
        enqueue_task(run_purge, str(organisation_id))


@shared_task
def run_purge(organisation_id: str) -> None:
    purge_organisation(UUID(organisation_id))


@schedule_task(crontab(hour=9, minute=0))
def scan_data_request_deadlines() -> None:
    send_deadline_reminders()
