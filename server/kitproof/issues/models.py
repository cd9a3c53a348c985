from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset
from kitproof.core.intervals import build_interval_end
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import FieldRecord, SharedEntity
from kitproof.core.text_keys import build_search_text
from kitproof.inspections.models import Inspection


class Severity(models.TextChoices):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


class IssueStatus(models.TextChoices):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class Issue(SharedEntity, FieldRecord):
    entity_name = "issue"
    unaudited_fields = frozenset({"search_text"})

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="issues", db_index=False)
    # The asset's site when the issue was reported.
    site = models.ForeignKey(Site, models.PROTECT, related_name="+")
    inspection = models.ForeignKey(Inspection, models.PROTECT, related_name="issues", null=True)
    # The template item whose failure opened the issue, if that failure does not block the asset.
    item_id = models.UUIDField(null=True)
    # The certificate whose report lists the issue as a defect.
    certificate_id = models.UUIDField(null=True)
    # A timed defect blocks the asset after this day, although `is_blocking` stays False.
    fix_by = models.DateField(null=True)
    severity = models.CharField(max_length=16, choices=Severity)
    # While a blocking issue is unresolved, the asset is out of service.
    is_blocking = models.BooleanField()
    description = models.TextField()
    photo_keys = ArrayField(models.UUIDField(), default=list)
    status = models.CharField(max_length=16, choices=IssueStatus, default=IssueStatus.OPEN)
    reported_at = models.DateTimeField()
    acknowledged_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    acknowledged_at = models.DateTimeField(null=True)
    resolved_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    resolved_at = models.DateTimeField(null=True)
    resolution_note = models.TextField(default="")
    resolution_photo_keys = ArrayField(models.UUIDField(), default=list)
    # Free text, because the repairer is often a contractor.
    repaired_by = models.CharField(max_length=MAX_NAME_LENGTH, default="", db_default="")
    repair_cost_pence = models.PositiveIntegerField(null=True)
    job_sheet_keys = ArrayField(models.UUIDField(), default=list, db_default=[])

    search_text = models.GeneratedField(
        expression=build_search_text("description"), output_field=models.TextField(), db_persist=True
    )

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "reported_at", "id"], name="issue_time_index"),
            models.Index(fields=["asset", "reported_at", "id"], name="issue_asset_index"),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="issue_search_index"),
            models.Index(
                fields=["organisation", "id"], condition=Q(resolved_at=None), name="issue_unresolved_index"
            ),
            models.Index(
                "organisation",
                build_interval_end("resolved_at"),
                include=["reported_at", "resolved_at", "asset", "site", "is_blocking", "severity"],
                name="issue_interval_index",
            ),
        ]
