from sqlalchemy import select

from civar.models.job import Job
from civar.models.user import Block
from tests.builders.providers import create_provider
from tests.builders.quote_requests import get_quote_request
from tests.builders.quotes import (
    accept_quote,
    create_quote,
    list_quotes,
    post_quote_action,
    put_quote,
)
from tests.harness import read_error, read_json, run_simultaneously


def list_stored_jobs(server):
    with server.open_session() as session:
        return session.scalars(select(Job)).all()


def test_accepting_one_of_three_quotes_declines_the_others(server, customer, quote_request):
    quotes = [create_quote(create_provider(server), quote_request) for _ in range(3)]

    job = accept_quote(customer, quotes[1])

    received = list_quotes(customer, quote_request)
    assert (job["state"], received[0]["id"]) == ("active", quotes[1]["id"])
    assert [each["declineReason"] for each in received[1:]] == ["otherQuoteChosen"] * 2
    assert get_quote_request(customer, quote_request)["state"] == "accepted"


def test_job_keeps_a_copy_of_the_terms(server, customer, provider, quote_request):
    terms = {"priceType": "estimate", "includesMaterials": False, "message": "Tomorrow."}

    accept_quote(customer, create_quote(provider, quote_request, priceTry=900, **terms))

    [job] = list_stored_jobs(server)
    assert (job.initial_price_try, job.agreed_price_try, job.duration_text) == (900, 900, "2 hours")
    assert (job.price_type, job.includes_materials, job.quote_message) == tuple(terms.values())


def test_two_quotes_accepted_at_once_give_one_job_and_one_conflict(
    server, customer, quote_request, quote
):
    other_quote = create_quote(create_provider(server), quote_request)

    responses = run_simultaneously(
        lambda: post_quote_action(customer, quote, "accept"),
        lambda: post_quote_action(customer, other_quote, "accept"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_stored_jobs(server)) == 1


def test_one_quote_accepted_twice_at_once_gives_the_same_job(server, customer, quote):
    jobs = run_simultaneously(*[lambda: accept_quote(customer, quote)] * 2)

    [stored_job] = list_stored_jobs(server)
    assert [job["id"] for job in jobs] == [str(stored_job.id)] * 2


def test_simultaneous_accept_and_withdraw_give_one_outcome(customer, provider, quote):
    responses = run_simultaneously(
        lambda: post_quote_action(customer, quote, "accept"),
        lambda: post_quote_action(provider, quote, "withdraw"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_stale_version_is_refused_with_the_new_price(server, customer, provider, quote):
    put_quote(provider, quote, priceTry=1800)

    response = post_quote_action(customer, quote, "accept", version=1)

    assert read_error(response) == (409, "quote_changed")
    assert response.json()["details"] == {"priceTry": 1800, "version": 2}
    assert list_stored_jobs(server) == []


def test_current_version_is_accepted_at_the_new_price(customer, provider, quote):
    put_quote(provider, quote, priceTry=1800)

    job = read_json(post_quote_action(customer, quote, "accept", version=2))

    assert job["agreedPriceTry"] == 1800


def test_quote_of_a_blocked_provider_cannot_be_accepted(server, customer, provider, quote):
    with server.open_session() as session:
        session.add(Block(blocker_id=customer.id, blocked_id=provider.id))

    response = post_quote_action(customer, quote, "accept")

    assert read_error(response) == (403, "counterpart_unavailable")
