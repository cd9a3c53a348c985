"""Decides which stored asset each row describes. An asset is matched to at most one row."""

import re
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import TypeVar

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset
from kitproof.core.naming import build_name_key
from kitproof.imports.assets.rows import MODEL, NAME, TAG, AssetRow
from kitproof.imports.assets.statuses import ImportedBlocks, is_new_block

Item = TypeVar("Item")
Matches = dict[AssetRow, Asset]


def load_candidate_assets(rows: list[AssetRow], actor: User) -> list[Asset]:
    """Return the assets that share a tag, serial number or name with a row. No other can match."""
    tags = {row.asset_tag.upper() for row in rows}
    serials = {row.serial.upper() for row in rows if row.serial}
    name_keys = {build_name_key(row.name) for row in rows}
    assets = Asset.get_visible_rows(actor)
    candidate_tags = [
        tag
        for tag, serial, name in assets.values_list("asset_tag", "serial", "name")
        if tag.upper() in tags or serial.upper() in serials or build_name_key(name) in name_keys
    ]
    return list(assets.filter(asset_tag__in=candidate_tags).prefetch_related("site"))


def match_assets(
    rows: list[AssetRow], assets: list[Asset], default_site: Site | None, imported_blocks: ImportedBlocks
) -> tuple[Matches, Matches]:
    """Return the matches by tag or serial number, and those by description alone."""
    identified = match_by_tag(rows, assets)
    untagged_rows = [row for row in rows if not row.asset_tag]
    identified |= match_by_serial(untagged_rows, get_unmatched_assets(assets, identified))
    other_rows = [row for row in untagged_rows if row not in identified]
    return identified, match_by_description(
        other_rows, get_unmatched_assets(assets, identified), default_site, imported_blocks
    )


def group_items(items: Iterable[Item], get_key: Callable[[Item], Hashable]) -> dict[Hashable, list[Item]]:
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups


def get_unmatched_assets(assets: list[Asset], matches: Matches) -> list[Asset]:
    matched_ids = {asset.id for asset in matches.values()}
    return [asset for asset in assets if asset.id not in matched_ids]


def match_by_tag(rows: list[AssetRow], assets: list[Asset]) -> Matches:
    assets_by_tag = {asset.asset_tag.upper(): asset for asset in assets}
    rows_by_tag = group_items((row for row in rows if row.asset_tag), lambda row: row.asset_tag.upper())
    matches = {}
    for first_row, *repeated_rows in rows_by_tag.values():
        if asset := assets_by_tag.get(first_row.asset_tag.upper()):
            matches[first_row] = asset
        for repeated_row in repeated_rows:
            repeated_row.row.add_problem(TAG, "tag_repeated")
    return matches


def match_by_serial(rows: list[AssetRow], assets: list[Asset]) -> Matches:
    """Match a serial number that occurs once on each side. Placeholders such as "N/A" have no digit 1-9."""
    assets_by_serial = group_items(assets, lambda asset: asset.serial.upper())
    numbered_rows = (row for row in rows if re.search("[1-9]", row.serial))
    matches = {}
    for serial, serial_rows in group_items(numbered_rows, lambda row: row.serial.upper()).items():
        serial_assets = assets_by_serial[serial]
        if len(serial_rows) == len(serial_assets) == 1 and is_same_kind(serial_rows[0], serial_assets[0]):
            matches[serial_rows[0]] = serial_assets[0]
    return matches


def is_same_kind(row: AssetRow, asset: Asset) -> bool:
    """Different manufacturers reuse serial numbers."""
    return build_name_key(row.name) == build_name_key(asset.name) or (
        bool(row.category_name) and build_name_key(row.category_name) == build_name_key(asset.category_name)
    )


def match_by_description(
    rows: list[AssetRow], assets: list[Asset], default_site: Site | None, imported_blocks: ImportedBlocks
) -> Matches:
    assets_by_key = group_items(assets, lambda asset: (build_description_key(asset), asset.site))
    rows_by_key = group_items(rows, lambda row: (build_description_key(row), row.site or default_site))
    matches: Matches = {}
    for key, identical_rows in rows_by_key.items():
        matches |= pair_identical_assets(identical_rows, assets_by_key[key], imported_blocks)
    return matches


def pair_identical_assets(
    rows: list[AssetRow], assets: list[Asset], imported_blocks: ImportedBlocks
) -> Matches:
    """Pair `rows` with `assets` one to one.

    A row with a `block_reason` pairs only with an asset that is unusable or was once blocked for that reason.
    """
    block_reasons = {row.block_reason for row in rows if row.block_reason}
    assets_by_block_state = group_items(
        assets,
        lambda asset: any(
            not is_new_block(block_reason, asset, imported_blocks) for block_reason in block_reasons
        ),
    )
    blocked_assets, usable_assets = assets_by_block_state[True], assets_by_block_state[False]
    matches = {row: blocked_assets.pop() for row in rows if row.block_reason and blocked_assets}
    remaining_assets = blocked_assets + usable_assets
    matches |= {row: remaining_assets.pop() for row in rows if not row.block_reason and remaining_assets}
    for row in rows:
        if row not in matches and remaining_assets:
            row.row.add_problem(row.row.choose_field(NAME, MODEL), "faulty_asset_unidentified")
    return matches


def build_description_key(item: Asset | AssetRow) -> tuple[str, str, str]:
    return build_name_key(item.name), build_name_key(item.category_name), item.serial.upper()
