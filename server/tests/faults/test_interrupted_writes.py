from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Event

import httpx2

from dev.waiting import wait_until
from tests.builders.chat import build_message, create_conversation, get_history
from tests.builders.photos import encode_image, post_photo, upload_photo
from tests.builders.quote_requests import create_quote_request, get_quote_request
from tests.builders.quotes import accept_quote, create_quote, list_quotes
from tests.harness import read_json
from tests.processes import LiveSocket, pause_at_insert

UPLOADER_COUNT = 3


def get_hiring_state(customer, quote):
    quote_request = {"id": quote["requestId"]}
    jobs = read_json(customer.get("/jobs", params={"role": "customer"}))["items"]
    return {
        "request": get_quote_request(customer, quote_request)["state"],
        "quote": list_quotes(customer, quote_request)[0]["state"],
        "job_count": len(jobs),
    }


def test_fault_keeps_an_acknowledged_accept_and_undoes_a_running_one(
    customer, provider, fault_database_url, inject_fault
):
    first_quote = create_quote(provider, create_quote_request(customer))
    second_quote = create_quote(provider, create_quote_request(customer))
    accept_quote(customer, first_quote)

    # The notification is the last row that an accept writes.
    with pause_at_insert(
        fault_database_url, "notifications", lambda: accept_quote(customer, second_quote)
    ):
        inject_fault()

    assert [get_hiring_state(customer, quote) for quote in (first_quote, second_quote)] == [
        {"request": "accepted", "quote": "accepted", "job_count": 1},
        {"request": "open", "quote": "sent", "job_count": 1},
    ]


def test_messages_resent_after_a_fault_are_stored_once_without_a_sequence_gap(
    customer, provider, fault_database_url, inject_fault
):
    conversation = create_conversation(customer, provider)
    payloads = [build_message(conversation, text) for text in ("acknowledged", "interrupted")]
    with LiveSocket(customer) as socket:
        acknowledgement = socket.send_message(payloads[0])
        with pause_at_insert(
            fault_database_url, "messages", lambda: socket.client.emit("message:send", payloads[1])
        ):
            inject_fault()

    with LiveSocket(customer) as socket:
        retry_acknowledgements = [socket.send_message(payload) for payload in payloads]

    messages = get_history(provider, conversation)["items"]
    assert {each["sequence"]: each["id"] for each in messages} == {
        1: acknowledgement["id"],
        2: retry_acknowledgements[1]["id"],
    }


def test_uploads_acknowledged_around_a_fault_are_readable(customer, inject_fault):
    expected_content = customer.get(upload_photo(customer)).content
    photo_urls, stop_event = [], Event()

    def upload_until_stopped():
        with suppress(httpx2.TransportError):
            while not stop_event.is_set():
                if (response := post_photo(customer, encode_image())).is_success:
                    photo_urls.append(response.json()["url"])

    with ThreadPoolExecutor(UPLOADER_COUNT) as executor:
        uploaders = [executor.submit(upload_until_stopped) for _ in range(UPLOADER_COUNT)]
        try:
            wait_until(lambda: len(photo_urls) >= UPLOADER_COUNT)
            inject_fault()
        finally:
            stop_event.set()

    assert [uploader.exception() for uploader in uploaders] == [None] * UPLOADER_COUNT
    assert {customer.get(url).content for url in photo_urls} == {expected_content}
