"""Keeps one open assignment for each schedule that is not use-based, unless its asset is blocked."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import ScheduleSummary, is_asset_blocked
from kitproof.assignments import messages
from kitproof.assignments.lifecycle import (
    cancel_assignments,
    change_assignees,
    change_due_times,
    compute_remind_at,
    follow_asset_sites,
)
from kitproof.assignments.models import UNDATED_DUE_AT, Assignment
from kitproof.assignments.selectors import UNASSIGNED, Assignee, get_previous_assignees, load_open_assignments
from kitproof.checklists.models import Template
from kitproof.writes.transaction import Write

# The assignee of a meter schedule is reminded when this fraction of its interval remains.
METER_REMINDER_FRACTION = 0.1


class ExpectedAssignment(NamedTuple):
    """What a schedule requires of its open assignment."""

    asset: Asset
    template_id: UUID
    team_id: UUID | None
    due_at: datetime
    due_reading: float | None
    is_reading_near: bool


def reconcile_assignments(write: Write, assets: Sequence[Asset], *, is_routine: bool = False) -> None:
    """Make the open assignments agree with `assets`, with no query per asset.

    Set `is_routine` after a passed inspection. Its assignee expects the next assignment, and is notified
    of it only if it is due too soon to get a reminder.
    """
    # An entry is removed when the assignment of its schedule is found.
    missing_by_schedule_id = list_expected_assignments(assets, write.now)
    assignments = load_open_assignments(assets)
    cancel_assignments(write, [row for row in assignments if is_obsolete(row, missing_by_schedule_id)])
    open_assignments = [assignment for assignment in assignments if assignment.is_open]
    follow_asset_sites(write, open_assignments)

    kept = {row: missing_by_schedule_id.pop(row.schedule_id) for row in open_assignments if row.schedule_id}
    rescheduled = change_due_times(write, {row: expected.due_at for row, expected in kept.items()})
    follow_meter_readings(write, kept)
    reassigned = assign_to_teams(write, kept)
    created = create_recurring_assignments(write, missing_by_schedule_id)

    if is_routine:
        messages.notify_assignees(write, exclude_reminded([*created, *rescheduled]), messages.RECURRED)
    else:
        messages.notify_assignees(write, [*created, *reassigned], messages.ASSIGNED)
        messages.notify_assignees(write, exclude_reminded(rescheduled), messages.RESCHEDULED)


def list_expected_assignments(assets: Sequence[Asset], now: datetime) -> dict[UUID, ExpectedAssignment]:
    """Return them by schedule id."""
    return {
        UUID(schedule["id"]): build_expected_assignment(asset, schedule)
        for asset in assets
        if not is_asset_blocked(asset, at=now)
        for schedule in asset.schedule_summaries
        if not schedule["isUseBased"]
    }


def build_expected_assignment(asset: Asset, schedule: ScheduleSummary) -> ExpectedAssignment:
    due_time, due_reading = schedule["nextDueAt"], schedule["nextDueReading"]
    reminder_margin = schedule["intervalCount"] * METER_REMINDER_FRACTION
    return ExpectedAssignment(
        asset=asset,
        template_id=UUID(schedule["templateId"]),
        team_id=UUID(schedule["teamId"]) if schedule["teamId"] else asset.responsible_team_id,
        due_at=datetime.fromisoformat(due_time) if due_time else UNDATED_DUE_AT,
        due_reading=None if due_time else due_reading,
        is_reading_near=due_reading is not None
        and due_reading - (asset.meter_reading or 0) <= reminder_margin,
    )


def is_obsolete(assignment: Assignment, expected_by_schedule_id: Mapping[UUID, ExpectedAssignment]) -> bool:
    if assignment.schedule_id is None:
        return assignment.asset.archived_at is not None
    expected = expected_by_schedule_id.get(assignment.schedule_id)
    return expected is None or assignment.template_id != expected.template_id


def exclude_reminded(assignments: Sequence[Assignment]) -> list[Assignment]:
    return [assignment for assignment in assignments if assignment.remind_at is None]


def follow_meter_readings(write: Write, assignments: Mapping[Assignment, ExpectedAssignment]) -> None:
    """Store each due reading, and bring an unsent reminder forward once the meter is near it."""
    write.update_rows(
        ((row, {"due_reading": expected.due_reading}) for row, expected in assignments.items()),
        action="rescheduled",
    )
    write.update_rows(
        (row, {"remind_at": min(row.remind_at, write.now)})
        for row, expected in assignments.items()
        if expected.is_reading_near and row.remind_at
    )


def assign_to_teams(write: Write, assignments: Mapping[Assignment, ExpectedAssignment]) -> list[Assignment]:
    assignees = {
        assignment: Assignee(team_id=expected.team_id)
        for assignment, expected in assignments.items()
        if expected.team_id and not (assignment.is_manually_assigned or assignment.started_at)
    }
    return change_assignees(write, assignees)


def create_recurring_assignments(
    write: Write, expected_by_schedule_id: Mapping[UUID, ExpectedAssignment]
) -> list[Assignment]:
    template_ids = {expected.template_id for expected in expected_by_schedule_id.values()}
    templates = Template.get_organisation_rows(write.organisation_id).filter(pk__in=template_ids)
    template_versions = dict(templates.values_list("id", "version"))
    previous_assignees = get_previous_assignees(
        [schedule_id for schedule_id, expected in expected_by_schedule_id.items() if not expected.team_id]
    )
    assignments = []
    for schedule_id, expected in expected_by_schedule_id.items():
        previous_assignee = previous_assignees.get(schedule_id, UNASSIGNED)
        assignments.append(
            Assignment(
                organisation_id=write.organisation_id,
                asset=expected.asset,
                site_id=expected.asset.site_id,
                schedule_id=schedule_id,
                template_id=expected.template_id,
                template_version=template_versions[expected.template_id],
                assignee_user_id=previous_assignee.user_id,
                team_id=expected.team_id or previous_assignee.team_id,
                due_at=expected.due_at,
                due_reading=expected.due_reading,
                remind_at=compute_remind_at(expected.due_at, write.now),
                is_recurring=True,
                created_at=write.now,
            )
        )
    write.create_rows(assignments)
    return assignments
