from io import BytesIO

import av
import pytest

from app.integrations.media_model_input import MediaModelInput
from app.models.gen_jobs import GenJobStyle
from dev.stand_ins.artwork_selection import select_artwork_paths
from dev.stand_ins.artwork_styles import encode_styled_artwork
from dev.stand_ins.artwork_video_model import encode_artwork_video

MODEL_INPUT = MediaModelInput("A day out", GenJobStyle.ANIME)


@pytest.mark.parametrize(
    ("prompt", "oc_appearance", "expected_name"),
    [
        ("A winter coat, first snow, warm street lamps", "Long silver-lavender hair", "mira-snow"),
        ("Café date in a pink dress", "Red eyes, messy black hair", "ash-cafe"),
        ("A girl with red hair on the beach", "", "juno-beach"),
        ("桜の下で", "ピンクの髪", "pip-sakura"),
    ],
)
def test_artwork_matches_hair_color_and_scene(prompt, oc_appearance, expected_name):
    [path] = select_artwork_paths(MediaModelInput(prompt, GenJobStyle.ANIME, oc_appearance), path_count=1)

    assert path.stem == expected_name


def test_images_of_one_job_are_distinct():
    assert len(set(select_artwork_paths(MODEL_INPUT, path_count=4))) == 4


def test_each_style_produces_distinct_image():
    [path] = select_artwork_paths(MODEL_INPUT, path_count=1)

    assert len({encode_styled_artwork(path, style) for style in GenJobStyle}) == len(GenJobStyle)


def test_video_is_four_seconds_of_h264():
    with av.open(BytesIO(encode_artwork_video(MODEL_INPUT))) as container:
        assert (container.streams.video[0].codec_context.name, container.duration / av.time_base) == ("h264", 4)
