from collections.abc import Collection
from typing import Protocol
from uuid import UUID

import socketio
from pydantic import RedisDsn

from app.schemas.base import ApiModel


class EventPublisher(Protocol):
    async def publish_event(self, user_ids: Collection[UUID], event_name: str, payload: ApiModel) -> None:
        """Send payload to every socket of user_ids. event_name is a field of schemas.events.ServerEvents."""

    async def disconnect_user(self, user_id: UUID) -> None:
        """Disconnect every socket of user_id, in every API process."""


class DisconnectingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]  # python-socketio is untyped.
    """Disconnects the participants of a room when it is closed. Socket.IO relays close_room to every process."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for sid, _ in self.get_participants(namespace, room):
            self.server.start_background_task(self.server.disconnect, sid, namespace)
        super().basic_close_room(room, namespace)


def get_user_room_name(user_id: UUID) -> str:
    return f"user:{user_id}"


def create_redis_manager(redis_url: RedisDsn, *, write_only: bool) -> socketio.AsyncRedisManager:
    # Redis shares channels between database numbers, so the channel name includes the number in redis_url.
    return DisconnectingRedisManager(str(redis_url), channel=f"penlight{redis_url.path}", write_only=write_only)


class SocketIoEventPublisher:
    def __init__(self, redis_url: RedisDsn) -> None:
        self._manager = create_redis_manager(redis_url, write_only=True)

    async def publish_event(self, user_ids: Collection[UUID], event_name: str, payload: ApiModel) -> None:
        # Socket.IO treats an empty room list as a broadcast.
        if user_ids:
            room_names = [get_user_room_name(user_id) for user_id in user_ids]
            await self._manager.emit(event_name, payload.model_dump(mode="json"), room=room_names)

    async def disconnect_user(self, user_id: UUID) -> None:
        await self._manager.close_room(get_user_room_name(user_id))

    async def aclose(self) -> None:
        if self._manager.redis is not None:
            await self._manager.redis.aclose()
