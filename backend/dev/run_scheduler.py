"""Runs the proactive message scheduler once on the Playwright database, as if at a given time."""

import argparse
import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from functools import partial

from app.integrations.container import Integrations
from app.services.oc_chat.proactive_messages import send_proactive_messages
from app.workers.celery_app import run_service_function
from dev.e2e import settings
from dev.integrations import open_dev_integrations


@dataclass(frozen=True)
class FixedClock:
    time: datetime

    def get_time(self) -> datetime:
        return self.time


@asynccontextmanager
async def open_integrations_at(time: datetime) -> AsyncIterator[Integrations]:
    async with open_dev_integrations(settings) as integrations:
        yield replace(integrations, clock=FixedClock(time))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m dev.run_scheduler", description=__doc__)
    parser.add_argument("time", type=datetime.fromisoformat, help="ISO 8601, such as 2030-01-15T15:00:00Z")
    scheduler_time = parser.parse_args().time.astimezone(UTC)
    asyncio.run(run_service_function(settings, partial(open_integrations_at, scheduler_time), send_proactive_messages))
