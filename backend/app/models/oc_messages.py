from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class OcMessageSender(StrEnum):
    USER = auto()
    OC = auto()


class OcMessage(Entity):
    __tablename__ = "oc_messages"
    __table_args__ = (
        Index(None, "oc_id", "created_at", "id"),
        Index("ix_oc_messages_unread", "oc_id", postgresql_where=text("read_at IS NULL")),
        UniqueConstraint("oc_id", "client_request_id", "sender"),
    )

    oc_id: Mapped[UUID] = mapped_column(ForeignKey("ocs.id", ondelete="CASCADE"))
    sender: Mapped[OcMessageSender]
    body: Mapped[str]
    proactive: Mapped[bool] = mapped_column(default=False)
    # Shared by a user's message and its reply.
    client_request_id: Mapped[UUID | None]
    # Null only on an unread message from the OC.
    read_at: Mapped[datetime | None]
    # Empty unless the message was regenerated; then body equals versions[selected_version_index].
    versions: Mapped[list[str]] = mapped_column(default=list)
    selected_version_index: Mapped[int] = mapped_column(default=0)
    # The clientRequestId of the latest Regenerate request.
    regeneration_request_id: Mapped[UUID | None]


class ProactiveDelivery(Entity):
    """Counts one proactive message toward the user's daily limit, even after the message or its OC is deleted."""

    __tablename__ = "proactive_deliveries"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
