from contextlib import ExitStack

import pytest

from dev.deployment import create_deployment
from dev.waiting import wait_until
from tests.builders.accounts import create_customer
from tests.builders.chat import create_conversation
from tests.builders.providers import create_provider
from tests.deployment.redis_server import RedisServer
from tests.processes import LONG_TIMEOUTS, start_live_server


@pytest.fixture
def redis_server(tmp_path):
    redis_server = RedisServer(tmp_path)
    redis_server.start()
    yield redis_server
    redis_server.kill()


@pytest.fixture
def deployment(server, settings, redis_server):
    """It shares the in-process server's database and key, so that either can create the users."""
    with create_deployment(
        settings.database_url,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        REDIS_URL=redis_server.url,
        **LONG_TIMEOUTS,
    ) as deployment:
        yield deployment


@pytest.fixture
def servers(deployment):
    with ExitStack() as stack:
        servers = [stack.enter_context(start_live_server(deployment)) for _ in range(2)]
        wait_until(lambda: all(each.list_log_records(event="redis_subscribed") for each in servers))
        yield servers


@pytest.fixture
def customer(servers):
    return create_customer(servers[0])


@pytest.fixture
def provider(servers):
    return create_provider(servers[1])


@pytest.fixture
def conversation(customer, provider):
    return create_conversation(customer, provider)
