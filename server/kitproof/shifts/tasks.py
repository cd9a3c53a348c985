from datetime import timedelta

from django.utils import timezone

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.shifts.models import Shift
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write


@schedule_task(timedelta(hours=1))
def delete_shifts_of_inactive_users() -> None:
    """For a deactivation that a restore has replayed, or that was made before version 1.2.0."""
    shifts = Shift.unscoped.filter(user__is_active=False, start__gt=timezone.now())
    process_in_batches(shifts, Write.delete_rows)
