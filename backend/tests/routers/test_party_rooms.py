from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.factories.party import create_party_message, create_room
from tests.factories.users import create_block, create_user


async def list_room_names(client, path):
    return [room["name"] for room in (await client.get(path)).json()["items"]]


async def test_create_room_makes_the_creator_its_host_and_only_member(client, user):
    response = await client.post("/rooms", json={"name": " Encore ", "topic": "Tea", "isPublic": True, "memberCap": 2})

    assert response.status_code == 201
    assert response.json() | {"id": None} == {
        "id": None,
        "hostId": str(user.id),
        "name": "Encore",
        "topic": "Tea",
        "cover": "stage",
        "isPublic": True,
        "memberCap": 2,
        "memberCount": 1,
        "allowsPersonas": True,
    }


async def test_create_room_returns_the_first_room_for_a_repeated_request_id(client):
    request = {"clientRequestId": str(uuid4()), "name": "Encore"}
    first_response = await client.post("/rooms", json=request)

    second_response = await client.post("/rooms", json=request)

    assert second_response.json() == first_response.json()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", " "), ("name", "\u200b"), ("name", "x" * 51), ("topic", "x" * 301), ("memberCap", 1), ("memberCap", 51)],
)
async def test_create_room_names_the_invalid_field(client, field_name, value):
    response = await client.post("/rooms", json={"name": "Encore", field_name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(field_name)


async def test_create_room_is_blocked_by_the_safety_filter(client, integrations):
    integrations.text_safety_filter.flag_substring("flagged")

    response = await client.post("/rooms", json={"name": "Encore", "topic": "flagged"})

    assert response.json()["code"] == "content_blocked"
    assert await list_room_names(client, "/rooms") == []


async def test_update_room_changes_only_the_given_fields(client, session, user):
    room = await create_room(session, user, name="Encore")

    response = await client.patch(f"/rooms/{room.id}", json={"isPublic": False})

    assert (response.json()["name"], response.json()["isPublic"]) == ("Encore", False)


async def test_update_room_notifies_the_members(client, session, integrations, user, other_user):
    room = await create_room(session, user, [other_user])

    await client.patch(f"/rooms/{room.id}", json={"name": "Renamed"})

    assert [event.room_id for event in integrations.event_publisher.get_payloads(other_user, "room_update")] == [
        room.id
    ]


async def test_update_room_is_blocked_by_the_safety_filter(client, session, integrations, user):
    room = await create_room(session, user, name="Encore")
    integrations.text_safety_filter.flag_substring("flagged")

    response = await client.patch(f"/rooms/{room.id}", json={"name": "flagged"})

    assert response.json()["code"] == "content_blocked"
    assert await list_room_names(client, "/rooms") == ["Encore"]


async def test_update_room_rejects_a_cap_below_the_member_count(client, session, user, other_user):
    room = await create_room(session, user, [other_user, await create_user(session)])

    response = await client.patch(f"/rooms/{room.id}", json={"memberCap": 2})

    assert response.json() == {
        "code": "validation_failed",
        "message": "memberCap: must be at least the member count, 3",
    }


@pytest.mark.parametrize(
    ("method", "path"),
    [("PATCH", ""), ("DELETE", ""), ("GET", "/invite"), ("POST", "/invite/reset"), ("DELETE", "/members/{user_id}")],
)
async def test_host_routes_return_403_for_another_member(other_client, session, user, other_user, method, path):
    room = await create_room(session, user, [other_user])

    response = await other_client.request(method, f"/rooms/{room.id}{path.format(user_id=user.id)}", json={})

    assert response.status_code == 403


@pytest.mark.parametrize("path", ["", "/members", "/messages", "/messages/after/{message_id}", "/invite"])
async def test_non_member_cannot_read_a_room(other_client, session, user, path):
    room = await create_room(session, user)
    message = await create_party_message(session, room, user)

    response = await other_client.get(f"/rooms/{room.id}{path.format(message_id=message.id)}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["", "/members", "/messages"])
async def test_member_cannot_read_a_hidden_room(client, session, user, path):
    room = await create_room(session, user, hidden_at=datetime.now(UTC))
    await create_party_message(session, room, user)

    response = await client.get(f"/rooms/{room.id}{path}")

    assert response.status_code == 404


async def test_public_rooms_exclude_private_hidden_and_joined_rooms(client, session, user, other_user):
    await create_room(session, other_user, name="Listed")
    await create_room(session, other_user, is_public=False)
    await create_room(session, other_user, hidden_at=datetime.now(UTC))
    await create_room(session, other_user, [user])

    assert await list_room_names(client, "/rooms/public") == ["Listed"]


async def test_public_rooms_exclude_those_of_a_blocking_host(client, session, user, other_user):
    await create_room(session, other_user)
    await create_block(session, other_user, user)

    assert await list_room_names(client, "/rooms/public") == []


async def test_public_rooms_exclude_those_that_banned_the_user(client, other_client, session, user, other_user):
    room = await create_room(session, other_user, [user])
    await other_client.delete(f"/rooms/{room.id}/members/{user.id}")

    assert await list_room_names(client, "/rooms/public") == []


async def test_joined_rooms_are_ordered_by_their_last_message(client, session, user):
    older_room = await create_room(session, user, name="Older")
    await create_room(session, user, name="Newer")
    await create_party_message(session, older_room, user)

    assert await list_room_names(client, "/rooms") == ["Older", "Newer"]


async def test_joined_room_without_messages_has_no_last_message(client, session, user):
    await create_room(session, user)

    [room] = (await client.get("/rooms")).json()["items"]

    assert room["lastMessage"] is None


async def test_last_message_is_attributed_to_its_persona(client, session, user, other_user):
    room = await create_room(session, user, [other_user])
    await create_party_message(session, room, other_user, "Red button", persona_name="Juno")

    last_message = (await client.get("/rooms")).json()["items"][0]["lastMessage"]

    assert (last_message["speakerName"], last_message["body"]) == ("Juno", "Red button")


async def test_last_message_skips_a_blocked_author(client, session, user, other_user):
    room = await create_room(session, other_user, [user])
    await create_party_message(session, room, user, "Visible")
    await create_party_message(session, room, other_user)
    await create_block(session, user, other_user)

    response = await client.get("/rooms")

    assert response.json()["items"][0]["lastMessage"]["body"] == "Visible"


async def test_joined_rooms_are_paged(client, session, user):
    for index in range(21):
        await create_room(session, user, name=str(index))

    cursor = (await client.get("/rooms")).json()["nextCursor"]

    assert await list_room_names(client, f"/rooms?cursor={cursor}") == ["0"]


async def test_joined_rooms_take_one_statement_after_authentication(client, session, user, other_user, sql_statements):
    for _ in range(3):
        await create_party_message(session, await create_room(session, other_user, [user]), other_user)
    sql_statements.clear()

    await client.get("/rooms")

    assert len(sql_statements) == 2
