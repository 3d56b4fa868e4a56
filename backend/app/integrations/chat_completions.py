"""The chat completions request that the text model and the guard models share."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

import httpx

from app.core.config import ModelSettings
from app.integrations.model_server import build_auth_headers, build_model_url, translate_model_errors


@asynccontextmanager
async def open_chat_completion(
    http_client: httpx.AsyncClient, settings: ModelSettings, body: Mapping[str, object], timeout_seconds: float
) -> AsyncIterator[httpx.Response]:
    """Yield the unread response. An HTTP, transport or parsing error, also in the block, raises UnavailableError."""
    with translate_model_errors(settings):
        async with http_client.stream(
            "POST",
            build_model_url(settings, "chat/completions"),
            json={"model": settings.name, **body},
            headers=build_auth_headers(settings),
            timeout=timeout_seconds,
        ) as response:
            yield response.raise_for_status()
