import asyncio
from collections.abc import AsyncGenerator

from app.integrations.media_model_input import MediaModelInput
from dev.stand_ins.artwork_selection import select_artwork_paths
from dev.stand_ins.artwork_styles import encode_styled_artwork
from dev.stand_ins.model_call_simulation import simulate_model_call


class ArtworkImageModel:
    async def generate_images(self, model_input: MediaModelInput, image_count: int) -> AsyncGenerator[bytes, None]:
        await simulate_model_call(model_input.prompt)
        for path in select_artwork_paths(model_input, image_count):
            yield await asyncio.to_thread(encode_styled_artwork, path, model_input.style)
