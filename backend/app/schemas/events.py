"""Socket.IO event maps. Each field is named after an event and typed as its payload; both are exported to OpenAPI."""

from pydantic import BaseModel

from app.schemas.notifications import NotifyEvent
from app.schemas.text_streams import TextProgressEvent


class ServerEvents(BaseModel):
    text_progress: TextProgressEvent
    notify: NotifyEvent


class ClientEvents(BaseModel):
    pass
