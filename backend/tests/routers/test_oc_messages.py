from uuid import uuid4

import pytest

from tests.factories.oc_messages import build_user_message, create_chat_history

WRITE_REQUESTS = [
    ("POST", "", {"clientRequestId": str(uuid4()), "body": "Hello"}),
    ("DELETE", "", None),
    ("DELETE", "/{message_id}", None),
    ("POST", "/{message_id}/regenerate", {"clientRequestId": str(uuid4())}),
    ("PUT", "/{message_id}/selected-version", {"index": 0}),
]


async def test_list_returns_pages_of_30_newest_first(chat, client, session):
    await create_chat_history(session, chat.oc, [build_user_message(str(index)) for index in range(35)])

    first_page = (await client.get(chat.messages_url)).json()
    second_page = (await client.get(chat.messages_url, params={"cursor": first_page["nextCursor"]})).json()

    assert [int(message["body"]) for message in first_page["items"]] == list(range(34, 4, -1))
    assert [int(message["body"]) for message in second_page["items"]] == [4, 3, 2, 1, 0]
    assert second_page["nextCursor"] is None


async def test_list_executes_one_statement_after_authentication(chat, sql_statements):
    await chat.create_exchange()
    sql_statements.clear()

    await chat.list_messages()

    assert len(sql_statements) == 2


@pytest.mark.parametrize(("method", "path", "body"), [*WRITE_REQUESTS, ("GET", "", None), ("POST", "/read", None)])
async def test_chat_of_a_public_oc_is_404_for_another_user(create_chat, other_client, method, path, body):
    chat = await create_chat(visibility="public")
    _, reply_id = await chat.create_exchange()
    await chat.regenerate_reply(reply_id)

    response = await other_client.request(method, chat.messages_url + path.format(message_id=reply_id), json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path", "body"), WRITE_REQUESTS)
async def test_write_during_a_reply_returns_409(chat, client, pause_model, method, path, body):
    _, reply_id = await chat.create_exchange()

    async with pause_model(chat.send_message()):
        response = await client.request(method, chat.messages_url + path.format(message_id=reply_id), json=body)

    assert (response.status_code, response.json()["code"]) == (409, "request_in_progress")


async def test_reply_is_stored_unread(chat):
    await chat.create_exchange()

    assert [message["readAt"] is None for message in await chat.list_messages()] == [False, True]


async def test_mark_read_affects_only_that_chat(chat, create_chat):
    juno_chat = await create_chat(name="Juno")
    await chat.create_exchange()
    await juno_chat.create_exchange()

    await chat.mark_messages_read()

    assert (await chat.list_messages())[-1]["readAt"] is not None
    assert (await juno_chat.list_messages())[-1]["readAt"] is None


async def test_delete_removes_only_that_message(chat):
    message_id, reply_id = await chat.create_exchange()

    response = await chat.delete_message(message_id)

    assert response.status_code == 204
    assert [message["id"] for message in await chat.list_messages()] == [reply_id]


async def test_delete_returns_404_for_a_message_of_another_chat(chat, create_chat):
    message_id, _ = await chat.create_exchange()
    juno_chat = await create_chat(name="Juno")

    response = await juno_chat.delete_message(message_id)

    assert response.status_code == 404


async def test_delete_moves_last_activity_to_the_previous_message(chat, session):
    previous_message, latest_message = build_user_message("One"), build_user_message("Two")
    await create_chat_history(session, chat.oc, [previous_message, latest_message])

    await chat.delete_message(latest_message.id)

    await session.refresh(chat.oc)
    assert chat.oc.last_activity_at == previous_message.created_at


async def test_clear_deletes_the_messages_of_that_chat_only(chat, create_chat):
    juno_chat = await create_chat(name="Juno")
    await chat.create_exchange()
    await juno_chat.create_exchange()

    await chat.clear_messages()

    assert await chat.list_messages() == []
    assert len(await juno_chat.list_messages()) == 2


async def test_clear_restarts_from_the_greeting(create_chat):
    chat = await create_chat(greeting="Welcome!")
    await chat.create_exchange()

    response = await chat.clear_messages()

    assert [message["body"] for message in response.json()["items"]] == ["Welcome!"]
