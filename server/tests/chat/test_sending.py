from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from civar.core.clock import get_now
from civar.models.auth import RateLimitCounter
from civar.models.user import User
from dev.waiting import wait_until
from tests.builders.chat import (
    build_message,
    create_conversation,
    emit_message,
    get_history,
    list_texts,
    send_message,
)
from tests.builders.moderation import block_user
from tests.builders.photos import upload_photo
from tests.builders.providers import create_provider
from tests.builders.sockets import connect_socket
from tests.chat.state import set_status_time
from tests.harness import run_simultaneously
from tests.processes import count_blocked_statements, pause_at_insert


def get_error_code(user, payload):
    return emit_message(user, payload)["error"]["code"]


def test_acknowledgement_is_the_stored_message(customer, provider, conversation):
    message = send_message(customer, conversation, "  Yarın gelebilir misin? ")

    assert message["text"] == "Yarın gelebilir misin?"
    assert get_history(provider, conversation)["items"] == [message]


def test_connected_recipient_receives_the_message_then_the_update(customer, provider, conversation):
    with connect_socket(provider) as socket:
        message = send_message(customer, conversation)

        assert socket.receive_event() == ("message:new", message)
        assert socket.receive_event() == (
            "conversation:update",
            {"conversationId": conversation["id"], "lastSequence": 1, "revision": 0},
        )


def test_repeated_client_id_stores_and_publishes_once(server, customer, provider, conversation):
    payload = build_message(conversation)

    first, second = emit_message(customer, payload), emit_message(customer, payload)

    assert first == second
    assert server.list_events(provider, "message:new") == [first]


def test_simultaneous_duplicates_use_one_sequence(customer, conversation):
    emit = partial(emit_message, customer, build_message(conversation))

    acknowledgements = run_simultaneously(*[emit] * 5)

    assert [each.get("sequence") for each in acknowledgements] == [1] * 5
    assert get_history(customer, conversation)["lastSequence"] == 1


def test_duplicate_of_an_uncommitted_message_returns_that_message(settings, customer, conversation):
    emit = partial(emit_message, customer, build_message(conversation))

    with (
        ThreadPoolExecutor() as executor,
        pause_at_insert(settings.database_url, "messages", emit) as original,
    ):
        duplicate = executor.submit(emit)
        wait_until(lambda: count_blocked_statements(settings.database_url, "WITH target%"))

    assert duplicate.result()["id"] == original.result()["id"]


def test_simultaneous_messages_get_consecutive_sequences(customer, provider, conversation):
    calls = [partial(send_message, user, conversation) for user in [customer, provider] * 3]

    messages = run_simultaneously(*calls)

    assert sorted(message["sequence"] for message in messages) == [1, 2, 3, 4, 5, 6]


def test_two_senders_may_use_the_same_client_id(customer, provider, conversation):
    emit_message(customer, build_message(conversation, "1", clientId="same"))
    emit_message(provider, build_message(conversation, "2", clientId="same"))

    assert list_texts(customer, conversation) == ["1", "2"]


def test_client_id_from_another_conversation_is_refused(server, customer, conversation):
    other_conversation = create_conversation(customer, create_provider(server))
    emit_message(customer, build_message(conversation, clientId="same"))

    payload = build_message(other_conversation, clientId="same")

    assert get_error_code(customer, payload) == "client_id_reused"


def test_retry_after_a_block_is_still_acknowledged(customer, provider, conversation):
    payload = build_message(conversation)
    message = emit_message(customer, payload)
    block_user(provider, customer)

    assert emit_message(customer, payload) == message


@pytest.mark.parametrize("text", ["0532.123.45.67", "ali@example.com", "'); DROP --", "😀" * 2000])
def test_text_is_delivered_unchanged(customer, provider, conversation, text):
    send_message(customer, conversation, text)

    assert list_texts(provider, conversation) == [text]


def test_non_member_cannot_send(unrelated_user, conversation):
    assert get_error_code(unrelated_user, build_message(conversation)) == "not_found"


def test_block_stops_messages_in_both_directions(customer, provider, conversation):
    block_user(customer, provider)

    codes = [get_error_code(user, build_message(conversation)) for user in (customer, provider)]

    assert codes == ["counterpart_unavailable"] * 2


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
def test_inactive_recipient_gets_no_message(customer, provider, conversation, column_name):
    set_status_time(provider, column_name)

    assert get_error_code(customer, build_message(conversation)) == "counterpart_unavailable"


def test_message_that_waits_for_the_recipients_suspension_is_refused(
    server, settings, customer, provider, conversation
):
    with ThreadPoolExecutor() as executor, server.open_session() as session:
        session.get(User, provider.id, with_for_update=True).suspended_at = get_now()
        error_code = executor.submit(get_error_code, customer, build_message(conversation))
        wait_until(lambda: count_blocked_statements(settings.database_url, "WITH target%"))

    assert error_code.result() == "counterpart_unavailable"


@pytest.mark.parametrize(
    ("column_name", "expected_code"),
    [("suspended_at", "account_suspended"), ("deletion_requested_at", "deletion_pending")],
)
def test_status_change_applies_to_an_open_socket(
    customer, conversation, column_name, expected_code
):
    with connect_socket(customer) as socket:
        set_status_time(customer, column_name)

        acknowledgement = socket.call("message:send", build_message(conversation))

    assert acknowledgement["error"]["code"] == expected_code


def test_121st_message_in_a_minute_is_refused(customer, conversation):
    with connect_socket(customer) as socket:
        results = [socket.call("message:send", build_message(conversation)) for _ in range(121)]

    assert results[119]["sequence"] == 120
    assert results[120]["error"]["code"] == "rate_limit_exceeded"


def test_rate_limit_resets_after_a_minute(server, customer, conversation, advance_clock):
    send_message(customer, conversation)
    with server.open_session() as session:
        session.get(RateLimitCounter, f"message:{customer.id}").count = 120

    advance_clock(seconds=61)

    assert send_message(customer, conversation)["sequence"] == 2


def test_only_members_can_fetch_a_message_photo(customer, provider, unrelated_user, conversation):
    url = send_message(customer, conversation, photo_url=upload_photo(customer))["photoUrl"]

    assert (provider.get(url).status_code, unrelated_user.get(url).status_code) == (200, 404)


def test_another_users_photo_is_refused_without_using_a_sequence(
    customer, unrelated_user, conversation
):
    payload = build_message(conversation, None, photoUrl=upload_photo(unrelated_user))

    assert get_error_code(customer, payload) == "photo_unavailable"
    assert get_history(customer, conversation)["lastSequence"] == 0


def test_text_message_takes_three_statements(server, customer, conversation):
    with connect_socket(customer) as socket, server.record_statements() as statements:
        socket.call("message:send", build_message(conversation))

    assert len(statements) == 3
