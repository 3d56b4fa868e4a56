from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity

OPEN_REPORT_PREDICATE = text("status = 'open'")


class ReportTargetType(StrEnum):
    POST = auto()
    COMMENT = auto()
    USER = auto()
    OC = auto()
    ROOM = auto()
    ROOM_MESSAGE = auto()
    OC_MESSAGE = auto()
    GEN_RESULT = auto()


class ReportCategory(StrEnum):
    HARASSMENT = auto()
    SEXUAL_CONTENT = auto()
    VIOLENCE_OR_HATE = auto()
    SELF_HARM = auto()
    PERSONAL_INFORMATION = auto()
    STOLEN_WORK = auto()
    SPAM = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        Index("uq_reports_open", "target_id", "reporter_id", unique=True, postgresql_where=OPEN_REPORT_PREDICATE),
        Index(None, "status", "created_at", "id"),
        Index(None, "media_ids", postgresql_using="gin"),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    target_type: Mapped[ReportTargetType]
    # For GEN_RESULT, the Media id. It has no foreign key because the report outlives its target.
    target_id: Mapped[UUID]
    # The target's author. Null for an idol post and for AI output.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    category: Mapped[ReportCategory]
    # The reporter's own text.
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    # The content of schemas.reports.ReportSnapshot, and the media that belongs to it.
    snapshot: Mapped[dict[str, Any]]
    media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    closed_at: Mapped[datetime | None]
