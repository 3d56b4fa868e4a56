import asyncio
import logging
from typing import Protocol
from uuid import UUID

from celery import Celery
from celery.exceptions import OperationalError
from pydantic import RedisDsn

GEN_JOB_TASK_NAME = "run_gen_job"

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    async def enqueue_gen_job(self, job_id: UUID) -> None:
        """Delivery is best-effort: recover_gen_jobs enqueues a job again if no worker claims it."""


class CeleryJobQueue:
    def __init__(self, redis_url: RedisDsn) -> None:
        self._celery_app = Celery(broker=str(redis_url), set_as_current=False)

    async def enqueue_gen_job(self, job_id: UUID) -> None:
        try:
            await asyncio.to_thread(self._celery_app.send_task, GEN_JOB_TASK_NAME, args=[job_id])
        except OperationalError as error:
            logger.warning("GenJob %s was not enqueued: %s", job_id, error)
