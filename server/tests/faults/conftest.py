import pytest

from civar.core.database import APPLICATION_NAME
from civar.migrations.runner import migrate_database
from dev.databases import connect, create_temporary_database
from dev.deployment import create_deployment
from dev.waiting import TIMEOUT_SECONDS, wait_until
from tests.builders.accounts import create_customer
from tests.builders.providers import create_provider
from tests.processes import LONG_TIMEOUTS, start_live_server


@pytest.fixture(scope="package")
def fault_database_url():
    """A database of its own, because these tests terminate its connections."""
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="package")
def deployment(fault_database_url):
    with create_deployment(fault_database_url, **LONG_TIMEOUTS) as deployment:
        yield deployment


@pytest.fixture(scope="package")
def live_server(deployment):
    with start_live_server(deployment) as live_server:
        yield live_server


@pytest.fixture
def customer(live_server):
    return create_customer(live_server)


@pytest.fixture
def provider(live_server):
    return create_provider(live_server)


@pytest.fixture(params=["kill_server", "terminate_database_connections"])
def inject_fault(request, live_server, fault_database_url):
    """A function that causes the fault, and returns once the server is ready again."""

    def kill_server():
        live_server.process.kill()
        live_server.process.start()

    def terminate_database_connections():
        with connect(fault_database_url) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = %s",
                [TIMEOUT_SECONDS * 1000, APPLICATION_NAME],
            )
        wait_until(live_server.process.is_ready)

    return kill_server if request.param == "kill_server" else terminate_database_connections
