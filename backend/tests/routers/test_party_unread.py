from datetime import UTC, datetime

from app.services.party.party_unread import MAX_UNREAD_COUNT
from tests.factories.party import create_party_message, create_room
from tests.factories.users import create_block


async def get_unread_count(client):
    [room] = (await client.get("/rooms")).json()["items"]
    return room["unreadCount"]


async def test_messages_of_another_member_are_unread(client, session, user, other_user):
    room = await create_room(session, other_user, [user])
    await create_party_message(session, room, other_user)
    await create_party_message(session, room, other_user)

    assert await get_unread_count(client) == 2


async def test_own_messages_are_not_unread(client, session, user):
    await create_party_message(session, await create_room(session, user), user)

    assert await get_unread_count(client) == 0


async def test_hidden_messages_are_not_unread(client, session, user, other_user):
    room = await create_room(session, other_user, [user])
    await create_party_message(session, room, other_user, hidden_at=datetime.now(UTC))

    assert await get_unread_count(client) == 0


async def test_messages_of_a_blocked_user_are_not_unread(client, session, user, other_user):
    room = await create_room(session, other_user, [user])
    await create_party_message(session, room, other_user)
    await create_block(session, user, other_user)

    assert await get_unread_count(client) == 0


async def test_messages_from_before_joining_are_not_unread(client, session, other_user):
    room = await create_room(session, other_user)
    await create_party_message(session, room, other_user)

    await client.post(f"/rooms/{room.id}/join")

    assert await get_unread_count(client) == 0


async def test_unread_count_stops_at_its_maximum(client, session, user, other_user):
    room = await create_room(session, other_user, [user])
    for _ in range(MAX_UNREAD_COUNT + 1):
        await create_party_message(session, room, other_user)

    assert await get_unread_count(client) == MAX_UNREAD_COUNT


async def test_unread_counts_omit_read_and_hidden_rooms(client, session, user, other_user):
    await create_room(session, other_user, [user])
    hidden_room = await create_room(session, other_user, [user], hidden_at=datetime.now(UTC))
    unread_room = await create_room(session, other_user, [user])
    await create_party_message(session, hidden_room, other_user)
    await create_party_message(session, unread_room, other_user)

    response = await client.get("/rooms/unread-counts")

    assert response.json() == {"countsByRoomId": {str(unread_room.id): 1}}
