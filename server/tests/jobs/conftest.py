import pytest

from tests.builders.accounts import create_customer
from tests.builders.jobs import create_job
from tests.builders.providers import create_provider


@pytest.fixture
def customer(server):
    return create_customer(server)


@pytest.fixture
def provider(server):
    return create_provider(server)


@pytest.fixture
def job(customer, provider):
    """An active job at 1,500 lira."""
    return create_job(customer, provider)
