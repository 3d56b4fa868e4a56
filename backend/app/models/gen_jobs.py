from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class GenJobKind(StrEnum):
    IMAGE = auto()
    VIDEO = auto()


class GenJobStyle(StrEnum):
    ANIME = auto()
    PASTEL = auto()
    MANGA = auto()
    RETRO = auto()


class GenJobStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class GenJob(Entity):
    __tablename__ = "gen_jobs"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "oc_id", "created_at", "id"),
        Index(None, "result_media_ids", postgresql_using="gin"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_request_id: Mapped[UUID]
    oc_id: Mapped[UUID | None] = mapped_column(ForeignKey("ocs.id", ondelete="SET NULL"))
    kind: Mapped[GenJobKind]
    prompt: Mapped[str]
    style: Mapped[GenJobStyle]
    result_count: Mapped[int] = mapped_column(default=1)
    status: Mapped[GenJobStatus] = mapped_column(default=GenJobStatus.QUEUED)
    result_media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    error: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]
