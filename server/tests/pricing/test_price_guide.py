import statistics
from datetime import timedelta
from random import Random
from uuid import uuid4

import pytest

from civar.core.clock import get_now
from civar.models.job import Job
from civar.models.user import User
from civar.pricing.service import round_price
from tests.builders.accounts import create_customer
from tests.builders.catalog import get_service_id
from tests.builders.locations import KADIKOY
from tests.harness import read_error, read_json

GUIDE_PATH = f"/services/{get_service_id('leak-repair')}/price-guide"


def add_jobs(server, prices, *, customer_ids=None, provider_ids=None, **overrides):
    """Store one completed job for each price. The id lists are cycled; by default all differ."""
    customer_ids = customer_ids or create_user_ids(server, len(prices))
    provider_ids = provider_ids or create_user_ids(server, len(prices))
    with server.open_session() as session:
        for index, price_try in enumerate(prices):
            values = {
                "customer_id": customer_ids[index % len(customer_ids)],
                "provider_id": provider_ids[index % len(provider_ids)],
                "service_id": get_service_id("leak-repair"),
                "province": "İstanbul",
                "state": "completed",
                "completed_at": get_now(),
                "agreed_price_try": price_try,
            }
            session.add(Job(**values | overrides))


def create_user_ids(server, count):
    user_ids = [uuid4() for _ in range(count)]
    with server.open_session() as session:
        session.add_all(User(id=user_id) for user_id in user_ids)
    return user_ids


def get_guide(server, params=KADIKOY):
    return read_json(create_customer(server).get(GUIDE_PATH, params=params))


def round_four_digit_price(price_try):
    return int(price_try + 50) // 100 * 100


@pytest.mark.parametrize("job_count", [10, 11, 12, 13, 57])
def test_guide_equals_an_independent_quartile_calculation(server, job_count):
    prices = Random(job_count).choices(range(1000, 9900), k=job_count)
    add_jobs(server, prices)

    guide = get_guide(server)

    quartiles = statistics.quantiles(prices, n=4, method="inclusive")
    expected_prices = [round_four_digit_price(quartile) for quartile in quartiles]
    assert [guide["p25Try"], guide["medianTry"], guide["p75Try"]] == expected_prices
    assert (guide["jobCount"], guide["province"]) == (job_count, "İstanbul")


@pytest.mark.parametrize(
    "overrides",
    [
        {"state": "cancelled", "completed_at": None},
        {"state": "active", "completed_at": None},
        {"province": "Ankara"},
        {"service_id": get_service_id("blocked-drain")},
        {"completed_at": get_now() - timedelta(days=91)},
        {"agreed_price_try": None},
    ],
    ids=["cancelled", "active", "other province", "other service", "too old", "no price"],
)
def test_guide_ignores_jobs_outside_its_scope(server, overrides):
    add_jobs(server, [1000] * 10)
    add_jobs(server, [9000] * 10, **overrides)

    guide = get_guide(server)

    assert (guide["jobCount"], guide["p75Try"]) == (10, 1000)


def test_amount_paid_replaces_the_agreed_price(server):
    add_jobs(server, [1000] * 10, paid_price_try=1300)

    assert get_guide(server)["medianTry"] == 1300


def test_each_pair_counts_once_with_its_latest_job(server):
    pairs = {name: create_user_ids(server, 10) for name in ("customer_ids", "provider_ids")}
    add_jobs(server, [9000] * 20, completed_at=get_now() - timedelta(days=1), **pairs)
    add_jobs(server, [1000] * 10, **pairs)

    guide = get_guide(server)

    assert (guide["jobCount"], guide["p75Try"]) == (10, 1000)


@pytest.mark.parametrize(
    ("job_count", "provider_count", "customer_count", "is_present"),
    [(10, 3, 5, True), (9, 3, 5, False), (10, 2, 5, False), (10, 3, 4, False)],
)
def test_guide_needs_ten_jobs_three_providers_and_five_customers(
    server, job_count, provider_count, customer_count, is_present
):
    add_jobs(
        server,
        [1000] * job_count,
        provider_ids=create_user_ids(server, provider_count),
        customer_ids=create_user_ids(server, customer_count),
    )

    assert (get_guide(server) is not None) == is_present


def test_province_can_be_named_instead_of_a_position(server):
    add_jobs(server, [1000] * 10, province="Ankara")

    assert get_guide(server, {"province": "Ankara"})["jobCount"] == 10


def test_province_name_ignores_case_and_diacritics(server):
    add_jobs(server, [1000] * 10)

    assert get_guide(server, {"province": "istanbul"})["province"] == "İstanbul"


def test_unknown_province_is_refused(customer):
    response = customer.get(GUIDE_PATH, params={"province": "Atlantis"})

    assert response.json()["fieldErrors"] == {"province": "We couldn't find this province."}


def test_position_outside_turkey_has_no_guide(server):
    add_jobs(server, [1000] * 10)

    assert get_guide(server, {"lat": 42.7, "lng": 27.9}) is None


def test_missing_location_is_refused(server):
    assert read_error(create_customer(server).get(GUIDE_PATH)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("price_try", "expected_price_try"),
    [(1249.75, 1200), (1250, 1300), (995, 1000), (2.5, 3), (87, 87), (10_000_000, 10_000_000)],
)
def test_price_rounds_half_up_to_two_significant_digits(price_try, expected_price_try):
    assert round_price(price_try) == expected_price_try
