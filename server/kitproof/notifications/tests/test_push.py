import pytest
from channels.db import database_sync_to_async

from kitproof.accounts.sessions import create_session
from kitproof.notifications.tests.factories import send_message
from kitproof.realtime.tests.sockets import RECEIVE_TIMEOUT_SECONDS, open_socket
from tests.tenant import create_client

send_message_async = database_sync_to_async(send_message)


@pytest.fixture
def tokens(tenant):
    """A session of `tenant.staff` that has registered the push token "phone"."""
    session_tokens = create_session(tenant.staff)
    headers = {"Authorization": f"Bearer {session_tokens.access}"}
    create_client().put("/me/push-token", {"token": "phone"}, headers=headers)
    return session_tokens


async def receive_push(socket):
    while True:
        message = await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)
        if message["type"] == "push":
            return message["tokens"], [notification["title"] for notification in message["notifications"]]


def list_push_tokens(tenant):
    return tenant.staff_client.get("/me").json()["pushTokens"]


@pytest.mark.django_db(transaction=True)
async def test_socket_receives_only_the_pushes_of_its_user(tenant, tokens):
    await database_sync_to_async(lambda: tenant.admin_client.put("/me/push-token", {"token": "other"}))()
    async with open_socket(tokens.access) as (socket, _):
        await send_message_async(tenant, tenant.admin, title="For the Admin")
        await send_message_async(tenant, title="For Staff")

        assert await receive_push(socket) == (["phone"], ["For Staff"])


@pytest.mark.django_db(transaction=True)
async def test_muted_kind_is_not_pushed(tenant, tokens):
    body = {"mutedKinds": ["due_soon"]}
    await database_sync_to_async(lambda: tenant.staff_client.put("/me/notification-settings", body))()
    async with open_socket(tokens.access) as (socket, _):
        await send_message_async(tenant, kind="due_soon", title="Muted")
        await send_message_async(tenant, kind="overdue", title="Not muted")

        assert await receive_push(socket) == (["phone"], ["Not muted"])


def test_sign_out_removes_only_the_token_of_that_device(tenant, tokens):
    tenant.staff_client.put("/me/push-token", {"token": "tablet"})

    create_client().post("/auth/logout", {"refresh": tokens.refresh})

    assert list_push_tokens(tenant) == ["tablet"]


def test_unregistering_removes_only_the_token_of_that_device(tenant, tokens):
    tenant.staff_client.put("/me/push-token", {"token": "tablet"})

    tenant.staff_client.delete("/me/push-token")

    assert list_push_tokens(tenant) == ["phone"]
