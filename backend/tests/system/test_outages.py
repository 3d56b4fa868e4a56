"""Outages of PostgreSQL and Redis. The API processes and beat recover without a restart."""

import pytest
import socketio

from tests.factories.fanfics import build_document, build_save_request
from tests.gen_job_requests import submit_gen_job
from tests.polling import wait_until
from tests.system.device import build_message_request
from tests.system.model_server import FULL_TEXT
from tests.system.polling import TIMEOUT_SECONDS

pytestmark = pytest.mark.xdist_group("system")


@pytest.fixture(params=["postgresql", "redis"])
def interrupt_service(request, deployment):
    return {"postgresql": deployment.interrupt_postgresql, "redis": deployment.interrupt_redis}[request.param]


async def test_health_is_503_only_during_outage(device, interrupt_service):
    async with interrupt_service():
        outage_response = await device.http.get("/health")
    recovery_response = await device.http.get("/health")

    assert (outage_response.status_code, recovery_response.status_code) == (503, 200)


async def test_message_resent_after_outage_mid_reply_is_stored_once(
    deployment, device, blocked_reply, interrupt_service
):
    async with interrupt_service():
        deployment.model_server.is_responsive.set()
        await blocked_reply.response_task

    await device.post_json(blocked_reply.path, blocked_reply.request)

    assert await device.list_message_bodies(blocked_reply.path) == ["Hello", FULL_TEXT]


async def test_party_messages_resent_after_outage_are_stored_once(device, guest_device, interrupt_service):
    room_id = await device.create_room(guest_device)
    acknowledged_request = build_message_request("Before", roomId=room_id)
    refused_request = build_message_request("During", roomId=room_id)
    await device.emit_event("message", acknowledged_request)
    async with interrupt_service():
        refusal = await device.emit_event("message", refused_request)

    await device.connect_socket()
    await device.emit_event("message", refused_request)
    await device.emit_event("message", acknowledged_request)

    assert refusal["error"]["status"] == 503
    assert await guest_device.list_message_bodies(f"/rooms/{room_id}/messages") == ["Before", "During"]


async def test_draft_saved_again_after_postgresql_outage_has_one_new_version(deployment, device):
    fanfic = await device.post_json("/fanfic", {"title": "Encore"})
    path = f"/fanfic/{fanfic['id']}"
    request = build_save_request("She came back.")
    async with deployment.interrupt_postgresql():
        await device.http.put(path, json=request)

    await device.http.put(path, json=request)

    saved_fanfic = await device.get_json(path)
    assert (saved_fanfic["version"], saved_fanfic["bodyJson"]) == (2, build_document("She came back."))


async def test_handshake_during_postgresql_outage_is_refused_as_unavailable(deployment, device):
    async with deployment.interrupt_postgresql():
        with pytest.raises(socketio.exceptions.ConnectionError):
            await device.connect_socket()

    assert device.socket.connect_errors == [{"message": "service_unavailable"}]


async def test_socket_is_disconnected_after_redis_outage(deployment, device):
    """The app then reconnects, and fetches the data of the events that it missed."""
    reasons = []
    device.socket.on("disconnect", reasons.append)

    await deployment.simulate_redis_restart()

    await wait_until(lambda: reasons, TIMEOUT_SECONDS)
    assert reasons == ["server disconnect"]


async def test_job_aborted_by_postgresql_outage_succeeds_and_is_charged_once(deployment, device, blocked_job_id):
    async with deployment.interrupt_postgresql():
        # The worker aborts its request when it fails to renew the lease.
        await wait_until(lambda: deployment.model_server.open_image_request_count == 0, TIMEOUT_SECONDS)
    deployment.model_server.is_responsive.set()

    job = await device.wait_for_finished_job(blocked_job_id)

    assert (job["status"], len(job["results"])) == ("succeeded", 1)
    assert await device.list_credit_amounts() == [20, -1]


async def test_running_job_succeeds_during_redis_outage(deployment, device, blocked_job_id):
    async with deployment.interrupt_redis():
        deployment.model_server.is_responsive.set()
        job = await device.wait_for_finished_job(blocked_job_id)

    assert job["status"] == "succeeded"


async def test_worker_runs_new_job_after_redis_outage(deployment, device):
    await deployment.simulate_redis_restart()
    await device.connect_socket()

    job_id = await submit_gen_job(device.http)

    assert (await device.wait_for_event("job_update", status="succeeded"))["id"] == str(job_id)


async def test_job_lost_from_redis_queue_succeeds_and_is_charged_once(deployment, paying_device):
    await deployment.worker.stop()
    job_id = await submit_gen_job(paying_device.http, confirmedCreditCost=1)
    await deployment.simulate_redis_restart()
    await deployment.start_stopped_processes()

    job = await paying_device.wait_for_finished_job(job_id)

    assert (job["status"], len(job["results"])) == ("succeeded", 1)
    assert await paying_device.list_credit_amounts() == [20, -1]
