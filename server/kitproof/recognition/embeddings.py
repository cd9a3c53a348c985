"""Computes and stores the embeddings of an asset's reference photos."""

import logging
from uuid import UUID

from kitproof.assets.models import Asset
from kitproof.core.errors import RequestError
from kitproof.media.images import STORED_MAX_EDGE_PX, decode_image
from kitproof.media.models import Media
from kitproof.media.storage import STORAGE_ERRORS, get_media_storage
from kitproof.recognition.engine.encoding import encode_features
from kitproof.recognition.engine.features import extract_features
from kitproof.recognition.engine.shortlist import build_shortlist_vector
from kitproof.recognition.models import EMBEDDING_VERSION, ReferenceEmbedding
from kitproof.recognition.selectors import get_assets_lacking_embeddings
from kitproof.writes.transaction import begin_system_write

logger = logging.getLogger(__name__)


def store_missing_embeddings(asset_id: UUID) -> None:
    asset = get_assets_lacking_embeddings().filter(pk=asset_id).first()
    if asset is None:
        return
    embedded_keys = ReferenceEmbedding.unscoped.filter(asset=asset, version=EMBEDDING_VERSION).values(
        "media_id"
    )
    photos = Media.get_organisation_rows(asset.organisation_id).filter(pk__in=asset.photo_keys)
    for media in photos.exclude(uploaded_at=None).exclude(pk__in=embedded_keys):
        try:
            store_embedding(asset, media)
        except (*STORAGE_ERRORS, RequestError):
            logger.exception("The file of reference photo %s is missing or unreadable.", media.id)


def store_embedding(asset: Asset, media: Media) -> None:
    with get_media_storage().open(media.storage_name) as photo_file:
        image = decode_image(photo_file, max_edge_px=STORED_MAX_EDGE_PX, field_name="photo")
    features = extract_features(image)
    embedding = ReferenceEmbedding(
        organisation_id=asset.organisation_id,
        asset=asset,
        media=media,
        version=EMBEDDING_VERSION,
        shortlist_vector=build_shortlist_vector(features).tobytes(),
        features=encode_features(features),
    )
    with begin_system_write(asset.organisation_id):
        # Another worker may have stored the same embedding in the meantime.
        ReferenceEmbedding.unscoped.bulk_create([embedding], ignore_conflicts=True)
        ReferenceEmbedding.unscoped.filter(asset=asset, media=media, version__lt=EMBEDDING_VERSION).delete()
