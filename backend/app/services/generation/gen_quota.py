"""Pays for results from the daily allowance first, then with credits. The caller commits."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode
from app.integrations.container import Integrations
from app.models.gen_jobs import GenAllowance, GenJob, GenJobKind
from app.models.users import User
from app.schemas.gen_jobs import GenAllowanceResponse, GenQuotaResponse
from app.services.credits.credit_ledger import charge_credits, get_credit_balance, refund_credits

DAILY_LIMITS = {GenJobKind.IMAGE: 20, GenJobKind.VIDEO: 3}
CREDIT_PRICES = {GenJobKind.IMAGE: 1, GenJobKind.VIDEO: 5}
# The length of the day on which daylight saving time starts. A change of time zone cannot produce a shorter day.
MIN_RESET_INTERVAL = timedelta(hours=23)


async def get_gen_quota(session: AsyncSession, integrations: Integrations, user: User) -> GenQuotaResponse:
    now = integrations.clock.get_time()
    return GenQuotaResponse(
        image=_build_allowance_response(await _get_current_allowance(session, user, GenJobKind.IMAGE, now)),
        video=_build_allowance_response(await _get_current_allowance(session, user, GenJobKind.VIDEO, now)),
        credit_balance=await get_credit_balance(session, user.id),
    )


async def reserve_quota(
    session: AsyncSession, integrations: Integrations, user: User, job: GenJob, confirmed_credit_cost: int
) -> None:
    """Pay for every result of job, and record the payment on it. The caller holds the row lock of user."""
    allowance = await _get_current_allowance(session, user, job.kind, job.created_at)
    free_result_count = min(job.result_count, allowance.remaining_count)
    job.paid_result_count = job.result_count - free_result_count
    job.allowance_resets_at = allowance.resets_at

    credit_cost = job.paid_result_count * CREDIT_PRICES[job.kind]
    # Charging first means that a user is never asked to confirm a cost that exceeds the balance.
    await charge_credits(session, integrations, user.id, job.id, credit_cost)
    if credit_cost > confirmed_credit_cost:
        raise ConflictError(
            ErrorCode.CREDIT_CONFIRMATION_REQUIRED,
            f"The job costs {credit_cost} credits, but confirmedCreditCost is {confirmed_credit_cost}",
        )
    allowance.remaining_count -= free_result_count
    await session.merge(allowance)


async def refund_missing_results(session: AsyncSession, integrations: Integrations, job: GenJob) -> None:
    """Refund each result that the finished job lacks, paid results first. The caller holds the user's row lock."""
    missing_count = job.result_count - len(job.result_media_ids)
    missing_paid_count = min(missing_count, job.paid_result_count)
    await refund_credits(session, integrations, job.user_id, job.id, missing_paid_count * CREDIT_PRICES[job.kind])
    await session.execute(
        update(GenAllowance)
        .where(
            GenAllowance.user_id == job.user_id,
            GenAllowance.kind == job.kind,
            GenAllowance.resets_at == job.allowance_resets_at,
        )
        .values(remaining_count=GenAllowance.remaining_count + missing_count - missing_paid_count)
    )


async def _get_current_allowance(session: AsyncSession, user: User, kind: GenJobKind, now: datetime) -> GenAllowance:
    """Return the stored allowance, or an unsaved full one if there is none or it has expired."""
    stored = await session.get(GenAllowance, (user.id, kind))
    if stored and now < stored.resets_at:
        return stored
    time_zone = ZoneInfo(user.time_zone)
    resets_at = _get_next_midnight(now, time_zone)
    if stored and resets_at - stored.resets_at < MIN_RESET_INTERVAL:
        resets_at = _get_next_midnight(resets_at, time_zone)
    return GenAllowance(user_id=user.id, kind=kind, remaining_count=DAILY_LIMITS[kind], resets_at=resets_at)


def _get_next_midnight(instant: datetime, time_zone: ZoneInfo) -> datetime:
    next_date = instant.astimezone(time_zone).date() + timedelta(days=1)
    return datetime.combine(next_date, time.min, time_zone).astimezone(UTC)


def _build_allowance_response(allowance: GenAllowance) -> GenAllowanceResponse:
    return GenAllowanceResponse(
        daily_limit=DAILY_LIMITS[allowance.kind],
        remaining_count=allowance.remaining_count,
        resets_at=allowance.resets_at,
        credit_price=CREDIT_PRICES[allowance.kind],
    )
