"""Hides the target of a report. A target that is already deleted or hidden is not an error."""

from collections.abc import Awaitable, Callable
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.media import Media
from app.models.notifications import Notification
from app.models.oc_messages import OcMessage
from app.models.ocs import Oc
from app.models.party import PartyMessage, PartyRoom
from app.models.posts import Comment, Post, PostVisibility
from app.models.reports import Report, ReportTargetType
from app.models.users import User
from app.services.accounts.account_deactivation import end_account_activity, publish_deactivation
from app.services.party.party_moderation import publish_hidden_message, publish_hidden_room

PublishEvents = Callable[[], Awaitable[None]]


async def hide_target(session: AsyncSession, integrations: Integrations, report: Report) -> PublishEvents | None:
    """The caller commits, then calls the returned function if there is one."""
    now = integrations.clock.get_time()
    target_id = report.target_id
    match report.target_type:
        case ReportTargetType.POST | ReportTargetType.OC:
            await _hide_publication(session, report, now)
        case ReportTargetType.COMMENT:
            await _hide_comment(session, target_id, now)
        case ReportTargetType.GEN_RESULT:
            await _set_hidden_at(session, Media, [target_id], now)
        case ReportTargetType.OC_MESSAGE:
            await session.execute(delete(OcMessage).where(OcMessage.id == target_id))
        case ReportTargetType.ROOM:
            await _set_hidden_at(session, PartyRoom, [target_id], now)
            return partial(publish_hidden_room, session, integrations, target_id)
        case ReportTargetType.ROOM_MESSAGE:
            await _set_hidden_at(session, PartyMessage, [target_id], now)
            return partial(publish_hidden_message, session, integrations, target_id)
        case ReportTargetType.USER:
            await session.execute(update(User).where(User.id == target_id).values(suspended_at=now))
            departures = await end_account_activity(session, integrations, target_id)
            return partial(publish_deactivation, integrations, target_id, departures)
    return None


async def list_equivalent_target_ids(session: AsyncSession, target_id: UUID) -> list[UUID]:
    """Return the ids that identify the same item as target_id: a post and the row that it publishes are one item."""
    post = await session.scalar(select(Post).where(or_(Post.id == target_id, Post.ref_id == target_id)))
    return [post.id, post.ref_id] if post and post.ref_id else [target_id]


async def _hide_publication(session: AsyncSession, report: Report, now: datetime) -> None:
    target_ids = await list_equivalent_target_ids(session, report.target_id)
    await _set_hidden_at(session, Oc, target_ids, now)
    await session.execute(update(Post).where(Post.id.in_(target_ids)).values(visibility=PostVisibility.HIDDEN))
    # Hidden media is not served, and cannot be attached to a new post.
    await _set_hidden_at(session, Media, report.media_ids, now)


async def _hide_comment(session: AsyncSession, comment_id: UUID, now: datetime) -> None:
    post_id = await session.scalar(
        update(Comment)
        .where(Comment.id == comment_id, Comment.hidden_at.is_(None))
        .values(hidden_at=now)
        .returning(Comment.post_id)
    )
    if post_id:
        await session.execute(update(Post).where(Post.id == post_id).values(comment_count=Post.comment_count - 1))
        await session.execute(delete(Notification).where(Notification.comment_id == comment_id))


async def _set_hidden_at(
    session: AsyncSession, model: type[Media | Oc | PartyRoom | PartyMessage], row_ids: list[UUID], now: datetime
) -> None:
    await session.execute(update(model).where(model.id.in_(row_ids)).values(hidden_at=now))
