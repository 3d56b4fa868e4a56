"""The pipeline of chat replies and story continuations: input check, model stream, cleanup, output check, publish."""

import asyncio
from contextlib import aclosing
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.background_tasks import run_background_task
from app.core.errors import ErrorCode, UnavailableError, UnprocessableError
from app.integrations.container import Integrations
from app.integrations.safety_filter import SafetyVerdict
from app.integrations.text_model import ModelStream
from app.models.users import User
from app.schemas.text_streams import TextProgressEvent
from app.services.text_generation.ai_input import admit_ai_request
from app.services.text_generation.text_cleanup import CleanupRules, OutputBuffer

# Shorter than the app's request timeout of 55 s.
GENERATION_TIMEOUT = timedelta(seconds=50)
STOP_POLL_INTERVAL_SECONDS = 0.2


@dataclass(frozen=True)
class TextStreamRequest:
    user: User
    client_request_id: UUID
    # The arguments of admit_ai_request.
    user_text: str
    context_text: str
    # Not iterated, so not started, unless the input is admitted.
    model_stream: ModelStream
    cleanup_rules: CleanupRules


async def stream_text(session: AsyncSession, integrations: Integrations, request: TextStreamRequest) -> str:
    """Return the approved text, which is empty only after an early Stop. Releases the session's connection."""
    deadline = integrations.clock.get_time() + GENERATION_TIMEOUT
    # Stop does not interrupt this check, because the caller stores user_text after a Stop.
    await admit_ai_request(
        session, integrations, request.user, user_text=request.user_text, context_text=request.context_text
    )
    stop_key = _build_stop_key(request.user, request.client_request_id)
    approver = _StreamApprover(integrations, request)
    async with run_background_task(approver.approve_stream()) as approval_task:
        while not approval_task.done():
            if await integrations.redis.exists(stop_key):
                break
            if integrations.clock.get_time() > deadline:
                message = f"Text generation exceeded the timeout of {GENERATION_TIMEOUT.seconds} s"
                raise UnavailableError(ErrorCode.MODEL_UNAVAILABLE, message)
            await asyncio.wait([approval_task], timeout=STOP_POLL_INTERVAL_SECONDS)
    if not approval_task.cancelled():
        approval_task.result()
    return approver.approved_text


async def stop_text_stream(integrations: Integrations, user: User, client_request_id: UUID) -> None:
    """Stop the request with client_request_id in whichever process runs it, even if it has not started yet."""
    await integrations.redis.set(_build_stop_key(user, client_request_id), 1, ex=GENERATION_TIMEOUT)


async def require_valid_output(integrations: Integrations, text: str) -> None:
    """Raise model_unavailable if text is empty, and ai_refused if the safety filter flags it."""
    if not text:
        raise UnavailableError(ErrorCode.MODEL_UNAVAILABLE, "The text model returned no text")
    if await integrations.text_safety_filter.classify_text(text) is not SafetyVerdict.SAFE:
        raise UnprocessableError(ErrorCode.AI_REFUSED, "The safety filter refused the model output")


def _build_stop_key(user: User, client_request_id: UUID) -> str:
    return f"text_stream_stop:{user.id}:{client_request_id}"


class _StreamApprover:
    """Reads and checks concurrently, so that the text that arrives during one check joins the next."""

    def __init__(self, integrations: Integrations, request: TextStreamRequest) -> None:
        self._integrations = integrations
        self._request = request
        self._buffer = OutputBuffer(request.cleanup_rules)
        self._stream_changed = asyncio.Event()
        self.approved_text = ""

    async def approve_stream(self) -> None:
        async with run_background_task(self._read_stream()) as read_task:
            read_task.add_done_callback(lambda _: self._stream_changed.set())
            while not read_task.done():
                self._stream_changed.clear()
                await self._approve_stable_text()
                await self._stream_changed.wait()
            read_task.result()
        await self._approve_text(self._buffer.get_final_text())

    async def _read_stream(self) -> None:
        async with aclosing(self._request.model_stream) as model_stream:
            async for output in model_stream:
                self._buffer.append_output(output)
                if self._buffer.is_complete:
                    return
                self._stream_changed.set()

    async def _approve_stable_text(self) -> None:
        if not self._buffer.has_prefix(self.approved_text):
            # A late </think> reveals that the approved text was reasoning.
            self.approved_text = ""
        stable_text = self._buffer.get_stable_text()
        if len(stable_text) > len(self.approved_text):
            await self._approve_text(stable_text)

    async def _approve_text(self, text: str) -> None:
        if text and text == self.approved_text:
            return
        await require_valid_output(self._integrations, text)
        self.approved_text = text
        event = TextProgressEvent(client_request_id=self._request.client_request_id, text=text)
        await self._integrations.event_publisher.publish_event([self._request.user.id], "text_progress", event)
