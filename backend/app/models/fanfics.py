from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity, get_utc_time


class Fanfic(Entity):
    __tablename__ = "fanfics"
    __table_args__ = (Index(None, "owner_id", "updated_at", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    body_json: Mapped[dict[str, Any]]
    tags: Mapped[list[str]] = mapped_column(default=list)
    pending_continuation: Mapped[dict[str, Any] | None]
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_time)
