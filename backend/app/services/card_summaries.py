from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.cards import Card
from app.schemas.cards import CardSummary


async def load_card_summaries(session: AsyncSession, card_ids: Collection[UUID]) -> dict[UUID, CardSummary]:
    """Load the summaries of card_ids with one statement."""
    if not card_ids:
        return {}
    rows = await session.execute(select(Card.id, Card.template, Card.fields).where(Card.id.in_(card_ids)))
    return {row.id: CardSummary.model_validate(row) for row in rows}
