"""Publishing to WebSockets. Delivery is best effort, and a failure never fails the request."""

import asyncio
from dataclasses import dataclass
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

from channels.layers import get_channel_layer
from django.conf import settings
from django.db import transaction

from kitproof.core.json_codec import encode_json


@dataclass(frozen=True)
class Event:
    audiences: list[str]
    message: dict[str, Any]


def get_group_name(organisation_id: UUID) -> str:
    return f"organisation.{organisation_id}"


def publish_events(organisation_id: UUID, events: list[Event]) -> None:
    """After commit, send each event's message to the sockets of its audiences."""
    if events:
        encoded_events = [(event.audiences, encode_json(event.message).decode()) for event in events]
        send_after_commit(organisation_id, {"type": "forward.events", "events": encoded_events})


def revalidate_sockets(organisation_id: UUID, *user_ids: UUID) -> None:
    """After commit, make the sockets of `user_ids` reload their session, role and teams, or close."""
    send_after_commit(organisation_id, {"type": "revalidate.user", "user_ids": list(map(str, user_ids))})


def send_after_commit(organisation_id: UUID, group_message: dict[str, Any]) -> None:
    async def send_message() -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            await channel_layer.group_send(get_group_name(organisation_id), group_message)

    transaction.on_commit(
        lambda: asyncio.run_coroutine_threadsafe(send_message(), get_publisher_loop()).result(), robust=True
    )


@cache
def get_publisher_loop() -> asyncio.AbstractEventLoop:
    """The channel layer connects to Redis once per event loop, and `async_to_sync` makes one per call."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop
