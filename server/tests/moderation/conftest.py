import pytest

from tests.builders.accounts import create_customer, create_moderator
from tests.builders.chat import create_conversation
from tests.builders.providers import create_provider


@pytest.fixture
def customer(server):
    return create_customer(server)


@pytest.fixture
def provider(server):
    return create_provider(server, bio="Twenty years of plumbing.")


@pytest.fixture
def moderator(server):
    return create_moderator(server)


@pytest.fixture
def conversation(customer, provider):
    return create_conversation(customer, provider)
