from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller

from civar.core.mail import Mail
from dev.fakes import MailSink
from dev.ports import find_free_port
from dev.waiting import TIMEOUT_SECONDS


class LocalSmtpServer:
    """An SMTP server on loopback that records mail in `mail_sink`. It restarts on the same port."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.mail_sink = MailSink()
        self.controller: Controller | None = None

    def start(self) -> None:
        self.controller = Controller(self, "127.0.0.1", self.port, ready_timeout=TIMEOUT_SECONDS)
        self.controller.start()

    def stop(self) -> None:
        if self.controller:
            self.controller.stop()
        self.controller = None

    async def handle_DATA(self, _server: Any, _session: Any, envelope: Any) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.mail_sink.mails.append(Mail(message["To"], message["Subject"], message.get_content()))
        return "250 OK"
