from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, DatabaseSession, TokenUser
from app.routers.errors import build_error_responses
from app.schemas.me import MeResponse
from app.services.accounts import account_deletion

router = APIRouter(prefix="/me/deletion", tags=["account_deletion"])


@router.post("")
async def request_account_deletion(
    user: TokenUser, session: DatabaseSession, integrations: AppIntegrations
) -> MeResponse:
    return await account_deletion.request_account_deletion(session, integrations, user)


@router.delete("", responses=build_error_responses(409))
async def cancel_account_deletion(
    user: TokenUser, session: DatabaseSession, integrations: AppIntegrations
) -> MeResponse:
    return await account_deletion.cancel_account_deletion(session, integrations, user)
