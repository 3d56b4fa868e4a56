import asyncio

import pytest
from sqlalchemy import select, update

from app.integrations.safety_filter import SafetyVerdict
from app.models.ocs import Oc
from app.models.posts import Post, PostVisibility
from app.services.community.post_access import IS_POST_PUBLIC
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.users import create_block
from tests.polling import wait_until


@pytest.fixture
async def public_oc_url(client):
    response = await client.post("/oc", json={"name": "Mira", "visibility": "public"})
    return f"/oc/{response.json()['id']}"


async def get_public_post_kinds(session):
    return list(await session.scalars(select(Post.kind).where(IS_POST_PUBLIC)))


async def test_create_oc_publishes_a_public_oc(client, session):
    await client.post("/oc", json={"name": "Mira", "visibility": "public"})

    assert await get_public_post_kinds(session) == ["oc_share"]


async def test_concurrent_publish_requests_create_one_post(client, session, user):
    oc = await create_oc(session, user)

    responses = await asyncio.gather(*(client.patch(f"/oc/{oc.id}", json={"visibility": "public"}) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3
    assert await get_public_post_kinds(session) == ["oc_share"]


async def test_unpublish_withdraws_the_post(client, session, public_oc_url):
    await client.patch(public_oc_url, json={"visibility": "private"})

    assert await get_public_post_kinds(session) == []


async def test_delete_oc_withdraws_the_post(client, session, public_oc_url):
    await client.delete(public_oc_url)

    assert await get_public_post_kinds(session) == []


async def test_republish_returns_403_after_a_moderator_hid_the_post(client, session, public_oc_url):
    await session.execute(update(Post).values(visibility=PostVisibility.HIDDEN))
    await session.commit()
    await client.patch(public_oc_url, json={"visibility": "private"})

    response = await client.patch(public_oc_url, json={"visibility": "public"})

    assert (response.status_code, response.json()["code"]) == (403, "hidden_by_moderator")
    assert (await client.get(public_oc_url)).json()["visibility"] == "private"


async def test_create_oc_rejects_an_unsafe_public_profile(client, integrations):
    integrations.text_safety_filter.flag_substring("flagged")

    response = await client.post("/oc", json={"name": "Mira", "traits": ["flagged"], "visibility": "public"})

    assert response.json()["code"] == "content_blocked"


@pytest.mark.parametrize("field_name", ["name", "appearance", "backstory", "speaking_style", "greeting"])
async def test_publish_rejects_unsafe_text_that_was_saved_privately(client, session, integrations, user, field_name):
    oc = await create_oc(session, user, **{field_name: "flagged"})
    integrations.text_safety_filter.flag_substring("flagged")

    response = await client.patch(f"/oc/{oc.id}", json={"visibility": "public"})

    assert response.json()["code"] == "content_blocked"


async def test_publish_returns_409_if_the_oc_changes_during_the_safety_check(client, session, integrations, user):
    oc = await create_oc(session, user)
    await session.execute(update(Oc).values(backstory="unchecked"))

    publish_task = asyncio.create_task(client.patch(f"/oc/{oc.id}", json={"visibility": "public"}))
    await wait_until(lambda: integrations.text_safety_filter.classified_texts)
    await session.commit()

    assert (await publish_task).status_code == 409


async def test_update_oc_keeps_a_public_profile_after_an_unsafe_edit(client, integrations, public_oc_url):
    integrations.text_safety_filter.flag_substring("flagged")

    response = await client.patch(public_oc_url, json={"name": "flagged"})

    assert response.json()["code"] == "content_blocked"
    assert (await client.get(public_oc_url)).json()["name"] == "Mira"


async def test_update_oc_rejects_an_unsafe_image_on_a_public_oc(client, session, integrations, user, public_oc_url):
    image = await create_image_media(session, integrations, user)
    integrations.image_safety_filter.verdict = SafetyVerdict.UNSAFE

    response = await client.patch(public_oc_url, json={"mainMediaId": str(image.id)})

    assert response.json()["code"] == "content_blocked"


async def test_update_oc_skips_the_filter_if_the_public_profile_is_unchanged(client, integrations, public_oc_url):
    integrations.text_safety_filter.classified_texts.clear()

    await client.patch(public_oc_url, json={"name": "Mira", "proactiveEnabled": True})

    assert integrations.text_safety_filter.classified_texts == []


async def test_get_oc_shows_a_public_oc_to_another_user(other_client, user, public_oc_url):
    oc = (await other_client.get(public_oc_url)).json()

    assert (oc["name"], oc["owner"]["handle"], oc["isOwn"]) == ("Mira", user.handle, False)


async def test_get_oc_omits_memories(other_client, session, user):
    oc = await create_oc(session, user, visibility="public", memories=["Sam lives in Osaka"])

    response = await other_client.get(f"/oc/{oc.id}")

    assert response.status_code == 200
    assert "Osaka" not in response.text


async def test_get_oc_returns_404_for_a_private_oc_of_another_user(other_client, session, user):
    oc = await create_oc(session, user)

    assert (await other_client.get(f"/oc/{oc.id}")).status_code == 404


async def test_get_oc_returns_404_for_a_blocked_user(other_client, session, user, other_user, public_oc_url):
    await create_block(session, user, other_user)

    assert (await other_client.get(public_oc_url)).status_code == 404


async def test_get_oc_shows_a_hidden_oc_to_its_owner_only(client, other_client, session, integrations, user):
    oc = await create_oc(session, user, visibility="public", hidden_at=integrations.clock.get_time())

    assert (await client.get(f"/oc/{oc.id}")).json()["isHidden"]
    assert (await other_client.get(f"/oc/{oc.id}")).status_code == 404
