"""A user's own OCs, with the state of each chat."""

from sqlalchemy import and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.db.pagination import fetch_row_page
from app.integrations.container import Integrations
from app.models.media import Media
from app.models.oc_messages import OcMessage
from app.models.ocs import Oc
from app.models.users import User
from app.schemas.ocs import OcLastMessage, OcListItem, OcPage, OcUnreadCountResponse
from app.services.media.media_access import IS_MEDIA_AVAILABLE, build_media_response

_LAST_MESSAGE = aliased(
    OcMessage,
    select(OcMessage)
    .where(OcMessage.oc_id == Oc.id)
    .order_by(OcMessage.created_at.desc(), OcMessage.id.desc())
    .limit(1)
    .lateral(),
)
_COUNT_UNREAD_MESSAGES = select(func.count()).where(OcMessage.oc_id == Oc.id, OcMessage.read_at.is_(None))
_SELECT_LIST_ROWS = (
    select(Oc.id, Oc.name, Media, _LAST_MESSAGE, _COUNT_UNREAD_MESSAGES.scalar_subquery())
    .select_from(Oc)
    .outerjoin(Media, and_(Media.id == Oc.image_media_id, IS_MEDIA_AVAILABLE))
    .outerjoin(_LAST_MESSAGE, true())
)


async def list_ocs(session: AsyncSession, integrations: Integrations, user: User, cursor: str | None) -> OcPage:
    rows, next_cursor = await fetch_row_page(
        session, _SELECT_LIST_ROWS.where(Oc.owner_id == user.id), (Oc.last_activity_at, Oc.id), cursor
    )
    items = [
        OcListItem(
            id=oc_id,
            name=name,
            image=build_media_response(integrations, image) if image else None,
            last_message=OcLastMessage.model_validate(last_message) if last_message else None,
            unread_count=unread_count,
        )
        for oc_id, name, image, last_message, unread_count in rows
    ]
    return OcPage(items=items, next_cursor=next_cursor)


async def get_unread_count(session: AsyncSession, user: User) -> OcUnreadCountResponse:
    result = await session.execute(_COUNT_UNREAD_MESSAGES.where(Oc.owner_id == user.id))
    return OcUnreadCountResponse(unread_count=result.scalar_one())
