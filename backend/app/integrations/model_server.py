"""Addressing, authentication and errors of the operator's model servers."""

from collections.abc import Iterator
from contextlib import contextmanager

import httpx
from pydantic import ValidationError

from app.core.config import ModelSettings
from app.core.errors import ErrorCode, UnavailableError


def build_model_url(settings: ModelSettings, path: str) -> str:
    return f"{str(settings.url).rstrip('/')}/{path}"


def build_auth_headers(settings: ModelSettings) -> dict[str, str]:
    return {"Authorization": f"Bearer {settings.api_key.get_secret_value()}"} if settings.api_key else {}


def build_model_error(settings: ModelSettings, cause: str) -> UnavailableError:
    """cause is logged, so it must quote no request or response body."""
    return UnavailableError(ErrorCode.MODEL_UNAVAILABLE, f"Model {settings.name} failed: {cause}")


@contextmanager
def translate_model_errors(settings: ModelSettings) -> Iterator[None]:
    """Raise UnavailableError for an HTTP status, transport or parsing error in the block."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        raise build_model_error(settings, f"HTTP status {error.response.status_code}") from None
    except (httpx.HTTPError, ValidationError) as error:
        raise build_model_error(settings, type(error).__name__) from None
