from django.db import models

from kitproof.assets.models import Asset
from kitproof.media.models import Media

# Increase it with any change to `engine` or its codebook that alters an embedding. The engine must still
# match the earlier versions. Version 2 added `Appearance`.
EMBEDDING_VERSION = 2


class ReferenceEmbedding(models.Model):
    """The derived, unaudited description of one reference photo. Rows are never updated.

    They are inserted under the write lock, so an organisation's ids increase in commit order.
    """

    organisation = models.ForeignKey(
        "accounts.Organisation", models.CASCADE, related_name="+", db_index=False
    )
    asset = models.ForeignKey(Asset, models.CASCADE, related_name="+", db_index=False)
    media = models.ForeignKey(Media, models.CASCADE, related_name="+")
    version = models.PositiveSmallIntegerField()
    shortlist_vector = models.BinaryField()
    features = models.BinaryField()

    unscoped = models.Manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["asset", "media", "version"], name="reference_embedding_unique")
        ]
        indexes = [models.Index(fields=["organisation", "id"], name="reference_embedding_index")]
