from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.party_messages import PartyMessagePage
from app.schemas.party_rooms import (
    JoinedPartyRoomPage,
    PartyInvitePreview,
    PartyInviteResponse,
    PartyMembersResponse,
    PartyRoomCreateRequest,
    PartyRoomPage,
    PartyRoomResponse,
    PartyRoomUpdateRequest,
    PartyUnreadCountsResponse,
)
from app.services.party import (
    party_access,
    party_departures,
    party_history,
    party_invites,
    party_members,
    party_room_lists,
    party_rooms,
    party_unread,
)

router = APIRouter(tags=["party_rooms"])

InviteCode = Annotated[str, Path(max_length=40)]


@router.post("/rooms", status_code=201)
async def create_room(
    request: PartyRoomCreateRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PartyRoomResponse:
    return await party_rooms.create_room(session, integrations, user, request)


@router.get("/rooms")
async def list_joined_rooms(
    user: AuthenticatedUser, session: DatabaseSession, cursor: Cursor = None
) -> JoinedPartyRoomPage:
    return await party_room_lists.list_joined_rooms(session, user, cursor)


@router.get("/rooms/public")
async def list_public_rooms(user: AuthenticatedUser, session: DatabaseSession, cursor: Cursor = None) -> PartyRoomPage:
    return await party_room_lists.list_public_rooms(session, user, cursor)


@router.get("/rooms/unread-counts")
async def get_room_unread_counts(user: AuthenticatedUser, session: DatabaseSession) -> PartyUnreadCountsResponse:
    return await party_unread.get_unread_counts(session, user)


@router.get("/rooms/{room_id}", responses=build_error_responses(404))
async def get_room(room_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> PartyRoomResponse:
    return await party_access.load_room_response(session, user, room_id)


@router.patch("/rooms/{room_id}", responses=build_error_responses(404))
async def update_room(
    room_id: UUID,
    request: PartyRoomUpdateRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> PartyRoomResponse:
    return await party_rooms.update_room(session, integrations, user, room_id, request)


@router.delete("/rooms/{room_id}", status_code=204, responses=build_error_responses(404))
async def delete_room(
    room_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await party_departures.delete_room(session, integrations, user, room_id)


@router.post("/rooms/{room_id}/join", responses=build_error_responses(404, 409))
async def join_room(
    room_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PartyRoomResponse:
    return await party_members.join_public_room(session, integrations, user, room_id)


@router.post("/rooms/{room_id}/leave", status_code=204, responses=build_error_responses(404))
async def leave_room(
    room_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await party_departures.leave_room(session, integrations, user, room_id)


@router.get("/rooms/{room_id}/members", responses=build_error_responses(404))
async def list_room_members(
    room_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PartyMembersResponse:
    return await party_members.list_members(session, integrations, user, room_id)


@router.delete("/rooms/{room_id}/members/{user_id}", status_code=204, responses=build_error_responses(404))
async def remove_room_member(
    room_id: UUID, user_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await party_departures.remove_member(session, integrations, user, room_id, user_id)


@router.get("/rooms/{room_id}/messages", responses=build_error_responses(404))
async def list_room_messages(
    room_id: UUID,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
    cursor: Cursor = None,
) -> PartyMessagePage:
    return await party_history.list_messages(session, integrations, user, room_id, cursor)


@router.get("/rooms/{room_id}/messages/after/{message_id}", responses=build_error_responses(404))
async def list_room_messages_after(
    room_id: UUID, message_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PartyMessagePage:
    return await party_history.list_messages_after(session, integrations, user, room_id, message_id)


@router.get("/rooms/{room_id}/invite", responses=build_error_responses(404))
async def get_room_invite(room_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> PartyInviteResponse:
    return await party_invites.get_invite(session, user, room_id)


@router.post("/rooms/{room_id}/invite/reset", responses=build_error_responses(404))
async def reset_room_invite(room_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> PartyInviteResponse:
    return await party_invites.reset_invite(session, user, room_id)


@router.get("/invites/{code}")
async def preview_invite(
    code: InviteCode, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PartyInvitePreview:
    return await party_invites.preview_invite(session, integrations, user, code)


@router.post("/invites/{code}/accept", responses=build_error_responses(409))
async def accept_invite(
    code: InviteCode, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> PartyRoomResponse:
    return await party_invites.accept_invite(session, integrations, user, code)
