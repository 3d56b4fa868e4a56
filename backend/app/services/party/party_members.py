"""Joins rooms and lists their members."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from app.integrations.container import Integrations
from app.models.party import PartyMember, PartyRoom
from app.models.users import User
from app.schemas.party_rooms import PartyMembersResponse, PartyRoomEvent, PartyRoomResponse
from app.services.accounts.user_summaries import build_user_summary
from app.services.media.media_access import load_media_responses
from app.services.party.party_access import (
    get_joined_room,
    is_room_joinable,
    list_member_ids,
    load_room_response,
    select_locked_rooms,
)
from app.services.visibility import is_user_visible


async def join_public_room(
    session: AsyncSession, integrations: Integrations, user: User, room_id: UUID
) -> PartyRoomResponse:
    room = await session.scalar(select_locked_rooms(PartyRoom.id == room_id, PartyRoom.hidden_at.is_(None)))
    if room is None or not room.is_public:
        raise NotFoundError("PartyRoom", room_id)
    return await join_locked_room(session, integrations, user, room)


async def join_locked_room(
    session: AsyncSession, integrations: Integrations, user: User, room: PartyRoom
) -> PartyRoomResponse:
    """The caller holds the row lock of room, so member_ids cannot be stale. Joining twice changes nothing."""
    member_ids = await list_member_ids(session, room.id)
    if user.id in member_ids:
        return await load_room_response(session, user, room.id)
    await require_room_access(session, user, room.id)
    if len(member_ids) >= room.member_cap:
        raise ConflictError(ErrorCode.ROOM_FULL, "Room is full")

    now = integrations.clock.get_time()
    session.add(PartyMember(room_id=room.id, user_id=user.id, joined_at=now, last_read_at=now))
    response = await load_room_response(session, user, room.id)
    await session.commit()
    await integrations.event_publisher.publish_event(
        [*member_ids, user.id], "room_update", PartyRoomEvent(room_id=room.id)
    )
    return response


async def require_room_access(session: AsyncSession, user: User, room_id: UUID) -> None:
    """Refuse a banned user and one who cannot see the host, with the same error, so that a block is not revealed."""
    if not await session.scalar(select(is_room_joinable(user.id)).where(PartyRoom.id == room_id)):
        raise ForbiddenError(ErrorCode.ROOM_ACCESS_DENIED, f"The user cannot join PartyRoom {room_id}")


async def list_members(
    session: AsyncSession, integrations: Integrations, user: User, room_id: UUID
) -> PartyMembersResponse:
    room = await get_joined_room(session, user, room_id)
    statement = select(User).join(PartyMember).where(PartyMember.room_id == room_id).order_by(PartyMember.joined_at)
    # The host sees every member; otherwise blocking the host would prevent removal.
    if room.host_id != user.id:
        statement = statement.where(is_user_visible(User.id, user.id))
    members = (await session.scalars(statement)).all()
    media_by_id = await load_media_responses(session, integrations, [member.avatar_media_id for member in members])
    return PartyMembersResponse(items=[build_user_summary(member, media_by_id) for member in members])
