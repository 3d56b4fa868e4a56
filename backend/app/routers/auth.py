from typing import Annotated

from fastapi import APIRouter, Depends, Request

from app.routers.dependencies import AppIntegrations, DatabaseSession, TokenUser
from app.routers.errors import build_error_responses
from app.schemas.auth import AccessTokenResponse, SignInCodeRequest, SignInResponse, SignInVerificationRequest
from app.services.accounts import sign_in

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_client_ip(request: Request) -> str:
    # request.client is None on a Unix socket.
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]


@router.post("/code", status_code=204, responses=build_error_responses(429))
async def send_sign_in_code(
    request: SignInCodeRequest, client_ip: ClientIp, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await sign_in.send_sign_in_code(session, integrations, client_ip, request)


@router.post("/verify", responses=build_error_responses(429))
async def verify_sign_in_code(
    request: SignInVerificationRequest, client_ip: ClientIp, session: DatabaseSession, integrations: AppIntegrations
) -> SignInResponse:
    return await sign_in.verify_sign_in_code(session, integrations, client_ip, request)


@router.post("/renew")
async def renew_access_token(user: TokenUser, integrations: AppIntegrations) -> AccessTokenResponse:
    return sign_in.renew_access_token(integrations, user)
