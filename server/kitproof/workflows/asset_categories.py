"""Every change to the category of a stored asset goes through `change_categories`."""

from collections.abc import Mapping

from kitproof.assets.categories import resolve_categories
from kitproof.assets.models import Asset, Category
from kitproof.certificates.blocks import refresh_blocks
from kitproof.writes.transaction import Write


def change_categories_by_name(write: Write, names_by_asset: Mapping[Asset, str]) -> None:
    """An unknown name creates a category, and a blank name leaves the asset without one."""
    lookup = resolve_categories(write, names_by_asset.values())
    change_categories(write, {asset: lookup.find_category(name) for asset, name in names_by_asset.items()})


def change_categories(write: Write, categories_by_asset: Mapping[Asset, Category | None]) -> None:
    write.update_rows(
        (asset, {"category": category, "category_name": category.name if category else ""})
        for asset, category in categories_by_asset.items()
    )
    refresh_blocks(write, list(categories_by_asset))
