"""A user's own OCs, with the state of each chat."""

from typing import Any

from sqlalchemy import and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from app.db.pagination import PageQuery, build_literal_limit
from app.integrations.container import Integrations
from app.models.media import Media
from app.models.oc_messages import OcMessage
from app.models.ocs import Oc
from app.models.users import User
from app.schemas.ocs import OcLastMessage, OcListItem, OcPage, OcUnreadCountResponse
from app.services.media.media_access import IS_MEDIA_AVAILABLE, MEDIA_RESPONSE_COLUMNS, build_media_response
from app.services.visibility import VIEWER_ID

_last_message = (
    select(OcMessage.sender, OcMessage.body, OcMessage.proactive, OcMessage.created_at)
    .where(OcMessage.oc_id == Oc.id)
    .order_by(OcMessage.created_at.desc(), OcMessage.id.desc())
    .limit(build_literal_limit(1))
    .lateral()
)
_COUNT_UNREAD_MESSAGES = select(func.count()).where(OcMessage.oc_id == Oc.id, OcMessage.read_at.is_(None))
_OWNED_OCS = PageQuery(
    select(
        Oc.id,
        Oc.name,
        Bundle[Any]("image", *MEDIA_RESPONSE_COLUMNS),
        Bundle[Any]("last_message", *_last_message.c),
        _COUNT_UNREAD_MESSAGES.scalar_subquery(),
    )
    .select_from(Oc)
    .outerjoin(Media, and_(Media.id == Oc.image_media_id, IS_MEDIA_AVAILABLE))
    .outerjoin(_last_message, true())
    .where(Oc.owner_id == VIEWER_ID),
    (Oc.last_activity_at, Oc.id),
)


async def list_ocs(session: AsyncSession, integrations: Integrations, user: User, cursor: str | None) -> OcPage:
    rows, next_cursor = await _OWNED_OCS.fetch_page(session, cursor, viewer_id=user.id)
    items = [
        OcListItem(
            id=oc_id,
            name=name,
            image=build_media_response(integrations, image) if image.id else None,
            last_message=OcLastMessage(**last_message._asdict()) if last_message.sender else None,
            unread_count=unread_count,
        )
        for oc_id, name, image, last_message, unread_count in rows
    ]
    return OcPage(items=items, next_cursor=next_cursor)


async def get_unread_count(session: AsyncSession, user: User) -> OcUnreadCountResponse:
    result = await session.execute(_COUNT_UNREAD_MESSAGES.where(Oc.owner_id == user.id))
    return OcUnreadCountResponse(unread_count=result.scalar_one())
