import pytest

from civar.models.provider import ProviderProfile
from civar.models.user import Block
from tests.builders.accounts import create_customer
from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import create_provider
from tests.builders.quotes import create_quote, list_quotes, post_quote_action, put_quote
from tests.harness import read_error, read_json


@pytest.fixture
def add_quote(server, quote_request):
    def add_ranked_quote(price_try, *, rating_avg=None, distance_km=0):
        provider = create_provider(server, position=move_north(KADIKOY, distance_km))
        with server.open_session() as session:
            session.get(ProviderProfile, provider.id).rating_avg = rating_avg
        return create_quote(provider, quote_request, priceTry=price_try)

    return add_ranked_quote


@pytest.fixture
def three_quotes(add_quote):
    return [
        add_quote(1000, rating_avg=None, distance_km=4),
        add_quote(2000, rating_avg=4.9, distance_km=8),
        add_quote(3000, rating_avg=4.1, distance_km=2),
    ]


def list_labels(customer, quote_request):
    return [each["labels"] for each in list_quotes(customer, quote_request)]


def mark_viewed(customer, quote):
    path = f"/requests/{quote['requestId']}/quotes/viewed"
    return customer.post(path, json={"quoteIds": [quote["id"]]})


@pytest.mark.parametrize(
    ("sort", "expected_prices"),
    [
        ("price", [1000, 2000, 3000]),
        ("rating", [2000, 3000, 1000]),
        ("distance", [3000, 1000, 2000]),
    ],
)
def test_quotes_follow_the_sort(customer, quote_request, three_quotes, sort, expected_prices):
    quotes = list_quotes(customer, quote_request, sort=sort)

    assert [each["priceTry"] for each in quotes] == expected_prices


def test_each_label_goes_to_the_best_quote(customer, quote_request, three_quotes):
    assert list_labels(customer, quote_request) == [["lowestPrice"], ["topRated"], ["nearest"]]


def test_single_quote_has_no_label(customer, quote_request, add_quote):
    add_quote(1000, rating_avg=5)

    assert list_labels(customer, quote_request) == [[]]


def test_equal_quotes_have_no_label(customer, quote_request, add_quote):
    add_quote(1000, rating_avg=4.5)
    add_quote(1000, rating_avg=4.5)

    assert list_labels(customer, quote_request) == [[], []]


def test_declined_quote_comes_last_and_loses_its_label(customer, quote_request, three_quotes):
    post_quote_action(customer, three_quotes[0], "decline")

    assert list_labels(customer, quote_request) == [["lowestPrice", "topRated"], ["nearest"], []]


@pytest.mark.parametrize("sort", ["price", "rating", "distance"])
def test_paging_through_ties_gives_each_quote_once(customer, quote_request, add_quote, sort):
    expected_ids = sorted(add_quote(1000)["id"] for _ in range(22))
    path = f"/requests/{quote_request['id']}/quotes"

    cursor = read_json(customer.get(path, params={"sort": sort}))["nextCursor"]
    first_page = list_quotes(customer, quote_request, sort=sort)
    second_page = list_quotes(customer, quote_request, sort=sort, cursor=cursor)

    assert [each["id"] for each in first_page + second_page] == expected_ids


def test_list_takes_three_statements(server, customer, quote_request, three_quotes):
    with server.record_statements() as statements:
        list_quotes(customer, quote_request)

    assert len(statements) == 3


def test_quote_of_a_blocked_provider_is_not_offered(
    server, customer, provider, quote_request, quote
):
    with server.open_session() as session:
        session.add(Block(blocker_id=provider.id, blocked_id=customer.id))

    assert list_quotes(customer, quote_request) == []


def test_competing_provider_cannot_list_the_quotes(server, quote_request, quote):
    competitor = create_provider(server, roles=("customer", "provider"))

    response = competitor.get(f"/requests/{quote_request['id']}/quotes")

    assert read_error(response) == (404, "not_found")


def test_first_view_time_is_kept(customer, quote_request, quote):
    mark_viewed(customer, quote)
    first_viewed_at = list_quotes(customer, quote_request)[0]["viewedAt"]

    mark_viewed(customer, quote)

    assert first_viewed_at is not None
    assert list_quotes(customer, quote_request)[0]["viewedAt"] == first_viewed_at


def test_edited_quote_is_unviewed_again(customer, provider, quote):
    mark_viewed(customer, quote)

    assert read_json(put_quote(provider, quote, priceTry=1800))["viewedAt"] is None


def test_another_customer_cannot_mark_a_quote_viewed(server, quote):
    assert read_error(mark_viewed(create_customer(server), quote)) == (404, "not_found")
