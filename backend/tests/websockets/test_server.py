from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import socketio

from app.schemas.text_streams import TextProgressEvent
from tests.factories.users import build_access_token, create_user
from tests.polling import wait_until


async def publish_text(integrations, user_ids, text):
    payload = TextProgressEvent(client_request_id=uuid4(), text=text)
    await integrations.event_publisher.publish_event(user_ids, "text_progress", payload)


async def test_socket_without_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket()


async def test_socket_with_expired_token_is_refused(connect_socket, integrations, user):
    token = build_access_token(integrations, user, lifetime=timedelta(seconds=-1))

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(auth={"token": token})


async def test_socket_of_suspended_user_is_refused(connect_socket, session):
    suspended_user = await create_user(session, suspended_at=datetime.now(UTC))

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(suspended_user)


async def test_socket_is_disconnected_when_its_token_expires(connect_socket, integrations, user):
    integrations.clock.advance_time(timedelta(hours=1, seconds=-2))

    socket = await connect_socket(auth={"token": build_access_token(integrations, user, lifetime=timedelta(hours=1))})
    await wait_until(lambda: not socket.connected)

    assert not socket.connected


async def test_client_event_named_disconnect_does_not_cancel_the_expiry(connect_socket, integrations, user):
    integrations.clock.advance_time(timedelta(hours=1, seconds=-2))
    socket = await connect_socket(user)

    await socket.emit("disconnect", "client disconnect")

    await wait_until(lambda: not socket.connected)
    assert not socket.connected


async def test_event_reaches_only_its_recipient(connect_socket, integrations, user, other_user):
    socket = await connect_socket(user)

    await publish_text(integrations, [other_user.id], "private")
    await publish_text(integrations, [user.id], "expected")

    assert [payload["text"] for payload in await socket.wait_for_payloads("text_progress")] == ["expected"]


async def test_event_without_recipients_reaches_nobody(connect_socket, integrations, user):
    socket = await connect_socket(user)

    await publish_text(integrations, [], "unaddressed")
    await publish_text(integrations, [user.id], "expected")

    assert [payload["text"] for payload in await socket.wait_for_payloads("text_progress")] == ["expected"]
