from uuid import uuid4

import pytest

from civar.models.provider import Favorite
from civar.search.errors import MAX_FAVORITE_COUNT
from tests.builders.accounts import create_customer
from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import create_provider
from tests.builders.search import add_provider, insert_provider, list_all_pages, list_ids
from tests.harness import read_error, read_json


def put_favorite(customer, provider_id):
    return customer.put(f"/me/favorites/{provider_id}")


def list_favorite_ids(customer):
    return read_json(customer.get("/me/favorites/ids"))["items"]


def test_adding_a_favorite_twice_stores_it_once(server, customer):
    provider_id = add_provider(server)

    statuses = [put_favorite(customer, provider_id).status_code for _ in range(2)]

    assert (statuses, list_favorite_ids(customer)) == ([204, 204], [provider_id])


def test_removing_a_favorite_leaves_other_customers_favorites(server, customer):
    provider_id, other_customer = add_provider(server), create_customer(server)
    put_favorite(customer, provider_id)
    put_favorite(other_customer, provider_id)

    customer.delete(f"/me/favorites/{provider_id}")

    assert (list_favorite_ids(customer), list_favorite_ids(other_customer)) == ([], [provider_id])


def test_favorites_page_newest_first(server, customer):
    provider_ids = [add_provider(server) for _ in range(22)]
    for provider_id in provider_ids:
        put_favorite(customer, provider_id)

    assert list_ids(list_all_pages(customer, "/me/favorites")) == provider_ids[::-1]


def test_a_distant_favorite_is_listed_with_its_distance(server, customer):
    put_favorite(customer, add_provider(server, position=move_north(KADIKOY, 120)))

    [favorite] = list_all_pages(customer, "/me/favorites")

    assert favorite["distanceKm"] == pytest.approx(120, abs=0.15)


def test_an_unknown_provider_cannot_be_a_favorite(customer):
    assert read_error(put_favorite(customer, uuid4())) == (404, "not_found")


def test_the_own_account_cannot_be_a_favorite(server):
    user = create_provider(server, roles=["customer", "provider"])

    assert read_error(put_favorite(user, user.id)) == (403, "own_account")


def test_a_favorite_past_the_limit_is_refused(server, customer):
    with server.open_session() as session:
        for _ in range(MAX_FAVORITE_COUNT):
            session.add(Favorite(customer_id=customer.id, provider_id=insert_provider(session)))

    response = put_favorite(customer, add_provider(server))

    assert read_error(response) == (409, "favorite_limit_reached")
