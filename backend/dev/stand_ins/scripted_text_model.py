import asyncio
import random
import re
from collections import deque
from collections.abc import Sequence

from app.integrations.text_model import ChatContext, ModelOutput, ModelStream, StoryContext
from app.models.oc_messages import OcMessageSender
from dev.stand_ins.text_scripts.english import ENGLISH_SCRIPT
from dev.stand_ins.text_scripts.japanese import JAPANESE_SCRIPT
from dev.stand_ins.text_scripts.script import Script, find_matching_templates

# The pause before the first chunk, as a multiple of the chunk interval.
FIRST_CHUNK_INTERVAL_COUNT = 6
RECENT_TEMPLATE_COUNT = 40

_JAPANESE_PATTERN = re.compile(r"[ぁ-ヿ一-鿿]")
_WORD_PATTERN = re.compile(r"[a-z]{3,}|[ァ-ヿ一-鿿]+")
_CHUNK_PATTERN = re.compile(r"\s*(?:[!-~]+|\S{1,2})")
# A capitalized word before a verb that usually has a person as its subject.
_STORY_NAME_PATTERN = re.compile(r"\b(?!She|They|You)([A-Z][a-z]{2,}) (?:said|asked|smiled|looked|walked|stood|sat)\b")
_SENTENCE_SEPARATOR_PATTERN = re.compile(r"[.!?](?:\s|$)|[。！？\n]")


class ScriptedTextModel:
    """Fills templates from the profile and the last message, in English or Japanese, and streams them word by word."""

    def __init__(self, chunk_interval_seconds: float = 0.07) -> None:
        self._chunk_interval_seconds = chunk_interval_seconds
        self._recent_templates: deque[str] = deque(maxlen=RECENT_TEMPLATE_COUNT)

    def stream_reply(self, context: ChatContext) -> ModelStream:
        script = _select_chat_script(context)
        values = _collect_chat_values(context)
        return self._stream_text(self._compose_text(script, _select_reply_groups(script, context, values), values))

    async def generate_proactive_message(self, context: ChatContext) -> ModelOutput:
        script = _select_chat_script(context)
        template_groups = [_get_actions(script, context), script.proactive_messages]
        return ModelOutput(self._compose_text(script, template_groups, _collect_chat_values(context)))

    def stream_continuation(self, context: StoryContext) -> ModelStream:
        script = _select_script(context.preceding_text.strip() or context.instruction)
        lead, partner, *_ = dict.fromkeys([*_list_story_names(context), *script.default_story_names])
        values = {"lead": lead, "partner": partner, "instruction": _get_first_sentence(context.instruction)}
        opening_groups = [script.story_openings, script.directed_events if values["instruction"] else script.events]
        if context.preceding_text.rstrip(" ,、")[-1:].isalnum():
            opening_groups.insert(0, script.sentence_completions)
        paragraphs = [
            self._compose_text(script, template_groups, values)
            for template_groups in (opening_groups, [script.dialogues, script.story_endings])
        ]
        return self._stream_text("\n\n".join(paragraphs))

    def _compose_text(self, script: Script, template_groups: Sequence[Sequence[str]], values: dict[str, str]) -> str:
        templates = [self._choose_template(_filter_templates(group, values)) for group in template_groups]
        return script.sentence_separator.join(templates).format_map(values)

    def _choose_template(self, templates: Sequence[str]) -> str:
        """Return the least recently used of templates, so that consecutive outputs differ. Ties are random."""
        last_use_indexes = {template: index for index, template in enumerate(self._recent_templates)}
        template = min(templates, key=lambda candidate: (last_use_indexes.get(candidate, -1), random.random()))
        self._recent_templates.append(template)
        return template

    async def _stream_text(self, text: str) -> ModelStream:
        await asyncio.sleep(self._chunk_interval_seconds * FIRST_CHUNK_INTERVAL_COUNT)
        for chunk in _CHUNK_PATTERN.findall(text):
            await asyncio.sleep(self._chunk_interval_seconds)
            yield ModelOutput(chunk)


def _select_script(text: str) -> Script:
    return JAPANESE_SCRIPT if _JAPANESE_PATTERN.search(text) else ENGLISH_SCRIPT


def _select_chat_script(context: ChatContext) -> Script:
    return _select_script(_get_last_user_text(context) or context.oc.greeting or context.oc.name)


def _select_reply_groups(script: Script, context: ChatContext, values: dict[str, str]) -> list[Sequence[str]]:
    """Return one group of alternative templates for each part of the reply."""
    actions = _get_actions(script, context)
    if not context.messages or context.messages[-1].sender is OcMessageSender.OC:
        # A regenerated greeting or proactive message has no user message to answer.
        return [actions, script.proactive_messages]
    user_text = _get_last_user_text(context)
    if supportive_replies := find_matching_templates(script.supportive_replies_by_topic, user_text):
        return [supportive_replies]
    if topic_replies := _filter_templates(find_matching_templates(script.replies_by_topic, user_text), values):
        return [actions, topic_replies]
    return [actions, script.reactions, script.questions]


def _get_last_user_text(context: ChatContext) -> str:
    return next((message.body for message in reversed(context.messages) if message.sender is OcMessageSender.USER), "")


def _get_first_sentence(text: str) -> str:
    return _SENTENCE_SEPARATOR_PATTERN.split(text.replace("*", ""))[0].strip()


def _list_story_names(context: StoryContext) -> list[str]:
    return [*(character.name for character in context.characters), *_STORY_NAME_PATTERN.findall(context.preceding_text)]


def _get_actions(script: Script, context: ChatContext) -> Sequence[str]:
    personality = " ".join([*context.oc.traits, context.oc.speaking_style])
    return find_matching_templates(script.actions_by_personality, personality) or script.default_actions


def _select_memory(context: ChatContext) -> str:
    """Return the memory that shares the most words with the last user message. Ties are random."""
    user_words = set(_WORD_PATTERN.findall(_get_last_user_text(context).lower()))

    def count_shared_words(memory: str) -> int:
        return len(user_words.intersection(_WORD_PATTERN.findall(memory.lower())))

    return max(context.oc.memories, key=lambda memory: (count_shared_words(memory), random.random()), default="")


def _collect_chat_values(context: ChatContext) -> dict[str, str]:
    oc = context.oc
    return {
        "user": context.user_display_name,
        "name": oc.name,
        "trait": random.choice(oc.traits or [""]),
        "memory": _get_first_sentence(_select_memory(context)),
        "backstory": _get_first_sentence(oc.backstory),
        "appearance": _get_first_sentence(oc.appearance),
    }


def _filter_templates(templates: Sequence[str], values: dict[str, str]) -> list[str]:
    """Return the templates whose placeholders all have a non-empty value."""
    return [template for template in templates if all(values[name] for name in re.findall(r"{(\w+)}", template))]
