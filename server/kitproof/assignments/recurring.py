"""Keeps one open recurring assignment, due at `next_due_at`, for each asset that is not blocked."""

from collections.abc import Sequence
from datetime import datetime

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.assignments import messages
from kitproof.assignments.lifecycle import (
    cancel_assignments,
    change_assignees,
    change_due_times,
    compute_remind_at,
)
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import UNASSIGNED, Assignee, get_previous_assignees, load_open_assignments
from kitproof.checklists.models import Template
from kitproof.writes.transaction import Write


def reconcile_assignments(write: Write, assets: Sequence[Asset], *, is_routine: bool = False) -> None:
    """Make the open assignments agree with `assets`, with no query per asset.

    Set `is_routine` after a passed inspection. Its assignee expects the next assignment, and is notified
    of it only if it is due too soon to get a reminder.
    """
    assignments = load_open_assignments(assets)
    cancel_assignments(
        write, [assignment for assignment in assignments if is_obsolete(assignment, write.now)]
    )
    open_assignments = [assignment for assignment in assignments if assignment.is_open]
    write.update_rows((assignment, {"site_id": assignment.asset.site_id}) for assignment in open_assignments)

    recurring_assignments = [assignment for assignment in open_assignments if assignment.is_recurring]
    rescheduled = change_due_times(write, {row: row.asset.next_due_at for row in recurring_assignments})
    reassigned = assign_to_responsible_teams(write, recurring_assignments)
    scheduled_asset_ids = {assignment.asset_id for assignment in recurring_assignments}
    created = create_recurring_assignments(
        write,
        [
            asset
            for asset in assets
            if asset.id not in scheduled_asset_ids and not is_asset_blocked(asset, at=write.now)
        ],
    )

    if is_routine:
        messages.notify_assignees(write, exclude_reminded([*created, *rescheduled]), messages.RECURRED)
    else:
        messages.notify_assignees(write, [*created, *reassigned], messages.ASSIGNED)
        messages.notify_assignees(write, exclude_reminded(rescheduled), messages.RESCHEDULED)


def is_obsolete(assignment: Assignment, now: datetime) -> bool:
    asset = assignment.asset
    if assignment.is_recurring:
        return is_asset_blocked(asset, at=now) or assignment.template_id != asset.template_id
    return asset.archived_at is not None


def exclude_reminded(assignments: Sequence[Assignment]) -> list[Assignment]:
    return [assignment for assignment in assignments if assignment.remind_at is None]


def assign_to_responsible_teams(write: Write, assignments: Sequence[Assignment]) -> list[Assignment]:
    assignees = {
        assignment: Assignee(team_id=assignment.asset.responsible_team_id)
        for assignment in assignments
        if assignment.asset.responsible_team_id
        and not (assignment.is_manually_assigned or assignment.started_at)
    }
    return change_assignees(write, assignees)


def create_recurring_assignments(write: Write, assets: Sequence[Asset]) -> list[Assignment]:
    templates = Template.get_organisation_rows(write.organisation_id)
    template_versions = dict(
        templates.filter(pk__in={asset.template_id for asset in assets}).values_list("id", "version")
    )
    previous_assignees = get_previous_assignees(
        [asset for asset in assets if asset.responsible_team_id is None]
    )
    assignments = []
    for asset in assets:
        previous_assignee = previous_assignees.get(asset.id, UNASSIGNED)
        assignments.append(
            Assignment(
                organisation_id=write.organisation_id,
                asset=asset,
                site_id=asset.site_id,
                template_id=asset.template_id,
                template_version=template_versions[asset.template_id],
                assignee_user_id=previous_assignee.user_id,
                team_id=asset.responsible_team_id or previous_assignee.team_id,
                due_at=asset.next_due_at,
                remind_at=compute_remind_at(asset.next_due_at, write.now),
                is_recurring=True,
                created_at=write.now,
            )
        )
    write.create_rows(assignments)
    return assignments
