from civar.hiring.quote_requests.service import cancel_open_requests
from civar.hiring.quote_requests.tasks import expire_requests
from civar.models.user import User
from tests.builders.accounts import create_customer
from tests.builders.jobs import post_cancellation, post_completion
from tests.builders.notifications import list_notification_types
from tests.builders.providers import create_provider
from tests.builders.quote_requests import (
    cancel_quote_request,
    create_quote_request,
    get_quote_request,
)
from tests.builders.quotes import accept_quote, create_quote, list_quotes, post_quote_action
from tests.harness import read_error, read_json, run_simultaneously


def read_status(customer, quote_request):
    detail = get_quote_request(customer, quote_request)
    return detail["state"], detail["allowedActions"]


def list_quote_outcomes(customer, quote_request):
    return [(each["state"], each["declineReason"]) for each in list_quotes(customer, quote_request)]


def post_cancel(customer, quote_request):
    return customer.post(f"/requests/{quote_request['id']}/cancel")


def test_an_open_request_can_be_edited_accepted_or_cancelled(customer, quote_request):
    assert read_status(customer, quote_request) == ("open", ["edit", "accept", "cancel"])


def test_accepting_a_quote_accepts_the_request_and_links_its_job(customer, quote_request, quote):
    job = accept_quote(customer, quote)

    assert read_status(customer, quote_request) == ("accepted", [])
    assert get_quote_request(customer, quote_request)["jobId"] == job["id"]


def test_accepting_notifies_the_other_quotes_providers(server, customer, quote_request, quote):
    other_provider = create_provider(server)
    create_quote(other_provider, quote_request)

    accept_quote(customer, quote)

    assert list_notification_types(other_provider) == ["otherQuoteChosen"]


def test_completing_the_job_completes_the_request(customer, quote_request, quote):
    read_json(post_completion(customer, accept_quote(customer, quote)))

    assert read_status(customer, quote_request) == ("completed", ["repost"])


def test_cancelling_the_job_cancels_the_request(customer, provider, quote_request, quote):
    read_json(post_cancellation(provider, accept_quote(customer, quote)))

    assert read_status(customer, quote_request) == ("cancelled", ["repost"])


def test_cancelling_an_open_request_allows_reposting(customer, quote_request):
    cancel_quote_request(customer, quote_request)

    assert read_status(customer, quote_request) == ("cancelled", ["repost"])


def test_cancelling_notifies_the_quoting_providers(customer, provider, quote_request, quote):
    cancel_quote_request(customer, quote_request)

    assert list_notification_types(provider)[0] == "requestCancelled"


def test_cancelling_keeps_the_reason_of_a_quote_declined_earlier(customer, quote_request, quote):
    read_json(post_quote_action(customer, quote, "decline"))

    cancel_quote_request(customer, quote_request)

    assert list_quote_outcomes(customer, quote_request) == [("declined", "declined")]


def test_an_accepted_request_cannot_be_cancelled_directly(customer, quote_request, quote):
    accept_quote(customer, quote)

    assert read_error(post_cancel(customer, quote_request)) == (409, "invalid_transition")


def test_another_customer_cannot_cancel_a_request(server, quote_request):
    assert read_error(post_cancel(create_customer(server), quote_request)) == (404, "not_found")


def test_simultaneous_accept_and_cancel_give_one_outcome(customer, quote_request, quote):
    responses = run_simultaneously(
        lambda: post_quote_action(customer, quote, "accept"),
        lambda: post_cancel(customer, quote_request),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_a_request_is_open_until_its_thirtieth_day_ends(customer, quote_request, advance_clock):
    advance_clock(days=29, hours=23)

    assert get_quote_request(customer, quote_request)["state"] == "open"


def test_a_request_reads_as_expired_before_the_task_runs(customer, quote_request, advance_clock):
    advance_clock(days=30)

    assert read_status(customer, quote_request) == ("expired", ["repost"])


def test_an_expired_request_refuses_writes_before_the_task_runs(
    customer, quote_request, advance_clock
):
    advance_clock(days=30)

    assert read_error(post_cancel(customer, quote_request)) == (409, "invalid_transition")


def test_the_expiry_task_notifies_the_customer_and_the_providers_once(
    server, customer, provider, quote, advance_clock
):
    advance_clock(days=30)

    server.run_task(expire_requests)
    server.run_task(expire_requests)

    assert list_notification_types(customer).count("requestExpired") == 1
    assert list_notification_types(provider).count("requestExpired") == 1


def test_the_expiry_task_declines_sent_quotes(
    server, customer, quote_request, quote, advance_clock
):
    advance_clock(days=30)

    server.run_task(expire_requests)

    assert list_quote_outcomes(customer, quote_request) == [("declined", "requestExpired")]


def test_the_expiry_task_leaves_an_accepted_request(
    server, customer, quote_request, quote, advance_clock
):
    accept_quote(customer, quote)
    advance_clock(days=30)

    server.run_task(expire_requests)

    assert get_quote_request(customer, quote_request)["state"] == "accepted"


def test_cancel_open_requests_cancels_only_that_customers_open_ones(
    server, customer, quote_request, quote
):
    accept_quote(customer, quote)
    open_request = create_quote_request(customer)
    other_customer = create_customer(server)
    other_request = create_quote_request(other_customer)

    async def cancel_requests(runtime):
        async with runtime.database.begin() as session:
            await cancel_open_requests(session, customer=await session.get(User, customer.id))

    server.run_task(cancel_requests)

    assert get_quote_request(customer, open_request)["state"] == "cancelled"
    assert get_quote_request(customer, quote_request)["state"] == "accepted"
    assert get_quote_request(other_customer, other_request)["state"] == "open"
