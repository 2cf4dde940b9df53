import json
from contextlib import contextmanager

import pytest

from dev.databases import connect
from dev.waiting import wait_until
from tests.builders.accounts import create_customer
from tests.builders.chat import build_message, create_conversation
from tests.builders.providers import create_provider
from tests.builders.quote_requests import post_quote_request
from tests.processes import LiveSocket

EMAIL = "private.person@example.com"
TEXT = "The key is under the doormat"
POSITION = {"lat": 40.98765, "lng": 29.04321}


@contextmanager
def reject_inserts(database_url, table_name):
    """Cause an unhandled database error whose message quotes the whole row."""
    with connect(database_url) as connection:
        connection.execute(f"ALTER TABLE {table_name} ADD CONSTRAINT fault CHECK (false) NOT VALID")
        try:
            yield
        finally:
            connection.execute(f"ALTER TABLE {table_name} DROP CONSTRAINT fault")


def wait_for_request_record(server, response):
    request_id = response.headers["x-request-id"]
    [record] = wait_until(lambda: server.list_log_records(event="request", request_id=request_id))
    return record


@pytest.fixture
def private_values(live_server, fault_database_url):
    """Send private values through successful, refused and failing calls, and return them."""
    customer = create_customer(live_server, email=EMAIL)
    code = live_server.mail_sink.find_last_code(EMAIL)
    conversation = create_conversation(customer, create_provider(live_server))
    live_server.client.post("/auth/verify", json={"email": EMAIL, "code": code})
    customer.get("/providers", params=POSITION)
    customer.get(f"/providers/{EMAIL}")
    customer.get(f"/{customer.token}")
    customer.post(
        "/photos", content=TEXT, headers={"Content-Type": "multipart/form-data; boundary=a"}
    )
    with reject_inserts(fault_database_url, "quote_requests"):
        assert post_quote_request(customer, description=TEXT, **POSITION).status_code == 500
    with LiveSocket(customer) as socket:
        socket.send_message(build_message(conversation, TEXT))
        # Socket.IO cannot decode this packet, and raises an exception that quotes it.
        socket.client.eio.send(f"5{TEXT}-")
        with reject_inserts(fault_database_url, "messages"):
            acknowledgement = socket.send_message(build_message(conversation, TEXT))
        assert acknowledgement["error"]["code"] == "internal_error"
    wait_until(lambda: live_server.list_log_records(logger="engineio", level="error"))
    return [EMAIL, code, customer.token, TEXT, *map(str, POSITION.values())]


def test_logs_are_json_without_private_values(live_server, private_values):
    # The digits of a timestamp or an id could equal the code by chance.
    records = [
        {**record, "timestamp": None, "request_id": None, "photo_id": None}
        for record in live_server.read_log_records()
    ]

    assert [value for value in private_values if value in json.dumps(records)] == []


def test_response_header_names_the_log_record_of_the_request(live_server):
    record = wait_for_request_record(live_server, live_server.client.get("/operator"))

    assert (record["method"], record["route"], record["status_code"]) == (
        "GET",
        "get_operator",
        200,
    )


def test_failure_is_logged_under_the_request_id(live_server, customer, fault_database_url):
    with reject_inserts(fault_database_url, "quote_requests"):
        request_id = post_quote_request(customer).headers["x-request-id"]

    [record] = live_server.list_log_records(event="unhandled_exception", request_id=request_id)

    assert record["exception"].endswith("IntegrityError from CheckViolation")
