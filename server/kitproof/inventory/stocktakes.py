from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset
from kitproof.assets.selectors import list_assets_by_ids
from kitproof.assets.sightings import SightingSource, record_sighting
from kitproof.core.naming import build_name_key
from kitproof.inventory.models import Stocktake
from kitproof.inventory.placements import Placement, load_placements
from kitproof.loans.models import Loan
from kitproof.writes.batches import begin_bulk_write


def submit_stocktake(
    *,
    actor: User,
    client_id: UUID,
    site: Site,
    asset_ids: Sequence[UUID],
    started_at: datetime,
    submitted_at: datetime,
    location: str = "",
    recorded_offline: bool = False,
) -> Stocktake:
    """Compare the scanned `asset_ids` with the register. No asset is moved or marked as missing."""
    duration = max(submitted_at - started_at, timedelta())
    with begin_bulk_write(actor, row_count=len(asset_ids)) as write:
        scanned_assets = list_assets_by_ids(actor, asset_ids, can_omit_unknown=recorded_offline)
        submitted_at = min(submitted_at, write.now) if recorded_offline else write.now
        stocktake = Stocktake(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            site=write.reload_row(site),
            location=location,
            started_at=submitted_at - duration,
            submitted_at=submitted_at,
            received_at=write.now,
            recorded_offline=recorded_offline,
        )
        classify_scanned_assets(stocktake, scanned_assets)
        classify_unscanned_assets(stocktake, scanned_ids=set(asset_ids))
        write.create_row(stocktake)
        # The time of each scan is unknown. The start never hides a move or loan made during the count.
        record_sighting(
            write,
            scanned_assets,
            source=SightingSource.STOCKTAKE,
            seen_at=stocktake.started_at,
            site_id=site.id,
            location=location,
        )
    return stocktake


def is_in_scope(stocktake: Stocktake, placement: Placement) -> bool:
    if placement.site_id != stocktake.site_id:
        return False
    return not stocktake.location or build_name_key(placement.location) == build_name_key(stocktake.location)


def classify_scanned_assets(stocktake: Stocktake, assets: Sequence[Asset]) -> None:
    """An asset is found if it was listed there at the start or at the end of the count."""
    initial_placements = load_placements(assets, at=stocktake.started_at)
    final_placements = load_placements(assets, at=stocktake.submitted_at)
    for asset in assets:
        placements = [initial_placements[asset], final_placements[asset]]
        was_archived = asset.archived_at is not None and asset.archived_at <= stocktake.submitted_at
        if not was_archived and any(is_in_scope(stocktake, placement) for placement in placements):
            stocktake.found_asset_ids.append(asset.id)
        else:
            stocktake.unexpected_asset_ids.append(asset.id)


def classify_unscanned_assets(stocktake: Stocktake, *, scanned_ids: set[UUID]) -> None:
    """An asset that was registered or moved after the count is not part of it."""
    ended_at = stocktake.submitted_at
    later_returns = Loan.unscoped.filter(asset=OuterRef("pk"), returned_at__gt=ended_at)
    rows = (
        Asset.unscoped.filter(site=stocktake.site, archived_at=None, created_at__lte=ended_at)
        .exclude(moved_at__gt=ended_at)
        .annotate(is_on_loan=Q(loan_due_at__isnull=False) | Q(Exists(later_returns)))
        .order_by("sort_key", "id")
    )
    for asset_id, location, is_on_loan in rows.values_list("id", "location", "is_on_loan"):
        if asset_id in scanned_ids or not is_in_scope(stocktake, Placement(stocktake.site_id, location)):
            continue
        if is_on_loan:
            stocktake.on_loan_asset_ids.append(asset_id)
        else:
            stocktake.missing_asset_ids.append(asset_id)
