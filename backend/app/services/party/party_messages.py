"""Sends messages and typing events to the members of a room."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, bindparam, func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from app.integrations.container import Integrations
from app.models.media import Media
from app.models.party import PartyMember, PartyMessage, PartyRoom
from app.models.users import User
from app.schemas.party_messages import PartyMessageRequest, PartyMessageResponse, PartyTypingEvent
from app.services.media.media_access import load_available_media
from app.services.oc.oc_access import get_owned_oc
from app.services.party.party_access import is_room_joined
from app.services.party.party_history import build_message_responses
from app.services.party.party_rate_limits import enforce_event_limit
from app.services.safety import require_safe_public_content
from app.services.visibility import VIEWER_ID, is_user_visible

_IS_ROOM = PartyRoom.id == bindparam("room_id")
_IS_SAME_REQUEST = (PartyMessage.user_id == VIEWER_ID) & (PartyMessage.client_request_id == bindparam("request_id"))
_SELECT_SEND_STATE = (
    select(PartyRoom.allows_personas, PartyMessage)
    .outerjoin(PartyMessage, _IS_SAME_REQUEST)
    .where(_IS_ROOM, is_room_joined(VIEWER_ID))
)
_ADVANCE_ROOM_SEQUENCE = (
    update(PartyRoom)
    .where(_IS_ROOM)
    .values(
        last_sequence_number=PartyRoom.last_sequence_number + 1,
        # greatest() keeps created_at in sequence order when requests wait for the lock or server clocks differ.
        last_activity_at=func.greatest(
            bindparam("now", type_=DateTime(timezone=True)), PartyRoom.last_activity_at + timedelta.resolution
        ),
    )
    .returning(PartyRoom.last_sequence_number, PartyRoom.last_activity_at)
    .execution_options(synchronize_session=False)
)
_SELECT_RECIPIENT_IDS = (
    select(PartyMember.user_id)
    .join(PartyRoom)
    .where(_IS_ROOM, PartyRoom.hidden_at.is_(None), is_user_visible(PartyMember.user_id, VIEWER_ID))
)


async def send_message(
    session: AsyncSession, integrations: Integrations, user: User, request: PartyMessageRequest
) -> PartyMessageResponse:
    """Store and publish the message. A repeated client_request_id returns the stored message and publishes nothing."""
    await enforce_event_limit(integrations, user, "message")
    allows_personas, message = await _load_send_state(session, user, request)
    recipient_ids = []
    if message is None:
        if request.as_oc_id and not allows_personas:
            raise ForbiddenError(ErrorCode.PERSONAS_NOT_ALLOWED, f"PartyRoom {request.room_id} does not accept asOcId")
        message = await _build_approved_message(session, integrations, user, request)
        recipient_ids = await _append_message(session, integrations, user, message)
    [response] = await build_message_responses(session, integrations, [(message, user)])
    await session.commit()
    await integrations.event_publisher.publish_event(recipient_ids, "message", response)
    return response


async def send_typing(session: AsyncSession, integrations: Integrations, user: User, room_id: UUID) -> None:
    await enforce_event_limit(integrations, user, "typing")
    recipient_ids = set(await _list_recipient_ids(session, user, room_id)) - {user.id}
    event = PartyTypingEvent(room_id=room_id, user_id=user.id, display_name=user.display_name)
    await integrations.event_publisher.publish_event(recipient_ids, "typing", event)


async def _load_send_state(
    session: AsyncSession, user: User, request: PartyMessageRequest
) -> tuple[bool, PartyMessage | None]:
    """Return allows_personas of the joined room, and the message that is already stored for client_request_id."""
    result = await session.execute(
        _SELECT_SEND_STATE, {"viewer_id": user.id, "room_id": request.room_id, "request_id": request.client_request_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("PartyRoom", request.room_id)
    return row


async def _build_approved_message(
    session: AsyncSession, integrations: Integrations, user: User, request: PartyMessageRequest
) -> PartyMessage:
    """Pass the body, and the persona's name and image, through the safety filter."""
    message = PartyMessage(**request.model_dump(by_alias=False), user_id=user.id)
    images: list[Media] = []
    if request.as_oc_id:
        oc = await get_owned_oc(session, user, request.as_oc_id)
        if oc.hidden_at is not None:
            raise ForbiddenError(ErrorCode.HIDDEN_BY_MODERATOR, f"Oc {oc.id} was hidden by a moderator")
        images = list((await load_available_media(session, [oc.image_media_id])).values())
        message.persona_name = oc.name
        message.persona_media_id = images[0].id if images else None
    texts = filter(None, [message.persona_name, message.body])
    await require_safe_public_content(session, integrations, texts=texts, media=images, is_message=True)
    return message


async def _append_message(
    session: AsyncSession, integrations: Integrations, user: User, message: PartyMessage
) -> list[UUID]:
    """Insert message with the room's next sequence number, and return its recipients."""
    result = await session.execute(
        _ADVANCE_ROOM_SEQUENCE, {"room_id": message.room_id, "now": integrations.clock.get_time()}
    )
    # The UPDATE holds the room's row lock, so recipient_ids reflects a removal made during the safety check.
    recipient_ids = await _list_recipient_ids(session, user, message.room_id)
    message.sequence_number, message.created_at = result.one()
    client_request_id = message.client_request_id
    session.add(message)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(
            ErrorCode.REQUEST_IN_PROGRESS, f"A concurrent request has clientRequestId {client_request_id}"
        ) from error
    return recipient_ids


async def _list_recipient_ids(session: AsyncSession, sender: User, room_id: UUID) -> list[UUID]:
    """Return the members who see sender, sender included. Raises NotFoundError unless sender is a member."""
    recipient_ids = list(await session.scalars(_SELECT_RECIPIENT_IDS, {"viewer_id": sender.id, "room_id": room_id}))
    if sender.id not in recipient_ids:
        raise NotFoundError("PartyRoom", room_id)
    return recipient_ids
