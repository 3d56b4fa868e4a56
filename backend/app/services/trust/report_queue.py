"""The open reports, and the decisions of moderators on them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.core.errors import NotFoundError
from app.db.pagination import fetch_row_page
from app.integrations.container import Integrations
from app.models.reports import Report, ReportStatus
from app.models.users import User
from app.schemas.reports import QueuedReport, QueuedReportPage, ReportResponse, ReportSnapshot
from app.services.accounts.user_summaries import build_user_summary
from app.services.media.media_access import load_media_responses, select_media_responses
from app.services.trust.moderation import hide_target, list_equivalent_target_ids
from app.services.trust.report_evidence import load_evidence_responses

# A snapshot may hold a whole story.
QUEUE_PAGE_SIZE = 10
CLOSED_REPORT_RETENTION = timedelta(days=30)

_other_report = aliased(Report)
_open_report_count = (
    select(func.count())
    .where(_other_report.target_id == Report.target_id, _other_report.status == ReportStatus.OPEN)
    .scalar_subquery()
)


async def list_open_reports(
    session: AsyncSession, integrations: Integrations, moderator: User, cursor: str | None
) -> QueuedReportPage:
    statement = (
        select(Report, User, _open_report_count)
        .outerjoin(User, User.id == Report.author_id)
        .where(_is_reviewable_by(moderator))
    )
    sort_key = (Report.created_at, Report.id)
    rows, next_cursor = await fetch_row_page(session, statement, sort_key, cursor, QUEUE_PAGE_SIZE)
    avatar_ids = [author.avatar_media_id for _, author, _ in rows if author]
    avatars_by_id = await load_media_responses(session, integrations, avatar_ids)
    evidence_by_id = await load_evidence_responses(session, integrations, [report for report, _, _ in rows])
    items = [
        QueuedReport(
            **dict(ReportResponse.model_validate(report)),
            snapshot=ReportSnapshot.model_validate(report.snapshot),
            media=select_media_responses(evidence_by_id, report.media_ids),
            author=build_user_summary(author, avatars_by_id) if author else None,
            open_report_count=open_report_count,
        )
        for report, author, open_report_count in rows
    ]
    return QueuedReportPage(items=items, next_cursor=next_cursor)


async def hide_report_target(
    session: AsyncSession, integrations: Integrations, moderator: User, report_id: UUID
) -> None:
    """Hide the target of report_id and close every open report on it."""
    report = await _get_reviewable_report(session, moderator, report_id)
    target_ids = await list_equivalent_target_ids(session, report.target_id)
    await _close_reports(session, integrations, Report.target_id.in_(target_ids), ReportStatus.ACTIONED)
    publish_events = await hide_target(session, integrations, report)
    await session.commit()
    if publish_events:
        await publish_events()


async def dismiss_report(session: AsyncSession, integrations: Integrations, moderator: User, report_id: UUID) -> None:
    report = await _get_reviewable_report(session, moderator, report_id)
    await _close_reports(session, integrations, Report.id == report.id, ReportStatus.DISMISSED)
    await session.commit()


async def purge_closed_reports(session: AsyncSession, integrations: Integrations) -> None:
    cutoff_time = integrations.clock.get_time() - CLOSED_REPORT_RETENTION
    await session.execute(delete(Report).where(Report.closed_at <= cutoff_time))
    await session.commit()


def _is_reviewable_by(moderator: User) -> ColumnElement[bool]:
    """True for an open report, unless moderator is the author of its target."""
    return and_(Report.status == ReportStatus.OPEN, Report.author_id.is_distinct_from(moderator.id))


async def _get_reviewable_report(session: AsyncSession, moderator: User, report_id: UUID) -> Report:
    report = await session.scalar(select(Report).where(Report.id == report_id, _is_reviewable_by(moderator)))
    if report is None:
        raise NotFoundError("Open Report", report_id)
    return report


async def _close_reports(
    session: AsyncSession, integrations: Integrations, condition: ColumnElement[bool], status: ReportStatus
) -> None:
    await session.execute(
        update(Report)
        .where(condition, Report.status == ReportStatus.OPEN)
        .values(status=status, closed_at=integrations.clock.get_time())
    )
