import os
from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.media import Media
from app.services.media.processed_media import ProcessedMedia


async def store_media(
    session: AsyncSession,
    integrations: Integrations,
    owner_id: UUID | None,
    processed: ProcessedMedia,
    *,
    is_ai_generated: bool = False,
) -> Media:
    """Write the files of processed, close its content and add a Media row. The caller flushes or commits."""
    media_id = uuid4()
    media = Media(
        id=media_id,
        owner_id=owner_id,
        object_key=media_id.hex,
        thumbnail_object_key=f"{media_id.hex}-thumbnail",
        mime=processed.mime,
        width=processed.width,
        height=processed.height,
        duration_sec=processed.duration_sec,
        size_bytes=processed.content.seek(0, os.SEEK_END),
        is_ai_generated=is_ai_generated,
        created_at=integrations.clock.get_time(),
    )
    with processed.content as content:
        content.seek(0)
        await integrations.media_storage.write_object(media.object_key, content)
    await integrations.media_storage.write_object(media.thumbnail_object_key, BytesIO(processed.thumbnail))
    session.add(media)
    return media
