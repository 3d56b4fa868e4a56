"""Deletes the files and rows of media that nothing uses."""

from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.media import Media
from app.services.media.media_references import IS_MEDIA_REFERENCED
from app.services.trust.report_evidence import IS_MEDIA_UNDER_OPEN_REPORT

# The time that a form has to attach an upload.
UNATTACHED_MEDIA_RETENTION = timedelta(days=1)
# Deleted media under an open report must be purged within 30 days; the difference allows for worker downtime.
EVIDENCE_RETENTION = timedelta(days=28)
PURGE_BATCH_SIZE = 200


async def purge_unused_media(session: AsyncSession, integrations: Integrations) -> None:
    now = integrations.clock.get_time()
    await session.execute(
        update(Media)
        .where(Media.deleted_at.is_(None), Media.created_at <= now - UNATTACHED_MEDIA_RETENTION, ~IS_MEDIA_REFERENCED)
        .values(deleted_at=now)
    )
    await session.commit()

    is_retention_over = or_(~IS_MEDIA_UNDER_OPEN_REPORT, Media.deleted_at <= now - EVIDENCE_RETENTION)
    select_batch = (
        select(Media)
        .where(Media.deleted_at.is_not(None), is_retention_over)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while batch := (await session.scalars(select_batch)).all():
        await delete_media_files(integrations, batch)
        await session.execute(delete(Media).where(Media.id.in_([media.id for media in batch])))
        await session.commit()


async def delete_media_files(integrations: Integrations, media_rows: Iterable[Media]) -> None:
    for media in media_rows:
        await integrations.media_storage.delete_object(media.object_key)
        await integrations.media_storage.delete_object(media.thumbnail_object_key)
