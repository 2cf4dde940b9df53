import pytest
from typer.testing import CliRunner

from civar.cli import cli
from dev.databases import create_temporary_database
from tests.builders.accounts import create_customer
from tests.harness import read_json


@pytest.fixture
def environment(database_url, tmp_path):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "s" * 32,
        "PHOTO_DIRECTORY": str(tmp_path),
        "OPERATOR_NAME": "Example",
        "SUPPORT_EMAIL": "support@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "civar@example.com",
        "REDIS_URL": None,
    }


def run_cli(arguments, environment):
    result = CliRunner().invoke(cli, arguments, env=environment)
    return result.exit_code, result.output.strip()


@pytest.mark.parametrize("name", ["SECRET_KEY", "SMTP_HOST", "SMTP_SENDER", "DATABASE_URL"])
def test_serve_refuses_to_start_without_a_required_setting(environment, name):
    assert run_cli(["serve"], {**environment, name: None}) == (1, f"{name}: Field required")


def test_serve_reports_all_invalid_settings_at_once(environment):
    overrides = {"SECRET_KEY": None, "REDIS_URL": "localhost", "SMTP_HOST": None}

    _, output = run_cli(["serve"], {**environment, **overrides})

    assert [line.split(":")[0] for line in output.splitlines()] == list(overrides)


def test_serve_refuses_a_photo_directory_that_it_cannot_write_to(environment, tmp_path):
    path = tmp_path / "unmounted"

    result = run_cli(["serve"], {**environment, "PHOTO_DIRECTORY": str(path)})

    assert result == (1, f"PHOTO_DIRECTORY: cannot write to {path}: No such file or directory")


def test_serve_refuses_several_workers_without_redis(environment):
    result = run_cli(["serve", "--workers", "2"], environment)

    assert result == (1, "REDIS_URL: required for --workers 2")


def test_serve_refuses_a_database_that_is_not_migrated(environment):
    with create_temporary_database() as database_url:
        result = run_cli(["serve"], {**environment, "DATABASE_URL": database_url})

    assert result == (1, "The database is not up to date. Run `civar migrate`.")


def test_grant_moderator_adds_the_role(server, environment):
    user = create_customer(server, email="ali@example.com")

    run_cli(["grant-moderator", "ALI@example.com"], environment)

    assert read_json(user.get("/me"))["roles"] == ["customer", "moderator"]


def test_grant_moderator_refuses_an_unknown_address(server, environment):
    exit_code, output = run_cli(["grant-moderator", "ali@example.com"], environment)

    assert (exit_code, output.split(". ")[0]) == (1, "No account has the address ali@example.com")
