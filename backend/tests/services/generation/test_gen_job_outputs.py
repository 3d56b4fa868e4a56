from dataclasses import replace

import httpx
import pytest
from sqlalchemy import select

from app.core.config import ImageModelSettings
from app.core.errors import ErrorCode, UnavailableError
from app.integrations.http_image_model import HttpImageModel
from app.integrations.media_model_input import MediaModelInput, ReferenceImage
from app.integrations.safety_filter import SafetyVerdict
from app.models.media import Media
from tests.factories.media import build_image_bytes, build_video_bytes, create_image_media
from tests.factories.ocs import create_oc
from tests.gen_job_requests import get_gen_job, get_remaining_count, run_on_worker, submit_gen_job

MODEL_ERROR = UnavailableError(ErrorCode.MODEL_UNAVAILABLE, "HTTP status 503")


@pytest.fixture
def generate_job(client, session_factory, integrations):
    """Submits a job, runs it, and returns its final state."""

    async def generate_job(**overrides):
        job_id = await submit_gen_job(client, **overrides)
        await run_on_worker(session_factory, integrations, job_id)
        return await get_gen_job(client, job_id)

    return generate_job


async def test_image_job_stores_each_result_as_ai_generated(generate_job):
    job = await generate_job(resultCount=4)

    assert (job["status"], job["error"]) == ("succeeded", None)
    assert [result["isAiGenerated"] for result in job["results"]] == [True] * 4


async def test_model_receives_appearance_and_references_but_no_backstory(generate_job, session, integrations, user):
    reference = await create_image_media(session, integrations, user)
    oc = await create_oc(
        session, user, appearance="Silver hair", backstory="Secret", reference_media_ids=[reference.id]
    )
    expected_image = ReferenceImage(await integrations.media_storage.read_object(reference.object_key), "image/png")

    await generate_job(ocId=str(oc.id), prompt="On stage", style="manga")

    assert integrations.image_model.model_inputs == [
        MediaModelInput("On stage", "manga", "Silver hair", [expected_image])
    ]


async def test_main_image_is_reference_of_oc_without_references(generate_job, session, integrations, user):
    main_image = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, main_media_id=main_image.id)

    await generate_job(ocId=str(oc.id))

    assert len(integrations.image_model.model_inputs[0].reference_images) == 1


async def test_unresponsive_model_times_out_with_refund(generate_job, client, integrations):
    integrations.settings.image_job_timeout_seconds = 0.01
    integrations.image_model.is_responsive.clear()

    job = await generate_job()

    assert (job["status"], job["error"]) == ("failed", "timed_out")
    assert await get_remaining_count(client) == 20


async def test_model_status_500_fails_with_refund(client, session_factory, integrations):
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(lambda request: httpx.Response(500)))
    image_model = HttpImageModel(http_client, ImageModelSettings(url="http://model.test/v1", name="painter"))
    job_id = await submit_gen_job(client)

    await run_on_worker(session_factory, replace(integrations, image_model=image_model), job_id)

    assert (await get_gen_job(client, job_id))["error"] == "model_unavailable"
    assert await get_remaining_count(client) == 20


@pytest.mark.parametrize("content", [b"", b"<html>", build_image_bytes()[:60]], ids=["empty", "text", "truncated"])
async def test_invalid_image_fails_with_refund(generate_job, client, integrations, content):
    integrations.image_model.scripted_outputs = [content]

    job = await generate_job()

    assert (job["status"], job["error"]) == ("failed", "invalid_output")
    assert await get_remaining_count(client) == 20


async def test_model_failure_keeps_earlier_results_and_refunds_rest(generate_job, client, integrations):
    integrations.image_model.scripted_outputs = [build_image_bytes(), MODEL_ERROR]

    job = await generate_job(resultCount=4)

    assert (job["status"], len(job["results"]), job["error"]) == ("succeeded", 1, "model_unavailable")
    assert await get_remaining_count(client) == 19


@pytest.mark.parametrize("kind", ["image", "video"])
async def test_unsafe_output_is_never_stored(generate_job, session, integrations, kind):
    integrations.image_safety_filter.verdict = SafetyVerdict.UNSAFE

    job = await generate_job(kind=kind)

    assert (job["status"], job["error"]) == ("failed", "output_blocked")
    assert (await session.scalars(select(Media))).all() == []


async def test_unavailable_safety_filter_fails_closed(generate_job, integrations):
    integrations.image_safety_filter.error = MODEL_ERROR

    job = await generate_job()

    assert (job["status"], job["results"]) == ("failed", [])


async def test_video_of_eight_seconds_is_stored_with_its_duration(generate_job, integrations):
    integrations.video_model.content = build_video_bytes(duration_sec=8)

    [result] = (await generate_job(kind="video"))["results"]

    assert (result["mime"], result["durationSec"]) == ("video/mp4", 8)


async def test_video_is_checked_by_distinct_frames(generate_job, integrations):
    await generate_job(kind="video")

    assert len(set(integrations.image_safety_filter.classified_images)) > 1


async def test_video_over_eight_seconds_fails_with_refund(generate_job, client, integrations):
    integrations.video_model.content = build_video_bytes(duration_sec=8.5)

    job = await generate_job(kind="video")

    assert job["error"] == "invalid_output"
    assert await get_remaining_count(client, "video") == 3


async def test_invalid_video_fails(generate_job, integrations):
    integrations.video_model.content = b"not a video"

    assert (await generate_job(kind="video"))["error"] == "invalid_output"
