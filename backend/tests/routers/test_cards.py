import asyncio
from uuid import uuid4

import pytest

from app.integrations.safety_filter import SafetyVerdict
from tests.factories.cards import create_card
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc

FIELDS = {"title": "Mira", "subtitle": "Stargazer", "quote": "Every star is a song.", "traits": ["Curious"]}


@pytest.fixture
async def image(session, integrations, user):
    return await create_image_media(session, integrations, user)


def build_card_request(image, **overrides):
    return {"clientRequestId": str(uuid4()), "template": "holo", "mediaId": str(image.id), "fields": FIELDS} | overrides


async def test_created_card_is_stored_unpublished(client, image):
    created_card = (await client.post("/cards", json=build_card_request(image))).json()

    card = (await client.get(f"/cards/{created_card['id']}")).json()

    assert (card["fields"], card["image"]["id"], card["publishedPostId"]) == (FIELDS, str(image.id), None)


async def test_concurrent_repeats_of_a_request_create_one_card(client, image):
    request = build_card_request(image)

    responses = await asyncio.gather(*(client.post("/cards", json=request) for _ in range(4)))

    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.parametrize("fields", [{"title": "  "}, {"quote": "a" * 81}, {"traits": ["a", "b", "c", "d"]}])
async def test_fields_outside_their_limits_are_rejected(client, image, fields):
    response = await client.post("/cards", json=build_card_request(image, fields=FIELDS | fields))

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_image_of_another_user_is_not_found(other_client, image):
    response = await other_client.post("/cards", json=build_card_request(image))

    assert response.status_code == 404


async def test_oc_of_another_user_is_not_found(client, session, other_user, image):
    oc = await create_oc(session, other_user)

    response = await client.post("/cards", json=build_card_request(image, ocId=str(oc.id)))

    assert response.status_code == 404


@pytest.mark.parametrize("unsafe_text", ["Mira", "Stargazer", "song", "Curious"])
async def test_unsafe_text_in_any_field_is_blocked(client, integrations, image, unsafe_text):
    integrations.text_safety_filter.flag_substring(unsafe_text)

    response = await client.post("/cards", json=build_card_request(image))

    assert (response.status_code, response.json()["code"]) == (422, "content_blocked")


async def test_unsafe_image_is_blocked(client, integrations, image):
    integrations.image_safety_filter.verdict = SafetyVerdict.UNSAFE

    response = await client.post("/cards", json=build_card_request(image))

    assert (response.status_code, response.json()["code"]) == (422, "content_blocked")


async def test_update_replaces_the_content(client, session, user, image):
    card = await create_card(session, user, image)

    await client.put(f"/cards/{card.id}", json=build_card_request(image, template="ticket"))

    await session.refresh(card)
    assert (card.template, card.fields) == ("ticket", FIELDS)


async def test_blocked_update_keeps_the_previous_content(client, session, integrations, user, image):
    card = await create_card(session, user, image, fields={"title": "Juno"})
    integrations.text_safety_filter.flag_substring("Mira")

    await client.put(f"/cards/{card.id}", json=build_card_request(image))

    await session.refresh(card)
    assert card.fields == {"title": "Juno"}


async def test_update_releases_the_replaced_image(client, session, integrations, user, image):
    card = await create_card(session, user, image)
    new_image = await create_image_media(session, integrations, user)

    await client.put(f"/cards/{card.id}", json=build_card_request(new_image))

    await session.refresh(image)
    assert image.deleted_at is not None


async def test_delete_releases_the_image(client, session, user, image):
    card = await create_card(session, user, image)

    await client.delete(f"/cards/{card.id}")

    await session.refresh(image)
    assert image.deleted_at is not None


async def test_card_outlives_its_oc(client, session, user, image):
    oc = await create_oc(session, user)
    card = await create_card(session, user, image, oc_id=oc.id)

    await session.delete(oc)
    await session.commit()

    assert (await client.get(f"/cards/{card.id}")).json()["ocId"] is None


async def test_list_holds_only_own_cards_newest_first(client, session, user, other_user, image):
    older_card = await create_card(session, user, image)
    newer_card = await create_card(session, user, image)
    await create_card(session, other_user, image)

    response = await client.get("/cards")

    assert [card["id"] for card in response.json()["items"]] == [str(newer_card.id), str(older_card.id)]


async def test_list_statement_count_is_fixed(client, session, integrations, user, sql_statements):
    for _ in range(5):
        await create_card(session, user, await create_image_media(session, integrations, user))
    sql_statements.clear()

    await client.get("/cards")

    assert len(sql_statements) == 3


@pytest.mark.parametrize(
    ("method", "path_suffix"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/publish"), ("POST", "/unpublish")]
)
async def test_card_of_another_user_is_not_found(client, session, other_user, image, method, path_suffix):
    card = await create_card(session, other_user, image)

    response = await client.request(method, f"/cards/{card.id}{path_suffix}", json=build_card_request(image))

    assert response.status_code == 404
