"""The server as an operator installs it: in a new virtualenv outside the checkout."""

import subprocess
import sys
from pathlib import Path
from zipfile import ZipFile

import pytest

from dev.databases import create_temporary_database
from dev.deployment import create_deployment
from tests.builders.providers import create_provider
from tests.harness import read_json
from tests.processes import LONG_TIMEOUTS, start_live_server

pytestmark = pytest.mark.deployment

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--format", "wheel", "--output", output_directory]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module", params=["wheel", "git"])
def installed_server(request, wheel_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("virtualenv")
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    requirement = wheel_path if request.param == "wheel" else git_url
    executable = directory / "bin" / "civar"
    subprocess.run([sys.executable, "-m", "venv", directory], check=True)
    subprocess.run([directory / "bin" / "pip", "install", "-q", requirement], check=True)

    with (
        create_temporary_database() as database_url,
        create_deployment(database_url, **LONG_TIMEOUTS) as deployment,
    ):
        environment = deployment.environment
        subprocess.run([executable, "migrate"], env=environment, cwd=directory, check=True)
        with start_live_server(deployment, executable=executable) as server:
            yield server


def test_wheel_holds_only_the_civar_package(wheel_path):
    with ZipFile(wheel_path) as wheel:
        directories = {name.split("/")[0] for name in wheel.namelist()}

    assert {name for name in directories if not name.endswith(".dist-info")} == {"civar"}


def test_installed_server_has_its_catalog(installed_server):
    provider = create_provider(installed_server)

    services = read_json(provider.get("/services", params={"q": "leak repair"}))["items"]

    assert services[0]["name"]["en"] == "Leak repair"


def test_installed_server_has_its_gazetteer(installed_server):
    provider = create_provider(installed_server)

    places = read_json(provider.get("/geo/resolve", params={"q": "kadikoy"}))["items"]

    assert places[0]["district"] == "Kadıköy"


def test_installed_server_has_its_templates(installed_server):
    assert "<form" in installed_server.client.get("/delete-account").text


def test_installed_server_has_no_development_routes(installed_server):
    assert installed_server.client.get("/dev/demo-accounts").status_code == 404
