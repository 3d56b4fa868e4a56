"""The latency and the failures that the image and video stand-ins share."""

import asyncio

from app.core.errors import ErrorCode, UnavailableError

# Long enough to watch the progress card, and to reach the limit of active jobs by hand.
SIMULATED_LATENCY_SECONDS = 8
ERROR_KEYWORD = "#error"
HANG_KEYWORD = "#hang"


async def simulate_model_call(prompt: str) -> None:
    """Raise UnavailableError if prompt contains ERROR_KEYWORD. Block until cancelled if it contains HANG_KEYWORD."""
    if ERROR_KEYWORD in prompt:
        raise UnavailableError(ErrorCode.MODEL_UNAVAILABLE, f"prompt contains {ERROR_KEYWORD}")
    if HANG_KEYWORD in prompt:
        await asyncio.Event().wait()
    await asyncio.sleep(SIMULATED_LATENCY_SECONDS)
