import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.models.oc_messages import OcMessage, OcMessageSender
from tests.factories.media import create_image_media, create_video_media
from tests.factories.ocs import create_oc
from tests.factories.rows import insert_row

PROFILE = {
    "name": "Mira",
    "appearance": "Silver hair",
    "traits": ["curious", "gentle", "night owl"],
    "backstory": "She hears the stars.",
    "speakingStyle": "Soft",
    "greeting": "Hello!",
    "proactiveEnabled": True,
}


async def get_message_bodies(session):
    return list(await session.scalars(select(OcMessage.body).order_by(OcMessage.created_at)))


async def test_create_oc_stores_the_profile(client):
    oc = (await client.post("/oc", json=PROFILE)).json()

    response = await client.get(f"/oc/{oc['id']}")

    assert response.json().items() >= PROFILE.items()


async def test_create_oc_defaults_to_private_without_proactive_messages(client):
    response = await client.post("/oc", json={"name": "Mira"})

    assert response.status_code == 201
    assert response.json().items() >= {"visibility": "private", "proactiveEnabled": False}.items()


async def test_create_oc_trims_and_deduplicates_traits(client):
    response = await client.post("/oc", json={"name": "Mira", "traits": [" Shy ", "brave", "shy"]})

    assert response.json()["traits"] == ["Shy", "brave"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "  "),
        ("name", "a" * 41),
        ("backstory", "a" * 2_001),
        ("traits", list("abcdefghijk")),
        ("traits", ["a" * 31]),
        ("referenceMediaIds", [str(uuid4()) for _ in range(5)]),
        ("name", "\u200b"),
    ],
    ids=["blank_name", "long_name", "long_backstory", "eleven_traits", "long_trait", "five_references", "invisible"],
)
async def test_create_oc_names_the_field_that_violates_a_limit(client, field_name, value):
    response = await client.post("/oc", json={"name": "Mira", field_name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(field_name)


async def test_create_oc_returns_one_oc_for_a_repeated_request(client):
    request = {"clientRequestId": str(uuid4()), "name": "Mira"}

    responses = await asyncio.gather(*(client.post("/oc", json=request) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_create_oc_stores_the_greeting_as_the_first_message(client, session):
    await client.post("/oc", json={"name": "Mira", "greeting": "Hello!"})

    assert await get_message_bodies(session) == ["Hello!"]


async def test_create_oc_uses_the_first_reference_without_a_main_image(client, session, integrations, user):
    image_ids = [str((await create_image_media(session, integrations, user)).id) for _ in range(2)]

    response = await client.post("/oc", json={"name": "Mira", "referenceMediaIds": image_ids})

    assert response.json()["image"]["id"] == image_ids[0]


async def test_create_oc_returns_404_for_media_of_another_user(client, session, integrations, other_user):
    image = await create_image_media(session, integrations, other_user)

    response = await client.post("/oc", json={"name": "Mira", "referenceMediaIds": [str(image.id)]})

    assert response.status_code == 404


async def test_update_oc_keeps_omitted_fields(client):
    oc = (await client.post("/oc", json=PROFILE)).json()

    response = await client.patch(f"/oc/{oc['id']}", json={"name": "Juno"})

    assert response.json() == oc | {"name": "Juno"}


async def test_update_oc_sets_the_main_image(client, session, integrations, user):
    oc = await create_oc(session, user)
    image = await create_image_media(session, integrations, user)

    response = await client.patch(f"/oc/{oc.id}", json={"mainMediaId": str(image.id)})

    assert response.json()["image"]["id"] == str(image.id)


async def test_update_oc_rejects_a_video_as_the_main_image(client, session, integrations, user):
    oc = await create_oc(session, user)
    video = await create_video_media(session, integrations, user)

    response = await client.patch(f"/oc/{oc.id}", json={"mainMediaId": str(video.id)})

    assert response.json()["code"] == "media_unsupported"


async def test_update_oc_deletes_only_the_removed_image(client, session, integrations, user):
    main_image, reference_image = [await create_image_media(session, integrations, user) for _ in range(2)]
    oc = await create_oc(session, user, main_media_id=main_image.id, reference_media_ids=[reference_image.id])

    await client.patch(f"/oc/{oc.id}", json={"mainMediaId": None})

    await session.refresh(main_image)
    await session.refresh(reference_image)
    assert main_image.deleted_at is not None
    assert reference_image.deleted_at is None


@pytest.mark.parametrize(
    ("initial_greeting", "greeting", "expected"), [("", "Hi", ["Hi"]), ("Hello", "Hi", ["Hi"]), ("Hello", "", [])]
)
async def test_update_oc_replaces_the_greeting_of_an_unstarted_chat(
    client, session, initial_greeting, greeting, expected
):
    oc = (await client.post("/oc", json={"name": "Mira", "greeting": initial_greeting})).json()

    await client.patch(f"/oc/{oc['id']}", json={"greeting": greeting})

    assert await get_message_bodies(session) == expected


async def test_update_oc_keeps_the_greeting_of_a_started_chat(client, session):
    oc = (await client.post("/oc", json={"name": "Mira", "greeting": "Hello"})).json()
    await insert_row(session, OcMessage(oc_id=oc["id"], sender=OcMessageSender.USER, body="Hey"))

    await client.patch(f"/oc/{oc['id']}", json={"greeting": "Hi"})

    assert await get_message_bodies(session) == ["Hello", "Hey"]


async def test_delete_oc_removes_the_oc_and_its_chat(client, session):
    oc = (await client.post("/oc", json=PROFILE)).json()

    await client.delete(f"/oc/{oc['id']}")

    assert (await client.get(f"/oc/{oc['id']}")).status_code == 404
    assert await get_message_bodies(session) == []


async def test_delete_oc_deletes_its_images(client, session, integrations, user):
    image = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, main_media_id=image.id)

    await client.delete(f"/oc/{oc.id}")

    await session.refresh(image)
    assert image.deleted_at is not None


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_oc_writes_return_404_for_another_user(other_client, session, user, method):
    oc = await create_oc(session, user, visibility="public")

    response = await other_client.request(method, f"/oc/{oc.id}", json={"name": "Juno"})

    assert response.status_code == 404
