"""Invite codes, which admit a user to a private or public room."""

from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, UnprocessableError
from app.core.invite_codes import generate_invite_code, normalize_invite_code
from app.integrations.container import Integrations
from app.models.party import PartyRoom
from app.models.users import User
from app.schemas.party_rooms import PartyInvitePreview, PartyInviteResponse, PartyRoomResponse
from app.services.accounts.user_summaries import build_user_summary
from app.services.media.media_access import load_media_responses
from app.services.party.party_access import ROOM_RESPONSE_COLUMNS, get_hosted_room, is_room_joined, select_locked_rooms
from app.services.party.party_members import join_locked_room, require_room_access

INVITE_LOOKUP_LIMIT = RateLimitItemPerMinute(30)


async def get_invite(session: AsyncSession, user: User, room_id: UUID) -> PartyInviteResponse:
    room = await get_hosted_room(session, user, room_id)
    return PartyInviteResponse(code=room.invite_code)


async def reset_invite(session: AsyncSession, user: User, room_id: UUID) -> PartyInviteResponse:
    room = await get_hosted_room(session, user, room_id, lock=True)
    room.invite_code = generate_invite_code()
    await session.commit()
    return PartyInviteResponse(code=room.invite_code)


async def preview_invite(
    session: AsyncSession, integrations: Integrations, user: User, code: str
) -> PartyInvitePreview:
    await integrations.rate_limiter.enforce_limit(INVITE_LOOKUP_LIMIT, "look_up_invite", user.id)
    result = await session.execute(
        select(ROOM_RESPONSE_COLUMNS, User, is_room_joined(user.id))
        .join(User, User.id == PartyRoom.host_id)
        .where(_has_invite_code(code))
    )
    row = result.one_or_none()
    if row is None:
        raise _build_invalid_code_error()
    room, host, is_member = row
    if not is_member:
        await require_room_access(session, user, room.id)
    media_by_id = await load_media_responses(session, integrations, [host.avatar_media_id])
    return PartyInvitePreview(room=room, host=build_user_summary(host, media_by_id), is_member=is_member)


async def accept_invite(session: AsyncSession, integrations: Integrations, user: User, code: str) -> PartyRoomResponse:
    await integrations.rate_limiter.enforce_limit(INVITE_LOOKUP_LIMIT, "look_up_invite", user.id)
    room = await session.scalar(select_locked_rooms(_has_invite_code(code)))
    if room is None:
        raise _build_invalid_code_error()
    return await join_locked_room(session, integrations, user, room)


def _has_invite_code(code: str) -> ColumnElement[bool]:
    return and_(PartyRoom.invite_code == normalize_invite_code(code), PartyRoom.hidden_at.is_(None))


def _build_invalid_code_error() -> UnprocessableError:
    return UnprocessableError(ErrorCode.INVALID_INVITE_CODE, "code is not the invite code of any room")
