import pytest

from civar.core.clock import get_now
from civar.models.provider import Favorite
from civar.models.user import Block, User
from tests.builders.accounts import create_customer
from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import BASE_ADDRESS, create_provider
from tests.harness import read_json

PHONE = "+905321234567"
HOME = {"lat": 40.98765, "lng": 29.03321}


def get_profile(viewer, provider, **search_center):
    return viewer.get(f"/providers/{provider.id}", params=search_center)


@pytest.mark.parametrize("private_text", ["40.98765", "29.03321", BASE_ADDRESS, "5321234567", "@"])
def test_profile_holds_no_private_detail(server, customer, private_text):
    provider = create_provider(server, position=HOME, phone=PHONE, showPhone=False)

    response = get_profile(customer, provider, **KADIKOY)

    assert response.status_code == 200
    assert private_text not in response.text


def test_hidden_phone_is_absent_from_the_json(server, customer):
    provider = create_provider(server, phone=PHONE, showPhone=False)

    assert "phone" not in read_json(get_profile(customer, provider))


def test_phone_is_shown_when_calls_are_allowed(server, customer):
    provider = create_provider(server, phone=PHONE, showPhone=True)

    assert read_json(get_profile(customer, provider))["phone"] == PHONE


def test_owner_previews_exactly_what_customers_see(server, customer):
    provider = create_provider(server, position=HOME, phone=PHONE)

    assert read_json(get_profile(provider, provider)) == read_json(get_profile(customer, provider))


def test_distance_is_measured_to_the_public_position(server, customer):
    provider = create_provider(server, position=HOME)

    assert read_json(get_profile(customer, provider, lat=40.988, lng=29.034))["distanceKm"] == 0


@pytest.mark.parametrize(("distance_km", "expected_in_range"), [(4.9, True), (5.1, False)])
def test_search_center_is_in_range_up_to_the_radius(
    server, customer, distance_km, expected_in_range
):
    provider = create_provider(server, radiusKm=5)

    profile = read_json(get_profile(customer, provider, **move_north(KADIKOY, distance_km)))

    assert profile["isInRange"] is expected_in_range


def test_favorite_is_marked_only_for_its_customer(server, customer):
    provider = create_provider(server)
    with server.open_session() as session:
        session.add(Favorite(customer_id=customer.id, provider_id=provider.id))

    assert read_json(get_profile(customer, provider))["isFavorite"] is True
    assert read_json(get_profile(create_customer(server), provider))["isFavorite"] is False


def test_paused_profile_stays_visible(server, customer):
    provider = create_provider(server)
    read_json(provider.patch("/me/provider-profile", json={"isPaused": True}))

    assert read_json(get_profile(customer, provider))["isPaused"] is True


@pytest.mark.parametrize("status_column", ["suspended_at", "deletion_requested_at"])
def test_profile_of_an_inactive_account_is_not_found(server, customer, status_column):
    provider = create_provider(server)
    with server.open_session() as session:
        setattr(session.get(User, provider.id), status_column, get_now())

    assert get_profile(customer, provider).status_code == 404


def test_profile_is_not_found_by_a_blocked_customer(server, customer):
    provider = create_provider(server)
    with server.open_session() as session:
        session.add(Block(blocker_id=provider.id, blocked_id=customer.id))

    assert get_profile(customer, provider).status_code == 404


def test_profile_needs_a_session(server):
    assert server.client.get(f"/providers/{create_provider(server).id}").status_code == 401
