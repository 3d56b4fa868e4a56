from datetime import UTC, datetime

from tests.factories.media import create_image_media
from tests.factories.party import create_party_message, create_room
from tests.factories.users import create_block, create_user


def get_bodies(page):
    return [message["body"] for message in page["items"]]


async def test_history_is_paged_by_30_newest_first(client, session, user):
    room = await create_room(session, user)
    for index in range(32):
        await create_party_message(session, room, user, str(index))

    first_page = (await client.get(f"/rooms/{room.id}/messages")).json()
    second_page = (await client.get(f"/rooms/{room.id}/messages", params={"cursor": first_page["nextCursor"]})).json()

    assert get_bodies(first_page) == [str(index) for index in range(31, 1, -1)]
    assert (get_bodies(second_page), second_page["nextCursor"]) == (["1", "0"], None)


async def test_history_omits_hidden_messages(client, session, user):
    room = await create_room(session, user)
    await create_party_message(session, room, user, hidden_at=datetime.now(UTC))

    response = await client.get(f"/rooms/{room.id}/messages")

    assert response.json()["items"] == []


async def test_block_hides_persona_messages_in_both_directions(client, other_client, session, user, other_user):
    room = await create_room(session, await create_user(session), [user, other_user])
    await create_party_message(session, room, user, "From Sam", persona_name="Mira")
    await create_party_message(session, room, other_user, "From Alex", persona_name="Juno")
    await create_block(session, user, other_user)

    assert get_bodies((await client.get(f"/rooms/{room.id}/messages")).json()) == ["From Sam"]
    assert get_bodies((await other_client.get(f"/rooms/{room.id}/messages")).json()) == ["From Alex"]


async def test_history_omits_an_author_who_requested_deletion(client, session, user):
    room = await create_room(session, user)
    await create_party_message(session, room, await create_user(session, deletion_requested_at=datetime.now(UTC)))

    response = await client.get(f"/rooms/{room.id}/messages")

    assert response.json()["items"] == []


async def test_messages_after_a_message_of_another_room_return_404(client, session, user):
    room = await create_room(session, user)
    message = await create_party_message(session, await create_room(session, user), user)

    response = await client.get(f"/rooms/{room.id}/messages/after/{message.id}")

    assert response.status_code == 404


async def test_history_takes_two_statements_after_authentication(client, session, integrations, user, sql_statements):
    room = await create_room(session, user)
    for _ in range(3):
        author = await create_user(session)
        image = await create_image_media(session, integrations, author)
        await create_party_message(session, room, author, persona_name="Mira", persona_media_id=image.id)
    sql_statements.clear()

    await client.get(f"/rooms/{room.id}/messages")

    assert len(sql_statements) == 3
