from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # aiosmtpd requires this name.
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    """Yield the list of the messages that the server receives on the loopback port."""
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield controller.handler.messages
    finally:
        controller.stop()
