"""Character cards.

The safety filter checks a card on every write, so an edit that races with publishing cannot expose unchecked content.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, ForbiddenError, NotFoundError
from app.db.pagination import fetch_row_page
from app.integrations.container import Integrations
from app.models.cards import Card
from app.models.posts import Post, PostKind, PostVisibility
from app.models.users import User
from app.schemas.cards import CardCreateRequest, CardPage, CardResponse, CardUpdateRequest
from app.services.community.post_publishing import delete_post_by_ref_id, publish_post, withdraw_post
from app.services.hidden_post_media import require_no_hidden_post
from app.services.media.media_access import get_owned_images, load_available_media, load_media_responses
from app.services.media.media_references import release_media
from app.services.oc.oc_access import get_owned_oc
from app.services.safety import require_safe_public_content

_IS_CARD_HIDDEN = exists().where(Post.ref_id == Card.id, Post.visibility == PostVisibility.HIDDEN)


async def list_cards(session: AsyncSession, integrations: Integrations, user: User, cursor: str | None) -> CardPage:
    statement = select(Card, _IS_CARD_HIDDEN).where(Card.owner_id == user.id)
    rows, next_cursor = await fetch_row_page(session, statement, (Card.created_at, Card.id), cursor)
    return CardPage(items=await _build_card_responses(session, integrations, rows), next_cursor=next_cursor)


async def get_card(session: AsyncSession, integrations: Integrations, user: User, card_id: UUID) -> CardResponse:
    return await _build_card_response(session, integrations, await _get_owned_card(session, user, card_id))


async def create_card(
    session: AsyncSession, integrations: Integrations, user: User, request: CardCreateRequest
) -> CardResponse:
    await _require_valid_content(session, integrations, user, request)
    request_key = {"owner_id": user.id, "client_request_id": request.client_request_id}
    await session.execute(
        insert(Card)
        .values(**request_key, **_build_column_values(request), created_at=integrations.clock.get_time())
        .on_conflict_do_nothing(index_elements=list(request_key))
    )
    card = (await session.scalars(select(Card).filter_by(**request_key))).one()
    await session.commit()
    return await _build_card_response(session, integrations, card)


async def update_card(
    session: AsyncSession, integrations: Integrations, user: User, card_id: UUID, request: CardUpdateRequest
) -> CardResponse:
    """Replace the content of a card. The post of a published card displays the new content."""
    await _require_valid_content(session, integrations, user, request)
    card = await _get_owned_card(session, user, card_id, for_update=True)
    if card.published_post_id:
        await require_no_hidden_post(session, [request.media_id])
    previous_media_id = card.media_id
    for column_name, value in _build_column_values(request).items():
        setattr(card, column_name, value)
    await release_media(session, integrations, [previous_media_id])
    await session.commit()
    return await _build_card_response(session, integrations, card)


async def delete_card(session: AsyncSession, integrations: Integrations, user: User, card_id: UUID) -> None:
    card = await _get_owned_card(session, user, card_id, for_update=True)
    await session.delete(card)
    await delete_post_by_ref_id(session, card.id)
    await release_media(session, integrations, [card.media_id])
    await session.commit()


async def publish_card(session: AsyncSession, integrations: Integrations, user: User, card_id: UUID) -> CardResponse:
    card = await _get_owned_card(session, user, card_id, for_update=True)
    if not await load_available_media(session, [card.media_id]):
        raise ForbiddenError(ErrorCode.HIDDEN_BY_MODERATOR, f"A moderator hid the image of Card {card.id}")
    await require_no_hidden_post(session, [card.media_id])
    post = await publish_post(session, integrations, user, PostKind.CARD, card.id)
    card.published_post_id = post.id
    await session.commit()
    return await _build_card_response(session, integrations, card)


async def unpublish_card(session: AsyncSession, integrations: Integrations, user: User, card_id: UUID) -> CardResponse:
    card = await _get_owned_card(session, user, card_id, for_update=True)
    await withdraw_post(session, card.id)
    card.published_post_id = None
    await session.commit()
    return await _build_card_response(session, integrations, card)


async def _get_owned_card(session: AsyncSession, user: User, card_id: UUID, *, for_update: bool = False) -> Card:
    card = await session.get(Card, card_id, with_for_update=for_update)
    if card is None or card.owner_id != user.id:
        raise NotFoundError("Card", card_id)
    return card


async def _require_valid_content(
    session: AsyncSession, integrations: Integrations, user: User, request: CardUpdateRequest
) -> None:
    if request.oc_id:
        await get_owned_oc(session, user, request.oc_id)
    fields = request.fields
    await require_safe_public_content(
        session,
        integrations,
        texts=[fields.title, fields.subtitle, fields.quote, *fields.traits],
        media=await get_owned_images(session, user, [request.media_id]),
    )


def _build_column_values(request: CardUpdateRequest) -> dict[str, Any]:
    return request.model_dump(by_alias=False, include=set(CardUpdateRequest.model_fields))


async def _build_card_response(session: AsyncSession, integrations: Integrations, card: Card) -> CardResponse:
    is_hidden = await session.scalar(select(_IS_CARD_HIDDEN).select_from(Card).where(Card.id == card.id))
    [response] = await _build_card_responses(session, integrations, [(card, bool(is_hidden))])
    return response


async def _build_card_responses(
    session: AsyncSession, integrations: Integrations, rows: Sequence[tuple[Card, bool]]
) -> list[CardResponse]:
    media_by_id = await load_media_responses(session, integrations, [card.media_id for card, _ in rows])
    responses = []
    for card, is_hidden in rows:
        response = CardResponse.model_validate(card)
        response.image = media_by_id.get(card.media_id)
        response.is_hidden = is_hidden
        responses.append(response)
    return responses
