"""The `/ws` endpoint.

The client sends `{"token": <access token>}` first and receives `{"type": "ready", "version": <n>}`. It then
sends `{"type": "ping"}` as a heartbeat and receives `{"type": "pong", "version": <n>}`. The version lets
the client detect events that were dropped, for example while Redis was down.
"""

import asyncio
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from kitproof.accounts.models import User
from kitproof.accounts.sessions import authenticate_access_token
from kitproof.core.json_codec import encode_json
from kitproof.core.models import WriteCounter
from kitproof.sync.events import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORISED_CLOSE_CODE = 4401


def parse_token(text_data: str | None) -> str:
    try:
        return str(orjson.loads(text_data or "")["token"])
    except (orjson.JSONDecodeError, KeyError, TypeError):
        return ""


@database_sync_to_async
def get_current_version(user: User) -> int:
    return WriteCounter.objects.get(pk=user.organisation_id).version


class EventConsumer(AsyncWebsocketConsumer):
    user: User | None = None
    memberships: frozenset[str] = frozenset()
    token = ""
    close_task: asyncio.Task[None] | None = None

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first waits for the database thread, which would queue every socket behind it.
        if message["type"] == "forward.events":
            await self.forward_events(message)
        else:
            await super().dispatch(message)

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def disconnect(self, code: int) -> None:
        if self.close_task:
            self.close_task.cancel()
        if self.user:
            await self.channel_layer.group_discard(
                get_group_name(self.user.organisation_id), self.channel_name
            )

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        is_first_message = self.user is None
        if is_first_message:
            self.token = parse_token(text_data)
        user = await self.load_user()
        if user is None:
            return
        if is_first_message:
            await self.channel_layer.group_add(get_group_name(user.organisation_id), self.channel_name)
        reply = {"type": "ready" if is_first_message else "pong", "version": await get_current_version(user)}
        await self.send(encode_json(reply).decode())

    async def forward_events(self, group_message: dict[str, Any]) -> None:
        for audiences, encoded_message in group_message["events"]:
            if not self.memberships.isdisjoint(audiences):
                await self.send(encoded_message)

    async def revalidate_user(self, group_message: dict[str, Any]) -> None:
        if self.user and str(self.user.id) in group_message["user_ids"]:
            await self.load_user()

    async def load_user(self) -> User | None:
        """Read the token's user from the database, or close the socket if the session has ended."""
        try:
            session, expires_at = await database_sync_to_async(authenticate_access_token)(self.token)
        except AuthenticationFailed:
            session = None
        if session is None or session.user.must_change_password:
            self.memberships = frozenset()
            self.schedule_close(0)
            return None
        self.user = session.user
        self.memberships = frozenset(session.user.get_memberships())
        self.schedule_close((expires_at - timezone.now()).total_seconds())
        return self.user

    def schedule_close(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            self.memberships = frozenset()
            await self.close(UNAUTHORISED_CLOSE_CODE)

        if self.close_task:
            self.close_task.cancel()
        self.close_task = asyncio.create_task(close_after_delay())
