import pytest
from channels.db import database_sync_to_async

from kitproof.accounts.passwords import change_password
from kitproof.accounts.sessions import create_session
from kitproof.accounts.teams import update_team
from kitproof.accounts.tests.factories import NEW_PASSWORD, PASSWORD, TeamFactory
from kitproof.core import audiences
from kitproof.realtime.tests.sockets import RECEIVE_TIMEOUT_SECONDS, UNAUTHORISED_CLOSE, open_socket
from kitproof.sync.events import Event, publish_events
from kitproof.workflows.users import update_user

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def team(tenant):
    return TeamFactory(organisation=tenant.organisation)


@pytest.fixture
def tokens(tenant, team):
    return create_session(tenant.create_user(role="supervisor", team_ids=[team.id]))


async def is_in_audience(socket, tenant, audience):
    events = [Event([audience], {"isMember": True}), Event([audiences.MEMBERS], {"isMember": False})]
    await database_sync_to_async(publish_events)(tenant.organisation.id, events)
    message = {}
    while "isMember" not in message:
        message = await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)
    return message["isMember"]


async def test_deactivation_closes_socket(tenant, tokens):
    async with open_socket(tokens.access) as (socket, _):
        await database_sync_to_async(update_user)(actor=tenant.admin, user=tokens.user, is_active=False)

        assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHORISED_CLOSE


async def test_password_change_closes_socket(tokens):
    async with open_socket(tokens.access) as (socket, _):
        await database_sync_to_async(change_password)(
            session=await tokens.user.sessions.aget(), current_password=PASSWORD, new_password=NEW_PASSWORD
        )

        assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHORISED_CLOSE


async def test_demotion_stops_supervisor_events(tenant, tokens):
    async with open_socket(tokens.access) as (socket, _):
        await database_sync_to_async(update_user)(actor=tenant.admin, user=tokens.user, role="staff")

        assert not await is_in_audience(socket, tenant, audiences.SUPERVISORS)


async def test_removal_from_team_stops_team_events(tenant, team, tokens):
    async with open_socket(tokens.access) as (socket, _):
        await database_sync_to_async(update_team)(actor=tenant.admin, team=team, member_ids=[])

        assert not await is_in_audience(socket, tenant, audiences.get_team_audience(team.id))
