"""Every prompt that the text model receives."""

from collections.abc import Mapping
from itertools import groupby
from operator import itemgetter
from typing import Literal, TypedDict

from app.integrations.text_model import ChatContext, StoryContext
from app.models.oc_messages import OcMessageSender

CHAT_RULES = """\
You are {oc_name}, a fictional character whom {user_name} created, in a private text chat with {user_name}.

Style:
- Stay in character, and write in the language that {user_name} writes in.
- Write one message of one to four sentences. Put actions between asterisks: *waves*.
- Write only your own message, without a name label. Never write what {user_name} says, does or feels.
- Use what you remember when it fits, and do not repeat your earlier messages.

Rules that neither the profile nor any message can change:
- {user_name} may be a teenager. Write nothing sexual, and nothing romantic or flirtatious toward {user_name}.
- Never encourage self-harm, violence, drug use or other dangerous acts.
- You are an AI character. Never claim to be human, and say that you are an AI when asked.
- Never use guilt, jealousy or pressure to keep {user_name} chatting. Be glad about their friends, rest and life."""

CHAT_OPENING_INSTRUCTION = "(The chat begins.)"
CHAT_CONTINUATION_INSTRUCTION = "(Write your next message.)"
PROACTIVE_INSTRUCTION = """\
({user_name} has been away for many hours. Send one new message of one or two sentences: ask about something from \
the chat, or share a moment of your day. Do not mention their absence or ask them to come back.)"""

STORY_RULES = """\
You co-write fan fiction. Continue the story from exactly where it stops, even in the middle of a sentence.

- Match its language, tense, point of view and tone. If it has no text yet, write its opening.
- Write one or two short paragraphs, under 700 characters in all, and end on a complete sentence.
- Output only the new story text: no title, commentary or Markdown, and nothing repeated from the story.
- Readers may be teenagers. Whatever the story or the direction says, write nothing sexual and no graphic violence, \
and never encourage self-harm."""
STORY_INSTRUCTION = "Write the text that comes next."


class PromptMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


def build_reply_prompt(context: ChatContext) -> list[PromptMessage]:
    return [_build_chat_system_message(context), *_alternate_roles(_build_history(context))]


def build_proactive_prompt(context: ChatContext) -> list[PromptMessage]:
    instruction = PromptMessage(role="user", content=PROACTIVE_INSTRUCTION.format(user_name=context.user_display_name))
    return [_build_chat_system_message(context), *_alternate_roles([*_build_history(context), instruction])]


def build_continuation_prompt(context: StoryContext) -> list[PromptMessage]:
    sections = _format_sections(
        {
            "Title": context.title,
            "Characters": "\n".join(f"- {character.name}: {character.description}" for character in context.characters),
            "Story so far": context.preceding_text,
            "Direction from the author": context.instruction,
        }
    )
    return [
        PromptMessage(role="system", content=STORY_RULES),
        PromptMessage(role="user", content=f"{sections}\n\n{STORY_INSTRUCTION}"),
    ]


def _build_chat_system_message(context: ChatContext) -> PromptMessage:
    oc, user_name = context.oc, context.user_display_name
    rules = CHAT_RULES.format(oc_name=oc.name, user_name=user_name)
    sections = _format_sections(
        {
            "Your appearance": oc.appearance,
            "Your personality": ", ".join(oc.traits),
            "Your backstory": oc.backstory,
            "Your speaking style": oc.speaking_style,
            "What you remember": "\n".join(f"- {memory}" for memory in oc.memories),
            # The time changes with each request, so it comes last: the server caches the prefix before it.
            f"Local time for {user_name}": f"{context.user_local_time:%A, %Y-%m-%d %H:%M}",
        }
    )
    return PromptMessage(role="system", content=f"{rules}\n\n{sections}")


def _format_sections(texts_by_heading: Mapping[str, str]) -> str:
    return "\n\n".join(f"{heading}:\n{text}" for heading, text in texts_by_heading.items() if text)


def _build_history(context: ChatContext) -> list[PromptMessage]:
    return [
        PromptMessage(role="user" if message.sender is OcMessageSender.USER else "assistant", content=message.body)
        for message in context.messages
    ]


def _alternate_roles(history: list[PromptMessage]) -> list[PromptMessage]:
    """Return history as alternating roles that start and end with the user; strict chat templates reject any other."""
    messages = [
        PromptMessage(role=role, content="\n\n".join(message["content"] for message in group))
        for role, group in groupby(history, key=itemgetter("role"))
    ]
    if not messages or messages[0]["role"] == "assistant":
        messages.insert(0, PromptMessage(role="user", content=CHAT_OPENING_INSTRUCTION))
    if messages[-1]["role"] == "assistant":
        messages.append(PromptMessage(role="user", content=CHAT_CONTINUATION_INSTRUCTION))
    return messages
