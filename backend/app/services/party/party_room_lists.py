"""The two sections of the Party List, each with its most recently active room first."""

from typing import Any

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from app.db.pagination import PageQuery, build_literal_limit
from app.models.party import PartyMember, PartyMessage, PartyRoom
from app.models.users import User
from app.schemas.party_rooms import (
    JoinedPartyRoom,
    JoinedPartyRoomPage,
    PartyRoomPage,
)
from app.services.party.party_access import (
    ROOM_RESPONSE_COLUMNS,
    is_message_visible,
    is_room_joinable,
    is_room_joined,
)
from app.services.party.party_unread import UNREAD_COUNT
from app.services.visibility import VIEWER_ID

PREVIEW_BODY_LENGTH = 200

_ROOM_SORT_KEY = (PartyRoom.last_activity_at, PartyRoom.id)
_last_message = (
    select(
        PartyMessage.user_id,
        PartyMessage.sequence_number,
        func.coalesce(PartyMessage.persona_name, User.display_name).label("speaker_name"),
        func.left(PartyMessage.body, PREVIEW_BODY_LENGTH).label("body"),
        PartyMessage.created_at,
    )
    .join(User, User.id == PartyMessage.user_id)
    .where(PartyMessage.room_id == PartyRoom.id, is_message_visible(VIEWER_ID))
    .order_by(PartyMessage.sequence_number.desc())
    .limit(build_literal_limit(1))
    .lateral()
)
_JOINED_ROOMS = PageQuery(
    select(ROOM_RESPONSE_COLUMNS, UNREAD_COUNT, Bundle[Any]("last_message", *_last_message.c))
    .join_from(PartyRoom, PartyMember)
    .outerjoin(_last_message, true())
    .where(PartyMember.user_id == VIEWER_ID, PartyRoom.hidden_at.is_(None)),
    _ROOM_SORT_KEY,
)
_UNJOINED_PUBLIC_ROOMS = PageQuery(
    select(ROOM_RESPONSE_COLUMNS).where(
        PartyRoom.is_public,
        PartyRoom.hidden_at.is_(None),
        is_room_joinable(VIEWER_ID),
        ~is_room_joined(VIEWER_ID),
    ),
    _ROOM_SORT_KEY,
)


async def list_joined_rooms(session: AsyncSession, user: User, cursor: str | None) -> JoinedPartyRoomPage:
    rows, next_cursor = await _JOINED_ROOMS.fetch_page(session, cursor, viewer_id=user.id)
    rooms = [
        JoinedPartyRoom(
            **room._asdict(), unread_count=unread_count, last_message=message._asdict() if message.user_id else None
        )
        for room, unread_count, message in rows
    ]
    return JoinedPartyRoomPage(items=rooms, next_cursor=next_cursor)


async def list_public_rooms(session: AsyncSession, user: User, cursor: str | None) -> PartyRoomPage:
    """List the public rooms that user has not joined."""
    rows, next_cursor = await _UNJOINED_PUBLIC_ROOMS.fetch_page(session, cursor, viewer_id=user.id)
    return PartyRoomPage(items=[room._asdict() for (room,) in rows], next_cursor=next_cursor)
