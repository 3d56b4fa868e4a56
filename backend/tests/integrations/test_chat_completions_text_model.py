import json
from pathlib import Path

import httpx
import pytest

from app.core.config import TextModelSettings
from app.core.errors import UnavailableError
from app.integrations.chat_completions_text_model import ChatCompletionsTextModel
from app.integrations.text_model import ModelOutput
from tests.factories.oc_messages import build_chat_context, build_story_context

# Response bodies recorded from llama.cpp build 9222 with random weights.
RECORDING_DIRECTORY = Path(__file__).parent / "recorded_streams"
DONE_EVENT = b"data: [DONE]\n\n"


def read_recording(name):
    return (RECORDING_DIRECTORY / f"{name}.body").read_bytes()


def encode_event(content=None, finish_reason=None):
    event = {"choices": [{"delta": {"content": content}, "finish_reason": finish_reason}]}
    return f"data: {json.dumps(event, ensure_ascii=False)}\n\n".encode()


class SingleByteStream(httpx.AsyncByteStream):
    """Delivers body one byte at a time, then raises error if that is set."""

    def __init__(self, body, error=None):
        self._body = body
        self._error = error
        self.is_closed = False

    async def __aiter__(self):
        for byte in self._body:
            yield bytes([byte])
        if self._error:
            raise self._error

    async def aclose(self):
        self.is_closed = True


@pytest.fixture
def requests():
    return []


@pytest.fixture
def create_model(requests):
    def create_model(stream, status_code=200, **settings_fields):
        def handle_request(request):
            requests.append(request)
            return httpx.Response(status_code, stream=stream)

        settings = TextModelSettings(url="http://model.test/v1", name="chat", **settings_fields)
        return ChatCompletionsTextModel(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)), settings)

    return create_model


async def read_reply(model):
    chunks = [chunk async for chunk in model.stream_reply(build_chat_context())]
    return ModelOutput("".join(chunk.text for chunk in chunks), chunks[-1].is_truncated)


@pytest.mark.parametrize(
    ("recording_name", "expected_output"),
    [
        ("stream_normal", ModelOutput("iioswe")),
        ("stream_usage", ModelOutput("iioswe")),
        ("stream_unicode_line_separator", ModelOutput("a\u2028b")),
        ("stream_length", ModelOutput("iiosf", is_truncated=True)),
        ("stream_reasoning_inline", ModelOutput("iiosw", is_truncated=True)),
        ("stream_reasoning_only", ModelOutput("", is_truncated=True)),
    ],
)
async def test_recorded_stream_yields_its_text(create_model, recording_name, expected_output):
    model = create_model(SingleByteStream(read_recording(recording_name)))

    assert await read_reply(model) == expected_output


@pytest.mark.parametrize(
    "body",
    [
        encode_event("안녕🎤") + encode_event(finish_reason="stop") + DONE_EVENT,
        encode_event("") + b": keep-alive\n\n:\n\n" + encode_event("안녕🎤", "stop") + DONE_EVENT,
        encode_event("안녕🎤", "stop").replace(b"\n", b"\r\n").replace(b"data: ", b"data:"),
    ],
    ids=["plain", "comments", "crlf_without_space"],
)
async def test_multibyte_text_is_exact_when_bytes_arrive_singly(create_model, body):
    assert await read_reply(create_model(SingleByteStream(body))) == ModelOutput("안녕🎤")


@pytest.mark.parametrize(
    ("recording_name", "status_code"),
    [("error_context_overflow", 400), ("error_wrong_api_key", 401), ("error_model_loading", 503)],
)
async def test_recorded_error_response_raises_unavailable(create_model, recording_name, status_code):
    model = create_model(SingleByteStream(read_recording(recording_name)), status_code)

    with pytest.raises(UnavailableError, match=f"HTTP status {status_code}"):
        await read_reply(model)


@pytest.mark.parametrize(
    ("stream", "expected_cause"),
    [
        (SingleByteStream(read_recording("stream_midstream_error")), "error event"),
        (SingleByteStream(encode_event("Hi.", "stop") + b'data: {"error": {}}\n\n' + DONE_EVENT), "error event"),
        (SingleByteStream(encode_event("Hi.") + DONE_EVENT), "finish_reason None"),
        (SingleByteStream(encode_event("Hi.", "abort") + DONE_EVENT), "finish_reason abort"),
        (SingleByteStream(b"<html>Welcome</html>\n"), "finish_reason None"),
        (SingleByteStream(b"data: {invalid\n\n"), "ValidationError"),
        (SingleByteStream(encode_event("Hi."), httpx.ReadTimeout("")), "ReadTimeout"),
    ],
)
async def test_incomplete_stream_raises_unavailable(create_model, stream, expected_cause):
    with pytest.raises(UnavailableError, match=expected_cause):
        await read_reply(create_model(stream))


async def test_request_follows_the_settings(create_model, requests):
    extra_body = {"reasoning_effort": "none"}
    model = create_model(SingleByteStream(read_recording("stream_normal")), api_key="key", extra_body=extra_body)

    await read_reply(model)

    [request] = requests
    expected_fields = {"model": "chat", "stream": True, "max_tokens": 400, "reasoning_effort": "none"}
    assert request.url == "http://model.test/v1/chat/completions"
    assert request.headers["Authorization"] == "Bearer key"
    assert json.loads(request.content).items() >= expected_fields.items()


async def test_proactive_message_joins_the_stream(create_model):
    model = create_model(SingleByteStream(read_recording("stream_length")))

    assert await model.generate_proactive_message(build_chat_context()) == ModelOutput("iiosf", is_truncated=True)


async def test_closing_the_stream_closes_the_response(create_model):
    response_stream = SingleByteStream(read_recording("stream_normal"))
    model_stream = create_model(response_stream).stream_continuation(build_story_context())
    await anext(model_stream)

    await model_stream.aclose()

    assert response_stream.is_closed
