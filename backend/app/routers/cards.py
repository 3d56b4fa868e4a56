from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.cards import CardCreateRequest, CardPage, CardResponse, CardUpdateRequest
from app.services.community import cards

router = APIRouter(prefix="/cards", tags=["cards"])


@router.get("")
async def list_cards(
    user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations, cursor: Cursor = None
) -> CardPage:
    return await cards.list_cards(session, integrations, user, cursor)


@router.post("", status_code=201, responses=build_error_responses(404))
async def create_card(
    request: CardCreateRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> CardResponse:
    return await cards.create_card(session, integrations, user, request)


@router.get("/{card_id}", responses=build_error_responses(404))
async def get_card(
    card_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> CardResponse:
    return await cards.get_card(session, integrations, user, card_id)


@router.put("/{card_id}", responses=build_error_responses(404))
async def update_card(
    card_id: UUID,
    request: CardUpdateRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> CardResponse:
    return await cards.update_card(session, integrations, user, card_id, request)


@router.delete("/{card_id}", status_code=204, responses=build_error_responses(404))
async def delete_card(
    card_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await cards.delete_card(session, integrations, user, card_id)


@router.post("/{card_id}/publish", responses=build_error_responses(404))
async def publish_card(
    card_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> CardResponse:
    return await cards.publish_card(session, integrations, user, card_id)


@router.post("/{card_id}/unpublish", responses=build_error_responses(404))
async def unpublish_card(
    card_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> CardResponse:
    return await cards.unpublish_card(session, integrations, user, card_id)
