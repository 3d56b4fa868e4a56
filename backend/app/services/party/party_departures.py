"""Ends memberships: leaving, removal by the host, blocking, and the deletion of a room or an account."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, NotFoundError, UnprocessableError
from app.integrations.container import Integrations
from app.models.blocks import Block
from app.models.party import PartyBan, PartyMember, PartyRoom
from app.models.users import User
from app.schemas.party_rooms import PartyRoomEvent, RoomDepartureEvent, RoomDepartureReason
from app.services.notification_builders import build_room_removal_notification
from app.services.notifications import add_notification, publish_notification
from app.services.party.party_access import (
    get_hosted_room,
    get_joined_room,
    is_room_joined,
    list_member_ids,
    select_locked_rooms,
)


@dataclass(frozen=True)
class Departure:
    """A change of membership, to pass to publish_departures after the commit."""

    event: RoomDepartureEvent
    departed_user_ids: list[UUID]
    remaining_user_ids: list[UUID]


async def leave_room(session: AsyncSession, integrations: Integrations, user: User, room_id: UUID) -> None:
    room = await get_joined_room(session, user, room_id, lock=True)
    departures = await _leave_locked_room(session, room, user.id)
    await session.commit()
    await publish_departures(integrations, departures)


async def remove_member(
    session: AsyncSession, integrations: Integrations, user: User, room_id: UUID, member_id: UUID
) -> None:
    room = await get_hosted_room(session, user, room_id, lock=True)
    if member_id == user.id:
        raise UnprocessableError(ErrorCode.VALIDATION_FAILED, "userId: must not be the host")
    if await session.get(PartyMember, (room_id, member_id)) is None:
        raise NotFoundError("PartyMember", member_id)
    session.add(PartyBan(room_id=room_id, user_id=member_id))
    departure = await _delete_members(session, room, [member_id], RoomDepartureReason.REMOVED)
    # The notification reaches a member who has no socket connected.
    notification = await add_notification(session, integrations, build_room_removal_notification(member_id, room))
    await session.commit()
    await publish_departures(integrations, [departure])
    await publish_notification(session, integrations, notification)


async def delete_room(session: AsyncSession, integrations: Integrations, user: User, room_id: UUID) -> None:
    room = await get_hosted_room(session, user, room_id, lock=True)
    member_ids = await list_member_ids(session, room_id)
    departure = await _delete_members(session, room, member_ids, RoomDepartureReason.ROOM_DELETED)
    await session.commit()
    await publish_departures(integrations, [departure])


async def remove_from_hosted_rooms(session: AsyncSession, host_id: UUID, user_id: UUID) -> list[Departure]:
    """Remove user_id from every room of host_id, without a ban. The caller commits."""
    rooms = await session.scalars(select_locked_rooms(PartyRoom.host_id == host_id, is_room_joined(user_id)))
    return [await _delete_members(session, room, [user_id], RoomDepartureReason.REMOVED) for room in rooms.all()]


async def leave_all_rooms(session: AsyncSession, user_id: UUID) -> list[Departure]:
    """Leave every room of user_id, hidden rooms included, and transfer those that it hosts. The caller commits."""
    room_ids = select(PartyMember.room_id).where(PartyMember.user_id == user_id)
    rooms = await session.scalars(select_locked_rooms(PartyRoom.id.in_(room_ids)))
    return [departure for room in rooms.all() for departure in await _leave_locked_room(session, room, user_id)]


async def publish_departures(integrations: Integrations, departures: Iterable[Departure]) -> None:
    for departure in departures:
        await integrations.event_publisher.publish_event(departure.departed_user_ids, "room_departure", departure.event)
        await integrations.event_publisher.publish_event(
            departure.remaining_user_ids, "room_update", PartyRoomEvent(room_id=departure.event.room_id)
        )


async def _leave_locked_room(session: AsyncSession, room: PartyRoom, user_id: UUID) -> list[Departure]:
    departure = await _delete_members(session, room, [user_id], RoomDepartureReason.LEFT)
    if room.host_id == user_id and departure.remaining_user_ids:
        return [departure, *await _transfer_room(session, room, departure.remaining_user_ids)]
    return [departure]


async def _transfer_room(session: AsyncSession, room: PartyRoom, member_ids: list[UUID]) -> list[Departure]:
    """Make the first of member_ids the host, and remove the members whom that user blocks."""
    room.host_id = member_ids[0]
    blocked_ids = await session.scalars(
        select(Block.blocked_id).where(Block.user_id == room.host_id, Block.blocked_id.in_(member_ids))
    )
    return [await _delete_members(session, room, [user_id], RoomDepartureReason.REMOVED) for user_id in blocked_ids]


async def _delete_members(
    session: AsyncSession, room: PartyRoom, user_ids: list[UUID], reason: RoomDepartureReason
) -> Departure:
    """Delete the memberships of user_ids, and room itself if no member remains."""
    await session.execute(delete(PartyMember).where(PartyMember.room_id == room.id, PartyMember.user_id.in_(user_ids)))
    remaining_user_ids = await list_member_ids(session, room.id)
    if not remaining_user_ids:
        await session.delete(room)
    event = RoomDepartureEvent(room_id=room.id, room_name=room.name, reason=reason)
    return Departure(event, user_ids, remaining_user_ids)
