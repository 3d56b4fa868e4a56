"""The production entry point as four processes on loopback: two APIs, a worker and beat."""

import asyncio
import os
import shutil
from contextlib import AsyncExitStack, asynccontextmanager

from redis.asyncio import Redis

from app.core.config import BACKEND_DIRECTORY
from app.integrations.event_publisher import create_redis_manager
from tests.fakes.smtp_server import run_smtp_server
from tests.system.model_server import ScriptedModelServer
from tests.system.polling import poll_until
from tests.system.processes import ServerProcess
from tests.system.tcp_proxy import TcpProxy

CELERY_COMMAND = "celery --app app.main:celery_app"
INHERITED_VARIABLE_NAMES = ("HOME", "PATH", "LD_LIBRARY_PATH", "PGUSER", "PGPASSWORD")
MODEL_PREFIXES = ("TEXT_MODEL", "IMAGE_MODEL", "VIDEO_MODEL", "TEXT_SAFETY_MODEL", "IMAGE_SAFETY_MODEL")


class Deployment:
    """The processes reach PostgreSQL and Redis through proxies, so that an outage affects no other client."""

    def __init__(self, settings, working_directory, allocate_port):
        self._redis = Redis.from_url(str(settings.redis_url))
        self._event_channel = create_redis_manager(settings.redis_url, write_only=True).channel
        self._working_directory = working_directory
        self._smtp_port = allocate_port()
        self._postgresql_proxy = TcpProxy(allocate_port(), settings.database_url, default_target_port=5432)
        self._redis_proxy = TcpProxy(allocate_port(), settings.redis_url, default_target_port=6379)
        self.model_server = ScriptedModelServer(allocate_port())
        self.emails = []
        self.processes = []
        self.first_api, self.first_api_url = self._add_api_process("first_api", allocate_port())
        _, self.second_api_url = self._add_api_process("second_api", allocate_port())
        self.worker = self._add_process("worker", f"{CELERY_COMMAND} worker --loglevel INFO", " ready.")
        self._add_process("beat", f"{CELERY_COMMAND} beat --loglevel INFO", "beat: Starting")

    @asynccontextmanager
    async def run(self):
        # The processes run on a copy of the app package, so they can load neither dev/ nor backend/.env.
        shutil.copytree(BACKEND_DIRECTORY / "app", self._working_directory / "app")
        async with self._redis, AsyncExitStack() as exit_stack:
            await self._redis.flushdb()
            self.emails = exit_stack.enter_context(run_smtp_server(self._smtp_port))
            for server in (self._postgresql_proxy, self._redis_proxy, self.model_server):
                await server.start()
                exit_stack.push_async_callback(server.stop)
            for process in self.processes:
                exit_stack.push_async_callback(process.stop)
            yield self

    async def start_stopped_processes(self):
        """Has the role of the process supervisor."""
        async with asyncio.TaskGroup() as task_group:
            for process in self.processes:
                if not process.is_running:
                    task_group.create_task(process.start())

    @asynccontextmanager
    async def interrupt_postgresql(self):
        """PostgreSQL is unreachable inside the block."""
        await self._postgresql_proxy.stop()
        try:
            yield
        finally:
            await self._postgresql_proxy.start()

    @asynccontextmanager
    async def interrupt_redis(self):
        """Redis is unreachable inside the block and empty after it, as after a restart without persistence."""
        subscriber_count = await self._count_event_subscribers()
        await self._redis_proxy.stop()
        try:
            await poll_until(self._count_event_subscribers, lambda count: count == 0)
            yield
        finally:
            await self._redis.flushdb()
            await self._redis_proxy.start()
            await poll_until(self._count_event_subscribers, lambda count: count >= subscriber_count)

    async def simulate_redis_restart(self):
        async with self.interrupt_redis():
            pass

    def read_logs(self):
        return "\n".join(process.read_log() for process in self.processes)

    async def _count_event_subscribers(self):
        [(_, subscriber_count)] = await self._redis.pubsub_numsub(self._event_channel)
        return subscriber_count

    def _add_api_process(self, name, port):
        command = f"uvicorn app.main:app --host 127.0.0.1 --port {port} --no-access-log"
        return self._add_process(name, command, "Uvicorn running"), f"http://127.0.0.1:{port}"

    def _add_process(self, name, command, ready_message):
        log_path = self._working_directory / f"{name}.log"
        process = ServerProcess(command, ready_message, self._working_directory, self._build_environment(), log_path)
        self.processes.append(process)
        return process

    def _build_environment(self):
        return {
            **{name: os.environ[name] for name in INHERITED_VARIABLE_NAMES if name in os.environ},
            **{f"{prefix}_URL": self.model_server.url for prefix in MODEL_PREFIXES},
            **{f"{prefix}_NAME": prefix.lower() for prefix in MODEL_PREFIXES},
            "DATABASE_URL": self._postgresql_proxy.url,
            "REDIS_URL": self._redis_proxy.url,
            "JWT_SECRET": "system-test-secret-that-protects-nothing",
            "MEDIA_DIRECTORY": str(self._working_directory / "media"),
            "CONTACT_EMAIL": "safety@example.com",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self._smtp_port),
            "SMTP_SENDER": "hello@example.com",
            "SMTP_SECURITY": "none",
            "GEN_JOB_LEASE_SECONDS": "8",
            "SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "1000",
        }
