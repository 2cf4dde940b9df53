import pytest

from tests.api.scenario import create_scenario


@pytest.fixture(scope="session")
def scenario(running_server):
    """Built once. A test calls `scenario.restore` before it uses the rows."""
    return create_scenario(running_server)
