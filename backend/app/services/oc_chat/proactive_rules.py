"""Decides which OCs may send a proactive message at a given time."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.models.oc_messages import OcMessage, ProactiveDelivery
from app.models.ocs import Oc
from app.models.users import User
from app.services.visibility import is_user_active

MIN_IDLE_DURATION = timedelta(hours=12)
MIN_PROACTIVE_INTERVAL = timedelta(hours=12)
MAX_DAILY_MESSAGE_COUNT = 3
MAX_CONSECUTIVE_UNREAD_COUNT = 3
QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(8)


async def list_candidates(session: AsyncSession, now: datetime) -> list[tuple[UUID, UUID]]:
    """Return (owner id, OC id) of each OC that every rule but the daily limit admits, longest idle first."""
    statement = _select_idle_ocs(now).with_only_columns(User.id, Oc.id, User.time_zone)
    rows = await session.execute(statement.order_by(Oc.last_activity_at, Oc.id))
    return [(user_id, oc_id) for user_id, oc_id, time_zone in rows if not _is_quiet_time(now, time_zone)]


async def find_due_chat(session: AsyncSession, oc_id: UUID, now: datetime) -> tuple[User, Oc] | None:
    """Return the owner and the OC, freshly loaded, if every rule admits a proactive message."""
    statement = _select_idle_ocs(now).where(Oc.id == oc_id).execution_options(populate_existing=True)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        return None
    user, oc = row
    if _is_quiet_time(now, user.time_zone) or await _has_reached_daily_limit(session, user, now):
        return None
    return user, oc


def _select_idle_ocs(now: datetime) -> Select[User, Oc]:
    return (
        select(User, Oc)
        .join_from(User, Oc, Oc.owner_id == User.id)
        .where(
            Oc.proactive_enabled,
            Oc.last_activity_at <= now - MIN_IDLE_DURATION,
            or_(Oc.last_proactive_at.is_(None), Oc.last_proactive_at <= now - MIN_PROACTIVE_INTERVAL),
            is_user_active(User.id),
            ~_is_paused(),
        )
    )


def _is_paused() -> ColumnElement[bool]:
    """True if the OC's latest MAX_CONSECUTIVE_UNREAD_COUNT messages are all proactive and unread."""
    latest = aliased(OcMessage)
    latest_ids = (
        select(latest.id)
        .where(latest.oc_id == Oc.id)
        .correlate(Oc)
        .order_by(latest.created_at.desc())
        .limit(MAX_CONSECUTIVE_UNREAD_COUNT)
    )
    unread_count = select(func.count()).where(
        OcMessage.id.in_(latest_ids), OcMessage.proactive, OcMessage.read_at.is_(None)
    )
    return unread_count.scalar_subquery() == MAX_CONSECUTIVE_UNREAD_COUNT


def _is_quiet_time(now: datetime, time_zone: str) -> bool:
    return not QUIET_HOURS_END <= now.astimezone(ZoneInfo(time_zone)).time() < QUIET_HOURS_START


async def _has_reached_daily_limit(session: AsyncSession, user: User, now: datetime) -> bool:
    time_zone = ZoneInfo(user.time_zone)
    local_midnight = datetime.combine(now.astimezone(time_zone).date(), time.min, time_zone)
    result = await session.execute(
        select(func.count()).where(ProactiveDelivery.user_id == user.id, ProactiveDelivery.created_at >= local_midnight)
    )
    return result.scalar_one() >= MAX_DAILY_MESSAGE_COUNT
