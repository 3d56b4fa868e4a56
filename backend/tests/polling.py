import asyncio

POLL_INTERVAL_SECONDS = 0.01


async def wait_until(predicate, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110  # predicate reads state that signals no event.
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
