from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.routers.dependencies import AppIntegrations, AuthenticatedUser, DatabaseSession
from app.routers.errors import build_error_responses
from app.schemas.gen_jobs import GenJobListQuery, GenJobPage, GenJobRequest, GenJobResponse, GenQuotaResponse
from app.services.generation import gen_job_submission, gen_jobs, gen_quota

router = APIRouter(prefix="/gen", tags=["gen_jobs"])


@router.post("", status_code=201, responses=build_error_responses(404, 409, 429))
async def create_gen_job(
    request: GenJobRequest, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> GenJobResponse:
    return await gen_job_submission.create_gen_job(session, integrations, user, request)


@router.get("", responses=build_error_responses(404))
async def list_gen_jobs(
    query: Annotated[GenJobListQuery, Query()],
    user: AuthenticatedUser,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> GenJobPage:
    return await gen_jobs.list_gen_jobs(session, integrations, user, query)


@router.get("/quota")
async def get_gen_quota(
    user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> GenQuotaResponse:
    return await gen_quota.get_gen_quota(session, integrations, user)


@router.get("/{job_id}", responses=build_error_responses(404))
async def get_gen_job(
    job_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> GenJobResponse:
    return await gen_jobs.get_gen_job(session, integrations, user, job_id)


@router.post("/{job_id}/cancel", responses=build_error_responses(404, 409))
async def cancel_gen_job(
    job_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> GenJobResponse:
    return await gen_jobs.cancel_gen_job(session, integrations, user, job_id)


@router.delete("/{job_id}", status_code=204, responses=build_error_responses(404, 409))
async def delete_gen_job(
    job_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> None:
    await gen_jobs.delete_gen_job(session, integrations, user, job_id)
