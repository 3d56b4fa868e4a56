import asyncio

import pytest


@pytest.fixture
def memories_url(chat):
    return f"/oc/{chat.oc.id}/memories"


async def test_replace_stores_trimmed_distinct_memories(client, memories_url):
    await client.put(memories_url, json={"memories": ["Replaced"]})

    await client.put(memories_url, json={"memories": [" Likes tea ", "Has a cat", "Likes tea"]})

    assert (await client.get(memories_url)).json() == {"memories": ["Likes tea", "Has a cat"]}


@pytest.mark.parametrize("memories", [list("abcdefghijk"), ["a" * 201], [" "]], ids=["too_many", "too_long", "blank"])
async def test_replace_rejects_invalid_memories(client, memories_url, memories):
    response = await client.put(memories_url, json={"memories": memories})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_add_appends_a_repeated_memory_once(client, memories_url):
    for text in ["Likes tea", "Has a cat", "Likes tea"]:
        response = await client.post(memories_url, json={"text": text})

    assert response.json() == {"memories": ["Likes tea", "Has a cat"]}


async def test_concurrent_additions_stop_at_10_memories(client, memories_url):
    responses = await asyncio.gather(*(client.post(memories_url, json={"text": str(index)}) for index in range(11)))

    assert [response.json()["code"] for response in responses if response.is_error] == ["memory_limit"]
    assert len((await client.get(memories_url)).json()["memories"]) == 10


@pytest.mark.parametrize(("method", "body"), [("PUT", {"memories": ["flagged"]}), ("POST", {"text": "flagged"})])
async def test_flagged_memory_is_not_stored(client, integrations, memories_url, method, body):
    integrations.text_safety_filter.flag_substring("flagged")

    response = await client.request(method, memories_url, json=body)

    assert (response.status_code, response.json()["code"]) == (422, "content_blocked")
    assert (await client.get(memories_url)).json() == {"memories": []}


async def test_memories_reach_the_model_after_the_chat_is_cleared(chat, client, memories_url, text_model):
    await client.post(memories_url, json={"text": "Likes tea"})
    await chat.clear_messages()

    await chat.send_message()

    assert text_model.chat_contexts[0].oc.memories == ["Likes tea"]


@pytest.mark.parametrize(("method", "body"), [("GET", None), ("PUT", {"memories": []}), ("POST", {"text": "a"})])
async def test_memories_of_a_public_oc_are_404_for_another_user(create_chat, other_client, method, body):
    chat = await create_chat(visibility="public")

    response = await other_client.request(method, f"/oc/{chat.oc.id}/memories", json=body)

    assert response.status_code == 404


async def test_public_oc_response_omits_memories(create_chat, other_client):
    chat = await create_chat(visibility="public", memories=["Likes tea"])

    response = await other_client.get(f"/oc/{chat.oc.id}")

    assert response.status_code == 200
    assert "Likes tea" not in response.text
