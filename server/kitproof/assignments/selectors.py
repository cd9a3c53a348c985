from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery

from kitproof.assets.models import Asset
from kitproof.assignments.models import OPEN_STATUSES, Assignment, AssignmentStatus


class Assignee(NamedTuple):
    """A user, a team, or neither."""

    user_id: UUID | None = None
    team_id: UUID | None = None


UNASSIGNED = Assignee()


def get_assignee(assignment: Assignment) -> Assignee:
    return Assignee(assignment.assignee_user_id, assignment.team_id)


def get_open_assignments(organisation_id: UUID) -> QuerySet[Assignment]:
    return Assignment.get_organisation_rows(organisation_id).filter(status__in=OPEN_STATUSES)


def get_previous_assignees(assets: Sequence[Asset]) -> dict[UUID, Assignee]:
    """Return, by asset id, who last held the asset's own check. A deactivated user is left out."""
    # No organisation filter: for an organisation without statistics, the planner would choose that index
    # and scan all of its assignments for each asset.
    previous_assignments = (
        Assignment.unscoped.filter(asset=OuterRef("pk"))
        .filter(Q(is_recurring=True) | Q(status=AssignmentStatus.DONE, template=OuterRef("template")))
        .exclude(assignee_user=None, team=None)
        .order_by("-created_at")
    )
    latest_ids = Asset.unscoped.filter(pk__in=[asset.id for asset in assets]).values_list(
        Subquery(previous_assignments.values("id")[:1]), flat=True
    )
    latest_assignments = Assignment.unscoped.filter(pk__in=list(latest_ids)).exclude(
        assignee_user__is_active=False
    )
    return {assignment.asset_id: get_assignee(assignment) for assignment in latest_assignments}
