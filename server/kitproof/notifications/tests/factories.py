from uuid import uuid4

from kitproof.notifications.services import Message, send_notifications
from kitproof.writes.transaction import begin_system_write


def send_message(tenant, recipient=None, **overrides):
    """Return the notifications that the message created."""
    fields = {
        "recipient_ids": [(recipient or tenant.staff).id],
        "kind": "assignment",
        "subject": tenant.site,
        "topic": uuid4().hex,
        "title": "New check: Circular saw",
        "body": "PT-001",
    } | overrides
    with begin_system_write(tenant.organisation.id) as write:
        return send_notifications(write, [Message(**fields)])


def get_notification_titles(client, **query):
    return [notification["title"] for notification in client.get("/notifications", query).json()["results"]]
