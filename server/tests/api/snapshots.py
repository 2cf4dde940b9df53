"""Copies of the database's rows. Restoring one is much faster than repeating its API calls."""

from sqlalchemy import text

from tests.harness import DELETE_ALL_ROWS, USER_DATA_TABLES


def take_snapshot(server):
    """Return each non-empty table's rows as JSON, in the order of the foreign keys."""
    with server.engine.connect() as connection:
        rows_by_table = {
            table: connection.scalar(text(f"SELECT json_agg(row)::text FROM {table.name} row"))
            for table in USER_DATA_TABLES
        }
    return {table: rows for table, rows in rows_by_table.items() if rows}


def restore_snapshot(server, snapshot):
    with server.engine.begin() as connection:
        connection.execute(DELETE_ALL_ROWS)
        for table, rows in snapshot.items():
            columns = ", ".join(column.name for column in table.columns if not column.computed)
            statement = (
                f"INSERT INTO {table.name} ({columns}) "
                f"SELECT {columns} FROM json_populate_recordset(NULL::{table.name}, :rows)"
            )
            connection.execute(text(statement), {"rows": rows})
