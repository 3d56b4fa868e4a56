from uuid import UUID

from app.schemas.base import ApiModel
from app.schemas.media import MediaResponse


class UserSummary(ApiModel):
    id: UUID
    handle: str
    display_name: str
    avatar: MediaResponse | None
