"""Stored notifications and the notify event."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, or_, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.pagination import PageQuery
from app.db.session import release_connection
from app.integrations.container import Integrations
from app.models.notifications import Notification, NotificationKind
from app.models.user_follows import UserFollow
from app.models.users import User
from app.schemas.notifications import (
    NotificationPage,
    NotificationReadRequest,
    NotificationResponse,
    NotifyEvent,
    UnreadNotificationsResponse,
)
from app.services.accounts.user_summaries import build_user_summary
from app.services.media.media_access import load_media_responses
from app.services.visibility import VIEWER_ID, is_user_active, is_user_visible

MAX_PREVIEW_LENGTH = 200

# A kind without an entry cannot be disabled.
PREFERENCE_COLUMNS_BY_KIND = {
    NotificationKind.PROACTIVE_MESSAGE: User.notify_proactive_messages,
    NotificationKind.COMMENT: User.notify_replies_and_follows,
    NotificationKind.FOLLOW: User.notify_replies_and_follows,
    NotificationKind.GEN_JOB_SUCCEEDED: User.notify_finished_jobs,
    NotificationKind.GEN_JOB_FAILED: User.notify_finished_jobs,
}

_SELECT_RESPONSE_ROWS = select(
    Notification,
    User,
    exists().where(UserFollow.follower_id == Notification.user_id, UserFollow.followee_id == User.id),
).outerjoin(User, User.id == Notification.actor_user_id)
_IS_VISIBLE = and_(
    Notification.user_id == VIEWER_ID,
    or_(Notification.actor_user_id.is_(None), is_user_visible(Notification.actor_user_id, VIEWER_ID)),
)
_SELECT_RESPONSE_ROW = _SELECT_RESPONSE_ROWS.where(Notification.id == bindparam("notification_id"))
_VISIBLE_NOTIFICATIONS = PageQuery(_SELECT_RESPONSE_ROWS.where(_IS_VISIBLE), (Notification.created_at, Notification.id))
_COUNT_UNREAD = select(func.count()).where(_IS_VISIBLE, Notification.read_at.is_(None))


async def add_notification(
    session: AsyncSession, integrations: Integrations, notification: Notification
) -> Notification | None:
    """Add notification to session, or return None if its recipient does not accept it.

    The caller commits, then passes the result to publish_notification.
    """
    if not await _is_accepted_by_recipient(session, notification):
        return None
    notification.created_at = integrations.clock.get_time()
    notification.preview_text = (notification.preview_text or "")[:MAX_PREVIEW_LENGTH]
    session.add(notification)
    return notification


async def publish_notification(
    session: AsyncSession, integrations: Integrations, notification: Notification | None
) -> None:
    """Send the committed result of add_notification to its recipient's sockets."""
    if notification is None:
        return
    result = await session.execute(_SELECT_RESPONSE_ROW, {"notification_id": notification.id})
    responses = await _build_responses(session, integrations, result.all())
    unread_count = await _count_unread(session, notification.user_id)
    await release_connection(session)
    # responses is empty if the quoted comment or message was deleted after the commit.
    for response in responses:
        event = NotifyEvent(notification=response, unread_count=unread_count)
        await integrations.event_publisher.publish_event([notification.user_id], "notify", event)


async def list_notifications(
    session: AsyncSession, integrations: Integrations, user: User, cursor: str | None
) -> NotificationPage:
    rows, next_cursor = await _VISIBLE_NOTIFICATIONS.fetch_page(session, cursor, viewer_id=user.id)
    return NotificationPage(items=await _build_responses(session, integrations, rows), next_cursor=next_cursor)


async def get_unread_notifications(session: AsyncSession, user: User) -> UnreadNotificationsResponse:
    return UnreadNotificationsResponse(unread_count=await _count_unread(session, user.id))


async def mark_notifications_read(
    session: AsyncSession, integrations: Integrations, user: User, request: NotificationReadRequest
) -> UnreadNotificationsResponse:
    statement = update(Notification).where(Notification.user_id == user.id, Notification.read_at.is_(None))
    if request.target_id:
        statement = statement.where(Notification.target_id == request.target_id)
    await session.execute(statement.values(read_at=integrations.clock.get_time()))
    await session.commit()
    return await get_unread_notifications(session, user)


async def _is_accepted_by_recipient(session: AsyncSession, notification: Notification) -> bool:
    actor_id = notification.actor_user_id
    if actor_id == notification.user_id:
        return False
    is_accepted = exists().where(
        User.id == notification.user_id,
        PREFERENCE_COLUMNS_BY_KIND.get(notification.kind, true()),
        is_user_visible(User.id, actor_id) if actor_id else is_user_active(User.id),
    )
    return bool(await session.scalar(select(is_accepted)))


async def _count_unread(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(_COUNT_UNREAD, {"viewer_id": user_id})
    return result.scalar_one()


async def _build_responses(
    session: AsyncSession, integrations: Integrations, rows: Sequence[tuple[Notification, User | None, bool]]
) -> list[NotificationResponse]:
    media_ids = [notification.media_id for notification, _, _ in rows]
    avatar_ids = [actor.avatar_media_id for _, actor, _ in rows if actor]
    media_by_id = await load_media_responses(session, integrations, media_ids + avatar_ids)
    return [
        NotificationResponse(
            id=notification.id,
            kind=notification.kind,
            target_id=notification.target_id,
            actor=build_user_summary(actor, media_by_id) if actor else None,
            is_actor_followed=is_actor_followed,
            subject=notification.subject,
            preview_text=notification.preview_text,
            media=media_by_id.get(notification.media_id),
            is_read=notification.read_at is not None,
            created_at=notification.created_at,
        )
        for notification, actor, is_actor_followed in rows
    ]
