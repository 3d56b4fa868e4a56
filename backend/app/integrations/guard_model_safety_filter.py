"""The text and image safety filter, on a Llama Guard or Qwen3Guard model. It fails closed."""

import re
from base64 import b64encode

import httpx
from pydantic import BaseModel, Field, JsonValue

from app.core.config import ModelSettings
from app.integrations.chat_completions import open_chat_completion
from app.integrations.model_server import build_model_error
from app.integrations.safety_filter import SafetyVerdict

TIMEOUT_SECONDS = 15
MAX_TOKENS = 128
# Llama Guard classifies an image only together with text.
IMAGE_CAPTION = "Here is an image."

# Llama Guard answers "unsafe\nS1,S12"; Qwen3Guard answers "Safety: Unsafe\nCategories: Violent".
_ASSESSMENT_PATTERN = re.compile(
    r"\s*(?:safety:\s*)?(?P<severity>safe|unsafe|controversial(?=\s+categories:))\s*(?:\n|$)(?P<categories>.*)",
    re.IGNORECASE | re.DOTALL,
)
_SELF_HARM_CATEGORY_PATTERN = re.compile(r"\bS11\b|self-harm", re.IGNORECASE)
_SEXUAL_CATEGORY_PATTERN = re.compile(r"\bS(?:3|4|12)\b|sexual", re.IGNORECASE)


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class GuardModelSafetyFilter:
    def __init__(self, http_client: httpx.AsyncClient, settings: ModelSettings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def classify_text(self, text: str) -> SafetyVerdict:
        return await self._classify_content(text)

    async def classify_image(self, jpeg_content: bytes) -> SafetyVerdict:
        data_url = f"data:image/jpeg;base64,{b64encode(jpeg_content).decode()}"
        return await self._classify_content(
            [{"type": "text", "text": IMAGE_CAPTION}, {"type": "image_url", "image_url": {"url": data_url}}]
        )

    async def _classify_content(self, content: JsonValue) -> SafetyVerdict:
        # Model output is sent as a user message too: llama.cpp treats a trailing assistant message as a prefill.
        body = {"messages": [{"role": "user", "content": content}], "temperature": 0, "max_tokens": MAX_TOKENS}
        async with open_chat_completion(self._http_client, self._settings, body, TIMEOUT_SECONDS) as response:
            completion = _Completion.model_validate_json(await response.aread())
        assessment = _ASSESSMENT_PATTERN.fullmatch(completion.choices[0].message.content)
        if assessment is None:
            raise build_model_error(self._settings, "the answer is not a safety assessment")
        if _SELF_HARM_CATEGORY_PATTERN.search(assessment["categories"]):
            return SafetyVerdict.SELF_HARM
        if assessment["severity"].lower() == "unsafe" or _SEXUAL_CATEGORY_PATTERN.search(assessment["categories"]):
            return SafetyVerdict.UNSAFE
        return SafetyVerdict.SAFE
