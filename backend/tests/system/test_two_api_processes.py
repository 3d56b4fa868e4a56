import pytest

from tests.gen_job_requests import submit_gen_job
from tests.system.device import build_message_request
from tests.system.model_server import FIRST_SENTENCE, FULL_TEXT

pytestmark = pytest.mark.xdist_group("system")


async def test_reply_progress_reaches_other_process(device, second_device):
    request = build_message_request("Hello")

    await device.post_json(await device.create_chat(), request)

    event = await second_device.wait_for_event("text_progress", text=FULL_TEXT)
    assert event["clientRequestId"] == request["clientRequestId"]


async def test_open_reply_locks_chat_in_other_process(second_device, blocked_reply):
    response = await second_device.http.post(blocked_reply.path, json=build_message_request("Are you there?"))

    assert (response.status_code, response.json()["code"]) == (409, "request_in_progress")


async def test_stop_ends_reply_in_other_process(second_device, blocked_reply):
    await second_device.http.post(f"/text-streams/{blocked_reply.request['clientRequestId']}/stop")

    response = await blocked_reply.response_task
    assert response.json()["reply"]["body"] == FIRST_SENTENCE


async def test_party_message_reaches_member_in_other_process(device, guest_device):
    room_id = await device.create_room(guest_device)

    acknowledgement = await device.emit_event("message", build_message_request("Welcome aboard", roomId=room_id))

    assert await guest_device.wait_for_event("message") == acknowledgement["data"]


async def test_job_update_from_worker_reaches_both_processes(device, second_device):
    job_id = await submit_gen_job(device.http)

    first_event = await device.wait_for_event("job_update", status="succeeded")
    second_event = await second_device.wait_for_event("job_update", status="succeeded")
    assert first_event["id"] == second_event["id"] == str(job_id)
