import pytest

from tests.builders.accounts import create_customer
from tests.builders.chat import create_conversation
from tests.builders.providers import create_provider


@pytest.fixture
def customer(server):
    return create_customer(server)


@pytest.fixture
def provider(server):
    return create_provider(server)


@pytest.fixture
def stranger(server):
    return create_customer(server, display_name="Can Aksoy")


@pytest.fixture
def conversation(customer, provider):
    return create_conversation(customer, provider)
