import pytest

from tests.builders.accounts import create_customer
from tests.builders.providers import create_provider


@pytest.fixture
def customer(server):
    return create_customer(server)


@pytest.fixture
def provider(server):
    return create_provider(server)
