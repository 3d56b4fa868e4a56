from datetime import UTC, datetime

from app.services.party.party_access import list_member_ids
from app.services.party.party_departures import leave_all_rooms, remove_from_hosted_rooms
from tests.factories.party import create_room
from tests.factories.users import create_user


async def test_remove_from_hosted_rooms_affects_only_the_rooms_of_that_host(session, user, other_user):
    hosted_room = await create_room(session, user, [other_user])
    shared_room = await create_room(session, await create_user(session), [user, other_user])

    await remove_from_hosted_rooms(session, user.id, other_user.id)

    assert other_user.id not in await list_member_ids(session, hosted_room.id)
    assert other_user.id in await list_member_ids(session, shared_room.id)


async def test_leave_all_rooms_transfers_hidden_rooms_too(session, user, other_user):
    rooms = [await create_room(session, user, [other_user], hidden_at=time) for time in (None, datetime.now(UTC))]

    await leave_all_rooms(session, user.id)

    assert [room.host_id for room in rooms] == [other_user.id, other_user.id]
