"""Applies the safety filters.

Each function releases the session's connection before it calls a model, so call it before any write or row lock.
"""

import asyncio
from collections.abc import Iterable, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorCode, UnprocessableError
from app.db.session import release_connection
from app.integrations.container import Integrations
from app.integrations.safety_filter import SafetyVerdict
from app.models.media import Media
from app.services.media.media_decoding import extract_safety_frames

TEXT_CHUNK_LENGTH = 4_000
# The overlap keeps a phrase that spans a chunk boundary whole in one chunk.
TEXT_CHUNK_OVERLAP = 200


class SelfHarmSupportError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.SELF_HARM_SUPPORT,
            "You don't have to go through this alone. "
            "Call or text 988 in the US, or find a helpline at findahelpline.com.",
        )


async def classify_text(session: AsyncSession, integrations: Integrations, text: str) -> SafetyVerdict:
    """Return the first verdict other than SAFE among the chunks of text."""
    await release_connection(session)
    chunks = [
        text[start : start + TEXT_CHUNK_LENGTH + TEXT_CHUNK_OVERLAP] for start in range(0, len(text), TEXT_CHUNK_LENGTH)
    ]
    return _combine_verdicts(await asyncio.gather(*map(integrations.text_safety_filter.classify_text, chunks)))


async def require_safe_public_content(
    session: AsyncSession,
    integrations: Integrations,
    texts: Iterable[str] = (),
    media: Sequence[Media] = (),
    *,
    is_message: bool = False,
) -> None:
    """Raise content_blocked unless texts and media may be shown to other users.

    With is_message, self-harm in texts raises self_harm_support instead.
    """
    unapproved_media = [item for item in media if not item.is_safety_approved]
    verdict = await classify_text(session, integrations, "\n".join(filter(None, texts)))
    if verdict is SafetyVerdict.SELF_HARM and is_message:
        raise SelfHarmSupportError
    if verdict is SafetyVerdict.SAFE:
        frames = [frame for item in unapproved_media for frame in await _sample_frames(integrations, item)]
        verdict = _combine_verdicts(await asyncio.gather(*map(integrations.image_safety_filter.classify_image, frames)))
    if verdict is not SafetyVerdict.SAFE:
        raise UnprocessableError(ErrorCode.CONTENT_BLOCKED, "The safety filter blocked the content")
    for item in unapproved_media:
        item.is_safety_approved = True


async def _sample_frames(integrations: Integrations, media: Media) -> list[bytes]:
    path = integrations.media_storage.get_object_path(media.object_key)
    return await extract_safety_frames(path, media.mime)


def _combine_verdicts(verdicts: Iterable[SafetyVerdict]) -> SafetyVerdict:
    return next((verdict for verdict in verdicts if verdict is not SafetyVerdict.SAFE), SafetyVerdict.SAFE)
