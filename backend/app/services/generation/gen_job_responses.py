from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.session import release_connection
from app.integrations.container import Integrations
from app.models.gen_jobs import GenJob
from app.models.ocs import Oc
from app.schemas.gen_jobs import GenJobResponse
from app.services.media.media_access import load_media_responses, select_media_responses
from app.services.oc.oc_summaries import build_oc_summary

GEN_JOBS_WITH_OCS = select(GenJob, Oc).outerjoin(Oc, Oc.id == GenJob.oc_id)


async def build_gen_job_responses(
    session: AsyncSession, integrations: Integrations, rows: Sequence[tuple[GenJob, Oc | None]]
) -> list[GenJobResponse]:
    """Build the responses for rows of GEN_JOBS_WITH_OCS with one statement."""
    result_ids = [media_id for job, _ in rows for media_id in job.result_media_ids]
    oc_image_ids = [oc.image_media_id for _, oc in rows if oc]
    media_by_id = await load_media_responses(session, integrations, [*result_ids, *oc_image_ids])
    responses = []
    for job, oc in rows:
        response = GenJobResponse.model_validate(job)
        response.oc = build_oc_summary(oc, media_by_id) if oc else None
        response.results = select_media_responses(media_by_id, job.result_media_ids)
        responses.append(response)
    return responses


async def build_gen_job_response(session: AsyncSession, integrations: Integrations, job: GenJob) -> GenJobResponse:
    oc = await session.get(Oc, job.oc_id) if job.oc_id else None
    [response] = await build_gen_job_responses(session, integrations, [(job, oc)])
    return response


async def publish_job_update(session: AsyncSession, integrations: Integrations, job: GenJob) -> GenJobResponse:
    """Send the committed state of job to its owner's sockets, and return it."""
    response = await build_gen_job_response(session, integrations, job)
    await release_connection(session)
    await integrations.event_publisher.publish_event([job.user_id], "job_update", response)
    return response
