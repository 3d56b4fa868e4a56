"""The checks that precede every model call that a user requests."""

import asyncio

from limits import RateLimitItemPerMinute
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, UnprocessableError
from app.db.session import release_connection
from app.integrations.container import Integrations
from app.integrations.safety_filter import SafetyVerdict
from app.models.users import User
from app.services.safety import SelfHarmSupportError, classify_text


async def admit_ai_request(
    session: AsyncSession, integrations: Integrations, user: User, *, user_text: str, context_text: str = ""
) -> None:
    """Count the request toward the rate limit of user and check its input. Releases the session's connection.

    user_text is what the user just typed. context_text is fiction that accompanies it, such as a profile or a story,
    so self-harm in context_text raises ai_refused instead of self_harm_support.
    """
    await release_connection(session)
    rate_limit = RateLimitItemPerMinute(integrations.settings.ai_requests_per_user_per_minute)
    await integrations.rate_limiter.enforce_limit(rate_limit, "ai_request", user.id)
    user_verdict, context_verdict = await asyncio.gather(
        classify_text(session, integrations, user_text), classify_text(session, integrations, context_text)
    )
    if user_verdict is SafetyVerdict.SELF_HARM:
        raise SelfHarmSupportError
    if user_verdict is not SafetyVerdict.SAFE or context_verdict is not SafetyVerdict.SAFE:
        raise UnprocessableError(ErrorCode.AI_REFUSED, "The safety filter refused the model input")
