import sys
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from app.core.media_urls import MediaVariant
from app.routers.dependencies import AppIntegrations, AuthenticatedUser, DatabaseSession
from app.routers.errors import build_error_responses
from app.routers.multipart_upload import UPLOAD_OPENAPI_EXTRA, receive_uploaded_file
from app.schemas.media import MediaResponse
from app.services.media import media_access, media_files, media_uploads

MEDIA_FILE_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/media", tags=["media"])


# receive_uploaded_file enforces the size limit, with an error code that the app translates.
@router.post(
    "",
    status_code=201,
    max_body_size=sys.maxsize,
    responses=build_error_responses(413, 429),
    openapi_extra=UPLOAD_OPENAPI_EXTRA,
)
async def upload_media(
    request: Request, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> MediaResponse:
    """Accepts a JPEG, PNG or WebP image of at most 10 MB, or an MP4 or MOV video of at most 50 MB."""
    return await media_uploads.upload_media(session, integrations, user, receive_uploaded_file(request))


@router.get("/{media_id}", responses=build_error_responses(404))
async def get_own_media(
    media_id: UUID, user: AuthenticatedUser, session: DatabaseSession, integrations: AppIntegrations
) -> MediaResponse:
    return await media_access.get_owned_media_response(session, integrations, user, media_id)


@router.get("/{media_id}/{variant}", response_class=FileResponse, responses=build_error_responses(404))
async def get_media_file(
    media_id: UUID,
    variant: MediaVariant,
    expires: int,
    signature: str,
    session: DatabaseSession,
    integrations: AppIntegrations,
    evidence: bool = False,
) -> FileResponse:
    """The signature authorizes the request, so it needs no bearer token. Supports Range."""
    file = await media_files.get_media_file(
        session, integrations, media_id, variant, expires, signature, is_evidence=evidence
    )
    return FileResponse(file.path, media_type=file.mime, headers=MEDIA_FILE_HEADERS)
