from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset
from kitproof.assets.selectors import validate_assets_exist
from kitproof.core.errors import TooLargeError, UnprocessableError
from kitproof.core.text_keys import build_sort_key

MAX_LABEL_COUNT = 20_000


def list_assets_to_label(
    *, user: User, site: Site | None = None, asset: Asset | None = None, asset_ids: Sequence[UUID] = ()
) -> list[Asset]:
    assets = Asset.get_visible_rows(user).filter(archived_at=None).only("name", "asset_tag")
    if site:
        assets = assets.filter(site=site)
    if asset:
        assets = assets.filter(pk=asset.pk)
    if asset_ids:
        assets = assets.filter(pk__in=asset_ids)
        validate_assets_exist(user, asset_ids)
    asset_count = assets.count()
    if asset_count == 0:
        raise UnprocessableError("no_assets_to_label", "No unarchived asset matches the selection.")
    if asset_count > MAX_LABEL_COUNT:
        raise TooLargeError("too_many_labels", f"{asset_count} assets match; the limit is {MAX_LABEL_COUNT}.")
    return list(assets.order_by(build_sort_key("asset_tag")))
