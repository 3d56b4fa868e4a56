"""Allows one writer per chat or story, across all server processes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from redis.asyncio.lock import Lock
from redis.exceptions import RedisError

from app.core.background_tasks import run_background_task
from app.core.errors import ConflictError, ErrorCode
from app.integrations.container import Integrations

# The holder renews the lock, so the lock of a killed process expires within LOCK_TTL_SECONDS.
LOCK_TTL_SECONDS = 8
RENEWAL_INTERVAL_SECONDS = 2


@asynccontextmanager
async def lock_conversation(integrations: Integrations, user_id: UUID, conversation_id: UUID) -> AsyncIterator[None]:
    """Hold the lock of conversation_id, an Oc or Fanfic id, or raise request_in_progress.

    The key includes user_id, so the lock may be taken before the ownership check.
    """
    lock = integrations.redis.lock(f"conversation_lock:{user_id}:{conversation_id}", timeout=LOCK_TTL_SECONDS)
    if not await lock.acquire(blocking=False):
        raise ConflictError(ErrorCode.REQUEST_IN_PROGRESS, f"Conversation {conversation_id} has a request in progress")
    try:
        async with run_background_task(_renew_lock(lock)):
            yield
    finally:
        # An unreleased lock expires, so a Redis failure must not replace the result of the block.
        with suppress(RedisError):
            await lock.release()


async def _renew_lock(lock: Lock) -> None:
    while True:
        await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
        with suppress(RedisError):
            await lock.reacquire()
