"""The `civar` command."""

from typing import Annotated, NoReturn, TypeVar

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
from civar.core.middleware import MAX_JSON_BYTES
from civar.core.settings import DatabaseSettings, Settings, SmtpSettings
from civar.migrations.runner import is_database_current, migrate_database
from civar.models.user import Role, User

SHUTDOWN_TIMEOUT_SECONDS = 20

SettingsType = TypeVar("SettingsType", bound=BaseSettings)

cli = typer.Typer(
    help="Run and administer the Civar server. Settings come from environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def read_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as exception:
        prefix = settings_class.model_config["env_prefix"]
        exit_with_error(
            "\n".join(
                f"{prefix}{str(error['loc'][0]).upper()}: {error['msg']}"
                for error in exception.errors()
            )
        )


def check_connection(database_url: str) -> None:
    try:
        create_command_engine(database_url).connect().close()
    except OperationalError as exception:
        exit_with_error(f"DATABASE_URL: {exception.orig}")


@cli.command()
def migrate() -> None:
    """Bring the database's schema and catalog up to date."""
    database_url = read_settings(DatabaseSettings).database_url
    check_connection(database_url)
    migrate_database(database_url)
    typer.echo("The database is up to date.")


@cli.command()
def serve(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API and the socket."""
    settings = read_settings(Settings)
    read_settings(SmtpSettings)
    if workers > 1 and not settings.redis_url:
        exit_with_error(f"REDIS_URL: required for --workers {workers}")
    check_connection(settings.database_url)
    if not is_database_current(settings.database_url):
        exit_with_error("The database is not up to date. Run `civar migrate`.")

    uvicorn.run(
        "civar.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=4 * MAX_JSON_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command()
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account of EMAIL."""
    database_url = read_settings(DatabaseSettings).database_url
    check_connection(database_url)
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
