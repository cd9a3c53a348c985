import pytest
from channels.db import database_sync_to_async
from rest_framework_simplejwt.tokens import AccessToken

from kitproof.accounts.sessions import create_session, end_session
from kitproof.core import audiences
from kitproof.realtime.tests.sockets import RECEIVE_TIMEOUT_SECONDS, UNAUTHORISED_CLOSE, open_socket
from kitproof.sync.events import Event, publish_events
from kitproof.writes.transaction import begin_write

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def tokens(tenant):
    return create_session(tenant.staff)


@database_sync_to_async
def rename_site(tenant):
    with begin_write(tenant.admin) as write:
        write.update_row(tenant.site, name="Renamed")


async def test_write_sends_change_event(tenant, tokens):
    async with open_socket(tokens.access) as (socket, _):
        await rename_site(tenant)

        event = await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    assert event == {"type": "change", "entity": "site", "id": str(tenant.site.id), "version": 1}


async def test_events_of_other_audiences_are_not_sent(tenant, other_tenant, tokens):
    publish = database_sync_to_async(publish_events)
    async with open_socket(tokens.access) as (socket, _):
        await publish(other_tenant.organisation.id, [Event([audiences.MEMBERS], {"index": 0})])
        await publish(tenant.organisation.id, [Event([audiences.SUPERVISORS], {"index": 1})])
        await publish(tenant.organisation.id, [Event([audiences.MEMBERS], {"index": 2})])

        assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"index": 2}


async def test_invalid_token_closes_socket():
    async with open_socket("invalid") as (_, reply):
        assert reply == UNAUTHORISED_CLOSE


async def test_logout_closes_socket(tokens):
    async with open_socket(tokens.access) as (socket, _):
        await database_sync_to_async(end_session)(refresh=tokens.refresh)

        assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHORISED_CLOSE


async def test_token_expiry_closes_socket(tokens, time_machine):
    time_machine.move_to(AccessToken(tokens.access)["exp"] - 60, tick=False)
    async with open_socket(tokens.access) as (socket, reply):
        assert reply["text"] == '{"type":"ready","version":0}'

        # The heartbeat makes the consumer read the shifted clock, at which the token is still valid.
        time_machine.shift(59)
        await socket.send_json_to({"type": "ping"})
        outputs = [await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) for _ in range(2)]

    assert {"type": "websocket.send", "text": '{"type":"pong","version":0}'} in outputs
    assert UNAUTHORISED_CLOSE in outputs
