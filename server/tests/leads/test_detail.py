import pytest

from tests.builders.leads import get_lead, list_leads
from tests.builders.locations import KADIKOY, move_north
from tests.builders.providers import create_provider
from tests.builders.quote_requests import (
    REQUEST_ADDRESS,
    cancel_quote_request,
    create_quote_request,
)
from tests.builders.quotes import accept_quote, create_quote, post_quote_action
from tests.harness import read_error, read_json


def read_lead_responses(provider, quote_request):
    """Return the text of every response that shows `quote_request` to `provider`."""
    paths = ["/leads?status=new", "/leads?status=quoted", f"/leads/{quote_request['id']}"]
    return str([read_json(provider.get(path)) for path in paths])


@pytest.mark.parametrize("private_text", ["40.987", "29.031", "'lat'", REQUEST_ADDRESS, "Kaya"])
def test_lead_hides_the_position_address_and_full_name(customer, provider, private_text):
    quote_request = create_quote_request(customer, lat=40.98765, lng=29.03123)

    assert private_text not in read_lead_responses(provider, quote_request)


def test_lead_shows_the_district_and_the_abbreviated_name(provider, quote_request):
    lead = get_lead(provider, quote_request)

    assert (lead["district"], lead["customer"]["displayName"]) == ("Kadıköy", "Ayşe K.")


def test_requests_in_one_grid_cell_have_the_same_distance(server, customer):
    provider = create_provider(server, position=move_north(KADIKOY, 4.5))
    for lat in (40.986, 40.994):
        create_quote_request(customer, lat=lat)

    assert len({lead["distanceKm"] for lead in list_leads(provider)}) == 1


def test_provider_never_sees_a_competing_quote(server, customer, provider, quote_request, quote):
    competitor = create_provider(server)
    job = accept_quote(customer, create_quote(competitor, quote_request, priceTry=9_876_543))

    responses = read_lead_responses(provider, quote_request)

    assert [text for text in ("9876543", competitor.id, job["id"]) if text in responses] == []


def test_provider_out_of_range_cannot_open_the_lead(server, quote_request):
    provider = create_provider(server, position=move_north(KADIKOY, 11))

    assert read_error(provider.get(f"/leads/{quote_request['id']}")) == (404, "not_found")


def test_quoted_lead_offers_editing_instead_of_a_second_quote(provider, quote_request, quote):
    lead = get_lead(provider, quote_request)

    assert lead["allowedActions"] == ["ask"]
    assert lead["quote"]["allowedActions"] == ["edit", "withdraw"]


def test_closed_lead_stays_visible_with_the_decline_reason(
    customer, provider, quote_request, quote
):
    cancel_quote_request(customer, quote_request)

    lead = get_lead(provider, quote_request)

    assert (lead["quote"]["declineReason"], lead["allowedActions"]) == ("requestCancelled", [])


def test_accepted_quote_links_to_its_job(customer, provider, quote_request, quote):
    job = accept_quote(customer, quote)

    assert get_lead(provider, quote_request)["jobId"] == job["id"]


def test_last_message_is_from_the_latest_quote_for_that_service(server, customer, quote_request):
    provider = create_provider(server, service_slugs=("leak-repair", "blocked-drain"))
    for slug, message in [("leak-repair", "Old"), ("leak-repair", "New"), ("blocked-drain", "No")]:
        create_quote(provider, create_quote_request(customer, service_slug=slug), message=message)

    assert get_lead(provider, quote_request)["lastQuoteMessage"] == "New"


def test_last_message_never_comes_from_another_provider(server, customer, quote):
    lead = get_lead(create_provider(server), create_quote_request(customer))

    assert lead["lastQuoteMessage"] is None


def test_win_rate_counts_only_accepted_and_declined_quotes(customer, provider, quote):
    for user, action in [(customer, "accept"), (customer, "decline"), (provider, "withdraw")]:
        post_quote_action(user, create_quote(provider, create_quote_request(customer)), action)

    statistics = read_json(provider.get("/me/quote-statistics"))

    assert statistics == {"decidedCount": 2, "acceptedCount": 1, "winRate": 0.5}


def test_win_rate_is_absent_before_any_decision(provider, quote):
    assert read_json(provider.get("/me/quote-statistics"))["winRate"] is None
