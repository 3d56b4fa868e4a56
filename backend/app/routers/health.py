from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, DatabaseSession
from app.schemas.health import HealthResponse
from app.services import health

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(session: DatabaseSession, integrations: AppIntegrations) -> HealthResponse:
    return await health.check_health(session, integrations)
