import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.databases import ForeignDatabaseError, claim_database, connect, create_temporary_database

LOOPBACK, LAN = "127.0.0.1", "192.0.2.7"


@pytest.mark.parametrize(
    ("client_host", "origin", "email", "expected_status"),
    [
        (LOOPBACK, "http://localhost:8081", "ali@example.com", 200),
        (LOOPBACK, "https://example.com", "ali@example.com", 404),
        (LAN, "http://localhost:8081", "ali@example.com", 404),
        (LAN, "http://localhost:8081", "customer@demo.example.com", 200),
    ],
)
def test_only_local_clients_read_codes_of_other_accounts(
    settings, client_host, origin, email, expected_status
):
    # The in-process client only reports `client_host`; it opens no connection.
    app = create_dev_app(settings, [], has_demo_data=True)
    with TestClient(app, client=(client_host, 1234), headers={"Origin": origin}) as client:
        client.post("/auth/code", json={"email": email})

        response = client.get("/dev/mail/last-code", params={"email": email})

    assert response.status_code == expected_status


def test_database_with_foreign_tables_is_refused():
    with create_temporary_database() as database_url:
        with connect(database_url) as connection:
            connection.execute("CREATE TABLE invoices ()")

        with pytest.raises(ForeignDatabaseError):
            claim_database(database_url)


def test_development_database_keeps_its_secret_key():
    with create_temporary_database() as database_url:
        assert claim_database(database_url) == claim_database(database_url)
