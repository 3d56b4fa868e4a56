import asyncio
from typing import Protocol
from uuid import UUID

from celery import Celery
from pydantic import RedisDsn

GEN_JOB_TASK_NAME = "run_gen_job"


class JobQueue(Protocol):
    async def enqueue_gen_job(self, job_id: UUID) -> None: ...


class CeleryJobQueue:
    def __init__(self, redis_url: RedisDsn) -> None:
        self._celery_app = Celery(broker=str(redis_url), set_as_current=False)

    async def enqueue_gen_job(self, job_id: UUID) -> None:
        await asyncio.to_thread(self._celery_app.send_task, GEN_JOB_TASK_NAME, args=[job_id])
