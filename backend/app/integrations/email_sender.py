from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from app.core.config import SmtpSettings
from app.core.errors import ErrorCode, UnavailableError

SMTP_TIMEOUT_SECONDS = 10


class EmailSender(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = formataddr(("Penlight", settings.sender))
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.sender.partition("@")[2])
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise UnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE, "The SMTP server did not accept the message"
            ) from error
