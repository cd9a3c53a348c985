"""Edits and archives many assets at once. A refused asset stays unchanged and does not stop the others.

A repeated request changes and audits nothing. No function runs a query for each asset.
"""

from collections import defaultdict
from collections.abc import Callable, Sequence
from typing import NamedTuple, TypedDict, Unpack
from uuid import UUID

from kitproof.accounts.models import Team, User
from kitproof.assets.models import Asset, IntervalUnit
from kitproof.assets.schedule_settings import list_schedule_settings
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.checklists.models import Template
from kitproof.core.errors import NotFoundError
from kitproof.workflows.asset_categories import change_categories_by_name
from kitproof.workflows.assets import edit_primary_schedules, mark_assets_archived
from kitproof.writes.batches import begin_bulk_write
from kitproof.writes.transaction import Write


class SharedDetails(TypedDict, total=False):
    """The fields that are stored as given."""

    make: str
    model: str
    responsible_team: Team | None


class Refusal(NamedTuple):
    code: str
    asset_ids: list[UUID]


class BulkResult(NamedTuple):
    accepted_count: int
    refusals: list[Refusal]


def edit_assets(
    *,
    actor: User,
    asset_ids: Sequence[UUID],
    category_name: str | None = None,
    template: Template | None = None,
    interval_days: int | None = None,
    **details: Unpack[SharedDetails],
) -> BulkResult:
    """An omitted parameter keeps each asset's stored value."""

    def find_refusal_code(asset: Asset) -> str | None:
        if asset.archived_at:
            return "asset_archived"
        # Otherwise an inspection that is due every shift could become weekly unnoticed.
        if interval_days and list_schedule_settings(asset)[0].interval_unit != IntervalUnit.DAY:
            return "interval_not_in_days"
        return None

    with begin_bulk_write(actor, row_count=len(asset_ids)) as write:
        assets, refusals = partition_assets(load_assets(write, asset_ids), find_refusal_code)
        write.update_rows((asset, details) for asset in assets)
        edit_primary_schedules(write, assets, template=template, interval_days=interval_days)
        if category_name is not None:
            change_categories_by_name(write, dict.fromkeys(assets, category_name))
        reconcile_assignments(write, assets)
    return BulkResult(len(assets), refusals)


def archive_assets(*, actor: User, asset_ids: Sequence[UUID], reason: str = "") -> BulkResult:
    with begin_bulk_write(actor, row_count=len(asset_ids)) as write:
        assets, refusals = partition_assets(
            load_assets(write, asset_ids), lambda asset: "asset_on_loan" if asset.loan_due_at else None
        )
        unarchived_assets = [asset for asset in assets if not asset.archived_at]
        mark_assets_archived(write, unarchived_assets, is_deleted=False, reason=reason)
    return BulkResult(len(assets), refusals)


def load_assets(write: Write, asset_ids: Sequence[UUID]) -> list[Asset]:
    """Deleted assets are included, because another user may delete one after it was selected."""
    rows = Asset.get_organisation_rows(write.organisation_id).filter(pk__in=asset_ids)
    assets = list(rows.prefetch_related("site").order_by("sort_key", "id"))
    if unknown_ids := set(asset_ids) - {asset.id for asset in assets}:
        raise NotFoundError("not_found", f"No asset has the id {min(unknown_ids)}.", field_name="assetIds")
    return assets


def partition_assets(
    assets: Sequence[Asset], find_refusal_code: Callable[[Asset], str | None]
) -> tuple[list[Asset], list[Refusal]]:
    """Return the accepted assets, and the ids of the others grouped by refusal code."""
    accepted_assets = []
    refused_ids_by_code = defaultdict(list)
    for asset in assets:
        if code := find_refusal_code(asset):
            refused_ids_by_code[code].append(asset.id)
        else:
            accepted_assets.append(asset)
    return accepted_assets, [Refusal(code, asset_ids) for code, asset_ids in refused_ids_by_code.items()]
