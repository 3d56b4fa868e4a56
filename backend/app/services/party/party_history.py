"""Reads the messages of a room."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from app.core.errors import NotFoundError
from app.db.pagination import PageQuery, build_literal_limit
from app.integrations.container import Integrations
from app.models.party import PartyMessage, PartyRoom
from app.models.users import User
from app.schemas.party_messages import PartyMessagePage, PartyMessageResponse, PartyPersona
from app.services.accounts.user_summaries import USER_SUMMARY_COLUMNS, build_user_summary
from app.services.media.media_access import load_media_responses
from app.services.party.party_access import get_joined_room, is_message_visible, is_room_joined
from app.services.visibility import VIEWER_ID

MESSAGE_PAGE_SIZE = 30

_ROOM_ID = bindparam("room_id", type_=Uuid())
_MESSAGE_COLUMNS = Bundle[Any](
    "message",
    PartyMessage.id,
    PartyMessage.room_id,
    PartyMessage.sequence_number,
    PartyMessage.client_request_id,
    PartyMessage.persona_name,
    PartyMessage.persona_media_id,
    PartyMessage.body,
    PartyMessage.created_at,
)
_READABLE_MESSAGES_STATEMENT = (
    select(_MESSAGE_COLUMNS, USER_SUMMARY_COLUMNS)
    .join_from(PartyMessage, User)
    .where(
        PartyMessage.room_id == _ROOM_ID,
        is_message_visible(VIEWER_ID),
        exists().where(PartyRoom.id == _ROOM_ID, is_room_joined(VIEWER_ID)),
    )
)
_READABLE_MESSAGES = PageQuery(
    _READABLE_MESSAGES_STATEMENT, (PartyMessage.created_at, PartyMessage.id), MESSAGE_PAGE_SIZE
)


async def list_messages(
    session: AsyncSession, integrations: Integrations, user: User, room_id: UUID, cursor: str | None
) -> PartyMessagePage:
    """List the messages of room_id, newest first."""
    rows, next_cursor = await _READABLE_MESSAGES.fetch_page(session, cursor, viewer_id=user.id, room_id=room_id)
    if not rows:
        # Distinguishes an empty room from one that user has not joined.
        await get_joined_room(session, user, room_id)
    return PartyMessagePage(items=await build_message_responses(session, integrations, rows), next_cursor=next_cursor)


async def list_messages_after(
    session: AsyncSession, integrations: Integrations, user: User, room_id: UUID, message_id: UUID
) -> PartyMessagePage:
    """List the messages that follow message_id, oldest first. next_cursor is the message_id of the next page."""
    await get_joined_room(session, user, room_id)
    previous_message = await session.get(PartyMessage, message_id)
    if previous_message is None or previous_message.room_id != room_id:
        raise NotFoundError("PartyMessage", message_id)
    result = await session.execute(
        _READABLE_MESSAGES_STATEMENT.params(viewer_id=user.id, room_id=room_id)
        .where(PartyMessage.sequence_number > previous_message.sequence_number)
        .order_by(PartyMessage.sequence_number)
        .limit(build_literal_limit(MESSAGE_PAGE_SIZE + 1))
    )
    rows = result.all()
    items = await build_message_responses(session, integrations, rows[:MESSAGE_PAGE_SIZE])
    return PartyMessagePage(items=items, next_cursor=str(items[-1].id) if len(rows) > MESSAGE_PAGE_SIZE else None)


async def build_message_responses(
    session: AsyncSession, integrations: Integrations, rows: Sequence[tuple[PartyMessage, User]]
) -> list[PartyMessageResponse]:
    """Each of rows holds a message and its author."""
    authors = {author for _, author in rows}
    media_ids = [author.avatar_media_id for author in authors] + [message.persona_media_id for message, _ in rows]
    media_by_id = await load_media_responses(session, integrations, media_ids)
    authors_by_id = {author.id: build_user_summary(author, media_by_id) for author in authors}
    return [
        PartyMessageResponse(
            id=message.id,
            room_id=message.room_id,
            sequence_number=message.sequence_number,
            client_request_id=message.client_request_id,
            author=authors_by_id[author.id],
            persona=PartyPersona(name=message.persona_name, image=media_by_id.get(message.persona_media_id))
            if message.persona_name
            else None,
            body=message.body,
            created_at=message.created_at,
        )
        for message, author in rows
    ]
