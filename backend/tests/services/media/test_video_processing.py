from io import BytesIO

import av
import pytest
from PIL import Image

from app.core.errors import UnprocessableError
from app.services.media.video_processing import SAFETY_FRAME_COUNT, process_video, sample_video_frames
from tests.factories.media import build_video_bytes


def process_built_video(**options):
    return process_video(BytesIO(build_video_bytes(**options)))


def get_error_code(content):
    with pytest.raises(UnprocessableError) as error_info:
        process_video(BytesIO(content))
    return error_info.value.code


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_process_video_reports_dimensions_and_duration(container_format):
    processed = process_built_video(size=(64, 48), duration_sec=2, container_format=container_format)

    assert (processed.mime, processed.width, processed.height) == ("video/mp4", 64, 48)
    assert processed.duration_sec == pytest.approx(2, abs=0.01)


def test_process_video_keeps_the_rotation():
    processed = process_built_video(rotation=-90, container_format="mov")

    with av.open(processed.content) as container:
        assert next(container.decode(video=0)).rotation == -90


def test_process_video_makes_an_upright_poster():
    processed = process_built_video(size=(64, 48), rotation=-90)

    assert Image.open(BytesIO(processed.thumbnail)).size == (processed.width, processed.height) == (48, 64)


def test_process_video_reports_the_full_size_of_a_video_larger_than_its_poster():
    processed = process_built_video(size=(1920, 1080), duration_sec=0.2, codec="mpeg4", rotation=-90)

    assert (processed.width, processed.height) == (1080, 1920)
    assert Image.open(BytesIO(processed.thumbnail)).size == (506, 900)


def test_process_video_removes_the_location():
    content = build_video_bytes(container_format="mov", metadata={"location": "+35.6586+139.7454/"})
    assert "location" in av.open(BytesIO(content)).metadata

    processed = process_video(BytesIO(content))

    assert "location" not in av.open(processed.content).metadata


def test_process_video_keeps_the_audio():
    processed = process_built_video(has_audio=True)

    with av.open(processed.content) as container:
        assert next(container.decode(audio=0)).samples > 0


def test_process_video_writes_the_index_before_the_samples():
    content = process_built_video().content.read()

    assert content.index(b"moov") < content.index(b"mdat")


def test_process_video_tags_hevc_for_ios():
    processed = process_built_video(codec="libx265")

    with av.open(processed.content) as container:
        assert container.streams.video[0].codec_context.codec_tag == "hvc1"


def test_process_video_rejects_an_unsupported_codec():
    assert get_error_code(build_video_bytes(codec="libvpx-vp9")) == "media_unsupported"


def test_process_video_rejects_an_excessive_resolution():
    content = build_video_bytes(size=(4096, 2320), duration_sec=0.2, codec="mpeg4")

    assert get_error_code(content) == "media_resolution_too_high"


def test_process_video_rejects_a_missing_index():
    content = build_video_bytes()

    assert get_error_code(content[: content.index(b"moov") - 4]) == "media_corrupt"


def test_process_video_rejects_truncated_samples():
    streamable_content = process_built_video().content.read()

    assert get_error_code(streamable_content[:-5]) == "media_corrupt"


def test_sample_video_frames_spans_the_duration():
    processed = process_built_video(duration_sec=4)

    jpeg_frames = sample_video_frames(processed.content)

    brightnesses = [Image.open(BytesIO(frame), formats=["JPEG"]).getpixel((0, 0))[0] for frame in jpeg_frames]
    expected = [255 * index / SAFETY_FRAME_COUNT for index in range(SAFETY_FRAME_COUNT)]
    assert brightnesses == pytest.approx(expected, abs=16)
