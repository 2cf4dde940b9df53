"""Compares search with a plain haversine scan over seeded random providers."""

import math
from dataclasses import dataclass
from decimal import Decimal
from random import Random

import pytest

from tests.builders.accounts import create_customer
from tests.builders.catalog import get_category_id, get_service_id
from tests.builders.search import insert_provider, list_ids, search_providers
from tests.harness import read_json

PROVIDER_COUNT = 300
QUERY_COUNT = 40
CATEGORIES_BY_SERVICE = {
    "home-cleaning": "cleaning",
    "sofa-cleaning": "cleaning",
    "leak-repair": "plumbing",
    "blocked-drain": "plumbing",
    "piano-lessons": "music",
}


@dataclass
class ReferenceProvider:
    id: str
    position: dict
    services: list[str]
    radius_km: int
    available_now: bool
    rating_avg: Decimal | None
    is_paused: bool


def calculate_haversine_km(first, second):
    lat1, lng1, lat2, lng2 = map(
        math.radians, (first["lat"], first["lng"], second["lat"], second["lng"])
    )
    lat_term = math.sin((lat2 - lat1) / 2) ** 2
    lng_term = math.cos(lat1) * math.cos(lat2) * math.sin((lng2 - lng1) / 2) ** 2
    return 2 * 6371.0088 * math.asin(math.sqrt(lat_term + lng_term))


def generate_provider(session, random):
    # Positions are on the privacy grid. The smallest spread makes many providers share one.
    spread = random.choice([1, 30, 250])
    fields = {
        "position": {
            "lat": round(41 + 0.002 * random.randint(-spread, spread), 3),
            "lng": round(29 + 0.002 * random.randint(-spread, spread), 3),
        },
        "services": random.sample(list(CATEGORIES_BY_SERVICE), random.randint(1, 3)),
        "radius_km": random.choice([1, 5, 20, 100]),
        "available_now": random.random() < 0.6,
        "rating_avg": random.choice([None, Decimal(random.randint(30, 50)) / 10]),
        "is_paused": random.random() < 0.1,
    }
    return ReferenceProvider(insert_provider(session, **fields), **fields)


def generate_query(random):
    query = {
        "lat": 41 + random.uniform(-0.08, 0.08),
        "lng": 29 + random.uniform(-0.08, 0.08),
        "radius": random.choice([2, 5, 10, 25, 50]),
        "availableNow": random.random() < 0.4,
        "minRating": random.choice([0, 0, 3.7, 4.5]),
    }
    service, category = random.choice(list(CATEGORIES_BY_SERVICE.items()))
    catalog_filters = [{}, {"service": get_service_id(service)}]
    catalog_filters.append({"category": get_category_id(category)})
    return {**query, **random.choice(catalog_filters)}


def is_match(provider, query):
    distance_km = calculate_haversine_km(provider.position, query)
    catalog_id = query.get("service") or query.get("category")
    offered_ids = {get_service_id(slug) for slug in provider.services}
    offered_ids |= {get_category_id(CATEGORIES_BY_SERVICE[slug]) for slug in provider.services}
    is_available = provider.available_now and distance_km <= provider.radius_km
    return (
        not provider.is_paused
        and distance_km <= query["radius"]
        and (catalog_id is None or catalog_id in offered_ids)
        and float(provider.rating_avg or 0) >= query["minRating"]
        and (is_available or not query["availableNow"])
    )


def search_reference(providers, query):
    """Return (distance in km, id) of every match, in order."""
    matches = [provider for provider in providers if is_match(provider, query)]
    return sorted((calculate_haversine_km(each.position, query), each.id) for each in matches)


@pytest.mark.parametrize("seed", [1, 2])
def test_all_pages_and_the_pins_equal_the_haversine_reference(server, seed):
    random = Random(seed)
    customer = create_customer(server)
    with server.open_session() as session:
        providers = [generate_provider(session, random) for _ in range(PROVIDER_COUNT)]

    for query in (generate_query(random) for _ in range(QUERY_COUNT)):
        expected = search_reference(providers, query)
        expected_ids = [provider_id for _, provider_id in expected]
        expected_distances = [distance_km for distance_km, _ in expected]

        listings = search_providers(customer, **query)
        pins = read_json(customer.get("/providers/pins", params=query))["items"]

        assert list_ids(listings) == expected_ids, query
        distances = [listing["distanceKm"] for listing in listings]
        assert distances == pytest.approx(expected_distances, abs=0.001), query
        assert pins == listings[:200], query
