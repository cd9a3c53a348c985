"""No open assignment stays with a deactivated user."""

from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assignments import messages
from kitproof.assignments.lifecycle import change_assignees
from kitproof.assignments.models import OPEN_STATUSES, Assignment
from kitproof.assignments.selectors import Assignee, get_open_assignments
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write


def unassign_user(write: Write, user: User) -> None:
    assignments = get_open_assignments(user.organisation_id).filter(assignee_user=user)
    reset_assignees(write, list(assignments.select_related("asset")))


def unassign_inactive_users() -> None:
    assignments = Assignment.unscoped.filter(status__in=OPEN_STATUSES, assignee_user__is_active=False)
    process_in_batches(assignments.select_related("asset"), reset_assignees)


def reset_assignees(write: Write, assignments: Sequence[Assignment]) -> None:
    """Pass each assignment to the team of its schedule or asset, or leave it unassigned."""
    assignees = {assignment: Assignee(team_id=find_default_team_id(assignment)) for assignment in assignments}
    reassigned = change_assignees(write, assignees)
    write.update_rows((assignment, {"is_manually_assigned": False}) for assignment in reassigned)
    messages.notify_assignees(write, reassigned, messages.ASSIGNED)


def find_default_team_id(assignment: Assignment) -> UUID | None:
    for schedule in assignment.asset.schedule_summaries:
        if schedule["id"] == str(assignment.schedule_id) and schedule["teamId"]:
            return UUID(schedule["teamId"])
    return assignment.asset.responsible_team_id
