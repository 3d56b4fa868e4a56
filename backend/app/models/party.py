from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.invite_codes import generate_invite_code
from app.db.base import Base, Entity, get_utc_time


class PartyRoomCover(StrEnum):
    """Each member names an image that is bundled with the app."""

    STAGE = auto()
    SPACE = auto()
    SAKURA = auto()
    CITY = auto()
    CAFE = auto()
    FOREST = auto()
    BEACH = auto()
    SNOW = auto()


class PartyRoom(Entity):
    __tablename__ = "party_rooms"
    __table_args__ = (Index(None, "last_activity_at", "id", postgresql_where=text("is_public")),)

    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # It has no unique constraint with host_id, because the host can change.
    client_request_id: Mapped[UUID | None]
    name: Mapped[str]
    topic: Mapped[str] = mapped_column(default="")
    cover: Mapped[PartyRoomCover] = mapped_column(default=PartyRoomCover.STAGE)
    is_public: Mapped[bool]
    # Includes the host.
    member_cap: Mapped[int]
    allows_personas: Mapped[bool] = mapped_column(default=True)
    invite_code: Mapped[str] = mapped_column(unique=True, default=generate_invite_code)
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    # The time of the last message, or of the room's creation.
    last_activity_at: Mapped[datetime] = mapped_column(default=get_utc_time)
    hidden_at: Mapped[datetime | None]


class PartyMember(Base):
    __tablename__ = "party_members"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("party_rooms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    last_read_at: Mapped[datetime] = mapped_column(default=get_utc_time)
    joined_at: Mapped[datetime] = mapped_column(default=get_utc_time)


class PartyBan(Base):
    """A user whom the host removed from the room, and who cannot rejoin it."""

    __tablename__ = "party_bans"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("party_rooms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)


class PartyMessage(Entity):
    __tablename__ = "party_messages"
    __table_args__ = (
        UniqueConstraint("room_id", "sequence_number"),
        UniqueConstraint("user_id", "client_request_id"),
        Index(None, "room_id", "created_at", "id"),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("party_rooms.id", ondelete="CASCADE"))
    # Within a room, created_at strictly increases with sequence_number.
    sequence_number: Mapped[int]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_request_id: Mapped[UUID]
    as_oc_id: Mapped[UUID | None] = mapped_column(ForeignKey("ocs.id", ondelete="SET NULL"), index=True)
    # The OC's name and image as the safety filter approved them. The message does not retain the image.
    persona_name: Mapped[str | None]
    persona_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"), index=True)
    body: Mapped[str]
    hidden_at: Mapped[datetime | None]
