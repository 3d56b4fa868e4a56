"""Reads and writes the messages of one chat, and keeps Oc.last_activity_at equal to the time of the latest."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.ocs import Oc

CONTEXT_MESSAGE_COUNT = 20


async def get_chat_message(session: AsyncSession, oc: Oc, message_id: UUID) -> OcMessage:
    message = await session.scalar(select(OcMessage).where(OcMessage.id == message_id, OcMessage.oc_id == oc.id))
    if message is None:
        raise NotFoundError("OcMessage", message_id)
    return message


async def load_latest_messages(
    session: AsyncSession, oc: Oc, *conditions: ColumnElement[bool], limit: int = CONTEXT_MESSAGE_COUNT
) -> list[OcMessage]:
    """Return the latest messages that satisfy conditions, oldest first."""
    messages = await session.scalars(
        select(OcMessage)
        .where(OcMessage.oc_id == oc.id, *conditions)
        .order_by(OcMessage.created_at.desc(), OcMessage.id.desc())
        .limit(limit)
    )
    return list(reversed(messages.all()))


def append_message(session: AsyncSession, oc: Oc, message: OcMessage, time: datetime) -> None:
    """Add message as the latest of the chat, even if the clock of the previous writer was ahead of time."""
    message.oc_id = oc.id
    message.created_at = oc.last_activity_at = max(time, oc.last_activity_at + datetime.resolution)
    session.add(message)


def add_greeting(session: AsyncSession, oc: Oc, time: datetime) -> None:
    """Open the empty chat of oc with its greeting, if it has one."""
    if oc.greeting:
        append_message(session, oc, OcMessage(sender=OcMessageSender.OC, body=oc.greeting, read_at=time), time)


async def replace_greeting(session: AsyncSession, oc: Oc, previous_greeting: str, time: datetime) -> None:
    """Reopen the chat with oc.greeting, unless it holds a message other than previous_greeting."""
    messages = await load_latest_messages(session, oc, limit=2)
    if [(message.sender, message.body) for message in messages] not in ([], [(OcMessageSender.OC, previous_greeting)]):
        return
    for message in messages:
        await session.delete(message)
    add_greeting(session, oc, time)
    await recompute_last_activity(session, oc)


async def recompute_last_activity(session: AsyncSession, oc: Oc) -> None:
    latest_message_time = await session.scalar(select(func.max(OcMessage.created_at)).where(OcMessage.oc_id == oc.id))
    oc.last_activity_at = latest_message_time or oc.created_at
