from tests.builders.accounts import create_customer
from tests.builders.locations import KADIKOY, move_north
from tests.builders.photos import upload_photo
from tests.builders.quote_requests import (
    build_update_body,
    cancel_quote_request,
    create_quote_request,
    get_quote_request,
)
from tests.builders.quotes import create_quote, post_quote, post_quote_action
from tests.harness import read_error, read_json


def put_quote_request(customer, quote_request, **overrides):
    return customer.put(f"/requests/{quote_request['id']}", json=build_update_body(**overrides))


def test_an_edit_replaces_the_content_and_keeps_the_expiry(customer, advance_clock):
    quote_request = create_quote_request(customer, budgetTry=1000)
    advance_clock(hours=1)

    read_json(put_quote_request(customer, quote_request, budgetTry=1500))

    edited_request = get_quote_request(customer, quote_request)
    assert edited_request["budgetTry"] == 1500
    assert edited_request["expiresAt"] == quote_request["expiresAt"]


def test_an_edit_hides_a_removed_photo_from_providers(customer, provider):
    kept_url, removed_url = upload_photo(customer), upload_photo(customer)
    quote_request = create_quote_request(customer, photoUrls=[kept_url, removed_url])

    read_json(put_quote_request(customer, quote_request, photoUrls=[kept_url]))

    assert provider.get(kept_url).status_code == 200
    assert provider.get(removed_url).status_code == 404


def test_a_request_moved_out_of_range_is_no_longer_a_lead(customer, provider):
    quote_request = create_quote_request(customer)

    read_json(put_quote_request(customer, quote_request, **move_north(KADIKOY, 15)))

    assert post_quote(provider, quote_request).status_code == 404


def test_the_first_quote_ends_editing_even_if_it_is_withdrawn(customer, provider):
    quote_request = create_quote_request(customer)
    read_json(post_quote_action(provider, create_quote(provider, quote_request), "withdraw"))

    response = put_quote_request(customer, quote_request)

    assert read_error(response) == (409, "request_already_quoted")
    assert "edit" not in get_quote_request(customer, quote_request)["allowedActions"]


def test_a_cancelled_request_cannot_be_edited(customer):
    quote_request = cancel_quote_request(customer, create_quote_request(customer))

    assert read_error(put_quote_request(customer, quote_request)) == (409, "invalid_transition")


def test_another_customer_cannot_edit_a_request(server, customer):
    response = put_quote_request(create_customer(server), create_quote_request(customer))

    assert read_error(response) == (404, "not_found")
