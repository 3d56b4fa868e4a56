import pytest

from app.core.config import SmtpSettings
from app.core.errors import UnavailableError
from app.integrations.email_sender import SmtpEmailSender
from tests.fakes.smtp_server import run_smtp_server


@pytest.fixture
def received_messages(unused_tcp_port):
    with run_smtp_server(unused_tcp_port) as messages:
        yield messages


def create_sender(port, security="none"):
    return SmtpEmailSender(SmtpSettings(host="127.0.0.1", port=port, sender="hello@example.com", security=security))


async def test_send_email_delivers_unicode_message(received_messages, unused_tcp_port):
    await create_sender(unused_tcp_port).send_email("fan@example.com", "ログイン", "コード 042817")

    [message] = received_messages
    assert (message["To"], message["Subject"], message.get_content().strip()) == (
        "fan@example.com",
        "ログイン",
        "コード 042817",
    )


async def test_send_email_fails_when_server_lacks_required_starttls(received_messages, unused_tcp_port):
    with pytest.raises(UnavailableError):
        await create_sender(unused_tcp_port, security="starttls").send_email("fan@example.com", "Subject", "Body")

    assert received_messages == []


async def test_send_email_fails_when_server_is_unreachable(unused_tcp_port):
    with pytest.raises(UnavailableError):
        await create_sender(unused_tcp_port).send_email("fan@example.com", "Subject", "Body")
