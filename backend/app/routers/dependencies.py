from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import UnauthenticatedError
from app.integrations.container import Integrations
from app.models.users import User, UserRole
from app.services.accounts import authentication


async def open_database_session(request: Request) -> AsyncIterator[AsyncSession]:
    """The session of a GET request has no transaction, so the request must not write or lock rows."""
    state = request.app.state
    session_factory = state.read_session_factory if request.method == "GET" else state.session_factory
    async with session_factory() as session:
        yield session


async def get_integrations(request: Request) -> Integrations:
    integrations: Integrations = request.app.state.integrations
    return integrations


# scope="function" returns the connection to the pool before the response body is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
AppIntegrations = Annotated[Integrations, Depends(get_integrations)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]
Cursor = Annotated[str | None, Query(max_length=200)]


async def get_token_user(
    credentials: BearerCredentials, session: DatabaseSession, integrations: AppIntegrations
) -> User:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header must hold a bearer token")
    claims = integrations.access_token_codec.decode_token(credentials.credentials)
    return await authentication.get_token_user(session, claims)


# Also admits an account that is suspended or scheduled for deletion.
TokenUser = Annotated[User, Depends(get_token_user)]


async def get_authenticated_user(user: TokenUser) -> User:
    authentication.require_active_account(user)
    return user


AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]


async def get_idol_operator(user: AuthenticatedUser) -> User:
    authentication.require_role(user, UserRole.IDOL_OPERATOR)
    return user


async def get_moderator(user: AuthenticatedUser) -> User:
    authentication.require_role(user, UserRole.MODERATOR)
    return user


IdolOperator = Annotated[User, Depends(get_idol_operator)]
Moderator = Annotated[User, Depends(get_moderator)]
