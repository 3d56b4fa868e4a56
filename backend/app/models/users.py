from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class UserRole(StrEnum):
    USER = auto()
    IDOL_OPERATOR = auto()
    MODERATOR = auto()


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_handle", text("lower(handle)"), unique=True),
        Index(
            "ix_users_inactive",
            "id",
            postgresql_where=text("suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL"),
        ),
    )

    # The normalized email address.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    # handle and display_name hold generated values until is_profile_complete is true.
    handle: Mapped[str]
    display_name: Mapped[str]
    is_profile_complete: Mapped[bool] = mapped_column(default=False)
    avatar_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    bio: Mapped[str] = mapped_column(default="")
    role: Mapped[UserRole] = mapped_column(default=UserRole.USER)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    notify_proactive_messages: Mapped[bool] = mapped_column(default=True)
    notify_replies_and_follows: Mapped[bool] = mapped_column(default=True)
    notify_finished_jobs: Mapped[bool] = mapped_column(default=True)
    # Incrementing token_version revokes every access token of the user.
    token_version: Mapped[int] = mapped_column(default=0)
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
