from uuid import UUID

from app.schemas.base import ApiModel


class MediaResponse(ApiModel):
    """url and thumbnailUrl are signed, and relative to the API root."""

    id: UUID
    url: str
    thumbnail_url: str
    mime: str
    width: int
    height: int
    duration_sec: float | None
    is_ai_generated: bool
