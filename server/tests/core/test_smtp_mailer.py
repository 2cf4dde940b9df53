import asyncio
import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from civar.core.mail import Mail, MailUnavailableError, SmtpMailer
from civar.core.settings import SmtpSettings
from dev.ports import find_free_port

MAIL = Mail("ali@example.com", "Civar kodun: 012345", "Kod 10 dakika geçerli.\n")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), "127.0.0.1", find_free_port(), ready_timeout=60)
    controller.start()
    yield controller
    controller.stop()


def send_mail(*, port, security):
    settings = SmtpSettings(host="127.0.0.1", port=port, security=security, sender="a@example.com")
    asyncio.run(SmtpMailer(settings).send(MAIL))


def test_mail_arrives_with_its_turkish_text(smtp_server):
    send_mail(port=smtp_server.port, security="none")

    [message] = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == (MAIL.recipient, MAIL.subject)
    assert message.get_content().strip() == MAIL.body.strip()


def test_server_without_starttls_is_refused(smtp_server):
    with pytest.raises(MailUnavailableError):
        send_mail(port=smtp_server.port, security="starttls")


def test_unreachable_server_raises_mail_unavailable():
    with pytest.raises(MailUnavailableError):
        send_mail(port=find_free_port(), security="none")
