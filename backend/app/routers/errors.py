"""Maps exceptions to {code, message} responses, and declares those responses in OpenAPI."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.core.errors import ApiError, ErrorCode, UnavailableError
from app.schemas.base import ErrorResponse
from app.schemas.validation import build_validation_response
from app.services.outages import OUTAGE_ERROR_TYPES, OUTAGE_RESPONSE

logger = logging.getLogger(__name__)


def build_error_responses(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    for error_type in OUTAGE_ERROR_TYPES:
        app.exception_handler(error_type)(_handle_outage)


async def _handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    if isinstance(error, UnavailableError):
        logger.warning("%s %s failed: %s", request.method, request.url.path, error.message)
    return _build_json_response(error.status_code, ErrorResponse.model_validate(error))


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    return _build_json_response(422, build_validation_response(error.errors()))


async def _handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.VALIDATION_FAILED
    return _build_json_response(error.status_code, ErrorResponse(code=code, message=error.detail), error.headers)


async def _handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("%s %s failed: %r", request.method, request.url.path, error)
    return _build_json_response(503, OUTAGE_RESPONSE)


def _build_json_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)
