from kitproof.notifications.tests.factories import send_message
from tests.access import AccessCase, Call

PUSH_TOKEN_REASON = "A push token is part of a session, which is not a record."


def build_notification_call(tenant, actor):
    [notification] = send_message(tenant, actor)
    return Call({"id": notification.id}, {})


ACCESS_CASES = [
    AccessCase("GET /notifications", "staff", build_notification_call),
    AccessCase("GET /notifications/{id}", "staff", build_notification_call),
    AccessCase("POST /notifications/{id}/read", "staff", build_notification_call),
    AccessCase("POST /notifications/read-all", "staff", build_notification_call),
    AccessCase("GET /me/notification-settings", "staff"),
    AccessCase(
        "PUT /me/notification-settings", "staff", lambda tenant, actor: Call(body={"mutedKinds": ["issue"]})
    ),
    AccessCase(
        "POST /me/notification-settings",
        "staff",
        lambda tenant, actor: Call(body={"kind": "issue", "isMuted": True}),
    ),
    AccessCase(
        "PUT /me/push-token",
        "staff",
        lambda tenant, actor: Call(body={"token": "device-token"}),
        unaudited_reason=PUSH_TOKEN_REASON,
    ),
    AccessCase("DELETE /me/push-token", "staff", unaudited_reason=PUSH_TOKEN_REASON),
]
