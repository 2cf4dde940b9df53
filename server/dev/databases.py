"""Creation of development and test databases."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url


class ForeignDatabaseError(Exception):
    """The database has tables, and the dev entry did not create them."""


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or "postgres"


def connect(database_url: str, database_name: str | None = None) -> psycopg.Connection:
    url = replace_database_name(database_url, database_name or get_database_name(database_url))
    return psycopg.connect(url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect(database_url, "postgres") as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(query, [database_name]).fetchone():
            connection.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(
                    sql.Identifier(database_name)
                )
            )


def get_test_server_url() -> str:
    return (
        os.environ.get("TEST_DATABASE_URL")
        or os.environ.get("DATABASE_URL")
        or "postgresql://127.0.0.1/postgres"
    )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database on the test server."""
    server_url = get_test_server_url()
    database_name = f"civar_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(server_url, database_name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect(server_url, "postgres") as connection:
            # WITH (FORCE) fails for a role that may not terminate a running autovacuum worker.
            connection.execute(
                "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [database_name],
            )
            connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(database_name)))


def claim_database(database_url: str) -> str:
    """Mark an empty database as a development database, and return its own secret key."""
    with connect(database_url) as connection, connection.transaction():
        tables = connection.execute(
            "SELECT schemaname, tablename FROM pg_tables"
            " WHERE schemaname NOT IN ('pg_catalog', 'information_schema')"
        ).fetchall()
        if not tables:
            connection.execute("CREATE SCHEMA civar_dev")
            connection.execute("CREATE TABLE civar_dev.marker (secret_key text NOT NULL)")
            connection.execute("INSERT INTO civar_dev.marker VALUES (%s)", [secrets.token_hex(32)])
        elif ("civar_dev", "marker") not in tables:
            raise ForeignDatabaseError(get_database_name(database_url))
        [(secret_key,)] = connection.execute("SELECT secret_key FROM civar_dev.marker").fetchall()
        return str(secret_key)
