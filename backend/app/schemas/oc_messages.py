from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.oc_messages import OcMessageSender
from app.schemas.base import ApiModel, Page, TrimmedText

MAX_MESSAGE_LENGTH = 2_000
MAX_VERSION_COUNT = 5
MAX_MEMORY_COUNT = 10

MemoryText = Annotated[TrimmedText, Field(min_length=1, max_length=200)]


class OcMessageResponse(ApiModel):
    id: UUID
    oc_id: UUID
    sender: OcMessageSender
    body: str
    proactive: bool
    client_request_id: UUID | None = Field(description="Shared by a user's message and its reply.")
    read_at: datetime | None
    created_at: datetime
    versions: list[str] = Field(description="Oldest first. Empty unless the message was regenerated.")
    selected_version_index: int


class OcMessagePage(Page[OcMessageResponse]):
    """Newest first."""


class OcMessageRequest(ApiModel):
    client_request_id: UUID
    body: Annotated[TrimmedText, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    replaces_message_id: UUID | None = Field(
        default=None, description="The user's latest message. It and its reply are deleted if the request succeeds."
    )


class OcExchangeResponse(ApiModel):
    """reply is null if the request was stopped before any text was approved."""

    user_message: OcMessageResponse
    reply: OcMessageResponse | None


class OcRegenerationRequest(ApiModel):
    client_request_id: UUID


class OcRegenerationResponse(ApiModel):
    """reply is null, and the chat is unchanged, if the request was stopped before any text was approved."""

    reply: OcMessageResponse | None


class OcVersionSelectionRequest(ApiModel):
    index: int = Field(ge=0, lt=MAX_VERSION_COUNT)


class OcMemories(ApiModel):
    memories: list[MemoryText] = Field(max_length=MAX_MEMORY_COUNT)


class OcMemoryRequest(ApiModel):
    text: MemoryText
