from uuid import uuid4

from sqlalchemy import select

from app.models.user_follows import UserFollow
from tests.factories.follows import create_user_follow
from tests.factories.party import create_room
from tests.factories.users import create_block, create_user


async def list_blocked_ids(client):
    return [item["id"] for item in (await client.get("/blocks")).json()["items"]]


async def test_repeated_block_is_listed_once(client, other_user):
    await client.post(f"/users/{other_user.id}/block")
    await client.post(f"/users/{other_user.id}/block")

    assert await list_blocked_ids(client) == [str(other_user.id)]


async def test_block_is_not_disclosed_to_the_blocked_user(client, other_client, other_user):
    await client.post(f"/users/{other_user.id}/block")

    assert await list_blocked_ids(other_client) == []


async def test_total_count_includes_later_pages(client, session, user):
    for _ in range(21):
        await create_block(session, user, await create_user(session))

    page = (await client.get("/blocks")).json()

    assert (len(page["items"]), page["totalCount"]) == (20, 21)


async def test_unblock_removes_only_the_own_block(client, other_client, session, user, other_user):
    await create_block(session, user, other_user)
    await create_block(session, other_user, user)

    await client.delete(f"/users/{other_user.id}/block")

    assert (await list_blocked_ids(client), await list_blocked_ids(other_client)) == ([], [str(user.id)])


async def test_follows_in_both_directions_stay_removed_after_unblocking(client, session, user, other_user):
    await create_user_follow(session, user, other_user)
    await create_user_follow(session, other_user, user)

    await client.post(f"/users/{other_user.id}/block")
    await client.delete(f"/users/{other_user.id}/block")

    assert (await session.scalars(select(UserFollow))).all() == []


async def test_blocking_oneself_is_rejected(client, user):
    assert (await client.post(f"/users/{user.id}/block")).status_code == 422


async def test_blocking_an_unknown_user_is_not_found(client):
    assert (await client.post(f"/users/{uuid4()}/block")).status_code == 404


async def test_blocked_user_leaves_the_rooms_of_the_blocker(client, other_client, session, user, other_user):
    await create_room(session, user, [other_user])

    await client.post(f"/users/{other_user.id}/block")

    assert (await other_client.get("/rooms")).json()["items"] == []


async def test_block_stops_typing_and_message_events(client, connect_socket, session, integrations, user, other_user):
    host = await create_user(session)
    room_event = {"roomId": str((await create_room(session, host, [user, other_user])).id)}
    socket = await connect_socket(other_user)
    await client.post(f"/users/{other_user.id}/block")

    await socket.call("typing", room_event)
    await socket.call("message", room_event | {"clientRequestId": str(uuid4()), "body": "Hello"})

    get_payloads = integrations.event_publisher.get_payloads
    assert (len(get_payloads(host, "typing")), len(get_payloads(host, "message"))) == (1, 1)
    assert (get_payloads(user, "typing"), get_payloads(user, "message")) == ([], [])
