import pytest
from django.test import Client

from kitproof.notifications.selectors import get_notification_settings
from kitproof.weekly_summary.unsubscribe_links import build_unsubscribe_url


@pytest.fixture
def client():
    return Client(enforce_csrf_checks=True)


def test_get_changes_nothing(tenant, client):
    response = client.get(build_unsubscribe_url(tenant.admin))

    assert (response.status_code, get_notification_settings(tenant.admin).muted_kinds) == (200, [])


def test_post_to_the_header_url_adds_to_the_muted_kinds(tenant, asset, run_scan, mailoutbox, client):
    tenant.admin_client.put("/me/notification-settings", {"mutedKinds": ["issue"]})
    run_scan()
    [email] = [email for email in mailoutbox if email.to == [tenant.admin.email]]

    client.post(email.message()["List-Unsubscribe"].strip("<>"))

    assert get_notification_settings(tenant.admin).muted_kinds == ["issue", "weekly_summary"]


def test_token_with_another_user_id_is_refused(tenant, client):
    url = build_unsubscribe_url(tenant.admin).replace(tenant.admin.id.hex, tenant.supervisor.id.hex)

    assert client.post(url).status_code == 410
