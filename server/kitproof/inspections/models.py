from django.contrib.postgres.fields import ArrayField
from django.db import models

from kitproof.accounts.models import Site
from kitproof.assets.models import Asset
from kitproof.assignments.models import Assignment
from kitproof.checklists.models import Template
from kitproof.core.models import FieldRecord, SharedEntity


class InspectionResult(models.TextChoices):
    PASS = "pass"  # noqa: S105
    FAIL = "fail"


class Inspection(SharedEntity, FieldRecord):
    """A submitted check. Only `flags` changes afterwards."""

    entity_name = "inspection"

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="inspections", db_index=False)
    # The asset's site when the inspection was received.
    site = models.ForeignKey(Site, models.PROTECT, related_name="+", db_index=False)
    assignment = models.ForeignKey(Assignment, models.PROTECT, related_name="inspections", null=True)
    template = models.ForeignKey(Template, models.PROTECT, related_name="+")
    template_version = models.PositiveIntegerField()
    answers = models.JSONField()
    photo_keys = ArrayField(models.UUIDField(), default=list)

    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    distance_m = models.FloatField(null=True)
    location_verified = models.BooleanField()
    location_reason = models.TextField(default="")

    result = models.CharField(max_length=4, choices=InspectionResult)
    ai_condition = models.JSONField()
    # Pass/fail and number items that were not answered N/A, and the labels of those that failed.
    assessed_item_count = models.PositiveSmallIntegerField()
    failed_item_labels = ArrayField(models.TextField(), default=list)

    started_at = models.DateTimeField()
    submitted_at = models.DateTimeField()
    # The earlier of `submitted_at` (device time) and `received_at`. Scheduling and ordering use it.
    checked_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "checked_at", "id"], name="inspection_time_index"),
            models.Index(fields=["asset", "checked_at", "id"], name="inspection_asset_index"),
            models.Index(fields=["site", "checked_at", "id"], name="inspection_site_index"),
            models.Index(fields=["author", "checked_at", "id"], name="inspection_author_index"),
        ]
