"""Events are delivered in order, so a test proves that one was not delivered by receiving a later one first."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from app.integrations.safety_filter import SafetyVerdict
from app.services.party.party_rate_limits import enforce_event_limit
from tests.factories.party import create_room
from tests.factories.users import create_block
from tests.websockets.party_events import emit_room_event, list_stored_messages, receive_bodies, send_message


@pytest.fixture
async def room(session, user, other_user):
    return await create_room(session, user, [other_user])


@pytest.fixture
async def socket(connect_socket, user):
    return await connect_socket(user)


@pytest.fixture
async def other_socket(connect_socket, other_user):
    return await connect_socket(other_user)


async def test_member_receives_the_acknowledged_message(room, socket, other_socket):
    acknowledgement = await send_message(socket, room)

    assert await other_socket.wait_for_payloads("message") == [acknowledgement["data"]]


async def test_resend_after_a_lost_acknowledgement_stores_one_message(client, room, socket):
    client_request_id = str(uuid4())

    first_acknowledgement = await send_message(socket, room, clientRequestId=client_request_id)
    second_acknowledgement = await send_message(socket, room, clientRequestId=client_request_id)

    assert second_acknowledgement == first_acknowledgement
    assert await list_stored_messages(client, room) == [first_acknowledgement["data"]]


async def test_simultaneous_resends_store_one_message(client, room, socket):
    client_request_id = str(uuid4())

    await asyncio.gather(*(send_message(socket, room, clientRequestId=client_request_id) for _ in range(5)))

    assert len(await list_stored_messages(client, room)) == 1


async def test_simultaneous_messages_get_consecutive_sequence_numbers(client, room, socket, other_socket):
    await asyncio.gather(*(send_message(sender, room) for sender in [socket, other_socket] * 5))

    assert [message["sequenceNumber"] for message in await list_stored_messages(client, room)] == list(range(10, 0, -1))


async def test_history_keeps_the_sequence_order_when_the_clock_moves_back(client, integrations, room, socket):
    await send_message(socket, room, "First")
    integrations.clock.advance_time(timedelta(seconds=-30))

    await send_message(socket, room, "Second")

    assert [message["body"] for message in await list_stored_messages(client, room)] == ["Second", "First"]


async def test_100_messages_missed_while_disconnected_arrive_once_in_order(other_client, room, socket, other_socket):
    await send_message(socket, room)
    [last_received_message] = await other_socket.wait_for_payloads("message")
    await other_socket.disconnect()
    expected_bodies = [str(index) for index in range(100)]
    for body in expected_bodies:
        await send_message(socket, room, body)

    bodies = []
    cursor = last_received_message["id"]
    while cursor:
        page = (await other_client.get(f"/rooms/{room.id}/messages/after/{cursor}")).json()
        bodies += [message["body"] for message in page["items"]]
        cursor = page["nextCursor"]

    assert bodies == expected_bodies


@pytest.mark.parametrize(
    "body", [" ", "x" * 2_001, "\x00", "\ud800"], ids=["blank", "too long", "NUL", "lone surrogate"]
)
async def test_invalid_body_is_acknowledged_with_validation_failed(room, socket, body):
    error = (await send_message(socket, room, body))["error"]

    assert (error["status"], error["code"]) == (422, "validation_failed")


@pytest.mark.parametrize("event_name", ["join_room", "message", "typing", "read"])
async def test_event_without_payload_is_acknowledged_with_validation_failed(socket, event_name):
    acknowledgement = await socket.call(event_name)

    assert acknowledgement["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("event_name", ["join_room", "message", "typing", "read"])
async def test_event_of_a_non_member_is_acknowledged_with_not_found(session, user, other_socket, event_name):
    room = await create_room(session, user)

    acknowledgement = await emit_room_event(other_socket, event_name, room, clientRequestId=str(uuid4()), body="Hi")

    assert acknowledgement["error"]["code"] == "not_found"


@pytest.mark.parametrize("event_name", ["message", "typing", "read"])
async def test_events_are_rate_limited(integrations, user, room, socket, event_name):
    for _ in range(integrations.settings.party_events_per_minute):
        await enforce_event_limit(integrations, user, event_name)

    acknowledgement = await emit_room_event(socket, event_name, room, clientRequestId=str(uuid4()), body="Hi")

    assert acknowledgement["error"]["code"] == "rate_limited"


async def test_message_is_blocked_by_the_safety_filter(client, integrations, room, socket):
    integrations.text_safety_filter.flag_substring("flagged")

    acknowledgement = await send_message(socket, room, "flagged")

    assert acknowledgement["error"]["code"] == "content_blocked"
    assert await list_stored_messages(client, room) == []


async def test_self_harm_in_a_message_is_acknowledged_with_support(client, integrations, room, socket):
    integrations.text_safety_filter.flag_substring("flagged", SafetyVerdict.SELF_HARM)

    acknowledgement = await send_message(socket, room, "flagged")

    assert acknowledgement["error"]["code"] == "self_harm_support"
    assert await list_stored_messages(client, room) == []


async def test_non_member_receives_neither_messages_nor_typing(session, user, room, socket, other_socket):
    unshared_room = await create_room(session, user)

    await emit_room_event(socket, "typing", unshared_room)
    await send_message(socket, unshared_room)
    acknowledgement = await send_message(socket, room)
    await other_socket.wait_for_payloads("message")

    assert other_socket.events == [("message", acknowledgement["data"])]


async def test_blocked_member_receives_neither_messages_nor_typing(
    session, user, other_user, room, socket, other_socket
):
    await create_block(session, other_user, user)

    await emit_room_event(other_socket, "typing", room)
    await send_message(other_socket, room)
    acknowledgement = await send_message(socket, room)
    await socket.wait_for_payloads("message")

    assert socket.events == [("message", acknowledgement["data"])]


async def test_removed_member_stops_receiving_messages(client, session, user, other_user, room, socket, other_socket):
    other_room = await create_room(session, user, [other_user])
    await emit_room_event(other_socket, "join_room", room)

    await client.delete(f"/rooms/{room.id}/members/{other_user.id}")
    await send_message(socket, room, "After the removal")
    await send_message(socket, other_room, "Expected")

    assert await receive_bodies(other_socket) == ["Expected"]


async def test_typing_names_the_sender(user, room, socket, other_socket):
    await emit_room_event(socket, "typing", room)

    assert await other_socket.wait_for_payloads("typing") == [
        {"roomId": str(room.id), "userId": str(user.id), "displayName": "Sam"}
    ]


async def test_typing_is_not_sent_to_its_sender(integrations, user, room, socket):
    await emit_room_event(socket, "typing", room)

    assert integrations.event_publisher.get_payloads(user, "typing") == []


@pytest.mark.parametrize("event_name", ["join_room", "read"])
async def test_event_clears_the_unread_count(client, room, socket, other_socket, event_name):
    await send_message(other_socket, room)

    await emit_room_event(socket, event_name, room)

    assert (await client.get("/rooms/unread-counts")).json() == {"countsByRoomId": {}}


async def test_read_reaches_the_other_devices_of_the_user(connect_socket, user, room, socket):
    second_device_socket = await connect_socket(user)

    acknowledgement = await emit_room_event(socket, "read", room)

    assert await second_device_socket.wait_for_payloads("read") == [acknowledgement["data"]]
