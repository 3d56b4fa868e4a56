from contextlib import AbstractAsyncContextManager
from typing import BinaryIO

from limits import RateLimitItemPerHour
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, PayloadTooLargeError
from app.db.session import release_connection
from app.integrations.container import Integrations
from app.models.users import User
from app.schemas.media import MediaResponse
from app.services.media.image_processing import process_image
from app.services.media.media_access import build_media_response
from app.services.media.media_decoding import process_upload
from app.services.media.media_store import store_media
from app.services.media.video_processing import process_video

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_VIDEO_BYTES = 50 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimitItemPerHour(120)
# The length of an MP4 box header and its major brand.
FILE_SIGNATURE_LENGTH = 12

_FIRST_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free")
# HEIC and AVIF images use the same container format as MP4.
_STILL_IMAGE_BRANDS = (b"heic", b"heix", b"hevc", b"mif1", b"msf1", b"avif", b"avis")


async def upload_media(
    session: AsyncSession, integrations: Integrations, user: User, upload: AbstractAsyncContextManager[BinaryIO]
) -> MediaResponse:
    """Entering upload reads the request body, which happens after the rate limit and without a database connection."""
    await release_connection(session)
    await integrations.rate_limiter.enforce_limit(UPLOAD_RATE_LIMIT, "upload_media", user.id)
    async with upload as file:
        is_video = _is_video(file.read(FILE_SIGNATURE_LENGTH))
        file.seek(0)
        processed = await process_upload(process_video if is_video else process_image, file)
    media = await store_media(session, integrations, user.id, processed)
    await session.commit()
    return build_media_response(integrations, media)


def get_max_file_bytes(file_signature: bytes) -> int:
    return MAX_VIDEO_BYTES if _is_video(file_signature) else MAX_IMAGE_BYTES


def require_size_within_limit(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise PayloadTooLargeError(
            ErrorCode.MEDIA_TOO_LARGE,
            f"file exceeds the limit of {MAX_IMAGE_BYTES:,} bytes for an image or {MAX_VIDEO_BYTES:,} for a video",
        )


def _is_video(file_signature: bytes) -> bool:
    return file_signature[4:8] in _FIRST_BOX_TYPES and file_signature[8:12] not in _STILL_IMAGE_BRANDS
