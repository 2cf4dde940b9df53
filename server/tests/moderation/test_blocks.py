import pytest

from tests.builders.accounts import create_customer
from tests.builders.chat import build_message, emit_message, list_texts, send_message
from tests.builders.jobs import (
    create_completed_job,
    create_review,
    post_direct_hire,
    post_reply,
    post_review,
)
from tests.builders.leads import list_leads
from tests.builders.moderation import block_user, list_blocked_users, unblock_user
from tests.builders.notifications import list_notification_types
from tests.builders.providers import create_portfolio_item
from tests.builders.quote_requests import (
    create_quote_request,
    get_quote_request,
    post_quote_request,
)
from tests.builders.quotes import (
    create_quote,
    list_quotes,
    post_quote,
    post_quote_action,
    put_quote,
)
from tests.builders.search import list_all_pages, list_ids, search_providers
from tests.harness import read_error, run_simultaneously

UNAVAILABLE = (403, "counterpart_unavailable")


@pytest.fixture(params=["by_customer", "by_provider"])
def create_block(request, customer, provider, conversation):
    """Block in each direction. The conversation lets the provider see the customer."""
    users = (customer, provider) if request.param == "by_customer" else (provider, customer)
    return lambda: block_user(*users)


def test_a_block_stops_messages_from_both_users(customer, provider, conversation, create_block):
    create_block()

    errors = [
        emit_message(user, build_message(conversation))["error"] for user in (customer, provider)
    ]

    assert {error["code"] for error in errors} == {"counterpart_unavailable"}


def test_a_block_keeps_the_history_readable(customer, provider, conversation, create_block):
    send_message(customer, conversation, "Merhaba")
    create_block()

    assert list_texts(provider, conversation) == ["Merhaba"]


def test_a_block_stops_leads_and_their_notifications(customer, provider, create_block):
    create_block()

    create_quote_request(customer)

    assert (list_leads(provider), list_notification_types(provider)) == ([], [])


def test_a_block_stops_a_request_to_the_provider(customer, provider, create_block):
    create_block()

    assert read_error(post_quote_request(customer, providerId=provider.id)) == UNAVAILABLE


def test_a_block_stops_a_quote(customer, provider, create_block):
    quote_request = create_quote_request(customer)
    create_block()

    assert post_quote(provider, quote_request).status_code == 404


def test_a_block_stops_an_edit_of_a_sent_quote(customer, provider, create_block):
    quote = create_quote(provider, create_quote_request(customer))
    create_block()

    assert read_error(put_quote(provider, quote, priceTry=900)) == UNAVAILABLE


def test_a_block_removes_a_sent_quote_from_the_request(customer, provider, create_block):
    quote_request = create_quote_request(customer)
    create_quote(provider, quote_request)
    create_block()

    assert list_quotes(customer, quote_request) == []
    assert get_quote_request(customer, quote_request)["quoteCount"] == 0


def test_a_quote_sent_during_a_block_never_stays_sent(
    customer, provider, quote_request, create_block
):
    run_simultaneously(lambda: post_quote(provider, quote_request), create_block)

    assert get_quote_request(customer, quote_request)["quoteCount"] == 0


def test_a_block_keeps_the_providers_quotes_to_others(server, provider, create_block):
    other_customer = create_customer(server)
    quote_request = create_quote_request(other_customer)
    create_quote(provider, quote_request)

    create_block()

    assert [quote["state"] for quote in list_quotes(other_customer, quote_request)] == ["sent"]


def test_a_withdrawal_after_a_block_sends_no_notification(customer, provider, create_block):
    quote = create_quote(provider, create_quote_request(customer))
    create_block()

    post_quote_action(provider, quote, "withdraw")

    assert "quoteWithdrawn" not in list_notification_types(customer)


def test_a_block_stops_the_acceptance_of_a_quote(customer, provider, create_block):
    quote = create_quote(provider, create_quote_request(customer))
    create_block()

    assert read_error(post_quote_action(customer, quote, "accept")) == (409, "invalid_transition")


def test_a_block_stops_a_direct_hire(customer, provider, conversation, create_block):
    send_message(customer, conversation)
    send_message(provider, conversation)
    create_block()

    assert read_error(post_direct_hire(customer, provider)) == UNAVAILABLE


def test_a_block_removes_the_provider_from_search_and_favorites(customer, provider, create_block):
    assert customer.put(f"/me/favorites/{provider.id}").is_success
    create_block()

    assert (search_providers(customer), list_all_pages(customer, "/me/favorites")) == ([], [])


def test_a_block_hides_the_profile_and_its_photos(customer, provider, create_block):
    [photo_url] = create_portfolio_item(provider)["photoUrls"]
    create_block()

    paths = (f"/providers/{provider.id}", f"/providers/{provider.id}/reviews", photo_url)

    assert {customer.get(path).status_code for path in paths} == {404}


def test_a_block_does_not_stop_a_review(customer, provider, create_block):
    job = create_completed_job(customer, provider)
    create_block()

    assert post_review(customer, job, stars=1).is_success


def test_a_block_does_not_stop_a_reply(customer, provider, create_block):
    review = create_review(customer, provider)
    create_block()

    assert post_reply(provider, review).is_success


def test_an_unblock_restores_discovery(customer, provider):
    block_user(customer, provider)

    unblock_user(customer, provider)

    assert list_ids(search_providers(customer)) == [provider.id]


def test_the_blocked_user_cannot_remove_the_block(customer, provider):
    block_user(customer, provider)

    unblock_user(provider, customer)

    assert list_ids(list_blocked_users(customer)) == [provider.id]


def test_a_repeated_block_is_stored_once(customer, provider):
    block_user(customer, provider)
    block_user(customer, provider)

    assert list_ids(list_blocked_users(customer)) == [provider.id]


def test_the_blocked_list_abbreviates_a_customers_name(customer, provider):
    create_quote_request(customer)

    block_user(provider, customer)

    assert [user["displayName"] for user in list_blocked_users(provider)] == ["Ayşe K."]


def test_an_unrelated_customer_cannot_be_blocked(server, customer):
    assert customer.put(f"/me/blocks/{create_customer(server).id}").status_code == 404


def test_a_user_cannot_block_themselves(customer):
    assert read_error(customer.put(f"/me/blocks/{customer.id}")) == (403, "own_account")
