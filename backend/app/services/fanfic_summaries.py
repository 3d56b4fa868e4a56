from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from app.models.fanfics import FanficSnapshot
from app.schemas.fanfic_snapshots import FanficSummary


async def load_fanfic_summaries(session: AsyncSession, snapshot_ids: Collection[UUID]) -> dict[UUID, FanficSummary]:
    """Load the summaries of snapshot_ids with one statement."""
    if not snapshot_ids:
        return {}
    snapshots = await session.scalars(
        select(FanficSnapshot).options(defer(FanficSnapshot.body_json)).where(FanficSnapshot.id.in_(snapshot_ids))
    )
    return {snapshot.id: FanficSummary.model_validate(snapshot) for snapshot in snapshots}
