from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from app.models.party import PartyRoomCover
from app.models.posts import PostKind
from app.models.reports import ReportCategory, ReportStatus, ReportTargetType
from app.schemas.base import ApiModel, Page, TrimmedText
from app.schemas.cards import CardSummary
from app.schemas.media import MediaResponse
from app.schemas.user_summaries import UserSummary


class ReportRequest(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    category: ReportCategory = ReportCategory.OTHER
    reason: Annotated[TrimmedText, Field(max_length=500, validate_default=True)] = ""

    @field_validator("reason")
    @classmethod
    def require_reason_for_other(cls, reason: str, info: ValidationInfo) -> str:
        if not reason and info.data.get("category") is ReportCategory.OTHER:
            raise ValueError("must not be empty when category is other")
        return reason


class ReportResponse(ApiModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    category: ReportCategory
    reason: str
    status: ReportStatus
    created_at: datetime


class ReportSnapshot(ApiModel):
    """The content of a target at the time of its report."""

    # A display name, or the name of an idol, OC, persona, room or story.
    title: str = ""
    handle: str = ""
    caption: str = ""
    body: str = ""
    tags: list[str] = Field(default_factory=list)
    post_kind: PostKind | None = None
    card: CardSummary | None = None
    room_cover: PartyRoomCover | None = None


class QueuedReport(ReportResponse):
    """A report as a moderator sees it. The reporter is not disclosed."""

    snapshot: ReportSnapshot
    media: list[MediaResponse]
    author: UserSummary | None
    # The number of open reports on the same target, this one included.
    open_report_count: int


class QueuedReportPage(Page[QueuedReport]):
    pass
