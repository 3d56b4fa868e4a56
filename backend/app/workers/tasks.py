"""The service functions that run on Celery."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate

from sqlalchemy.ext.asyncio import AsyncSession

from app.integrations.container import Integrations
from app.integrations.job_queue import GEN_JOB_TASK_NAME
from app.services.accounts.account_purge import purge_due_accounts
from app.services.generation.gen_job_runner import recover_gen_jobs, run_gen_job
from app.services.media.media_purge import purge_unused_media
from app.services.oc_chat.proactive_messages import send_proactive_messages
from app.services.trust.report_queue import purge_closed_reports

ServiceFunction = Callable[Concatenate[AsyncSession, Integrations, ...], Awaitable[None]]


@dataclass(frozen=True)
class TaskDefinition:
    name: str
    service_function: ServiceFunction
    # None for a task that runs only when it is enqueued.
    beat_interval: timedelta | None = None


TASK_DEFINITIONS: list[TaskDefinition] = [
    TaskDefinition(GEN_JOB_TASK_NAME, run_gen_job),
    TaskDefinition("recover_gen_jobs", recover_gen_jobs, timedelta(seconds=15)),
    TaskDefinition("send_proactive_messages", send_proactive_messages, timedelta(minutes=5)),
    TaskDefinition("purge_due_accounts", purge_due_accounts, timedelta(hours=1)),
    TaskDefinition("purge_unused_media", purge_unused_media, timedelta(hours=1)),
    TaskDefinition("purge_closed_reports", purge_closed_reports, timedelta(hours=1)),
]
