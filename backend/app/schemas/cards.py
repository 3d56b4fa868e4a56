from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.cards import CardTemplate
from app.schemas.base import ApiModel, Page, TrimmedText
from app.schemas.media import MediaResponse


class CardFields(ApiModel):
    """The text on a card. Every template displays every field."""

    title: Annotated[TrimmedText, Field(min_length=1, max_length=40)]
    subtitle: Annotated[TrimmedText, Field(max_length=40)]
    quote: Annotated[TrimmedText, Field(max_length=80)]
    traits: list[Annotated[TrimmedText, Field(min_length=1, max_length=30)]] = Field(max_length=3)


class CardSummary(ApiModel):
    """The public part of a card. Its image is the only media of its post; its OC is not disclosed."""

    id: UUID
    template: CardTemplate
    fields: CardFields


class CardResponse(CardSummary):
    oc_id: UUID | None
    # Null if a moderator has hidden the image.
    image: MediaResponse | None = None
    published_post_id: UUID | None
    # True if a moderator has hidden the post of the card.
    is_hidden: bool = False
    created_at: datetime


class CardPage(Page[CardResponse]):
    pass


class CardUpdateRequest(ApiModel):
    oc_id: UUID | None = None
    template: CardTemplate
    media_id: UUID
    fields: CardFields


class CardCreateRequest(CardUpdateRequest):
    client_request_id: UUID
