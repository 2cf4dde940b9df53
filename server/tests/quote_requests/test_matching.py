import pytest

from civar.hiring.quote_requests import matching
from tests.builders.locations import KADIKOY, move_north
from tests.builders.notifications import list_notification_types
from tests.builders.providers import create_provider
from tests.builders.quote_requests import create_quote_request


@pytest.fixture
def ranked_providers(server, monkeypatch):
    """Three providers, nearest first, for two notifications. Only the farthest is available."""
    monkeypatch.setattr(matching, "MAX_NOTIFIED_PROVIDER_COUNT", 2)
    return [
        create_provider(
            server, position=move_north(KADIKOY, distance_km), availableNow=distance_km == 3
        )
        for distance_km in (1, 2, 3)
    ]


def test_the_nearest_providers_are_notified(customer, ranked_providers):
    create_quote_request(customer)

    assert list(map(list_notification_types, ranked_providers)) == [
        ["leadReceived"],
        ["leadReceived"],
        [],
    ]


def test_an_urgent_request_notifies_available_providers_first(customer, ranked_providers):
    create_quote_request(customer, isUrgent=True)

    assert list(map(list_notification_types, ranked_providers)) == [
        ["urgentLeadReceived"],
        [],
        ["urgentLeadReceived"],
    ]


@pytest.mark.parametrize(
    "profile_options",
    [{"service_slugs": ["blocked-drain"]}, {"position": move_north(KADIKOY, 5), "radiusKm": 4}],
)
def test_a_provider_who_does_not_match_is_not_notified(server, customer, profile_options):
    provider = create_provider(server, **profile_options)

    create_quote_request(customer)

    assert list_notification_types(provider) == []


@pytest.mark.parametrize("distance_km", [0, 15])
def test_the_invited_provider_is_notified_once_at_any_distance(server, customer, distance_km):
    provider = create_provider(server, position=move_north(KADIKOY, distance_km))

    create_quote_request(customer, providerId=provider.id)

    assert list_notification_types(provider) == ["leadReceived"]


def test_a_provider_is_not_notified_of_their_own_request(server):
    user = create_provider(server, roles=["customer", "provider"])

    create_quote_request(user)

    assert list_notification_types(user) == []


def test_a_repeated_post_notifies_nobody_again(customer, provider):
    create_quote_request(customer, clientId="draft-1")
    create_quote_request(customer, clientId="draft-1")

    assert list_notification_types(provider) == ["leadReceived"]
