"""Input past each limit is refused, and the refusal names the limit."""

import pytest
from PIL import Image
from sqlalchemy import delete, update

from civar.catalog.loader import get_catalog
from civar.models.auth import RateLimitCounter
from tests.api.calls import get_call
from tests.api.inputs import build_input
from tests.builders.chat import build_message, emit_message
from tests.builders.photos import encode_image, post_photo
from tests.builders.providers import save_profile
from tests.builders.quote_requests import post_quote_request
from tests.builders.quotes import post_quote

# The caller, the call, the number of allowed calls and the limit's name.
RATE_LIMITS = [
    ("customer", "SOCKET message:send", 120, "120 messages a minute"),
    ("customer", "POST /requests", 30, "30 requests an hour"),
    ("provider", "POST /requests/{new_request}/quotes", 200, "200 quotes an hour"),
    ("provider", "PUT /quotes/{quote}", 200, "200 quotes an hour"),
    ("customer", "POST /jobs", 30, "30 hires an hour"),
    ("customer", "POST /photos", 300, "300 photos an hour"),
    ("provider", "POST /reports", 50, "50 reports an hour"),
    ("customer", "GET /me/export", 10, "10 downloads an hour"),
    ("customer", "POST /auth/code", 300, "300 codes an hour from one network"),
]


def find_error(scenario, caller, call):
    """Make `call` without undoing it, and return its error body or None."""
    user, options = scenario.users[caller], build_input(call.name, scenario.values)
    if call.method == "SOCKET":
        return emit_message(user, options["json"]).get("error")
    response = user.request(call.method, call.path.format(**scenario.values), **options)
    return response.json() if response.is_error else None


def call_after_uses(scenario, caller, call, use_count):
    """Make `call` as if `caller` had already made it `use_count` times in this window."""
    server = scenario.server
    scenario.restore(caller)
    with server.open_session() as session:
        session.execute(delete(RateLimitCounter))
    assert find_error(scenario, caller, call) is None
    with server.open_session() as session:
        counter = session.scalars(
            update(RateLimitCounter).values(count=use_count).returning(RateLimitCounter)
        ).one()
    scenario.restore(caller)
    with server.open_session() as session:
        session.merge(counter)
    return find_error(scenario, caller, call)


@pytest.mark.parametrize(("caller", "call_name", "max_count"), [row[:3] for row in RATE_LIMITS])
def test_last_call_within_a_rate_limit_succeeds(scenario, caller, call_name, max_count):
    assert call_after_uses(scenario, caller, get_call(call_name), max_count - 1) is None


@pytest.mark.parametrize(("caller", "call_name", "max_count", "limit_name"), RATE_LIMITS)
def test_call_past_a_rate_limit_names_it(scenario, caller, call_name, max_count, limit_name):
    error = call_after_uses(scenario, caller, get_call(call_name), max_count)

    assert (error["code"], error["details"]["limit"]) == ("rate_limit_exceeded", limit_name)


def test_socket_payload_over_64_kb_names_the_limit(customer, conversation):
    error = emit_message(customer, build_message(conversation, "a" * 64 * 1024))["error"]

    assert (error["code"], error["details"]) == ("body_too_large", {"limit": "64 KB"})


@pytest.mark.parametrize("excess_byte_count", [1, 1024 * 1024])
def test_photo_over_5_mb_names_the_limit(customer, excess_byte_count):
    response = post_photo(customer, bytes(5 * 1024 * 1024 + excess_byte_count))

    assert (response.status_code, response.json()["details"]) == (413, {"limit": "5 MB"})


def test_photo_over_50_megapixels_names_the_limit(customer):
    response = post_photo(customer, encode_image(Image.new("1", (10_001, 5_000)), "PNG"))

    assert response.json()["fieldErrors"] == {"file": "The photo can be at most 50 megapixels."}


def test_more_than_30_services_name_the_limit(provider):
    services = [{"serviceId": str(service_id)} for service_id in get_catalog().services][:31]

    response = save_profile(provider, services=services)

    assert response.json()["fieldErrors"] == {"services": "Add at most 30."}


for_each_price_limit = pytest.mark.parametrize(
    ("price_try", "expected_text"),
    [(0, "Must be at least 1."), (10_000_001, "Must be at most 10,000,000.")],
)


@for_each_price_limit
def test_price_out_of_range_names_the_limit(provider, quote_request, price_try, expected_text):
    response = post_quote(provider, quote_request, priceTry=price_try)

    assert response.json()["fieldErrors"] == {"priceTry": expected_text}


@for_each_price_limit
def test_budget_out_of_range_names_the_limit(customer, price_try, expected_text):
    response = post_quote_request(customer, budgetTry=price_try)

    assert response.json()["fieldErrors"] == {"budgetTry": expected_text}
