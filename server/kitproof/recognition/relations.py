"""How assets relate to the user who takes a photo. It orders candidates that appearance cannot."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.assignments.selectors import get_open_assignments
from kitproof.inspections.models import Inspection


class Relation(NamedTuple):
    """The fields are in descending order of weight, so the greater of two relations is the closer."""

    is_on_loan_to_user: bool
    is_at_user_site: bool
    is_assigned_to_user: bool


def find_last_inspection_site_id(user: User) -> UUID | None:
    inspections = Inspection.unscoped.filter(author=user).order_by("-checked_at")
    return inspections.values_list("site_id", flat=True).first()


def load_relations(user: User, asset_ids: Collection[UUID], *, site_id: UUID | None) -> dict[UUID, Relation]:
    """Without `site_id`, the user's site is that of their last inspection."""
    assets = Asset.get_organisation_rows(user.organisation_id).filter(pk__in=asset_ids)
    borrowed_assets = assets.filter(loans__borrower_user=user, loans__returned_at=None)
    site_assets = assets.filter(site=site_id or find_last_inspection_site_id(user))
    assignments = get_open_assignments(user.organisation_id).filter(
        Q(assignee_user=user) | Q(team_id__in=user.team_ids), asset_id__in=asset_ids
    )
    borrowed_ids = set(borrowed_assets.values_list("id", flat=True))
    site_asset_ids = set(site_assets.values_list("id", flat=True))
    assigned_ids = set(assignments.values_list("asset_id", flat=True))
    return {
        asset_id: Relation(asset_id in borrowed_ids, asset_id in site_asset_ids, asset_id in assigned_ids)
        for asset_id in asset_ids
    }
