from django.db import models
from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.core import audiences
from kitproof.core.models import TenantEntity


class DataRequestKind(models.TextChoices):
    ERASURE = "erasure"
    ACCESS = "access"


class DataRequestStatus(models.TextChoices):
    OPEN = "open"
    COMPLETED = "completed"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class DataRequest(TenantEntity):
    """A request by `user` to have their personal data erased, or to receive a copy of it."""

    entity_name = "dataRequest"

    user = models.ForeignKey(User, models.PROTECT, related_name="data_requests")
    kind = models.CharField(max_length=16, choices=DataRequestKind)
    status = models.CharField(max_length=16, choices=DataRequestStatus, default=DataRequestStatus.OPEN)
    note = models.TextField(default="")
    # `user`, or the Admin who received the request outside the app.
    recorded_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    requested_at = models.DateTimeField()
    due_at = models.DateTimeField()
    decided_by = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    decided_at = models.DateTimeField(null=True)
    decision_reason = models.TextField(default="")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "kind"], condition=Q(status="open"), name="data_request_open_unique"
            )
        ]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q() if user.is_admin else Q(user=user)

    def get_audiences(self) -> list[str]:
        return [audiences.ADMINS, audiences.get_user_audience(self.user_id)]


class PendingFileDeletion(models.Model):
    """Committed with the deletion of a `Media` row, and deleted once its files are."""

    storage_name = models.CharField(primary_key=True, max_length=120)
