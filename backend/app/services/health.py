from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.schemas.health import HealthResponse


async def check_health(session: AsyncSession, integrations: Integrations) -> HealthResponse:
    await session.execute(select(1))
    await integrations.redis.ping()
    return HealthResponse()
