from uuid import UUID

import pytest

from civar.core.clock import get_now
from civar.models.provider import ProviderProfile
from civar.models.user import User
from tests.builders.accounts import create_customer
from tests.builders.jobs import (
    create_completed_job,
    create_job,
    get_job,
    post_cancellation,
    post_completion,
    post_price_change,
    put_appointment,
)
from tests.builders.moderation import block_user, suspend_user
from tests.builders.providers import save_profile
from tests.builders.quote_requests import REQUEST_ADDRESS
from tests.harness import read_error, read_json

PHONE = "+905321234567"


def list_job_ids(user, **params):
    return [job["id"] for job in read_json(user.get("/jobs", params=params))["items"]]


def test_accepting_a_quote_returns_the_job_with_the_accepted_terms(customer, job):
    assert job == get_job(customer, job)
    assert (job["agreedPriceTry"], job["durationText"]) == (1500, "2 hours")


@pytest.mark.parametrize("send_action", [post_completion, post_cancellation, put_appointment])
def test_another_user_cannot_change_a_job(server, job, send_action):
    assert read_error(send_action(create_customer(server), job)) == (404, "not_found")


def test_another_user_cannot_read_a_job(server, job):
    assert read_error(create_customer(server).get(f"/jobs/{job['id']}")) == (404, "not_found")


def test_the_provider_sees_the_address_while_the_job_is_active(provider, job):
    assert get_job(provider, job)["address"] == REQUEST_ADDRESS


@pytest.mark.parametrize("close_job", [post_completion, post_cancellation])
def test_only_the_customer_sees_the_address_of_a_closed_job(customer, provider, job, close_job):
    read_json(close_job(customer, job))

    assert get_job(provider, job)["address"] is None
    assert get_job(customer, job)["address"] == REQUEST_ADDRESS


def test_the_customer_sees_a_shown_phone(customer, provider, job):
    read_json(save_profile(provider, phone=PHONE, showPhone=True))

    assert get_job(customer, job)["providerPhone"] == PHONE


def test_a_hidden_phone_is_absent(customer, provider, job):
    read_json(save_profile(provider, phone=PHONE, showPhone=False))

    assert "providerPhone" not in get_job(customer, job)


def test_a_block_hides_the_address_and_the_phone(customer, provider, job):
    read_json(save_profile(provider, phone=PHONE, showPhone=True))

    block_user(customer, provider)

    assert get_job(provider, job)["address"] is None
    assert "providerPhone" not in get_job(customer, job)


@pytest.mark.parametrize("send_action", [put_appointment, post_price_change])
def test_a_block_stops_appointments_and_price_changes(customer, provider, job, send_action):
    block_user(customer, provider)

    assert read_error(send_action(provider, job)) == (403, "counterpart_unavailable")


def test_a_job_can_be_closed_after_a_block(customer, provider, job):
    block_user(provider, customer)

    assert read_json(post_completion(customer, job))["state"] == "completed"


def test_a_job_opens_after_its_provider_is_erased(server, customer, provider):
    job = create_completed_job(customer, provider)
    with server.open_session() as session:
        session.delete(session.get(ProviderProfile, UUID(provider.id)))
        user = session.get(User, UUID(provider.id))
        user.deletion_requested_at = user.erased_at = get_now()

    opened_job = get_job(customer, job)

    assert opened_job["provider"]["displayName"] is None
    assert opened_job["allowedActions"] == []


def test_the_list_puts_active_jobs_before_newer_closed_ones(customer, provider, job):
    completed_job = create_completed_job(customer, provider)

    assert list_job_ids(customer) == [job["id"], completed_job["id"]]


def test_the_list_filters_by_state(customer, provider, job):
    completed_job = create_completed_job(customer, provider)

    assert list_job_ids(provider, role="provider", state="active") == [job["id"]]
    assert list_job_ids(provider, role="provider", state="completed") == [completed_job["id"]]


def test_the_list_holds_only_the_jobs_of_the_requested_role(provider, job):
    assert list_job_ids(provider, role="customer") == []


def test_the_second_page_continues_after_the_active_jobs(customer, provider):
    completed_job = create_completed_job(customer, provider)
    for _ in range(20):
        create_job(customer, provider)

    cursor = read_json(customer.get("/jobs"))["nextCursor"]

    assert list_job_ids(customer, cursor=cursor) == [completed_job["id"]]


def test_the_list_takes_one_statement_after_the_session_check(server, customer, provider, job):
    create_completed_job(customer, provider)

    with server.record_statements() as statements:
        list_job_ids(customer)

    assert len(statements) == 2


def test_a_suspended_customer_does_not_see_the_phone(customer, provider, moderator, job):
    read_json(save_profile(provider, phone=PHONE, showPhone=True))

    suspend_user(moderator, customer)

    assert "providerPhone" not in get_job(customer, job)
