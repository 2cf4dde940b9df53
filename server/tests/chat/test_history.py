import pytest

from tests.builders.chat import (
    get_conversation,
    get_history,
    get_unread_count,
    list_texts,
    mark_read,
    send_message,
)
from tests.chat.state import store_customer_messages
from tests.harness import read_error


@pytest.mark.parametrize(
    ("params", "first_sequence", "last_sequence", "has_more"),
    [
        ({}, 61, 100, True),
        ({"before": 61}, 21, 60, True),
        ({"before": 41}, 1, 40, False),
        ({"after": 0}, 1, 40, True),
        ({"after": 97}, 98, 100, False),
        ({"after": 10, "before": 14}, 11, 13, False),
    ],
)
def test_history_returns_the_requested_range_oldest_first(
    server, customer, conversation, params, first_sequence, last_sequence, has_more
):
    store_customer_messages(server, conversation, 100)

    history = get_history(customer, conversation, **params)

    sequences = [message["sequence"] for message in history["items"]]
    assert sequences == list(range(first_sequence, last_sequence + 1))
    assert history["hasMore"] is has_more


def test_history_after_the_last_message_is_empty(customer, conversation):
    send_message(customer, conversation)

    assert list_texts(customer, conversation, after=1) == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/messages"), ("POST", "/read")]
)
def test_non_member_gets_404(unrelated_user, conversation, method, suffix):
    path = f"/conversations/{conversation['id']}{suffix}"

    assert read_error(unrelated_user.request(method, path, json={"sequence": 1})) == (
        404,
        "not_found",
    )


def test_own_messages_are_not_unread(customer, provider, conversation):
    send_message(customer, conversation)

    assert (get_unread_count(customer), get_unread_count(provider)) == (0, 1)


def test_reading_leaves_later_messages_unread(server, provider, conversation):
    store_customer_messages(server, conversation, 3)

    mark_read(provider, conversation, 2)

    assert get_conversation(provider, conversation)["unreadCount"] == 1


def test_reading_does_not_mark_the_readers_own_messages(customer, provider, conversation):
    send_message(customer, conversation)

    mark_read(customer, conversation, 1)

    assert get_unread_count(provider) == 1


def test_reading_past_the_end_leaves_the_next_message_unread(customer, provider, conversation):
    send_message(customer, conversation)
    mark_read(provider, conversation, 50)

    send_message(customer, conversation)

    assert get_history(customer, conversation)["counterpartReadSequence"] == 1
    assert get_unread_count(provider) == 1


def test_repeated_read_publishes_one_event(server, customer, provider, conversation):
    send_message(customer, conversation)

    mark_read(provider, conversation, 1)
    mark_read(provider, conversation, 1)

    assert server.list_events(customer, "message:read") == [
        {"conversationId": conversation["id"], "readerId": provider.id, "sequence": 1}
    ]


def test_unread_counts_stop_at_100(server, provider, conversation):
    store_customer_messages(server, conversation, 120)

    assert get_unread_count(provider) == 100
    assert get_conversation(provider, conversation)["unreadCount"] == 100
