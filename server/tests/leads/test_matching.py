from random import Random

import pytest

from civar.core.geometry import calculate_distance_km
from civar.hiring.leads import service
from civar.models.user import Block
from tests.builders.accounts import create_customer
from tests.builders.leads import list_lead_ids, list_leads, post_lead_action
from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import create_provider
from tests.builders.quote_requests import cancel_quote_request, create_quote_request
from tests.builders.quotes import create_quote
from tests.harness import read_error, read_json


def list_ids_by_status(provider):
    return [list_lead_ids(provider, status=status) for status in ("new", "quoted", "dismissed")]


def test_request_reaches_a_matching_provider_in_range(server, quote_request):
    provider = create_provider(server, position=move_north(KADIKOY, 3.2))

    [lead] = list_leads(provider)

    assert (lead["id"], lead["distanceKm"]) == (quote_request["id"], 3)
    assert lead["allowedActions"] == ["quote", "ask", "dismiss"]


def test_leads_are_the_requests_within_the_radius_newest_first(server, customer, provider):
    random = Random(7)
    expected_ids = []
    for _ in range(20):
        lat = round(KADIKOY["lat"] + random.randint(0, 11) / 100, 2)
        lng = round(KADIKOY["lng"] + random.randint(0, 14) / 100, 2)
        quote_request = create_quote_request(customer, lat=lat, lng=lng)
        if calculate_distance_km(lat, lng, *KADIKOY.values()) <= 10:
            expected_ids.insert(0, quote_request["id"])

    assert 0 < len(expected_ids) < 20
    assert list_lead_ids(provider) == expected_ids


def test_request_for_another_service_is_no_lead(customer, provider):
    create_quote_request(customer, service_slug="blocked-drain")

    assert list_leads(provider) == []


def test_invited_provider_gets_the_lead_at_any_distance(server, customer):
    provider = create_provider(server, position={"lat": 39.92, "lng": 32.85})
    create_quote_request(customer, providerId=provider.id)

    assert [lead["isInvited"] for lead in list_leads(provider)] == [True]


def test_own_request_is_no_lead(server):
    user = create_provider(server, roles=("customer", "provider"))
    create_quote_request(user)

    assert list_leads(user) == []


def test_cancelled_request_is_no_lead(customer, provider, quote_request):
    cancel_quote_request(customer, quote_request)

    assert list_leads(provider) == []


def test_expired_request_is_no_lead(advance_clock, provider, quote_request):
    advance_clock(days=30, seconds=1)

    assert list_leads(provider) == []


@pytest.mark.parametrize("has_quoted", [False, True])
def test_request_of_a_blocking_customer_is_in_no_list(
    server, customer, provider, quote_request, has_quoted
):
    if has_quoted:
        create_quote(provider, quote_request)
    with server.open_session() as session:
        session.add(Block(blocker_id=customer.id, blocked_id=provider.id))

    assert list_ids_by_status(provider) == [[], [], []]


def test_quoting_moves_the_lead_to_quoted(provider, quote_request, quote):
    assert list_ids_by_status(provider) == [[], [quote_request["id"]], []]


def test_dismissing_twice_moves_the_lead_to_dismissed_once(provider, quote_request):
    responses = [post_lead_action(provider, quote_request, "dismiss") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_ids_by_status(provider) == [[], [], [quote_request["id"]]]


def test_restoring_moves_the_lead_back_to_new(provider, quote_request):
    post_lead_action(provider, quote_request, "dismiss")

    post_lead_action(provider, quote_request, "restore")

    assert list_ids_by_status(provider) == [[quote_request["id"]], [], []]


def test_quoting_a_dismissed_lead_moves_it_to_quoted(provider, quote_request):
    post_lead_action(provider, quote_request, "dismiss")

    create_quote(provider, quote_request)

    assert list_ids_by_status(provider) == [[], [quote_request["id"]], []]


def test_dismissal_does_not_affect_another_provider(server, provider, quote_request):
    post_lead_action(provider, quote_request, "dismiss")

    assert list_lead_ids(create_provider(server)) == [quote_request["id"]]


def test_paging_gives_each_lead_once(customer, provider):
    expected_ids = [create_quote_request(customer)["id"] for _ in range(22)][::-1]

    cursor = read_json(provider.get("/leads"))["nextCursor"]

    assert list_lead_ids(provider) + list_lead_ids(provider, cursor=cursor) == expected_ids


def test_counting_stops_at_the_maximum(monkeypatch, customer, provider, quote):
    monkeypatch.setattr(service, "MAX_LEAD_COUNT", 2)
    for _ in range(3):
        create_quote_request(customer)

    assert read_json(provider.get("/leads/counts")) == {"new": 2, "quoted": 1, "maxCount": 2}


def test_customer_has_no_leads(server):
    assert read_error(create_customer(server).get("/leads")) == (403, "role_required")
