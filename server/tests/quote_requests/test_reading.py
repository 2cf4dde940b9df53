from civar.core.pagination import PAGE_SIZE
from tests.builders.accounts import create_customer
from tests.builders.providers import create_provider
from tests.builders.quote_requests import cancel_quote_request, create_quote_request
from tests.builders.quotes import create_quote, post_quote_action
from tests.harness import read_error, read_json


def list_requests(customer, **params):
    return read_json(customer.get("/requests", params=params))


def list_ids(customer, **params):
    return [item["id"] for item in list_requests(customer, **params)["items"]]


def test_another_customer_cannot_read_a_request(server, quote_request):
    response = create_customer(server).get(f"/requests/{quote_request['id']}")

    assert read_error(response) == (404, "not_found")


def test_the_list_omits_another_customers_request(server, quote_request):
    assert list_ids(create_customer(server)) == []


def test_pages_list_every_request_once_newest_first(customer):
    created_ids = [create_quote_request(customer)["id"] for _ in range(PAGE_SIZE + 2)]

    cursor = list_requests(customer)["nextCursor"]

    assert list_ids(customer) + list_ids(customer, cursor=cursor) == created_ids[::-1]


def test_the_state_filter_applies_expiry(customer, advance_clock):
    expired_id = create_quote_request(customer)["id"]
    advance_clock(days=30)
    cancelled_id = cancel_quote_request(customer, create_quote_request(customer))["id"]
    open_id = create_quote_request(customer)["id"]

    assert list_ids(customer, state="open") == [open_id]
    assert list_ids(customer, state=["cancelled", "expired"]) == [cancelled_id, expired_id]


def test_a_list_item_summarizes_the_quotes_that_can_still_be_accepted(server, customer):
    quote_request = create_quote_request(customer)
    declined_quote, viewed_quote, _ = (
        create_quote(create_provider(server), quote_request, priceTry=price_try)
        for price_try in (900, 1200, 1500)
    )
    read_json(post_quote_action(customer, declined_quote, "decline"))
    customer.post(
        f"/requests/{quote_request['id']}/quotes/viewed", json={"quoteIds": [viewed_quote["id"]]}
    )

    [item] = list_requests(customer)["items"]

    assert (item["quoteCount"], item["unviewedQuoteCount"], item["lowestPriceTry"]) == (3, 1, 1200)


def test_the_list_takes_one_statement_after_authentication(server, customer):
    for _ in range(3):
        create_quote_request(customer)

    with server.record_statements() as statements:
        list_requests(customer)

    assert len(statements) == 2
