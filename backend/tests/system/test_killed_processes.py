import pytest

from tests.system.model_server import FULL_TEXT
from tests.system.polling import poll_until

pytestmark = pytest.mark.xdist_group("system")


async def test_job_of_killed_worker_succeeds_and_is_charged_once(deployment, device, blocked_job_id):
    await deployment.worker.stop()
    deployment.model_server.is_responsive.set()
    await deployment.start_stopped_processes()

    job = await device.wait_for_finished_job(blocked_job_id)

    assert (job["status"], len(job["results"])) == ("succeeded", 1)
    assert await device.list_credit_amounts() == [20, -1]


async def test_message_resent_after_api_is_killed_mid_reply_is_stored_once(deployment, second_device, blocked_reply):
    await deployment.first_api.stop()
    deployment.model_server.is_responsive.set()

    # The response is 409 until the conversation lock of the killed process expires.
    await poll_until(
        lambda: second_device.http.post(blocked_reply.path, json=blocked_reply.request),
        lambda response: response.status_code != 409,
    )

    assert await second_device.list_message_bodies(blocked_reply.path) == ["Hello", FULL_TEXT]
