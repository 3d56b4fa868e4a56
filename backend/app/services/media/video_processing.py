"""Validates and remuxes videos, and extracts their frames. The functions block; call them in a thread."""

from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO

import av
from av.container import InputContainer
from PIL import Image

from app.core.errors import ErrorCode, UnprocessableError
from app.services.media.image_processing import SAFETY_FRAME_SIZE, encode_safety_image, encode_thumbnail, fit_size
from app.services.media.processed_media import ProcessedMedia

MAX_VIDEO_PIXELS = 4096 * 2304
SAFETY_FRAME_COUNT = 6
# The codecs that both iOS and Android play.
SUPPORTED_VIDEO_CODECS = ("h264", "hevc", "mpeg4")
# Reads MP4 and MOV. Without an explicit demuxer FFmpeg also accepts playlists, which reference other files and URLs.
DEMUXER_NAME = "mov"


def process_video(source: BinaryIO) -> ProcessedMedia:
    """Return the MP4 or MOV in source as a streamable MP4 with the same rotation and without metadata."""
    with NamedTemporaryFile() as output_file:
        output_path = Path(output_file.name)
        try:
            with av.open(source, "r", DEMUXER_NAME) as container:
                _validate_video_stream(container)
                _remux_streams(container, output_path)
            with av.open(output_path, "r", DEMUXER_NAME) as container:
                first_frame = next(container.decode(video=0))
                duration_sec = _get_duration_sec(container)
        except (av.FFmpegError, ValueError, StopIteration) as error:
            raise UnprocessableError(ErrorCode.MEDIA_CORRUPT, "file is truncated or corrupt") from error
        is_sideways = first_frame.rotation % 180 == 90
        return ProcessedMedia(
            # The open handle keeps the content readable after output_file is unlinked.
            content=output_path.open("rb"),
            mime="video/mp4",
            width=first_frame.height if is_sideways else first_frame.width,
            height=first_frame.width if is_sideways else first_frame.height,
            thumbnail=encode_thumbnail(_convert_to_upright_image(first_frame)),
            duration_sec=duration_sec,
        )


def sample_video_frames(source: BinaryIO | Path) -> list[bytes]:
    """Return up to SAFETY_FRAME_COUNT evenly spaced JPEG frames of source, which is an output of process_video."""
    jpeg_frames = []
    with av.open(source, "r", DEMUXER_NAME) as container:
        for frame_index in range(SAFETY_FRAME_COUNT):
            frame = _decode_frame_at(container, _get_duration_sec(container) * frame_index / SAFETY_FRAME_COUNT)
            if frame is not None:
                jpeg_frames.append(encode_safety_image(_convert_to_upright_image(frame)))
    return jpeg_frames


def _validate_video_stream(container: InputContainer) -> None:
    codec_context = container.streams.video[0].codec_context if container.streams.video else None
    if codec_context is None or codec_context.name not in SUPPORTED_VIDEO_CODECS:
        raise UnprocessableError(ErrorCode.MEDIA_UNSUPPORTED, "file has no H.264, HEVC or MPEG-4 video stream")
    if codec_context.width * codec_context.height > MAX_VIDEO_PIXELS:
        raise UnprocessableError(
            ErrorCode.MEDIA_RESOLUTION_TOO_HIGH, f"file exceeds {MAX_VIDEO_PIXELS:,} pixels per frame"
        )


def _remux_streams(container: InputContainer, output_path: Path) -> None:
    """Copy the first video and audio streams. Tags and timed metadata streams, which hold the location, are omitted."""
    input_streams: list[av.VideoStream | av.AudioStream] = [container.streams.video[0], *container.streams.audio[:1]]
    with av.open(output_path, "w", "mp4", options={"movflags": "faststart"}) as output:
        output_streams = {stream.index: output.add_stream_from_template(stream) for stream in input_streams}
        if container.streams.video[0].codec_context.name == "hevc":
            # iOS does not play FFmpeg's default tag, hev1.
            output.streams.video[0].codec_context.codec_tag = "hvc1"
        for packet in container.demux(*input_streams):
            if packet.is_corrupt:
                raise ValueError(f"The packet at byte {packet.pos} is incomplete")
            # demux ends each stream with an empty flush packet.
            if packet.size:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)


def _decode_frame_at(container: InputContainer, time_sec: float) -> av.VideoFrame | None:
    try:
        container.seek(int(time_sec * av.time_base))
        return next((frame for frame in container.decode(video=0) if (frame.time or 0) >= time_sec), None)
    except av.FFmpegError as error:
        raise UnprocessableError(ErrorCode.MEDIA_CORRUPT, f"The video is corrupt at {time_sec:.1f} s") from error


def _convert_to_upright_image(frame: av.VideoFrame) -> Image.Image:
    """Scales frame down to SAFETY_FRAME_SIZE, which also covers a thumbnail, before it is expanded to RGB."""
    width, height = fit_size((frame.width, frame.height), SAFETY_FRAME_SIZE)
    return frame.to_image(width=width, height=height).rotate(frame.rotation, expand=True)


def _get_duration_sec(container: InputContainer) -> float:
    return (container.duration or 0) / av.time_base
