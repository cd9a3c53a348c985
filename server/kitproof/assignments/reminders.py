"""A reminder and the change that ends its eligibility commit together, so it is sent exactly once."""

from django.utils import timezone

from kitproof.assignments import messages
from kitproof.assignments.models import NOT_YET_OVERDUE_STATUSES, Assignment, AssignmentStatus
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write


def send_due_reminders() -> None:
    now = timezone.now()
    assignments = Assignment.unscoped.order_by("due_at", "id")
    # Overdue first: after a long outage, an assignment that is already overdue is not also "due soon".
    process_in_batches(
        assignments.filter(status__in=NOT_YET_OVERDUE_STATUSES, due_at__lt=now), mark_batch_overdue
    )
    process_in_batches(assignments.filter(remind_at__lte=now), send_due_soon_reminders)


def mark_batch_overdue(write: Write, assignments: list[Assignment]) -> None:
    changes = {"status": AssignmentStatus.OVERDUE, "remind_at": None}
    write.update_rows(((assignment, changes) for assignment in assignments), action="marked_overdue")
    messages.notify_assignees(write, assignments, messages.OVERDUE)


def send_due_soon_reminders(write: Write, assignments: list[Assignment]) -> None:
    write.update_rows((assignment, {"remind_at": None}) for assignment in assignments)
    messages.notify_assignees(write, assignments, messages.DUE_SOON)
