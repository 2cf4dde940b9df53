"""The `civar` command."""

import tempfile
from pathlib import Path
from typing import Annotated, NoReturn

import typer
import uvicorn
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from civar.accounts.service import add_roles
from civar.auth.schemas import normalize_email
from civar.core.database import create_command_engine
from civar.core.logs import configure_production_logging
from civar.core.settings import DatabaseSettings, Settings, SmtpSettings
from civar.migrations.runner import is_database_current, migrate_database
from civar.models.user import Role, User
from civar.realtime.server import MAX_PACKET_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 20
# Above the 60 s that proxies keep an idle connection, so that the proxy closes it first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# A worker answers no health check while it imports, which takes long on a busy machine.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60

cli = typer.Typer(
    help="Run and administer the Civar server. Settings come from environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def check_settings(*settings_classes: type[BaseSettings]) -> None:
    """Exit with a line for each missing or invalid environment variable."""
    problems: list[str] = []
    for settings_class in settings_classes:
        try:
            settings_class()
        except ValidationError as exception:
            prefix = settings_class.model_config["env_prefix"]
            problems.extend(
                f"{prefix}{str(error['loc'][0]).upper()}: {error['msg']}"
                for error in exception.errors()
            )
    if problems:
        exit_with_error("\n".join(problems))


def check_photo_directory(photo_directory: Path) -> None:
    # A missing directory is not created, because it may be a volume that failed to mount.
    try:
        tempfile.TemporaryFile(dir=photo_directory).close()
    except OSError as exception:
        exit_with_error(f"PHOTO_DIRECTORY: cannot write to {photo_directory}: {exception.strerror}")


def read_database_url() -> str:
    """Return DATABASE_URL, or exit if it cannot be connected to."""
    check_settings(DatabaseSettings)
    database_url = DatabaseSettings().database_url
    try:
        create_command_engine(database_url).connect().close()
    except OperationalError as exception:
        exit_with_error(f"DATABASE_URL: {exception.orig}")
    return database_url


@cli.command()
def migrate() -> None:
    """Bring the database's schema and catalog up to date."""
    migrate_database(read_database_url())
    typer.echo("The database is up to date.")


@cli.command()
def serve(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
    forwarded_allow_ips: Annotated[
        str,
        typer.Option(
            envvar="FORWARDED_ALLOW_IPS",
            help="Comma-separated addresses or networks whose X-Forwarded-For header is trusted.",
        ),
    ] = "127.0.0.1,::1",
) -> None:
    """Serve the API and the socket."""
    check_settings(Settings, SmtpSettings)
    settings = Settings()
    if workers > 1 and not settings.redis_url:
        exit_with_error(f"REDIS_URL: required for --workers {workers}")
    check_photo_directory(settings.photo_directory)
    if not is_database_current(read_database_url()):
        exit_with_error("The database is not up to date. Run `civar migrate`.")

    configure_production_logging()
    uvicorn.run(
        "civar.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        forwarded_allow_ips=forwarded_allow_ips,
        ws_max_size=MAX_PACKET_BYTES,
        # Events are small, and a compression context costs memory for each socket.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command()
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account of EMAIL."""
    database_url = read_database_url()
    try:
        auth_subject = normalize_email(email)
    except ValueError:
        exit_with_error(f"EMAIL is not an e-mail address: {email!r}")

    with Session(create_command_engine(database_url)) as session, session.begin():
        user = session.scalar(
            select(User).where(User.auth_subject == auth_subject).with_for_update()
        )
        if user is None or not user.roles:
            exit_with_error(f"No account has the address {auth_subject}. Sign up in the app first.")
        add_roles(user, [Role.MODERATOR])
    typer.echo(f"{auth_subject} is now a moderator.")
