from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel, Page, TrimmedText
from app.schemas.user_summaries import UserSummary


class CommentRequest(ApiModel):
    client_request_id: UUID
    body: Annotated[TrimmedText, Field(min_length=1, max_length=1_000)]


class CommentResponse(ApiModel):
    id: UUID
    post_id: UUID
    author: UserSummary
    body: str
    created_at: datetime


class CommentPage(Page[CommentResponse]):
    pass
