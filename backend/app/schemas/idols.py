from uuid import UUID

from app.schemas.base import ApiModel, Page
from app.schemas.media import MediaResponse


class IdolSummary(ApiModel):
    id: UUID
    name: str
    signature_color: str
    avatar: MediaResponse | None


class IdolResponse(IdolSummary):
    bio: str
    banner: MediaResponse | None
    follower_count: int
    is_followed: bool


class IdolPage(Page[IdolResponse]):
    pass
