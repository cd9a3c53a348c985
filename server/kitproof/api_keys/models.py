from django.db import models
from django.db.models import Q
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core import audiences
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import NO_ROWS, TenantEntity
from kitproof.core.times import DEFAULT_TIME_ZONE, get_local_date


class ApiKeyStatus(models.TextChoices):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class ApiKey(TenantEntity):
    """Reads the reports that `created_by` can read.

    The model of djangorestframework-api-key cannot be an entity, because its primary key holds the hash.
    """

    entity_name = "apiKey"
    unaudited_fields = frozenset({"hashed_key", "last_used_at"})

    # Erasing `created_by` resets it to the default.
    name = models.CharField(max_length=MAX_NAME_LENGTH, default="Former user's key")
    # The first characters of the key, by which a user recognises it.
    prefix = models.CharField(max_length=8)
    hashed_key = models.CharField(max_length=150, unique=True)
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    # It is valid to the end of this day in DEFAULT_TIME_ZONE.
    expires_on = models.DateField(null=True)
    # The time of its last export.
    last_used_at = models.DateTimeField(null=True)
    revoked_at = models.DateTimeField(null=True)
    # Null if it was revoked because `created_by` ceased to be an active Admin.
    revoked_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_admin else NO_ROWS

    def get_audiences(self) -> list[str]:
        return [audiences.ADMINS]

    @property
    def status(self) -> ApiKeyStatus:
        if self.revoked_at:
            return ApiKeyStatus.REVOKED
        if self.expires_on and self.expires_on < get_local_date(timezone.now(), DEFAULT_TIME_ZONE):
            return ApiKeyStatus.EXPIRED
        return ApiKeyStatus.ACTIVE
