from datetime import datetime, timedelta

from sqlalchemy import select

from app.models.gen_jobs import GenJob
from app.models.notifications import Notification
from app.models.oc_messages import OcMessage
from app.models.ocs import Oc
from app.models.posts import Comment, Post
from app.models.user_follows import UserFollow
from app.models.users import User
from app.services.community.post_responses import load_post_response
from app.services.notification_builders import (
    build_comment_notification,
    build_follow_notification,
    build_gen_job_notification,
    build_proactive_notification,
)
from dev.seed.context import SeedContext

UNREAD_COUNT = 3
MAX_COUNT_PER_KIND = 2


async def seed_notifications(context: SeedContext) -> None:
    """Derive kiki's notifications from the rows of the earlier steps."""
    user = context.users_by_handle["kiki"]
    notifications = [
        *await _build_proactive_notifications(context, user),
        *await _build_job_notifications(context, user),
        *await _build_comment_notifications(context, user),
        *await _build_follow_notifications(context, user),
    ]
    notifications.sort(key=lambda notification: notification.created_at, reverse=True)
    for notification in notifications[UNREAD_COUNT:]:
        notification.read_at = notification.created_at
    context.session.add_all(notifications)


async def _build_proactive_notifications(context: SeedContext, user: User) -> list[Notification]:
    rows = await context.session.execute(
        select(Oc, OcMessage).join(OcMessage).where(Oc.owner_id == user.id, OcMessage.proactive)
    )
    return [
        _backdate_notification(build_proactive_notification(oc, message), message.created_at) for oc, message in rows
    ]


async def _build_job_notifications(context: SeedContext, user: User) -> list[Notification]:
    jobs = await context.session.scalars(
        select(GenJob).where(GenJob.user_id == user.id).order_by(GenJob.created_at.desc()).limit(MAX_COUNT_PER_KIND)
    )
    return [_backdate_notification(build_gen_job_notification(job), job.created_at) for job in jobs]


async def _build_comment_notifications(context: SeedContext, user: User) -> list[Notification]:
    comments = await context.session.scalars(
        select(Comment)
        .join(Post)
        .where(Post.author_user_id == user.id, Comment.user_id != user.id)
        .order_by(Comment.created_at.desc())
        .limit(MAX_COUNT_PER_KIND)
    )
    notifications = []
    for comment in comments.all():
        post = await load_post_response(context.session, context.integrations, user, comment.post_id)
        notifications.append(
            _backdate_notification(build_comment_notification(user.id, post, comment), comment.created_at)
        )
    return notifications


async def _build_follow_notifications(context: SeedContext, user: User) -> list[Notification]:
    follows = await context.session.scalars(
        select(UserFollow)
        .join(User, User.id == UserFollow.follower_id)
        .where(UserFollow.followee_id == user.id)
        .order_by(User.created_at)
        .limit(MAX_COUNT_PER_KIND)
    )
    now = context.integrations.clock.get_time()
    return [
        _backdate_notification(build_follow_notification(user.id, follow.follower_id), now - timedelta(days=day_count))
        for day_count, follow in enumerate(follows, start=1)
    ]


def _backdate_notification(notification: Notification, created_at: datetime) -> Notification:
    notification.created_at = created_at
    return notification
