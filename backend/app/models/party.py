from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, Entity, get_utc_time


class PartyRoom(Entity):
    __tablename__ = "party_rooms"

    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    topic: Mapped[str] = mapped_column(default="")
    is_public: Mapped[bool]
    member_cap: Mapped[int]
    hidden_at: Mapped[datetime | None]


class PartyMember(Base):
    __tablename__ = "party_members"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("party_rooms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    last_read_at: Mapped[datetime] = mapped_column(default=get_utc_time)
    joined_at: Mapped[datetime] = mapped_column(default=get_utc_time)


class PartyMessage(Entity):
    __tablename__ = "party_messages"
    __table_args__ = (UniqueConstraint("room_id", "sequence_number"), UniqueConstraint("user_id", "client_request_id"))

    room_id: Mapped[UUID] = mapped_column(ForeignKey("party_rooms.id", ondelete="CASCADE"))
    sequence_number: Mapped[int]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_request_id: Mapped[UUID]
    as_oc_id: Mapped[UUID | None] = mapped_column(ForeignKey("ocs.id", ondelete="SET NULL"), index=True)
    body: Mapped[str]
    hidden_at: Mapped[datetime | None]
