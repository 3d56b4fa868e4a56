from enum import StrEnum, auto
from typing import Protocol


class SafetyVerdict(StrEnum):
    SAFE = auto()
    UNSAFE = auto()
    SELF_HARM = auto()


class TextSafetyFilter(Protocol):
    async def classify_text(self, text: str) -> SafetyVerdict:
        """Raises UnavailableError if there is no verdict."""


class ImageSafetyFilter(Protocol):
    async def classify_image(self, jpeg_content: bytes) -> SafetyVerdict:
        """Raises UnavailableError if there is no verdict."""
