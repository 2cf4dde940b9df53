from uuid import UUID

from civar.search.service import find_covering_provider_ids
from tests.builders.accounts import create_customer
from tests.builders.catalog import get_service_id
from tests.builders.leads import list_leads
from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import create_provider
from tests.builders.quote_requests import create_quote_request
from tests.builders.search import add_provider, insert_provider, list_ids
from tests.harness import read_json

SERVICE_ID = get_service_id("home-cleaning")


def get_coverage(customer, position=KADIKOY):
    params = {**position, "service": SERVICE_ID}
    return read_json(customer.get("/providers/coverage", params=params))


def find_ids(customer, position=KADIKOY, *, limit=50, **options):
    async def run_query():
        async with customer.server.runtime.database.read() as session:
            return await find_covering_provider_ids(
                session,
                service_id=UUID(SERVICE_ID),
                customer_id=UUID(customer.id),
                limit=limit,
                **position,
                **options,
            )

    return [str(provider_id) for provider_id in customer.server.client.portal.call(run_query)]


def test_coverage_counts_only_providers_whose_own_radius_reaches_the_position(server):
    covering_id = add_provider(server, position=move_north(KADIKOY, 80), radius_km=100)
    add_provider(server, position=move_north(KADIKOY, 3), radius_km=2)
    add_provider(server, services=["leak-repair"])

    coverage = get_coverage(create_customer(server))

    assert (coverage["count"], coverage["hasMore"]) == (1, False)
    assert list_ids(coverage["providers"]) == [covering_id]


def test_coverage_stops_counting_at_50(server):
    with server.open_session() as session:
        for _ in range(51):
            insert_provider(session)

    coverage = get_coverage(create_customer(server))

    assert (coverage["count"], coverage["hasMore"], len(coverage["providers"])) == (50, True, 5)


def test_covering_providers_are_the_nearest_up_to_the_limit(server):
    ids = [add_provider(server, position=move_north(KADIKOY, km)) for km in (3, 1, 2)]

    assert find_ids(create_customer(server), limit=2) == [ids[1], ids[2]]


def test_available_only_leaves_out_unavailable_providers(server):
    add_provider(server, available_now=False)
    available_id = add_provider(server, available_now=True)

    assert find_ids(create_customer(server), available_only=True) == [available_id]


def test_the_covering_providers_are_those_who_get_the_lead(server):
    # The request's public position is 0.44 km south of this, which changes who covers it.
    position = {**KADIKOY, "lat": KADIKOY["lat"] + 0.004}
    providers = [
        create_provider(
            server, position=move_north(KADIKOY, km), service_slugs=["home-cleaning"], radiusKm=5
        )
        for km in (-5.2, -4.8, 4.8, 5.2)
    ]
    customer = create_customer(server)
    create_quote_request(customer, service_slug="home-cleaning", **position)

    ids_with_lead = {provider.id for provider in providers if list_leads(provider)}

    assert set(find_ids(customer, position)) == ids_with_lead == {providers[1].id, providers[2].id}
