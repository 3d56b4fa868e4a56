from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from app.core.errors import ErrorCode, UnavailableError
from app.integrations.safety_filter import SafetyVerdict
from tests.factories.oc_messages import build_user_message, create_chat_history
from tests.factories.ocs import create_oc
from tests.fixtures.chats import ChatClient

REPLY_TEXT = "Hello there. How are you?"
REFUSAL = {"code": "ai_refused", "message": "This character can't reply to that"}


async def test_send_stores_the_message_and_its_reply(chat):
    response = await chat.send_message("  Good morning\n")

    exchange = response.json()
    assert await chat.list_messages() == [exchange["userMessage"], exchange["reply"]]
    assert await chat.list_bodies() == ["Good morning", REPLY_TEXT]


async def test_send_accepts_2000_code_points(chat):
    response = await chat.send_message("🎤" * 2000)

    assert response.json()["userMessage"]["body"] == "🎤" * 2000


@pytest.mark.parametrize("body", ["", " \n", "a" * 2001, "a\x00b"], ids=["empty", "blank", "too_long", "nul"])
async def test_send_rejects_an_invalid_body(chat, body):
    response = await chat.send_message(body)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_context_holds_the_last_20_messages(chat, session, text_model):
    await create_chat_history(session, chat.oc, [build_user_message(str(index)) for index in range(25)])

    await chat.send_message("25")

    [context] = text_model.chat_contexts
    assert [message.body for message in context.messages] == [str(index) for index in range(6, 26)]


async def test_context_holds_the_display_name_and_local_time(chat, client, integrations, text_model):
    await client.patch("/me", json={"timeZone": "Asia/Tokyo"})
    integrations.clock.set_time(datetime(2030, 1, 15, 6, 30, tzinfo=UTC))

    await chat.send_message()

    [context] = text_model.chat_contexts
    assert (context.user_display_name, context.user_local_time.hour) == ("Sam", 15)


async def test_messages_keep_their_order_when_the_clock_moves_backward(chat, integrations):
    await chat.send_message("One")
    integrations.clock.advance_time(timedelta(minutes=-5))

    await chat.send_message("Two")

    assert await chat.list_bodies() == ["One", REPLY_TEXT, "Two", REPLY_TEXT]


async def test_resend_returns_the_first_result_without_a_model_call(chat, text_model):
    client_request_id = uuid4()
    first_response = await chat.send_message("Hello", client_request_id)

    second_response = await chat.send_message("Hello", client_request_id)

    assert second_response.json() == first_response.json()
    assert await chat.list_bodies() == ["Hello", REPLY_TEXT]
    assert len(text_model.chat_contexts) == 1


async def test_concurrent_resend_returns_409_and_stores_one_exchange(chat, pause_model):
    client_request_id = uuid4()

    async with pause_model(chat.send_message("Hello", client_request_id)):
        response = await chat.send_message("Hello", client_request_id)

    assert (response.status_code, response.json()["code"]) == (409, "request_in_progress")
    assert await chat.list_bodies() == ["Hello", "First. Second."]


async def test_concurrent_resend_stores_one_exchange_after_redis_loses_the_lock(chat, integrations, pause_model):
    client_request_id = uuid4()

    async with pause_model(chat.send_message("Hello", client_request_id)) as first_request:
        await integrations.redis.flushdb()
        second_response = await chat.send_message("Hello", client_request_id)

    assert first_request.result().json() == second_response.json()
    assert await chat.list_bodies() == ["Hello", REPLY_TEXT]


async def test_concurrent_replies_reach_only_their_own_chats(chat, create_chat, pause_model):
    juno_chat = await create_chat(name="Juno")

    async with pause_model(chat.send_message("Hi Mira")):
        await juno_chat.send_message("Hi Juno")

    assert await chat.list_bodies() == ["Hi Mira", "First. Second."]
    assert await juno_chat.list_bodies() == ["Hi Juno", REPLY_TEXT]


async def test_send_returns_404_if_the_oc_is_deleted_during_the_reply(chat, session, pause_model):
    async with pause_model(chat.send_message()) as request:
        await session.delete(chat.oc)
        await session.commit()

    assert request.result().status_code == 404


async def test_flagged_message_is_refused_before_the_model_call(chat, integrations, text_model):
    integrations.text_safety_filter.flag_substring("flagged")

    response = await chat.send_message("Something flagged")

    assert (response.status_code, response.json()) == (422, REFUSAL)
    assert text_model.chat_contexts == []
    assert await chat.list_messages() == []


async def test_self_harm_in_the_message_returns_support(chat, integrations):
    integrations.text_safety_filter.flag_substring("flagged", SafetyVerdict.SELF_HARM)

    response = await chat.send_message("Something flagged")

    assert (response.status_code, response.json()["code"]) == (422, "self_harm_support")
    assert await chat.list_messages() == []


@pytest.mark.parametrize("verdict", [SafetyVerdict.UNSAFE, SafetyVerdict.SELF_HARM])
async def test_flagged_profile_is_refused(create_chat, integrations, verdict):
    chat = await create_chat(backstory="Something flagged")
    integrations.text_safety_filter.flag_substring("flagged", verdict)

    response = await chat.send_message()

    assert response.json() == REFUSAL


@pytest.mark.parametrize("verdict", [SafetyVerdict.UNSAFE, SafetyVerdict.SELF_HARM])
async def test_reply_flagged_in_its_last_words_stores_nothing(chat, integrations, text_model, verdict):
    text_model.chunks = ["Fine so far. ", "Then something flagged"]
    integrations.text_safety_filter.flag_substring("flagged", verdict)

    response = await chat.send_message()

    assert (response.status_code, response.json()) == (422, REFUSAL)
    assert await chat.list_messages() == []


async def test_model_failure_returns_503_and_stores_nothing(chat, text_model):
    text_model.error = UnavailableError(ErrorCode.MODEL_UNAVAILABLE, "Stream failed")

    response = await chat.send_message()

    assert (response.status_code, response.json()["code"]) == (503, "model_unavailable")
    assert await chat.list_messages() == []


@pytest.mark.parametrize("raw_text", ["", " \n", "<think>Only a plan.", "<think>Plan</think>\n", "Sam: I agree."])
async def test_empty_reply_returns_503_and_stores_nothing(chat, text_model, raw_text):
    text_model.chunks = [raw_text]

    response = await chat.send_message()

    assert (response.status_code, response.json()["code"]) == (503, "model_unavailable")
    assert await chat.list_messages() == []


async def test_retry_after_a_model_failure_succeeds(chat, text_model):
    client_request_id = uuid4()
    text_model.chunks = []
    await chat.send_message("Hello", client_request_id)
    text_model.chunks = ["Hi."]

    await chat.send_message("Hello", client_request_id)

    assert await chat.list_bodies() == ["Hello", "Hi."]


async def test_safety_filter_failure_returns_503_before_the_model_call(chat, integrations, text_model):
    integrations.text_safety_filter.error = UnavailableError(ErrorCode.MODEL_UNAVAILABLE, "No verdict")

    response = await chat.send_message()

    assert response.status_code == 503
    assert text_model.chat_contexts == []


async def test_rate_limit_spans_all_chats_of_a_user(chat, create_chat, settings):
    settings.ai_requests_per_user_per_minute = 1
    juno_chat = await create_chat(name="Juno")
    await chat.send_message()

    response = await juno_chat.send_message()

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_rate_limit_does_not_affect_another_user(chat, session, settings, other_user, other_client):
    settings.ai_requests_per_user_per_minute = 1
    other_chat = ChatClient(other_client, await create_oc(session, other_user))
    await chat.send_message()

    response = await other_chat.send_message()

    assert response.status_code == 200
