from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.oc_messages import (
    OcExchangeResponse,
    OcMemories,
    OcMemoryRequest,
    OcMessagePage,
    OcMessageRequest,
    OcMessageResponse,
    OcRegenerationRequest,
    OcRegenerationResponse,
    OcVersionSelectionRequest,
)
from app.services.oc_chat import oc_memories, oc_message_versions, oc_messages, oc_replies

router = APIRouter(prefix="/oc/{oc_id}", tags=["oc_messages"], responses=build_error_responses(404))


@router.get("/messages")
async def list_oc_messages(
    oc_id: UUID, user: AuthenticatedUser, session: DatabaseSession, cursor: Cursor = None
) -> OcMessagePage:
    return await oc_messages.list_messages(session, user, oc_id, cursor)


@router.post("/messages", responses=build_error_responses(409, 429))
async def send_oc_message(
    oc_id: UUID,
    request: OcMessageRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> OcExchangeResponse:
    """Stays open until the reply is complete; text_progress events carry the text meanwhile."""
    return await oc_replies.send_message(session, integrations, user, oc_id, request)


@router.delete("/messages", responses=build_error_responses(409))
async def clear_oc_chat(
    oc_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> OcMessagePage:
    """Returns the restarted chat, which holds the OC's greeting if it has one."""
    return await oc_messages.clear_chat(session, integrations, user, oc_id)


@router.post("/messages/read", status_code=204)
async def mark_oc_messages_read(
    oc_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await oc_messages.mark_messages_read(session, integrations, user, oc_id)


@router.delete("/messages/{message_id}", status_code=204, responses=build_error_responses(409))
async def delete_oc_message(
    oc_id: UUID, message_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await oc_messages.delete_message(session, integrations, user, oc_id, message_id)


@router.post("/messages/{message_id}/regenerate", responses=build_error_responses(409, 429))
async def regenerate_oc_reply(
    oc_id: UUID,
    message_id: UUID,
    request: OcRegenerationRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> OcRegenerationResponse:
    """message_id is the chat's latest message: a reply gains a version, and a user's message gains a reply."""
    return await oc_message_versions.regenerate_reply(session, integrations, user, oc_id, message_id, request)


@router.put("/messages/{message_id}/selected-version", responses=build_error_responses(409))
async def select_oc_message_version(
    oc_id: UUID,
    message_id: UUID,
    request: OcVersionSelectionRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> OcMessageResponse:
    return await oc_message_versions.select_version(session, integrations, user, oc_id, message_id, request.index)


@router.get("/memories")
async def get_oc_memories(oc_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> OcMemories:
    return await oc_memories.get_memories(session, user, oc_id)


@router.put("/memories")
async def replace_oc_memories(
    oc_id: UUID, request: OcMemories, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> OcMemories:
    return await oc_memories.replace_memories(session, integrations, user, oc_id, request.memories)


@router.post("/memories", responses=build_error_responses(409))
async def add_oc_memory(
    oc_id: UUID,
    request: OcMemoryRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> OcMemories:
    return await oc_memories.add_memory(session, integrations, user, oc_id, request.text)
