"""The TextModel for an OpenAI-compatible server, such as llama.cpp, vLLM or Ollama."""

from collections.abc import AsyncIterator

import httpx
from pydantic import BaseModel, JsonValue

from app.core.config import TextModelSettings
from app.integrations.chat_completions import open_chat_completion
from app.integrations.model_server import build_model_error
from app.integrations.text_model import ChatContext, ModelOutput, ModelStream, StoryContext
from app.integrations.text_prompts import (
    PromptMessage,
    build_continuation_prompt,
    build_proactive_prompt,
    build_reply_prompt,
)

REPLY_MAX_TOKENS = 400
PROACTIVE_MESSAGE_MAX_TOKENS = 200
CONTINUATION_MAX_TOKENS = 800
READ_TIMEOUT_SECONDS = 50


class _Delta(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    delta: _Delta = _Delta()
    finish_reason: str | None = None


class _StreamEvent(BaseModel):
    choices: list[_Choice] = []
    error: JsonValue = None


class ChatCompletionsTextModel:
    def __init__(self, http_client: httpx.AsyncClient, settings: TextModelSettings) -> None:
        self._http_client = http_client
        self._settings = settings

    def stream_reply(self, context: ChatContext) -> ModelStream:
        return self._stream_completion(build_reply_prompt(context), REPLY_MAX_TOKENS)

    async def generate_proactive_message(self, context: ChatContext) -> ModelOutput:
        stream = self._stream_completion(build_proactive_prompt(context), PROACTIVE_MESSAGE_MAX_TOKENS)
        chunks = [chunk async for chunk in stream]
        return ModelOutput("".join(chunk.text for chunk in chunks), any(chunk.is_truncated for chunk in chunks))

    def stream_continuation(self, context: StoryContext) -> ModelStream:
        return self._stream_completion(build_continuation_prompt(context), CONTINUATION_MAX_TOKENS)

    async def _stream_completion(self, messages: list[PromptMessage], max_tokens: int) -> ModelStream:
        body = {"max_tokens": max_tokens, **self._settings.extra_body, "messages": messages, "stream": True}
        finish_reason = None
        async with open_chat_completion(self._http_client, self._settings, body, READ_TIMEOUT_SECONDS) as response:
            async for event in _parse_events(response):
                if event.error is not None:
                    raise build_model_error(self._settings, "the stream holds an error event")
                for choice in event.choices:
                    finish_reason = choice.finish_reason or finish_reason
                    yield ModelOutput(choice.delta.content or "", is_truncated=finish_reason == "length")
        if finish_reason in (None, "abort", "error"):
            raise build_model_error(self._settings, f"the stream ended with finish_reason {finish_reason}")


async def _parse_events(response: httpx.Response) -> AsyncIterator[_StreamEvent]:
    # aiter_lines also splits on U+2028, which llama.cpp sends unescaped, so the lines are split as bytes.
    partial_line = b""
    async for received_bytes in response.aiter_bytes():
        *lines, partial_line = (partial_line + received_bytes).split(b"\n")
        for line in lines:
            field_name, _, value = line.partition(b":")
            if field_name == b"data" and value.strip() != b"[DONE]":
                yield _StreamEvent.model_validate_json(value)
