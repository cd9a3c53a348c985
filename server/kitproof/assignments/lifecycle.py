"""State transitions of assignments that were read under the lock."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assignments.models import UNDATED_DUE_AT, Assignment, AssignmentStatus
from kitproof.assignments.selectors import Assignee, get_assignee
from kitproof.assignments.summaries import refresh_one_off_summaries
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.writes.transaction import Write

REMINDER_LEAD_TIME = timedelta(hours=24)


def compute_remind_at(due_at: datetime, now: datetime) -> datetime | None:
    # In a zone with daylight saving, the subtraction would count wall-clock hours.
    remind_at = due_at.astimezone(UTC) - REMINDER_LEAD_TIME
    return remind_at if remind_at > now else None


def build_missed_values(
    assignment: Assignment, now: datetime, new_due_at: datetime | None = None
) -> dict[str, Any]:
    """Return the values that keep a change to `assignment` from altering the figures of a past period."""
    if assignment.missed_at or min(assignment.due_at, new_due_at or now) >= now:
        return {}
    return {
        # A `new_due_at` in the past makes the assignment overdue from `now`.
        "missed_at": min(assignment.due_at, now),
        "missed_site_id": assignment.site_id,
        "missed_user_id": assignment.assignee_user_id,
        "missed_team_id": assignment.team_id,
    }


def change_due_times(write: Write, due_times: dict[Assignment, datetime]) -> list[Assignment]:
    """Return the assignments whose due time changed."""
    updates: dict[Assignment, dict[str, Any]] = {}
    for assignment, due_at in due_times.items():
        if due_at == assignment.due_at:
            continue
        updates[assignment] = {
            "due_at": due_at,
            "remind_at": compute_remind_at(due_at, write.now),
            **build_missed_values(assignment, write.now, due_at),
        }
        if due_at > write.now:
            status = AssignmentStatus.IN_PROGRESS if assignment.started_at else AssignmentStatus.PENDING
            updates[assignment]["status"] = status
    rescheduled = apply_transition(write, updates, action="rescheduled")
    refresh_one_off_summaries(write, rescheduled)
    return rescheduled


def change_assignees(write: Write, assignees: dict[Assignment, Assignee]) -> list[Assignment]:
    """Return the assignments whose assignee changed. The new assignee has not started them."""
    updates = {
        assignment: {
            "assignee_user_id": assignee.user_id,
            "team_id": assignee.team_id,
            **build_unstarted_values(assignment),
            **build_missed_values(assignment, write.now),
        }
        for assignment, assignee in assignees.items()
        if assignee != get_assignee(assignment)
    }
    return apply_transition(write, updates, action="reassigned")


def follow_asset_sites(write: Write, assignments: Sequence[Assignment]) -> None:
    write.update_rows(
        (assignment, {"site_id": assignment.asset.site_id, **build_missed_values(assignment, write.now)})
        for assignment in assignments
        if assignment.site_id != assignment.asset.site_id
    )


def build_unstarted_values(assignment: Assignment) -> dict[str, Any]:
    is_overdue = assignment.status == AssignmentStatus.OVERDUE
    return {
        "started_at": None,
        "started_by_id": None,
        "status": AssignmentStatus.OVERDUE if is_overdue else AssignmentStatus.PENDING,
    }


def cancel_assignments(write: Write, assignments: Sequence[Assignment]) -> None:
    changes = {"status": AssignmentStatus.CANCELLED, "remind_at": None}
    updates = {
        row: {**changes, "due_at": get_final_due_at(row, write.now), **build_missed_values(row, write.now)}
        for row in assignments
    }
    apply_transition(write, updates, action="cancelled")
    refresh_one_off_summaries(write, assignments)


def complete_assignments(
    write: Write,
    assignments: Sequence[Assignment],
    *,
    inspection_id: UUID,
    completed_by: User,
    completed_at: datetime,
    template_version: int,
) -> None:
    changes = {
        "status": AssignmentStatus.DONE,
        "inspection_id": inspection_id,
        "completed_by": completed_by,
        "completed_at": completed_at,
        "template_version": template_version,
        "remind_at": None,
    }
    updates = {row: {**changes, "due_at": get_final_due_at(row, completed_at)} for row in assignments}
    apply_transition(write, updates, action="completed")
    refresh_one_off_summaries(write, assignments)


def get_final_due_at(assignment: Assignment, closed_at: datetime) -> datetime:
    """Closing dates an undated assignment, so that it belongs to a period for performance and retention."""
    return closed_at if assignment.due_at == UNDATED_DUE_AT else assignment.due_at


def apply_transition(
    write: Write, updates: Mapping[Assignment, Mapping[str, Any]], *, action: str
) -> list[Assignment]:
    """Save `updates` and dismiss the notifications that they make obsolete."""
    write.update_rows(updates.items(), action=action)
    dismiss_notifications(write, [assignment.id for assignment in updates])
    return list(updates)
