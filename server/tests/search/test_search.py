from decimal import Decimal

import pytest

from tests.builders.catalog import get_category_id, get_service_id
from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import BASE_ADDRESS, create_provider
from tests.builders.search import add_provider, insert_provider, list_ids, search_providers
from tests.harness import read_error, read_json


def test_a_provider_3_km_away_is_listed_at_about_3_km(server, customer):
    provider = create_provider(server, position=move_north(KADIKOY, 3))

    [listing] = search_providers(customer, radius=5)

    assert listing["id"] == provider.id
    assert listing["distanceKm"] == pytest.approx(3, abs=0.15)


def test_the_default_radius_is_10_km(server, customer):
    inside_id = add_provider(server, position=move_north(KADIKOY, 9.7))
    add_provider(server, position=move_north(KADIKOY, 10.3))

    assert list_ids(search_providers(customer)) == [inside_id]


def test_a_listing_shows_the_first_service_of_the_searched_category(server, customer):
    add_provider(server, services=["home-cleaning", "blocked-drain", "leak-repair"])

    [listing] = search_providers(customer, category=get_category_id("plumbing"))

    assert (listing["service"]["slug"], listing["priceHint"]) == ("blocked-drain", "blocked-drain")


def test_available_now_needs_the_switch_and_a_radius_that_reaches_the_center(server, customer):
    position = move_north(KADIKOY, 4)
    available_id = add_provider(server, position=position, available_now=True, radius_km=5)
    add_provider(server, position=position, available_now=False, radius_km=5)
    add_provider(server, position=position, available_now=True, radius_km=3)

    assert list_ids(search_providers(customer, availableNow=True)) == [available_id]


def test_without_the_filter_a_provider_whose_radius_falls_short_is_marked(server, customer):
    add_provider(server, position=move_north(KADIKOY, 4), available_now=True, radius_km=3)

    [listing] = search_providers(customer)

    assert (listing["coversCenter"], listing["availableNow"]) == (False, False)


def test_the_minimum_rating_includes_an_equal_rating(server, customer):
    add_provider(server, rating_avg=Decimal("4.3"), rating_count=4)
    add_provider(server, rating_avg=Decimal("4.2"), rating_count=5)

    assert [each["ratingAvg"] for each in search_providers(customer, minRating=4.3)] == [4.3]


def test_a_provider_without_reviews_has_a_null_rating(server, customer):
    add_provider(server)

    [listing] = search_providers(customer)

    assert (listing["ratingAvg"], listing["ratingCount"]) == (None, 0)


def test_45_providers_at_the_center_page_in_a_stable_order(server, customer):
    with server.open_session() as session:
        provider_ids = [insert_provider(session) for _ in range(45)]

    listings = search_providers(customer)

    assert list_ids(listings) == sorted(provider_ids)
    assert {listing["distanceKm"] for listing in listings} == {0}


def test_pins_are_the_nearest_200(server, customer):
    with server.open_session() as session:
        insert_provider(session, position=move_north(KADIKOY, 1))
        nearest_ids = [insert_provider(session) for _ in range(200)]

    pins = read_json(customer.get("/providers/pins", params=KADIKOY))["items"]

    assert list_ids(pins) == sorted(nearest_ids)


def test_a_page_takes_one_statement_beside_the_session_check(server, customer):
    for _ in range(3):
        add_provider(server)

    with server.record_statements() as statements:
        search_providers(customer)

    assert len(statements) == 2


@pytest.mark.parametrize("path", ["/providers", "/providers/pins", "/providers/coverage"])
def test_a_response_holds_no_exact_position_address_or_phone(server, customer, path):
    position = {"lat": 40.990731, "lng": 29.031357}
    create_provider(server, position=position, phone="+905321234567", showPhone=False)

    response = customer.get(path, params={**KADIKOY, "service": get_service_id("leak-repair")})

    assert '"lat":40.99,"lng":29.032' in response.text
    for private_value in ("40.9907", "29.0313", BASE_ADDRESS, "5321234567"):
        assert private_value not in response.text


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 91),
        ("lng", "nan"),
        ("radius", 0),
        ("radius", 101),
        ("radius", "nan"),
        ("minRating", 6),
        ("category", get_service_id("leak-repair")),
        ("service", get_category_id("plumbing")),
        ("cursor", "not-a-cursor"),
    ],
)
def test_an_invalid_parameter_gets_a_field_error(customer, field, value):
    response = customer.get("/providers", params={**KADIKOY, field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_search_needs_a_session(server):
    assert read_error(server.client.get("/providers", params=KADIKOY)) == (401, "unauthenticated")
