from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.posts import PostKind
from app.schemas.base import ApiModel, Page, RemoveDuplicates, TrimmedText
from app.schemas.cards import CardSummary
from app.schemas.fanfic_snapshots import FanficSummary
from app.schemas.idols import IdolSummary
from app.schemas.media import MediaResponse
from app.schemas.user_summaries import UserSummary

MAX_POST_IMAGES = 4

Caption = Annotated[TrimmedText, Field(max_length=2_000)]
UniqueMediaIds = Annotated[list[UUID], RemoveDuplicates]


class FeedTab(StrEnum):
    FOLLOWING = auto()
    DISCOVER = auto()


class PostOcSummary(ApiModel):
    id: UUID
    name: str
    traits: list[str]
    backstory: str


class PostResponse(ApiModel):
    id: UUID
    kind: PostKind
    # Null for an idol post.
    author: UserSummary | None
    # The author of an idol post, or the subject of fan art.
    idol: IdolSummary | None
    caption: str
    # For an oc_share or a card, its image.
    media: list[MediaResponse]
    oc: PostOcSummary | None
    card: CardSummary | None
    fanfic: FanficSummary | None
    is_ai_generated: bool
    like_count: int
    comment_count: int
    is_liked: bool
    created_at: datetime


class PostPage(Page[PostResponse]):
    pass


class FanArtRequest(ApiModel):
    """mediaIds holds up to four images, or one video."""

    client_request_id: UUID
    media_ids: UniqueMediaIds = Field(min_length=1, max_length=MAX_POST_IMAGES)
    caption: Caption = ""
    idol_id: UUID | None = None


class IdolPostRequest(ApiModel):
    """mediaIds holds up to four images, or one video."""

    client_request_id: UUID
    media_ids: UniqueMediaIds = Field(default_factory=list, max_length=MAX_POST_IMAGES)
    caption: Caption = ""

    @model_validator(mode="after")
    def _require_content(self) -> Self:
        if not self.caption and not self.media_ids:
            raise ValueError("caption and mediaIds must not both be empty")
        return self


class LikeResponse(ApiModel):
    is_liked: bool
    like_count: int
