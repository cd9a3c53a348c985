from typing import TypedDict

from django.db import models
from django.db.models import Q

from kitproof.accounts.models import Site
from kitproof.assets.models import Asset
from kitproof.core.documented_records import DocumentedRecord, RecordType
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import SharedEntity

MAX_DEFECT_COUNT = 20
MAX_VISIT_ASSET_COUNT = 500


class DefectKind(models.TextChoices):
    DANGEROUS = "dangerous"
    TIMED = "timed"
    OBSERVATION = "observation"


class StoredDefect(TypedDict):
    description: str
    kind: str
    fixBy: str | None
    issueId: str


class CertificateType(RecordType):
    entity_name = "certificateType"


class Certificate(SharedEntity, DocumentedRecord):
    entity_name = "certificate"
    unaudited_fields = frozenset({"is_current"})

    asset = models.ForeignKey(Asset, models.PROTECT, related_name="+", db_index=False)
    # The asset's site when the certificate was recorded.
    site = models.ForeignKey(Site, models.PROTECT, related_name="+")
    certificate_type = models.ForeignKey(CertificateType, models.PROTECT, related_name="+")
    examined_on = models.DateField()
    # It is valid to the end of this day at the asset's current site.
    expires_on = models.DateField()
    examiner_name = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    examiner_company = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    # A list of `StoredDefect`.
    defects = models.JSONField(default=list)
    # The `clientId` of the examiner's visit that recorded it.
    visit_id = models.UUIDField(null=True)
    # True for the one certificate that counts for its asset and type.
    is_current = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "examined_on", "id"], name="certificate_time_index"),
            models.Index(fields=["asset", "examined_on", "id"], name="certificate_asset_index"),
            models.Index(fields=["asset"], condition=Q(is_current=True), name="certificate_current_index"),
            models.Index(
                fields=["organisation", "expires_on"],
                condition=Q(is_current=True),
                name="certificate_due_index",
            ),
            models.Index(fields=["visit_id"], condition=~Q(visit_id=None), name="certificate_visit_index"),
        ]
