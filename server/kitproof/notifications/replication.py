from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.notifications.models import Notification, NotificationSettings
from kitproof.notifications.serializers import NotificationSerializer, NotificationSettingsSerializer
from kitproof.sync.registry import ReplicatedEntity

MAX_PULLED_NOTIFICATION_COUNT = 200


def build_newest_filter(user: User) -> Q:
    newest_notifications = Notification.get_visible_rows(user).order_by("-sent_at", "-id")
    return Q(pk__in=newest_notifications.values("id")[:MAX_PULLED_NOTIFICATION_COUNT])


REPLICATED_ENTITIES = [
    ReplicatedEntity(NotificationSettings, NotificationSettingsSerializer),
    ReplicatedEntity(Notification, NotificationSerializer, build_newest_filter),
]
