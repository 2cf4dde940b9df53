import pytest

from tests.builders.accounts import create_customer, create_moderator
from tests.builders.chat import get_unread_count, list_texts, send_message
from tests.builders.jobs import create_review, list_reviews, post_reply
from tests.builders.moderation import (
    create_report,
    decide_case,
    hide_content,
    list_cases,
    list_decisions,
    open_case,
    post_case_decision,
    post_hiding,
    post_reversal,
    reverse_decision,
)
from tests.builders.notifications import list_notification_types
from tests.builders.providers import create_portfolio_item
from tests.builders.search import search_providers
from tests.harness import read_error, read_json, run_simultaneously


@pytest.fixture
def item(provider):
    return create_portfolio_item(provider)


@pytest.fixture
def case(customer, moderator, item):
    return open_case(moderator, customer, "portfolio", item["id"])


def get_rating(viewer, provider):
    """Return the average and the count, which the list and the profile must agree on."""
    [listing] = search_providers(viewer)
    profile = read_json(viewer.get(f"/providers/{provider.id}"))
    [rating] = {(each["ratingAvg"], each["ratingCount"]) for each in (listing, profile)}
    return rating


def test_hiding_a_review_recalculates_the_rating(server, customer, provider, moderator):
    *_, one_star_review = [
        create_review(create_customer(server), provider, stars=stars) for stars in (5, 5, 1)
    ]
    assert get_rating(customer, provider) == (3.7, 3)

    decide_case(moderator, open_case(moderator, provider, "review", one_star_review["id"]), "hide")

    assert get_rating(customer, provider) == (5.0, 2)


def test_hiding_the_only_review_clears_the_rating(customer, provider, moderator):
    hide_content(moderator, "review", create_review(customer, provider)["id"])

    assert get_rating(customer, provider) == (None, 0)


def test_reversing_a_hidden_review_restores_the_rating(customer, provider, moderator):
    review = create_review(customer, provider, stars=4)

    reverse_decision(moderator, hide_content(moderator, "review", review["id"]))

    assert get_rating(customer, provider) == (4.0, 1)


def test_hiding_a_reply_keeps_its_review(customer, provider, moderator):
    review = create_review(customer, provider)
    post_reply(provider, review)

    hide_content(moderator, "reply", review["id"])

    assert [each["reply"] for each in list_reviews(customer, provider)] == [None]


def test_a_hidden_message_is_neither_listed_nor_unread(customer, provider, moderator, conversation):
    message = send_message(customer, conversation)

    decide_case(moderator, open_case(moderator, provider, "message", message["id"]), "hide")

    assert (list_texts(provider, conversation), get_unread_count(provider)) == ([], 0)


def test_the_photos_of_a_hidden_item_get_404(customer, moderator, item, case):
    decide_case(moderator, case, "hide")

    assert customer.get(item["photoUrls"][0]).status_code == 404


def test_reports_alone_hide_nothing(server, customer, item):
    for _ in range(5):
        create_report(create_customer(server), "portfolio", item["id"])

    assert customer.get(item["photoUrls"][0]).status_code == 200


@pytest.mark.parametrize(
    ("action", "expected_type"), [("hide", "reportActioned"), ("dismiss", "reportDismissed")]
)
def test_every_reporter_is_notified_of_the_outcome(
    server, customer, moderator, item, case, action, expected_type
):
    other_reporter = create_customer(server)
    create_report(other_reporter, "portfolio", item["id"])

    decide_case(moderator, case, action)

    assert list_notification_types(customer) == [expected_type]
    assert list_notification_types(other_reporter) == [expected_type]


def test_hiding_without_a_report_closes_the_open_case(moderator, item, case):
    decision = hide_content(moderator, "portfolio", item["id"])

    assert (decision["caseId"], list_cases(moderator)) == (case["id"], [])


def test_hiding_hidden_content_gets_409(moderator, item):
    hide_content(moderator, "portfolio", item["id"])

    assert read_error(post_hiding(moderator, "portfolio", item["id"])) == (409, "already_decided")


def test_an_unreported_message_cannot_be_hidden(customer, moderator, conversation):
    message = send_message(customer, conversation)

    assert post_hiding(moderator, "message", message["id"]).status_code == 422


def test_a_user_cannot_be_hidden(customer, provider, moderator):
    case = open_case(moderator, customer, "user", provider.id)

    assert read_error(post_case_decision(moderator, case, "hide")) == (409, "invalid_transition")


def test_the_second_of_two_simultaneous_decisions_gets_409(server, moderator, case):
    other_moderator = create_moderator(server)

    responses = run_simultaneously(
        lambda: post_case_decision(moderator, case, "hide"),
        lambda: post_case_decision(other_moderator, case, "dismiss"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_decisions(moderator)) == 1


def test_reversing_a_dismissal_reopens_the_case(moderator, case):
    reverse_decision(moderator, decide_case(moderator, case, "dismiss"))

    assert list_cases(moderator) == [case]


def test_a_dismissal_is_not_reversed_while_a_newer_case_is_open(customer, moderator, item, case):
    decision = decide_case(moderator, case, "dismiss")
    create_report(customer, "portfolio", item["id"])

    assert read_error(post_reversal(moderator, decision)) == (409, "case_already_open")


def test_the_second_of_two_simultaneous_reversals_gets_409(moderator, case):
    decision = decide_case(moderator, case, "hide")

    responses = run_simultaneously(*[lambda: post_reversal(moderator, decision)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_the_history_names_who_decided_and_who_reversed(server, moderator, case):
    other_moderator = create_moderator(server)
    reversed_decision = reverse_decision(other_moderator, decide_case(moderator, case, "hide"))

    assert list_decisions(moderator) == [reversed_decision]
    assert reversed_decision["moderator"]["id"] == moderator.id
    assert reversed_decision["reversedBy"]["id"] == other_moderator.id
