from enum import StrEnum, auto
from uuid import UUID

from app.schemas.base import ApiModel
from app.schemas.media import MediaResponse
from app.schemas.story_documents import StoryDocument


class FanficTagKind(StrEnum):
    IDOL = auto()
    OC = auto()


class FanficTagSummary(ApiModel):
    kind: FanficTagKind
    id: UUID
    name: str


class FanficTag(FanficTagSummary):
    image: MediaResponse | None = None
    # False for an OC whose profile other users cannot open.
    is_public: bool = False


class FanficSummary(ApiModel):
    """A published story as its post shows it. id is the id of the snapshot."""

    id: UUID
    title: str
    excerpt: str
    word_count: int
    character_count: int
    tags: list[FanficTagSummary]


class FanficSnapshotResponse(ApiModel):
    id: UUID
    title: str
    word_count: int
    character_count: int
    tags: list[FanficTag]
    body_json: StoryDocument
