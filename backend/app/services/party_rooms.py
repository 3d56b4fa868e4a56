"""Creates, edits and lists rooms."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from app.core.errors import ErrorCode, UnprocessableError
from app.db.pagination import fetch_row_page, fetch_scalar_page
from app.integrations.container import Integrations
from app.models.party import PartyMember, PartyMessage, PartyRoom
from app.models.users import User
from app.schemas.party_rooms import (
    JoinedPartyRoom,
    JoinedPartyRoomPage,
    PartyRoomCreateRequest,
    PartyRoomEvent,
    PartyRoomPage,
    PartyRoomResponse,
    PartyRoomUpdateRequest,
)
from app.services.party_access import (
    ROOM_RESPONSE_COLUMNS,
    get_hosted_room,
    is_message_visible,
    is_room_joined,
    list_member_ids,
    load_room_response,
)
from app.services.party_unread import build_unread_count
from app.services.safety import require_safe_public_content
from app.services.visibility import is_user_visible

PREVIEW_BODY_LENGTH = 200
_ROOM_SORT_KEY = (PartyRoom.last_activity_at, PartyRoom.id)


async def create_room(
    session: AsyncSession, integrations: Integrations, user: User, request: PartyRoomCreateRequest
) -> PartyRoomResponse:
    await require_safe_public_content(session, integrations, texts=[request.name, request.topic])

    now = integrations.clock.get_time()
    room = PartyRoom(**request.model_dump(by_alias=False), host_id=user.id, created_at=now, last_activity_at=now)
    session.add(room)
    await session.flush()
    session.add(PartyMember(room_id=room.id, user_id=user.id, joined_at=now, last_read_at=now))
    await session.commit()
    return await load_room_response(session, user, room.id)


async def update_room(
    session: AsyncSession, integrations: Integrations, user: User, room_id: UUID, request: PartyRoomUpdateRequest
) -> PartyRoomResponse:
    # The first lookup authorizes the call to the safety filter, during which no lock can be held.
    await get_hosted_room(session, user, room_id)
    await require_safe_public_content(session, integrations, texts=filter(None, [request.name, request.topic]))

    room = await get_hosted_room(session, user, room_id, lock=True)
    member_ids = await list_member_ids(session, room_id)
    if request.member_cap is not None and request.member_cap < len(member_ids):
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED, f"memberCap: must be at least the member count, {len(member_ids)}"
        )
    for field_name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(room, field_name, value)
    await session.commit()
    await integrations.event_publisher.publish_event(member_ids, "room_update", PartyRoomEvent(room_id=room_id))
    return await load_room_response(session, user, room_id)


async def list_public_rooms(session: AsyncSession, user: User, cursor: str | None) -> PartyRoomPage:
    """List the public rooms that user has not joined, most recently active first."""
    statement = select(ROOM_RESPONSE_COLUMNS).where(
        PartyRoom.is_public,
        PartyRoom.hidden_at.is_(None),
        is_user_visible(PartyRoom.host_id, user.id),
        ~is_room_joined(user.id),
    )
    rooms, next_cursor = await fetch_scalar_page(session, statement, _ROOM_SORT_KEY, cursor)
    return PartyRoomPage(items=rooms, next_cursor=next_cursor)


async def list_joined_rooms(session: AsyncSession, user: User, cursor: str | None) -> JoinedPartyRoomPage:
    last_message = (
        select(
            PartyMessage.user_id,
            PartyMessage.sequence_number,
            func.coalesce(PartyMessage.persona_name, User.display_name).label("speaker_name"),
            func.left(PartyMessage.body, PREVIEW_BODY_LENGTH).label("body"),
            PartyMessage.created_at,
        )
        .join(User, User.id == PartyMessage.user_id)
        .where(PartyMessage.room_id == PartyRoom.id, is_message_visible(user.id))
        .order_by(PartyMessage.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    statement = (
        select(ROOM_RESPONSE_COLUMNS, build_unread_count(user.id), Bundle[Any]("last_message", *last_message.c))
        .join_from(PartyRoom, PartyMember)
        .outerjoin(last_message, true())
        .where(PartyMember.user_id == user.id, PartyRoom.hidden_at.is_(None))
    )
    rows, next_cursor = await fetch_row_page(session, statement, _ROOM_SORT_KEY, cursor)
    rooms = [
        JoinedPartyRoom(**room._asdict(), unread_count=unread_count, last_message=message if message.user_id else None)
        for room, unread_count, message in rows
    ]
    return JoinedPartyRoomPage(items=rooms, next_cursor=next_cursor)
