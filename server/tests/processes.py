"""Clients of real server processes. The builders accept them like the in-process server."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from json import loads

import httpx2
import socketio
from sqlalchemy import NullPool, create_engine

from civar.core.database import build_driver_url
from dev.databases import connect
from dev.deployment import ServerProcess
from dev.waiting import TIMEOUT_SECONDS, wait_until
from tests.harness import Server

# A busy test machine must not turn into a 503.
LONG_TIMEOUTS = {
    "DATABASE_POOL_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
    "DATABASE_STATEMENT_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
}


@dataclass
class LiveServer(Server):
    process: ServerProcess

    def read_log_records(self):
        # The last line may be incomplete.
        return [loads(line) for line in self.process.log_path.read_text().split("\n")[:-1]]

    def list_log_records(self, **fields):
        return [record for record in self.read_log_records() if fields.items() <= record.items()]


@contextmanager
def start_live_server(deployment, *options, **keywords):
    process = deployment.start_server(*options, **keywords)
    database_url = build_driver_url(deployment.environment["DATABASE_URL"])
    engine = create_engine(database_url, poolclass=NullPool)
    with httpx2.Client(base_url=process.url, timeout=TIMEOUT_SECONDS) as client:
        yield LiveServer(client, engine, deployment.smtp_server.mail_sink, None, process)
    process.stop()


class LiveSocket:
    """A Socket.IO client that records the messages it receives."""

    def __init__(self, user):
        self.texts = []
        self.client = socketio.Client(
            reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS
        )
        self.client.on("message:new", lambda message: self.texts.append(message["text"]))
        self.client.connect(
            user.server.process.url,
            auth={"token": user.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        self.websocket = self.client.eio.ws

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self.client.disconnect()
        # The client leaves its TCP socket open if the server closed the connection first.
        self.websocket.shutdown()

    def send_message(self, payload):
        return self.client.call("message:send", payload, timeout=TIMEOUT_SECONDS)

    def wait_for_texts(self):
        return wait_until(lambda: self.texts)

    def wait_until_disconnected(self):
        return wait_until(lambda: not self.client.connected)


def count_blocked_statements(database_url, statement_pattern):
    with connect(database_url) as connection:
        return connection.execute(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE %s",
            [statement_pattern],
        ).fetchone()[0]


@contextmanager
def lock_table(database_url, table_name, mode):
    with connect(database_url) as connection, connection.transaction():
        connection.execute(f"LOCK TABLE {table_name} IN {mode} MODE")
        yield


@contextmanager
def pause_at_insert(database_url, table_name, write):
    """Call `write`, and yield its future while its transaction waits to insert into the table."""
    with ThreadPoolExecutor() as executor, lock_table(database_url, table_name, "SHARE"):
        future = executor.submit(write)
        wait_until(lambda: count_blocked_statements(database_url, f"%INSERT INTO {table_name} %"))
        yield future
