from datetime import UTC, datetime, timedelta
from uuid import uuid4

from app.integrations.text_model import ChatContext, StoryContext
from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.ocs import Oc
from app.services.oc_chat.oc_chat_history import append_message


def build_user_message(body):
    return OcMessage(sender=OcMessageSender.USER, body=body, client_request_id=uuid4(), read_at=datetime.now(UTC))


def build_oc_message(body, **overrides):
    return OcMessage(sender=OcMessageSender.OC, body=body, **overrides)


async def create_chat_history(session, oc, messages):
    """Store messages one second apart, after the last activity of oc."""
    for message in messages:
        append_message(session, oc, message, oc.last_activity_at + timedelta(seconds=1))
    await session.commit()


def build_chat_context(messages=(), **oc_fields):
    empty_texts = dict.fromkeys(["appearance", "backstory", "speaking_style", "greeting"], "")
    oc = Oc(**{"name": "Mira", "traits": [], "memories": []} | empty_texts | oc_fields)
    return ChatContext(oc, "Sam", datetime(2027, 1, 15, 15, 4, tzinfo=UTC), messages)


def build_story_context(**overrides):
    defaults = {"title": "Encore", "characters": [], "preceding_text": "She left.", "instruction": ""}
    return StoryContext(**defaults | overrides)
