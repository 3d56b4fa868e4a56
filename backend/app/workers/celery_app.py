import asyncio

from celery import Celery
from sqlalchemy import NullPool

from app.core.config import Settings
from app.db.session import create_database_engine, create_session_factory
from app.integrations.container import IntegrationsFactory
from app.workers.tasks import TASK_DEFINITIONS, ServiceFunction, TaskDefinition


def create_celery_app(settings: Settings, open_integrations: IntegrationsFactory) -> Celery:
    celery_app = Celery("penlight", broker=str(settings.redis_url))
    celery_app.conf.update(
        # Tasks wait on model servers, so threads suffice. This pool ignores time_limit; services use asyncio.timeout.
        worker_pool="threads",
        worker_concurrency=16,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )

    def register_task(definition: TaskDefinition) -> None:
        @celery_app.task(name=definition.name, shared=False)
        def run_task(*arguments: object) -> None:
            asyncio.run(run_service_function(settings, open_integrations, definition.service_function, *arguments))

        if definition.beat_interval:
            interval_seconds = definition.beat_interval.total_seconds()
            # expires discards the backlog that accumulates while no worker runs.
            celery_app.add_periodic_task(interval_seconds, run_task.s(), name=definition.name, expires=interval_seconds)

    for definition in TASK_DEFINITIONS:
        register_task(definition)
    return celery_app


async def run_service_function(
    settings: Settings, open_integrations: IntegrationsFactory, service_function: ServiceFunction, *arguments: object
) -> None:
    """Call service_function with a session and integrations that belong to the running event loop."""
    session_factory = create_session_factory(create_database_engine(settings.database_url, poolclass=NullPool))
    async with open_integrations() as integrations, session_factory() as session:
        await service_function(session, integrations, *arguments)
