from uuid import uuid4


async def emit_room_event(socket, event_name, room, **fields):
    """Return the acknowledgement."""
    return await socket.call(event_name, {"roomId": str(room.id), **fields})


async def send_message(socket, room, body="Hello", **overrides):
    return await emit_room_event(socket, "message", room, **{"clientRequestId": str(uuid4()), "body": body} | overrides)


async def receive_bodies(socket, count=1):
    return [message["body"] for message in await socket.wait_for_payloads("message", count)]


async def list_stored_messages(client, room):
    return (await client.get(f"/rooms/{room.id}/messages")).json()["items"]
