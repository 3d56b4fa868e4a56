from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.blocks import BlockedUserPage
from app.services.trust import blocks

router = APIRouter(tags=["blocks"])


@router.get("/blocks")
async def list_blocked_users(
    user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations, cursor: Cursor = None
) -> BlockedUserPage:
    return await blocks.list_blocked_users(session, integrations, user, cursor)


@router.post("/users/{user_id}/block", status_code=204, responses=build_error_responses(404))
async def block_user(
    user_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await blocks.block_user(session, integrations, user, user_id)


@router.delete("/users/{user_id}/block", status_code=204)
async def unblock_user(user_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> None:
    await blocks.unblock_user(session, user, user_id)
