from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class Media(Entity):
    __tablename__ = "media"

    # Null for an idol's avatar and banner, which belong to no account.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    object_key: Mapped[str]
    # For a video, the poster frame.
    thumbnail_object_key: Mapped[str]
    mime: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[float | None]
    size_bytes: Mapped[int]
    is_ai_generated: Mapped[bool] = mapped_column(default=False)
    is_safety_approved: Mapped[bool] = mapped_column(default=False)
    hidden_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def is_video(self) -> bool:
        return self.mime.startswith("video/")
