import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from app.core.errors import ErrorCode, UnavailableError
from app.services.oc_chat.proactive_messages import send_proactive_messages
from tests.factories.oc_messages import build_oc_message, build_user_message, create_chat_history

AFTERNOON = datetime(2026, 1, 15, 15, tzinfo=UTC)
MESSAGE_TEXT = "Hello there. How are you?"


@pytest.fixture(autouse=True)
def clock(integrations):
    integrations.clock.set_time(AFTERNOON)
    return integrations.clock


@pytest.fixture
def run_scheduler(session_factory, integrations):
    async def run_scheduler():
        async with session_factory() as session:
            await send_proactive_messages(session, integrations)

    return run_scheduler


@pytest.fixture
def create_idle_chat(create_chat, clock):
    async def create_idle_chat(idle_hours=13, **overrides):
        created_at = clock.get_time() - timedelta(hours=idle_hours)
        defaults = {"proactive_enabled": True, "created_at": created_at, "last_activity_at": created_at}
        return await create_chat(**defaults | overrides)

    return create_idle_chat


@pytest.fixture
async def idle_chat(create_idle_chat):
    return await create_idle_chat()


@pytest.fixture
async def four_idle_chats(create_idle_chat):
    """The second has the shortest idle time."""
    return [await create_idle_chat(idle_hours) for idle_hours in (15, 13, 16, 14)]


@pytest.fixture
async def paused_chat(session, idle_chat):
    await create_chat_history(session, idle_chat.oc, [build_oc_message("Unread", proactive=True) for _ in range(3)])
    return idle_chat


async def count_messages(*chats):
    return [len(await chat.list_messages()) for chat in chats]


async def test_acceptance_check_4_idle_oc_sends_a_message_and_a_push(idle_chat, run_scheduler, user, connect_socket):
    socket = await connect_socket(user)

    await run_scheduler()

    [message] = await idle_chat.list_messages()
    [event] = await socket.wait_for_payloads("notify")
    assert (message["body"], message["proactive"], message["readAt"]) == (MESSAGE_TEXT, True, None)
    assert event["notification"]["kind"] == "proactive_message"
    assert event["notification"]["targetId"] == str(idle_chat.oc.id)


async def test_acceptance_check_5_no_new_message_2_hours_later(idle_chat, run_scheduler, clock):
    await run_scheduler()
    clock.advance_time(timedelta(hours=2))

    await run_scheduler()

    assert await count_messages(idle_chat) == [1]


async def test_proactive_message_event_is_published_with_notifications_off(
    idle_chat, run_scheduler, client, integrations, user
):
    await client.patch("/me", json={"notifyProactiveMessages": False})

    await run_scheduler()

    [event] = integrations.event_publisher.get_payloads(user, "proactive_message")
    assert event.oc_id == idle_chat.oc.id


async def test_reading_the_chat_marks_the_stored_notification_read(idle_chat, run_scheduler, client):
    await run_scheduler()

    await idle_chat.mark_messages_read()

    [notification] = (await client.get("/notifications")).json()["items"]
    assert notification["isRead"] is True


async def test_context_holds_the_last_20_messages(idle_chat, run_scheduler, session, text_model):
    await create_chat_history(session, idle_chat.oc, [build_user_message(str(index)) for index in range(25)])

    await run_scheduler()

    assert [int(message.body) for message in text_model.chat_contexts[0].messages] == list(range(5, 25))


async def test_message_is_cleaned_like_a_reply(idle_chat, run_scheduler, text_model):
    text_model.chunks = ["<think>Plan</think>Mira: Good luck!\nSam: Thanks"]

    await run_scheduler()

    assert await idle_chat.list_bodies() == ["Good luck!"]


async def test_disabled_oc_sends_nothing(create_idle_chat, run_scheduler):
    chat = await create_idle_chat(proactive_enabled=False)

    await run_scheduler()

    assert await count_messages(chat) == [0]


async def test_chat_must_be_idle_for_12_hours(create_idle_chat, run_scheduler):
    chats = [await create_idle_chat(idle_hours) for idle_hours in (11.9, 12)]

    await run_scheduler()

    assert await count_messages(*chats) == [0, 1]


async def test_user_message_restarts_the_idle_time(idle_chat, run_scheduler):
    await idle_chat.create_exchange()

    await run_scheduler()

    assert await count_messages(idle_chat) == [2]


async def test_clearing_an_active_chat_does_not_make_it_idle(idle_chat, run_scheduler):
    await idle_chat.create_exchange()
    await idle_chat.clear_messages()

    await run_scheduler()

    assert await count_messages(idle_chat) == [0]


async def test_deleting_the_message_keeps_the_12_hour_interval(idle_chat, run_scheduler):
    await run_scheduler()
    [message] = await idle_chat.list_messages()
    await idle_chat.delete_message(message["id"])

    await run_scheduler()

    assert await count_messages(idle_chat) == [0]


async def test_clearing_the_chat_keeps_the_12_hour_interval(idle_chat, run_scheduler):
    await run_scheduler()
    await idle_chat.clear_messages()

    await run_scheduler()

    assert await count_messages(idle_chat) == [0]


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_inactive_account_is_skipped(idle_chat, run_scheduler, session, user, text_model, column_name):
    setattr(user, column_name, AFTERNOON)
    await session.commit()

    await run_scheduler()

    assert text_model.chat_contexts == []


@pytest.mark.parametrize(
    ("time_zone", "time", "expected_count"),
    [
        ("America/New_York", "2026-07-15T02:30Z", 0),
        ("America/New_York", "2026-01-15T02:30Z", 1),
        ("UTC", "2026-01-15T21:59Z", 1),
        ("UTC", "2026-01-15T22:00Z", 0),
        ("Asia/Kathmandu", "2026-01-15T07:59+05:45", 0),
        ("Asia/Kathmandu", "2026-01-15T08:00+05:45", 1),
    ],
)
async def test_quiet_hours_use_local_time(
    create_idle_chat, run_scheduler, client, clock, time_zone, time, expected_count
):
    await client.patch("/me", json={"timeZone": time_zone})
    clock.set_time(datetime.fromisoformat(time))
    chat = await create_idle_chat()

    await run_scheduler()

    assert await count_messages(chat) == [expected_count]


async def test_daily_limit_admits_the_3_longest_idle_ocs(four_idle_chats, run_scheduler):
    await run_scheduler()

    assert await count_messages(*four_idle_chats) == [1, 0, 1, 1]


async def test_deleting_messages_chats_or_ocs_keeps_the_daily_limit(four_idle_chats, run_scheduler, client):
    first_chat, skipped_chat, third_chat, fourth_chat = four_idle_chats
    await run_scheduler()
    [message] = await first_chat.list_messages()
    await first_chat.delete_message(message["id"])
    await third_chat.clear_messages()
    (await client.delete(f"/oc/{fourth_chat.oc.id}")).raise_for_status()

    await run_scheduler()

    assert await count_messages(skipped_chat) == [0]


@pytest.mark.parametrize(("time", "expected_count"), [("2026-01-15T20:00-05:00", 0), ("2026-01-16T08:00-05:00", 1)])
async def test_daily_limit_resets_on_the_local_day(four_idle_chats, run_scheduler, client, clock, time, expected_count):
    await client.patch("/me", json={"timeZone": "America/New_York"})
    await run_scheduler()
    clock.set_time(datetime.fromisoformat(time))

    await run_scheduler()

    assert await count_messages(four_idle_chats[1]) == [expected_count]


async def test_oc_pauses_after_3_unread_messages(idle_chat, run_scheduler, clock):
    for _ in range(5):
        await run_scheduler()
        clock.advance_time(timedelta(days=1))

    assert await count_messages(idle_chat) == [3]


async def test_reading_the_chat_resumes_a_paused_oc(paused_chat, run_scheduler):
    await paused_chat.mark_messages_read()

    await run_scheduler()

    assert await count_messages(paused_chat) == [4]


async def test_paused_oc_does_not_pause_another(paused_chat, create_idle_chat, run_scheduler):
    other_chat = await create_idle_chat()

    await run_scheduler()

    assert await count_messages(paused_chat, other_chat) == [3, 1]


@pytest.mark.parametrize("flagged_text", [MESSAGE_TEXT, "Mira"], ids=["output", "profile"])
async def test_flagged_text_sends_nothing(idle_chat, run_scheduler, integrations, flagged_text):
    integrations.text_safety_filter.flag_substring(flagged_text)

    await run_scheduler()

    assert await count_messages(idle_chat) == [0]


@pytest.mark.parametrize("error", [UnavailableError(ErrorCode.MODEL_UNAVAILABLE, "Stream failed"), TimeoutError()])
async def test_failure_of_one_oc_does_not_stop_the_next(create_idle_chat, run_scheduler, text_model, error):
    chats = [await create_idle_chat(idle_hours) for idle_hours in (14, 13)]
    text_model.proactive_errors_by_oc_id[chats[0].oc.id] = error

    await run_scheduler()

    assert await count_messages(*chats) == [0, 1]


async def test_disabling_during_the_model_call_sends_nothing(idle_chat, run_scheduler, session, pause_model):
    async with pause_model(run_scheduler()):
        idle_chat.oc.proactive_enabled = False
        await session.commit()

    assert await count_messages(idle_chat) == [0]


async def test_chat_with_a_reply_in_progress_is_skipped(idle_chat, run_scheduler, pause_model):
    async with pause_model(idle_chat.send_message()):
        await run_scheduler()

    assert await idle_chat.list_bodies() == ["Hello", "First. Second."]


async def test_no_database_connection_is_held_during_the_model_call(idle_chat, run_scheduler, engine, pause_model):
    async with pause_model(run_scheduler()):
        assert engine.pool.checkedout() == 0


async def test_overlapping_runs_send_no_duplicate_and_keep_the_daily_limit(four_idle_chats, run_scheduler):
    await asyncio.gather(*(run_scheduler() for _ in range(4)))

    assert sorted(await count_messages(*four_idle_chats)) == [0, 1, 1, 1]
