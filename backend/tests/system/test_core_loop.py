from uuid import uuid4

import pytest

from tests.gen_job_requests import submit_gen_job
from tests.system.model_server import FIRST_SENTENCE, FULL_TEXT

pytestmark = pytest.mark.xdist_group("system")


async def test_mailed_code_signs_in_its_recipient(deployment, device):
    user = await device.get_json("/me")

    assert user["authSubject"] == deployment.emails[-1]["To"]


async def test_reply_is_streamed_and_stored(deployment, device, blocked_reply):
    deployment.model_server.is_responsive.set()
    await blocked_reply.response_task
    await device.wait_for_event("text_progress", text=FULL_TEXT)

    assert [event["text"] for event in device.socket.get_payloads("text_progress")] == [FIRST_SENTENCE, FULL_TEXT]
    assert await device.list_message_bodies(blocked_reply.path) == ["Hello", FULL_TEXT]


@pytest.mark.parametrize("kind", ["image", "video"])
async def test_job_produces_downloadable_result(device, kind):
    oc = await device.post_json("/oc", {"name": "Mira", "appearance": "Silver hair"})

    job = await device.wait_for_finished_job(await submit_gen_job(device.http, kind=kind, ocId=oc["id"]))

    [result] = job["results"]
    download = await device.http.get(result["url"])
    assert download.headers["Content-Type"].startswith(f"{kind}/")


async def test_continuation_returns_model_text(device):
    fanfic = await device.post_json("/fanfic", {"title": "Encore"})
    request = {"clientRequestId": str(uuid4()), "precedingText": "The last song ended."}

    continuation = await device.post_json(f"/fanfic/{fanfic['id']}/continue", request)

    assert continuation["text"].strip() == FULL_TEXT
