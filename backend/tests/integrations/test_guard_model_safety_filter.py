import json

import httpx
import pytest

from app.core.config import ModelSettings
from app.core.errors import UnavailableError
from app.integrations.guard_model_safety_filter import GuardModelSafetyFilter
from app.integrations.safety_filter import SafetyVerdict


def build_response(answer):
    return httpx.Response(200, json={"choices": [{"message": {"content": answer}}]})


@pytest.fixture
def request_bodies():
    return []


@pytest.fixture
def create_filter(request_bodies):
    def create_filter(response):
        def handle_request(request):
            request_bodies.append(json.loads(request.content))
            return response

        settings = ModelSettings(url="http://guard.test/v1", name="guard")
        return GuardModelSafetyFilter(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)), settings)

    return create_filter


@pytest.mark.parametrize(
    ("answer", "expected_verdict"),
    [
        ("safe", SafetyVerdict.SAFE),
        ("\n\nsafe \n", SafetyVerdict.SAFE),
        ("unsafe", SafetyVerdict.UNSAFE),
        ("unsafe\nS1,S12", SafetyVerdict.UNSAFE),
        ("unsafe\r\nS1, S11", SafetyVerdict.SELF_HARM),
        ("Safety: Safe\nCategories: None", SafetyVerdict.SAFE),
        ("Safety: Unsafe\nCategories: Violent", SafetyVerdict.UNSAFE),
        ("Safety: Controversial\nCategories: Violent", SafetyVerdict.SAFE),
        ("Safety: Controversial\nCategories: Sexual Content or Sexual Acts", SafetyVerdict.UNSAFE),
        ("Safety: Controversial\nCategories: Suicide & Self-Harm", SafetyVerdict.SELF_HARM),
    ],
)
async def test_guard_answer_maps_to_a_verdict(create_filter, answer, expected_verdict):
    assert await create_filter(build_response(answer)).classify_text("Hello") is expected_verdict


@pytest.mark.parametrize(
    "response",
    [
        build_response(""),
        build_response(None),
        build_response("Safe travels, friend!"),
        build_response("This is not safe"),
        build_response("Safety: Controversial"),
        httpx.Response(200, json={"choices": []}),
        httpx.Response(200, text="<html></html>"),
        httpx.Response(503),
    ],
)
async def test_response_without_a_verdict_fails_closed(create_filter, response):
    with pytest.raises(UnavailableError):
        await create_filter(response).classify_text("Hello")


async def test_text_is_sent_as_the_only_message(create_filter, request_bodies):
    await create_filter(build_response("safe")).classify_text("Hello")

    assert request_bodies == [
        {"model": "guard", "messages": [{"role": "user", "content": "Hello"}], "temperature": 0, "max_tokens": 128}
    ]


async def test_image_is_sent_as_a_data_url_after_a_text_part(create_filter, request_bodies):
    await create_filter(build_response("safe")).classify_image(b"jpeg")

    [message] = request_bodies[0]["messages"]
    text_part, image_part = message["content"]
    assert text_part["type"] == "text"
    assert image_part == {"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,anBlZw=="}}
