import asyncio
from uuid import uuid4

from app.schemas.text_streams import TextProgressEvent


async def test_concurrent_events_do_not_exhaust_redis_pool(connect_socket, integrations, user, caplog):
    socket = await connect_socket(user)
    events = [TextProgressEvent(client_request_id=uuid4(), text=str(index)) for index in range(500)]

    await asyncio.gather(
        *(integrations.event_publisher.publish_event([user.id], "text_progress", event) for event in events)
    )

    payloads = await socket.wait_for_payloads("text_progress", len(events))
    assert {payload["text"] for payload in payloads} == {event.text for event in events}
    assert "Cannot publish to redis" not in caplog.text
