from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, Q, QuerySet

from kitproof.assets.models import Asset
from kitproof.recognition.models import EMBEDDING_VERSION, ReferenceEmbedding

IS_MATCHABLE = Q(asset__archived_at=None, asset__photo_keys__contains=[F("media_id")])


def get_readable_embeddings(organisation_id: UUID) -> QuerySet[ReferenceEmbedding]:
    """They include those of an earlier version, which match until they are replaced."""
    return ReferenceEmbedding.unscoped.filter(organisation_id=organisation_id, version__lte=EMBEDDING_VERSION)


def get_assets_lacking_embeddings() -> QuerySet[Asset]:
    """Return the unarchived assets, of any organisation, with a reference photo that is not embedded."""
    embeddings = ReferenceEmbedding.unscoped.filter(asset=OuterRef("pk"), version=EMBEDDING_VERSION)
    return Asset.unscoped.filter(archived_at=None).exclude(
        photo_keys__contained_by=ArraySubquery(embeddings.values("media_id"))
    )
