import asyncio

import pytest
from sqlalchemy import select, update

from app.models.ocs import OcVisibility
from app.models.posts import Post, PostKind, PostVisibility
from tests.factories.cards import create_card
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.posts import create_post


@pytest.fixture
async def image(session, integrations, user):
    return await create_image_media(session, integrations, user, is_ai_generated=True)


@pytest.fixture
async def oc(session, user):
    return await create_oc(session, user, name="Private name", traits=["Private trait"])


@pytest.fixture
async def card(session, user, image, oc):
    return await create_card(session, user, image, oc_id=oc.id)


async def publish_card(client, card):
    """Return the id of the post."""
    return (await client.post(f"/cards/{card.id}/publish")).json()["publishedPostId"]


async def list_public_post_ids(session):
    post_ids = await session.scalars(select(Post.id).where(Post.visibility == PostVisibility.PUBLIC))
    return list(map(str, post_ids))


async def test_concurrent_publish_requests_create_one_post(client, session, card):
    post_ids = await asyncio.gather(*(publish_card(client, card) for _ in range(5)))

    assert await list_public_post_ids(session) == [post_ids[0]]
    assert len(set(post_ids)) == 1


async def test_post_shows_the_card_and_its_image(client, other_client, card, image):
    post_id = await publish_card(client, card)

    post = (await other_client.get(f"/posts/{post_id}")).json()

    assert post["card"] == {"id": str(card.id), "template": "holo", "fields": card.fields}
    assert [media["id"] for media in post["media"]] == [str(image.id)]


async def test_post_of_a_generated_image_is_labelled_ai_generated(client, other_client, card):
    post_id = await publish_card(client, card)

    post = (await other_client.get(f"/posts/{post_id}")).json()

    assert post["isAiGenerated"] is True


async def test_post_discloses_nothing_about_the_oc(client, other_client, card, oc):
    post_id = await publish_card(client, card)

    response = (await other_client.get(f"/posts/{post_id}")).raise_for_status()

    assert [value for value in (str(oc.id), oc.name, *oc.traits) if value in response.text] == []


async def test_post_shows_an_edit_of_its_card(client, other_client, card, image):
    post_id = await publish_card(client, card)

    await client.put(f"/cards/{card.id}", json={"template": "ticket", "mediaId": str(image.id), "fields": card.fields})

    assert (await other_client.get(f"/posts/{post_id}")).json()["card"]["template"] == "ticket"


async def test_publishing_keeps_the_oc_private(client, session, card, oc):
    await publish_card(client, card)

    await session.refresh(oc)
    assert oc.visibility is OcVisibility.PRIVATE


async def test_unpublish_withdraws_the_post(client, session, card):
    await publish_card(client, card)

    response = await client.post(f"/cards/{card.id}/unpublish")

    assert response.json()["publishedPostId"] is None
    assert await list_public_post_ids(session) == []


async def test_delete_removes_the_post(client, session, card):
    await publish_card(client, card)

    await client.delete(f"/cards/{card.id}")

    assert await list_public_post_ids(session) == []


async def test_list_marks_only_the_card_of_a_hidden_post(client, session, user, card, image):
    await publish_card(client, card)
    hidden_card = await create_card(session, user, image)
    await create_post(session, user, kind=PostKind.CARD, ref_id=hidden_card.id, visibility=PostVisibility.HIDDEN)

    items = (await client.get("/cards")).json()["items"]

    assert {item["id"]: item["isHidden"] for item in items} == {str(card.id): False, str(hidden_card.id): True}


async def test_hidden_post_cannot_be_published_again(client, session, card):
    await publish_card(client, card)
    await session.execute(update(Post).values(visibility=PostVisibility.HIDDEN))
    await session.commit()
    await client.post(f"/cards/{card.id}/unpublish")

    response = await client.post(f"/cards/{card.id}/publish")

    assert (response.status_code, response.json()["code"]) == (403, "hidden_by_moderator")


async def test_card_with_hidden_image_cannot_be_published(client, session, integrations, card, image):
    image.hidden_at = integrations.clock.get_time()
    await session.commit()

    response = await client.post(f"/cards/{card.id}/publish")

    assert (response.status_code, response.json()["code"]) == (403, "hidden_by_moderator")


async def test_image_of_a_hidden_card_cannot_be_published_on_a_new_card(client, session, user, card, image):
    await create_post(session, user, kind=PostKind.CARD, ref_id=card.id, visibility=PostVisibility.HIDDEN)
    new_card = await create_card(session, user, image)

    response = await client.post(f"/cards/{new_card.id}/publish")

    assert (response.status_code, response.json()["code"]) == (403, "hidden_by_moderator")


async def test_image_of_hidden_fan_art_cannot_replace_that_of_a_published_card(
    client, session, integrations, user, card
):
    hidden_image = await create_image_media(session, integrations, user)
    await create_post(session, user, media_ids=[hidden_image.id], visibility=PostVisibility.HIDDEN)
    await publish_card(client, card)

    response = await client.put(
        f"/cards/{card.id}", json={"template": "holo", "mediaId": str(hidden_image.id), "fields": card.fields}
    )

    assert (response.status_code, response.json()["code"]) == (403, "hidden_by_moderator")
