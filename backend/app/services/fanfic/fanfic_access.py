"""Loads a user's stories and their publication status."""

from uuid import UUID

from sqlalchemy import and_, join, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.fanfics import Fanfic, FanficSnapshot
from app.models.posts import Post, PostVisibility
from app.models.users import User
from app.schemas.fanfics import FanficPublication

# A snapshot outlives Unpublish, so that publishing again restores the same post.
PUBLISHED_SNAPSHOTS = join(
    FanficSnapshot, Post, and_(Post.ref_id == FanficSnapshot.id, Post.visibility == PostVisibility.PUBLIC)
)


async def get_owned_fanfic(session: AsyncSession, user: User, fanfic_id: UUID) -> Fanfic:
    fanfic = await session.scalar(select(Fanfic).where(Fanfic.id == fanfic_id, Fanfic.owner_id == user.id))
    if fanfic is None:
        raise NotFoundError("Fanfic", fanfic_id)
    return fanfic


async def find_snapshot_id(session: AsyncSession, fanfic: Fanfic) -> UUID | None:
    return await session.scalar(select(FanficSnapshot.id).where(FanficSnapshot.fanfic_id == fanfic.id))


async def load_publication(session: AsyncSession, fanfic: Fanfic) -> FanficPublication | None:
    result = await session.execute(
        select(Post.id, FanficSnapshot.content_digest)
        .select_from(PUBLISHED_SNAPSHOTS)
        .where(FanficSnapshot.fanfic_id == fanfic.id)
    )
    row = result.one_or_none()
    return build_publication(fanfic, *row) if row else None


def build_publication(fanfic: Fanfic, post_id: UUID, published_digest: str) -> FanficPublication:
    return FanficPublication(post_id=post_id, has_unpublished_changes=published_digest != fanfic.content_digest)
