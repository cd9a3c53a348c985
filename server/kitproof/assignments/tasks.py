from datetime import timedelta

from kitproof.assignments.deactivation import unassign_inactive_users
from kitproof.assignments.reminders import send_due_reminders
from kitproof.infrastructure.celery_tasks import schedule_task


@schedule_task(timedelta(seconds=15))
def scan_due_assignments() -> None:
    send_due_reminders()


@schedule_task(timedelta(minutes=1))
def scan_inactive_assignees() -> None:
    """For a deactivation that a restore has replayed, or that was made before version 1.2.0."""
    unassign_inactive_users()
