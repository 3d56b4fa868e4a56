from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.users import UserProfileResponse
from app.services.community import users

router = APIRouter(prefix="/users", tags=["users"], responses=build_error_responses(404))


@router.get("/{user_id}")
async def get_user_profile(
    user_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> UserProfileResponse:
    return await users.get_user_profile(session, integrations, user, user_id)


@router.post("/{user_id}/follow")
async def follow_user(
    user_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> UserProfileResponse:
    return await users.follow_user(session, integrations, user, user_id)


@router.delete("/{user_id}/follow")
async def unfollow_user(
    user_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> UserProfileResponse:
    return await users.unfollow_user(session, integrations, user, user_id)
