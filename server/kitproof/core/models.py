import uuid
from enum import Enum, auto
from typing import TYPE_CHECKING, Any, ClassVar, Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from kitproof.core import audiences

if TYPE_CHECKING:
    from kitproof.accounts.models import User

NO_ROWS = Q(pk__in=[])
# The rows of one bulk statement. With more, the ORM's temporary objects reach the garbage collector's
# oldest generation, and collection takes a large part of an import's time.
BULK_BATCH_SIZE = 50


class WriteCounter(models.Model):
    """Locked by every write, so `version` and `audit_sequence` increase in commit order."""

    organisation = models.OneToOneField("accounts.Organisation", models.PROTECT, primary_key=True)
    version = models.BigIntegerField(default=0)
    audit_sequence = models.BigIntegerField(default=0)
    audit_head_hash = models.CharField(max_length=64, default="")
    # A database restore replaces the epoch, which invalidates every sync cursor.
    epoch = models.UUIDField(default=uuid.uuid4)
    # The highest version of a deleted `sync.Change`. A cursor below it needs a full pull.
    pruned_version = models.BigIntegerField(default=0)


class VerificationLevel(Enum):
    """What verification compares between the rows of an entity and their audit entries."""

    # Every row needs an entry, and a field that no entry records must hold its default.
    EVIDENCE = auto()
    # Only the values that entries record, and `Entity.evidence_fields`.
    AUDITED_VALUES = auto()
    NONE = auto()


class Entity(models.Model):
    """A row that is written through `kitproof.writes` and therefore audited."""

    # Names the entity in audit entries, sync changes and WebSocket events.
    entity_name: ClassVar[str]
    # Secrets and derived values, by attribute name. They never enter an audit payload.
    unaudited_fields: ClassVar[frozenset[str]] = frozenset()
    verification_level: ClassVar[VerificationLevel] = VerificationLevel.EVIDENCE
    # Below the EVIDENCE level: the attributes that must hold their default unless an entry changed them.
    evidence_fields: ClassVar[frozenset[str]] = frozenset()

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    # Replaces `objects`, so that a query without an organisation filter stands out.
    unscoped: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True

    def get_audiences(self) -> list[str]:
        """Return the audiences that may see this row. Must agree with `build_visibility_filter`."""
        return [audiences.SUPERVISORS]

    def get_audit_asset_id(self) -> uuid.UUID | None:
        """Return the asset in whose audit trail changes to this row are listed."""
        return getattr(self, "asset_id", None)

    def get_audit_site_id(self) -> uuid.UUID | None:
        """Return the site in whose audit report changes to this row are listed."""
        return getattr(self, "site_id", None)

    def add_derived_audit_values(self, values: dict[str, Any]) -> dict[str, Any]:
        """Return `values`, one side of an audit payload, with any keys that only its description needs."""
        return values


class TenantEntity(Entity):
    """An entity of one organisation. Staff see no row unless a subclass allows it."""

    organisation = models.ForeignKey("accounts.Organisation", models.PROTECT, related_name="+")

    class Meta:
        abstract = True

    @classmethod
    def build_visibility_filter(cls, user: "User") -> Q:
        return Q() if user.is_supervisor else NO_ROWS

    @classmethod
    def get_organisation_rows(cls, organisation_id: uuid.UUID) -> models.QuerySet[Self]:
        return cls.unscoped.filter(organisation_id=organisation_id)

    @classmethod
    def get_visible_rows(cls, user: "User") -> models.QuerySet[Self]:
        return cls.filter_visible_rows(cls.unscoped.all(), user)

    @classmethod
    def filter_visible_rows(
        cls, rows: models.QuerySet[Self, Any], user: "User"
    ) -> models.QuerySet[Self, Any]:
        return rows.filter(cls.build_visibility_filter(user), organisation_id=user.organisation_id)


class SharedEntity(TenantEntity):
    """An entity that every member of the organisation may see."""

    class Meta:
        abstract = True

    @classmethod
    def build_visibility_filter(cls, user: "User") -> Q:
        return Q()

    def get_audiences(self) -> list[str]:
        return [audiences.MEMBERS]


class RecordFlag(models.TextChoices):
    """A reason for a Supervisor to review a stored field record."""

    LOCATION_UNVERIFIED = "location_unverified"
    CRITICAL_ITEM_NOT_APPLICABLE = "critical_item_not_applicable"
    DEVICE_CLOCK_AHEAD = "device_clock_ahead"
    ASSET_ARCHIVED = "asset_archived"
    ASSIGNMENT_CLOSED = "assignment_closed"
    TEMPLATE_OUTDATED = "template_outdated"
    MEDIA_MISSING = "media_missing"
    NOTHING_INSPECTED = "nothing_inspected"
    CRITICAL_ITEMS_SKIPPED = "critical_items_skipped"
    STARTED_BEFORE_REPAIR = "started_before_repair"
    ANSWERS_STALE = "answers_stale"
    DURATION_IMPLAUSIBLE = "duration_implausible"
    METER_READING_LOWER = "meter_reading_lower"
    METER_READING_HIGH = "meter_reading_high"
    SIGNATURE_BLANK = "signature_blank"
    PHOTO_UNRELATED = "photo_unrelated"


class PhotoRefusalReason(models.TextChoices):
    """Why condition assessment could not use a photo. The label is what a record notes."""

    DARK = "photo_dark", "Photo too dark for the AI"
    BLURRED = "photo_blurred", "Photo too blurred for the AI"
    UNRELATED = "photo_unrelated", "Photo does not look like this asset"


class FieldRecord(TenantEntity):
    """A record made on a device, possibly offline. Its `id` is the device's `clientId`."""

    author = models.ForeignKey("accounts.User", models.PROTECT, related_name="+")
    received_at = models.DateTimeField(default=timezone.now)
    recorded_offline = models.BooleanField(default=False)
    flags = ArrayField(models.CharField(max_length=40, choices=RecordFlag), default=list)

    class Meta:
        abstract = True
