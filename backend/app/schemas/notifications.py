from datetime import datetime
from uuid import UUID

from app.models.notifications import NotificationKind
from app.schemas.base import ApiModel, Page
from app.schemas.media import MediaResponse
from app.schemas.user_summaries import UserSummary


class NotificationResponse(ApiModel):
    """The app builds the title in its own language from kind, actor and subject."""

    id: UUID
    kind: NotificationKind
    target_id: UUID
    actor: UserSummary | None
    is_actor_followed: bool
    subject: str
    preview_text: str
    media: MediaResponse | None
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadNotificationsResponse(ApiModel):
    unread_count: int


class NotificationReadRequest(ApiModel):
    """An omitted targetId selects every notification of the user."""

    target_id: UUID | None = None


class NotifyEvent(UnreadNotificationsResponse):
    notification: NotificationResponse
