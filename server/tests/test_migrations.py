from sqlalchemy import text

from civar.core.database import create_command_engine
from civar.migrations.runner import is_database_current, migrate_database
from civar.models.base import Model
from dev.databases import create_temporary_database

SCHEMA_DESCRIPTION = text("""
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT concat_ws(' ', conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
""")


def describe_schema(connection):
    return {line for line in connection.scalars(SCHEMA_DESCRIPTION) if "alembic" not in line}


def test_migrations_build_the_same_schema_as_the_models():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        with create_command_engine(database_url).begin() as connection:
            migrated_schema = describe_schema(connection)
            Model.metadata.drop_all(connection)
            Model.metadata.create_all(connection)

            assert migrated_schema == describe_schema(connection)


def test_migrating_again_succeeds(database_url):
    migrate_database(database_url)

    assert is_database_current(database_url)
