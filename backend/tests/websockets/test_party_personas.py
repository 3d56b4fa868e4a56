from datetime import UTC, datetime

import pytest

from app.integrations.safety_filter import SafetyVerdict
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc
from tests.factories.party import create_room
from tests.websockets.party_events import list_stored_messages, send_message


@pytest.fixture
async def room(session, user):
    return await create_room(session, user)


@pytest.fixture
async def send_as_oc(connect_socket, user, room):
    socket = await connect_socket(user)
    return lambda oc: send_message(socket, room, asOcId=str(oc.id))


async def test_persona_reveals_only_its_name_and_image(session, integrations, user, send_as_oc):
    image = await create_image_media(session, integrations, user)
    oc = await create_oc(session, user, main_media_id=image.id, backstory="Private")

    persona = (await send_as_oc(oc))["data"]["persona"]

    assert persona | {"image": persona["image"]["id"]} == {"name": "Mira", "image": str(image.id)}


async def test_persona_message_carries_the_handle_of_its_owner(session, user, send_as_oc):
    acknowledgement = await send_as_oc(await create_oc(session, user))

    assert acknowledgement["data"]["author"]["handle"] == user.handle


async def test_persona_keeps_its_name_after_the_oc_is_deleted(client, session, user, room, send_as_oc):
    oc = await create_oc(session, user)
    await send_as_oc(oc)

    await session.delete(oc)
    await session.commit()

    assert (await list_stored_messages(client, room))[0]["persona"]["name"] == "Mira"


async def test_speaking_as_the_oc_of_another_user_fails(session, other_user, send_as_oc):
    acknowledgement = await send_as_oc(await create_oc(session, other_user, visibility="public"))

    assert acknowledgement["error"]["code"] == "not_found"


async def test_speaking_as_a_hidden_oc_fails(session, user, send_as_oc):
    acknowledgement = await send_as_oc(await create_oc(session, user, hidden_at=datetime.now(UTC)))

    assert acknowledgement["error"]["code"] == "hidden_by_moderator"


async def test_speaking_as_an_oc_fails_in_a_room_without_personas(client, session, user, room, send_as_oc):
    await client.patch(f"/rooms/{room.id}", json={"allowsPersonas": False})

    acknowledgement = await send_as_oc(await create_oc(session, user))

    assert acknowledgement["error"]["code"] == "personas_not_allowed"


async def test_persona_name_is_blocked_by_the_safety_filter(session, integrations, user, send_as_oc):
    integrations.text_safety_filter.flag_substring("flagged")

    acknowledgement = await send_as_oc(await create_oc(session, user, name="flagged"))

    assert acknowledgement["error"]["code"] == "content_blocked"


async def test_persona_image_is_blocked_by_the_safety_filter(session, integrations, user, send_as_oc):
    image = await create_image_media(session, integrations, user)
    integrations.image_safety_filter.verdict = SafetyVerdict.UNSAFE

    acknowledgement = await send_as_oc(await create_oc(session, user, main_media_id=image.id))

    assert acknowledgement["error"]["code"] == "content_blocked"
