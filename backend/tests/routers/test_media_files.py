from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from app.services.media.media_access import build_media_response
from tests.factories.media import create_image_media, create_video_media
from tests.factories.users import create_user


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def image(session, integrations, user):
    return await create_image_media(session, integrations, user)


@pytest.fixture
def image_url(integrations, image):
    return build_media_response(integrations, image).url


@pytest.fixture
async def video(session, integrations, user):
    return build_media_response(integrations, await create_video_media(session, integrations, user))


async def test_get_media_file_serves_the_image_without_a_token(anonymous_client, image_url):
    response = await anonymous_client.get(image_url)

    assert response.headers["content-type"] == "image/png"
    assert Image.open(BytesIO(response.content)).size == (40, 50)


async def test_get_media_file_forbids_shared_caches(anonymous_client, image_url):
    response = await anonymous_client.get(image_url)

    assert response.headers["cache-control"].startswith("private")


async def test_get_media_file_serves_the_poster_of_a_video(anonymous_client, video):
    response = await anonymous_client.get(video.thumbnail_url)

    assert response.headers["content-type"] == "image/webp"
    assert Image.open(BytesIO(response.content)).format == "WEBP"


async def test_get_media_file_serves_a_byte_range(anonymous_client, video):
    response = await anonymous_client.get(video.url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


async def test_get_media_file_returns_403_for_the_signature_of_another_variant(anonymous_client, image_url):
    response = await anonymous_client.get(image_url.replace("original", "thumbnail"))

    assert response.status_code == 403


async def test_get_media_file_returns_403_after_expiry(anonymous_client, integrations, image_url):
    integrations.clock.advance_time(timedelta(days=2))

    response = await anonymous_client.get(image_url)

    assert response.status_code == 403


@pytest.mark.parametrize("column_name", ["hidden_at", "deleted_at"])
async def test_get_media_file_returns_404_for_unavailable_media(
    anonymous_client, session, integrations, image, image_url, column_name
):
    setattr(image, column_name, integrations.clock.get_time())
    await session.commit()

    response = await anonymous_client.get(image_url)

    assert response.status_code == 404


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_get_media_file_returns_404_for_an_inactive_owner(
    anonymous_client, session, integrations, user, image_url, column_name
):
    setattr(user, column_name, integrations.clock.get_time())
    await session.commit()

    response = await anonymous_client.get(image_url)

    assert response.status_code == 404


async def test_get_media_file_serves_media_without_an_owner(anonymous_client, session, integrations, image, image_url):
    image.owner_id = None
    await create_user(session, suspended_at=integrations.clock.get_time())

    response = await anonymous_client.get(image_url)

    assert response.status_code == 200
