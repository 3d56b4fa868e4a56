import re

import pytest

from tests.gen_job_requests import submit_gen_job
from tests.system.device import build_message_request, get_sign_in_code
from tests.system.model_server import FIRST_SENTENCE

pytestmark = pytest.mark.xdist_group("system")

PRIVATE_TEXT = "I never told anyone about the audition"


async def test_logs_omit_sign_in_code_and_access_token(deployment, device):
    await device.get_json("/me")

    logs = deployment.read_logs()

    assert not re.search(rf"\b{get_sign_in_code(deployment.emails[-1])}\b", logs)
    assert device.account["accessToken"] not in logs


async def test_logs_omit_text_of_successful_requests(deployment, device, guest_device):
    room_id = await device.create_room(guest_device)
    await device.emit_event("message", build_message_request(PRIVATE_TEXT, roomId=room_id))
    await device.post_json(await device.create_chat(), build_message_request(PRIVATE_TEXT))
    await device.wait_for_finished_job(await submit_gen_job(device.http, prompt=PRIVATE_TEXT))

    logs = deployment.read_logs()

    assert PRIVATE_TEXT not in logs
    assert FIRST_SENTENCE not in logs


async def test_logs_omit_text_that_failing_model_server_quotes(deployment, device):
    deployment.model_server.is_failing = True
    await device.http.post(await device.create_chat(), json=build_message_request(PRIVATE_TEXT))
    await device.wait_for_finished_job(await submit_gen_job(device.http, prompt=PRIVATE_TEXT))

    logs = deployment.read_logs()

    assert "Model text_model failed: HTTP status 500" in logs
    assert "Model image_model failed: HTTP status 500" in logs
    assert PRIVATE_TEXT not in logs
