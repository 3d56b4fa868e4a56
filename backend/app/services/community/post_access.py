from uuid import UUID

from sqlalchemy import and_, bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.posts import Post, PostVisibility
from app.models.users import User
from app.services.visibility import VIEWER_ID, is_user_visible

# PostgreSQL matches a prepared statement to the partial index on publisher_id only if the value is a literal.
IS_POST_PUBLIC = Post.visibility == literal_column(f"'{PostVisibility.PUBLIC}'")
# The publisher_id of an idol post matches no user, so is_user_visible is true for it.
IS_POST_VISIBLE = and_(IS_POST_PUBLIC, is_user_visible(Post.publisher_id, VIEWER_ID))

_SELECT_VISIBLE_POST = select(Post).where(Post.id == bindparam("post_id"), IS_POST_VISIBLE)
_LOCK_VISIBLE_POST = _SELECT_VISIBLE_POST.with_for_update(key_share=True)


async def get_visible_post(session: AsyncSession, user: User, post_id: UUID, *, for_update: bool = False) -> Post:
    """With for_update, the row lock keeps the post from being deleted until the transaction ends."""
    statement = _LOCK_VISIBLE_POST if for_update else _SELECT_VISIBLE_POST
    post = await session.scalar(statement, {"viewer_id": user.id, "post_id": post_id})
    if post is None:
        raise NotFoundError("Post", post_id)
    return post
