import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import structlog

from civar.core.errors import ServiceUnavailableError
from civar.core.localization import LocalizedText
from civar.core.settings import SmtpSettings

# Below the app's 15 s timeout, so that the user receives the error.
SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
    user_message = LocalizedText(
        tr="E-postayı gönderemedik. Adresi kontrol edip tekrar dene.",
        en="We couldn't send the e-mail. Check the address and try again.",
    )


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Send `mail` as plain text, or raise `MailUnavailableError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self.settings
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self.build_message(mail),
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    # Explicit: the default sends the password in plaintext without STARTTLS.
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as exception:
            logger.warning("smtp_failed", exc_info=exception)
            raise MailUnavailableError from exception

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr(("Civar", self.settings.sender))
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.sender.rpartition("@")[2])
        message.set_content(mail.body)
        return message
