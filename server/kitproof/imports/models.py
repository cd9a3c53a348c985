from django.contrib.postgres.fields import ArrayField
from django.db import models

from kitproof.core.models import TenantEntity, VerificationLevel


class ImportKind(models.TextChoices):
    ASSETS = "assets"
    SHIFTS = "shifts"
    USERS = "users"


class StatusMeaning(models.TextChoices):
    USABLE = "usable"
    UNUSABLE = "unusable"


class ImportMapping(TenantEntity):
    """What users chose when they imported files with one set of headers."""

    entity_name = "importMapping"
    verification_level = VerificationLevel.AUDITED_VALUES
    unaudited_fields = frozenset({"header_digests", "column_digests", "site_ids", "updated_at"})

    kind = models.CharField(max_length=16, choices=ImportKind)
    # Headers and locations can name a person, so only their digests are stored.
    header_digests = ArrayField(models.TextField())
    # Lists of header digests, by field name.
    column_digests = models.JSONField(default=dict)
    # A site id, or None for a location within the default site, by the digest of the cell.
    site_ids = models.JSONField(default=dict)
    # A `StatusMeaning` by value key.
    status_meanings = models.JSONField(default=dict)
    updated_at = models.DateTimeField()
