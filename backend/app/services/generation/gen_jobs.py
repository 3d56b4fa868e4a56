"""Reads, cancels and deletes a user's generation jobs."""

from uuid import UUID

from sqlalchemy import and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, ErrorCode, NotFoundError
from app.db.pagination import fetch_row_page
from app.integrations.container import Integrations
from app.models.gen_jobs import GenJob, GenJobFailureReason, GenJobStatus
from app.models.notifications import Notification
from app.models.users import User
from app.schemas.gen_jobs import GenJobListQuery, GenJobPage, GenJobResponse
from app.services.generation.gen_job_responses import (
    GEN_JOBS_WITH_OCS,
    build_gen_job_response,
    build_gen_job_responses,
    publish_job_update,
)
from app.services.generation.gen_job_transitions import ACTIVE_STATUSES, finish_jobs
from app.services.media.media_references import release_media
from app.services.oc.oc_access import get_owned_oc


async def get_gen_job(session: AsyncSession, integrations: Integrations, user: User, job_id: UUID) -> GenJobResponse:
    return await build_gen_job_response(session, integrations, await _get_owned_gen_job(session, user, job_id))


async def list_gen_jobs(
    session: AsyncSession, integrations: Integrations, user: User, query: GenJobListQuery
) -> GenJobPage:
    statement = GEN_JOBS_WITH_OCS.where(GenJob.user_id == user.id)
    if query.oc_id:
        oc = await get_owned_oc(session, user, query.oc_id)
        statement = statement.where(GenJob.oc_id == oc.id)
    if query.source:
        statement = statement.where(GenJob.source == query.source)
    rows, next_cursor = await fetch_row_page(session, statement, (GenJob.created_at, GenJob.id), query.cursor)
    return GenJobPage(items=await build_gen_job_responses(session, integrations, rows), next_cursor=next_cursor)


async def cancel_gen_job(session: AsyncSession, integrations: Integrations, user: User, job_id: UUID) -> GenJobResponse:
    """Cancel and refund a queued job. Cancelling it again returns the same result."""
    is_cancellable = and_(GenJob.id == job_id, GenJob.status == GenJobStatus.QUEUED)
    await finish_jobs(session, integrations, user.id, is_cancellable, GenJobFailureReason.CANCELLED)
    job = await _get_owned_gen_job(session, user, job_id)
    if job.error is not GenJobFailureReason.CANCELLED:
        raise ConflictError(ErrorCode.JOB_STATUS_CONFLICT, f"GenJob {job_id} is {job.status}, and must be queued")
    await session.commit()
    return await publish_job_update(session, integrations, job)


async def delete_gen_job(session: AsyncSession, integrations: Integrations, user: User, job_id: UUID) -> None:
    """Delete a finished job, and those of its results that no OC, card or post uses."""
    job = await _get_owned_gen_job(session, user, job_id)
    if job.status in ACTIVE_STATUSES:
        raise ConflictError(ErrorCode.JOB_STATUS_CONFLICT, f"GenJob {job_id} is {job.status}, and must be finished")
    await session.execute(delete(GenJob).where(GenJob.id == job_id))
    # The notification quotes the prompt.
    await session.execute(delete(Notification).where(Notification.user_id == user.id, Notification.target_id == job_id))
    await release_media(session, integrations, job.result_media_ids)
    await session.commit()


async def _get_owned_gen_job(session: AsyncSession, user: User, job_id: UUID) -> GenJob:
    job = await session.scalar(select(GenJob).where(GenJob.id == job_id, GenJob.user_id == user.id))
    if job is None:
        raise NotFoundError("GenJob", job_id)
    return job
