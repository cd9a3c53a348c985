from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.core.errors import NotFoundError


def list_assets_by_ids(user: User, asset_ids: Sequence[UUID], *, can_omit_unknown: bool) -> list[Asset]:
    """Return them in name order. An id that `user` cannot see raises, unless `can_omit_unknown` is set."""
    if not can_omit_unknown:
        validate_assets_exist(user, asset_ids)
    assets = Asset.get_visible_rows(user).filter(pk__in=asset_ids)
    return list(assets.prefetch_related("site").order_by("sort_key", "id"))


def validate_assets_exist(user: User, asset_ids: Sequence[UUID]) -> None:
    known_ids = Asset.get_visible_rows(user).filter(pk__in=asset_ids).values_list("id", flat=True)
    if unknown_ids := set(asset_ids) - set(known_ids):
        raise NotFoundError("not_found", f"No asset has the id {min(unknown_ids)}.", field_name="assetIds")
