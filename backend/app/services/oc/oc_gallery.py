"""The pictures and clips of an OC. Other users see a generated result only if it is in the profile or published."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.arrays import is_in_any_array
from app.db.pagination import fetch_scalar_page
from app.integrations.container import Integrations
from app.models.cards import Card
from app.models.gen_jobs import GenJob
from app.models.media import Media
from app.models.ocs import Oc
from app.models.posts import Post
from app.models.users import User
from app.schemas.ocs import OcGalleryPage
from app.services.community.post_access import IS_POST_PUBLIC
from app.services.media.media_access import IS_MEDIA_AVAILABLE, build_media_response
from app.services.oc.oc_access import get_visible_oc

GALLERY_PAGE_SIZE = 30

_IS_MEDIA_PUBLISHED = or_(
    is_in_any_array(Media.id, Post.media_ids, IS_POST_PUBLIC),
    exists().where(Card.media_id == Media.id, Post.ref_id == Card.id, IS_POST_PUBLIC),
)


async def list_gallery(
    session: AsyncSession, integrations: Integrations, viewer: User, oc_id: UUID, cursor: str | None
) -> OcGalleryPage:
    oc = await get_visible_oc(session, viewer, oc_id)
    is_in_gallery = _is_media_in_gallery(oc, viewer)
    media, next_cursor = await fetch_scalar_page(
        session, select(Media).where(is_in_gallery), (Media.created_at, Media.id), cursor, GALLERY_PAGE_SIZE
    )
    total_count = (await session.execute(select(func.count(Media.id)).where(is_in_gallery))).scalar_one()
    items = [build_media_response(integrations, item) for item in media]
    return OcGalleryPage(items=items, next_cursor=next_cursor, total_count=total_count)


def _is_media_in_gallery(oc: Oc, viewer: User) -> ColumnElement[bool]:
    result_ids = select(func.unnest(GenJob.result_media_ids)).where(GenJob.oc_id == oc.id)
    attached_ids = select(func.unnest(literal([*oc.profile_media_ids, *oc.former_main_media_ids], ARRAY(Uuid))))
    is_in_owner_gallery = and_(Media.id.in_(result_ids.union_all(attached_ids)), IS_MEDIA_AVAILABLE)
    if oc.owner_id == viewer.id:
        return is_in_owner_gallery
    return and_(is_in_owner_gallery, or_(Media.id.in_(oc.profile_media_ids), _IS_MEDIA_PUBLISHED))
