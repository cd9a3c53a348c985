from contextlib import suppress

from celery import shared_task
from celery.schedules import crontab

from kitproof.core.errors import ConflictError, NotFoundError
from kitproof.hr.models import HrConnection
from kitproof.hr.synchronisation import synchronise_shifts
from kitproof.infrastructure.celery_tasks import enqueue_task, schedule_task


@shared_task
def synchronise_connection(connection_id: str) -> None:
    if connection := HrConnection.unscoped.filter(pk=connection_id).first():
        # An Admin may sync, replace or delete the connection during the read.
        with suppress(ConflictError, NotFoundError):
            synchronise_shifts(actor=None, connection=connection)


@schedule_task(crontab(minute=7))
def enqueue_hourly_syncs() -> None:
    for connection_id in HrConnection.unscoped.filter(is_hourly=True).values_list("id", flat=True):
        enqueue_task(synchronise_connection, str(connection_id))
