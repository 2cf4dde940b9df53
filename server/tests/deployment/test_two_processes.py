"""The customer uses the first process, and the provider the second."""

from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from civar.access.rate_limits import EXPORT_LIMIT
from civar.auth.codes import MAX_FAILURE_COUNT
from civar.core.clock import get_now
from dev.waiting import wait_until
from tests.builders.accounts import create_customer, create_moderator, request_code
from tests.builders.chat import build_message
from tests.builders.moderation import suspend_user
from tests.builders.notifications import list_notification_types
from tests.builders.providers import create_provider
from tests.builders.quote_requests import create_quote_request
from tests.harness import read_error
from tests.processes import LiveSocket, start_live_server

pytestmark = pytest.mark.deployment


def test_message_sent_to_one_process_arrives_at_the_other(customer, provider, conversation):
    with LiveSocket(customer) as sender, LiveSocket(provider) as recipient:
        sender.send_message(build_message(conversation, "Merhaba"))

        assert recipient.wait_for_texts() == ["Merhaba"]


def test_sign_out_on_one_process_ends_the_session_on_the_other(servers, provider):
    with LiveSocket(provider) as socket:
        replace(provider, server=servers[0]).post("/auth/sign-out")

        assert socket.wait_until_disconnected()
    assert read_error(provider.get("/me")) == (401, "unauthenticated")


def test_suspension_on_one_process_reaches_a_socket_on_the_other(servers, provider, conversation):
    with LiveSocket(provider) as socket:
        account_events = []
        socket.client.on("account:updated", account_events.append)

        suspend_user(create_moderator(servers[0]), provider)

        assert wait_until(lambda: account_events) == [{"status": "suspended"}]
        acknowledgement = socket.send_message(build_message(conversation))
        assert acknowledgement["error"]["code"] == "account_suspended"


def test_rate_limit_is_shared(servers, customer):
    for _ in range(EXPORT_LIMIT.max_count):
        customer.get("/me/export")

    response = replace(customer, server=servers[1]).get("/me/export")

    assert read_error(response) == (429, "rate_limit_exceeded")


def test_code_lockout_is_shared(servers):
    body = {"email": "ali@example.com", "code": request_code(servers[0], "ali@example.com")}
    wrong_body = {**body, "code": "000000" if body["code"] != "000000" else "111111"}
    for index in range(MAX_FAILURE_COUNT):
        servers[index % 2].client.post("/auth/verify", json=wrong_body)

    responses = [server.client.post("/auth/verify", json=body) for server in servers]

    assert [response.json()["code"] for response in responses] == ["address_locked"] * 2


def test_scheduled_tasks_take_effect_once(server, deployment):
    customer = create_customer(server)
    with time_machine.travel(get_now() - timedelta(days=31)):
        create_quote_request(customer)
    provider = create_provider(server)
    with time_machine.travel(get_now() - timedelta(minutes=11)):
        create_quote_request(customer)

    with start_live_server(deployment) as first, start_live_server(deployment) as second:
        wait_until(
            lambda: all(
                each.list_log_records(event="scheduled_task", task_name=task_name)
                for each in (first, second)
                for task_name in ("email_unread_items", "expire_requests")
            )
        )

    assert [mail.recipient for mail in first.mail_sink.mails] == [provider.email]
    assert list_notification_types(customer) == ["requestExpired"]


def test_workers_option_starts_processes_that_share_redis(deployment, redis_server):
    with start_live_server(deployment, "--workers", "2") as server:
        wait_until(lambda: redis_server.count_subscribers() == 2)

        assert create_customer(server).get("/me").status_code == 200
