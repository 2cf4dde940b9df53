import pytest

from tests.builders.accounts import create_customer
from tests.builders.jobs import (
    create_price_change,
    get_job,
    list_job_notifications,
    post_cancellation,
    post_completion,
    post_price_change,
    post_price_decision,
)
from tests.builders.moderation import suspend_user
from tests.harness import read_error, read_json, run_simultaneously


@pytest.fixture
def price_change(provider, job):
    return create_price_change(provider, job, price_try=1800)


def read_prices(user, job):
    """Return the agreed price, and the amount and state of each price change."""
    current_job = get_job(user, job)
    history = [(each["priceTry"], each["state"]) for each in current_job["priceChanges"]]
    return current_job["agreedPriceTry"], history


def test_a_pending_change_leaves_the_agreed_price(customer, job, price_change):
    assert read_prices(customer, job) == (1500, [(1800, "pending")])


def test_an_approved_change_becomes_the_agreed_price(customer, job, price_change):
    read_json(post_price_decision(customer, price_change, "approve"))

    assert read_prices(customer, job) == (1800, [(1800, "approved")])


def test_a_declined_change_leaves_the_agreed_price(customer, job, price_change):
    read_json(post_price_decision(customer, price_change, "decline"))

    assert read_prices(customer, job) == (1500, [(1800, "declined")])


def test_a_new_change_replaces_the_pending_one(customer, provider, job, price_change):
    create_price_change(provider, job, price_try=2000)

    assert read_prices(customer, job) == (1500, [(1800, "replaced"), (2000, "pending")])


@pytest.mark.parametrize("close_job", [post_completion, post_cancellation])
def test_closing_the_job_lapses_the_pending_change(provider, job, price_change, close_job):
    read_json(close_job(provider, job))

    assert read_prices(provider, job) == (1500, [(1800, "lapsed")])


def test_approving_a_replaced_change_is_a_conflict(customer, provider, job, price_change):
    create_price_change(provider, job, price_try=2000)

    response = post_price_decision(customer, price_change, "approve")

    assert read_error(response) == (409, "price_change_replaced")


@pytest.mark.parametrize("first_decision", ["approve", "decline"])
def test_a_second_decision_is_a_conflict(customer, price_change, first_decision):
    read_json(post_price_decision(customer, price_change, first_decision))

    response = post_price_decision(customer, price_change, "approve")

    assert read_error(response) == (409, "invalid_transition")


def test_approving_after_completion_is_a_conflict(customer, job, price_change):
    read_json(post_completion(customer, job))

    response = post_price_decision(customer, price_change, "approve")

    assert read_error(response) == (409, "invalid_transition")


def test_the_provider_cannot_approve_their_own_change(provider, price_change):
    response = post_price_decision(provider, price_change, "approve")

    assert read_error(response) == (409, "invalid_transition")


def test_another_customer_cannot_approve_a_change(server, price_change):
    response = post_price_decision(create_customer(server), price_change, "approve")

    assert read_error(response) == (404, "not_found")


def test_approval_and_replacement_at_once_never_agree_to_the_new_amount(
    customer, provider, job, price_change
):
    run_simultaneously(
        lambda: post_price_decision(customer, price_change, "approve"),
        lambda: post_price_change(provider, job, price_try=2000),
    )

    assert read_prices(customer, job) in [
        (1800, [(1800, "approved"), (2000, "pending")]),
        (1500, [(1800, "replaced"), (2000, "pending")]),
    ]


def test_repeating_the_pending_change_creates_nothing(provider, job, price_change):
    assert create_price_change(provider, job, price_try=1800) == price_change


def test_a_change_to_the_agreed_price_is_refused(provider, job):
    response = post_price_change(provider, job, price_try=1500)

    assert list(response.json()["fieldErrors"]) == ["priceTry"]


def test_the_twenty_first_change_is_refused(provider, job):
    for index in range(20):
        create_price_change(provider, job, price_try=1600 + index)

    assert read_error(post_price_change(provider, job)) == (409, "too_many_price_changes")


def test_a_change_notifies_the_customer(customer, job, price_change):
    assert list_job_notifications(customer, job) == ["priceChangeRequested"]


@pytest.mark.parametrize(
    ("decision", "notification_type"),
    [("approve", "priceChangeApproved"), ("decline", "priceChangeDeclined")],
)
def test_a_decision_notifies_the_provider(
    customer, provider, job, price_change, decision, notification_type
):
    read_json(post_price_decision(customer, price_change, decision))

    assert list_job_notifications(provider, job)[-1] == notification_type


def test_a_suspended_providers_change_cannot_be_approved(
    customer, provider, moderator, price_change
):
    suspend_user(moderator, provider)

    response = post_price_decision(customer, price_change, "approve")

    assert read_error(response) == (403, "counterpart_unavailable")


@pytest.mark.usefixtures("price_change")
def test_a_suspended_providers_change_offers_no_decision(customer, provider, moderator, job):
    suspend_user(moderator, provider)

    assert get_job(customer, job)["priceChanges"][0]["allowedActions"] == []
