"""Lists, deletes and marks as read the messages of an OC chat."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.pagination import PageQuery
from app.integrations.container import Integrations
from app.models.gen_jobs import GenJob, GenJobSource
from app.models.notifications import Notification
from app.models.oc_messages import OcMessage
from app.models.ocs import Oc
from app.models.users import User
from app.schemas.oc_messages import OcMessagePage
from app.services.oc.oc_access import get_owned_oc, lock_owned_oc
from app.services.oc_chat.oc_chat_history import add_greeting, get_chat_message, recompute_last_activity
from app.services.text_generation.conversation_locks import lock_conversation
from app.services.visibility import VIEWER_ID

MESSAGE_PAGE_SIZE = 30

_OC_ID = bindparam("oc_id", type_=Uuid())
_OWNED_MESSAGES = PageQuery(
    select(OcMessage).where(OcMessage.oc_id == _OC_ID, exists().where(Oc.id == _OC_ID, Oc.owner_id == VIEWER_ID)),
    (OcMessage.created_at, OcMessage.id),
    MESSAGE_PAGE_SIZE,
)


async def list_messages(session: AsyncSession, user: User, oc_id: UUID, cursor: str | None) -> OcMessagePage:
    rows, next_cursor = await _OWNED_MESSAGES.fetch_page(session, cursor, viewer_id=user.id, oc_id=oc_id)
    if not rows:
        # Only an empty page needs a second statement to tell an empty chat from an inaccessible one.
        await get_owned_oc(session, user, oc_id)
    return OcMessagePage.model_validate(
        {"items": [message for (message,) in rows], "next_cursor": next_cursor}, by_alias=False, by_name=True
    )


async def mark_messages_read(session: AsyncSession, integrations: Integrations, user: User, oc_id: UUID) -> None:
    """Mark every message of the chat as read, and the notifications that quote them."""
    oc = await get_owned_oc(session, user, oc_id)
    read_at = integrations.clock.get_time()
    message_ids = await session.scalars(
        update(OcMessage)
        .where(OcMessage.oc_id == oc.id, OcMessage.read_at.is_(None))
        .values(read_at=read_at)
        .returning(OcMessage.id)
    )
    await session.execute(
        update(Notification)
        .where(Notification.oc_message_id.in_(message_ids.all()), Notification.read_at.is_(None))
        .values(read_at=read_at)
    )
    await session.commit()


async def delete_message(
    session: AsyncSession, integrations: Integrations, user: User, oc_id: UUID, message_id: UUID
) -> None:
    async with lock_conversation(integrations, user.id, oc_id):
        oc = await lock_owned_oc(session, user, oc_id)
        await session.delete(await get_chat_message(session, oc, message_id))
        await recompute_last_activity(session, oc)
        await session.commit()


async def clear_chat(session: AsyncSession, integrations: Integrations, user: User, oc_id: UUID) -> OcMessagePage:
    """Delete every message and restart from the greeting. Memories and generated results are kept."""
    async with lock_conversation(integrations, user.id, oc_id):
        oc = await lock_owned_oc(session, user, oc_id)
        await session.execute(delete(OcMessage).where(OcMessage.oc_id == oc.id))
        await session.execute(update(GenJob).where(GenJob.oc_id == oc.id).values(source=GenJobSource.STANDALONE))
        # last_activity_at is kept; otherwise a chat that was just in use would count as idle.
        add_greeting(session, oc, integrations.clock.get_time())
        await session.commit()
    return await list_messages(session, user, oc_id, cursor=None)
