from functools import partial

import pytest

from tests.builders.accounts import create_customer
from tests.builders.chat import (
    create_conversation,
    get_conversation,
    get_unread_count,
    send_message,
)
from tests.builders.moderation import block_user
from tests.builders.providers import create_provider
from tests.chat.state import set_status_time, store_customer_messages
from tests.harness import read_error, read_json, run_simultaneously


def list_conversations(user, **params):
    return read_json(user.get("/conversations", params=params))


def list_ids(user):
    return [item["id"] for item in list_conversations(user)["items"]]


def test_simultaneous_openings_give_one_conversation(customer, provider):
    conversations = run_simultaneously(*[partial(create_conversation, customer, provider)] * 4)

    assert len({conversation["id"] for conversation in conversations}) == 1


def test_opening_with_ones_own_account_is_refused(server):
    user = create_provider(server, roles=("customer", "provider"))

    response = user.post("/conversations", json={"providerId": user.id})

    assert read_error(response) == (403, "own_account")


def test_opening_with_a_user_who_is_no_provider_gives_404(customer, unrelated_user):
    response = customer.post("/conversations", json={"providerId": unrelated_user.id})

    assert read_error(response) == (404, "not_found")


def test_opening_without_a_counterpart_is_refused(customer):
    assert read_error(customer.post("/conversations", json={})) == (422, "validation_failed")


@pytest.mark.usefixtures("quote_request")
def test_first_opening_after_a_block_is_refused(customer, provider):
    block_user(provider, customer)

    response = customer.post("/conversations", json={"providerId": provider.id})

    assert read_error(response) == (403, "counterpart_unavailable")


def test_block_is_visible_only_to_the_blocker(customer, provider, conversation):
    block_user(provider, customer)

    views = [create_conversation(customer, provider), get_conversation(provider, conversation)]

    assert [(view["isCounterpartReachable"], view["isBlockedByViewer"]) for view in views] == [
        (False, False),
        (False, True),
    ]


def test_counterpart_awaiting_deletion_has_no_name(customer, provider, conversation):
    set_status_time(provider, "deletion_requested_at")

    assert get_conversation(customer, conversation)["counterpart"]["displayName"] is None


def test_provider_sees_the_customers_abbreviated_name(provider, conversation):
    assert get_conversation(provider, conversation)["counterpart"]["displayName"] == "Ayşe K."


def test_conversation_without_messages_is_not_listed(provider, conversation):
    assert list_ids(provider) == []


def test_list_holds_no_conversation_of_other_users(customer, unrelated_user, conversation):
    send_message(customer, conversation)

    assert list_ids(unrelated_user) == []


def test_new_message_moves_its_conversation_to_the_top(server, customer, conversation):
    other_conversation = create_conversation(customer, create_provider(server))
    send_message(customer, conversation)
    send_message(customer, other_conversation)

    send_message(customer, conversation)

    assert list_ids(customer) == [conversation["id"], other_conversation["id"]]


def test_list_and_unread_count_cover_both_roles(server, customer, provider):
    user = create_provider(server, roles=("customer", "provider"))
    send_message(customer, create_conversation(customer, user))
    send_message(provider, create_conversation(user, provider))

    items = list_conversations(user)["items"]

    assert [(item["role"], item["unreadCount"]) for item in items] == [
        ("customer", 1),
        ("provider", 1),
    ]
    assert get_unread_count(user) == 2


def test_pages_hold_each_conversation_once(server, provider):
    for _ in range(22):
        store_customer_messages(server, create_conversation(create_customer(server), provider), 1)

    first_page = list_conversations(provider)
    second_page = list_conversations(provider, cursor=first_page["nextCursor"])

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert (len(ids), len(set(ids))) == (22, 22)


def test_page_takes_two_statements(server, customer, provider, conversation):
    send_message(customer, conversation)

    with server.record_statements() as statements:
        list_conversations(provider)

    assert len(statements) == 2
