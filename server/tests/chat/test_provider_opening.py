import pytest

from tests.builders.chat import (
    build_message,
    create_conversation,
    emit_message,
    get_conversation,
    send_message,
)
from tests.builders.jobs import create_job, post_direct_hire
from tests.builders.moderation import block_user
from tests.builders.quote_requests import create_quote_request
from tests.harness import read_error, read_json


def post_opening(provider, customer, request_id=None):
    body = {"customerId": customer.id, "requestId": request_id}
    return provider.post("/conversations", json=body)


@pytest.fixture
def lead_conversation(customer, provider):
    """A conversation in which the provider has sent three unanswered messages."""
    request_id = create_quote_request(customer)["id"]
    conversation = read_json(post_opening(provider, customer, request_id))
    for _ in range(3):
        send_message(provider, conversation)
    return conversation


def test_provider_opens_a_conversation_from_a_lead(customer, provider):
    request_id = create_quote_request(customer)["id"]

    conversation = read_json(post_opening(provider, customer, request_id))

    assert (conversation["request"]["id"], conversation["remainingMessageCount"]) == (request_id, 3)


def test_provider_cannot_open_from_a_request_outside_their_services(customer, provider):
    request_id = create_quote_request(customer, service_slug="home-cleaning")["id"]

    assert read_error(post_opening(provider, customer, request_id)) == (404, "not_found")


def test_provider_cannot_use_a_lead_to_reach_another_customer(customer, provider, unrelated_user):
    request_id = create_quote_request(customer)["id"]

    assert read_error(post_opening(provider, unrelated_user, request_id)) == (404, "not_found")


def test_provider_cannot_open_without_a_lead_or_a_job(customer, provider):
    assert read_error(post_opening(provider, customer)) == (404, "not_found")


def test_hired_provider_opens_a_conversation_with_the_active_job(customer, provider):
    job = read_json(post_direct_hire(customer, provider))

    conversation = read_json(post_opening(provider, customer))

    assert conversation["activeJobId"] == job["id"]


def test_hired_provider_sees_the_customers_full_name(customer, provider, conversation):
    read_json(post_direct_hire(customer, provider))

    assert get_conversation(provider, conversation)["counterpart"]["displayName"] == "Ayşe Kaya"


def test_fourth_unanswered_message_is_refused(provider, lead_conversation):
    acknowledgement = emit_message(provider, build_message(lead_conversation))

    assert acknowledgement["error"]["code"] == "awaiting_reply"


def test_no_message_remains_after_three_unanswered_ones(provider, lead_conversation):
    assert get_conversation(provider, lead_conversation)["remainingMessageCount"] == 0


def test_customers_reply_lifts_the_limit(customer, provider, lead_conversation):
    send_message(customer, lead_conversation)

    assert send_message(provider, lead_conversation)["sequence"] == 5


def test_active_job_lifts_the_limit(customer, provider, lead_conversation):
    create_job(customer, provider)

    assert send_message(provider, lead_conversation)["sequence"] == 4


def test_conversation_keeps_the_request_that_it_was_last_opened_from(customer, provider):
    first_id, second_id = (create_quote_request(customer)["id"] for _ in range(2))
    create_conversation(customer, provider, request_id=first_id)
    create_conversation(customer, provider, request_id=second_id)

    assert create_conversation(customer, provider)["request"]["id"] == second_id


def test_another_customers_request_is_not_linked(customer, provider, unrelated_user, conversation):
    request_id = create_quote_request(unrelated_user)["id"]

    assert create_conversation(customer, provider, request_id=request_id)["request"] is None


def test_blocked_customer_cannot_link_a_request(customer, provider, conversation):
    block_user(provider, customer)
    request_id = create_quote_request(customer)["id"]

    assert create_conversation(customer, provider, request_id=request_id)["request"] is None
