from app.services.party.party_moderation import publish_hidden_message, publish_hidden_room
from tests.factories.party import create_party_message, create_room


async def test_members_are_notified_of_a_hidden_room(session, integrations, user, other_user):
    room = await create_room(session, user, [other_user])

    await publish_hidden_room(session, integrations, room.id)

    [event] = integrations.event_publisher.get_payloads(other_user, "room_departure")
    assert (event.room_id, event.reason) == (room.id, "room_deleted")


async def test_members_are_notified_of_a_hidden_message(session, integrations, user, other_user):
    message = await create_party_message(session, await create_room(session, user, [other_user]), user)

    await publish_hidden_message(session, integrations, message.id)

    [event] = integrations.event_publisher.get_payloads(other_user, "message_hidden")
    assert event.message_id == message.id
