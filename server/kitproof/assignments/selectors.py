from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from kitproof.assets.models import Asset
from kitproof.assignments.models import OPEN_STATUSES, Assignment


class Assignee(NamedTuple):
    """A user, a team, or neither."""

    user_id: UUID | None = None
    team_id: UUID | None = None


UNASSIGNED = Assignee()


def get_assignee(assignment: Assignment) -> Assignee:
    return Assignee(assignment.assignee_user_id, assignment.team_id)


def get_open_assignments(organisation_id: UUID) -> QuerySet[Assignment]:
    return Assignment.get_organisation_rows(organisation_id).filter(status__in=OPEN_STATUSES)


def load_open_assignments(assets: Sequence[Asset]) -> list[Assignment]:
    """Return them earliest due first. The `asset` of each is the instance in `assets`."""
    assets_by_id = {asset.id: asset for asset in assets}
    assignments = Assignment.unscoped.filter(asset_id__in=assets_by_id, status__in=OPEN_STATUSES)
    for assignment in assignments:
        assignment.asset = assets_by_id[assignment.asset_id]
    return sorted(assignments, key=lambda assignment: (assignment.due_at, assignment.id))


def get_previous_assignees(assets: Sequence[Asset]) -> dict[UUID, Assignee]:
    """Return, by asset id, the last assignee of a recurring assignment, unless that user is deactivated."""
    # The query omits the organisation on purpose. PostgreSQL has no statistics for a new organisation, so
    # it would choose the organisation's index and scan all of its assignments once for each asset.
    previous_assignments = (
        Assignment.unscoped.filter(asset=OuterRef("pk"), is_recurring=True)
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
