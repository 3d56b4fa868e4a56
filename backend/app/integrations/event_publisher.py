from collections.abc import Collection
from typing import Protocol
from uuid import UUID

import socketio
from pydantic import RedisDsn

from app.schemas.base import ApiModel


class EventPublisher(Protocol):
    async def publish_event(self, user_ids: Collection[UUID], event_name: str, payload: ApiModel) -> None:
        """Send payload to every socket of user_ids. event_name is a field of schemas.events.ServerEvents."""


def get_user_room_name(user_id: UUID) -> str:
    return f"user:{user_id}"


def create_redis_manager(redis_url: RedisDsn, *, write_only: bool) -> socketio.AsyncRedisManager:
    # Redis shares channels between database numbers, so the channel name includes the number in redis_url.
    return socketio.AsyncRedisManager(str(redis_url), channel=f"penlight{redis_url.path}", write_only=write_only)


class SocketIoEventPublisher:
    def __init__(self, redis_url: RedisDsn) -> None:
        self._manager = create_redis_manager(redis_url, write_only=True)

    async def publish_event(self, user_ids: Collection[UUID], event_name: str, payload: ApiModel) -> None:
        # Socket.IO treats an empty room list as a broadcast.
        if user_ids:
            room_names = [get_user_room_name(user_id) for user_id in user_ids]
            await self._manager.emit(event_name, payload.model_dump(mode="json"), room=room_names)

    async def aclose(self) -> None:
        if self._manager.redis is not None:
            await self._manager.redis.aclose()
