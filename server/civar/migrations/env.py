"""Alembic's environment, for `civar migrate` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from civar.core.database import create_command_engine
from civar.core.settings import DatabaseSettings
from civar.models.base import Model


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Model.metadata)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_command_engine(DatabaseSettings().database_url).begin() as command_connection:
        run_migrations(command_connection)
