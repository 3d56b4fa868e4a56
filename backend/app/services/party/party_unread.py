"""Counts unread Party messages and marks them as read."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.db.pagination import build_literal_limit
from app.integrations.container import Integrations
from app.models.party import PartyMember, PartyMessage, PartyRoom
from app.models.users import User
from app.schemas.party_messages import PartyReadEvent
from app.schemas.party_rooms import PartyUnreadCountsResponse
from app.services.party.party_access import is_message_visible
from app.services.party.party_rate_limits import enforce_event_limit
from app.services.visibility import VIEWER_ID

# Badges show at most "99+", so counting stops here and its cost does not grow with a room's history.
MAX_UNREAD_COUNT = 100

_unread_messages = (
    select(PartyMessage.id)
    .where(
        PartyMessage.room_id == PartyMember.room_id,
        PartyMessage.created_at > PartyMember.last_read_at,
        PartyMessage.user_id != VIEWER_ID,
        is_message_visible(VIEWER_ID),
    )
    .order_by(PartyMessage.created_at)
    .limit(build_literal_limit(MAX_UNREAD_COUNT))
    .correlate(PartyMember)
    .subquery()
)
# The enclosing query must select the PartyMember rows of VIEWER_ID.
UNREAD_COUNT = select(func.count()).select_from(_unread_messages).scalar_subquery()


async def get_unread_counts(session: AsyncSession, user: User) -> PartyUnreadCountsResponse:
    rows = await session.execute(
        select(PartyMember.room_id, UNREAD_COUNT)
        .join(PartyRoom)
        .where(PartyMember.user_id == VIEWER_ID, PartyRoom.hidden_at.is_(None))
        .params(viewer_id=user.id)
    )
    return PartyUnreadCountsResponse(counts_by_room_id={room_id: count for room_id, count in rows if count})


async def mark_room_read(
    session: AsyncSession, integrations: Integrations, user: User, room_id: UUID
) -> PartyReadEvent:
    """Set last_read_at to the current time, and clear the room's badge on every device of user."""
    await enforce_event_limit(integrations, user, "read")
    membership = (PartyMember.room_id == room_id, PartyMember.user_id == user.id)
    previous_last_read_at = await session.scalar(
        select(PartyMember.last_read_at).join(PartyRoom).where(*membership, PartyRoom.hidden_at.is_(None))
    )
    if previous_last_read_at is None:
        raise NotFoundError("PartyRoom", room_id)
    now = integrations.clock.get_time()
    await session.execute(update(PartyMember).where(*membership).values(last_read_at=now))
    await session.commit()
    event = PartyReadEvent(room_id=room_id, previous_last_read_at=previous_last_read_at, last_read_at=now)
    await integrations.event_publisher.publish_event([user.id], "read", event)
    return event
