"""Handlers of the client events in schemas.events.ClientEvents. Each validates its payload and calls one service."""

from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.users import User
from app.schemas.base import ApiModel
from app.schemas.party_messages import PartyMessageRequest, PartyMessageResponse, PartyReadEvent
from app.schemas.party_rooms import PartyRoomEvent
from app.services.party import party_messages, party_unread

EventHandler = Callable[[AsyncSession, Integrations, User, object], Awaitable[ApiModel | None]]


async def handle_message(
    session: AsyncSession, integrations: Integrations, user: User, payload: object
) -> PartyMessageResponse:
    return await party_messages.send_message(session, integrations, user, PartyMessageRequest.model_validate(payload))


async def handle_typing(session: AsyncSession, integrations: Integrations, user: User, payload: object) -> None:
    event = PartyRoomEvent.model_validate(payload)
    await party_messages.send_typing(session, integrations, user, event.room_id)


async def handle_read(session: AsyncSession, integrations: Integrations, user: User, payload: object) -> PartyReadEvent:
    event = PartyRoomEvent.model_validate(payload)
    return await party_unread.mark_room_read(session, integrations, user, event.room_id)


EVENT_HANDLERS: dict[str, EventHandler] = {
    # Events are addressed to users, so opening a room needs no subscription: it checks membership and marks it read.
    "join_room": handle_read,
    "message": handle_message,
    "typing": handle_typing,
    "read": handle_read,
}
