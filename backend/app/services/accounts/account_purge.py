"""Deletes every row and media file of the accounts whose grace period has ended."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.idols import Idol, IdolFollow
from app.models.media import Media
from app.models.posts import Comment, Like, Post
from app.models.sign_in_codes import SignInCode
from app.models.users import User
from app.services.accounts.account_deletion import DELETION_GRACE_PERIOD
from app.services.media.media_purge import delete_media_files


async def purge_due_accounts(session: AsyncSession, integrations: Integrations) -> None:
    """Each account is one transaction, so an interrupted run can be repeated, and concurrent runs do not overlap."""
    select_due_user = (
        select(User)
        .where(User.deletion_requested_at <= integrations.clock.get_time() - DELETION_GRACE_PERIOD)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while user := await session.scalar(select_due_user):
        # The files go first: their rows are the only record of their object keys.
        await delete_media_files(integrations, await session.scalars(select(Media).where(Media.owner_id == user.id)))
        await _decrement_counters(session, user.id)
        await session.execute(delete(SignInCode).where(SignInCode.email == user.auth_subject))
        # Every other row of the user is deleted by ON DELETE CASCADE.
        await session.delete(user)
        await session.commit()


async def _decrement_counters(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(Idol)
        .where(Idol.id == IdolFollow.idol_id, IdolFollow.user_id == user_id)
        .values(follower_count=Idol.follower_count - 1)
    )
    await session.execute(
        update(Post).where(Post.id == Like.post_id, Like.user_id == user_id).values(like_count=Post.like_count - 1)
    )
    comment_counts = (
        select(Comment.post_id, func.count().label("row_count"))
        .where(Comment.user_id == user_id, Comment.hidden_at.is_(None))
        .group_by(Comment.post_id)
        .subquery()
    )
    await session.execute(
        update(Post)
        .where(Post.id == comment_counts.c.post_id)
        .values(comment_count=Post.comment_count - comment_counts.c.row_count)
    )
