"""The chat completions request that the text model and the guard models share."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

import httpx
from pydantic import ValidationError

from app.core.config import ModelSettings
from app.core.errors import ErrorCode, UnavailableError


def build_model_error(settings: ModelSettings, cause: str) -> UnavailableError:
    """cause is logged, so it must quote no request or response body."""
    return UnavailableError(ErrorCode.MODEL_UNAVAILABLE, f"Model {settings.name} failed: {cause}")


@asynccontextmanager
async def open_chat_completion(
    http_client: httpx.AsyncClient, settings: ModelSettings, body: Mapping[str, object], timeout_seconds: float
) -> AsyncIterator[httpx.Response]:
    """Yield the unread response. An HTTP, transport or parsing error, also in the block, raises UnavailableError."""
    try:
        async with http_client.stream(
            "POST",
            f"{str(settings.url).rstrip('/')}/chat/completions",
            json={"model": settings.name, **body},
            headers={"Authorization": f"Bearer {settings.api_key.get_secret_value()}"} if settings.api_key else None,
            timeout=timeout_seconds,
        ) as response:
            if not response.is_success:
                raise build_model_error(settings, f"HTTP status {response.status_code}")
            yield response
    except (httpx.HTTPError, ValidationError) as error:
        raise build_model_error(settings, type(error).__name__) from None
