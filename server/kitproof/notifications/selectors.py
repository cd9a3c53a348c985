from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.notifications.models import Notification, NotificationSettings


def get_notification_settings(user: User) -> NotificationSettings:
    """Return the stored settings of `user`, or unsaved defaults."""
    defaults = NotificationSettings(id=user.id, organisation_id=user.organisation_id)
    return NotificationSettings.get_visible_rows(user).first() or defaults


def exclude_muted(organisation_id: UUID, notifications: Sequence[Notification]) -> list[Notification]:
    muted_kinds_by_user = dict(
        NotificationSettings.get_organisation_rows(organisation_id)
        .filter(pk__in={notification.user_id for notification in notifications})
        .values_list("id", "muted_kinds")
    )
    return [
        row
        for row in notifications
        if row.is_mandatory or row.kind not in muted_kinds_by_user.get(row.user_id, [])
    ]
