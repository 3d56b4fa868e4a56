from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, model_validator

from app.schemas.base import ApiModel, Page, TrimmedText
from app.schemas.fanfic_snapshots import FanficTag
from app.schemas.story_documents import (
    BoundedStoryDocument,
    ReplaceUnstorableCharacters,
    StoryDocument,
    build_empty_document,
)

MAX_CONTEXT_LENGTH = 4_000

# The upper bound leaves room to increment the value in a 32-bit column.
BoundedInt = Annotated[int, Field(ge=0, le=1_000_000_000)]


class PendingContinuation(ApiModel):
    """from and to are ProseMirror positions. The editor computes them, and ignores a range that does not hold text."""

    from_: Annotated[BoundedInt, Field(alias="from")]
    to: BoundedInt
    text: Annotated[str, Field(min_length=1, max_length=1_000), ReplaceUnstorableCharacters]


class FanficRequest(ApiModel):
    """A draft may have an empty title. tags holds the ids of idols and of the user's OCs; other ids are ignored."""

    title: Annotated[TrimmedText, Field(max_length=120), ReplaceUnstorableCharacters]
    body_json: BoundedStoryDocument = Field(default_factory=build_empty_document)
    tags: list[UUID] = Field(default=[], max_length=8)
    pending_continuation: PendingContinuation | None = None


class FanficSaveRequest(FanficRequest):
    """baseVersion is the last version that the device received, or 0 for a new story.

    draftId identifies the device's copy, and draftRevision increases with each edit of that copy. Together they
    distinguish a conflict from a save that is repeated, delayed or follows a lost response.
    """

    body_json: BoundedStoryDocument
    base_version: BoundedInt
    draft_id: UUID
    draft_revision: BoundedInt


class FanficPublishRequest(ApiModel):
    """version is the version that the user sees."""

    version: BoundedInt


class FanficPublication(ApiModel):
    post_id: UUID
    has_unpublished_changes: bool


class FanficListItem(ApiModel):
    id: UUID
    title: str
    excerpt: str
    word_count: int
    character_count: int
    tags: list[FanficTag]
    publication: FanficPublication | None
    is_conflict_copy: bool
    updated_at: datetime


class FanficPage(Page[FanficListItem]):
    pass


class FanficResponse(FanficListItem):
    body_json: StoryDocument
    pending_continuation: PendingContinuation | None
    version: int


class FanficSaveResponse(ApiModel):
    """conflictCopyId is the new story that holds another device's text, if this save replaced that text."""

    version: int
    publication: FanficPublication | None
    conflict_copy_id: UUID | None


def _truncate_context(value: object) -> object:
    return value[-MAX_CONTEXT_LENGTH:] if isinstance(value, str) else value


class ContinuationRequest(ApiModel):
    """If precedingText exceeds its maxLength, the server uses the last maxLength characters."""

    client_request_id: UUID
    preceding_text: Annotated[
        str, Field(max_length=MAX_CONTEXT_LENGTH), ReplaceUnstorableCharacters, BeforeValidator(_truncate_context)
    ]
    instruction: Annotated[TrimmedText, Field(max_length=200)] = ""

    @model_validator(mode="after")
    def require_text_or_instruction(self) -> Self:
        if not self.preceding_text.strip() and not self.instruction:
            raise ValueError("precedingText or instruction must contain text")
        return self


class ContinuationResponse(ApiModel):
    """text is empty if the user stopped the request before its first approved sentence."""

    text: str
