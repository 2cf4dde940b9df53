from datetime import datetime, timedelta

from civar.access.rate_limits import QUOTE_REQUEST_LIMIT
from tests.builders.accounts import create_customer, create_user
from tests.builders.photos import upload_photo
from tests.builders.providers import create_provider
from tests.builders.quote_requests import create_quote_request, post_quote_request
from tests.harness import read_error, read_json, run_simultaneously


def count_requests(customer):
    return len(read_json(customer.get("/requests"))["items"])


def test_a_new_request_is_open_for_thirty_days(server):
    quote_request = create_quote_request(create_customer(server))

    created_at = datetime.fromisoformat(quote_request["createdAt"])
    assert quote_request["state"] == "open"
    assert datetime.fromisoformat(quote_request["expiresAt"]) == created_at + timedelta(days=30)


def test_a_request_without_a_district_gets_the_nearest_one(server):
    quote_request = create_quote_request(create_customer(server))

    assert (quote_request["province"], quote_request["district"]) == ("İstanbul", "Kadıköy")


def test_a_request_keeps_the_order_of_its_photos(server):
    customer = create_customer(server)
    photo_urls = [upload_photo(customer) for _ in range(3)]

    assert create_quote_request(customer, photoUrls=photo_urls)["photoUrls"] == photo_urls


def test_a_request_with_another_users_photo_creates_nothing(server):
    customer = create_customer(server)

    response = post_quote_request(customer, photoUrls=[upload_photo(create_customer(server))])

    assert read_error(response) == (422, "photo_unavailable")
    assert count_requests(customer) == 0


def test_a_repeated_client_id_returns_the_first_request(server):
    customer = create_customer(server)
    body = {"clientId": "draft-1", "photoUrls": [upload_photo(customer)]}
    first_request = create_quote_request(customer, **body)

    assert create_quote_request(customer, **body) == first_request
    assert count_requests(customer) == 1


def test_a_retry_returns_the_first_request_after_its_dates_have_passed(server, advance_clock):
    customer = create_customer(server)
    first_request = create_quote_request(customer, clientId="draft-1")
    dates = {name: first_request[name] for name in ("dateFrom", "dateTo")}
    advance_clock(days=5)

    assert create_quote_request(customer, clientId="draft-1", **dates)["id"] == first_request["id"]


def test_simultaneous_posts_with_one_client_id_create_one_request(server):
    customer = create_customer(server)
    body = {"clientId": "draft-1", "photoUrls": [upload_photo(customer)]}

    results = run_simultaneously(*[lambda: create_quote_request(customer, **body)] * 4)

    assert len({quote_request["id"] for quote_request in results}) == 1
    assert count_requests(customer) == 1


def test_two_customers_can_use_the_same_client_id(server):
    first_request = create_quote_request(create_customer(server), clientId="draft-1")
    second_request = create_quote_request(create_customer(server), clientId="draft-1")

    assert first_request["id"] != second_request["id"]


def test_posts_without_a_client_id_create_separate_requests(server):
    customer = create_customer(server)
    create_quote_request(customer, clientId=None)
    create_quote_request(customer, clientId=None)

    assert count_requests(customer) == 2


def exhaust_rate_limit(customer):
    for _ in range(QUOTE_REQUEST_LIMIT.max_count):
        create_quote_request(customer)


def test_a_request_past_the_rate_limit_is_refused_with_the_limit(customer):
    exhaust_rate_limit(customer)

    response = post_quote_request(customer)

    assert read_error(response) == (429, "rate_limit_exceeded")
    assert "30 requests an hour" in response.json()["message"]


def test_the_rate_limit_resets_after_an_hour(customer, advance_clock):
    exhaust_rate_limit(customer)

    advance_clock(hours=1)

    assert post_quote_request(customer).status_code == 201


def test_a_request_started_from_a_profile_names_that_provider(server):
    provider = create_provider(server)

    quote_request = create_quote_request(create_customer(server), providerId=provider.id)

    assert quote_request["invitedProvider"]["displayName"] == "Mehmet Demir"


def test_inviting_oneself_is_refused(server):
    user = create_provider(server, roles=["customer", "provider"])

    assert read_error(post_quote_request(user, providerId=user.id)) == (403, "own_account")


def test_inviting_a_user_without_a_profile_is_refused(server):
    response = post_quote_request(create_customer(server), providerId=create_customer(server).id)

    assert read_error(response) == (404, "not_found")


def test_a_user_without_the_customer_role_cannot_post(server):
    provider = create_user(server, roles=["provider"], display_name="Mehmet Demir")

    assert post_quote_request(provider).status_code == 403


def test_a_photo_cannot_be_attached_to_a_second_request(customer):
    photo_urls = [upload_photo(customer)]
    create_quote_request(customer, photoUrls=photo_urls)

    response = post_quote_request(customer, photoUrls=photo_urls)

    assert read_error(response) == (422, "photo_unavailable")
