from io import BytesIO

from PIL import Image

from app.services.image_processing import process_image
from app.services.media_store import store_media


def build_image_bytes(size=(40, 50), image_format="PNG", mode="RGB", color="orchid", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def create_image_media(session, integrations, owner, is_ai_generated=False):
    processed = process_image(BytesIO(build_image_bytes()))
    media = await store_media(session, integrations, owner.id, processed, is_ai_generated=is_ai_generated)
    await session.commit()
    return media
