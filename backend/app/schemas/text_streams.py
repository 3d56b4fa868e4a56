from uuid import UUID

from app.schemas.base import ApiModel


class TextProgressEvent(ApiModel):
    """text holds all the approved text of the request so far."""

    client_request_id: UUID
    text: str
