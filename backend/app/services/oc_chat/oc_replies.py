"""Sends a user's message and streams the OC's reply. Both are stored together, so a failure stores nothing."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode, NotFoundError, UnprocessableError
from app.integrations.container import Integrations
from app.models.oc_messages import OcMessage, OcMessageSender
from app.models.ocs import Oc
from app.models.users import User
from app.schemas.oc_messages import OcExchangeResponse, OcMessageRequest
from app.services.oc.oc_access import get_owned_oc, lock_owned_oc
from app.services.oc_chat.oc_chat_context import (
    build_chat_context,
    build_cleanup_rules,
    build_profile_text,
    close_open_action,
)
from app.services.oc_chat.oc_chat_history import append_message, load_latest_messages
from app.services.text_generation.conversation_locks import lock_conversation
from app.services.text_generation.text_streams import TextStreamRequest, stream_text

REFUSAL_MESSAGE = "This character can't reply to that"


async def send_message(
    session: AsyncSession, integrations: Integrations, user: User, oc_id: UUID, request: OcMessageRequest
) -> OcExchangeResponse:
    request_id = request.client_request_id
    async with lock_conversation(integrations, user.id, oc_id):
        oc = await get_owned_oc(session, user, oc_id)
        if stored_exchange := await _load_exchange(session, oc, request_id):
            return _build_exchange_response(*stored_exchange)

        sent_at = integrations.clock.get_time()
        user_message = OcMessage(
            sender=OcMessageSender.USER, body=request.body, client_request_id=request_id, read_at=sent_at
        )
        replaced_messages = await _load_replaced_exchange(session, oc, request.replaces_message_id)
        replaced_ids = [message.id for message in replaced_messages]
        history = await load_latest_messages(session, oc, OcMessage.id.not_in(replaced_ids))
        reply_text = await stream_reply(
            session, integrations, user, oc, request_id, [*history, user_message], unchecked_text=request.body
        )

        oc = await lock_owned_oc(session, user, oc_id)
        # A Redis restart drops the conversation lock, so a resend may have finished first.
        if stored_exchange := await _load_exchange(session, oc, request_id):
            return _build_exchange_response(*stored_exchange)
        for message in replaced_messages:
            await session.delete(message)
        append_message(session, oc, user_message, sent_at)
        reply = append_reply(session, integrations, oc, user_message, reply_text) if reply_text else None
        await session.commit()
    return _build_exchange_response(user_message, reply)


async def stream_reply(
    session: AsyncSession,
    integrations: Integrations,
    user: User,
    oc: Oc,
    client_request_id: UUID,
    messages: Sequence[OcMessage],
    unchecked_text: str = "",
) -> str:
    """Return the approved reply to messages, which is empty only after an early Stop."""
    request = TextStreamRequest(
        user=user,
        client_request_id=client_request_id,
        user_text=unchecked_text,
        context_text=build_profile_text(user, oc),
        model_stream=integrations.text_model.stream_reply(build_chat_context(integrations, user, oc, messages)),
        cleanup_rules=build_cleanup_rules(user, oc),
    )
    try:
        return close_open_action(await stream_text(session, integrations, request))
    except UnprocessableError as error:
        if error.code is ErrorCode.AI_REFUSED:
            raise UnprocessableError(ErrorCode.AI_REFUSED, REFUSAL_MESSAGE) from error
        raise


def append_reply(
    session: AsyncSession, integrations: Integrations, oc: Oc, user_message: OcMessage, text: str
) -> OcMessage:
    """The reply is unread, because the user may have left the chat."""
    reply = OcMessage(sender=OcMessageSender.OC, body=text, client_request_id=user_message.client_request_id)
    append_message(session, oc, reply, integrations.clock.get_time())
    return reply


async def _load_exchange(session: AsyncSession, oc: Oc, client_request_id: UUID) -> list[OcMessage]:
    """Return the user's message with client_request_id, if stored, followed by its reply, if any."""
    messages = await load_latest_messages(session, oc, OcMessage.client_request_id == client_request_id)
    if messages and messages[0].sender is not OcMessageSender.USER:
        raise NotFoundError("OcMessage with clientRequestId", client_request_id)
    return messages


async def _load_replaced_exchange(session: AsyncSession, oc: Oc, message_id: UUID | None) -> list[OcMessage]:
    if message_id is None:
        return []
    user_messages = await load_latest_messages(session, oc, OcMessage.sender == OcMessageSender.USER, limit=1)
    if not user_messages or user_messages[0].id != message_id:
        raise ConflictError(ErrorCode.MESSAGE_NOT_LATEST, f"OcMessage {message_id} is not the user's latest message")
    client_request_id = user_messages[0].client_request_id
    return await _load_exchange(session, oc, client_request_id) if client_request_id else user_messages


def _build_exchange_response(user_message: OcMessage, reply: OcMessage | None = None) -> OcExchangeResponse:
    return OcExchangeResponse.model_validate({"user_message": user_message, "reply": reply})
