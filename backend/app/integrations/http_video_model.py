"""The video model, on a server with the asynchronous /videos routes."""

import asyncio
from contextlib import suppress
from typing import Any

import httpx
from pydantic import BaseModel, ValidationError

from app.core.config import VideoModelSettings
from app.integrations.media_model_input import MediaModelInput, build_model_prompt, generate_seed
from app.integrations.model_server import build_auth_headers, build_model_error, build_model_url, translate_model_errors

REQUEST_TIMEOUT_SECONDS = 30


class _RemoteJob(BaseModel):
    id: str
    status: str
    # Set by a server that uploads its output to cloud storage, and then refuses the content route.
    url: str | None = None


class HttpVideoModel:
    def __init__(
        self, http_client: httpx.AsyncClient, settings: VideoModelSettings, poll_interval_seconds: float = 2
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._poll_interval_seconds = poll_interval_seconds

    async def generate_video(self, model_input: MediaModelInput) -> bytes:
        with translate_model_errors(self._settings):
            remote_job = await self._create_remote_job(model_input)
            try:
                return await self._download_video(await self._wait_for_completion(remote_job))
            finally:
                # Also runs on cancellation, where it aborts the generation. A failed cleanup does not fail the job.
                with suppress(httpx.HTTPError):
                    await self._send_request("DELETE", f"videos/{remote_job.id}")

    async def _create_remote_job(self, model_input: MediaModelInput) -> _RemoteJob:
        fields = {
            "model": self._settings.name,
            "prompt": build_model_prompt(model_input),
            "seconds": self._settings.duration_seconds,
            "size": self._settings.size,
            "seed": generate_seed(),
            "fps": self._settings.fps,
            "num_frames": self._settings.duration_seconds * self._settings.fps,
        }
        # Parts without a file name keep the body multipart when there is no file; SGLang rejects URL-encoded forms.
        field_parts = [(name, (None, str(value))) for name, value in fields.items()]
        reference_images = model_input.reference_images[: self._settings.max_reference_count]
        file_parts = [("input_reference", image.build_multipart_file()) for image in reference_images]
        response = await self._send_request("POST", "videos", files=[*field_parts, *file_parts])
        return _RemoteJob.model_validate_json(response.raise_for_status().content)

    async def _wait_for_completion(self, remote_job: _RemoteJob) -> _RemoteJob:
        while remote_job.status != "completed":
            if remote_job.status == "failed":
                raise build_model_error(self._settings, f"video {remote_job.id} has the status failed")
            await asyncio.sleep(self._poll_interval_seconds)
            remote_job = await self._poll_remote_job(remote_job.id) or remote_job
        return remote_job

    async def _poll_remote_job(self, remote_job_id: str) -> _RemoteJob | None:
        """Return None after a transient failure."""
        try:
            response = await self._send_request("GET", f"videos/{remote_job_id}")
        except httpx.TransportError:
            return None
        try:
            # vLLM-Omni sends a failed job with an error status code, so the body is read first.
            return _RemoteJob.model_validate_json(response.content)
        except ValidationError:
            if response.is_server_error:
                return None
            response.raise_for_status()
            raise

    async def _download_video(self, remote_job: _RemoteJob) -> bytes:
        if remote_job.url:
            # The storage host must not receive the API key.
            response = await self._http_client.get(remote_job.url, timeout=REQUEST_TIMEOUT_SECONDS)
        else:
            response = await self._send_request("GET", f"videos/{remote_job.id}/content")
        return response.raise_for_status().content

    async def _send_request(self, method: str, path: str, **request_options: Any) -> httpx.Response:
        return await self._http_client.request(
            method,
            build_model_url(self._settings, path),
            headers=build_auth_headers(self._settings),
            timeout=REQUEST_TIMEOUT_SECONDS,
            **request_options,
        )
