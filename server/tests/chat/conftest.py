import pytest

from tests.builders.accounts import create_customer


@pytest.fixture
def unrelated_user(server):
    return create_customer(server, display_name="Can Aksoy")
