"""Requests for data deletion, and their cancellation. services.accounts.account_purge deletes the data."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode
from app.integrations.container import Integrations
from app.models.users import User
from app.schemas.me import MeResponse
from app.services.accounts.account_deactivation import end_account_activity, publish_deactivation
from app.services.accounts.me import build_me_response

# The purge must complete within 30 days of the request; the difference allows for worker downtime.
DELETION_GRACE_PERIOD = timedelta(days=28)


async def request_account_deletion(session: AsyncSession, integrations: Integrations, user: User) -> MeResponse:
    """Revoke every access token of user and schedule the purge. A repeated request keeps the first date."""
    user.deletion_requested_at = user.deletion_requested_at or integrations.clock.get_time()
    user.token_version += 1
    departures = await end_account_activity(session, integrations, user.id)
    await session.commit()
    await publish_deactivation(integrations, user.id, departures)
    return await build_me_response(session, integrations, user)


async def cancel_account_deletion(session: AsyncSession, integrations: Integrations, user: User) -> MeResponse:
    requested_at = user.deletion_requested_at
    # After the grace period, an interrupted purge may already have deleted media files.
    if requested_at and requested_at + DELETION_GRACE_PERIOD <= integrations.clock.get_time():
        raise ConflictError(
            ErrorCode.DELETION_PENDING, f"The grace period of {DELETION_GRACE_PERIOD.days} days has ended"
        )
    user.deletion_requested_at = None
    await session.commit()
    return await build_me_response(session, integrations, user)
