from datetime import timedelta

from django.db import models
from django.db.models import F, Q

from kitproof.accounts.models import Site, User
from kitproof.core import audiences
from kitproof.core.models import TenantEntity

# Also bounds how far before a period an overlapping shift can start, so range queries use one index.
MAX_SHIFT_HOURS = 48
MAX_SHIFT_DURATION = timedelta(hours=MAX_SHIFT_HOURS)
MAX_EXTERNAL_ID_LENGTH = 200


class ShiftSource(models.TextChoices):
    MANUAL = "manual"
    CSV = "csv"
    HR = "hr"


class Shift(TenantEntity):
    entity_name = "shift"
    unaudited_fields = frozenset({"external_id"})  # It may hold a name or an email address.

    user = models.ForeignKey(User, models.PROTECT, related_name="shifts", db_index=False)
    site = models.ForeignKey(Site, models.PROTECT, related_name="shifts")
    start = models.DateTimeField()
    end = models.DateTimeField()
    source = models.CharField(max_length=8, choices=ShiftSource, default=ShiftSource.MANUAL)
    external_id = models.CharField(max_length=MAX_EXTERNAL_ID_LENGTH, null=True)  # noqa: DJ001

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(end__gt=F("start")), name="shift_end_after_start"),
            models.UniqueConstraint(
                fields=["organisation", "external_id"],
                condition=Q(external_id__isnull=False),
                name="shift_external_id_unique",
            ),
        ]
        indexes = [
            models.Index(fields=["organisation", "start", "id"], name="shift_start_index"),
            models.Index(fields=["user", "start"], name="shift_user_index"),
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_supervisor else Q(user_id=user.id)

    def get_audiences(self) -> list[str]:
        return [audiences.SUPERVISORS, audiences.get_user_audience(self.user_id)]
