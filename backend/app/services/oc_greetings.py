"""Stores an OC's greeting as the first message of its chat."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.ocs import Oc


def add_greeting_message(session: AsyncSession, oc: Oc, now: datetime) -> None:
    """Add oc.greeting, if any, to an empty chat. The owner wrote it, so it is not unread."""
    if oc.greeting:
        session.add(OcMessage(oc_id=oc.id, sender=OcMessageSender.OC, body=oc.greeting, read_at=now, created_at=now))


async def replace_greeting_message(session: AsyncSession, oc: Oc, previous_greeting: str, now: datetime) -> None:
    """Restart the chat with oc.greeting, unless it holds a message other than previous_greeting."""
    messages = (await session.scalars(select(OcMessage).where(OcMessage.oc_id == oc.id).limit(2))).all()
    if [(message.sender, message.body) for message in messages] not in ([], [(OcMessageSender.OC, previous_greeting)]):
        return
    for message in messages:
        await session.delete(message)
    add_greeting_message(session, oc, now)
    oc.last_activity_at = now
