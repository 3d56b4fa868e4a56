import asyncio
from contextlib import closing, suppress
from urllib.parse import urlsplit

BUFFER_SIZE = 65_536


class TcpProxy:
    """Forwards a loopback port to the server in target_url. Stopping it simulates an outage of that server."""

    def __init__(self, port, target_url, default_target_port):
        self._port = port
        self._target = urlsplit(str(target_url))
        self._target_port = self._target.port or default_target_port
        self._server = None
        self._client_writers = set()

    @property
    def url(self):
        credentials, separator, _ = self._target.netloc.rpartition("@")
        return self._target._replace(netloc=f"{credentials}{separator}127.0.0.1:{self._port}").geturl()

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self._port)

    async def stop(self):
        """Refuse new connections and drop the open ones."""
        self._server.close()
        for writer in self._client_writers:
            writer.transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
        self._client_writers.add(client_writer)
        target_reader, target_writer = await asyncio.open_connection(self._target.hostname, self._target_port)
        await asyncio.gather(_copy_stream(client_reader, target_writer), _copy_stream(target_reader, client_writer))
        self._client_writers.remove(client_writer)


async def _copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while (data := await reader.read(BUFFER_SIZE)) and not writer.is_closing():
            writer.write(data)
            await writer.drain()
