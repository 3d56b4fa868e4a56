from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, Entity, get_utc_time


class Idol(Entity):
    __tablename__ = "idols"

    name: Mapped[str] = mapped_column(unique=True)
    bio: Mapped[str] = mapped_column(default="")
    # In #RRGGBB format.
    signature_color: Mapped[str]
    avatar_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    banner_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    follower_count: Mapped[int] = mapped_column(default=0)


class IdolFollow(Base):
    __tablename__ = "idol_follows"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    idol_id: Mapped[UUID] = mapped_column(ForeignKey("idols.id", ondelete="CASCADE"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_time)
