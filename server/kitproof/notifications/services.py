from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.core.models import Entity
from kitproof.notifications.models import Notification, NotificationKind
from kitproof.writes.transaction import Write


@dataclass(frozen=True, kw_only=True)
class Message:
    recipient_ids: Iterable[UUID]
    kind: NotificationKind
    # The row that a tap on the notification opens.
    subject: Entity
    # Distinguishes the messages about one subject. Each recipient receives each topic once.
    topic: str
    title: str
    body: str
    is_urgent: bool = False

    @property
    def deduplication_key(self) -> str:
        return f"{self.subject.pk}:{self.topic}"


def send_notifications(write: Write, messages: Sequence[Message]) -> list[Notification]:
    """Store a notification for each active recipient who has not yet received the message."""
    unsent_messages = {
        (message.deduplication_key, user_id): message
        for message in messages
        for user_id in message.recipient_ids
    }
    sent_notifications = Notification.get_organisation_rows(write.organisation_id).filter(
        deduplication_key__in={key for key, _ in unsent_messages}
    )
    for sent_key in sent_notifications.values_list("deduplication_key", "user_id"):
        unsent_messages.pop(sent_key, None)
    active_user_ids = set(
        User.get_organisation_rows(write.organisation_id)
        .filter(is_active=True, pk__in={user_id for _, user_id in unsent_messages})
        .values_list("id", flat=True)
    )
    notifications = [
        Notification(
            organisation_id=write.organisation_id,
            user_id=user_id,
            kind=message.kind,
            ref_entity=message.subject.entity_name,
            ref_id=message.subject.pk,
            title=message.title,
            body=message.body,
            is_urgent=message.is_urgent,
            deduplication_key=key,
            sent_at=write.now,
        )
        for (key, user_id), message in unsent_messages.items()
        if user_id in active_user_ids
    ]
    write.create_rows(notifications)
    return notifications
