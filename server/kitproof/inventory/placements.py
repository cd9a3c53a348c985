"""Where the register listed an asset at an earlier time, for records that arrive after it has moved."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from kitproof.accounts.models import Site
from kitproof.assets.models import Asset
from kitproof.inventory.models import Transfer


class Placement(NamedTuple):
    site_id: UUID
    location: str


def get_placement(asset: Asset) -> Placement:
    return Placement(asset.site_id, asset.location)


def load_placements(assets: Sequence[Asset], *, at: datetime) -> dict[Asset, Placement]:
    """Return the origin of each asset's first transfer after `at`, or else its current placement."""
    placements = {asset: get_placement(asset) for asset in assets}
    moved_by_id = {str(asset.id): asset for asset in assets if was_moved_after(asset, at)}
    if not moved_by_id:
        return placements
    transfers = Transfer.unscoped.filter(asset_ids__overlap=list(moved_by_id), moved_at__gt=at)
    for origins in transfers.order_by("-moved_at").values_list("origins", flat=True):
        for asset_id in origins.keys() & moved_by_id.keys():
            origin = origins[asset_id]
            placements[moved_by_id[asset_id]] = Placement(UUID(origin["siteId"]), origin["location"])
    return placements


def find_asset_site(asset: Asset, *, at: datetime) -> Site:
    """Return the site of `asset` at `at`, or its current site if that one has been deleted."""
    site_id = load_placements([asset], at=at)[asset].site_id
    if site_id == asset.site_id:
        return asset.site
    return Site.unscoped.filter(pk=site_id).first() or asset.site


def was_moved_after(asset: Asset, instant: datetime) -> bool:
    return asset.moved_at is not None and asset.moved_at > instant
