import pytest

from civar.hiring.quotes.withdrawal import withdraw_sent_quotes
from civar.models.user import User
from tests.builders.accounts import create_customer
from tests.builders.notifications import list_notification_types
from tests.builders.providers import create_provider
from tests.builders.quote_requests import (
    cancel_quote_request,
    create_quote_request,
    get_quote_request,
)
from tests.builders.quotes import (
    accept_quote,
    create_quote,
    list_quotes,
    post_quote_action,
    put_quote,
)
from tests.harness import read_error, read_json


@pytest.fixture
def perform_action(customer, provider, quote):
    def send_action(action):
        if action == "edit":
            return put_quote(provider, quote, priceTry=1800)
        return post_quote_action(provider if action == "withdraw" else customer, quote, action)

    return send_action


def read_outcome(quote):
    return quote["state"], quote["declineReason"], quote["allowedActions"]


def withdraw_as_system(provider):
    async def withdraw_quotes(runtime):
        async with runtime.database.begin() as session:
            await withdraw_sent_quotes(session, provider=await session.get(User, provider.id))

    provider.server.run_task(withdraw_quotes)


def test_sent_quote_lists_the_actions_of_each_party(customer, quote_request, quote):
    assert quote["allowedActions"] == ["edit", "withdraw"]
    assert list_quotes(customer, quote_request)[0]["allowedActions"] == ["accept", "decline"]


def test_editing_keeps_the_quote_sent_and_raises_its_version(provider, quote):
    edited = read_json(put_quote(provider, quote, priceTry=1800))

    assert (edited["state"], edited["priceTry"], edited["version"]) == ("sent", 1800, 2)


def test_saving_unchanged_terms_keeps_the_version(provider, quote):
    assert read_json(put_quote(provider, quote))["version"] == 1


def test_withdrawing_removes_the_quote_from_the_request(customer, quote_request, perform_action):
    assert read_outcome(read_json(perform_action("withdraw"))) == ("withdrawn", None, [])
    assert list_quotes(customer, quote_request) == []
    assert get_quote_request(customer, quote_request)["quoteCount"] == 0


def test_declining_leaves_the_request_open(customer, quote_request, perform_action):
    assert read_outcome(read_json(perform_action("decline"))) == ("declined", "declined", [])
    assert get_quote_request(customer, quote_request)["state"] == "open"


def test_accepting_marks_the_quote_accepted(customer, quote_request, quote):
    accept_quote(customer, quote)

    assert read_outcome(list_quotes(customer, quote_request)[0]) == ("accepted", None, [])


def test_cancelling_the_request_declines_the_quote(customer, quote_request, quote):
    cancel_quote_request(customer, quote_request)

    [declined] = list_quotes(customer, quote_request)
    assert read_outcome(declined) == ("declined", "requestCancelled", [])


def test_quote_of_an_expired_request_is_declined_before_any_task_runs(
    advance_clock, customer, quote_request, quote
):
    advance_clock(days=30, seconds=1)

    [declined] = list_quotes(customer, quote_request)
    assert read_outcome(declined) == ("declined", "requestExpired", [])


def test_system_withdraws_only_the_sent_quotes(customer, provider, quote_request, quote):
    accepted_request = create_quote_request(customer)
    accept_quote(customer, create_quote(provider, accepted_request))

    withdraw_as_system(provider)

    assert get_quote_request(customer, quote_request)["quoteCount"] == 0
    assert list_quotes(customer, quote_request) == []
    assert list_quotes(customer, accepted_request)[0]["state"] == "accepted"


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [
        (first, second)
        for first in ("withdraw", "decline", "accept")
        for second in ("edit", "withdraw", "decline", "accept")
        if (first, second) != ("accept", "accept")
    ],
)
def test_quote_that_left_the_sent_state_is_final(perform_action, first_action, second_action):
    read_json(perform_action(first_action))

    assert read_error(perform_action(second_action)) == (409, "invalid_transition")


@pytest.mark.parametrize("action", ["edit", "withdraw", "decline", "accept"])
def test_quote_of_an_expired_request_allows_no_action(advance_clock, perform_action, action):
    advance_clock(days=30, seconds=1)

    assert read_error(perform_action(action)) == (409, "invalid_transition")


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_another_customer_cannot_decide(server, quote, action):
    response = post_quote_action(create_customer(server), quote, action)

    assert read_error(response) == (404, "not_found")


def test_another_provider_cannot_edit(server, quote):
    assert read_error(put_quote(create_provider(server), quote)) == (404, "not_found")


def test_another_provider_cannot_withdraw(server, quote):
    response = post_quote_action(create_provider(server), quote, "withdraw")

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("action", "expected_type"), [("edit", "quoteUpdated"), ("withdraw", "quoteWithdrawn")]
)
def test_customer_is_notified_of_each_change(customer, perform_action, action, expected_type):
    perform_action(action)

    assert list_notification_types(customer) == [expected_type, "quoteReceived"]


@pytest.mark.parametrize(
    ("action", "expected_type"), [("decline", "quoteDeclined"), ("accept", "quoteAccepted")]
)
def test_provider_is_notified_of_the_decision(provider, perform_action, action, expected_type):
    perform_action(action)

    assert list_notification_types(provider)[0] == expected_type
