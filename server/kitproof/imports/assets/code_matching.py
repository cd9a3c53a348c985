"""Matches rows to stored assets, and to each other, by tag, serial number and barcode."""

from collections.abc import Callable, Iterator

from kitproof.assets.models import Asset
from kitproof.imports.assets import identity
from kitproof.imports.assets.exported_register import are_different_assets
from kitproof.imports.assets.fields import SERIAL, TAG
from kitproof.imports.assets.matches import DuplicateDecision, Matches, group_items
from kitproof.imports.assets.rows import AssetRow
from kitproof.imports.problems import SkipReason

# Manufacturers are unlikely to share a serial number of this length.
DISTINCTIVE_SERIAL_LENGTH = 6


def list_tag_keys(item: Asset | AssetRow) -> list[str]:
    return [item.asset_tag.upper()] if item.asset_tag else []


def match_by_tag(matches: Matches) -> None:
    assets_by_tag = group_items(matches.unmatched_assets, list_tag_keys)
    for tag, (row, *later_rows) in group_items(matches.unmatched_rows, list_tag_keys).items():
        for later_row in later_rows:
            # Leaving the later row out must not lose its block.
            row.blocking_status = row.blocking_status or later_row.blocking_status
            matches.reject_row(later_row, TAG, "tag_repeated")
        for asset in assets_by_tag[tag]:
            match_tagged_asset(matches, row, asset)


def match_tagged_asset(matches: Matches, row: AssetRow, asset: Asset) -> None:
    if not identity.is_tag_conflict(row, asset):
        matches.add_match(row, asset)
    elif asset.archived_at:
        matches.reject_row(row, TAG, "tag_archived")
    elif (
        can_be_correction(row, asset)
        and matches.request_decision(row, asset, "tag_conflict") == DuplicateDecision.SAME
    ):
        matches.add_match(row, asset)
    else:
        matches.reject_row(row, TAG, "tag_conflict")


def can_be_correction(row: AssetRow, asset: Asset) -> bool:
    """A row that changes both the name and the serial number describes other equipment."""
    return identity.have_similar_names(row, asset) or not identity.have_different_serials(row, asset)


def list_unique_pairs(
    matches: Matches, list_codes: Callable[[Asset | AssetRow], list[str]]
) -> Iterator[tuple[AssetRow, Asset]]:
    """Yield the row and the asset of each code that occurs once on each side, while both are unmatched."""
    assets_by_code = group_items(matches.unmatched_assets, list_codes)
    for code, rows in group_items(matches.unmatched_rows, list_codes).items():
        match rows, assets_by_code[code]:
            case [row], [asset] if row in matches.unmatched_rows and asset in matches.unmatched_assets:
                yield row, asset


def match_by_serial(matches: Matches) -> None:
    for row, asset in list_unique_pairs(matches, identity.list_serial_keys):
        serial = identity.normalise_serial(row.serial)
        is_distinctive = len(serial) >= DISTINCTIVE_SERIAL_LENGTH
        has_same_category = identity.have_same_category(row, asset)
        is_same_equipment = identity.have_similar_names(row, asset) or (
            has_same_category and (is_distinctive or not serial.isdigit())
        )
        if is_same_equipment and (not row.asset_tag or identity.has_generated_tag(asset)):
            matches.add_match(row, asset)
        elif (is_same_equipment or has_same_category or is_distinctive) and not asset.archived_at:
            matches.propose_match(row, asset, SERIAL)


def match_by_barcode(matches: Matches) -> None:
    """A maker's barcode is on every unit of a product, so the name, serial number and tag must fit too."""
    for row, asset in list_unique_pairs(matches, lambda item: item.barcodes):
        has_other_serial = identity.have_different_serials(row, asset)
        if (
            identity.have_similar_names(row, asset)
            and identity.can_take_tag(asset, row)
            and not has_other_serial
        ):
            matches.add_match(row, asset)


def resolve_repeated_serials(matches: Matches) -> None:
    """Run last: it concerns only rows that would create an asset."""
    rows = [*matches.matches_by_row, *matches.unmatched_rows]
    for first_row, *later_rows in group_items(rows, identity.list_serial_keys).values():
        for row in later_rows:
            # The assets of a row with a quantity share its batch number.
            if (
                row in matches.unmatched_rows
                and row.row is not first_row.row
                and not are_different_assets(row.row, first_row.row)
                and identity.have_similar_names(row, first_row)
            ):
                resolve_repeated_serial(matches, row, first_row)


def resolve_repeated_serial(matches: Matches, row: AssetRow, first_row: AssetRow) -> None:
    is_exact_copy = row.row.cells == first_row.row.cells
    decision = (
        DuplicateDecision.SAME
        if is_exact_copy
        else matches.request_decision(row, first_row, "serial_repeated")
    )
    if decision == DuplicateDecision.DIFFERENT:
        return
    first_row.blocking_status = first_row.blocking_status or row.blocking_status
    if decision == DuplicateDecision.SAME:
        row.row.mark_skipped(SkipReason.REPEATED_ROW)
    else:
        row.row.add_problem(SERIAL, "serial_repeated")
