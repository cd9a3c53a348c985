from datetime import datetime, timedelta
from typing import TypedDict

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from kitproof.accounts.models import Site, User
from kitproof.assets.models import UNSERVICEABLE_SCORE, Asset
from kitproof.assignments.models import Assignment
from kitproof.checklists.models import Template
from kitproof.core.models import FieldRecord, SharedEntity


class InspectionResult(models.TextChoices):
    PASS = "pass"  # noqa: S105
    FAIL = "fail"


class ReadingAcceptance(models.TextChoices):
    """Why a Supervisor accepted a flagged meter reading."""

    CORRECTION = "correction"
    REPLACEMENT = "replacement"


class ItemIssue(TypedDict):
    itemId: str
    issueId: str


IS_BLOCKING = Q(result=InspectionResult.FAIL) | Q(ai_condition__score=UNSERVICEABLE_SCORE)
# A flag that is raised after a review, such as missing media, needs another review.
NEEDS_REVIEW = (IS_BLOCKING & Q(reviewed_at=None)) | ~Q(flags__contained_by=F("reviewed_flags"))
HAS_FAILED_ITEMS = ~Q(failed_item_labels=[])


class Inspection(SharedEntity, FieldRecord):
    """A submitted inspection. Only its flags, its review and the acceptance of its reading change."""

    entity_name = "inspection"
    # The audit entry of the issue names the inspection, and Staff must not read a colleague's shift.
    unaudited_fields = frozenset({"blocking_issue_id", "shift_end_at"})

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
    # Not foreign keys, since an issue refers to its inspection.
    blocking_issue_id = models.UUIDField(null=True)
    # An `ItemIssue` for each failed item that does not block the asset.
    item_issues = models.JSONField(default=list)

    # Both on the device's clock.
    started_at = models.DateTimeField()
    submitted_at = models.DateTimeField()
    # Orders inspections. It is `received_at`, or for an offline record `submitted_at` if that is earlier.
    checked_at = models.DateTimeField()
    # The end of the author's rostered shift, as the rota stood at receipt.
    shift_end_at = models.DateTimeField(null=True)

    # The answer to the meter item, and the reading that the asset had at `checked_at`.
    meter_reading = models.FloatField(null=True)
    previous_meter_reading = models.FloatField(null=True)
    meter_unit = models.TextField(default="", db_default="")
    # The units that the reading adds to the asset's usage. Null unless the reading is plausible or accepted.
    meter_usage = models.FloatField(null=True)
    reading_acceptance = models.CharField(max_length=16, choices=ReadingAcceptance, null=True)  # noqa: DJ001

    reviewed_at = models.DateTimeField(null=True)
    reviewed_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True, db_index=False)
    reviewed_flags = ArrayField(models.CharField(max_length=40), default=list)
    # True if the reviewer did not accept an inspection flagged CRITICAL_ITEMS_SKIPPED.
    is_rejected = models.BooleanField(default=False)

    class Meta:
        indexes = [
            # `include` lets analytics use an index-only scan.
            models.Index(
                fields=["organisation", "checked_at", "id"],
                include=["site", "author", "assessed_item_count", "location_verified", "result"],
                name="inspection_time_index",
            ),
            models.Index(
                fields=["organisation", "checked_at"],
                condition=HAS_FAILED_ITEMS,
                name="inspection_failed_item_index",
            ),
            models.Index(
                fields=["organisation", "checked_at"],
                include=["site", "asset", "meter_unit", "meter_usage"],
                condition=Q(meter_usage__isnull=False),
                name="inspection_meter_index",
            ),
            models.Index(fields=["asset", "checked_at", "id"], name="inspection_asset_index"),
            models.Index(fields=["site", "checked_at", "id"], name="inspection_site_index"),
            models.Index(fields=["author", "checked_at", "id"], name="inspection_author_index"),
            models.Index(
                fields=["reviewed_by"],
                condition=Q(reviewed_by__isnull=False),
                name="inspection_reviewer_index",
            ),
            models.Index(
                fields=["organisation", "checked_at", "id"],
                condition=NEEDS_REVIEW,
                name="inspection_review_index",
            ),
        ]

    @property
    def is_blocking(self) -> bool:
        """Whether the inspection opens a blocking issue. A pass does if its score is Unserviceable."""
        return self.result == InspectionResult.FAIL or self.ai_condition["score"] == UNSERVICEABLE_SCORE

    @property
    def needs_review(self) -> bool:
        """The value of `NEEDS_REVIEW` for this row."""
        has_unreviewed_flag = not set(self.flags) <= set(self.reviewed_flags)
        return (self.is_blocking and self.reviewed_at is None) or has_unreviewed_flag

    @property
    def is_reading_accepted(self) -> bool:
        return self.meter_usage is not None

    @property
    def duration(self) -> timedelta:
        return max(self.submitted_at - self.started_at, timedelta())

    @property
    def corrected_started_at(self) -> datetime:
        """The start on the clock of `checked_at`, which for an online record is the server's."""
        return self.checked_at - self.duration
