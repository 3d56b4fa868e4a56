from sqlalchemy import select

from app.models.reports import Report
from app.services.trust.report_queue import CLOSED_REPORT_RETENTION, purge_closed_reports
from tests.factories.reports import create_report


async def test_purge_deletes_only_reports_closed_before_the_retention_period(
    client, session, integrations, report_targets, hide_target
):
    await hide_target("comment", report_targets["comment"])
    await create_report(client, "post", report_targets["post"])
    integrations.clock.advance_time(CLOSED_REPORT_RETENTION)
    await hide_target("room", report_targets["room"])

    await purge_closed_reports(session, integrations)

    assert set(await session.scalars(select(Report.target_type))) == {"post", "room"}
