from tests.builders.accounts import create_customer, create_moderator
from tests.builders.chat import send_message
from tests.builders.jobs import create_review, post_reply
from tests.builders.moderation import (
    create_report,
    decide_case,
    get_case,
    hide_content,
    insert_open_cases,
    list_cases,
    open_case,
    post_report,
)
from tests.builders.providers import create_certification, create_portfolio_item
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import create_quote
from tests.builders.search import list_all_pages
from tests.harness import read_json, run_simultaneously


def test_reports_on_one_target_form_one_case(server, customer, provider, moderator):
    create_report(customer, "user", provider.id, reason="fraud")
    create_report(create_customer(server), "user", provider.id, reason="spam")
    create_report(create_customer(server), "user", provider.id, reason="fraud")

    [case] = list_cases(moderator)

    assert (case["reportCount"], case["reasons"]) == (3, ["fraud", "spam"])


def test_simultaneous_reports_by_two_users_form_one_case(server, customer, provider, moderator):
    other_customer = create_customer(server)

    run_simultaneously(
        lambda: post_report(customer, "user", provider.id),
        lambda: post_report(other_customer, "user", provider.id),
    )

    assert [case["reportCount"] for case in list_cases(moderator)] == [2]


def test_a_refused_duplicate_is_not_counted(customer, provider, moderator):
    create_report(customer, "user", provider.id)
    post_report(customer, "user", provider.id)

    assert list_cases(moderator)[0]["reportCount"] == 1


def test_a_target_can_be_reported_again_after_a_dismissal(customer, provider, moderator):
    decide_case(moderator, open_case(moderator, customer, "user", provider.id), "dismiss")

    assert post_report(customer, "user", provider.id).status_code == 201


def test_the_queue_pages_through_200_cases_oldest_first(server, customer, provider, moderator):
    case_ids = insert_open_cases(server, reporter=customer, subject=provider, count=200)

    assert [case["id"] for case in list_all_pages(moderator, "/moderation/cases")] == case_ids


def test_a_queue_page_takes_two_statements(server, customer, provider, moderator):
    insert_open_cases(server, reporter=customer, subject=provider, count=30)

    with server.record_statements() as statements:
        list_cases(moderator)

    assert len(statements) == 2


def test_the_queue_is_filtered_by_target_type(customer, provider, moderator):
    item = create_portfolio_item(provider)
    create_report(customer, "user", provider.id)
    create_report(customer, "portfolio", item["id"])

    cases = list_cases(moderator, targetType="portfolio")

    assert [case["targetId"] for case in cases] == [item["id"]]


def test_the_open_counts_stop_at_100(server, customer, provider, moderator):
    insert_open_cases(server, reporter=customer, subject=provider, count=101)
    create_certification(provider)

    counts = read_json(moderator.get("/moderation/open-counts"))

    assert counts == {"caseCount": 100, "certificationCount": 1}


def test_a_message_case_shows_five_messages_on_each_side(
    customer, provider, moderator, conversation
):
    messages = [send_message(customer, conversation, str(number)) for number in range(1, 16)]
    case = open_case(moderator, provider, "message", messages[7]["id"])

    texts = [message["text"] for message in get_case(moderator, case)["messages"]]

    assert texts == [str(number) for number in range(3, 14)]


def test_a_reply_case_shows_its_review(customer, provider, moderator):
    review = create_review(customer, provider, stars=2, text="Came late.")
    post_reply(provider, review, text="You are a liar.")

    case = get_case(moderator, open_case(moderator, customer, "reply", review["id"]))

    assert (case["snapshot"]["text"], case["review"]["text"]) == ("You are a liar.", "Came late.")


def test_a_user_case_shows_the_quote_that_the_reporter_received(customer, provider, moderator):
    create_quote(provider, create_quote_request(customer), message="Pay to my IBAN first.")

    case = open_case(moderator, customer, "user", provider.id)

    assert case["snapshot"]["quoteMessage"] == "Pay to my IBAN first."


def test_a_user_case_shows_the_lead_that_the_reporter_saw(customer, provider, moderator):
    create_quote_request(customer, description="Earn money from home, visit my site.")

    case = open_case(moderator, provider, "user", customer.id)

    assert case["snapshot"]["requestDescription"] == "Earn money from home, visit my site."


def test_a_case_shows_the_earlier_sanctions_of_its_subject(customer, provider, moderator):
    decision = hide_content(moderator, "portfolio", create_portfolio_item(provider)["id"])

    case = get_case(moderator, open_case(moderator, customer, "user", provider.id))

    assert (case["sanctionCount"], case["sanctions"]) == (1, [decision])


def test_a_moderator_does_not_see_cases_about_themselves(server, provider, moderator):
    review = create_review(moderator, provider)
    case = open_case(create_moderator(server), provider, "review", review["id"])

    assert list_cases(moderator) == []
    assert moderator.get(f"/moderation/cases/{case['id']}").status_code == 404
