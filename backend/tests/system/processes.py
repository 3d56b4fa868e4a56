import asyncio
import subprocess
import sys

from tests.polling import wait_until
from tests.system.polling import TIMEOUT_SECONDS


class ServerProcess:
    """Runs `python -m command`. The output of every run is appended to log_path."""

    def __init__(self, command, ready_message, working_directory, environment, log_path):
        self._command = command
        self._ready_message = ready_message
        self._working_directory = working_directory
        self._environment = environment
        self._log_path = log_path
        self._process = None

    async def start(self):
        """Return once the process has logged ready_message."""
        with self._log_path.open("ab") as log_file:
            log_offset = len(self.read_log())
            self._process = await asyncio.create_subprocess_exec(
                *[sys.executable, "-u", "-m", *self._command.split()],
                cwd=self._working_directory,
                env=self._environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
            )
        await wait_until(
            lambda: self._ready_message in self.read_log()[log_offset:] or not self.is_running, TIMEOUT_SECONDS
        )
        assert self.is_running, f"{self._command} exited:\n{self.read_log()[log_offset:]}"

    async def stop(self):
        """Send SIGKILL, which allows the process no cleanup."""
        if self.is_running:
            self._process.kill()
            await self._process.wait()

    @property
    def is_running(self):
        return self._process is not None and self._process.returncode is None

    def read_log(self):
        return self._log_path.read_text(errors="replace")
