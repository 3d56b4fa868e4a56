"""Resolves a signed media URL to its file."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, ForbiddenError, NotFoundError
from app.core.media_urls import MediaVariant
from app.integrations.container import Integrations
from app.models.media import Media
from app.services.media.media_access import IS_MEDIA_AVAILABLE
from app.services.trust.report_evidence import IS_MEDIA_UNDER_OPEN_REPORT
from app.services.visibility import is_user_active


@dataclass(frozen=True)
class MediaFile:
    path: Path
    mime: str


async def get_media_file(
    session: AsyncSession,
    integrations: Integrations,
    media_id: UUID,
    variant: MediaVariant,
    expires: int,
    signature: str,
    *,
    is_evidence: bool,
) -> MediaFile:
    now = integrations.clock.get_time()
    if not integrations.media_url_signer.is_signature_valid(
        media_id, variant, expires, signature, now, is_evidence=is_evidence
    ):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "signature is invalid or expired")
    is_owner_active = or_(Media.owner_id.is_(None), is_user_active(Media.owner_id))
    is_served = IS_MEDIA_UNDER_OPEN_REPORT if is_evidence else and_(IS_MEDIA_AVAILABLE, is_owner_active)
    media = await session.scalar(select(Media).where(Media.id == media_id, is_served))
    if media is None:
        raise NotFoundError("Media", media_id)
    if variant is MediaVariant.THUMBNAIL:
        return MediaFile(integrations.media_storage.get_object_path(media.thumbnail_object_key), "image/webp")
    return MediaFile(integrations.media_storage.get_object_path(media.object_key), media.mime)
