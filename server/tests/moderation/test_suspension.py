import pytest

from tests.builders.accounts import create_moderator
from tests.builders.chat import build_message, list_texts, send_message
from tests.builders.jobs import create_completed_job, create_job, post_review
from tests.builders.leads import list_leads
from tests.builders.locations import KADIKOY
from tests.builders.moderation import (
    SUSPENSION_REASON,
    decide_case,
    list_cases,
    list_decisions,
    open_case,
    post_case_decision,
    post_suspension,
    reverse_decision,
    suspend_user,
)
from tests.builders.notifications import list_notification_types
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import create_quote, list_quotes, post_quote
from tests.builders.search import list_ids, search_providers
from tests.builders.sockets import connect_socket
from tests.harness import read_error, read_json, run_simultaneously

SUSPENDED = (403, "account_suspended")


def get_status(user):
    account = read_json(user.get("/me"))
    return account["status"], account["suspensionReason"]


def count_pins(viewer):
    return len(read_json(viewer.get("/providers/pins", params=KADIKOY))["items"])


def test_a_suspended_user_sees_the_reason(provider, moderator):
    suspend_user(moderator, provider)

    assert get_status(provider) == ("suspended", SUSPENSION_REASON)


def test_a_suspension_is_published_to_the_users_socket(provider, moderator):
    with connect_socket(provider) as socket:
        suspend_user(moderator, provider)

        assert socket.receive_event() == ("account:updated", {"status": "suspended"})


def test_a_user_suspended_while_connected_cannot_send_a_message(customer, moderator, conversation):
    with connect_socket(customer) as socket:
        suspend_user(moderator, customer)

        acknowledgement = socket.call("message:send", build_message(conversation))

    assert acknowledgement["error"]["code"] == "account_suspended"


def test_a_suspended_provider_cannot_quote(customer, provider, moderator):
    quote_request = create_quote_request(customer)
    suspend_user(moderator, provider)

    assert read_error(post_quote(provider, quote_request)) == SUSPENDED


def test_a_suspended_customer_cannot_review(customer, provider, moderator):
    job = create_completed_job(customer, provider)
    suspend_user(moderator, customer)

    assert read_error(post_review(customer, job)) == SUSPENDED


def test_a_suspended_user_can_request_deletion(customer, moderator):
    suspend_user(moderator, customer)

    assert customer.post("/me/deletion").is_success


def test_a_suspended_provider_leaves_the_list_and_the_map(customer, provider, moderator):
    assert count_pins(customer) == 1

    suspend_user(moderator, provider)

    assert (search_providers(customer), count_pins(customer)) == ([], 0)


def test_a_suspension_withdraws_sent_quotes(customer, provider, moderator):
    quote_request = create_quote_request(customer)
    create_quote(provider, quote_request)

    suspend_user(moderator, provider)

    assert [
        quote for quote in list_quotes(customer, quote_request) if quote["state"] == "sent"
    ] == []


def test_a_suspension_notifies_the_customer_of_a_sent_quote(customer, provider, moderator, quote):
    suspend_user(moderator, provider)

    assert list_notification_types(customer)[0] == "quoteWithdrawn"


def test_a_suspension_removes_open_requests_from_leads(customer, provider, moderator):
    create_quote_request(customer)

    suspend_user(moderator, customer)

    assert list_leads(provider) == []


def test_the_other_party_of_an_active_job_is_notified(customer, provider, moderator):
    create_job(customer, provider)

    suspend_user(moderator, provider)

    assert list_notification_types(customer)[0] == "counterpartSuspended"


def test_a_reversal_restores_the_account(provider, moderator):
    reverse_decision(moderator, suspend_user(moderator, provider))

    assert get_status(provider) == ("active", None)


def test_a_reversal_restores_the_listing(customer, provider, moderator):
    reverse_decision(moderator, suspend_user(moderator, provider))

    assert list_ids(search_providers(customer)) == [provider.id]


def test_a_suspension_over_a_message_also_hides_it(customer, provider, moderator, conversation):
    case = open_case(moderator, provider, "message", send_message(customer, conversation)["id"])

    decide_case(moderator, case, "suspend", reason=SUSPENSION_REASON)

    assert list_texts(provider, conversation) == []
    assert [decision["action"] for decision in list_decisions(moderator)] == ["hide", "suspend"]


def test_a_suspension_without_a_report_closes_the_users_case(customer, provider, moderator):
    open_case(moderator, customer, "user", provider.id)

    suspend_user(moderator, provider)

    assert (list_cases(moderator), list_notification_types(customer)) == ([], ["reportActioned"])


def test_one_reversal_lifts_every_suspension_of_the_user(
    customer, provider, moderator, conversation
):
    decision = suspend_user(moderator, provider)
    case = open_case(moderator, customer, "user", provider.id)
    decide_case(moderator, case, "suspend", reason="Another report.")

    reverse_decision(moderator, decision)

    assert [bool(each["reversedAt"]) for each in list_decisions(moderator)] == [True, True]


@pytest.mark.parametrize("body", [{}, {"reason": "  "}])
def test_a_suspension_needs_a_reason(customer, provider, moderator, body):
    case = open_case(moderator, customer, "user", provider.id)

    response = post_case_decision(moderator, case, "suspend", **body)

    assert list(response.json()["fieldErrors"]) == ["reason"]


def test_the_second_of_two_simultaneous_suspensions_gets_409(server, provider, moderator):
    other_moderator = create_moderator(server)

    responses = run_simultaneously(
        lambda: post_suspension(moderator, provider),
        lambda: post_suspension(other_moderator, provider),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
