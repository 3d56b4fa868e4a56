from datetime import timedelta
from uuid import uuid4

import pytest

from tests.polling import wait_until


@pytest.fixture
def get_progress_texts(integrations, user):
    return lambda: [event.text for event in integrations.event_publisher.get_payloads(user, "text_progress")]


async def test_socket_receives_all_approved_text_at_each_sentence_end(chat, user, connect_socket, pause_model):
    socket = await connect_socket(user)
    client_request_id = uuid4()

    async with pause_model(chat.send_message("Hello", client_request_id), "First. Sec", "ond."):
        await socket.wait_for_payloads("text_progress")

    assert await socket.wait_for_payloads("text_progress", count=2) == [
        {"clientRequestId": str(client_request_id), "text": "First."},
        {"clientRequestId": str(client_request_id), "text": "First. Second."},
    ]


async def test_text_flagged_across_sentences_is_never_published(chat, integrations, pause_model, get_progress_texts):
    integrations.text_safety_filter.flag_substring("First. Second.")

    async with pause_model(chat.send_message()) as request:
        await wait_until(get_progress_texts)

    assert request.result().status_code == 422
    assert get_progress_texts() == ["First."]


@pytest.mark.parametrize(
    ("chunks", "expected_text"),
    [
        (["Hi!\nSa", "m: I agree"], "Hi!"),
        (["Morning, Sam. Tea?"], "Morning, Sam. Tea?"),
        (["<th", "ink>plan</think>Hi"], "Hi"),
        (["Mi", "ra: Hi!"], "Hi!"),
        (["안녕🎤", "\u2028", "b"], "안녕🎤\u2028b"),
    ],
)
async def test_only_cleaned_text_is_published_and_stored(chat, text_model, get_progress_texts, chunks, expected_text):
    text_model.chunks = chunks

    await chat.send_message()

    assert get_progress_texts() == [expected_text]
    assert await chat.list_bodies() == ["Hello", expected_text]


@pytest.mark.parametrize(
    ("raw_text", "expected_text"),
    [
        ("One. Two! And thr", "One. Two!"),
        ("Hi. *She smiles. She tur", "Hi. *She smiles.*"),
        ("やあ。*ミラは笑う。そして", "やあ。*ミラは笑う。*"),
        ("やあ。*ミラは", "やあ。"),
        ("*ミラは笑う。*やあ。今日", "*ミラは笑う。*やあ。"),
    ],
)
async def test_reply_cut_by_the_token_limit_ends_at_a_sentence(chat, text_model, raw_text, expected_text):
    text_model.chunks, text_model.is_truncated = [raw_text], True

    response = await chat.send_message()

    assert response.json()["reply"]["body"] == expected_text


async def test_stop_keeps_the_approved_text(chat, pause_model, get_progress_texts):
    client_request_id = uuid4()

    async with pause_model(chat.send_message("Hello", client_request_id), first_chunk="First. Unfinished") as request:
        await wait_until(get_progress_texts)
        await chat.stop_reply(client_request_id)
        await request

    assert await chat.list_bodies() == ["Hello", "First."]


async def test_stop_closes_the_model_stream(chat, text_model, pause_model):
    client_request_id = uuid4()

    async with pause_model(chat.send_message("Hello", client_request_id)) as request:
        await chat.stop_reply(client_request_id)
        await request

        assert text_model.open_stream_count == 0


async def test_stop_before_any_sentence_stores_the_message_without_a_reply(chat, pause_model):
    client_request_id = uuid4()

    async with pause_model(chat.send_message("Hello", client_request_id), first_chunk="Unfinished") as request:
        await chat.stop_reply(client_request_id)
        response = await request

    assert response.json()["reply"] is None
    assert await chat.list_bodies() == ["Hello"]


async def test_stop_does_not_skip_the_input_check(chat, integrations):
    integrations.text_safety_filter.flag_substring("flagged")
    client_request_id = uuid4()
    await chat.stop_reply(client_request_id)

    response = await chat.send_message("Something flagged", client_request_id)

    assert response.status_code == 422


async def test_stop_from_another_user_has_no_effect(chat, other_client):
    client_request_id = uuid4()
    await other_client.post(f"/text-streams/{client_request_id}/stop")

    response = await chat.send_message("Hello", client_request_id)

    assert response.json()["reply"]["body"] == "Hello there. How are you?"


async def test_reply_past_the_deadline_returns_503_and_stores_nothing(chat, integrations, pause_model):
    async with pause_model(chat.send_message()) as request:
        integrations.clock.advance_time(timedelta(seconds=50))
        response = await request

    assert (response.status_code, response.json()["code"]) == (503, "model_unavailable")
    assert await chat.list_messages() == []


async def test_no_database_connection_is_held_during_the_model_call(chat, app, pause_model):
    async with pause_model(chat.send_message()):
        assert app.state.engine.pool.checkedout() == 0
