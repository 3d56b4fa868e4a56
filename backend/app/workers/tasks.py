"""The service functions that run on Celery."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.services.proactive_messages import send_proactive_messages

ServiceFunction = Callable[Concatenate[AsyncSession, Integrations, ...], Awaitable[None]]


@dataclass(frozen=True)
class TaskDefinition:
    name: str
    service_function: ServiceFunction
    # None for a task that runs only when it is enqueued.
    beat_interval: timedelta | None = None


TASK_DEFINITIONS: list[TaskDefinition] = [
    TaskDefinition("send_proactive_messages", send_proactive_messages, timedelta(minutes=5)),
]
