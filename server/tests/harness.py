"""The running app as tests use it: through its API, on a real database."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Barrier

from fastapi.testclient import TestClient
from sqlalchemy import Engine, event, text
from sqlalchemy.orm import Session

from civar.core.events import UserEvent
from civar.models.base import Model
from dev.fakes import MailSink

CATALOG_TABLE_NAMES = {"categories", "services"}
USER_DATA_TABLES = [
    table for table in Model.metadata.sorted_tables if table.name not in CATALOG_TABLE_NAMES
]
DELETE_ALL_ROWS = text(";".join(f"DELETE FROM {table.name}" for table in USER_DATA_TABLES[::-1]))


class RecordingPublisher:
    def __init__(self, publisher):
        self.publisher = publisher
        self.events = []

    async def publish(self, events):
        self.events.extend(events)
        await self.publisher.publish(events)


@dataclass
class Server:
    client: TestClient
    engine: Engine
    mail_sink: MailSink
    publisher: RecordingPublisher

    @property
    def runtime(self):
        return self.client.app.state.runtime

    def reset(self):
        with self.engine.begin() as connection:
            connection.execute(DELETE_ALL_ROWS)
        self.mail_sink.mails.clear()
        self.publisher.events.clear()

    @contextmanager
    def open_session(self):
        """Open a committed ORM session, for state that the API cannot set or show."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session

    def run_task(self, task_function):
        self.client.portal.call(task_function, self.runtime)

    def run_service(self, service_function, **arguments):
        """Call `service_function(session, **arguments)` in a transaction of the app."""

        async def run_transaction(runtime):
            async with runtime.database.begin() as session:
                await service_function(session, **arguments)

        self.run_task(run_transaction)

    def list_events(self, user, name):
        """Return the payloads of the live events named `name` that were sent to `user`."""
        return [
            each.payload.model_dump(mode="json")
            for each in self.publisher.events
            if isinstance(each, UserEvent)
            and each.name == name
            and user.id in map(str, each.user_ids)
        ]

    @contextmanager
    def record_statements(self):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        engine = self.runtime.database.engine.sync_engine
        event.listen(engine, "before_cursor_execute", record_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)


@dataclass
class SignedInUser:
    """Calls the API with a session token. `server` lets a builder take the user alone."""

    server: Server
    id: str
    email: str
    token: str

    def request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.server.client.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def put(self, path, **options):
        return self.request("PUT", path, **options)

    def patch(self, path, **options):
        return self.request("PATCH", path, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status and the error code of a refusal."""
    return response.status_code, response.json().get("code")


def run_simultaneously(*calls):
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
