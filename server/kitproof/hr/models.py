from django.db import models
from django.db.models import Q

from kitproof.accounts.models import Site, User
from kitproof.core import audiences
from kitproof.core.models import NO_ROWS, TenantEntity, VerificationLevel
from kitproof.imports.dates import DateOrder

MAX_HOST_LENGTH = 253


class HrSource(models.TextChoices):
    FRAPPE = "frappe"
    CSV_URL = "csv_url"


class HrConnection(TenantEntity):
    entity_name = "hrConnection"
    verification_level = VerificationLevel.AUDITED_VALUES
    unaudited_fields = frozenset({"encrypted_credentials", "last_sync_at", "last_success_at", "last_result"})

    source = models.CharField(max_length=16, choices=HrSource)
    # The rest of the URL is encrypted, because a shared link often holds its own token.
    host = models.CharField(max_length=MAX_HOST_LENGTH)
    encrypted_credentials = models.TextField()
    # For a shift whose source names no known site.
    default_site = models.ForeignKey(Site, models.PROTECT, related_name="+")
    # For a CSV file that fits both orders.
    date_order = models.CharField(max_length=16, choices=DateOrder, default=DateOrder.DAY_FIRST)
    is_hourly = models.BooleanField(default=True)

    last_sync_at = models.DateTimeField(null=True)
    last_success_at = models.DateTimeField(null=True)
    last_result = models.JSONField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["organisation"], name="hr_connection_unique")]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_admin else NO_ROWS

    def get_audiences(self) -> list[str]:
        return [audiences.ADMINS]
