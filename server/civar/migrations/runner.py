from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import func, select

from civar.catalog.loader import get_catalog
from civar.catalog.storage import store_catalog
from civar.core.database import create_command_engine
from civar.models.catalog import Service

SCRIPT_DIRECTORY = Path(__file__).parent


def migrate_database(database_url: str) -> None:
    """Apply the migrations and store the catalog, in one transaction."""
    with create_command_engine(database_url).begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrate_database"))))
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", "civar:migrations")
        command.upgrade(config, "head")
        store_catalog(connection)


def is_database_current(database_url: str) -> bool:
    with create_command_engine(database_url).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
        if revision != ScriptDirectory(SCRIPT_DIRECTORY).get_current_head():
            return False
        return get_catalog().services.keys() <= set(connection.scalars(select(Service.id)))
