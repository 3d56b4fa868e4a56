from app.schemas.events import ServerEvents


class RecordingEventPublisher:
    """Checks each event against ServerEvents, records it and forwards it to delegate."""

    def __init__(self, delegate):
        self._delegate = delegate
        self._events = []

    async def publish_event(self, user_ids, event_name, payload):
        assert isinstance(payload, ServerEvents.model_fields[event_name].annotation)
        self._events.append((set(user_ids), event_name, payload))
        await self._delegate.publish_event(user_ids, event_name, payload)

    async def disconnect_user(self, user_id):
        await self._delegate.disconnect_user(user_id)

    def get_payloads(self, user, event_name):
        return [payload for user_ids, name, payload in self._events if name == event_name and user.id in user_ids]
