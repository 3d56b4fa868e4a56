"""Tracks which rows use a Media row, and deletes media that none uses."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import exists, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.arrays import is_in_any_array
from app.integrations.container import Integrations
from app.models.cards import Card
from app.models.gen_jobs import GenJob
from app.models.idols import Idol
from app.models.media import Media
from app.models.ocs import Oc
from app.models.posts import Post
from app.models.users import User

IS_MEDIA_REFERENCED = or_(
    exists().where(User.avatar_media_id == Media.id),
    exists().where(or_(Idol.avatar_media_id == Media.id, Idol.banner_media_id == Media.id)),
    exists().where(Oc.main_media_id == Media.id),
    is_in_any_array(Media.id, Oc.reference_media_ids),
    is_in_any_array(Media.id, Oc.former_main_media_ids),
    is_in_any_array(Media.id, GenJob.result_media_ids),
    exists().where(Card.media_id == Media.id),
    is_in_any_array(Media.id, Post.media_ids),
)


async def release_media(session: AsyncSession, integrations: Integrations, media_ids: Iterable[UUID | None]) -> None:
    """Mark as deleted those media_ids that no row references. Call it after removing a reference, before commit."""
    await session.execute(
        update(Media)
        .where(Media.id.in_(set(media_ids) - {None}), Media.deleted_at.is_(None), ~IS_MEDIA_REFERENCED)
        .values(deleted_at=integrations.clock.get_time())
    )
