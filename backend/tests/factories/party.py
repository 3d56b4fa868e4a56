from datetime import UTC, datetime
from uuid import uuid4

from app.models.party import PartyMember, PartyMessage, PartyRoom
from tests.factories.rows import insert_row


async def create_room(session, host, members=(), **overrides):
    """host joins first, then members in their order."""
    defaults = {"host_id": host.id, "name": "Starship Lullaby", "is_public": True, "member_cap": 10}
    room = await insert_row(session, PartyRoom(**defaults | overrides))
    for member in (host, *members):
        await insert_row(session, PartyMember(room_id=room.id, user_id=member.id))
    return room


async def create_party_message(session, room, author, body="Hello", **overrides):
    room.last_sequence_number += 1
    room.last_activity_at = datetime.now(UTC)
    defaults = {
        "room_id": room.id,
        "sequence_number": room.last_sequence_number,
        "created_at": room.last_activity_at,
        "user_id": author.id,
        "client_request_id": uuid4(),
        "body": body,
    }
    return await insert_row(session, PartyMessage(**defaults | overrides))
