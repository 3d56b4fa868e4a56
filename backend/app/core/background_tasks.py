import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager

CANCELLATION_RETRY_SECONDS = 1


@asynccontextmanager
async def run_background_task(coroutine: Coroutine[None, None, None]) -> AsyncIterator[asyncio.Task[None]]:
    """Run coroutine until the block exits. Unlike in a TaskGroup, only task.result() raises its exception."""
    task = asyncio.create_task(coroutine)
    try:
        yield task
    finally:
        # On Python 3.11, asyncio.wait_for, which redis-py calls, can discard a cancellation.
        while task.cancel():
            await asyncio.wait([task], timeout=CANCELLATION_RETRY_SECONDS)
        await asyncio.gather(task, return_exceptions=True)
