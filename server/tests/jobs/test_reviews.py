from datetime import datetime, timedelta
from functools import partial

import pytest

from tests.builders.accounts import create_customer
from tests.builders.jobs import (
    create_completed_job,
    create_review,
    get_job,
    get_own_profile,
    list_job_notifications,
    list_reviews,
    post_cancellation,
    post_reply,
    post_review,
    put_paid_price,
)
from tests.builders.locations import KADIKOY
from tests.builders.moderation import block_user
from tests.builders.providers import create_provider
from tests.harness import read_error, read_json, run_simultaneously


@pytest.fixture
def completed_job(customer, provider):
    return create_completed_job(customer, provider)


@pytest.fixture
def review(customer, completed_job):
    return read_json(post_review(customer, completed_job, stars=4, text="Tidy work."))


def read_rating(provider):
    profile = get_own_profile(provider)
    return profile["ratingAvg"], profile["ratingCount"], profile["starCounts"]


def test_a_review_updates_the_rating(provider, review):
    assert read_rating(provider) == (4, 1, [0, 0, 0, 1, 0])


def test_ratings_of_4_4_4_5_round_half_up_to_4_3(customer, provider):
    for stars in (4, 4, 4, 5):
        create_review(customer, provider, stars=stars)

    assert read_rating(provider) == (4.3, 4, [0, 0, 0, 3, 1])


def test_a_review_reaches_the_search_filter(customer, provider, review):
    results = read_json(customer.get("/providers", params={**KADIKOY, "minRating": 4}))

    assert [each["id"] for each in results["items"]] == [provider.id]


def test_simultaneous_reviews_give_the_right_average(server, provider):
    calls = []
    for stars in (1, 2, 4, 5, 5):
        customer = create_customer(server)
        job = create_completed_job(customer, provider)
        calls.append(partial(post_review, customer, job, stars=stars))

    run_simultaneously(*calls)

    assert read_rating(provider) == (3.4, 5, [1, 1, 0, 1, 2])


def test_of_two_simultaneous_reviews_of_one_job_the_second_is_refused(customer, completed_job):
    responses = run_simultaneously(*[partial(post_review, customer, completed_job)] * 2)

    assert sorted(map(read_error, responses)) == [(201, None), (409, "review_exists")]


def test_an_active_job_cannot_be_reviewed(customer, job):
    assert read_error(post_review(customer, job)) == (409, "job_not_completed")


def test_a_cancelled_job_cannot_be_reviewed(customer, job):
    read_json(post_cancellation(customer, job))

    assert read_error(post_review(customer, job)) == (409, "job_not_completed")


def test_the_provider_cannot_review_their_own_job(provider, completed_job):
    assert read_error(post_review(provider, completed_job)) == (403, "reviewer_not_customer")


def test_another_customer_cannot_review_the_job(server, completed_job):
    assert read_error(post_review(create_customer(server), completed_job)) == (404, "not_found")


@pytest.mark.parametrize("stars", [0, 6, 4.5, "5"])
def test_stars_other_than_one_to_five_are_refused(customer, completed_job, stars):
    response = post_review(customer, completed_job, stars=stars)

    assert list(response.json()["fieldErrors"]) == ["stars"]


def test_blank_text_is_stored_as_no_text(customer, completed_job):
    assert read_json(post_review(customer, completed_job, text="  "))["text"] is None


def test_the_deadline_is_60_days_after_completion(completed_job):
    deadline, completed_at = (
        datetime.fromisoformat(completed_job[name]) for name in ("reviewDeadline", "completedAt")
    )

    assert deadline - completed_at == timedelta(days=60)


def test_a_review_just_before_the_deadline_is_accepted(advance_clock, customer, completed_job):
    advance_clock(days=60, minutes=-5)

    assert post_review(customer, completed_job).status_code == 201


def test_a_review_after_60_days_is_refused_with_the_reason(advance_clock, customer, completed_job):
    advance_clock(days=60, minutes=1)

    response = post_review(customer, completed_job)

    assert read_error(response) == (409, "review_period_over")
    assert "within 60 days" in response.json()["message"]


def test_the_amount_paid_is_final_after_60_days(advance_clock, customer, completed_job):
    advance_clock(days=60, minutes=1)

    assert read_error(put_paid_price(customer, completed_job)) == (409, "review_period_over")


def test_only_hiring_again_is_offered_after_60_days(advance_clock, customer, completed_job):
    advance_clock(days=60, minutes=1)

    assert get_job(customer, completed_job)["allowedActions"] == ["hireAgain"]


def test_a_block_does_not_stop_a_review(customer, provider, completed_job):
    block_user(provider, customer)

    assert post_review(customer, completed_job).status_code == 201


def test_a_review_notifies_the_provider(provider, completed_job, review):
    assert list_job_notifications(provider, completed_job)[-1] == "reviewReceived"


def test_the_profile_lists_reviews_newest_first(customer, provider, review):
    newer_review = create_review(customer, provider)

    assert list_reviews(customer, provider) == [newer_review, review]


def test_a_listed_review_abbreviates_its_author(server, provider, review):
    [listed_review] = list_reviews(create_customer(server), provider)

    assert listed_review["customer"]["displayName"] == "Ayşe K."


def test_a_reply_is_public(server, provider, review):
    read_json(post_reply(provider, review, text="Thank you!"))

    [listed_review] = list_reviews(create_customer(server), provider)
    assert listed_review["reply"]["text"] == "Thank you!"
    assert listed_review["allowedActions"] == ["report", "reportReply"]


def test_a_reply_notifies_the_customer(customer, provider, completed_job, review):
    read_json(post_reply(provider, review))

    assert list_job_notifications(customer, completed_job) == ["reviewReplied"]


def test_a_second_reply_is_refused(provider, review):
    read_json(post_reply(provider, review))

    assert read_error(post_reply(provider, review)) == (409, "reply_exists")


def test_another_provider_cannot_reply(server, review):
    assert read_error(post_reply(create_provider(server), review)) == (404, "not_found")
