"""Regenerates the latest reply, and selects among the versions of a reply."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode, NotFoundError
from app.integrations.container import Integrations
from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.users import User
from app.schemas.oc_messages import MAX_VERSION_COUNT, OcMessageResponse, OcRegenerationRequest, OcRegenerationResponse
from app.services.oc.oc_access import get_owned_oc, lock_owned_oc
from app.services.oc_chat.oc_chat_history import CONTEXT_MESSAGE_COUNT, get_chat_message, load_latest_messages
from app.services.oc_chat.oc_replies import append_reply, stream_reply
from app.services.text_generation.conversation_locks import lock_conversation


async def regenerate_reply(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    oc_id: UUID,
    message_id: UUID,
    request: OcRegenerationRequest,
) -> OcRegenerationResponse:
    async with lock_conversation(integrations, user.id, oc_id):
        oc = await get_owned_oc(session, user, oc_id)
        message = await get_chat_message(session, oc, message_id)
        *history, latest_message = await load_latest_messages(session, oc, limit=CONTEXT_MESSAGE_COUNT + 1)
        if latest_message.regeneration_request_id == request.client_request_id:
            return OcRegenerationResponse(reply=OcMessageResponse.model_validate(latest_message))
        if message is not latest_message:
            raise ConflictError(ErrorCode.MESSAGE_NOT_LATEST, f"OcMessage {message_id} is not the latest message")

        is_unanswered = message.sender is OcMessageSender.USER
        context_messages = [*history, message] if is_unanswered else history
        text = await stream_reply(session, integrations, user, oc, request.client_request_id, context_messages)
        if not text:
            return OcRegenerationResponse(reply=None)

        oc = await lock_owned_oc(session, user, oc_id)
        # A moderator or an edit of the greeting can delete message without the conversation lock.
        await get_chat_message(session, oc, message_id)
        reply = append_reply(session, integrations, oc, message, text) if is_unanswered else _add_version(message, text)
        reply.regeneration_request_id = request.client_request_id
        await session.commit()
    return OcRegenerationResponse(reply=OcMessageResponse.model_validate(reply))


async def select_version(
    session: AsyncSession, integrations: Integrations, user: User, oc_id: UUID, message_id: UUID, version_index: int
) -> OcMessageResponse:
    async with lock_conversation(integrations, user.id, oc_id):
        oc = await lock_owned_oc(session, user, oc_id)
        message = await get_chat_message(session, oc, message_id)
        if version_index >= len(message.versions):
            raise NotFoundError("Version", version_index)
        message.selected_version_index = version_index
        message.body = message.versions[version_index]
        await session.commit()
    return OcMessageResponse.model_validate(message)


def _add_version(reply: OcMessage, text: str) -> OcMessage:
    """Select text as the newest version of reply, and drop the oldest beyond MAX_VERSION_COUNT."""
    previous_versions = reply.versions or [reply.body]
    reply.versions = [*previous_versions, text][-MAX_VERSION_COUNT:]
    reply.selected_version_index = len(reply.versions) - 1
    reply.body = text
    return reply
