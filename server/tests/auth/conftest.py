import dataclasses

import pytest

from civar.auth.code_store import PostgresCodeStore
from dev.fakes import InMemoryCodeStore


@pytest.fixture(params=[PostgresCodeStore, InMemoryCodeStore])
def each_code_store(request, server):
    state = server.client.app.state
    original_service = state.code_service
    state.code_service = dataclasses.replace(original_service, code_store=request.param())
    yield
    state.code_service = original_service
