"""Sign-in with a one-time code sent by email."""

import hmac
import secrets
from datetime import timedelta

from limits import RateLimitItemPerHour
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, UnprocessableError
from app.integrations.container import Integrations
from app.models.sign_in_codes import SignInCode
from app.models.users import User
from app.schemas.auth import AccessTokenResponse, Language, SignInCodeRequest, SignInResponse, SignInVerificationRequest
from app.services.accounts.authentication import issue_access_token
from app.services.accounts.me import build_me_response

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5

# Each value holds the subject and the body.
EMAIL_TEMPLATES: dict[Language, tuple[str, str]] = {
    "en": (
        "Your Penlight sign-in code",
        "Your Penlight code is {code}.\n\nIt works for {minutes} minutes. "
        "Don't share it with anyone. If you didn't ask for it, you can ignore this email.",
    ),
    "ja": (
        "Penlightのログインコード",
        "Penlightのログインコードは {code} です。\n\n有効期限は{minutes}分です。"
        "コードは誰にも教えないでください。心当たりがない場合は、このメールを無視してください。",
    ),
}


async def send_sign_in_code(
    session: AsyncSession, integrations: Integrations, client_ip: str, request: SignInCodeRequest
) -> None:
    """Replace the outstanding code of request.email. The users table is not read, so no account is revealed."""
    await _enforce_ip_limit(integrations, client_ip)
    address_limit = RateLimitItemPerHour(integrations.settings.sign_in_codes_per_address_per_hour)
    await integrations.rate_limiter.enforce_limit(address_limit, "send_sign_in_code", request.email)

    now = integrations.clock.get_time()
    code = integrations.sign_in_code_generator.generate_code(request.email)
    values = {
        "code_hash": _hash_code(integrations, request.email, code),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    await session.execute(
        insert(SignInCode)
        .values(email=request.email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await session.commit()

    subject, body = EMAIL_TEMPLATES[request.language]
    await integrations.email_sender.send_email(
        request.email, subject, body.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    )


async def verify_sign_in_code(
    session: AsyncSession, integrations: Integrations, client_ip: str, request: SignInVerificationRequest
) -> SignInResponse:
    await _enforce_ip_limit(integrations, client_ip)
    await _consume_code(session, integrations, request)
    user = await session.scalar(select(User).where(User.auth_subject == request.email))
    if user is None:
        generated_handle = f"fan_{secrets.token_hex(6)}"
        user = User(auth_subject=request.email, handle=generated_handle, display_name=generated_handle)
        session.add(user)
    await session.commit()
    return SignInResponse(
        access_token=issue_access_token(integrations, user), user=await build_me_response(session, integrations, user)
    )


def renew_access_token(integrations: Integrations, user: User) -> AccessTokenResponse:
    return AccessTokenResponse(access_token=issue_access_token(integrations, user))


async def _consume_code(session: AsyncSession, integrations: Integrations, request: SignInVerificationRequest) -> None:
    # The row lock serializes concurrent attempts, so each is counted and at most one succeeds.
    sign_in_code = await session.get(SignInCode, request.email, with_for_update=True)
    invalid_code_error = UnprocessableError(ErrorCode.INVALID_SIGN_IN_CODE, "code is incorrect or has expired")
    if (
        sign_in_code is None
        or sign_in_code.attempt_count >= MAX_CODE_ATTEMPTS
        or sign_in_code.expires_at <= integrations.clock.get_time()
    ):
        raise invalid_code_error
    if not hmac.compare_digest(sign_in_code.code_hash, _hash_code(integrations, request.email, request.code)):
        sign_in_code.attempt_count += 1
        await session.commit()
        raise invalid_code_error
    await session.delete(sign_in_code)


async def _enforce_ip_limit(integrations: Integrations, client_ip: str) -> None:
    limit = RateLimitItemPerHour(integrations.settings.sign_in_requests_per_ip_per_hour)
    await integrations.rate_limiter.enforce_limit(limit, "sign_in", client_ip)


def _hash_code(integrations: Integrations, email: str, code: str) -> str:
    # An unkeyed hash of six digits could be reversed by enumeration.
    key = integrations.settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"sign-in:{email}:{code}".encode(), "sha256").hex()
