"""The customer uses the first process, and the provider the second."""

from dataclasses import replace

import pytest

from dev.waiting import wait_until
from tests.builders.chat import build_message, list_texts
from tests.deployment.redis_server import RedisServer
from tests.processes import LiveSocket

pytestmark = pytest.mark.deployment


@pytest.fixture(
    params=[RedisServer.simulate_crash, RedisServer.simulate_hang], ids=["crash", "hang"]
)
def outage(request, redis_server):
    return request.param(redis_server)


def wait_for_log_records(server, event, count=1):
    wait_until(lambda: len(server.list_log_records(event=event)) >= count)


def test_message_is_acknowledged_and_delivered_locally_during_an_outage(
    servers, customer, provider, conversation, outage
):
    local_provider = replace(provider, server=servers[0])
    with outage, LiveSocket(customer) as sender, LiveSocket(local_provider) as recipient:
        acknowledgement = sender.send_message(build_message(conversation, "Merhaba"))

        assert (acknowledgement["sequence"], recipient.wait_for_texts()) == (1, ["Merhaba"])


def test_client_that_missed_a_message_is_disconnected_so_that_it_fetches_it(
    servers, customer, provider, conversation, outage
):
    with LiveSocket(customer) as sender, LiveSocket(provider) as recipient:
        with outage:
            sender.send_message(build_message(conversation, "Missed"))
            wait_for_log_records(servers[0], "redis_publishing_failed")

        assert recipient.wait_until_disconnected()
    assert list_texts(provider, conversation) == ["Missed"]


def test_delivery_resumes_after_redis_restarts(
    servers, redis_server, customer, provider, conversation
):
    with redis_server.simulate_crash():
        wait_for_log_records(servers[1], "redis_subscription_failed")
    for server in servers:
        wait_for_log_records(server, "redis_subscribed", count=2)

    with LiveSocket(customer) as sender, LiveSocket(provider) as recipient:
        sender.send_message(build_message(conversation, "Merhaba"))

        assert recipient.wait_for_texts() == ["Merhaba"]


def test_sign_out_during_an_outage_disconnects_a_socket_on_the_other_process(
    servers, provider, outage
):
    with LiveSocket(provider) as socket, outage:
        replace(provider, server=servers[0]).post("/auth/sign-out").raise_for_status()

        assert socket.wait_until_disconnected()
