from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset
from kitproof.assets.selectors import list_assets_by_ids
from kitproof.assets.sightings import SightingSource, record_sighting
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.certificates.blocks import refresh_blocks
from kitproof.core.errors import ConflictError
from kitproof.inventory.models import Transfer
from kitproof.inventory.placements import was_moved_after
from kitproof.writes.batches import begin_bulk_write
from kitproof.writes.transaction import Write


def transfer_assets(
    *,
    actor: User,
    client_id: UUID,
    asset_ids: Sequence[UUID],
    site: Site,
    location: str = "",
    moved_at: datetime | None = None,
    recorded_offline: bool = False,
) -> Transfer:
    """An asset that was moved after `moved_at` stays where it is."""
    with begin_bulk_write(actor, row_count=len(asset_ids)) as write:
        assets = list_assets_by_ids(actor, asset_ids, can_omit_unknown=recorded_offline)
        if not recorded_offline:
            validate_not_archived(assets)
        moved_at = min(moved_at, write.now) if moved_at and recorded_offline else write.now
        moved_assets = [asset for asset in assets if not was_moved_after(asset, moved_at)]
        transfer = Transfer(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            asset_ids=[asset.id for asset in assets],
            site=write.reload_row(site),
            location=location,
            moved_at=moved_at,
            origins={
                str(asset.id): {"siteId": str(asset.site_id), "location": asset.location}
                for asset in moved_assets
            },
            received_at=write.now,
            recorded_offline=recorded_offline,
        )
        write.create_row(transfer)
        apply_transfer(write, transfer, moved_assets)
    return transfer


def validate_not_archived(assets: Sequence[Asset]) -> None:
    for asset in assets:
        if asset.archived_at:
            raise ConflictError("asset_archived", f"Asset {asset.id} is archived.", field_name="assetIds")


def apply_transfer(write: Write, transfer: Transfer, assets: Sequence[Asset]) -> None:
    departing_assets = [asset for asset in assets if asset.site_id != transfer.site_id]
    # An entry belongs to the site that its asset has at that moment, so these precede the update.
    for asset in departing_assets:
        write.audit_action(
            asset, "moved_out", after={"fromSiteId": asset.site_id, "toSiteId": transfer.site_id}
        )
    write.update_rows(((asset, build_asset_changes(asset, transfer)) for asset in assets), action="moved")
    record_sighting(
        write,
        assets,
        source=SightingSource.TRANSFER,
        seen_at=transfer.moved_at,
        site_id=transfer.site_id,
        location=transfer.location,
    )
    refresh_blocks(write, departing_assets)
    reconcile_assignments(write, departing_assets)


def build_asset_changes(asset: Asset, transfer: Transfer) -> dict[str, Any]:
    """Without a location, an asset that is already at the site keeps its own."""
    current_location = asset.location if asset.site_id == transfer.site_id else ""
    return {
        "site": transfer.site,
        "location": transfer.location or current_location,
        "moved_at": transfer.moved_at,
    }
