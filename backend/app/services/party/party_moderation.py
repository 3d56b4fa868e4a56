"""Removes hidden content from the members' open screens. Call each function after committing hidden_at."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.party import PartyMessage, PartyRoom
from app.schemas.party_messages import PartyMessageHiddenEvent
from app.schemas.party_rooms import RoomDepartureEvent, RoomDepartureReason
from app.services.party.party_access import list_member_ids


async def publish_hidden_room(session: AsyncSession, integrations: Integrations, room_id: UUID) -> None:
    if room := await session.get(PartyRoom, room_id):
        event = RoomDepartureEvent(room_id=room_id, room_name=room.name, reason=RoomDepartureReason.ROOM_DELETED)
        member_ids = await list_member_ids(session, room_id)
        await integrations.event_publisher.publish_event(member_ids, "room_departure", event)


async def publish_hidden_message(session: AsyncSession, integrations: Integrations, message_id: UUID) -> None:
    if message := await session.get(PartyMessage, message_id):
        event = PartyMessageHiddenEvent(room_id=message.room_id, message_id=message_id)
        member_ids = await list_member_ids(session, message.room_id)
        await integrations.event_publisher.publish_event(member_ids, "message_hidden", event)
