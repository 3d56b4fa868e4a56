from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, DatabaseSession, TokenUser
from app.routers.errors import build_error_responses
from app.schemas.me import MeResponse, MeUpdateRequest
from app.services.accounts import me

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_me(user: TokenUser, session: DatabaseSession, integrations: AppIntegrations) -> MeResponse:
    return await me.build_me_response(session, integrations, user)


@router.patch("", responses=build_error_responses(404, 409))
async def update_me(
    request: MeUpdateRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> MeResponse:
    return await me.update_me(session, integrations, user, request)
