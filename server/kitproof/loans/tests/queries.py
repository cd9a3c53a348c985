from kitproof.notifications.models import Notification


def get_asset(tenant, asset_id):
    return tenant.admin_client.get(f"/assets/{asset_id}").json()


def list_notification_titles(user, **filters):
    notifications = Notification.get_visible_rows(user).filter(kind="loan_due", **filters).order_by("sent_at")
    return [notification.title for notification in notifications]


def get_loan(tenant, loan):
    return tenant.admin_client.get(f"/loans/{loan.id}").json()
