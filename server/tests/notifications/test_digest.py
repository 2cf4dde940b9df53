import pytest

from civar.core.mail import MailUnavailableError
from civar.notifications.tasks import email_unread_items
from tests.builders.chat import create_conversation, get_unread_count, send_message
from tests.builders.notifications import count_unread_notifications
from tests.builders.quote_requests import create_quote_request


@pytest.fixture(autouse=True)
def unread_items(customer, provider, advance_clock):
    create_quote_request(customer)
    send_message(customer, create_conversation(customer, provider), "The door code is 4821")


def run_digest_task(server):
    server.mail_sink.mails.clear()
    server.run_task(email_unread_items)
    return server.mail_sink.mails


def run_digest_task_without_smtp(server):
    async def fail_to_send(_mail):
        raise MailUnavailableError

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(server.mail_sink, "send", fail_to_send)
        run_digest_task(server)


def test_unread_items_are_sent_in_one_mail_without_message_text(server, provider, advance_clock):
    advance_clock(minutes=10)

    [mail] = run_digest_task(server)

    assert mail.recipient == provider.email
    assert mail.body.split("\n\n")[0] == "- Unread messages: 1\n- Leak repair: A new lead near you"


def test_nothing_is_sent_before_ten_minutes(server, advance_clock):
    advance_clock(minutes=8)

    assert run_digest_task(server) == []


def test_items_are_sent_once(server, advance_clock):
    advance_clock(minutes=10)
    run_digest_task(server)

    assert run_digest_task(server) == []


def test_read_notification_is_omitted(server, provider, advance_clock):
    provider.post("/notifications/read", json={})
    advance_clock(minutes=10)

    [mail] = run_digest_task(server)

    assert mail.body.split("\n\n")[0] == "- Unread messages: 1"


def test_user_who_turned_email_off_gets_none(server, provider, advance_clock):
    provider.patch("/me", json={"emailsEnabled": False})
    advance_clock(minutes=10)

    assert run_digest_task(server) == []


def test_mail_failure_leaves_the_unread_counts(server, provider, advance_clock):
    advance_clock(minutes=10)

    run_digest_task_without_smtp(server)

    assert (count_unread_notifications(provider), get_unread_count(provider)) == (1, 1)


def test_failed_mail_is_sent_by_the_next_run(server, provider, advance_clock):
    advance_clock(minutes=10)
    run_digest_task_without_smtp(server)

    assert [mail.recipient for mail in run_digest_task(server)] == [provider.email]
