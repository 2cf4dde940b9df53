from uuid import uuid4

import pytest

from tests.builders.accounts import create_customer
from tests.builders.chat import send_message
from tests.builders.jobs import create_review, post_reply
from tests.builders.moderation import block_user, create_report, post_report
from tests.builders.providers import create_portfolio_item
from tests.builders.quote_requests import create_quote_request
from tests.harness import read_error, run_simultaneously


def test_a_report_is_returned_as_open(customer, provider):
    report = create_report(customer, "user", provider.id, reason="fraud")

    assert report == {
        "id": report["id"],
        "reporterId": customer.id,
        "targetType": "user",
        "targetId": provider.id,
        "reason": "fraud",
        "state": "open",
    }


def test_a_second_report_by_the_same_user_gets_409(customer, provider):
    create_report(customer, "user", provider.id)

    assert read_error(post_report(customer, "user", provider.id)) == (409, "already_reported")


def test_of_two_simultaneous_reports_by_one_user_one_is_stored(customer, provider):
    responses = run_simultaneously(*[lambda: post_report(customer, "user", provider.id)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("target_type", ["review", "reply", "message", "portfolio", "user"])
def test_an_unknown_target_gets_404(customer, target_type):
    assert post_report(customer, target_type, str(uuid4())).status_code == 404


def test_a_message_cannot_be_reported_by_a_non_member(server, provider, conversation):
    message = send_message(provider, conversation)

    assert post_report(create_customer(server), "message", message["id"]).status_code == 404


def test_an_unrelated_customer_cannot_be_reported(customer, provider):
    assert post_report(provider, "user", customer.id).status_code == 404


def test_the_customer_of_a_lead_can_be_reported(customer, provider):
    create_quote_request(customer)

    assert post_report(provider, "user", customer.id).status_code == 201


def test_a_user_can_report_someone_who_blocked_them(customer, provider, conversation):
    block_user(provider, customer)

    assert post_report(customer, "user", provider.id).status_code == 201


def test_a_missing_reply_cannot_be_reported(customer, provider):
    review = create_review(customer, provider)

    assert post_report(customer, "reply", review["id"]).status_code == 404


def test_a_review_and_its_reply_are_separate_targets(server, customer, provider):
    review = create_review(customer, provider)
    post_reply(provider, review)
    reporter = create_customer(server)
    create_report(reporter, "review", review["id"])

    assert post_report(reporter, "reply", review["id"]).status_code == 201


def test_own_content_cannot_be_reported(provider):
    item = create_portfolio_item(provider)

    assert read_error(post_report(provider, "portfolio", item["id"])) == (403, "own_account")


def test_the_reviewed_provider_can_dispute_the_job(customer, provider):
    review = create_review(customer, provider)

    assert post_report(provider, "review", review["id"], reason="jobNotDone").status_code == 201


def test_another_user_cannot_dispute_the_job(server, customer, provider):
    review = create_review(customer, provider)

    response = post_report(create_customer(server), "review", review["id"], reason="jobNotDone")

    assert list(response.json()["fieldErrors"]) == ["reason"]


def test_the_51st_report_in_an_hour_gets_429(customer, provider, conversation):
    *messages, last_message = [send_message(customer, conversation) for _ in range(51)]
    for message in messages:
        create_report(provider, "message", message["id"])

    assert post_report(provider, "message", last_message["id"]).status_code == 429
