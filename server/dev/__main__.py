"""The development entry point: `python -m dev`."""

import asyncio
import logging
import signal
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from structlog.dev import ConsoleRenderer

from civar.cli import exit_with_error
from civar.core.logs import configure_logging
from civar.migrations.runner import migrate_database
from civar.tasks import SCHEDULED_TASKS
from dev.app import build_dev_settings, create_dev_app
from dev.databases import (
    ForeignDatabaseError,
    claim_database,
    create_database_if_missing,
    create_temporary_database,
    get_database_name,
)
from dev.demo.loader import load_demo_data

PHOTO_ROOT = Path(__file__).parent.parent / ".data" / "photos"


def serve(
    database_url: Annotated[str | None, typer.Option(envvar="DATABASE_URL")] = None,
    host: Annotated[str, typer.Option(envvar="HOST")] = "0.0.0.0",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    demo_data: Annotated[bool, typer.Option(envvar="DEMO_DATA")] = True,
    temporary: Annotated[bool, typer.Option(help="Use a new database, dropped on exit.")] = False,
) -> None:
    configure_logging(renderer=ConsoleRenderer(colors=False), level=logging.WARNING)
    # uvicorn raises SIGTERM again after its shutdown; exiting normally lets the stack unwind.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))

    with ExitStack() as stack:
        try:
            if temporary:
                database_url = stack.enter_context(create_temporary_database())
                photo_directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
            else:
                default_name = "civar_dev" if demo_data else "civar_dev_empty"
                database_url = database_url or f"postgresql://127.0.0.1/{default_name}"
                photo_directory = PHOTO_ROOT / get_database_name(database_url)
                create_database_if_missing(database_url)
            secret_key = claim_database(database_url)
        except psycopg.Error as exception:
            reason = str(exception).splitlines()[0]
            exit_with_error(
                "Start PostgreSQL and set DATABASE_URL to a role that may create databases,"
                f" as the README shows ({reason})."
            )
        except ForeignDatabaseError as exception:
            exit_with_error(
                f"Database {exception} has tables that the dev entry did not create."
                " Set DATABASE_URL to a new or empty database."
            )

        migrate_database(database_url)
        settings = build_dev_settings(
            database_url=database_url, secret_key=secret_key, photo_directory=photo_directory
        )
        app = create_dev_app(settings, SCHEDULED_TASKS, has_demo_data=demo_data)
        if demo_data:
            asyncio.run(load_demo_data(app.state.runtime))
        print(f"Civar server: http://localhost:{port}", flush=True)
        uvicorn.run(app, host=host, port=port, log_config=None, access_log=False)


if __name__ == "__main__":
    typer.run(serve)
