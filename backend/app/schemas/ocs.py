from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.models.oc_messages import OcMessageSender
from app.models.ocs import OcVisibility
from app.schemas.base import ApiModel, Page, RemoveDuplicates, RequireVisibleCharacter, TrimmedText
from app.schemas.media import MediaResponse
from app.schemas.user_summaries import UserSummary


def _deduplicate_traits(traits: list[str]) -> list[str]:
    """Keep the first spelling of traits that differ only in case."""
    traits_by_key: dict[str, str] = {}
    for trait in traits:
        traits_by_key.setdefault(trait.casefold(), trait)
    return list(traits_by_key.values())


OcName = Annotated[TrimmedText, Field(min_length=1, max_length=40), RequireVisibleCharacter]
OcProfileText = Annotated[TrimmedText, Field(max_length=1_000)]
OcBackstory = Annotated[TrimmedText, Field(max_length=2_000)]
OcTrait = Annotated[TrimmedText, Field(min_length=1, max_length=30)]
OcTraits = Annotated[list[OcTrait], Field(max_length=10), AfterValidator(_deduplicate_traits)]
OcReferenceMediaIds = Annotated[list[UUID], Field(max_length=4), RemoveDuplicates]


class OcCreateRequest(ApiModel):
    client_request_id: UUID | None = None
    name: OcName
    appearance: OcProfileText = ""
    main_media_id: UUID | None = None
    reference_media_ids: OcReferenceMediaIds = Field(default_factory=list)
    traits: OcTraits = Field(default_factory=list)
    backstory: OcBackstory = ""
    speaking_style: OcProfileText = ""
    greeting: OcProfileText = ""
    proactive_enabled: bool = False
    visibility: OcVisibility = OcVisibility.PRIVATE


class OcUpdateRequest(ApiModel):
    """An omitted or null field keeps its value, except that a null mainMediaId removes the main image.

    Changing visibility publishes or withdraws the OC's post.
    """

    name: OcName | None = None
    appearance: OcProfileText | None = None
    main_media_id: UUID | None = None
    reference_media_ids: OcReferenceMediaIds | None = None
    traits: OcTraits | None = None
    backstory: OcBackstory | None = None
    speaking_style: OcProfileText | None = None
    greeting: OcProfileText | None = None
    proactive_enabled: bool | None = None
    visibility: OcVisibility | None = None


class OcSummary(ApiModel):
    """image is the main image, else the first reference image."""

    id: UUID
    name: str
    image: MediaResponse | None


class OcResponse(OcSummary):
    owner: UserSummary
    is_own: bool
    appearance: str
    main_image: MediaResponse | None
    reference_images: list[MediaResponse]
    traits: list[str]
    backstory: str
    speaking_style: str
    greeting: str
    proactive_enabled: bool
    visibility: OcVisibility
    is_hidden: bool


class OcLastMessage(ApiModel):
    sender: OcMessageSender
    body: str
    proactive: bool
    created_at: datetime


class OcListItem(OcSummary):
    last_message: OcLastMessage | None
    unread_count: int


class OcPage(Page[OcListItem]):
    pass


class OcUnreadCountResponse(ApiModel):
    unread_count: int


class ProactiveMessageEvent(ApiModel):
    """Unlike notify, it is published even if the owner has turned these notifications off."""

    oc_id: UUID


class OcGalleryPage(Page[MediaResponse]):
    total_count: int
