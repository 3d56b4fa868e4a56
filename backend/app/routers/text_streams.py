from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser
from app.services.text_generation import text_streams

router = APIRouter(prefix="/text-streams", tags=["text_streams"])


@router.post("/{client_request_id}/stop", status_code=204)
async def stop_text_stream(client_request_id: UUID, user: AuthenticatedUser, integrations: AppIntegrations) -> None:
    """Make the open reply or continuation request return its approved text."""
    await text_streams.stop_text_stream(integrations, user, client_request_id)
