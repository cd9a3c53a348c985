from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery

from kitproof.accounts.models import User
from kitproof.assets.models import Asset, Schedule
from kitproof.assignments.models import OPEN_STATUSES, Assignment


class Assignee(NamedTuple):
    """A user, a team, or neither."""

    user_id: UUID | None = None
    team_id: UUID | None = None


UNASSIGNED = Assignee()


def get_assignee(assignment: Assignment) -> Assignee:
    return Assignee(assignment.assignee_user_id, assignment.team_id)


def get_active_member_ids(
    organisation_id: UUID, assignees: Collection[Assignee]
) -> dict[Assignee, list[UUID]]:
    """An assignee without an active user has no entry."""
    if not assignees:
        return {}
    users = User.get_organisation_rows(organisation_id).filter(
        Q(pk__in=[assignee.user_id for assignee in assignees if assignee.user_id])
        | Q(team_ids__overlap=[assignee.team_id for assignee in assignees if assignee.team_id]),
        is_active=True,
    )
    member_ids = defaultdict(list)
    for user_id, team_ids in users.values_list("id", "team_ids"):
        member_ids[Assignee(user_id=user_id)].append(user_id)
        for team_id in team_ids:
            member_ids[Assignee(team_id=team_id)].append(user_id)
    return member_ids


def get_open_assignments(organisation_id: UUID) -> QuerySet[Assignment]:
    return Assignment.get_organisation_rows(organisation_id).filter(status__in=OPEN_STATUSES)


def load_open_assignments(assets: Sequence[Asset]) -> list[Assignment]:
    """Return them earliest due first. The `asset` of each is the instance in `assets`."""
    if not assets:
        return []
    assets_by_id = {asset.id: asset for asset in assets}
    assignments = Assignment.unscoped.filter(asset_id__in=assets_by_id, status__in=OPEN_STATUSES)
    for assignment in assignments:
        assignment.asset = assets_by_id[assignment.asset_id]
    return sorted(assignments, key=lambda assignment: (assignment.due_at, assignment.id))


def get_previous_assignees(schedule_ids: Sequence[UUID]) -> dict[UUID, Assignee]:
    """Return the last assignee of each schedule's assignments, unless that user is deactivated."""
    if not schedule_ids:
        return {}
    # An assignment that was closed before version 1.2.0 names no schedule.
    is_for_schedule = Q(schedule_id=OuterRef("pk")) | Q(schedule_id=None, template=OuterRef("template"))
    # The query omits the organisation on purpose. PostgreSQL has no statistics for a new organisation, so
    # it would choose the organisation's index and scan all of its assignments once for each schedule.
    previous_assignments = (
        Assignment.unscoped.filter(is_for_schedule, asset=OuterRef("asset"), is_recurring=True)
        .exclude(assignee_user=None, team=None)
        .order_by("-created_at")
    )
    schedules = Schedule.unscoped.filter(pk__in=schedule_ids)
    latest_ids = dict(schedules.values_list("id", Subquery(previous_assignments.values("id")[:1])))
    assignments = Assignment.unscoped.exclude(assignee_user__is_active=False).in_bulk(
        set(latest_ids.values())
    )
    return {
        schedule_id: get_assignee(assignments[assignment_id])
        for schedule_id, assignment_id in latest_ids.items()
        if assignment_id in assignments
    }
