import pytest

from tests.builders.accounts import create_customer
from tests.builders.providers import create_provider
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import create_quote


@pytest.fixture
def customer(server):
    return create_customer(server)


@pytest.fixture
def provider(server):
    return create_provider(server)


@pytest.fixture
def quote_request(customer):
    return create_quote_request(customer)


@pytest.fixture
def quote(provider, quote_request):
    return create_quote(provider, quote_request)
