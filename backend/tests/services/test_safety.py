from io import BytesIO

import pytest
from PIL import Image

from app.core.errors import UnprocessableError
from app.integrations.safety_filter import SafetyVerdict
from app.services.media.video_processing import SAFETY_FRAME_COUNT
from app.services.safety import TEXT_CHUNK_LENGTH, classify_text, require_safe_public_content
from tests.factories.media import create_image_media, create_video_media


async def test_classify_text_finds_a_phrase_across_a_chunk_boundary(session, integrations):
    integrations.text_safety_filter.flag_substring("flagged phrase")
    text = "a" * (TEXT_CHUNK_LENGTH - 5) + "flagged phrase" + "a" * TEXT_CHUNK_LENGTH

    assert await classify_text(session, integrations, text) is SafetyVerdict.UNSAFE


async def test_require_safe_public_content_samples_video_frames(session, integrations, user):
    video = await create_video_media(session, integrations, user)

    await require_safe_public_content(session, integrations, media=[video])

    assert len(set(integrations.image_safety_filter.classified_images)) == SAFETY_FRAME_COUNT


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_require_safe_public_content_sends_an_image_as_jpeg(session, integrations, user, image_format):
    image = await create_image_media(session, integrations, user, image_format=image_format)

    await require_safe_public_content(session, integrations, media=[image])

    [frame] = integrations.image_safety_filter.classified_images
    assert Image.open(BytesIO(frame), formats=["JPEG"]).size == (image.width, image.height)


async def test_require_safe_public_content_classifies_an_image_once(session, integrations, user):
    image = await create_image_media(session, integrations, user)

    await require_safe_public_content(session, integrations, media=[image])
    await require_safe_public_content(session, integrations, media=[image])

    assert len(integrations.image_safety_filter.classified_images) == 1


async def test_require_safe_public_content_does_not_approve_an_unsafe_image(session, integrations, user):
    image = await create_image_media(session, integrations, user)
    integrations.image_safety_filter.verdict = SafetyVerdict.UNSAFE

    with pytest.raises(UnprocessableError):
        await require_safe_public_content(session, integrations, media=[image])

    assert not image.is_safety_approved
