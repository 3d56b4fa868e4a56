from datetime import UTC, datetime

import pytest

from app.services.party.party_invites import INVITE_LOOKUP_LIMIT
from tests.factories.party import create_room
from tests.factories.users import create_block


async def test_host_invite_code_admits_a_user_to_a_private_room(client, other_client, session, user):
    room = await create_room(session, user, is_public=False)
    code = (await client.get(f"/rooms/{room.id}/invite")).json()["code"]

    response = await other_client.post(f"/invites/{code}/accept")

    assert (response.json()["id"], response.json()["memberCount"]) == (str(room.id), 2)


async def test_preview_describes_the_room_without_joining_it(client, session, other_user):
    room = await create_room(session, other_user, is_public=False)

    preview = (await client.get(f"/invites/{room.invite_code}")).json()

    assert (preview["room"]["memberCount"], preview["host"]["displayName"], preview["isMember"]) == (1, "Alex", False)


@pytest.mark.parametrize("typed_code", ["abcd2345", " ABCD 2345 ", "abcd-2345", "ＡＢＣＤ２３４５"])
async def test_code_is_accepted_in_any_case_width_and_spacing(client, session, other_user, typed_code):
    await create_room(session, other_user, invite_code="ABCD2345")

    response = await client.get(f"/invites/{typed_code}")

    assert response.status_code == 200


async def test_reset_replaces_the_invite_code(client, other_client, session, user):
    room = await create_room(session, user, is_public=False)

    new_code = (await client.post(f"/rooms/{room.id}/invite/reset")).json()["code"]

    assert (await other_client.post(f"/invites/{room.invite_code}/accept")).json()["code"] == "invalid_invite_code"
    assert (await other_client.post(f"/invites/{new_code}/accept")).status_code == 200


async def test_code_of_a_hidden_room_is_invalid(client, session, other_user):
    room = await create_room(session, other_user, hidden_at=datetime.now(UTC))

    response = await client.get(f"/invites/{room.invite_code}")

    assert response.json()["code"] == "invalid_invite_code"


async def test_user_whom_the_host_blocks_gets_no_preview(client, session, user, other_user):
    room = await create_room(session, other_user)
    await create_block(session, other_user, user)

    response = await client.get(f"/invites/{room.invite_code}")

    assert response.json()["code"] == "room_access_denied"


async def test_code_lookups_are_rate_limited(client):
    for _ in range(INVITE_LOOKUP_LIMIT.amount):
        await client.get("/invites/ABCD2345")

    response = await client.post("/invites/ABCD2345/accept")

    assert response.status_code == 429
