from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, Entity


class GenJobKind(StrEnum):
    IMAGE = auto()
    VIDEO = auto()


class GenJobStyle(StrEnum):
    ANIME = auto()
    PASTEL = auto()
    MANGA = auto()
    RETRO = auto()


class GenJobSource(StrEnum):
    STANDALONE = auto()
    # The job also appears in the conversation with its OC.
    CHAT = auto()


class GenJobStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class GenJobFailureReason(StrEnum):
    CANCELLED = auto()
    MODEL_UNAVAILABLE = auto()
    TIMED_OUT = auto()
    INVALID_OUTPUT = auto()
    OUTPUT_BLOCKED = auto()
    WORKER_LOST = auto()


class GenJob(Entity):
    __tablename__ = "gen_jobs"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "oc_id", "created_at", "id"),
        Index(None, "status", "user_id"),
        Index(None, "result_media_ids", postgresql_using="gin"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_request_id: Mapped[UUID]
    oc_id: Mapped[UUID | None] = mapped_column(ForeignKey("ocs.id", ondelete="SET NULL"))
    kind: Mapped[GenJobKind]
    source: Mapped[GenJobSource] = mapped_column(default=GenJobSource.STANDALONE)
    prompt: Mapped[str]
    style: Mapped[GenJobStyle]
    result_count: Mapped[int] = mapped_column(default=1)
    # The OC's look as the safety filter approved it. Editing the OC afterwards does not change the model's input.
    oc_appearance: Mapped[str] = mapped_column(default="")
    oc_reference_media_ids: Mapped[list[UUID]] = mapped_column(default=list)

    status: Mapped[GenJobStatus] = mapped_column(default=GenJobStatus.QUEUED)
    # Incremented with each change of status, so that a client can discard an update that arrives out of order.
    version: Mapped[int] = mapped_column(default=1)
    result_media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Also set on a succeeded job that has fewer results than result_count.
    error: Mapped[GenJobFailureReason | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # An active job is enqueued again after this time.
    lease_expires_at: Mapped[datetime | None]

    # Credits paid for this many results. The rest count against the allowance that ends at allowance_resets_at.
    paid_result_count: Mapped[int] = mapped_column(default=0)
    allowance_resets_at: Mapped[datetime | None]


class GenAllowance(Base):
    """A user's free results that remain until resets_at."""

    __tablename__ = "gen_allowances"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[GenJobKind] = mapped_column(primary_key=True)
    remaining_count: Mapped[int]
    resets_at: Mapped[datetime]
