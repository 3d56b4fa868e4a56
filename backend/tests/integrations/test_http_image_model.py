import json
from base64 import b64encode

import httpx
import pytest

from app.core.config import ImageModelSettings
from app.core.errors import UnavailableError
from app.integrations.http_image_model import HttpImageModel
from app.integrations.media_model_input import MediaModelInput, ReferenceImage
from app.models.gen_jobs import GenJobStyle
from tests.fakes.media_model_server import ScriptedMediaModelServer, get_multipart_values

REFERENCE_IMAGES = [ReferenceImage(b"first", "image/png"), ReferenceImage(b"second", "image/jpeg")]


def build_image_response(content=b"image"):
    return httpx.Response(200, json={"data": [{"b64_json": b64encode(content).decode()}]})


async def generate_images(server, image_count=1, reference_images=(), **setting_overrides):
    settings = ImageModelSettings(url="http://model.test/v1", name="painter", **setting_overrides)
    model_input = MediaModelInput("First snow", GenJobStyle.ANIME, reference_images=reference_images)
    return [
        image async for image in HttpImageModel(server.http_client, settings).generate_images(model_input, image_count)
    ]


async def test_yields_decoded_content_of_each_image():
    server = ScriptedMediaModelServer(build_image_response(b"one"), build_image_response(b"two"))

    assert await generate_images(server, image_count=2) == [b"one", b"two"]


async def test_input_without_references_is_json_to_generations():
    server = ScriptedMediaModelServer(build_image_response())

    await generate_images(server)

    [request] = server.requests
    expected_fields = {"model": "painter", "n": 1, "size": "1024x1280", "response_format": "b64_json"}
    assert request.url == "http://model.test/v1/images/generations"
    assert json.loads(request.content).items() >= expected_fields.items()


async def test_input_with_references_is_multipart_to_edits():
    server = ScriptedMediaModelServer(build_image_response())

    await generate_images(server, reference_images=REFERENCE_IMAGES)

    [request] = server.requests
    assert request.url == "http://model.test/v1/images/edits"
    assert get_multipart_values(request, "image[]") == [b"first", b"second"]


async def test_references_are_limited_to_max_reference_count():
    server = ScriptedMediaModelServer(build_image_response())

    await generate_images(server, reference_images=REFERENCE_IMAGES, max_reference_count=1)

    assert get_multipart_values(server.requests[0], "image[]") == [b"first"]


async def test_each_image_has_its_own_seed():
    server = ScriptedMediaModelServer(build_image_response(), build_image_response())

    await generate_images(server, image_count=2)

    assert len({json.loads(request.content)["seed"] for request in server.requests}) == 2


async def test_api_key_is_sent_as_bearer_token():
    server = ScriptedMediaModelServer(build_image_response())

    await generate_images(server, api_key="test-key")

    assert server.requests[0].headers["Authorization"] == "Bearer test-key"


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(500, json={"error": "out of memory"}),
        httpx.Response(400, json={"detail": "too many references"}),
        httpx.Response(200, json={"data": []}),
        httpx.Response(200, json={"data": [{"url": "/generated/1.png"}]}),
        httpx.Response(200, json={"data": [{"b64_json": "a"}]}),
        httpx.Response(200, text="<html>"),
        httpx.ConnectError("refused"),
    ],
    ids=["status_500", "status_400", "no_image", "url_only", "invalid_base64", "invalid_json", "unreachable"],
)
async def test_server_failure_raises_unavailable_error(response):
    with pytest.raises(UnavailableError):
        await generate_images(ScriptedMediaModelServer(response))
