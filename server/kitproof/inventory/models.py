import uuid

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from kitproof.accounts.models import Site, User
from kitproof.core import audiences
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import FieldRecord


class Transfer(FieldRecord):
    """Its author moved the assets to `site`."""

    entity_name = "transfer"

    asset_ids = ArrayField(models.UUIDField())
    site = models.ForeignKey(Site, models.PROTECT, related_name="+")
    location = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    moved_at = models.DateTimeField()
    # The previous `{siteId, location}` by asset id. An asset that a later move had already placed is absent.
    origins = models.JSONField(default=dict)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "moved_at", "id"], name="transfer_time_index"),
            GinIndex(fields=["asset_ids"], name="transfer_asset_index"),
        ]

    @property
    def superseded_asset_ids(self) -> list[uuid.UUID]:
        return [asset_id for asset_id in self.asset_ids if str(asset_id) not in self.origins]


class Stocktake(FieldRecord):
    """A count of `site`, or of one `location` in it. Its result is fixed when it is stored."""

    entity_name = "stocktake"

    site = models.ForeignKey(Site, models.PROTECT, related_name="+")
    location = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    started_at = models.DateTimeField()
    submitted_at = models.DateTimeField()
    found_asset_ids = ArrayField(models.UUIDField(), default=list)
    missing_asset_ids = ArrayField(models.UUIDField(), default=list)
    unexpected_asset_ids = ArrayField(models.UUIDField(), default=list)
    on_loan_asset_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        indexes = [models.Index(fields=["organisation", "submitted_at", "id"], name="stocktake_time_index")]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_supervisor else Q(author=user)

    def get_audiences(self) -> list[str]:
        return [audiences.SUPERVISORS, audiences.get_user_audience(self.author_id)]
