import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from app.models.gen_jobs import GenJob
from app.models.media import Media
from app.services.generation.gen_job_runner import MAX_ATTEMPT_COUNT, recover_gen_jobs
from app.services.generation.gen_job_transitions import cancel_active_gen_jobs, get_lease_duration
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.gen_job_requests import get_gen_job, get_remaining_count, post_gen_job, run_on_worker, submit_gen_job
from tests.polling import wait_until


@pytest.fixture
def start_blocked_worker(session_factory, integrations):
    """Starts a worker, and returns its task once it is waiting for the image model."""

    async def start_blocked_worker(job_id):
        integrations.image_model.is_responsive.clear()
        call_count = len(integrations.image_model.model_inputs)
        worker = asyncio.create_task(run_on_worker(session_factory, integrations, job_id))
        await wait_until(lambda: len(integrations.image_model.model_inputs) > call_count)
        return worker

    return start_blocked_worker


@pytest.fixture
def recover_after_lease_expiry(session_factory, integrations):
    async def recover_after_lease_expiry():
        integrations.clock.advance_time(get_lease_duration(integrations))
        async with session_factory() as session:
            await recover_gen_jobs(session, integrations)

    return recover_after_lease_expiry


@pytest.fixture
def kill_worker_and_recover(integrations, start_blocked_worker, recover_after_lease_expiry):
    async def kill_worker_and_recover(job_id):
        worker = await start_blocked_worker(job_id)
        worker.cancel()
        await asyncio.wait([worker])
        integrations.image_model.is_responsive.set()
        await recover_after_lease_expiry()

    return kill_worker_and_recover


async def test_owner_socket_receives_each_status(client, session_factory, integrations, user, connect_socket):
    socket = await connect_socket(user)

    await run_on_worker(session_factory, integrations, await submit_gen_job(client))

    payloads = await socket.wait_for_payloads("job_update", count=3)
    assert [(job["status"], job["version"]) for job in payloads] == [("queued", 1), ("running", 2), ("succeeded", 3)]


@pytest.mark.parametrize(("outputs", "expected_kind"), [([], "gen_job_succeeded"), ([b"invalid"], "gen_job_failed")])
async def test_finished_job_notifies_owner(client, session_factory, integrations, user, outputs, expected_kind):
    integrations.image_model.scripted_outputs.extend(outputs)
    job_id = await submit_gen_job(client)

    await run_on_worker(session_factory, integrations, job_id)

    [event] = integrations.event_publisher.get_payloads(user, "notify")
    assert (event.notification.kind, event.notification.target_id) == (expected_kind, job_id)


async def test_task_delivered_twice_runs_once(client, session_factory, integrations):
    job_id = await submit_gen_job(client)

    await asyncio.gather(*(run_on_worker(session_factory, integrations, job_id) for _ in range(2)))

    assert len(integrations.image_model.model_inputs) == 1


async def test_cancelled_job_never_reaches_model(client, session_factory, integrations):
    job_id = await submit_gen_job(client)
    await client.post(f"/gen/{job_id}/cancel")

    await run_on_worker(session_factory, integrations, job_id)

    assert integrations.image_model.model_inputs == []


async def test_unclaimed_job_is_enqueued_again(client, integrations, recover_after_lease_expiry):
    job_id = await submit_gen_job(client)

    await recover_after_lease_expiry()

    assert integrations.job_queue.job_ids == [job_id, job_id]


async def test_recovery_ignores_unexpired_lease(client, session, integrations):
    job_id = await submit_gen_job(client)

    await recover_gen_jobs(session, integrations)

    assert integrations.job_queue.job_ids == [job_id]


async def test_job_of_dead_worker_succeeds_on_another(client, session_factory, integrations, kill_worker_and_recover):
    job_id = await submit_gen_job(client)
    await kill_worker_and_recover(job_id)

    await run_on_worker(session_factory, integrations, job_id)

    assert (await get_gen_job(client, job_id))["status"] == "succeeded"


async def test_job_fails_with_refund_at_attempt_limit(client, kill_worker_and_recover):
    job_id = await submit_gen_job(client)

    for _ in range(MAX_ATTEMPT_COUNT):
        await kill_worker_and_recover(job_id)

    assert (await get_gen_job(client, job_id))["error"] == "worker_lost"
    assert await get_remaining_count(client) == 20


async def test_job_at_attempt_limit_stops_counting_as_active(client, kill_worker_and_recover):
    [job_id, *_] = [await submit_gen_job(client) for _ in range(3)]

    for _ in range(MAX_ATTEMPT_COUNT):
        await kill_worker_and_recover(job_id)

    assert (await post_gen_job(client)).status_code == 201


async def test_worker_renews_lease_while_model_runs(client, session, integrations, start_blocked_worker):
    integrations.settings.gen_job_lease_seconds = 0.03
    job_id = await submit_gen_job(client)
    worker = await start_blocked_worker(job_id)
    job = await session.get(GenJob, job_id)

    integrations.clock.advance_time(timedelta(hours=1))
    advanced_time = integrations.clock.get_time()
    async with asyncio.timeout(10):
        while job.lease_expires_at < advanced_time:
            await session.refresh(job)
    integrations.image_model.is_responsive.set()
    await worker

    assert (await get_gen_job(client, job_id))["status"] == "succeeded"


async def test_superseded_attempt_stores_nothing(
    client, session, integrations, start_blocked_worker, recover_after_lease_expiry
):
    job_id = await submit_gen_job(client)
    superseded_worker = await start_blocked_worker(job_id)
    await recover_after_lease_expiry()
    current_worker = await start_blocked_worker(job_id)

    integrations.image_model.is_responsive.set()
    await asyncio.gather(superseded_worker, current_worker)

    stored_media_ids = [str(media_id) for media_id in await session.scalars(select(Media.id))]
    assert stored_media_ids == (await get_gen_job(client, job_id))["resultMediaIds"]


async def test_worker_aborts_model_call_of_cancelled_job(client, session, integrations, user, start_blocked_worker):
    integrations.settings.gen_job_lease_seconds = 0.03
    job_id = await submit_gen_job(client)
    worker = await start_blocked_worker(job_id)

    await cancel_active_gen_jobs(session, integrations, user.id)
    await session.commit()
    await wait_until(worker.done)

    assert (await get_gen_job(client, job_id))["error"] == "cancelled"


async def test_running_job_succeeds_after_oc_is_deleted(client, session, integrations, user, start_blocked_worker):
    oc = await create_oc(session, user)
    job_id = await submit_gen_job(client, ocId=str(oc.id))
    worker = await start_blocked_worker(job_id)

    (await client.delete(f"/oc/{oc.id}")).raise_for_status()
    integrations.image_model.is_responsive.set()
    await worker

    final_update = integrations.event_publisher.get_payloads(user, "job_update")[-1]
    assert (final_update.status, final_update.oc) == ("succeeded", None)


async def test_queued_job_keeps_appearance_after_oc_is_deleted(client, session, session_factory, integrations, user):
    reference = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, appearance="Silver hair", reference_media_ids=[reference.id])
    job_id = await submit_gen_job(client, ocId=str(oc.id))

    (await client.delete(f"/oc/{oc.id}")).raise_for_status()
    await run_on_worker(session_factory, integrations, job_id)

    [model_input] = integrations.image_model.model_inputs
    assert (model_input.oc_appearance, model_input.reference_images) == ("Silver hair", [])
