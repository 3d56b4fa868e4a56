"""Loads the rooms that a user may access, and defines the SQL expressions that the Party services share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from app.core.errors import ErrorCode, ForbiddenError, NotFoundError
from app.models.party import PartyBan, PartyMember, PartyMessage, PartyRoom
from app.models.users import User
from app.schemas.party_rooms import PartyRoomResponse
from app.services.visibility import UserIdExpression, is_user_visible

# The alias prevents correlation with an enclosing query over party_members.
_member = aliased(PartyMember)

ROOM_RESPONSE_COLUMNS: Bundle[Any] = Bundle(
    "room",
    PartyRoom.id,
    PartyRoom.host_id,
    PartyRoom.name,
    PartyRoom.topic,
    PartyRoom.cover,
    PartyRoom.is_public,
    PartyRoom.member_cap,
    PartyRoom.allows_personas,
    select(func.count()).where(_member.room_id == PartyRoom.id).scalar_subquery().label("member_count"),
)


def is_room_joined(user_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    """True for a PartyRoom that is not hidden and has user_id as a member."""
    return and_(
        PartyRoom.hidden_at.is_(None), exists().where(_member.room_id == PartyRoom.id, _member.user_id == user_id)
    )


def is_room_joinable(user_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    """True for a PartyRoom that has not banned user_id, and whose host is visible to user_id."""
    is_banned = exists().where(PartyBan.room_id == PartyRoom.id, PartyBan.user_id == user_id)
    return and_(is_user_visible(PartyRoom.host_id, user_id), ~is_banned)


def is_message_visible(viewer_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    return and_(PartyMessage.hidden_at.is_(None), is_user_visible(PartyMessage.user_id, viewer_id))


def select_locked_rooms(*conditions: ColumnElement[bool]) -> Select[PartyRoom]:
    """A room's row lock serializes its membership changes and messages. Locking in id order prevents deadlocks."""
    return (
        select(PartyRoom)
        .where(*conditions)
        .order_by(PartyRoom.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def get_joined_room(session: AsyncSession, user: User, room_id: UUID, *, lock: bool = False) -> PartyRoom:
    conditions = (PartyRoom.id == room_id, is_room_joined(user.id))
    room = await session.scalar(select_locked_rooms(*conditions) if lock else select(PartyRoom).where(*conditions))
    if room is None:
        raise NotFoundError("PartyRoom", room_id)
    return room


async def get_hosted_room(session: AsyncSession, user: User, room_id: UUID, *, lock: bool = False) -> PartyRoom:
    room = await get_joined_room(session, user, room_id, lock=lock)
    if room.host_id != user.id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"The request requires the host of PartyRoom {room_id}")
    return room


async def list_member_ids(session: AsyncSession, room_id: UUID) -> list[UUID]:
    """Return the user ids in the order of joining."""
    statement = select(PartyMember.user_id).where(PartyMember.room_id == room_id).order_by(PartyMember.joined_at)
    return list(await session.scalars(statement))


async def load_room_response(session: AsyncSession, user: User, room_id: UUID) -> PartyRoomResponse:
    room = await session.scalar(select(ROOM_RESPONSE_COLUMNS).where(PartyRoom.id == room_id, is_room_joined(user.id)))
    if room is None:
        raise NotFoundError("PartyRoom", room_id)
    return PartyRoomResponse.model_validate(room)
