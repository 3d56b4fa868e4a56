from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.posts import Like, Post
from app.models.users import User
from app.schemas.posts import LikeResponse
from app.services.community.post_access import get_visible_post


async def like_post(session: AsyncSession, user: User, post_id: UUID) -> LikeResponse:
    post = await get_visible_post(session, user, post_id, for_update=True)
    inserted_id = await session.scalar(
        insert(Like).values(post_id=post_id, user_id=user.id).on_conflict_do_nothing().returning(Like.post_id)
    )
    if inserted_id:
        await _adjust_like_count(session, post_id, 1)
    await session.commit()
    return LikeResponse(is_liked=True, like_count=post.like_count)


async def unlike_post(session: AsyncSession, user: User, post_id: UUID) -> LikeResponse:
    post = await get_visible_post(session, user, post_id, for_update=True)
    deleted_id = await session.scalar(
        delete(Like).where(Like.post_id == post_id, Like.user_id == user.id).returning(Like.post_id)
    )
    if deleted_id:
        await _adjust_like_count(session, post_id, -1)
    await session.commit()
    return LikeResponse(is_liked=False, like_count=post.like_count)


async def _adjust_like_count(session: AsyncSession, post_id: UUID, delta: int) -> None:
    await session.execute(update(Post).where(Post.id == post_id).values(like_count=Post.like_count + delta))
