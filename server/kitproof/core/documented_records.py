"""What certificates and qualifications have in common."""

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import SharedEntity, TenantEntity

MAX_INTERVAL_MONTHS = 240


class RecordType(SharedEntity):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # It only suggests an expiry date. Null if there is no usual interval.
    interval_months = models.PositiveSmallIntegerField(null=True)
    # The regulation or guidance that the interval comes from.
    basis = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    # Identifies a starter type after it has been renamed. Blank for any other type.
    starter_key = models.CharField(max_length=40, default="")
    # The app does not offer an archived type for a new record.
    is_archived = models.BooleanField(default=False)

    class Meta:
        abstract = True


class DocumentedRecord(TenantEntity):
    """Never edited: a wrong record is voided and entered again."""

    author = models.ForeignKey("accounts.User", models.PROTECT, related_name="+")
    received_at = models.DateTimeField(default=timezone.now)
    reference = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    document_keys = ArrayField(models.UUIDField(), default=list)
    voided_at = models.DateTimeField(null=True)
    voided_by = models.ForeignKey("accounts.User", models.PROTECT, related_name="+", null=True)
    void_reason = models.TextField(default="")

    class Meta:
        abstract = True
