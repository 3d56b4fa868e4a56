from uuid import uuid4

from tests.factories.oc_messages import build_oc_message, build_user_message, create_chat_history

REPLY_TEXT = "Hello there. How are you?"


def get_last_context_bodies(text_model):
    return [message.body for message in text_model.chat_contexts[-1].messages]


async def test_regenerate_adds_and_selects_a_version(chat, text_model):
    _, reply_id = await chat.create_exchange()
    text_model.chunks = ["Another."]

    response = await chat.regenerate_reply(reply_id)

    reply = response.json()["reply"]
    assert (reply["id"], reply["versions"], reply["selectedVersionIndex"]) == (reply_id, [REPLY_TEXT, "Another."], 1)
    assert await chat.list_bodies() == ["Hello", "Another."]


async def test_regenerate_uses_the_context_of_the_original_reply(chat, session, text_model):
    await create_chat_history(session, chat.oc, [build_user_message(str(index)) for index in range(25)])
    _, reply_id = await chat.create_exchange()
    expected_bodies = get_last_context_bodies(text_model)

    await chat.regenerate_reply(reply_id)

    assert len(text_model.chat_contexts) == 2
    assert get_last_context_bodies(text_model) == expected_bodies


async def test_regenerate_keeps_the_newest_5_versions(chat, text_model):
    _, reply_id = await chat.create_exchange()

    for text in "ABCDE":
        text_model.chunks = [text]
        await chat.regenerate_reply(reply_id)

    _, reply = await chat.list_messages()
    assert (reply["versions"], reply["selectedVersionIndex"]) == (list("ABCDE"), 4)


async def test_resent_regenerate_adds_one_version(chat):
    _, reply_id = await chat.create_exchange()
    client_request_id = uuid4()
    await chat.regenerate_reply(reply_id, client_request_id)

    response = await chat.regenerate_reply(reply_id, client_request_id)

    assert len(response.json()["reply"]["versions"]) == 2


async def test_failed_regenerate_changes_nothing(chat, text_model):
    _, reply_id = await chat.create_exchange()
    expected_messages = await chat.list_messages()
    text_model.chunks = []

    response = await chat.regenerate_reply(reply_id)

    assert response.status_code == 503
    assert await chat.list_messages() == expected_messages


async def test_regenerate_stopped_before_any_sentence_changes_nothing(chat, pause_model):
    _, reply_id = await chat.create_exchange()
    expected_messages = await chat.list_messages()
    client_request_id = uuid4()

    async with pause_model(chat.regenerate_reply(reply_id, client_request_id), first_chunk="Unfinished") as request:
        await chat.stop_reply(client_request_id)
        response = await request

    assert response.json() == {"reply": None}
    assert await chat.list_messages() == expected_messages


async def test_regenerate_returns_404_if_the_greeting_is_replaced_meanwhile(create_chat, client, pause_model):
    chat = await create_chat()
    await client.patch(f"/oc/{chat.oc.id}", json={"greeting": "Hello"})
    [greeting] = await chat.list_messages()

    async with pause_model(chat.regenerate_reply(greeting["id"])) as request:
        await client.patch(f"/oc/{chat.oc.id}", json={"greeting": "Hi"})

    assert request.result().status_code == 404


async def test_regenerate_rejects_an_earlier_reply(chat):
    _, earlier_reply_id = await chat.create_exchange()
    await chat.create_exchange()

    response = await chat.regenerate_reply(earlier_reply_id)

    assert (response.status_code, response.json()["code"]) == (409, "message_not_latest")


async def test_regenerate_answers_a_message_without_a_reply(chat, text_model):
    message_id, reply_id = await chat.create_exchange()
    await chat.delete_message(reply_id)
    text_model.chunks = ["Another."]

    await chat.regenerate_reply(message_id)

    assert await chat.list_bodies() == ["Hello", "Another."]


async def test_only_the_selected_version_enters_the_context(chat, text_model):
    _, reply_id = await chat.create_exchange()
    text_model.chunks = ["Rejected."]
    await chat.regenerate_reply(reply_id)

    await chat.select_version(reply_id, 0)
    await chat.send_message("Next")

    assert get_last_context_bodies(text_model) == ["Hello", REPLY_TEXT, "Next"]


async def test_select_version_returns_404_for_an_absent_index(chat):
    _, reply_id = await chat.create_exchange()
    await chat.regenerate_reply(reply_id)

    response = await chat.select_version(reply_id, 2)

    assert response.status_code == 404


async def test_edit_replaces_the_message_and_its_reply(chat, text_model):
    await chat.create_exchange("Earlier")
    message_id, _ = await chat.create_exchange("Typo")
    text_model.chunks = ["Got it."]

    await chat.send_message("Fixed", replacesMessageId=message_id)

    assert await chat.list_bodies() == ["Earlier", REPLY_TEXT, "Fixed", "Got it."]


async def test_edit_excludes_the_replaced_exchange_from_the_context(chat, text_model):
    message_id, _ = await chat.create_exchange("Typo")

    await chat.send_message("Fixed", replacesMessageId=message_id)

    assert get_last_context_bodies(text_model) == ["Fixed"]


async def test_edit_keeps_a_later_proactive_message(chat, session):
    message = build_user_message("Typo")
    await create_chat_history(session, chat.oc, [message, build_oc_message("News!", proactive=True)])

    await chat.send_message("Fixed", replacesMessageId=str(message.id))

    assert await chat.list_bodies() == ["News!", "Fixed", REPLY_TEXT]


async def test_refused_edit_keeps_the_original_exchange(chat, integrations):
    message_id, _ = await chat.create_exchange("Original")
    integrations.text_safety_filter.flag_substring("flagged")

    response = await chat.send_message("Something flagged", replacesMessageId=message_id)

    assert response.status_code == 422
    assert await chat.list_bodies() == ["Original", REPLY_TEXT]


async def test_resent_edit_returns_the_first_result(chat):
    message_id, _ = await chat.create_exchange("Typo")
    client_request_id = uuid4()
    first_response = await chat.send_message("Fixed", client_request_id, replacesMessageId=message_id)

    second_response = await chat.send_message("Fixed", client_request_id, replacesMessageId=message_id)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_edit_rejects_an_earlier_message(chat):
    earlier_message_id, _ = await chat.create_exchange()
    await chat.create_exchange()

    response = await chat.send_message("Fixed", replacesMessageId=earlier_message_id)

    assert (response.status_code, response.json()["code"]) == (409, "message_not_latest")
