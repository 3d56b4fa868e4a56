"""Calls the image or video model, and keeps the outputs that are valid and safe. Uses no database connection."""

import asyncio
import logging
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass, field
from io import BytesIO

from app.core.config import MAX_GENERATED_VIDEO_SECONDS
from app.core.errors import UnavailableError, UnprocessableError
from app.integrations.container import Integrations
from app.integrations.media_model_input import MediaModelInput
from app.integrations.safety_filter import SafetyVerdict
from app.models.gen_jobs import GenJob, GenJobFailureReason, GenJobKind
from app.services.media.image_processing import encode_safety_frame, process_image
from app.services.media.processed_media import ProcessedMedia
from app.services.media.video_processing import process_video, sample_video_frames

logger = logging.getLogger(__name__)


@dataclass
class GenJobOutcome:
    approved_outputs: list[ProcessedMedia] = field(default_factory=list)
    # The reason for the last missing output.
    error: GenJobFailureReason | None = None


async def generate_outputs(integrations: Integrations, job: GenJob, model_input: MediaModelInput) -> GenJobOutcome:
    """Generate the outputs of job. A failure keeps the outputs that were approved before it."""
    if job.kind is GenJobKind.VIDEO:
        timeout_seconds = integrations.settings.video_job_timeout_seconds
        contents = _generate_single_video(integrations, model_input)
    else:
        timeout_seconds = integrations.settings.image_job_timeout_seconds
        contents = integrations.image_model.generate_images(model_input, job.result_count)

    outcome = GenJobOutcome()
    try:
        async with asyncio.timeout(timeout_seconds), aclosing(contents):
            async for content in contents:
                output = await _validate_output(integrations, job.kind, content)
                if isinstance(output, ProcessedMedia):
                    outcome.approved_outputs.append(output)
                else:
                    logger.warning("GenJob %s produced a rejected output: %s", job.id, output)
                    outcome.error = output
    except TimeoutError:
        logger.warning("GenJob %s exceeded its timeout of %s seconds", job.id, timeout_seconds)
        outcome.error = GenJobFailureReason.TIMED_OUT
    except UnavailableError as error:
        logger.warning("GenJob %s failed: %s", job.id, error.message)
        outcome.error = GenJobFailureReason.MODEL_UNAVAILABLE
    return outcome


async def _generate_single_video(
    integrations: Integrations, model_input: MediaModelInput
) -> AsyncGenerator[bytes, None]:
    yield await integrations.video_model.generate_video(model_input)


async def _validate_output(
    integrations: Integrations, kind: GenJobKind, content: bytes
) -> ProcessedMedia | GenJobFailureReason:
    """Return content as storable media, or the reason for rejecting it."""
    try:
        processed, jpeg_frames = await asyncio.to_thread(_decode_output, kind, content)
    except UnprocessableError:
        return GenJobFailureReason.INVALID_OUTPUT
    if processed.duration_sec and processed.duration_sec > MAX_GENERATED_VIDEO_SECONDS:
        return GenJobFailureReason.INVALID_OUTPUT
    verdicts = await asyncio.gather(*map(integrations.image_safety_filter.classify_image, jpeg_frames))
    if any(verdict is not SafetyVerdict.SAFE for verdict in verdicts):
        return GenJobFailureReason.OUTPUT_BLOCKED
    return processed


def _decode_output(kind: GenJobKind, content: bytes) -> tuple[ProcessedMedia, list[bytes]]:
    if kind is GenJobKind.VIDEO:
        video = process_video(BytesIO(content))
        return video, sample_video_frames(video.content)
    image = process_image(BytesIO(content))
    return image, [encode_safety_frame(image.content)]
