import asyncio
from collections.abc import AsyncGenerator

from app.integrations.media_model_input import MediaModelInput
from dev.stand_ins.artwork_selection import select_artwork_paths
from dev.stand_ins.artwork_styles import encode_styled_artwork

# Long enough to watch the progress card, and to reach the limit of active jobs by hand.
SIMULATED_LATENCY_SECONDS = 8


class ArtworkImageModel:
    async def generate_images(self, model_input: MediaModelInput, image_count: int) -> AsyncGenerator[bytes, None]:
        await asyncio.sleep(SIMULATED_LATENCY_SECONDS)
        for path in select_artwork_paths(model_input, image_count):
            yield await asyncio.to_thread(encode_styled_artwork, path, model_input.style)
