from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Entity


class ReportTargetType(StrEnum):
    POST = auto()
    COMMENT = auto()
    USER = auto()
    OC = auto()
    ROOM = auto()
    ROOM_MESSAGE = auto()
    OC_MESSAGE = auto()
    GEN_RESULT = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    target_type: Mapped[ReportTargetType]
    # For GEN_RESULT, the Media id.
    target_id: Mapped[UUID]
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    snapshot: Mapped[dict[str, Any]]
