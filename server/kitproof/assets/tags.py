"""Generated asset tags are the category's initials and a number, such as PT-008."""

import re
from collections.abc import Iterator, Sequence
from itertools import count

from kitproof.assets.models import Asset
from kitproof.core.errors import ConflictError

DEFAULT_PREFIX = "AS"


def get_tag_prefix(category: str) -> str:
    words: list[str] = re.findall(r"[A-Z]+", category.upper())
    if len(words) > 1:
        return words[0][0] + words[-1][0]
    return words[0][:2] if words else DEFAULT_PREFIX


def generate_unused_tags(prefix: str, assets: Sequence[Asset]) -> Iterator[str]:
    stored_assets = Asset.get_organisation_rows(assets[0].organisation_id)
    stored_tags = stored_assets.filter(asset_tag__istartswith=f"{prefix}-").values_list(
        "asset_tag", flat=True
    )
    used_tags = {tag.upper() for tag in (*stored_tags, *(asset.asset_tag for asset in assets))}
    candidates = (f"{prefix}-{number:03}" for number in count(1))
    return (tag for tag in candidates if tag not in used_tags)


def generate_tag(asset: Asset) -> str:
    return next(generate_unused_tags(get_tag_prefix(asset.category_name), [asset]))


def fill_blank_tags(assets: Sequence[Asset]) -> None:
    generators: dict[str, Iterator[str]] = {}
    for asset in assets:
        if not asset.asset_tag:
            prefix = get_tag_prefix(asset.category_name)
            if prefix not in generators:
                generators[prefix] = generate_unused_tags(prefix, assets)
            asset.asset_tag = next(generators[prefix])


def is_tag_used_by_other_asset(asset: Asset, asset_tag: str) -> bool:
    other_assets = (
        Asset.get_organisation_rows(asset.organisation_id).filter(deleted_at=None).exclude(pk=asset.pk)
    )
    return other_assets.filter(asset_tag__iexact=asset_tag).exists()


def validate_tag(asset: Asset, asset_tag: str) -> None:
    if asset_tag and is_tag_used_by_other_asset(asset, asset_tag):
        raise ConflictError(
            "asset_tag_in_use", f"Another asset has the tag {asset_tag!r}.", field_name="assetTag"
        )
