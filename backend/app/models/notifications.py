from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class NotificationKind(StrEnum):
    PROACTIVE_MESSAGE = auto()
    COMMENT = auto()
    FOLLOW = auto()
    GEN_JOB_SUCCEEDED = auto()
    GEN_JOB_FAILED = auto()
    ROOM_REMOVAL = auto()


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # The commenter or the follower.
    actor_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # An Oc, Post, User, GenJob or PartyRoom. It has no foreign key because the notification may outlive that row.
    target_id: Mapped[UUID]
    # A notification that quotes a comment or a chat message is deleted with it.
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"), index=True)
    oc_message_id: Mapped[UUID | None] = mapped_column(ForeignKey("oc_messages.id", ondelete="CASCADE"), index=True)
    # The value that the title interpolates: the name of the OC or room, the PostKind or the GenJobKind.
    subject: Mapped[str] = mapped_column(default="")
    # The message body, the comment body or the prompt.
    preview_text: Mapped[str] = mapped_column(default="")
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"), index=True)
    read_at: Mapped[datetime | None]
