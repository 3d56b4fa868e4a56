from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, ForbiddenError
from app.models.cards import Card
from app.models.posts import Post, PostVisibility


async def require_no_hidden_post(session: AsyncSession, media_ids: Sequence[UUID]) -> None:
    """Raise hidden_by_moderator if a hidden post shows one of media_ids, directly or on its card."""
    hidden_post_ids = select(Post.id).where(Post.visibility == PostVisibility.HIDDEN)
    post_id = await session.scalar(
        hidden_post_ids.where(Post.media_ids.overlap(media_ids)).union_all(
            hidden_post_ids.join(Card, Card.id == Post.ref_id).where(Card.media_id.in_(media_ids))
        )
    )
    if post_id:
        raise ForbiddenError(ErrorCode.HIDDEN_BY_MODERATOR, f"The request holds media of the hidden post {post_id}")
