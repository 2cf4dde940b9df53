import pytest

from tests.builders.providers import create_provider


@pytest.fixture
def provider(server):
    return create_provider(server, bio="Twenty years of plumbing.")
