from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel, Page, TrimmedText
from app.schemas.media import MediaResponse
from app.schemas.party_rooms import PartyRoomEvent
from app.schemas.user_summaries import UserSummary


class PartyMessageRequest(PartyRoomEvent):
    client_request_id: UUID
    body: Annotated[TrimmedText, Field(min_length=1, max_length=2_000)]
    as_oc_id: UUID | None = None


class PartyPersona(ApiModel):
    name: str
    image: MediaResponse | None


class PartyMessageResponse(ApiModel):
    id: UUID
    room_id: UUID
    sequence_number: int
    client_request_id: UUID
    author: UserSummary
    persona: PartyPersona | None
    body: str
    created_at: datetime


class PartyMessagePage(Page[PartyMessageResponse]):
    pass


class PartyMessageHiddenEvent(PartyRoomEvent):
    message_id: UUID


class PartyTypingEvent(PartyRoomEvent):
    user_id: UUID
    display_name: str


class PartyReadEvent(PartyRoomEvent):
    """The messages created after previousLastReadAt, up to lastReadAt, were unread until this event."""

    previous_last_read_at: datetime
    last_read_at: datetime
