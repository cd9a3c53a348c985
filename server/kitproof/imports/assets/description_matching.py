"""Pairs the rows that no code identifies with stored assets of the same name."""

from collections import Counter, deque
from itertools import islice
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from kitproof.accounts.models import Site
from kitproof.assets.models import Asset
from kitproof.core.naming import build_name_key
from kitproof.imports.assets import identity
from kitproof.imports.assets.matches import Matches, group_items
from kitproof.imports.assets.rows import AssetRow, choose_name_field
from kitproof.imports.assets.statuses import ImportedBlocks


class Description(NamedTuple):
    name: str
    category: str
    serial: str
    site_id: UUID | None
    location: str
    details: tuple[str, ...]
    is_blocked: bool


# The attributes of `Description` that a pair must share, from the closest likeness to the loosest.
SHARED_ATTRIBUTES = [
    Description._fields,
    ("name", "category", "serial", "site_id", "location", "details"),
    ("name", "category", "serial", "site_id", "location", "is_blocked"),
    ("name", "serial", "site_id", "is_blocked"),
    ("name", "serial", "is_blocked"),
    ("name", "category", "site_id"),
    ("name",),
]
# A row is compared with this many assets of a group, which keeps the time linear.
MAX_COMPARISON_COUNT = 5


def build_description(item: Asset | AssetRow, site: Site | None, *, is_blocked: bool) -> Description:
    return Description(
        name=build_name_key(item.name),
        category=build_name_key(item.category_name),
        serial=identity.normalise_serial(item.serial),
        site_id=site.id if site else None,
        location=build_name_key(item.location),
        details=(item.make, item.model, *item.barcodes, *(field["value"] for field in item.custom_fields)),
        is_blocked=is_blocked,
    )


class DescriptionMatcher:
    def __init__(self, matches: Matches, default_site: Site | None, imported_blocks: ImportedBlocks) -> None:
        self.matches = matches
        self.default_site = default_site
        self.descriptions: dict[Asset | AssetRow, Description] = {
            asset: build_description(asset, asset.site, is_blocked=imported_blocks.is_or_was_blocked(asset))
            for asset in matches.unmatched_assets
        }
        self.asset_counts = Counter(self.descriptions.values())
        for row in matches.unmatched_rows:
            site = row.site or default_site
            self.descriptions[row] = build_description(row, site, is_blocked=bool(row.blocking_status))

    def match_rows(self) -> None:
        """A pair that needs no correction is a match, and one that needs a single one is proposed."""
        for correction_count in (0, 1):
            for attributes in SHARED_ATTRIBUTES:
                if self.matches.unmatched_rows and self.matches.unmatched_assets:
                    self._pair_groups(attributes, correction_count)

    def _pair_groups(self, attributes: tuple[str, ...], correction_count: int) -> None:
        get_key = attrgetter(*attributes)
        asset_groups = group_items(
            self.matches.unmatched_assets, lambda asset: [get_key(self.descriptions[asset])]
        )
        row_groups = group_items(self.matches.unmatched_rows, lambda row: [get_key(self.descriptions[row])])
        for key, rows in row_groups.items():
            assets = deque(asset_groups[key])
            is_only_pair = len(rows) == len(assets) == 1
            for row in rows:
                asset = self._take_asset(row, assets, correction_count)
                if asset and correction_count:
                    self.matches.propose_match(row, asset, choose_name_field(row.row))
                elif asset:
                    is_unique = self.asset_counts[self.descriptions[asset]] == 1
                    self.matches.add_match(row, asset, is_identified=is_only_pair and is_unique)

    def _take_asset(self, row: AssetRow, assets: deque[Asset], correction_count: int) -> Asset | None:
        for asset in islice(assets, MAX_COMPARISON_COUNT):
            is_eligible = identity.can_take_tag(asset, row) and not (correction_count and asset.archived_at)
            if is_eligible and identity.count_corrections(row, asset, self.default_site) <= correction_count:
                assets.remove(asset)
                return asset
        return None
