from datetime import timedelta

import orjson
import time_machine
from django.utils import timezone

from kitproof.audit_chain.models import AuditPayload
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.tasks import scan_expired_notifications
from kitproof.notifications.tests.factories import get_notification_titles, send_message
from kitproof.sync.tests.pulling import get_current_cursor, pull_records
from kitproof.writes.transaction import begin_write


def list_audited_values(action):
    payloads = AuditPayload.unscoped.filter(entry__entity="notification", entry__action=action)
    return [orjson.loads(payload.content)["after"] for payload in payloads]


def dismiss_site_notifications(tenant):
    with begin_write(tenant.admin) as write:
        dismiss_notifications(write, [tenant.site.id])


def test_repeated_topic_is_stored_once(tenant):
    send_message(tenant, topic="overdue", title="First")

    send_message(tenant, topic="overdue", title="Second")

    assert get_notification_titles(tenant.staff_client) == ["First"]


def test_one_audit_entry_lists_every_recipient_of_a_message(tenant):
    send_message(tenant, recipient_ids=[tenant.staff.id, tenant.admin.id])

    [values] = list_audited_values("created")
    assert values["userIds"] == [str(tenant.staff.id), str(tenant.admin.id)]


def test_one_audit_entry_lists_every_dismissed_notification(tenant):
    notifications = send_message(tenant, recipient_ids=[tenant.staff.id, tenant.admin.id])

    dismiss_site_notifications(tenant)

    [values] = list_audited_values("read")
    assert set(values["ids"]) == {str(notification.id) for notification in notifications}


def test_dismissal_reaches_the_device_of_the_recipient(tenant):
    _, notification = send_message(tenant, recipient_ids=[tenant.admin.id, tenant.staff.id])
    cursor = get_current_cursor(tenant.staff_client)

    dismiss_site_notifications(tenant)

    records = pull_records(tenant.staff_client, "notification", cursor)
    assert records[str(notification.id)]["readAt"] is not None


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


def test_read_all_can_be_limited_to_deduplication_keys(tenant):
    [opened] = send_message(tenant, title="Opened")
    send_message(tenant, title="Unopened")

    tenant.staff_client.post("/notifications/read-all", {"deduplicationKeys": [opened.deduplication_key]})

    assert get_notification_titles(tenant.staff_client, isUnread="true") == ["Unopened"]
