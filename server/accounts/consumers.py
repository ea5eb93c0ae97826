import asyncio
from datetime import timedelta
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from accounts.models import AuthSession
from accounts.serializers import LiveEventSerializer
from accounts.tokens import find_session
from notifications.events import EventType, get_group_name

AUTHENTICATION_TIMEOUT = timedelta(seconds=10)
# The channel layer drops a group member after a day, so the app must reconnect before that.
MAX_CONNECTION_AGE = timedelta(hours=12)
CLOSE_CODE_UNAUTHORIZED = 4401


class EventsConsumer(AsyncJsonWebsocketConsumer):
    """The `/events` socket. It reads one `{accessToken}` frame and then only sends events."""

    def __init__(self) -> None:
        super().__init__()
        # The base class leaves these groups on disconnection.
        self.groups: list[str] = []
        self.close_task: asyncio.Task[None] | None = None
        self.is_closing = False

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        finally:
            # `disconnect` is not called when a channel layer failure ends the consumer.
            self.cancel_scheduled_close()

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT)

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        # No frame may follow the close frame, although messages arrive until the app answers it.
        if not self.is_closing:
            self.is_closing = True
            await super().close(code, reason)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.groups or self.is_closing:
            return
        session = await _authenticate_frame(text_data or "")
        if session is None or not await self.subscribe_session(session):
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return
        self.schedule_close(MAX_CONNECTION_AGE)
        await self.forward_event({"event": {"type": EventType.SUBSCRIBED, "id": session.user_id}})

    async def subscribe_session(self, session: AuthSession) -> bool:
        """Join the session's groups. Return False if it was deleted before they were joined."""
        self.groups = [get_group_name(session.user_id), get_group_name(session.id)]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        return await database_sync_to_async(AuthSession.objects.filter(id=session.id).exists)()

    async def forward_event(self, message: dict[str, Any]) -> None:
        if not self.is_closing:
            await self.send_json(LiveEventSerializer(message["event"]).data)

    async def end_session(self, message: dict[str, Any]) -> None:
        await self.close(CLOSE_CODE_UNAUTHORIZED)

    def schedule_close(self, delay: timedelta) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay.total_seconds())
            await self.close()

        self.cancel_scheduled_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def cancel_scheduled_close(self) -> None:
        if self.close_task:
            self.close_task.cancel()


@database_sync_to_async
def _authenticate_frame(frame: str) -> AuthSession | None:
    try:
        access_token = orjson.loads(frame)["accessToken"]
    except (orjson.JSONDecodeError, KeyError, TypeError):
        return None
    return find_session(str(access_token))
