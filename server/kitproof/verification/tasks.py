from uuid import UUID

from celery import shared_task
from celery.schedules import crontab

from kitproof.accounts.models import Organisation
from kitproof.infrastructure.celery_tasks import enqueue_task, schedule_task
from kitproof.verification.nightly import run_nightly_verification


@schedule_task(crontab(hour=5, minute=0))
def start_nightly_verifications() -> None:
    """One task per organisation, so that a failure in one does not stop the others."""
    for organisation_id in Organisation.unscoped.values_list("id", flat=True):
        enqueue_task(run_verification, str(organisation_id))


@shared_task
def run_verification(organisation_id: str) -> None:
    run_nightly_verification(UUID(organisation_id))
