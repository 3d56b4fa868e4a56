"""Runs jobs on a worker under a lease, and recovers jobs whose lease has expired."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.session import release_connection
from app.integrations.container import Integrations
from app.integrations.media_model_input import MediaModelInput, ReferenceImage
from app.models.gen_jobs import GenJob, GenJobFailureReason, GenJobStatus
from app.services.generation.gen_job_outputs import GenJobOutcome, generate_outputs
from app.services.generation.gen_job_responses import publish_job_update
from app.services.generation.gen_job_transitions import IS_JOB_ACTIVE, finish_jobs, get_lease_duration, transition_jobs
from app.services.media.media_access import load_available_media
from app.services.media.media_references import release_media
from app.services.media.media_store import store_media
from app.services.media.processed_media import ProcessedMedia
from app.services.notification_builders import build_gen_job_notification
from app.services.notifications import add_notification, publish_notification

MAX_ATTEMPT_COUNT = 3
RENEWALS_PER_LEASE = 3


async def run_gen_job(session: AsyncSession, integrations: Integrations, job_id: UUID) -> None:
    """Run job_id if it is queued. A duplicate delivery of the task has no effect."""
    job = await _claim_job(session, integrations, job_id)
    if job is None:
        return
    await publish_job_update(session, integrations, job)

    is_current_attempt = and_(
        GenJob.id == job.id, GenJob.status == GenJobStatus.RUNNING, GenJob.attempt_count == job.attempt_count
    )
    outcome = await _generate_under_lease(session, integrations, job, is_current_attempt)
    if outcome is not None:
        await _record_outcome(session, integrations, job, is_current_attempt, outcome)


async def recover_gen_jobs(session: AsyncSession, integrations: Integrations) -> None:
    """Enqueue again each job whose worker or queue message was lost, or fail it after MAX_ATTEMPT_COUNT attempts."""
    now = integrations.clock.get_time()
    is_expired = and_(IS_JOB_ACTIVE, GenJob.lease_expires_at < now)
    is_exhausted = and_(is_expired, GenJob.attempt_count >= MAX_ATTEMPT_COUNT)
    is_retryable = and_(is_expired, GenJob.attempt_count < MAX_ATTEMPT_COUNT)

    for job in await session.scalars(select(GenJob).where(is_exhausted)):
        outcome = GenJobOutcome(error=GenJobFailureReason.WORKER_LOST)
        await _record_outcome(session, integrations, job, and_(GenJob.id == job.id, is_exhausted), outcome)

    requeued_jobs = await transition_jobs(
        session, is_retryable, GenJobStatus.QUEUED, lease_expires_at=now + get_lease_duration(integrations)
    )
    await session.commit()
    for job in requeued_jobs:
        await publish_job_update(session, integrations, job)
        await integrations.job_queue.enqueue_gen_job(job.id)


async def _claim_job(session: AsyncSession, integrations: Integrations, job_id: UUID) -> GenJob | None:
    claimed_jobs = await transition_jobs(
        session,
        and_(GenJob.id == job_id, GenJob.status == GenJobStatus.QUEUED),
        GenJobStatus.RUNNING,
        attempt_count=GenJob.attempt_count + 1,
        lease_expires_at=integrations.clock.get_time() + get_lease_duration(integrations),
    )
    await session.commit()
    return next(iter(claimed_jobs), None)


async def _generate_under_lease(
    session: AsyncSession, integrations: Integrations, job: GenJob, is_current_attempt: ColumnElement[bool]
) -> GenJobOutcome | None:
    """Generate the outputs while renewing the lease. Returns None, and aborts the model call, if the lease is lost."""
    model_input = await _build_model_input(session, integrations, job)
    renewal_interval = get_lease_duration(integrations) / RENEWALS_PER_LEASE
    async with asyncio.TaskGroup() as task_group:
        generation = task_group.create_task(generate_outputs(integrations, job, model_input))
        while not generation.done():
            await asyncio.wait([generation], timeout=renewal_interval.total_seconds())
            if not await _renew_lease(session, integrations, is_current_attempt):
                generation.cancel()
                return None
    return generation.result()


async def _build_model_input(session: AsyncSession, integrations: Integrations, job: GenJob) -> MediaModelInput:
    media_by_id = await load_available_media(session, job.oc_reference_media_ids)
    await release_connection(session)
    reference_images = [
        ReferenceImage(await integrations.media_storage.read_object(media.object_key), media.mime)
        for media_id in job.oc_reference_media_ids
        if (media := media_by_id.get(media_id))
    ]
    return MediaModelInput(job.prompt, job.style, job.oc_appearance, reference_images)


async def _renew_lease(
    session: AsyncSession, integrations: Integrations, is_current_attempt: ColumnElement[bool]
) -> bool:
    lease_expires_at = integrations.clock.get_time() + get_lease_duration(integrations)
    renewed_job_id = await session.scalar(
        update(GenJob).where(is_current_attempt).values(lease_expires_at=lease_expires_at).returning(GenJob.id)
    )
    await session.commit()
    return renewed_job_id is not None


async def _record_outcome(
    session: AsyncSession,
    integrations: Integrations,
    job: GenJob,
    condition: ColumnElement[bool],
    outcome: GenJobOutcome,
) -> None:
    """Finish job and notify its owner if the row matches condition; otherwise discard outcome."""
    media_ids = await _store_outputs(session, integrations, job.user_id, outcome.approved_outputs)
    finished_jobs = await finish_jobs(session, integrations, job.user_id, condition, outcome.error, media_ids)
    if not finished_jobs:
        await release_media(session, integrations, media_ids)
        await session.commit()
        return
    [finished_job] = finished_jobs
    notification = await add_notification(session, integrations, build_gen_job_notification(finished_job))
    await session.commit()
    await publish_job_update(session, integrations, finished_job)
    await publish_notification(session, integrations, notification)


async def _store_outputs(
    session: AsyncSession, integrations: Integrations, owner_id: UUID, outputs: Sequence[ProcessedMedia]
) -> list[UUID]:
    media_ids = []
    for output in outputs:
        media = await store_media(session, integrations, owner_id, output, is_ai_generated=True)
        media.is_safety_approved = True
        media_ids.append(media.id)
    return media_ids
