from contextlib import AsyncExitStack

import pytest
from channels.db import database_sync_to_async

from kitproof.accounts.sessions import create_session
from kitproof.assignments.tests.factories import create_assignment
from kitproof.core import audiences
from kitproof.loans.tests.factories import create_loan
from kitproof.notifications.tests.factories import send_message
from kitproof.realtime.tests.sockets import RECEIVE_TIMEOUT_SECONDS, open_socket
from kitproof.shifts.tests.factories import create_shift
from kitproof.sync.events import Event, publish_events

pytestmark = pytest.mark.django_db(transaction=True)

SENTINEL_MESSAGE = {"type": "sentinel"}


@pytest.fixture
def access_tokens_by_name(tenant):
    users_by_name = {
        "owner": tenant.staff,
        "colleague": tenant.create_user(),
        "supervisor": tenant.supervisor,
    }
    return {name: create_session(user).access for name, user in users_by_name.items()}


def create_notification(tenant):
    return send_message(tenant)[0]


async def receive_row_ids(socket):
    row_ids = set()
    while (message := await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)) != SENTINEL_MESSAGE:
        row_ids.add(message.get("id"))
    return row_ids


@pytest.mark.parametrize(
    ("create_row", "expected_names"),
    [
        (create_loan, {"owner", "supervisor"}),
        (create_shift, {"owner", "supervisor"}),
        (create_assignment, {"owner", "supervisor"}),
        (create_notification, {"owner"}),
    ],
)
async def test_event_reaches_only_users_who_may_see_row(
    tenant, access_tokens_by_name, create_row, expected_names
):
    async with AsyncExitStack() as stack:
        sockets_by_name = {
            name: (await stack.enter_async_context(open_socket(token)))[0]
            for name, token in access_tokens_by_name.items()
        }

        row = await database_sync_to_async(create_row)(tenant)

        sentinel_event = Event([audiences.MEMBERS], SENTINEL_MESSAGE)
        await database_sync_to_async(publish_events)(tenant.organisation.id, [sentinel_event])
        notified_names = {
            name for name, socket in sockets_by_name.items() if str(row.id) in await receive_row_ids(socket)
        }

    assert notified_names == expected_names
