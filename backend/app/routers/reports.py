from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, Cursor, DatabaseSession, Moderator
from app.routers.errors import build_error_responses
from app.schemas.reports import QueuedReportPage, ReportRequest, ReportResponse
from app.services.trust import report_queue, reports

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=201, responses=build_error_responses(404, 429))
async def create_report(
    request: ReportRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> ReportResponse:
    return await reports.create_report(session, integrations, user, request)


@router.get("")
async def list_open_reports(
    moderator: Moderator, session: DatabaseSession, integrations: AppIntegrations, cursor: Cursor = None
) -> QueuedReportPage:
    return await report_queue.list_open_reports(session, integrations, moderator, cursor)


@router.post("/{report_id}/hide", status_code=204, responses=build_error_responses(404))
async def hide_report_target(
    report_id: UUID, moderator: Moderator, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await report_queue.hide_report_target(session, integrations, moderator, report_id)


@router.post("/{report_id}/dismiss", status_code=204, responses=build_error_responses(404))
async def dismiss_report(
    report_id: UUID, moderator: Moderator, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await report_queue.dismiss_report(session, integrations, moderator, report_id)
