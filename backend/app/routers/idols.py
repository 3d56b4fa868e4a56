from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.idols import IdolPage, IdolResponse
from app.services.community import idols

router = APIRouter(prefix="/idols", tags=["idols"])


@router.get("")
async def list_idols(user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations) -> IdolPage:
    return await idols.list_idols(session, integrations, user)


@router.post("/{idol_id}/follow", responses=build_error_responses(404))
async def follow_idol(
    idol_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> IdolResponse:
    return await idols.follow_idol(session, integrations, user, idol_id)


@router.delete("/{idol_id}/follow", responses=build_error_responses(404))
async def unfollow_idol(
    idol_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> IdolResponse:
    return await idols.unfollow_idol(session, integrations, user, idol_id)
