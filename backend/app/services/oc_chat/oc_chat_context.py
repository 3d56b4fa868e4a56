"""What the model receives for a chat, and the rules for its output. Replies and proactive messages share both."""

import re
from collections.abc import Sequence
from zoneinfo import ZoneInfo

from app.integrations.container import Integrations
from app.integrations.text_model import ChatContext
from app.models.oc_messages import OcMessage
from app.models.ocs import Oc
from app.models.users import User
from app.schemas.oc_messages import MAX_MESSAGE_LENGTH
from app.services.oc_chat.oc_chat_history import CONTEXT_MESSAGE_COUNT
from app.services.text_generation.text_cleanup import CleanupRules

GENERIC_USER_NAMES = ("User", "Human", "{{user}}")

# Japanese has no space between a sentence and the next action.
_OPEN_ACTION_PATTERN = re.compile(r"(?:^|[\s。！？])\*[^\s*][^*\n]*\Z")
_EMPTY_ACTION_PATTERN = re.compile(r"(?<=[。！？])\*\Z")


def build_chat_context(integrations: Integrations, user: User, oc: Oc, messages: Sequence[OcMessage]) -> ChatContext:
    return ChatContext(
        oc=oc,
        user_display_name=user.display_name,
        user_local_time=integrations.clock.get_time().astimezone(ZoneInfo(user.time_zone)),
        messages=messages[-CONTEXT_MESSAGE_COUNT:],
    )


def build_profile_text(user: User, oc: Oc) -> str:
    """Return the user-written parts of the prompt other than messages, for the safety filter."""
    texts = [user.display_name, oc.name, oc.appearance, *oc.traits, oc.backstory, oc.speaking_style, oc.greeting]
    return "\n".join(filter(None, [*texts, *oc.memories]))


def build_cleanup_rules(user: User, oc: Oc) -> CleanupRules:
    return CleanupRules(
        max_length=MAX_MESSAGE_LENGTH,
        own_names=_list_name_forms(oc.name),
        user_names=[*_list_name_forms(user.display_name), *GENERIC_USER_NAMES],
    )


def close_open_action(text: str) -> str:
    """If Stop or a length limit ended text inside an *action*, close the action, or remove it if it is empty."""
    if text.count("*") % 2 == 0:
        return text
    return f"{text}*" if _OPEN_ACTION_PATTERN.search(text) else _EMPTY_ACTION_PATTERN.sub("", text)


def _list_name_forms(full_name: str) -> list[str]:
    first_name, separator, _ = full_name.partition(" ")
    return [full_name, first_name] if separator else [full_name]
