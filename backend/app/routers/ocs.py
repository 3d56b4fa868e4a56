from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.ocs import OcCreateRequest, OcGalleryPage, OcPage, OcResponse, OcUnreadCountResponse, OcUpdateRequest
from app.services.oc import oc_gallery, oc_list, ocs

router = APIRouter(prefix="/oc", tags=["ocs"])


@router.get("")
async def list_ocs(
    user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations, cursor: Cursor = None
) -> OcPage:
    """The user's own OCs, most recently active first."""
    return await oc_list.list_ocs(session, integrations, user, cursor)


@router.post("", status_code=201, responses=build_error_responses(404))
async def create_oc(
    request: OcCreateRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> OcResponse:
    return await ocs.create_oc(session, integrations, user, request)


@router.get("/unread-count")
async def get_oc_unread_count(user: AuthenticatedUser, session: DatabaseSession) -> OcUnreadCountResponse:
    return await oc_list.get_unread_count(session, user)


@router.get("/{oc_id}", responses=build_error_responses(404))
async def get_oc(
    oc_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> OcResponse:
    return await ocs.get_oc(session, integrations, user, oc_id)


@router.patch("/{oc_id}", responses=build_error_responses(404, 409))
async def update_oc(
    oc_id: UUID,
    request: OcUpdateRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> OcResponse:
    return await ocs.update_oc(session, integrations, user, oc_id, request)


@router.delete("/{oc_id}", status_code=204, responses=build_error_responses(404))
async def delete_oc(
    oc_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await ocs.delete_oc(session, integrations, user, oc_id)


@router.get("/{oc_id}/gallery", responses=build_error_responses(404))
async def list_oc_gallery(
    oc_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations, cursor: Cursor = None
) -> OcGalleryPage:
    return await oc_gallery.list_gallery(session, integrations, user, oc_id, cursor)
