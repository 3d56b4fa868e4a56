"""Loads Media rows for attaching and for display."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Uuid, and_, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, NotFoundError, UnprocessableError
from app.core.media_urls import MediaVariant
from app.integrations.container import Integrations
from app.models.media import Media
from app.models.users import User
from app.schemas.media import MediaResponse

IS_MEDIA_AVAILABLE = and_(Media.hidden_at.is_(None), Media.deleted_at.is_(None))

MEDIA_RESPONSE_COLUMNS = (Media.id, Media.mime, Media.width, Media.height, Media.duration_sec, Media.is_ai_generated)

# Unlike IN, ANY yields the same prepared statement for every number of ids.
_SELECT_MEDIA = select(Media).where(Media.id == any_(bindparam("media_ids", type_=ARRAY(Uuid))), IS_MEDIA_AVAILABLE)
_SELECT_MEDIA_RESPONSE_ROWS = _SELECT_MEDIA.with_only_columns(*MEDIA_RESPONSE_COLUMNS)

# None is never a key; the type allows get() with an optional media id.
MediaResponsesById = dict[UUID | None, MediaResponse]


async def get_owned_media(session: AsyncSession, user: User, media_ids: Sequence[UUID]) -> list[Media]:
    """Return the media in the order of media_ids. Raises NotFoundError unless user owns each one."""
    media_by_id = await load_available_media(session, media_ids)
    for media_id in media_ids:
        if media_id not in media_by_id or media_by_id[media_id].owner_id != user.id:
            raise NotFoundError("Media", media_id)
    return [media_by_id[media_id] for media_id in media_ids]


async def get_owned_images(session: AsyncSession, user: User, media_ids: Sequence[UUID]) -> list[Media]:
    media = await get_owned_media(session, user, media_ids)
    for item in media:
        if item.is_video:
            raise UnprocessableError(ErrorCode.MEDIA_UNSUPPORTED, f"Media {item.id} must be an image")
    return media


async def get_owned_media_response(
    session: AsyncSession, integrations: Integrations, user: User, media_id: UUID
) -> MediaResponse:
    (media,) = await get_owned_media(session, user, [media_id])
    return build_media_response(integrations, media)


async def load_available_media(session: AsyncSession, media_ids: Iterable[UUID | None]) -> dict[UUID, Media]:
    """Load media_ids with one statement, omitting hidden and deleted media."""
    unique_ids = set(media_ids) - {None}
    if not unique_ids:
        return {}
    rows = await session.scalars(_SELECT_MEDIA, {"media_ids": list(unique_ids)})
    return {media.id: media for media in rows}


async def load_media_responses(
    session: AsyncSession, integrations: Integrations, media_ids: Iterable[UUID | None]
) -> MediaResponsesById:
    unique_ids = set(media_ids) - {None}
    if not unique_ids:
        return {}
    rows = await session.execute(_SELECT_MEDIA_RESPONSE_ROWS, {"media_ids": list(unique_ids)})
    return {row.id: build_media_response(integrations, row) for row in rows}


def select_media_responses(media_by_id: MediaResponsesById, media_ids: Iterable[UUID]) -> list[MediaResponse]:
    """Return the available media in the order of media_ids."""
    return [media_by_id[media_id] for media_id in media_ids if media_id in media_by_id]


def build_media_response(
    integrations: Integrations, media: Media | Row[*tuple[Any, ...]], *, is_evidence: bool = False
) -> MediaResponse:
    """With is_evidence, the URLs serve media while it is under an open report, even if it is hidden or deleted."""
    now = integrations.clock.get_time()
    return MediaResponse(
        id=media.id,
        url=integrations.media_url_signer.build_url(media.id, MediaVariant.ORIGINAL, now, is_evidence=is_evidence),
        thumbnail_url=integrations.media_url_signer.build_url(
            media.id, MediaVariant.THUMBNAIL, now, is_evidence=is_evidence
        ),
        mime=media.mime,
        width=media.width,
        height=media.height,
        duration_sec=media.duration_sec,
        is_ai_generated=media.is_ai_generated,
    )
