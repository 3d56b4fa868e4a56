import re
from itertools import pairwise

import pytest

from app.integrations.text_model import StoryCharacter
from dev.stand_ins.scripted_text_model import ScriptedTextModel
from tests.factories.oc_messages import build_chat_context, build_oc_message, build_story_context, build_user_message


@pytest.fixture
def model():
    return ScriptedTextModel(chunk_interval_seconds=0)


async def read_text(stream):
    return "".join([chunk.text async for chunk in stream])


@pytest.mark.parametrize("user_text", ["Hi", "Do you remember?", "Tell me about yourself", "🎤 {x}", "こんにちは"])
async def test_consecutive_replies_differ_for_an_empty_profile(model, user_text):
    context = build_chat_context([build_user_message(user_text)])

    replies = [await read_text(model.stream_reply(context)) for _ in range(20)]

    assert all(previous != current for previous, current in pairwise(replies))


async def test_reply_quotes_a_memory_when_asked(model):
    context = build_chat_context([build_user_message("What do you remember?")], memories=["Sam likes tea."])

    assert "Sam likes tea" in await read_text(model.stream_reply(context))


async def test_reply_quotes_the_memory_that_matches_the_question(model):
    memories = ["Sam likes tea", "Sam's cat is called Nori", "Sam plays bass"]
    context = build_chat_context([build_user_message("What's my cat called?")], memories=memories)

    assert "Nori" in await read_text(model.stream_reply(context))


async def test_regenerated_proactive_message_does_not_answer_an_earlier_message(model):
    context = build_chat_context([build_user_message("Are you human?"), build_oc_message("No.")])

    assert "an AI" not in await read_text(model.stream_reply(context))


async def test_japanese_message_gets_a_japanese_reply(model):
    reply = await read_text(model.stream_reply(build_chat_context([build_user_message("今日は雨だね")])))

    assert set(re.findall(r"[A-Za-z]+", reply)) <= {"Mira", "Sam"}


async def test_proactive_message_starts_with_an_action(model):
    output = await model.generate_proactive_message(build_chat_context())

    assert re.match(r"\*Mira [^*]+\* \w", output.text)


async def test_continuation_uses_the_tagged_names_and_the_instruction(model):
    characters = [StoryCharacter("Aria", ""), StoryCharacter("Juno", "")]

    text = await read_text(model.stream_continuation(build_story_context(characters=characters, instruction="Run")))

    assert [word for word in ("Aria", "Juno", "Run") if word not in text] == []
