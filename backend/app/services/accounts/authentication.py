"""Issues access tokens and resolves them to users."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.access_tokens import ACCESS_TOKEN_LIFETIME, AccessTokenClaims
from app.core.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from app.integrations.container import Integrations
from app.models.users import User, UserRole

_SELECT_USER = select(User).where(User.id == bindparam("user_id"))


def issue_access_token(integrations: Integrations, user: User) -> str:
    expires_at = integrations.clock.get_time() + ACCESS_TOKEN_LIFETIME
    claims = AccessTokenClaims(user.id, user.role, user.token_version, expires_at)
    return integrations.access_token_codec.encode_token(claims)


async def get_token_user(session: AsyncSession, claims: AccessTokenClaims) -> User:
    user = await session.scalar(_SELECT_USER, {"user_id": claims.user_id})
    if user is None or user.token_version != claims.token_version:
        raise UnauthenticatedError("The bearer token was revoked")
    return user


def require_active_account(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise ForbiddenError(ErrorCode.DELETION_PENDING, "The account is scheduled for deletion")
    if user.suspended_at is not None:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, "The account is suspended")


def require_role(user: User, role: UserRole) -> None:
    if user.role is not role:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"The request requires the role {role}")
