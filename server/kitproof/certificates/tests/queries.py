from kitproof.notifications.models import Notification
from tests.tenant import create_client


def fetch_json(tenant, path, **query):
    """Signs in again, because a test may have moved the clock past the token's expiry."""
    return create_client(tenant.staff).get(path, query).json()


def get_status(tenant, asset):
    return fetch_json(tenant, f"/assets/{asset.id}")["status"]


def list_codes(tenant, asset, **query):
    """Leaves out the restrictions that an inspection clears."""
    restrictions = fetch_json(tenant, f"/assets/{asset.id}/restrictions", **query)["restrictions"]
    return [restriction["code"] for restriction in restrictions if restriction["level"] != "check_required"]


def list_urgent_titles(user):
    return list(Notification.unscoped.filter(user=user, is_urgent=True).values_list("title", flat=True))
