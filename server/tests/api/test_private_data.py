"""Searches the responses of every read route for values that only some users may see."""

import pytest

from tests.api import scenario as data
from tests.api.calls import CALLS, send_call
from tests.builders.providers import BASE_ADDRESS
from tests.builders.quote_requests import REQUEST_ADDRESS

# The competitor has quoted the customer's request, and only the provider has been hired.
VIEWERS = ("unrelated", "competitor", "customer", "provider", "blocked_provider")
PROVIDER = {"provider", "blocked_provider"}

# Each value, and the viewers who see it.
PRIVATE_VALUES = {
    "provider_latitude": (data.PROVIDER_POSITION["lat"], PROVIDER),
    "provider_longitude": (data.PROVIDER_POSITION["lng"], PROVIDER),
    "provider_address": (BASE_ADDRESS, PROVIDER),
    "hidden_phone": (data.PROVIDER_PHONE, PROVIDER),
    "request_latitude": (data.REQUEST_POSITION["lat"], {"customer"}),
    "request_longitude": (data.REQUEST_POSITION["lng"], {"customer"}),
    "request_address": (REQUEST_ADDRESS, {"customer"}),
    "active_job_address": (data.JOB_ADDRESS, {"customer", "provider"}),
    "customer_last_name": (data.CUSTOMER_LAST_NAME, {"customer", *PROVIDER}),
    "quoted_price": (data.PROVIDER_PRICE_TRY, {"customer", "provider"}),
    # A provider's own portfolio lists the hidden item, marked as hidden.
    "hidden_content": (data.HIDDEN_TEXT, PROVIDER),
}


@pytest.fixture(scope="module")
def responses_by_viewer(scenario):
    def read_all_routes(viewer):
        scenario.restore(viewer)
        responses = [send_call(scenario, viewer, call) for call in CALLS if call.method == "GET"]
        return "".join(response.text for response in responses)

    return {viewer: read_all_routes(viewer) for viewer in VIEWERS}


def find_viewers(responses_by_viewer, value):
    return {viewer for viewer, responses in responses_by_viewer.items() if str(value) in responses}


@pytest.mark.parametrize("name", PRIVATE_VALUES)
def test_private_value_reaches_only_its_viewers(responses_by_viewer, name):
    value, expected_viewers = PRIVATE_VALUES[name]

    assert find_viewers(responses_by_viewer, value) == expected_viewers


@pytest.mark.parametrize(
    ("owner", "expected_viewers"), [("customer", {"customer"}), ("provider", PROVIDER)]
)
def test_email_address_reaches_only_its_owner(
    scenario, responses_by_viewer, owner, expected_viewers
):
    assert find_viewers(responses_by_viewer, scenario.users[owner].email) == expected_viewers


def test_document_url_reaches_only_its_owner(scenario, responses_by_viewer):
    assert find_viewers(responses_by_viewer, scenario.values["document"]) == PROVIDER
