import asyncio

import httpx
import pytest

from app.core.config import VideoModelSettings
from app.core.errors import UnavailableError
from app.integrations.http_video_model import HttpVideoModel
from app.integrations.media_model_input import MediaModelInput, ReferenceImage
from app.models.gen_jobs import GenJobStyle
from tests.fakes.media_model_server import ScriptedMediaModelServer, get_multipart_values
from tests.polling import wait_until

VIDEO_CONTENT = b"video"


def build_job_response(status, status_code=200, **fields):
    return httpx.Response(status_code, json={"id": "job-1", "status": status, "seconds": "5", **fields})


def build_successful_server(*poll_responses):
    return ScriptedMediaModelServer(
        build_job_response("queued"),
        *poll_responses,
        build_job_response("completed"),
        httpx.Response(200, content=VIDEO_CONTENT),
    )


async def generate_video(server, reference_images=(), poll_interval_seconds=0):
    settings = VideoModelSettings(url="http://model.test/v1", name="animator", api_key="test-key")
    model_input = MediaModelInput("Waving", GenJobStyle.ANIME, reference_images=reference_images)
    return await HttpVideoModel(server.http_client, settings, poll_interval_seconds).generate_video(model_input)


async def test_creates_polls_downloads_and_deletes_remote_job():
    server = build_successful_server(build_job_response("in_progress"))

    await generate_video(server)

    assert [f"{request.method} {request.url.path}" for request in server.requests] == [
        "POST /v1/videos",
        "GET /v1/videos/job-1",
        "GET /v1/videos/job-1",
        "GET /v1/videos/job-1/content",
        "DELETE /v1/videos/job-1",
    ]


async def test_request_without_reference_is_multipart_with_frame_count():
    server = build_successful_server()

    await generate_video(server)

    values = [get_multipart_values(server.requests[0], field_name) for field_name in ("seconds", "fps", "num_frames")]
    assert values == [[b"5"], [b"16"], [b"80"]]


async def test_first_reference_image_is_input_reference():
    server = build_successful_server()

    await generate_video(server, [ReferenceImage(b"first", "image/png"), ReferenceImage(b"second", "image/png")])

    assert get_multipart_values(server.requests[0], "input_reference") == [b"first"]


@pytest.mark.parametrize("failure", [httpx.Response(502, text="Bad Gateway"), httpx.ReadTimeout("timed out")])
async def test_transient_poll_failure_is_retried(failure):
    assert await generate_video(build_successful_server(failure)) == VIDEO_CONTENT


@pytest.mark.parametrize("status_code", [200, 400, 500])
async def test_failed_remote_job_is_not_retried(status_code):
    server = build_successful_server(build_job_response("failed", status_code, error={"message": "out of memory"}))

    with pytest.raises(UnavailableError, match="status failed"):
        await generate_video(server)


async def test_remote_job_lost_in_restart_raises_unavailable_error():
    server = build_successful_server(httpx.Response(404, json={"detail": "Video not found"}))

    with pytest.raises(UnavailableError, match="HTTP status 404"):
        await generate_video(server)


async def test_rejected_request_raises_unavailable_error():
    with pytest.raises(UnavailableError, match="HTTP status 400"):
        await generate_video(ScriptedMediaModelServer(httpx.Response(400)))


async def test_storage_url_is_downloaded_without_api_key():
    storage_url = "http://storage.test/job-1.mp4"
    server = ScriptedMediaModelServer(build_job_response("completed", url=storage_url))

    await generate_video(server)

    download_request = server.requests[1]
    assert (download_request.url, download_request.headers.get("Authorization")) == (storage_url, None)


async def test_failed_cleanup_keeps_video():
    server = ScriptedMediaModelServer(
        build_job_response("completed"), httpx.Response(200, content=VIDEO_CONTENT), httpx.ConnectError("refused")
    )

    assert await generate_video(server) == VIDEO_CONTENT


async def test_cancellation_deletes_remote_job():
    server = ScriptedMediaModelServer(build_job_response("queued"))
    generation = asyncio.create_task(generate_video(server, poll_interval_seconds=3600))
    await wait_until(lambda: server.requests)

    generation.cancel()
    await asyncio.wait([generation])

    assert [request.method for request in server.requests] == ["POST", "DELETE"]
