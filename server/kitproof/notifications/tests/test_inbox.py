from datetime import timedelta

import time_machine
from django.utils import timezone

from kitproof.notifications.tasks import scan_expired_notifications
from kitproof.notifications.tests.factories import get_notification_titles, send_message
from kitproof.sync.tests.pulling import pull_records


def test_repeated_topic_is_stored_once(tenant):
    send_message(tenant, topic="overdue", title="First")

    send_message(tenant, topic="overdue", title="Second")

    assert get_notification_titles(tenant.staff_client) == ["First"]


def test_deactivated_user_is_not_notified(tenant):
    assert send_message(tenant, tenant.create_user(is_active=False)) == []


def test_admin_cannot_read_another_users_notification(tenant):
    [notification] = send_message(tenant)

    assert tenant.admin_client.get(f"/notifications/{notification.id}").status_code == 404


def test_read_all_leaves_other_users_notifications_unread(tenant):
    send_message(tenant, title="Unread")

    tenant.admin_client.post("/notifications/read-all", {})

    assert get_notification_titles(tenant.staff_client, isUnread=True) == ["Unread"]


def test_read_all_with_ref_id_reads_only_that_records_notifications(tenant):
    send_message(tenant, subject=tenant.site)
    send_message(tenant, subject=tenant.organisation, title="Unread")

    tenant.staff_client.post("/notifications/read-all", {"refId": tenant.site.id})

    assert get_notification_titles(tenant.staff_client, isUnread=True) == ["Unread"]


def test_full_pull_holds_only_the_newest_notifications(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.notifications.replication.MAX_PULLED_NOTIFICATION_COUNT", 2)
    for title in ("First", "Second", "Third"):
        send_message(tenant, title=title)

    records = pull_records(tenant.staff_client, "notification")

    assert {record["title"] for record in records.values()} == {"Second", "Third"}


def test_notifications_are_deleted_after_30_days(tenant):
    for day_count in (29, 31):
        with time_machine.travel(timezone.now() - timedelta(days=day_count)):
            send_message(tenant, title=f"{day_count} days old")

    scan_expired_notifications()

    assert get_notification_titles(tenant.staff_client) == ["29 days old"]
