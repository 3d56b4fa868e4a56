import asyncio
import logging
from collections.abc import AsyncIterator, Collection
from typing import Protocol
from uuid import UUID

import socketio
from pydantic import RedisDsn
from redis.asyncio import Redis
from redis.exceptions import RedisError

from app.schemas.base import ApiModel

RESUBSCRIBE_INTERVAL_SECONDS = 1
# The Redis pool of the manager raises an error, instead of waiting, when its 100 connections are in use.
MAX_CONCURRENT_PUBLISH_COUNT = 50

logger = logging.getLogger(__name__)


class EventPublisher(Protocol):
    async def publish_event(self, user_ids: Collection[UUID], event_name: str, payload: ApiModel) -> None:
        """Send payload to every socket of user_ids. event_name is a field of schemas.events.ServerEvents."""

    async def disconnect_user(self, user_id: UUID) -> None:
        """Disconnect every socket of user_id, in every API process."""


class DisconnectingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]  # python-socketio is untyped.
    """Disconnects sockets when their room is closed, and when this process may have missed their events."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Socket.IO relays close_room to every process."""
        self._disconnect_participants(room, namespace)
        super().basic_close_room(room, namespace)

    async def _listen(self) -> AsyncIterator[bytes]:
        """Yield the messages of the channel. The inherited method resubscribes silently, after up to 60 s."""
        has_lost_subscription = False
        while True:
            try:
                async with Redis.from_url(self.redis_url) as redis, redis.pubsub() as pubsub:
                    await pubsub.subscribe(self.channel)
                    if has_lost_subscription:
                        # Redis does not replay messages. The app fetches the missed data when it reconnects.
                        self._disconnect_participants(room=None, namespace="/")
                    async for message in pubsub.listen():
                        if message["type"] == "message":
                            yield message["data"]
            except RedisError as error:
                logger.error("The subscription to Redis channel %s failed: %s", self.channel, error)
                has_lost_subscription = True
                await asyncio.sleep(RESUBSCRIBE_INTERVAL_SECONDS)

    def _disconnect_participants(self, room: str | None, namespace: str) -> None:
        """A room of None selects every socket of this process."""
        for sid, _ in self.get_participants(namespace, room):
            self.server.start_background_task(self.server.disconnect, sid, namespace)


def get_user_room_name(user_id: UUID) -> str:
    return f"user:{user_id}"


def create_redis_manager(redis_url: RedisDsn, *, write_only: bool) -> socketio.AsyncRedisManager:
    # Redis shares channels between database numbers, so the channel name includes the number in redis_url.
    return DisconnectingRedisManager(str(redis_url), channel=f"penlight{redis_url.path}", write_only=write_only)


class SocketIoEventPublisher:
    def __init__(self, redis_url: RedisDsn) -> None:
        self._manager = create_redis_manager(redis_url, write_only=True)
        self._publish_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PUBLISH_COUNT)

    async def publish_event(self, user_ids: Collection[UUID], event_name: str, payload: ApiModel) -> None:
        # Socket.IO treats an empty room list as a broadcast.
        if user_ids:
            room_names = [get_user_room_name(user_id) for user_id in user_ids]
            async with self._publish_semaphore:
                await self._manager.emit(event_name, payload.model_dump(mode="json"), room=room_names)

    async def disconnect_user(self, user_id: UUID) -> None:
        await self._manager.close_room(get_user_room_name(user_id))

    async def aclose(self) -> None:
        if self._manager.redis is not None:
            await self._manager.redis.aclose()
