from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.party import PartyRoomCover
from app.schemas.base import ApiModel, Page, RequireVisibleCharacter, TrimmedText
from app.schemas.user_summaries import UserSummary

RoomName = Annotated[TrimmedText, Field(min_length=1, max_length=50), RequireVisibleCharacter]
RoomTopic = Annotated[TrimmedText, Field(max_length=300)]
MemberCap = Annotated[int, Field(ge=2, le=50)]


class PartyRoomCreateRequest(ApiModel):
    client_request_id: UUID | None = None
    name: RoomName
    topic: RoomTopic = ""
    cover: PartyRoomCover = PartyRoomCover.STAGE
    is_public: bool = False
    member_cap: MemberCap = 12
    allows_personas: bool = True


class PartyRoomUpdateRequest(ApiModel):
    """An omitted or null field keeps its value."""

    name: RoomName | None = None
    topic: RoomTopic | None = None
    cover: PartyRoomCover | None = None
    is_public: bool | None = None
    member_cap: MemberCap | None = None
    allows_personas: bool | None = None


class PartyRoomResponse(ApiModel):
    id: UUID
    host_id: UUID
    name: str
    topic: str
    cover: PartyRoomCover
    is_public: bool
    member_cap: int
    member_count: int
    allows_personas: bool


class PartyRoomPage(Page[PartyRoomResponse]):
    pass


class PartyMessagePreview(ApiModel):
    """speakerName is the persona's name, or else the author's display name."""

    user_id: UUID
    sequence_number: int
    speaker_name: str
    body: str
    created_at: datetime


class JoinedPartyRoom(PartyRoomResponse):
    unread_count: int
    last_message: PartyMessagePreview | None


class JoinedPartyRoomPage(Page[JoinedPartyRoom]):
    pass


class PartyUnreadCountsResponse(ApiModel):
    """Rooms without unread messages are omitted."""

    counts_by_room_id: dict[UUID, int]


class PartyMembersResponse(ApiModel):
    """items is in the order of joining, and bounded by the room's memberCap."""

    items: list[UserSummary]


class PartyInviteResponse(ApiModel):
    code: str


class PartyInvitePreview(ApiModel):
    room: PartyRoomResponse
    host: UserSummary
    is_member: bool


class PartyRoomEvent(ApiModel):
    room_id: UUID


class RoomDepartureReason(StrEnum):
    LEFT = auto()
    REMOVED = auto()
    ROOM_DELETED = auto()


class RoomDepartureEvent(PartyRoomEvent):
    """The recipient's membership of the room has ended."""

    room_name: str
    reason: RoomDepartureReason
