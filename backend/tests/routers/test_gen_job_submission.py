import asyncio
from uuid import uuid4

import pytest

from app.integrations.safety_filter import SafetyVerdict
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.gen_job_requests import get_remaining_count, post_gen_job, submit_gen_job


async def test_new_job_is_queued(client):
    response = await post_gen_job(client)

    assert (response.status_code, response.json()["status"]) == (201, "queued")


async def test_new_job_is_sent_to_job_queue(client, integrations):
    job_id = await submit_gen_job(client)

    assert integrations.job_queue.job_ids == [job_id]


async def test_acceptance_check_6_fourth_active_job_is_rejected(client):
    for _ in range(3):
        await submit_gen_job(client)

    response = await post_gen_job(client)

    assert response.status_code == 409
    assert response.json() == {"code": "active_job_limit", "message": "Wait for a job to finish"}


async def test_active_job_limit_is_per_user(client, other_client):
    for _ in range(3):
        await submit_gen_job(other_client)

    assert (await post_gen_job(client)).status_code == 201


async def test_ten_simultaneous_requests_start_three_jobs(client):
    responses = await asyncio.gather(*(post_gen_job(client) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 7


async def test_repeated_client_request_id_returns_first_job(client):
    client_request_id = str(uuid4())
    job_id = await submit_gen_job(client, clientRequestId=client_request_id)

    assert await submit_gen_job(client, clientRequestId=client_request_id) == job_id


async def test_simultaneous_duplicates_are_charged_once(client):
    client_request_id = str(uuid4())

    await asyncio.gather(*(submit_gen_job(client, clientRequestId=client_request_id) for _ in range(5)))

    assert await get_remaining_count(client) == 19


@pytest.mark.parametrize(
    "overrides",
    [
        {"prompt": "   "},
        {"prompt": "a" * 501},
        {"style": "oil"},
        {"resultCount": 3},
        {"kind": "video", "resultCount": 2},
        {"confirmedCreditCost": -1},
    ],
)
async def test_invalid_request_is_rejected(client, overrides):
    response = await post_gen_job(client, **overrides)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("verdict", "expected_code"), [(SafetyVerdict.UNSAFE, "ai_refused"), (SafetyVerdict.SELF_HARM, "self_harm_support")]
)
async def test_flagged_prompt_creates_no_job(client, integrations, verdict, expected_code):
    integrations.text_safety_filter.flag_substring("flagged", verdict)

    response = await post_gen_job(client, prompt="A flagged scene")

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert (await client.get("/gen")).json()["items"] == []


async def test_unsafe_oc_appearance_is_refused(client, session, integrations, user):
    oc = await create_oc(session, user, appearance="A flagged outfit")
    integrations.text_safety_filter.flag_substring("flagged")

    response = await post_gen_job(client, ocId=str(oc.id))

    assert (response.status_code, response.json()["code"]) == (422, "ai_refused")


async def test_unsafe_reference_image_is_blocked(client, session, integrations, user):
    reference = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, reference_media_ids=[reference.id])
    integrations.image_safety_filter.verdict = SafetyVerdict.UNSAFE

    response = await post_gen_job(client, ocId=str(oc.id))

    assert (response.status_code, response.json()["code"]) == (422, "content_blocked")


async def test_oc_of_another_user_is_not_found(client, session, other_user):
    oc = await create_oc(session, other_user, visibility="public")

    assert (await post_gen_job(client, ocId=str(oc.id))).status_code == 404
