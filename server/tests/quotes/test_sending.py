import pytest

from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import create_provider
from tests.builders.quote_requests import (
    cancel_quote_request,
    create_quote_request,
    get_quote_request,
)
from tests.builders.quotes import create_quote, list_quotes, post_quote, post_quote_action
from tests.harness import read_error, run_simultaneously


def test_customer_receives_the_terms_as_sent(customer, provider, quote_request):
    terms = {
        "priceTry": 1450,
        "priceType": "fixed",
        "includesMaterials": True,
        "durationText": "2 saat",
        "message": "Kırmadan <b>bulurum</b>'; --",
    }

    create_quote(provider, quote_request, **terms)

    [received] = list_quotes(customer, quote_request)
    assert {name: received[name] for name in terms} == terms


def test_second_quote_from_one_provider_is_refused(provider, quote_request, quote):
    assert read_error(post_quote(provider, quote_request)) == (409, "quote_exists")


def test_provider_cannot_quote_again_after_withdrawing(provider, quote_request, quote):
    post_quote_action(provider, quote, "withdraw")

    assert read_error(post_quote(provider, quote_request)) == (409, "quote_exists")


def test_double_tap_creates_one_quote(customer, provider, quote_request):
    responses = run_simultaneously(*[lambda: post_quote(provider, quote_request)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert get_quote_request(customer, quote_request)["quoteCount"] == 1


def test_provider_out_of_range_cannot_quote(server, quote_request):
    provider = create_provider(server, position=move_north(KADIKOY, 11), radiusKm=10)

    assert read_error(post_quote(provider, quote_request)) == (404, "not_found")


def test_provider_cannot_quote_their_own_request(server):
    user = create_provider(server, roles=("customer", "provider"))

    assert read_error(post_quote(user, create_quote_request(user))) == (404, "not_found")


def test_cancelled_request_takes_no_quote(customer, provider, quote_request):
    cancel_quote_request(customer, quote_request)

    assert read_error(post_quote(provider, quote_request)) == (409, "request_closed")


def test_expired_request_takes_no_quote(provider, quote_request, advance_clock):
    advance_clock(days=30, seconds=1)

    assert read_error(post_quote(provider, quote_request)) == (409, "request_closed")


def test_quote_sent_during_cancellation_never_stays_sent(customer, provider, quote_request):
    run_simultaneously(
        lambda: post_quote(provider, quote_request),
        lambda: cancel_quote_request(customer, quote_request),
    )

    assert [each["state"] for each in list_quotes(customer, quote_request)] in ([], ["declined"])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("priceTry", 0),
        ("priceTry", 10_000_001),
        ("priceTry", 2.4),
        ("priceTry", "1.500"),
        ("priceType", "hourly"),
        ("durationText", "   "),
        ("durationText", "x" * 61),
        ("message", "x" * 1001),
    ],
)
def test_invalid_field_is_named_and_nothing_is_created(
    customer, provider, quote_request, field, value
):
    response = post_quote(provider, quote_request, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])
    assert list_quotes(customer, quote_request) == []
