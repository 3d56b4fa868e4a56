"""The media of open reports, which moderators see even after it is hidden or deleted."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.arrays import is_in_any_array
from app.integrations.container import Integrations
from app.models.media import Media
from app.models.reports import Report, ReportStatus
from app.services.media.media_access import MediaResponsesById, build_media_response

IS_MEDIA_UNDER_OPEN_REPORT = is_in_any_array(Media.id, Report.media_ids, Report.status == ReportStatus.OPEN)


async def load_evidence_responses(
    session: AsyncSession, integrations: Integrations, reports: Iterable[Report]
) -> MediaResponsesById:
    media_ids = {media_id for report in reports for media_id in report.media_ids}
    rows = await session.scalars(select(Media).where(Media.id.in_(media_ids)))
    return {media.id: build_media_response(integrations, media, is_evidence=True) for media in rows}
