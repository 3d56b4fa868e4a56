import asyncio

# Covers the start of a process, or an expired lease and two beat intervals, on a loaded machine.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


async def poll_until(fetch_result, predicate):
    """Await fetch_result() repeatedly, and return the first result that satisfies predicate."""
    result = None
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not predicate(result := await fetch_result()):  # noqa: ASYNC110  # Another process owns the state.
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
    except TimeoutError as error:
        error.add_note(f"Last result: {result!r}")
        raise
    return result
