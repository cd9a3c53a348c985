from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, Q, QuerySet

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset
from kitproof.core.errors import TooLargeError, UnprocessableError
from kitproof.vision.models import EMBEDDING_VERSION, ReferenceEmbedding

MAX_LABEL_COUNT = 20_000

IS_MATCHABLE = Q(asset__archived_at=None, asset__photo_keys__contains=[F("media_id")])


def get_current_embeddings(organisation_id: UUID) -> QuerySet[ReferenceEmbedding]:
    return ReferenceEmbedding.unscoped.filter(organisation_id=organisation_id, version=EMBEDDING_VERSION)


def get_assets_lacking_embeddings() -> QuerySet[Asset]:
    """Return the unarchived assets, of any organisation, with a reference photo that is not embedded."""
    embeddings = ReferenceEmbedding.unscoped.filter(asset=OuterRef("pk"), version=EMBEDDING_VERSION)
    return Asset.unscoped.filter(archived_at=None).exclude(
        photo_keys__contained_by=ArraySubquery(embeddings.values("media_id"))
    )


def list_assets_to_label(*, user: User, site: Site | None = None, asset: Asset | None = None) -> list[Asset]:
    assets = Asset.get_visible_rows(user).filter(archived_at=None).only("name", "asset_tag")
    if site:
        assets = assets.filter(site=site)
    if asset:
        assets = assets.filter(pk=asset.pk)
    asset_count = assets.count()
    if asset_count == 0:
        raise UnprocessableError("no_assets_to_label", "No unarchived asset matches siteId and assetId.")
    if asset_count > MAX_LABEL_COUNT:
        raise TooLargeError("too_many_labels", f"{asset_count} assets match; the limit is {MAX_LABEL_COUNT}.")
    return list(assets.order_by("asset_tag"))
