from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from kitproof.accounts.models import Session, User
from kitproof.core.audiences import get_user_audience
from kitproof.core.models import TenantEntity, VerificationLevel

MAX_PUSH_TOKEN_LENGTH = 255


class NotificationKind(models.TextChoices):
    ASSIGNMENT = "assignment"
    DUE_SOON = "due_soon"
    OVERDUE = "overdue"
    ISSUE = "issue"
    LOAN_DUE = "loan_due"
    EXPIRY = "expiry"
    # An e-mail without a `Notification`. The kind exists so that a user can mute it.
    WEEKLY_SUMMARY = "weekly_summary"


class Notification(TenantEntity):
    entity_name = "notification"
    # One audit entry covers several rows, and expired rows are deleted without one.
    verification_level = VerificationLevel.NONE
    unaudited_fields = frozenset({"title", "body", "deduplication_key"})

    user = models.ForeignKey(User, models.PROTECT, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=16, choices=NotificationKind)
    ref_entity = models.CharField(max_length=40)
    ref_id = models.UUIDField()
    # Above 1 for a summary of several rows, of which `ref_id` is the first.
    ref_count = models.PositiveIntegerField(default=1)
    # The text names assets but never users, so erasing a user leaves nothing to redact here.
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
        indexes = [
            models.Index(fields=["user", "sent_at"], name="notification_user_index"),
            models.Index(fields=["sent_at"], name="notification_time_index"),
            models.Index(fields=["ref_id"], condition=Q(read_at=None), name="notification_unread_index"),
        ]

    @property
    def is_mandatory(self) -> bool:
        """Muting loan reminders must not mute a warning that a borrowed asset is blocked."""
        return self.is_urgent and self.kind == NotificationKind.LOAN_DUE

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q(user=user)

    def get_audiences(self) -> list[str]:
        return [get_user_audience(self.user_id)]


class SummarySubjects(models.Model):
    """The rows that a notification summarises. There can be thousands, so a pull must not load them."""

    notification = models.OneToOneField(
        Notification, models.CASCADE, primary_key=True, related_name="summary"
    )
    subject_ids = ArrayField(models.UUIDField())


class NotificationSettings(TenantEntity):
    """Exists once a user has changed a setting. Its `id` is the user's."""

    entity_name = "notificationSettings"

    # These kinds are listed in the app, but neither pushed nor e-mailed.
    muted_kinds = ArrayField(models.CharField(max_length=16, choices=NotificationKind), default=list)

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        return Q(pk=user.id)

    def get_audiences(self) -> list[str]:
        return [get_user_audience(self.id)]


class PushToken(models.Model):
    """Addresses the device of one session, and is deleted with the session."""

    session = models.OneToOneField(Session, models.CASCADE, primary_key=True, related_name="push_token")
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)


class PendingEmail(models.Model):
    """Queues a notification for the e-mail digest.

    A worker locks these rows while it talks to the mail server. They are in their own table, so that a user
    can mark the notification as read in the meantime.
    """

    notification = models.OneToOneField(Notification, models.CASCADE, primary_key=True, related_name="+")
    due_at = models.DateTimeField(db_index=True)


class WeeklySummaryState(models.Model):
    """The Monday of the last week whose summary was e-mailed to a user."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    week_start = models.DateField(null=True)
