from datetime import timedelta
from uuid import uuid4

import pytest

from app.models.gen_jobs import GenJobStatus
from app.schemas.text_streams import TextProgressEvent
from app.services.accounts.account_deletion import DELETION_GRACE_PERIOD
from tests.factories.gen_jobs import create_gen_job
from tests.factories.party import create_room
from tests.factories.users import create_user
from tests.polling import wait_until


@pytest.fixture
async def pending_client(client, create_client, session, user):
    """A client that signed in as user after user requested deletion."""
    await client.post("/me/deletion")
    await session.refresh(user)
    return create_client(user)


async def test_request_revokes_every_token(client, create_client, user):
    second_device_client = create_client(user)

    await client.post("/me/deletion")

    assert (await second_device_client.get("/me")).status_code == 401


async def test_request_disconnects_every_socket(client, connect_socket, user):
    sockets = [await connect_socket(user), await connect_socket(user)]

    await client.post("/me/deletion")

    await wait_until(lambda: not any(socket.connected for socket in sockets))
    assert [socket.connected for socket in sockets] == [False, False]


async def test_request_keeps_the_sockets_of_other_users(client, connect_socket, integrations, other_user):
    socket = await connect_socket(other_user)

    await client.post("/me/deletion")

    event = TextProgressEvent(client_request_id=uuid4(), text="Hello")
    await integrations.event_publisher.publish_event([other_user.id], "text_progress", event)
    assert len(await socket.wait_for_payloads("text_progress")) == 1


@pytest.mark.parametrize("status", [GenJobStatus.QUEUED, GenJobStatus.RUNNING])
async def test_request_ends_active_jobs(client, session, user, status):
    job = await create_gen_job(session, user, status=status)

    await client.post("/me/deletion")

    await session.refresh(job)
    assert job.status is GenJobStatus.FAILED


async def test_request_transfers_hosted_rooms(client, other_client, session, user, other_user):
    room = await create_room(session, user, [other_user])

    await client.post("/me/deletion")

    assert (await other_client.get(f"/rooms/{room.id}")).json()["hostId"] == str(other_user.id)


async def test_pending_account_reads_its_request_time(pending_client):
    assert (await pending_client.get("/me")).json()["deletionRequestedAt"] is not None


async def test_pending_account_is_refused_by_other_routes(pending_client):
    response = await pending_client.get("/notifications")

    assert (response.status_code, response.json()["code"]) == (403, "deletion_pending")


async def test_repeated_request_keeps_the_first_time(pending_client, integrations):
    expected_time = (await pending_client.get("/me")).json()["deletionRequestedAt"]
    integrations.clock.advance_time(timedelta(days=1))

    response = await pending_client.post("/me/deletion")

    assert response.json()["deletionRequestedAt"] == expected_time


async def test_cancellation_restores_access(pending_client):
    await pending_client.delete("/me/deletion")

    assert (await pending_client.get("/notifications")).status_code == 200


async def test_cancellation_does_not_restore_revoked_tokens(client, pending_client):
    await pending_client.delete("/me/deletion")

    assert (await client.get("/me")).status_code == 401


async def test_cancellation_is_refused_after_the_grace_period(pending_client, integrations):
    integrations.clock.advance_time(DELETION_GRACE_PERIOD)

    assert (await pending_client.delete("/me/deletion")).status_code == 409


async def test_suspended_account_can_request_deletion(create_client, session, integrations):
    suspended_user = await create_user(session, suspended_at=integrations.clock.get_time())

    assert (await create_client(suspended_user).post("/me/deletion")).status_code == 200
