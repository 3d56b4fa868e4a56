"""Reads an uploaded file under a size limit.

FastAPI's UploadFile parameter is unsuitable: it reads the entire body before the dependencies authenticate the user.
"""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from typing import BinaryIO

from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect, Request

from app.core.errors import ErrorCode, UnprocessableError
from app.services.media.media_uploads import (
    FILE_SIGNATURE_LENGTH,
    MAX_IMAGE_BYTES,
    MAX_VIDEO_BYTES,
    get_max_file_bytes,
    require_size_within_limit,
)

# The margin covers the multipart boundaries and part headers.
MAX_BODY_BYTES = MAX_VIDEO_BYTES + 16 * 1024

UPLOAD_OPENAPI_EXTRA = {
    "x-max-file-bytes": {"image": MAX_IMAGE_BYTES, "video": MAX_VIDEO_BYTES},
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    },
}


class _SizeLimitedParser(MultiPartParser):
    """Stops as soon as a part exceeds the limit of the media type that its first bytes indicate."""

    def on_part_begin(self) -> None:
        super().on_part_begin()
        self._file_signature = b""
        self._part_byte_count = 0

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        self._file_signature = (self._file_signature + data[start:end])[:FILE_SIGNATURE_LENGTH]
        self._part_byte_count += end - start
        require_size_within_limit(self._part_byte_count, get_max_file_bytes(self._file_signature))
        super().on_part_data(data, start, end)


@asynccontextmanager
async def receive_uploaded_file(request: Request) -> AsyncIterator[BinaryIO]:
    """Spool the multipart field "file" of request to a temporary file."""
    form = await _parse_form(request)
    try:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise UnprocessableError(ErrorCode.VALIDATION_FAILED, "file: Field required")
        yield upload.file
    finally:
        await form.close()


async def _parse_form(request: Request) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise UnprocessableError(ErrorCode.VALIDATION_FAILED, "Content-Type must be multipart/form-data")
    require_size_within_limit(int(request.headers.get("content-length", 0)), MAX_BODY_BYTES)
    try:
        return await _SizeLimitedParser(request.headers, _stream_body(request), max_files=1, max_fields=4).parse()
    except MultiPartException as error:
        raise UnprocessableError(ErrorCode.VALIDATION_FAILED, error.message) from error
    except ClientDisconnect as error:
        raise UnprocessableError(ErrorCode.MEDIA_CORRUPT, "The client disconnected during the upload") from error


async def _stream_body(request: Request) -> AsyncGenerator[bytes, None]:
    """A chunked request has no Content-Length, so the bytes are counted as they arrive."""
    byte_count = 0
    async for chunk in request.stream():
        byte_count += len(chunk)
        require_size_within_limit(byte_count, MAX_BODY_BYTES)
        yield chunk
