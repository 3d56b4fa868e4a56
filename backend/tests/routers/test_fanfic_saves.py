import asyncio
from uuid import uuid4

import pytest

from tests.factories.fanfics import build_save_request, create_fanfic


@pytest.fixture
async def fanfic_url(session, user):
    return f"/fanfic/{(await create_fanfic(session, user)).id}"


async def list_excerpts(client):
    return sorted(item["excerpt"] for item in (await client.get("/fanfic")).json()["items"])


async def test_save_increments_version(client, fanfic_url):
    response = await client.put(fanfic_url, json=build_save_request("She stayed."))

    assert response.json() == {"version": 2, "publication": None, "conflictCopyId": None}


async def test_save_creates_story_with_client_id(client):
    fanfic_url = f"/fanfic/{uuid4()}"

    await client.put(fanfic_url, json=build_save_request("Written offline.", baseVersion=0))

    assert (await client.get(fanfic_url)).json()["excerpt"] == "Written offline."


async def test_save_restores_story_deleted_on_another_device(client, fanfic_url):
    await client.delete(fanfic_url)

    await client.put(fanfic_url, json=build_save_request("Still here."))

    assert await list_excerpts(client) == ["Still here."]


async def test_pending_continuation_round_trips(client, fanfic_url):
    pending_continuation = {"from": 10, "to": 15, "text": " Then"}

    await client.put(fanfic_url, json=build_save_request("She left. Then", pendingContinuation=pending_continuation))

    assert (await client.get(fanfic_url)).json()["pendingContinuation"] == pending_continuation


async def test_conflict_keeps_text_of_other_device_as_copy(client, fanfic_url):
    await client.put(fanfic_url, json=build_save_request("From the tablet."))

    response = await client.put(fanfic_url, json=build_save_request("From the phone."))

    conflict_copy = (await client.get(f"/fanfic/{response.json()['conflictCopyId']}")).json()
    assert (conflict_copy["excerpt"], conflict_copy["isConflictCopy"]) == ("From the tablet.", True)
    assert (await client.get(fanfic_url)).json()["excerpt"] == "From the phone."


async def test_concurrent_saves_keep_every_text(client, fanfic_url):
    texts = ["First.", "Second.", "Third."]

    await asyncio.gather(*(client.put(fanfic_url, json=build_save_request(text)) for text in texts))

    assert await list_excerpts(client) == texts


async def test_identical_text_from_two_devices_creates_no_copy(client, fanfic_url):
    await client.put(fanfic_url, json=build_save_request("Same."))

    await client.put(fanfic_url, json=build_save_request("Same."))

    assert await list_excerpts(client) == ["Same."]


async def test_save_after_lost_response_creates_no_copy(client, fanfic_url):
    draft_id = str(uuid4())
    await client.put(fanfic_url, json=build_save_request("One.", draftId=draft_id))

    await client.put(fanfic_url, json=build_save_request("One. Two.", draftId=draft_id, draftRevision=2))

    assert await list_excerpts(client) == ["One. Two."]


async def test_delayed_save_does_not_overwrite_later_revision(client, fanfic_url):
    draft_id = str(uuid4())
    await client.put(fanfic_url, json=build_save_request("One. Two.", draftId=draft_id, draftRevision=2))

    await client.put(fanfic_url, json=build_save_request("One.", draftId=draft_id))

    assert await list_excerpts(client) == ["One. Two."]


async def test_save_without_body_is_rejected(client, fanfic_url):
    request = build_save_request("Unused.")
    del request["bodyJson"]

    response = await client.put(fanfic_url, json=request)

    assert response.status_code == 422


async def test_another_user_cannot_save_story(client, other_client, fanfic_url):
    response = await other_client.put(fanfic_url, json=build_save_request("Mine."))

    assert response.status_code == 404
    assert await list_excerpts(client) == ["She left."]
