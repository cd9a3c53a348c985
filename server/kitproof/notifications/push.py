"""Push over the WebSocket. A device shows a push only if `tokens` holds the token that it registered."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import Session
from kitproof.core.audiences import get_user_audience
from kitproof.notifications.models import Notification, PushToken
from kitproof.notifications.selectors import exclude_muted
from kitproof.notifications.serializers import NotificationSerializer
from kitproof.sync.events import Event, publish_events


def register_push_token(*, session: Session, token: str) -> None:
    PushToken.objects.update_or_create(session=session, defaults={"token": token})


def unregister_push_token(*, session: Session) -> None:
    PushToken.objects.filter(session=session).delete()


def push_notifications(organisation_id: UUID, notifications: Sequence[Notification]) -> None:
    """Send each user's notifications as one message, so that the device can show one summary."""
    push_tokens = PushToken.objects.filter(session__user_id__in={row.user_id for row in notifications})
    tokens_by_user = defaultdict(list)
    for user_id, token in push_tokens.values_list("session__user_id", "token"):
        tokens_by_user[user_id].append(token)

    deliverable_notifications = [row for row in notifications if row.user_id in tokens_by_user]
    serializer = NotificationSerializer()
    records_by_user = defaultdict(list)
    for notification in exclude_muted(organisation_id, deliverable_notifications):
        records_by_user[notification.user_id].append(serializer.to_representation(notification))

    events = [
        Event(
            [get_user_audience(user_id)],
            {"type": "push", "tokens": tokens_by_user[user_id], "notifications": records},
        )
        for user_id, records in records_by_user.items()
    ]
    publish_events(organisation_id, events)
