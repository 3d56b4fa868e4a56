from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.models.oc_messages import OcMessage
from app.models.ocs import Oc


@dataclass(frozen=True)
class ChatContext:
    oc: Oc
    user_display_name: str
    user_local_time: datetime
    # Oldest first.
    messages: Sequence[OcMessage]


@dataclass(frozen=True)
class StoryCharacter:
    name: str
    description: str


@dataclass(frozen=True)
class StoryContext:
    title: str
    characters: Sequence[StoryCharacter]
    preceding_text: str
    instruction: str


@dataclass(frozen=True)
class ModelOutput:
    """Raw model text: one chunk of a stream, or a whole message."""

    text: str
    # True if the token limit ended the output after text.
    is_truncated: bool = False


# Closing the generator cancels the model request.
ModelStream = AsyncGenerator[ModelOutput, None]


class TextModel(Protocol):
    """Each method raises UnavailableError if the model fails."""

    def stream_reply(self, context: ChatContext) -> ModelStream: ...

    async def generate_proactive_message(self, context: ChatContext) -> ModelOutput: ...

    def stream_continuation(self, context: StoryContext) -> ModelStream: ...
