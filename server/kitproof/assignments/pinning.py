"""Starting an assignment pins its template version for the user who started it.

A device can send either request late, so neither is refused because of the assignment's state.
"""

from datetime import datetime

from kitproof.accounts.models import User
from kitproof.assignments.lifecycle import build_unstarted_values
from kitproof.assignments.models import Assignment, AssignmentStatus
from kitproof.checklists.selectors import get_template_version
from kitproof.writes.transaction import begin_write


def start_assignment(
    *,
    actor: User,
    assignment: Assignment,
    template_version: int | None = None,
    started_at: datetime | None = None,
) -> Assignment:
    """An assignment that is already started or closed is returned unchanged."""
    with begin_write(actor) as write:
        assignment = write.reload_row(assignment)
        if assignment.started_at or not assignment.is_open:
            return assignment
        pinned_version = get_template_version(
            assignment.template, template_version or assignment.template.version
        )
        is_overdue = assignment.status == AssignmentStatus.OVERDUE
        return write.update_row(
            assignment,
            action="started",
            status=AssignmentStatus.OVERDUE if is_overdue else AssignmentStatus.IN_PROGRESS,
            template_version=pinned_version.version,
            started_at=min(started_at or write.now, write.now),
            started_by=actor,
        )


def release_assignment(*, actor: User, assignment: Assignment) -> Assignment:
    """Undo the start by `actor`. An assignment that is closed or that `actor` did not start is unchanged."""
    with begin_write(actor) as write:
        assignment = write.reload_row(assignment)
        if assignment.started_by_id != actor.id or not assignment.is_open:
            return assignment
        return write.update_row(
            assignment,
            action="released",
            template_version=assignment.template.version,
            **build_unstarted_values(assignment),
        )
