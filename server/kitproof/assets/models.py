import uuid
from datetime import datetime
from typing import Any, NamedTuple

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q, Value
from django.db.models.functions import Replace, Upper
from django.utils import timezone

from kitproof.accounts.models import Site, Team, User
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import FieldRecord, SharedEntity
from kitproof.core.text_keys import KEY_SEPARATOR, build_search_text, build_sort_key, join_texts

MAX_ASSET_TAG_LENGTH = 40
MAX_REFERENCE_PHOTO_COUNT = 5
MAX_INTERVAL_DAYS = 3650
UNSERVICEABLE_SCORE = 1
MAX_BARCODE_COUNT = 10
MAX_BARCODE_LENGTH = 500
MAX_CUSTOM_FIELD_COUNT = 50
SEARCHED_TEXT = join_texts(
    " ",
    "name",
    Replace("asset_tag", Value(" ")),
    Replace("serial", Value(" ")),
    "category_name",
    "make",
    "model",
    "location",
)


class AssetStatus(models.TextChoices):
    AVAILABLE = "available"
    ON_LOAN = "on_loan"
    OUT_OF_SERVICE = "out_of_service"
    ARCHIVED = "archived"


class ArchiveReason(models.TextChoices):
    SCRAPPED = "scrapped"
    SOLD = "sold"
    OFF_HIRED = "off_hired", "Off-hired"
    LOST = "lost"
    STOLEN = "stolen"


class StatusPeriod(NamedTuple):
    status: str
    started_at: datetime


class IntervalUnit(models.TextChoices):
    SHIFT = "shift"
    DAY = "day"
    MONTH = "month"
    METER = "meter"


class DueReason(models.TextChoices):
    """What set a schedule's `next_due_at`."""

    FIRST_CHECK = "first_check"
    INTERVAL = "interval"
    # A Supervisor moved the date before it had passed.
    RESCHEDULED = "rescheduled"
    # A Supervisor moved the date after it had passed, so the schedule stays overdue until a pass.
    LAPSED = "lapsed"
    REINSPECTION = "reinspection"
    # The meter has reached the due reading, so the schedule is overdue. The date is that of its assignment.
    METER_REACHED = "meter_reached"


class Category(SharedEntity):
    """A kind of equipment. A new field needs a rule in `category_merging.MERGE_RULES`."""

    entity_name = "category"

    # Unique by `build_name_key`, which the services compare under the lock.
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # Names that it had, or that were merged into it. A request or file that uses one means this category.
    former_names = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), default=list)
    # The name of a Material Design icon, or blank for the generic one.
    icon = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    # The default schedules of its assets, as the API returns them. The primary schedule is first.
    schedules = models.JSONField(default=list)
    # A list of `timed_blocks.CertificateRequirement`.
    certificate_requirements = models.JSONField(default=list, db_default=[])
    # A user of its assets needs a qualification of any one of these types.
    qualification_type_ids = ArrayField(models.UUIDField(), default=list, db_default=[])
    # The teams that `schedules` names. The relation keeps them from being deleted.
    schedule_teams = models.ManyToManyField(Team, related_name="+")
    # True for a starter category until a Supervisor saves it.
    is_starter = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["organisation", "name"], name="category_name_unique")]


class Asset(SharedEntity):
    entity_name = "asset"
    unaudited_fields = frozenset(
        {
            "category_name",
            "template_id",
            "interval_days",
            "next_due_at",
            "status_changed_at",
            "schedule_summaries",
            "open_issue_summaries",
            "one_off_summaries",
            "booked_periods",
            "loan_due_at",
            "in_date_until",
            "certificate_summaries",
            "blocked_from",
            "next_block_at",
            "last_check",
            "imported_check_at",
            "condition_assessed_at",
            "has_history",
            "moved_at",
            "last_seen",
            "sort_key",
            "search_text",
        }
    )

    site = models.ForeignKey(Site, models.PROTECT, related_name="assets")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    category = models.ForeignKey(Category, models.PROTECT, related_name="assets", null=True)
    # A copy of `category.name`, or blank.
    category_name = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    make = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    model = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    serial = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    asset_tag = models.CharField(max_length=MAX_ASSET_TAG_LENGTH)
    barcodes = ArrayField(models.CharField(max_length=MAX_BARCODE_LENGTH), default=list)
    # Where it is kept within `site`.
    location = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    # When a transfer, edit or import last set `site` and `location`. An earlier transfer changes neither.
    moved_at = models.DateTimeField(null=True)
    # Written by `sightings.record_sighting`.
    last_seen = models.JSONField(null=True)
    # A list of `{label, value}`.
    custom_fields = models.JSONField(default=list)
    photo_keys = ArrayField(models.UUIDField(), default=list)
    responsible_team = models.ForeignKey(Team, models.PROTECT, related_name="+", null=True)

    # Derived by `status.derive_asset_values`, so that a page of assets and its filters need no other table.
    status = models.CharField(max_length=16, choices=AssetStatus, default=AssetStatus.AVAILABLE)
    status_changed_at = models.DateTimeField(default=timezone.now)
    schedule_summaries = models.JSONField(default=list)
    open_issue_summaries = models.JSONField(default=list)
    one_off_summaries = models.JSONField(default=list)
    booked_periods = models.JSONField(default=list)
    loan_due_at = models.DateTimeField(null=True)
    # The last instant at which no inspection is required. Null if one is required whatever the time.
    in_date_until = models.DateTimeField(null=True)
    certificate_summaries = models.JSONField(default=list, db_default=[])
    # The start of the earliest timed block, past or future. `status` lags behind it until the next scan.
    blocked_from = models.DateTimeField(null=True)
    # The start of the earliest timed block whose effects `certificates.blocks` has yet to apply.
    next_block_at = models.DateTimeField(null=True)
    # Those of the primary schedule, and the earliest due time of any schedule.
    template = models.ForeignKey(Template, models.PROTECT, related_name="+")
    interval_days = models.PositiveIntegerField()
    next_due_at = models.DateTimeField()

    last_check_at = models.DateTimeField(null=True)
    last_check = models.JSONField(null=True)
    # The `last_check_at` that an import set. It counts as a pass of the primary schedule.
    imported_check_at = models.DateTimeField(null=True)
    returned_to_service_at = models.DateTimeField(null=True)
    condition_score = models.PositiveSmallIntegerField(null=True)
    condition_assessed_at = models.DateTimeField(null=True)
    # The latest reading that was plausible or that a Supervisor accepted.
    meter_reading = models.FloatField(null=True)
    meter_read_at = models.DateTimeField(null=True)
    meter_unit = models.TextField(default="", db_default="")

    has_history = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    missing_since = models.DateTimeField(null=True)
    # When it was last marked found.
    found_at = models.DateTimeField(null=True)
    archived_at = models.DateTimeField(null=True)
    archive_reason = models.CharField(max_length=16, choices=ArchiveReason, default="", blank=True)
    # A deleted asset is also archived. It is kept because a record for it may still be on a device.
    deleted_at = models.DateTimeField(null=True)

    sort_key = models.GeneratedField(
        expression=join_texts(KEY_SEPARATOR, build_sort_key("name"), build_sort_key("asset_tag")),
        output_field=models.TextField(db_collation="C"),
        db_persist=True,
    )
    search_text = models.GeneratedField(
        expression=build_search_text(SEARCHED_TEXT), output_field=models.TextField(), db_persist=True
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                "organisation", Upper("asset_tag"), condition=Q(deleted_at=None), name="asset_tag_unique"
            )
        ]
        indexes = [
            models.Index(fields=["organisation", "sort_key", "id"], name="asset_order_index"),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="asset_search_index"),
            GinIndex(fields=["barcodes"], name="asset_barcode_index"),
            models.Index(
                fields=["next_block_at"], condition=~Q(next_block_at=None), name="asset_next_block_index"
            ),
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q(deleted_at=None)

    def get_audit_asset_id(self) -> uuid.UUID:
        return self.id

    @property
    def current_status(self) -> StatusPeriod:
        return self.get_status(timezone.now())

    def get_status(self, at: datetime) -> StatusPeriod:
        """Return the stored status, unless a timed block has begun by `at`."""
        is_in_service = self.status in (AssetStatus.AVAILABLE, AssetStatus.ON_LOAN)
        if is_in_service and self.blocked_from and self.blocked_from <= at:
            return StatusPeriod(AssetStatus.OUT_OF_SERVICE, self.blocked_from)
        return StatusPeriod(self.status, self.status_changed_at)


class MissingReport(FieldRecord):
    """Its author could not find the assets. A stocktake reports many at once."""

    entity_name = "missingReport"

    asset_ids = ArrayField(models.UUIDField())
    note = models.TextField(default="")
    reported_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "reported_at", "id"], name="missing_report_time_index"),
            GinIndex(fields=["asset_ids"], name="missing_report_asset_index"),
        ]

    def get_audit_asset_id(self) -> uuid.UUID | None:
        return self.asset_ids[0] if len(self.asset_ids) == 1 else None


class Schedule(SharedEntity):
    """A recurring inspection of one asset with one template. `schedules.py` computes its state."""

    entity_name = "schedule"

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="schedules")
    # The schedule whose template and interval are the asset's own, and which a repair makes due again.
    is_primary = models.BooleanField()
    template = models.ForeignKey(Template, models.PROTECT, related_name="+")
    interval_count = models.PositiveIntegerField()
    interval_unit = models.CharField(max_length=16, choices=IntervalUnit, default=IntervalUnit.DAY)
    # A use-based schedule restricts its asset like any other, but has no assignment.
    is_use_based = models.BooleanField(default=False)
    # Null means the asset's responsible team.
    team = models.ForeignKey(Team, models.PROTECT, related_name="+", null=True)
    last_passed_at = models.DateTimeField(null=True)
    # For the unit METER: the reading at the last pass, on the scale of the current meter.
    last_passed_reading = models.FloatField(null=True)
    # Null while a schedule with the unit METER waits for its due reading.
    next_due_at = models.DateTimeField(null=True)
    due_reason = models.CharField(max_length=16, choices=DueReason)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["asset"], condition=Q(is_primary=True), name="schedule_primary_unique"
            )
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q(asset__deleted_at=None)

    def get_audit_site_id(self) -> uuid.UUID:
        return self.asset.site_id

    def add_derived_audit_values(self, values: dict[str, Any]) -> dict[str, Any]:
        """An update's `values` hold only the changed fields, but `interval` has the count and the unit."""
        if "intervalCount" not in values and "intervalUnit" not in values:
            return values
        interval = {
            "count": values.get("intervalCount", self.interval_count),
            "unit": values.get("intervalUnit", self.interval_unit),
        }
        return values | {"interval": interval}


class EndedTimedBlock(models.Model):
    """A past period in which a certificate or a timed defect blocked the asset. Only analytics reads it."""

    asset = models.ForeignKey(Asset, models.CASCADE, related_name="+")
    site = models.ForeignKey(Site, models.PROTECT, related_name="+", db_index=False)
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["site", "ended_at"], name="ended_block_time_index")]
