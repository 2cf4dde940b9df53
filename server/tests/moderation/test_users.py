import pytest

from tests.builders.accounts import create_customer
from tests.builders.jobs import create_review, post_reply
from tests.builders.moderation import hide_content, suspend_user
from tests.builders.providers import create_portfolio_item
from tests.builders.search import add_provider, list_ids
from tests.harness import read_json


def search_users(moderator, text):
    return read_json(moderator.get("/moderation/users", params={"text": text}))


def list_content(moderator, user, target_type):
    path = f"/moderation/users/{user.id}/content"
    return read_json(moderator.get(path, params={"targetType": target_type}))["items"]


@pytest.mark.parametrize(
    "text", ["İlkay Işık", "ilkay isik", "IŞIK İLKAY", " lkay ", "ilkay ı", "USTA34@example.com"]
)
def test_a_user_is_found_by_name_or_address_in_any_spelling(server, moderator, text):
    user = create_customer(server, display_name="İlkay Işık", email="usta34@example.com")

    assert list_ids(search_users(moderator, text)["items"]) == [user.id]


def test_an_exact_address_excludes_longer_ones(server, moderator):
    user = create_customer(server, email="ali@example.com")
    create_customer(server, email="mehmetali@example.com")

    assert list_ids(search_users(moderator, "ali@example.com")["items"]) == [user.id]


@pytest.mark.parametrize("text", ["", "al", "%%%", "a b c"])
def test_a_search_without_a_three_letter_word_gets_422(moderator, text):
    response = moderator.get("/moderation/users", params={"text": text})

    assert list(response.json()["fieldErrors"]) == ["text"]


def test_a_search_returns_at_most_20_users(server, moderator):
    for _ in range(21):
        add_provider(server)

    matches = search_users(moderator, "mehmet")

    assert (len(matches["items"]), matches["hasMore"]) == (20, True)


def test_a_suspended_user_names_the_decision_to_reverse(provider, moderator):
    decision = suspend_user(moderator, provider)

    user = read_json(moderator.get(f"/moderation/users/{provider.id}"))

    assert user["suspensionDecisionId"] == decision["id"]


def test_reviews_and_replies_are_listed_under_their_authors(customer, provider, moderator):
    review = create_review(customer, provider)
    post_reply(provider, review)

    assert list_ids(list_content(moderator, customer, "review")) == [review["id"]]
    assert list_ids(list_content(moderator, provider, "reply")) == [review["id"]]
    assert list_content(moderator, provider, "review") == []


def test_hidden_content_is_listed_as_hidden(provider, moderator):
    hide_content(moderator, "portfolio", create_portfolio_item(provider)["id"])

    assert [item["isHidden"] for item in list_content(moderator, provider, "portfolio")] == [True]
