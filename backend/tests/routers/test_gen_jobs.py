import pytest

from app.models.gen_jobs import GenJobSource, GenJobStatus
from tests.factories.gen_jobs import create_gen_job
from tests.factories.media import create_image_media
from tests.factories.notifications import send_notification
from tests.factories.ocs import create_oc
from tests.gen_job_requests import get_gen_job


@pytest.fixture
async def result(session, integrations, user):
    return await create_image_media(session, integrations, user, is_ai_generated=True)


async def list_job_ids(client, **params):
    return [job["id"] for job in (await client.get("/gen", params=params)).json()["items"]]


async def test_list_holds_own_jobs_newest_first(client, session, user, other_user):
    older_job = await create_gen_job(session, user)
    newer_job = await create_gen_job(session, user)
    await create_gen_job(session, other_user)

    assert await list_job_ids(client) == [str(newer_job.id), str(older_job.id)]


async def test_list_continues_at_next_cursor(client, session, user):
    jobs = [await create_gen_job(session, user) for _ in range(21)]
    next_cursor = (await client.get("/gen")).json()["nextCursor"]

    assert await list_job_ids(client, cursor=next_cursor) == [str(jobs[0].id)]


async def test_list_filters_by_oc_and_source(client, session, user):
    oc = await create_oc(session, user)
    other_oc = await create_oc(session, user, name="Juno")
    chat_job = await create_gen_job(session, user, oc_id=oc.id, source=GenJobSource.CHAT)
    await create_gen_job(session, user, oc_id=oc.id)
    await create_gen_job(session, user, oc_id=other_oc.id, source=GenJobSource.CHAT)

    assert await list_job_ids(client, ocId=str(oc.id), source="chat") == [str(chat_job.id)]


async def test_clearing_chat_removes_job_from_conversation_only(client, session, user):
    oc = await create_oc(session, user)
    job = await create_gen_job(session, user, oc_id=oc.id, source=GenJobSource.CHAT)

    await client.delete(f"/oc/{oc.id}/messages")

    assert await list_job_ids(client, ocId=str(oc.id), source="chat") == []
    assert await list_job_ids(client) == [str(job.id)]


async def test_list_executes_three_statements(client, session, user, result, sql_statements):
    for _ in range(5):
        oc = await create_oc(session, user, main_media_id=result.id)
        await create_gen_job(session, user, results=[result], oc_id=oc.id)
    sql_statements.clear()

    await client.get("/gen")

    assert len(sql_statements) == 3


async def test_hidden_result_is_omitted(client, session, integrations, user, result):
    result.hidden_at = integrations.clock.get_time()
    job = await create_gen_job(session, user, results=[result])

    assert (await get_gen_job(client, job.id))["results"] == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/cancel")])
async def test_job_of_another_user_is_not_found(other_client, session, user, method, suffix):
    job = await create_gen_job(session, user)

    assert (await other_client.request(method, f"/gen/{job.id}{suffix}")).status_code == 404


async def test_oc_filter_of_another_user_is_not_found(other_client, session, user):
    oc = await create_oc(session, user)

    assert (await other_client.get("/gen", params={"ocId": str(oc.id)})).status_code == 404


async def test_result_of_another_user_cannot_become_oc_image(other_client, session, other_user, result):
    oc = await create_oc(session, other_user)

    response = await other_client.patch(f"/oc/{oc.id}", json={"mainMediaId": str(result.id)})

    assert (response.status_code, response.json()["message"]) == (404, f"Media {result.id} was not found")


async def test_cancel_fails_queued_job(client, session, user):
    job = await create_gen_job(session, user)

    response = await client.post(f"/gen/{job.id}/cancel")

    assert (response.json()["status"], response.json()["error"]) == ("failed", "cancelled")


async def test_running_job_cannot_be_cancelled(client, session, user):
    job = await create_gen_job(session, user, status=GenJobStatus.RUNNING)

    response = await client.post(f"/gen/{job.id}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "job_status_conflict")


async def test_active_job_cannot_be_deleted(client, session, user):
    job = await create_gen_job(session, user)

    response = await client.delete(f"/gen/{job.id}")

    assert (response.status_code, response.json()["code"]) == (409, "job_status_conflict")


async def test_delete_removes_job_and_unused_result(client, session, user, result):
    job = await create_gen_job(session, user, results=[result])

    await client.delete(f"/gen/{job.id}")

    await session.refresh(result)
    assert await list_job_ids(client) == []
    assert result.deleted_at is not None


async def test_delete_removes_only_notification_of_job(client, session, integrations, user, result):
    job = await create_gen_job(session, user, results=[result])
    await send_notification(session, integrations, user, target_id=job.id)
    other_notification = await send_notification(session, integrations, user)

    await client.delete(f"/gen/{job.id}")

    notifications = (await client.get("/notifications")).json()["items"]
    assert [notification["id"] for notification in notifications] == [str(other_notification.id)]


async def test_delete_keeps_result_that_is_oc_image(client, session, user, result):
    job = await create_gen_job(session, user, results=[result])
    await create_oc(session, user, main_media_id=result.id)

    await client.delete(f"/gen/{job.id}")

    await session.refresh(result)
    assert result.deleted_at is None
