import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from app.core.errors import UnprocessableError
from app.integrations.text_model import StoryCharacter
from app.services.fanfic.continuation_streams import stream_continuation
from tests.factories.oc_messages import build_story_context
from tests.fakes.safety_filter import FakeTextSafetyFilter
from tests.polling import wait_until


class PausingSafetyFilter(FakeTextSafetyFilter):
    """Withholds its verdict on paused_text until resume_event is set."""

    def __init__(self, paused_text):
        super().__init__()
        self._paused_text = paused_text
        self.pause_event = asyncio.Event()
        self.resume_event = asyncio.Event()

    async def classify_text(self, text):
        if text == self._paused_text:
            self.pause_event.set()
            await self.resume_event.wait()
        return await super().classify_text(text)


@pytest.fixture
def continue_story(session, user):
    async def continue_story(integrations, **context_fields):
        context = build_story_context(**context_fields)
        return await stream_continuation(session, integrations, user, uuid4(), uuid4(), context)

    return continue_story


async def test_stream_ends_at_the_last_sentence_within_800_characters(continue_story, integrations, text_model):
    sentence = "a" * 298 + ". "
    text_model.chunks = [sentence, sentence, sentence, asyncio.Event()]

    text = await continue_story(integrations)

    assert text == (sentence * 2).rstrip()


async def test_speaker_labels_are_kept(continue_story, integrations, text_model):
    text_model.chunks = ["Mira: Ready?\nSam: Always."]

    assert await continue_story(integrations) == "Mira: Ready?\nSam: Always."


@pytest.mark.parametrize(
    "context_fields",
    [
        {"title": "flagged"},
        {"preceding_text": "flagged"},
        {"instruction": "flagged"},
        {"characters": [StoryCharacter("Mira", "flagged")]},
    ],
)
async def test_every_part_of_the_context_is_checked(continue_story, integrations, context_fields):
    integrations.text_safety_filter.flag_substring("flagged")

    with pytest.raises(UnprocessableError, match="refused the model input"):
        await continue_story(integrations, **context_fields)


async def test_refused_output_closes_the_model_stream(continue_story, integrations, text_model):
    text_model.chunks = ["Something flagged. ", asyncio.Event()]
    integrations.text_safety_filter.flag_substring("flagged")

    with pytest.raises(UnprocessableError, match="refused the model output"):
        await continue_story(integrations)

    assert text_model.open_stream_count == 0


async def test_sentences_that_arrive_during_a_check_share_the_next_check(continue_story, integrations, text_model):
    safety_filter = PausingSafetyFilter("One.")
    text_model.chunks = ["One. ", safety_filter.pause_event, "Two. ", "Three. ", "Four."]

    task = asyncio.create_task(continue_story(replace(integrations, text_safety_filter=safety_filter)))
    await wait_until(lambda: safety_filter.pause_event.is_set() and text_model.open_stream_count == 0)
    safety_filter.resume_event.set()
    await task

    assert safety_filter.classified_texts[1:] == ["One.", "One. Two. Three. Four."]
