"""Compares what a row says of an asset with a stored asset, or with another row."""

import re

from kitproof.accounts.models import Site
from kitproof.assets.models import Asset
from kitproof.assets.tags import DEFAULT_PREFIX, get_tag_prefix
from kitproof.core.naming import build_name_key
from kitproof.imports.assets.rows import AssetRow
from kitproof.imports.rows import remove_placeholder

NAME_WORD_PATTERN = re.compile(r"[^\W\d_]{3,}")
GENERATED_TAG_PATTERN = re.compile(r"([A-Z]{1,2})-\d{3,}")


def normalise_serial(serial: str) -> str:
    """Ignore letter case and punctuation. An earlier version stored placeholders as serial numbers."""
    return re.sub(r"[\W_]", "", remove_placeholder(serial)).upper()


def list_serial_keys(item: Asset | AssetRow) -> list[str]:
    """Return the serial key if it can identify an asset, as "Various" and "0000" cannot."""
    key = normalise_serial(item.serial)
    return [key] if re.search("[1-9]", key) else []


def has_generated_tag(item: Asset | AssetRow) -> bool:
    """True if the tag has the form of one generated for the item's category, or for no category."""
    match = GENERATED_TAG_PATTERN.fullmatch(item.asset_tag)
    return match is not None and match[1] in (get_tag_prefix(item.category_name), DEFAULT_PREFIX)


def are_contradictory(first_text: str, second_text: str) -> bool:
    """A blank contradicts nothing."""
    return bool(first_text and second_text) and build_name_key(first_text) != build_name_key(second_text)


def have_different_serials(row: AssetRow, asset: Asset) -> bool:
    return are_contradictory(normalise_serial(row.serial), normalise_serial(asset.serial))


def list_name_words(item: Asset | AssetRow) -> list[str]:
    return NAME_WORD_PATTERN.findall(build_name_key(item.name))


def have_same_name(row: AssetRow, other: Asset | AssetRow) -> bool:
    """In a file without names, the row's name is its model or category."""
    return build_name_key(row.name) in map(build_name_key, (other.name, other.model, other.category_name))


def have_similar_names(row: AssetRow, other: Asset | AssetRow) -> bool:
    return have_same_name(row, other) or not set(list_name_words(row)).isdisjoint(list_name_words(other))


def have_compatible_names(row: AssetRow, asset: Asset) -> bool:
    """True if one name only adds words to the other: "Mitre saw" fits "Saw", but not "Circular saw"."""
    fewer_words, more_words = sorted((set(list_name_words(item)) for item in (row, asset)), key=len)
    return have_same_name(row, asset) or (bool(fewer_words) and fewer_words <= more_words)


def have_same_category(row: AssetRow, other: Asset | AssetRow) -> bool:
    return bool(row.category_name) and build_name_key(row.category_name) == build_name_key(
        other.category_name
    )


def is_tag_conflict(row: AssetRow, asset: Asset) -> bool:
    """True if `row` appears to describe other equipment than `asset`, whose tag it has."""
    row_serial, asset_serial = normalise_serial(row.serial), normalise_serial(asset.serial)
    if row_serial and asset_serial:
        return row_serial != asset_serial
    is_tag_unreliable = has_generated_tag(asset) or asset.archived_at is not None
    has_other_category = are_contradictory(row.category_name, asset.category_name)
    return (is_tag_unreliable or has_other_category) and not have_compatible_names(row, asset)


def count_corrections(row: AssetRow, asset: Asset, default_site: Site | None) -> int:
    """Return how many separate corrections would turn `asset` into `row`, which has its name."""
    row_serial, asset_serial = normalise_serial(row.serial), normalise_serial(asset.serial)
    return sum(
        [
            bool(row.asset_tag) or bool(row_serial) != bool(asset_serial),
            are_contradictory(row_serial, asset_serial),
            bool(row.barcodes and asset.barcodes) and set(row.barcodes).isdisjoint(asset.barcodes),
            are_contradictory(row.category_name, asset.category_name),
            are_contradictory(row.make, asset.make) or are_contradictory(row.model, asset.model),
            (row.site or default_site or asset.site) != asset.site
            or are_contradictory(row.location, asset.location),
        ]
    )


def can_take_tag(asset: Asset, row: AssetRow) -> bool:
    """False if both have a tag from one series, which makes them two assets."""
    return not row.asset_tag or (has_generated_tag(asset) and not has_generated_tag(row))
