import asyncio
import math
from io import BytesIO

import av
from PIL import Image

from app.integrations.media_model_input import MediaModelInput
from dev.stand_ins.artwork_selection import select_artwork_paths
from dev.stand_ins.artwork_styles import load_styled_artwork
from dev.stand_ins.model_call_simulation import simulate_model_call

FRAME_SIZE = (512, 640)
FRAMES_PER_SECOND = 24
FRAME_COUNT = 4 * FRAMES_PER_SECOND
MAX_CROP_FRACTION = 0.22


class ArtworkVideoModel:
    async def generate_video(self, model_input: MediaModelInput) -> bytes:
        await simulate_model_call(model_input.prompt)
        return await asyncio.to_thread(encode_artwork_video, model_input)


def encode_artwork_video(model_input: MediaModelInput) -> bytes:
    """Return an H.264 MP4 that pans and zooms over the artwork, and ends at its start so that it loops."""
    [path] = select_artwork_paths(model_input, path_count=1)
    artwork = load_styled_artwork(path, model_input.style)
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=FRAMES_PER_SECOND, options={"preset": "superfast"})
        stream.codec_context.width, stream.codec_context.height = FRAME_SIZE
        stream.codec_context.pix_fmt = "yuv420p"
        for frame_index in range(FRAME_COUNT):
            container.mux(stream.encode(av.VideoFrame.from_image(_render_frame(artwork, frame_index))))
        container.mux(stream.encode())
    return output.getvalue()


def _render_frame(artwork: Image.Image, frame_index: int) -> Image.Image:
    phase = math.tau * frame_index / FRAME_COUNT
    crop_fraction = MAX_CROP_FRACTION * (1 - math.cos(phase)) / 2
    pan_fraction = (1 + math.sin(phase)) / 2
    cropped_width, cropped_height = artwork.width * crop_fraction, artwork.height * crop_fraction
    box = (
        cropped_width * pan_fraction,
        cropped_height / 2,
        artwork.width - cropped_width * (1 - pan_fraction),
        artwork.height - cropped_height / 2,
    )
    return artwork.resize(FRAME_SIZE, Image.Resampling.BILINEAR, box)
