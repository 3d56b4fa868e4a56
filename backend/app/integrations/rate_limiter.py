from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from app.core.errors import RateLimitedError


class RateLimiter:
    def __init__(self, redis: Redis) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]  # Documented, but missing from the signature.
        )
        self._strategy = MovingWindowRateLimiter(storage)

    async def enforce_limit(self, limit: RateLimitItem, action_name: str, subject: object) -> None:
        """Count one action_name by subject, or raise RateLimitedError if that exceeds limit."""
        if not await self._strategy.hit(limit, action_name, str(subject)):
            raise RateLimitedError(f"{action_name} is limited to {limit}")
