from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.waiting import wait_until
from tests.builders.accounts import create_customer
from tests.harness import read_error
from tests.processes import count_blocked_statements, lock_table


def create_client(settings, user, **setting_overrides):
    app = create_dev_app(settings.model_copy(update=setting_overrides), [], has_demo_data=False)
    return TestClient(app, headers={"Authorization": f"Bearer {user.token}"})


def test_statement_past_its_timeout_gives_503(server, settings):
    user = create_customer(server)
    with (
        create_client(settings, user, database_statement_timeout_seconds=0.2) as client,
        lock_table(settings.database_url, "users", "ACCESS EXCLUSIVE"),
    ):
        assert read_error(client.get("/me")) == (503, "service_unavailable")


def test_full_pool_refuses_only_the_request_that_has_no_connection(server, settings):
    overrides = {"database_pool_size": 1, "database_pool_timeout_seconds": 0.1}
    with (
        create_client(settings, create_customer(server), **overrides) as client,
        ThreadPoolExecutor() as executor,
        lock_table(settings.database_url, "users", "ACCESS EXCLUSIVE"),
    ):
        running_request = executor.submit(client.get, "/me")
        wait_until(lambda: count_blocked_statements(settings.database_url, "SELECT%"))

        refused_response = client.get("/me")

    assert read_error(refused_response) == (503, "service_unavailable")
    assert running_request.result().status_code == 200
