from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.fanfic_snapshots import FanficSnapshotResponse
from app.schemas.fanfics import (
    ContinuationRequest,
    ContinuationResponse,
    FanficPage,
    FanficPublication,
    FanficPublishRequest,
    FanficRequest,
    FanficResponse,
    FanficSaveRequest,
    FanficSaveResponse,
)
from app.services.fanfic import fanfic_continuations, fanfic_publishing, fanfic_saves, fanfics

router = APIRouter(tags=["fanfics"])


@router.get("/fanfic")
async def list_fanfics(
    user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations, cursor: Cursor = None
) -> FanficPage:
    return await fanfics.list_fanfics(session, integrations, user, cursor)


@router.post("/fanfic", status_code=201)
async def create_fanfic(
    request: FanficRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> FanficResponse:
    return await fanfics.create_fanfic(session, integrations, user, request)


@router.get("/fanfic/{fanfic_id}", responses=build_error_responses(404))
async def get_fanfic(
    fanfic_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> FanficResponse:
    return await fanfics.get_fanfic(session, integrations, user, fanfic_id)


@router.put("/fanfic/{fanfic_id}", responses=build_error_responses(404))
async def save_fanfic(
    fanfic_id: UUID,
    request: FanficSaveRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> FanficSaveResponse:
    return await fanfic_saves.save_fanfic(session, integrations, user, fanfic_id, request)


@router.delete("/fanfic/{fanfic_id}", status_code=204, responses=build_error_responses(404))
async def delete_fanfic(fanfic_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> None:
    await fanfics.delete_fanfic(session, user, fanfic_id)


@router.post("/fanfic/{fanfic_id}/continue", responses=build_error_responses(404, 409, 429))
async def continue_fanfic(
    fanfic_id: UUID,
    request: ContinuationRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> ContinuationResponse:
    return await fanfic_continuations.continue_fanfic(session, integrations, user, fanfic_id, request)


@router.put("/fanfic/{fanfic_id}/publication", responses=build_error_responses(404, 409))
async def publish_fanfic(
    fanfic_id: UUID,
    request: FanficPublishRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> FanficPublication:
    return await fanfic_publishing.publish_fanfic(session, integrations, user, fanfic_id, request)


@router.delete("/fanfic/{fanfic_id}/publication", status_code=204, responses=build_error_responses(404))
async def unpublish_fanfic(fanfic_id: UUID, user: AuthenticatedUser, session: DatabaseSession) -> None:
    await fanfic_publishing.unpublish_fanfic(session, user, fanfic_id)


@router.get("/fanfic-snapshots/{snapshot_id}", responses=build_error_responses(404))
async def get_fanfic_snapshot(
    snapshot_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> FanficSnapshotResponse:
    return await fanfic_publishing.get_fanfic_snapshot(session, integrations, user, snapshot_id)
