"""The post of an Oc, Card or FanficSnapshot, identified by its ref_id. The caller commits."""

from uuid import UUID

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, ForbiddenError
from app.integrations.container import Integrations
from app.models.posts import Post, PostKind, PostVisibility
from app.models.users import User


async def publish_post(
    session: AsyncSession, integrations: Integrations, author: User, kind: PostKind, ref_id: UUID, caption: str = ""
) -> Post:
    """Create the post of ref_id, or restore it with its likes and comments. The caller applies the safety filter."""
    now = integrations.clock.get_time()
    post = await session.scalar(
        insert(Post)
        .values(author_user_id=author.id, kind=kind, ref_id=ref_id, caption=caption, created_at=now)
        .on_conflict_do_update(
            index_elements=[Post.ref_id],
            set_={
                "visibility": PostVisibility.PUBLIC,
                "caption": caption,
                "created_at": case((Post.visibility == PostVisibility.WITHDRAWN, now), else_=Post.created_at),
            },
            where=Post.visibility != PostVisibility.HIDDEN,
        )
        .returning(Post)
        .execution_options(populate_existing=True)
    )
    if post is None:
        raise ForbiddenError(ErrorCode.HIDDEN_BY_MODERATOR, f"A moderator hid the post of ref_id {ref_id}")
    return post


async def withdraw_post(session: AsyncSession, ref_id: UUID) -> None:
    """Remove the post of ref_id, if it has one, from every list."""
    await session.execute(
        update(Post)
        .where(Post.ref_id == ref_id, Post.visibility == PostVisibility.PUBLIC)
        .values(visibility=PostVisibility.WITHDRAWN)
    )


async def delete_post_by_ref_id(session: AsyncSession, ref_id: UUID) -> None:
    """Call it when deleting the row ref_id, which no foreign key links to its post."""
    await session.execute(delete(Post).where(Post.ref_id == ref_id))
