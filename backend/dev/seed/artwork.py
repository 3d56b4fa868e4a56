import asyncio
from io import BytesIO

from app.models.media import Media
from app.models.users import User
from app.services.media.image_processing import process_image
from app.services.media.media_store import store_media
from dev.seed.context import SeedContext
from dev.settings import ARTWORK_DIRECTORY


async def store_artwork(
    context: SeedContext, owner: User | None, relative_path: str, *, is_ai_generated: bool = False
) -> Media:
    """Store the image at relative_path under ARTWORK_DIRECTORY as approved media of owner."""
    processed = await asyncio.to_thread(process_image, BytesIO((ARTWORK_DIRECTORY / relative_path).read_bytes()))
    owner_id = owner.id if owner else None
    media = await store_media(
        context.session, context.integrations, owner_id, processed, is_ai_generated=is_ai_generated
    )
    media.is_safety_approved = True
    await context.session.flush()
    return media
