"""When and where an asset was last seen. Staff receive it, so it names no user."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import models

from kitproof.assets.models import Asset
from kitproof.core.times import format_iso_instant
from kitproof.writes.transaction import Write


class SightingSource(models.TextChoices):
    INSPECTION = "inspection"
    LOAN = "loan"
    TRANSFER = "transfer"
    STOCKTAKE = "stocktake"


def record_sighting(
    write: Write,
    assets: Sequence[Asset],
    *,
    source: SightingSource,
    seen_at: datetime,
    site_id: UUID | None,
    location: str = "",
) -> None:
    """Set `last_seen` of each asset, unless a later sighting is already stored."""
    sighting = {
        "seenAt": format_iso_instant(seen_at),
        "seenIn": source.value,
        "siteId": str(site_id) if site_id else None,
        "location": location,
    }
    outdated_assets = [asset for asset in assets if (get_last_seen_at(asset) or seen_at) <= seen_at]
    write.update_unaudited_rows(outdated_assets, last_seen=sighting, has_history=True)


def get_last_seen_at(asset: Asset) -> datetime | None:
    return datetime.fromisoformat(asset.last_seen["seenAt"]) if asset.last_seen else None
