"""Reports, as their reporters file them."""

from limits import RateLimitItemPerHour
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, UnprocessableError
from app.integrations.container import Integrations
from app.models.reports import OPEN_REPORT_PREDICATE, Report
from app.models.users import User
from app.schemas.reports import ReportRequest, ReportResponse
from app.services.trust.report_snapshots import capture_target

REPORTS_PER_USER_LIMIT = RateLimitItemPerHour(60)


async def create_report(
    session: AsyncSession, integrations: Integrations, user: User, request: ReportRequest
) -> ReportResponse:
    await integrations.rate_limiter.enforce_limit(REPORTS_PER_USER_LIMIT, "create_report", user.id)
    report = await upsert_open_report(session, integrations, user, request)
    await session.commit()
    return ReportResponse.model_validate(report)


async def upsert_open_report(
    session: AsyncSession, integrations: Integrations, user: User, request: ReportRequest
) -> Report:
    """If user has an open report on the target, replace its reason and keep its snapshot. The caller commits."""
    target = await capture_target(session, user, request.target_type, request.target_id)
    if target.author_id == user.id:
        raise UnprocessableError(ErrorCode.VALIDATION_FAILED, "targetId: must not belong to the reporter")
    result = await session.execute(
        insert(Report)
        .values(
            **request.model_dump(by_alias=False),
            reporter_id=user.id,
            author_id=target.author_id,
            snapshot=target.snapshot.model_dump(mode="json"),
            media_ids=list(dict.fromkeys(filter(None, target.media_ids))),
            created_at=integrations.clock.get_time(),
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.reporter_id],
            index_where=OPEN_REPORT_PREDICATE,
            set_={"category": request.category, "reason": request.reason},
        )
        .returning(Report)
    )
    return result.scalar_one()
