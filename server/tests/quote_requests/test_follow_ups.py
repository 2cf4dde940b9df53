import pytest

from civar.hiring.quote_requests.tasks import send_follow_ups
from tests.builders.notifications import list_notification_types
from tests.builders.quote_requests import (
    cancel_quote_request,
    get_quote_request,
)
from tests.builders.quotes import create_quote, post_quote_action
from tests.harness import read_json


def get_follow_up(customer, quote_request):
    return get_quote_request(customer, quote_request)["followUp"]


@pytest.mark.parametrize(("hours", "expected"), [(23, None), (24, "suggestProviders")])
def test_providers_are_suggested_after_a_day_without_quotes(
    customer, quote_request, advance_clock, hours, expected
):
    advance_clock(hours=hours)

    assert get_follow_up(customer, quote_request) == expected


@pytest.mark.parametrize(("hours", "expected"), [(71, None), (72, "askIfStillNeeded")])
def test_the_customer_is_asked_after_three_days_with_an_unanswered_quote(
    customer, provider, quote_request, advance_clock, hours, expected
):
    create_quote(provider, quote_request)
    advance_clock(hours=hours)

    assert get_follow_up(customer, quote_request) == expected


def test_a_declined_quote_counts_as_answered(customer, provider, quote_request, advance_clock):
    read_json(post_quote_action(customer, create_quote(provider, quote_request), "decline"))
    advance_clock(days=3)

    assert get_follow_up(customer, quote_request) is None


def test_a_customer_who_confirmed_is_not_asked_again(
    customer, provider, quote_request, advance_clock
):
    create_quote(provider, quote_request)
    advance_clock(days=3)

    read_json(customer.post(f"/requests/{quote_request['id']}/still-needed"))
    advance_clock(days=7)

    assert get_follow_up(customer, quote_request) is None


def test_the_task_sends_the_suggestion_once(server, customer, quote_request, advance_clock):
    advance_clock(days=1)

    server.run_task(send_follow_ups)
    server.run_task(send_follow_ups)

    assert list_notification_types(customer) == ["requestWithoutQuotes"]


def test_the_task_asks_once_whether_the_request_is_still_needed(
    server, customer, provider, quote_request, advance_clock
):
    create_quote(provider, quote_request)
    advance_clock(days=3)

    server.run_task(send_follow_ups)
    server.run_task(send_follow_ups)

    assert list_notification_types(customer) == ["requestStillNeeded", "quoteReceived"]


def test_a_cancelled_request_gets_no_follow_up(server, customer, quote_request, advance_clock):
    cancel_quote_request(customer, quote_request)
    advance_clock(days=1)

    server.run_task(send_follow_ups)

    assert list_notification_types(customer) == []
