from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.core.models import Entity
from kitproof.notifications.digests import queue_emails
from kitproof.notifications.models import Notification, NotificationKind, SummarySubjects
from kitproof.notifications.push import push_notifications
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
    # True for a message that the recipients expect, such as tomorrow's daily check.
    is_routine: bool = False
    # For a message that can summarise several rows: all of them, beginning with `subject`.
    all_subjects: Sequence[Entity] = ()

    @property
    def is_emailed_if_unread(self) -> bool:
        if self.kind == NotificationKind.ASSIGNMENT:
            return not self.is_routine
        return self.is_urgent or self.kind == NotificationKind.EXPIRY

    @property
    def deduplication_key(self) -> str:
        return f"{self.subject.pk}:{self.topic}"


def send_notifications(write: Write, messages: Sequence[Message]) -> list[Notification]:
    """Store and push a notification for each active recipient who has not yet received the message."""
    notifications = [
        Notification(
            organisation_id=write.organisation_id,
            user_id=user_id,
            kind=message.kind,
            ref_entity=message.subject.entity_name,
            ref_id=message.subject.pk,
            ref_count=len(message.all_subjects) or 1,
            title=message.title,
            body=message.body,
            is_urgent=message.is_urgent,
            deduplication_key=key,
            sent_at=write.now,
        )
        for (key, user_id), message in select_unsent_messages(write.organisation_id, messages).items()
    ]
    if not notifications:
        return []
    store_notifications(write, notifications)
    store_summary_subjects(messages, notifications)
    push_notifications(write.organisation_id, notifications)
    emailed_keys = {message.deduplication_key for message in messages if message.is_emailed_if_unread}
    queue_emails([row for row in notifications if row.deduplication_key in emailed_keys])
    return notifications


def select_unsent_messages(
    organisation_id: UUID, messages: Sequence[Message]
) -> dict[tuple[str, UUID], Message]:
    """Return the messages that active users have yet to receive, by deduplication key and user id."""
    messages_by_key = {
        (message.deduplication_key, user_id): message
        for message in messages
        for user_id in message.recipient_ids
    }
    if not messages_by_key:
        return {}
    sent_keys = set(
        Notification.get_organisation_rows(organisation_id)
        .filter(deduplication_key__in={key for key, _ in messages_by_key})
        .values_list("deduplication_key", "user_id")
    )
    active_user_ids = set(
        User.get_organisation_rows(organisation_id)
        .filter(is_active=True, can_sign_in=True, pk__in={user_id for _, user_id in messages_by_key})
        .values_list("id", flat=True)
    )
    return {
        (key, user_id): message
        for (key, user_id), message in messages_by_key.items()
        if user_id in active_user_ids and (key, user_id) not in sent_keys
    }


def store_notifications(write: Write, notifications: Sequence[Notification]) -> None:
    """Insert `notifications` with one audit entry for each message.

    An entry for each recipient would hold the organisation's write lock for longer.
    """
    write.create_unaudited_rows(notifications)
    rows_by_key = defaultdict(list)
    for notification in notifications:
        rows_by_key[notification.deduplication_key].append(notification)
    for rows in rows_by_key.values():
        first_row = rows[0]
        audit_values = {
            "ids": [row.id for row in rows],
            "userIds": [row.user_id for row in rows],
            "kind": first_row.kind,
            "refEntity": first_row.ref_entity,
            "refId": first_row.ref_id,
            "refCount": first_row.ref_count,
            "isUrgent": first_row.is_urgent,
        }
        write.audit_action(first_row, "created", after=audit_values)


def store_summary_subjects(messages: Sequence[Message], notifications: Sequence[Notification]) -> None:
    ids_by_key = {message.deduplication_key: [row.pk for row in message.all_subjects] for message in messages}
    SummarySubjects.objects.bulk_create(
        SummarySubjects(notification=row, subject_ids=ids_by_key[row.deduplication_key])
        for row in notifications
        if row.ref_count > 1
    )
