from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text

from civar.app import Adapters, create_app
from civar.auth.code_store import PostgresCodeStore
from civar.core.clock import get_now
from civar.core.database import build_driver_url
from civar.migrations.runner import migrate_database
from dev.app import build_dev_settings
from dev.databases import create_temporary_database, get_database_name
from dev.fakes import MailSink
from tests.builders.accounts import create_customer, create_moderator
from tests.builders.chat import create_conversation
from tests.builders.jobs import create_job
from tests.builders.providers import create_provider
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import create_quote
from tests.harness import RecordingPublisher, Server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    dev_settings = build_dev_settings(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-bytes",
        photo_directory=tmp_path_factory.mktemp("photos"),
    )
    # A busy test machine must not turn into a 503.
    timeouts = {"database_pool_timeout_seconds": 60, "database_statement_timeout_seconds": 60}
    # A session check would add a statement to those that a test counts.
    intervals = {"session_check_interval_seconds": 24 * 60 * 60}
    return dev_settings.model_copy(update=timeouts | intervals)


@pytest.fixture(scope="session")
def running_server(settings):
    engine = create_engine(build_driver_url(settings.database_url))
    with engine.begin() as connection:
        database_name = get_database_name(settings.database_url)
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
    engine.dispose()

    mail_sink = MailSink()
    app = create_app(settings, Adapters(mail_sink, PostgresCodeStore()), tasks=[])
    database = app.state.runtime.database
    database.event_publisher = RecordingPublisher(database.event_publisher)
    with TestClient(app, headers={"Accept-Language": "en"}) as client:
        yield Server(client, engine, mail_sink, database.event_publisher)
    engine.dispose()


@pytest.fixture
def server(running_server):
    """The app with an empty database."""
    running_server.reset()
    return running_server


@pytest.fixture
def advance_clock():
    """Move the clock forward by `timedelta(**duration)`."""
    with time_machine.travel(get_now()) as traveller:
        yield lambda **duration: traveller.shift(timedelta(**duration))


@pytest.fixture
def customer(server):
    return create_customer(server)


@pytest.fixture
def provider(server):
    return create_provider(server)


@pytest.fixture
def moderator(server):
    return create_moderator(server)


@pytest.fixture
def quote_request(customer):
    return create_quote_request(customer)


@pytest.fixture
def quote(provider, quote_request):
    return create_quote(provider, quote_request)


@pytest.fixture
def conversation(customer, provider):
    return create_conversation(customer, provider)


@pytest.fixture
def job(customer, provider):
    """An active job at 1,500 lira."""
    return create_job(customer, provider)
