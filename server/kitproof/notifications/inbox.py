"""Changes to notifications after they are sent, and to a user's settings."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.notifications.models import Notification, NotificationSettings
from kitproof.notifications.selectors import get_notification_settings
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write, begin_write

NOTIFICATION_LIFETIME = timedelta(days=30)


def read_notification(*, actor: User, notification: Notification) -> Notification:
    with begin_write(actor) as write:
        mark_read(write, Notification.get_visible_rows(actor).filter(pk=notification.pk))
        return write.reload_row(notification)


def read_all_notifications(
    *, actor: User, ref_id: UUID | None = None, deduplication_keys: Sequence[str] | None = None
) -> None:
    notifications = Notification.get_visible_rows(actor)
    if ref_id:
        notifications = notifications.filter(ref_id=ref_id)
    if deduplication_keys is not None:
        notifications = notifications.filter(deduplication_key__in=deduplication_keys)
    with begin_write(actor) as write:
        mark_read(write, notifications)


def dismiss_notifications(write: Write, subject_ids: Sequence[UUID]) -> None:
    """Mark as read the notifications about rows that no longer need their recipients' attention."""
    if subject_ids:
        notifications = Notification.get_organisation_rows(write.organisation_id)
        mark_read(write, notifications.filter(ref_id__in=subject_ids, ref_count=1))


def retract_notifications(write: Write, subject_ids: Sequence[UUID], *, topic: str) -> None:
    """Delete the notifications with `topic` that are no longer true. The topic can then be sent again."""
    keys = [f"{subject_id}:{topic}" for subject_id in subject_ids]
    notifications = Notification.get_organisation_rows(write.organisation_id)
    write.delete_rows(list(notifications.filter(deduplication_key__in=keys)))


def mark_read(write: Write, notifications: QuerySet[Notification]) -> None:
    """Mark the unread rows of `notifications` as read, with one audit entry for all of them."""
    if rows := list(notifications.filter(read_at=None).only("user_id")):
        write.update_unaudited_rows(rows, read_at=write.now)
        write.audit_action(rows[0], "read", after={"ids": [row.id for row in rows]})


def delete_expired_notifications() -> None:
    expired_notifications = Notification.unscoped.filter(sent_at__lt=timezone.now() - NOTIFICATION_LIFETIME)
    process_in_batches(expired_notifications, Write.delete_rows)


def update_notification_settings(*, actor: User, muted_kinds: Sequence[str]) -> NotificationSettings:
    with begin_write(actor) as write:
        return store_muted_kinds(write, actor, muted_kinds)


def set_kind_muted(*, actor: User, kind: str, is_muted: bool) -> NotificationSettings:
    with begin_write(actor) as write:
        other_kinds = set(get_notification_settings(actor).muted_kinds) - {kind}
        return store_muted_kinds(write, actor, other_kinds | {kind} if is_muted else other_kinds)


def store_muted_kinds(write: Write, user: User, muted_kinds: Collection[str]) -> NotificationSettings:
    unique_kinds = sorted(set(muted_kinds))
    if stored_settings := NotificationSettings.get_visible_rows(user).first():
        return write.update_row(stored_settings, muted_kinds=unique_kinds)
    return write.create_row(
        NotificationSettings(id=user.id, organisation_id=user.organisation_id, muted_kinds=unique_kinds)
    )
