from django.db import models
from django.db.models import Q
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core.audiences import get_user_audience
from kitproof.core.models import TenantEntity


class NotificationKind(models.TextChoices):
    ASSIGNMENT = "assignment"
    DUE_SOON = "due_soon"
    OVERDUE = "overdue"
    ISSUE = "issue"
    LOAN_DUE = "loan_due"


class Notification(TenantEntity):
    entity_name = "notification"

    user = models.ForeignKey(User, models.PROTECT, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=16, choices=NotificationKind)
    ref_entity = models.CharField(max_length=40)
    ref_id = models.UUIDField()
    # The text names assets but never people, so erasing a user leaves nothing to redact here.
    title = models.CharField(max_length=200)
    body = models.TextField()
    is_urgent = models.BooleanField(default=False)
    # A user receives at most one notification per key.
    deduplication_key = models.CharField(max_length=160)
    sent_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["deduplication_key", "user"], name="notification_unique")
        ]
        indexes = [models.Index(fields=["user", "sent_at"], name="notification_user_index")]

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q(user=user)

    def get_audiences(self) -> list[str]:
        return [get_user_audience(self.user_id)]
