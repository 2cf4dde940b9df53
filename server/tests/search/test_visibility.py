"""Who disappears from search, coverage and favorites."""

import pytest

from civar.core.clock import get_now
from civar.models.provider import ProviderProfile
from civar.models.user import Block
from tests.builders.accounts import create_customer
from tests.builders.catalog import get_service_id
from tests.builders.locations import KADIKOY
from tests.builders.providers import create_provider
from tests.builders.search import add_provider, list_all_pages, list_ids, search_providers
from tests.harness import read_json


def block_provider(session, customer_id, provider_id):
    session.add(Block(blocker_id=customer_id, blocked_id=provider_id))


def block_customer(session, customer_id, provider_id):
    session.add(Block(blocker_id=provider_id, blocked_id=customer_id))


def suspend_provider(session, _customer_id, provider_id):
    profile = session.get(ProviderProfile, provider_id)
    profile.user.suspended_at = get_now()
    profile.is_listed = False


def request_provider_deletion(session, _customer_id, provider_id):
    profile = session.get(ProviderProfile, provider_id)
    profile.user.deletion_requested_at = get_now()
    profile.is_listed = False


def list_discovered_ids(customer):
    params = {**KADIKOY, "service": get_service_id("home-cleaning")}
    return {
        "search": list_ids(search_providers(customer)),
        "pins": list_ids(read_json(customer.get("/providers/pins", params=params))["items"]),
        "coverage": list_ids(
            read_json(customer.get("/providers/coverage", params=params))["providers"]
        ),
        "favorites": list_ids(list_all_pages(customer, "/me/favorites")),
        "favorite_ids": read_json(customer.get("/me/favorites/ids"))["items"],
    }


@pytest.mark.parametrize(
    "make_unreachable",
    [block_provider, block_customer, suspend_provider, request_provider_deletion],
)
def test_an_unreachable_provider_disappears_everywhere(server, make_unreachable):
    customer = create_customer(server)
    unreachable_id, other_id = add_provider(server), add_provider(server)
    for provider_id in (unreachable_id, other_id):
        customer.put(f"/me/favorites/{provider_id}")

    with server.open_session() as session:
        make_unreachable(session, customer.id, unreachable_id)

    discovered_ids = list_discovered_ids(customer)
    assert discovered_ids == {source: [other_id] for source in discovered_ids}


def test_another_customers_block_hides_nobody(server):
    provider_id = add_provider(server)
    blocker = create_customer(server)
    with server.open_session() as session:
        block_provider(session, blocker.id, provider_id)

    assert list_ids(search_providers(create_customer(server))) == [provider_id]


def test_a_paused_provider_leaves_search_and_stays_a_favorite(server):
    customer = create_customer(server)
    provider_id = add_provider(server, is_paused=True, available_now=True)
    customer.put(f"/me/favorites/{provider_id}")

    [favorite] = list_all_pages(customer, "/me/favorites")

    assert (favorite["id"], favorite["availableNow"]) == (provider_id, False)
    assert search_providers(customer) == []


def test_a_provider_without_services_is_not_listed(server):
    add_provider(server, services=[])

    assert search_providers(create_customer(server)) == []


def test_an_account_with_both_roles_does_not_find_itself(server):
    user = create_provider(server, roles=["customer", "provider"])

    assert search_providers(user) == []
