import uuid

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models import Q
from django.db.models.functions import Upper
from django.utils import timezone

from kitproof.accounts.models import Site, Team, User
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import SharedEntity

MAX_ASSET_TAG_LENGTH = 40
MAX_REFERENCE_PHOTO_COUNT = 5
MAX_INTERVAL_DAYS = 3650
UNSERVICEABLE_SCORE = 1
SEARCH_FIELDS = ["name", "asset_tag", "serial"]


class AssetStatus(models.TextChoices):
    AVAILABLE = "available"
    ON_LOAN = "on_loan"
    OUT_OF_SERVICE = "out_of_service"
    ARCHIVED = "archived"


class IntervalUnit(models.TextChoices):
    DAY = "day"


class DueReason(models.TextChoices):
    """What set a schedule's `next_due_at`."""

    FIRST_CHECK = "first_check"
    INTERVAL = "interval"
    # A Supervisor moved the date before it had passed.
    RESCHEDULED = "rescheduled"
    # A Supervisor moved the date after it had passed, so the schedule stays overdue until a pass.
    LAPSED = "lapsed"
    REINSPECTION = "reinspection"


class Asset(SharedEntity):
    entity_name = "asset"
    unaudited_fields = frozenset(
        {"status_changed_at", "loan_due_at", "last_check", "condition_assessed_at", "has_history"}
    )

    site = models.ForeignKey(Site, models.PROTECT, related_name="assets")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    category = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    serial = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    asset_tag = models.CharField(max_length=MAX_ASSET_TAG_LENGTH)
    photo_keys = ArrayField(models.UUIDField(), default=list)
    interval_days = models.PositiveIntegerField()
    template = models.ForeignKey(Template, models.PROTECT, related_name="assets")
    responsible_team = models.ForeignKey(Team, models.PROTECT, related_name="assets", null=True)

    # Written only by `status.refresh_asset_status`.
    status = models.CharField(max_length=16, choices=AssetStatus, default=AssetStatus.AVAILABLE)
    status_changed_at = models.DateTimeField(default=timezone.now)
    loan_due_at = models.DateTimeField(null=True)

    last_check_at = models.DateTimeField(null=True)
    last_check = models.JSONField(null=True)
    next_due_at = models.DateTimeField()
    returned_to_service_at = models.DateTimeField(null=True)
    condition_score = models.PositiveSmallIntegerField(null=True)
    condition_assessed_at = models.DateTimeField(null=True)

    has_history = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    archived_at = models.DateTimeField(null=True)
    # A deleted asset is also archived. It is kept because a record for it may still be on a device.
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                "organisation", Upper("asset_tag"), condition=Q(deleted_at=None), name="asset_tag_unique"
            )
        ]
        indexes = [
            models.Index(fields=["organisation", "name", "id"], name="asset_name_index"),
            # `icontains` compares UPPER(column), so the trigram index must be on that expression.
            GinIndex(
                *(OpClass(Upper(name), name="gin_trgm_ops") for name in SEARCH_FIELDS),
                name="asset_search_index",
            ),
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q(deleted_at=None)

    def get_audit_asset_id(self) -> uuid.UUID:
        return self.id
