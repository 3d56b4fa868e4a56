from io import BytesIO

import av
from PIL import Image

from app.services.media.image_processing import process_image
from app.services.media.media_store import store_media
from app.services.media.video_processing import process_video

VIDEO_FRAME_RATE = 6
AUDIO_SAMPLE_RATE = 8_000


def build_image_bytes(size=(40, 50), image_format="PNG", mode="RGB", color="orchid", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_video_bytes(
    size=(64, 48), duration_sec=1, container_format="mp4", codec="libx264", rotation=0, metadata=(), has_audio=False
):
    """Return a video that fades from black to white."""
    output = BytesIO()
    frame_count = int(duration_sec * VIDEO_FRAME_RATE)
    with av.open(output, "w", container_format) as container:
        container.metadata.update(metadata)
        video_stream = container.add_stream(codec, VIDEO_FRAME_RATE, width=size[0], height=size[1])
        video_stream.set_display_rotation(rotation)
        if has_audio:
            _mux_silence(container)
        for frame_index in range(frame_count):
            brightness = 255 * frame_index // frame_count
            container.mux(video_stream.encode(av.VideoFrame.from_image(Image.new("RGB", size, (brightness,) * 3))))
        container.mux(video_stream.encode())
    return output.getvalue()


def _mux_silence(container):
    audio_stream = container.add_stream("aac", AUDIO_SAMPLE_RATE, layout="mono")
    frame = av.AudioFrame("fltp", "mono", samples=1024)
    frame.sample_rate = AUDIO_SAMPLE_RATE
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    container.mux([*audio_stream.encode(frame), *audio_stream.encode()])


async def create_image_media(session, integrations, owner, is_ai_generated=False, image_format="PNG"):
    processed = process_image(BytesIO(build_image_bytes(image_format=image_format)))
    return await _create_media(session, integrations, owner, processed, is_ai_generated)


async def create_video_media(session, integrations, owner, is_ai_generated=False):
    processed = process_video(BytesIO(build_video_bytes()))
    return await _create_media(session, integrations, owner, processed, is_ai_generated)


async def _create_media(session, integrations, owner, processed, is_ai_generated):
    media = await store_media(session, integrations, owner.id, processed, is_ai_generated=is_ai_generated)
    await session.commit()
    return media
