"""What anyone who scans a label may read, if the organisation allows it. It has no user or site."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import Readiness, get_readiness, list_asset_restrictions
from kitproof.assets.timed_blocks import CertificateSummary
from kitproof.documents.formatting import format_date, format_instant


@dataclass(frozen=True)
class PublicStatus:
    name: str
    asset_tag: str
    readiness: Readiness
    # Pairs of a certificate type's name and its validity in words.
    certificates: list[tuple[str, str]]
    local_time: str


def find_public_status(asset_id: UUID, *, at: datetime) -> PublicStatus | None:
    assets = Asset.unscoped.filter(pk=asset_id, deleted_at=None, organisation__is_status_public=True)
    asset = assets.select_related("site").first()
    if asset is None:
        return None
    return PublicStatus(
        name=asset.name,
        asset_tag=asset.asset_tag,
        readiness=get_readiness(list_asset_restrictions(asset, at=at)),
        certificates=[(row["typeName"], describe_validity(row, at)) for row in asset.certificate_summaries],
        local_time=format_instant(at, asset.site.time_zone),
    )


def describe_validity(summary: CertificateSummary, at: datetime) -> str:
    if summary["expiresOn"] is None or summary["expiresAt"] is None:
        return "None on record"
    expiry_date = format_date(date.fromisoformat(summary["expiresOn"]))
    has_expired = at >= datetime.fromisoformat(summary["expiresAt"])
    return f"Expired {expiry_date}" if has_expired else f"Valid until {expiry_date}"
