from kitproof.accounts.models import User
from kitproof.entities.audit import AuditRules
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ErasureRules, ExportSection, match_any_column
from kitproof.notifications.models import Notification, NotificationSettings, WeeklySummaryState
from kitproof.writes.transaction import Write


def delete_notifications(write: Write, user: User) -> None:
    write.delete_rows(list(Notification.get_visible_rows(user)))


def delete_notification_settings(write: Write, user: User) -> None:
    write.delete_rows(list(NotificationSettings.get_visible_rows(user)))
    WeeklySummaryState.objects.filter(user=user).delete()


NOTIFICATION = EntityDeclaration(
    model=Notification,
    audit=AuditRules(minimum_role=None, record_phrase="a notification"),
    export_sections={
        "notifications": ExportSection(
            model=Notification,
            build_filter=match_any_column("user"),
            ordering="sent_at",
            excluded_columns=["deduplication_key"],
        )
    },
    erasure=ErasureRules(apply_erasure=delete_notifications),
    # A scheduled task deletes notifications long before any retention period ends.
    retention=None,
)

NOTIFICATION_SETTINGS = EntityDeclaration(
    model=NotificationSettings,
    audit=AuditRules(minimum_role=None, record_phrase="notification settings"),
    export_sections={
        "notificationSettings": ExportSection(
            model=NotificationSettings, build_filter=match_any_column("id"), ordering="id"
        ),
        "lastWeeklyEmail": ExportSection(
            model=WeeklySummaryState, build_filter=match_any_column("user"), ordering="week_start"
        ),
    },
    erasure=ErasureRules(apply_erasure=delete_notification_settings),
    retention=None,
)

ENTITIES = [NOTIFICATION, NOTIFICATION_SETTINGS]
