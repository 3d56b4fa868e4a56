"""The image model, on a server with the /images/generations and /images/edits routes."""

from collections.abc import AsyncGenerator

import httpx
from pydantic import Base64Bytes, BaseModel, Field

from app.core.config import ImageModelSettings
from app.integrations.media_model_input import MediaModelInput, build_model_prompt, generate_seed
from app.integrations.model_server import build_auth_headers, build_model_url, translate_model_errors

# The server sends nothing until the image is complete; the job's timeout bounds that wait.
REQUEST_TIMEOUT = httpx.Timeout(30, read=None)


class _GeneratedImage(BaseModel):
    b64_json: Base64Bytes


class _ImagesResponse(BaseModel):
    data: list[_GeneratedImage] = Field(min_length=1)


class HttpImageModel:
    def __init__(self, http_client: httpx.AsyncClient, settings: ImageModelSettings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def generate_images(self, model_input: MediaModelInput, image_count: int) -> AsyncGenerator[bytes, None]:
        # Each image is its own request, because some servers ignore n on /images/edits.
        for _ in range(image_count):
            with translate_model_errors(self._settings):
                response = await self._request_image(model_input)
                images = _ImagesResponse.model_validate_json(response.raise_for_status().content)
            yield images.data[0].b64_json

    async def _request_image(self, model_input: MediaModelInput) -> httpx.Response:
        headers = build_auth_headers(self._settings)
        fields = {
            "model": self._settings.name,
            "prompt": build_model_prompt(model_input),
            "n": 1,
            "size": self._settings.size,
            "seed": generate_seed(),
            "response_format": "b64_json",
        }
        reference_images = model_input.reference_images[: self._settings.max_reference_count]
        if not reference_images:
            url = build_model_url(self._settings, "images/generations")
            return await self._http_client.post(url, json=fields, headers=headers, timeout=REQUEST_TIMEOUT)
        url = build_model_url(self._settings, "images/edits")
        files = [("image[]", image.build_multipart_file()) for image in reference_images]
        return await self._http_client.post(url, data=fields, files=files, headers=headers, timeout=REQUEST_TIMEOUT)
