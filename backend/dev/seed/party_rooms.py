from datetime import datetime, timedelta
from uuid import uuid4

from app.models.party import PartyMember, PartyMessage, PartyRoom
from dev.seed.context import SeedContext
from dev.seed.party_scripts import ROOM_SCRIPTS, RoomScript

ROOM_AGE = timedelta(days=7)
JOIN_INTERVAL = timedelta(hours=1)
MESSAGE_INTERVAL = timedelta(minutes=2)


async def seed_party_rooms(context: SeedContext) -> None:
    now = context.integrations.clock.get_time()
    for script in ROOM_SCRIPTS:
        room = _build_room(context, script, now)
        context.session.add(room)
        await context.session.flush()
        messages = [_build_message(context, room, number, *line) for number, line in enumerate(script.lines, start=1)]
        context.session.add_all(messages)

        last_read_message = messages[-1 - script.unread_count]
        for index, handle in enumerate(script.member_handles):
            user_id = context.users_by_handle[handle].id
            own_messages = [message for message in messages if message.user_id == user_id]
            last_read_at = max(message.created_at for message in [last_read_message, *own_messages])
            joined_at = room.created_at + index * JOIN_INTERVAL
            context.session.add(
                PartyMember(room_id=room.id, user_id=user_id, joined_at=joined_at, last_read_at=last_read_at)
            )


def _build_room(context: SeedContext, script: RoomScript, now: datetime) -> PartyRoom:
    return PartyRoom(
        host_id=context.users_by_handle[script.member_handles[0]].id,
        name=script.name,
        topic=script.topic,
        cover=script.cover,
        is_public=script.is_public,
        member_cap=script.member_cap,
        allows_personas=script.allows_personas,
        last_sequence_number=len(script.lines),
        last_activity_at=now - timedelta(minutes=script.idle_minutes),
        created_at=now - ROOM_AGE,
    )


def _build_message(
    context: SeedContext, room: PartyRoom, sequence_number: int, speaker: str, body: str
) -> PartyMessage:
    oc = context.ocs_by_name.get(speaker)
    return PartyMessage(
        room_id=room.id,
        sequence_number=sequence_number,
        user_id=oc.owner_id if oc else context.users_by_handle[speaker].id,
        client_request_id=uuid4(),
        as_oc_id=oc and oc.id,
        persona_name=oc and oc.name,
        persona_media_id=oc and oc.image_media_id,
        body=body,
        created_at=room.last_activity_at - (room.last_sequence_number - sequence_number) * MESSAGE_INTERVAL,
    )
