"""Socket.IO event maps. Each field is named after an event and typed as its payload; both are exported to OpenAPI."""

from pydantic import BaseModel

from app.schemas.gen_jobs import GenJobResponse
from app.schemas.notifications import NotifyEvent
from app.schemas.ocs import ProactiveMessageEvent
from app.schemas.party_messages import (
    PartyMessageHiddenEvent,
    PartyMessageRequest,
    PartyMessageResponse,
    PartyReadEvent,
    PartyTypingEvent,
)
from app.schemas.party_rooms import PartyRoomEvent, RoomDepartureEvent
from app.schemas.text_streams import TextProgressEvent


class ServerEvents(BaseModel):
    text_progress: TextProgressEvent
    job_update: GenJobResponse
    notify: NotifyEvent
    proactive_message: ProactiveMessageEvent
    message: PartyMessageResponse
    typing: PartyTypingEvent
    read: PartyReadEvent
    message_hidden: PartyMessageHiddenEvent
    room_update: PartyRoomEvent
    room_departure: RoomDepartureEvent


class ClientEvents(BaseModel):
    join_room: PartyRoomEvent
    message: PartyMessageRequest
    typing: PartyRoomEvent
    read: PartyRoomEvent
