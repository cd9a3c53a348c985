"""Decides which stored asset each row describes."""

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.core.naming import build_name_key
from kitproof.imports.assets import code_matching
from kitproof.imports.assets.description_matching import DescriptionMatcher
from kitproof.imports.assets.identity import normalise_serial
from kitproof.imports.assets.matches import Matches
from kitproof.imports.assets.rows import AssetRow
from kitproof.imports.assets.statuses import ImportedBlocks
from kitproof.imports.plans import ImportOptions


def match_assets(rows: list[AssetRow], options: ImportOptions, imported_blocks: ImportedBlocks) -> Matches:
    matches = Matches(rows, load_candidate_assets(rows, options.actor), options.duplicate_decisions)
    code_matching.match_by_tag(matches)
    code_matching.match_by_serial(matches)
    code_matching.match_by_barcode(matches)
    DescriptionMatcher(matches, options.site, imported_blocks).match_rows()
    code_matching.resolve_repeated_serials(matches)
    return matches


def load_candidate_assets(rows: list[AssetRow], actor: User) -> list[Asset]:
    """Return the assets that share a code or a name with a row, the archived ones last."""
    row_keys = {key for row in rows for key in list_keys(row.asset_tag, row.serial, row.name, row.barcodes)}
    assets = Asset.get_visible_rows(actor)
    candidate_ids = [
        asset_id
        for asset_id, tag, serial, name, barcodes in assets.values_list(
            "id", "asset_tag", "serial", "name", "barcodes"
        )
        if not row_keys.isdisjoint(list_keys(tag, serial, name, barcodes))
    ]
    candidates = assets.filter(pk__in=candidate_ids).prefetch_related("site", "template", "category")
    return list(candidates.order_by("-archived_at", "created_at", "asset_tag"))


def list_keys(asset_tag: str, serial: str, name: str, barcodes: list[str]) -> list[str]:
    return [
        key for key in (asset_tag.upper(), normalise_serial(serial), build_name_key(name), *barcodes) if key
    ]
