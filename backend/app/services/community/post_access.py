from uuid import UUID

from sqlalchemy import ColumnElement, and_, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.posts import Post, PostVisibility
from app.models.users import User
from app.services.visibility import UserIdExpression, is_user_visible

# PostgreSQL matches a prepared statement to the partial index on publisher_id only if the value is a literal.
IS_POST_PUBLIC = Post.visibility == literal_column(f"'{PostVisibility.PUBLIC}'")


def is_post_visible(viewer_id: UUID | UserIdExpression) -> ColumnElement[bool]:
    # The publisher_id of an idol post matches no user, so is_user_visible is true for it.
    return and_(IS_POST_PUBLIC, is_user_visible(Post.publisher_id, viewer_id))


async def get_visible_post(session: AsyncSession, user: User, post_id: UUID, *, for_update: bool = False) -> Post:
    """With for_update, the row lock keeps the post from being deleted until the transaction ends."""
    statement = select(Post).where(Post.id == post_id, is_post_visible(user.id))
    post = await session.scalar(statement.with_for_update(key_share=True) if for_update else statement)
    if post is None:
        raise NotFoundError("Post", post_id)
    return post
