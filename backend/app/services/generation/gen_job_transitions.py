"""Changes the status of jobs. Each change is a conditional UPDATE, so that it takes effect once. The caller commits."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.models.gen_jobs import GenJob, GenJobFailureReason, GenJobStatus
from app.services.accounts.user_locks import lock_user
from app.services.generation.gen_quota import refund_missing_results

ACTIVE_STATUSES = (GenJobStatus.QUEUED, GenJobStatus.RUNNING)
IS_JOB_ACTIVE = GenJob.status.in_(ACTIVE_STATUSES)


def get_lease_duration(integrations: Integrations) -> timedelta:
    return timedelta(seconds=integrations.settings.gen_job_lease_seconds)


async def transition_jobs(
    session: AsyncSession, condition: ColumnElement[bool], status: GenJobStatus, **values: object
) -> Sequence[GenJob]:
    """Set status and values on the jobs that match condition, and return those jobs."""
    statement = update(GenJob).where(condition).values(status=status, version=GenJob.version + 1, **values)
    jobs = await session.scalars(statement.returning(GenJob), execution_options={"populate_existing": True})
    return jobs.all()


async def finish_jobs(
    session: AsyncSession,
    integrations: Integrations,
    user_id: UUID,
    condition: ColumnElement[bool],
    error: GenJobFailureReason | None,
    result_media_ids: Sequence[UUID] = (),
) -> Sequence[GenJob]:
    """End the jobs of user_id that match condition, refund their missing results, and return them."""
    # The row lock orders the refund with concurrent reservations.
    await lock_user(session, user_id)
    jobs = await transition_jobs(
        session,
        and_(GenJob.user_id == user_id, condition),
        GenJobStatus.SUCCEEDED if result_media_ids else GenJobStatus.FAILED,
        error=error,
        result_media_ids=list(result_media_ids),
        lease_expires_at=None,
    )
    for job in jobs:
        await refund_missing_results(session, integrations, job)
    return jobs


async def cancel_active_gen_jobs(session: AsyncSession, integrations: Integrations, user_id: UUID) -> None:
    """Fail and refund the queued and running jobs of user_id. A worker stops when it next renews its lease."""
    await finish_jobs(session, integrations, user_id, IS_JOB_ACTIVE, GenJobFailureReason.CANCELLED)
