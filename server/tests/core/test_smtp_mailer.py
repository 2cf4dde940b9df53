import asyncio

import pytest

from civar.core.mail import Mail, MailUnavailableError, SmtpMailer
from civar.core.settings import SmtpSettings
from dev.ports import find_free_port
from dev.smtp_server import LocalSmtpServer

MAIL = Mail("ali@example.com", "Civar kodun: 012345", "Kod 10 dakika geçerli.\n")


@pytest.fixture
def smtp_server():
    smtp_server = LocalSmtpServer()
    smtp_server.start()
    yield smtp_server
    smtp_server.stop()


def send_mail(*, port, security):
    settings = SmtpSettings(host="127.0.0.1", port=port, security=security, sender="a@example.com")
    asyncio.run(SmtpMailer(settings).send(MAIL))


def test_mail_arrives_with_its_turkish_text(smtp_server):
    send_mail(port=smtp_server.port, security="none")

    [mail] = smtp_server.mail_sink.mails
    assert (mail.recipient, mail.subject) == (MAIL.recipient, MAIL.subject)
    assert mail.body.strip() == MAIL.body.strip()


def test_server_without_starttls_is_refused(smtp_server):
    with pytest.raises(MailUnavailableError):
        send_mail(port=smtp_server.port, security="starttls")


def test_unreachable_server_raises_mail_unavailable():
    with pytest.raises(MailUnavailableError):
        send_mail(port=find_free_port(), security="none")
