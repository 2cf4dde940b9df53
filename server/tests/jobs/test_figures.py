from functools import partial

import pytest

from tests.builders.jobs import (
    create_completed_job,
    create_job,
    create_price_change,
    get_own_profile,
    post_cancellation,
    post_completion,
    post_direct_hire,
    post_price_decision,
    put_paid_price,
)
from tests.harness import read_json, run_simultaneously


def read_rates(provider):
    profile = get_own_profile(provider)
    return profile["priceAdherenceRate"], profile["cancellationRate"]


@pytest.fixture(autouse=True)
def create_four_jobs_within_the_price(customer, provider):
    for paid_price_try in (1500, 1500, 1500, 1200):
        create_completed_job(customer, provider, paid_price_try=paid_price_try)


def test_four_jobs_give_no_rates(provider):
    assert read_rates(provider) == (None, None)


def test_a_fifth_job_above_the_agreed_price_gives_four_fifths(customer, provider):
    create_completed_job(customer, provider, paid_price_try=1501)

    assert read_rates(provider) == (0.8, 0)


def test_an_approved_change_is_part_of_the_agreed_price(customer, provider, job):
    price_change = create_price_change(provider, job, price_try=1800)
    read_json(post_price_decision(customer, price_change, "approve"))

    read_json(post_completion(customer, job, paidPriceTry=1800))

    assert read_rates(provider) == (1, 0)


def test_a_job_without_an_amount_paid_does_not_count_for_adherence(customer, provider):
    create_completed_job(customer, provider)

    assert read_rates(provider) == (None, 0)


def test_an_amount_entered_after_the_providers_completion_counts(customer, provider, job):
    read_json(post_completion(provider, job))

    read_json(put_paid_price(customer, job, 2000))

    assert read_rates(provider) == (0.8, 0)


def test_the_providers_cancellation_counts(provider, job):
    read_json(post_cancellation(provider, job))

    assert read_rates(provider) == (None, 0.2)


def test_the_customers_cancellation_does_not_count(customer, provider, job):
    read_json(post_cancellation(customer, job))

    create_completed_job(customer, provider)

    assert read_rates(provider) == (None, 0)


def test_cancelling_an_unsolicited_direct_job_does_not_count(customer, provider):
    read_json(post_cancellation(provider, read_json(post_direct_hire(customer, provider))))

    assert read_rates(provider) == (None, None)


def test_a_price_that_only_the_customer_named_does_not_count(customer, provider):
    job = read_json(post_direct_hire(customer, provider, priceTry=1))

    read_json(post_completion(customer, job, paidPriceTry=1500))

    assert read_rates(provider) == (None, 0)


def test_simultaneous_completions_are_all_counted(customer, provider):
    jobs = [create_job(customer, provider) for _ in range(4)]

    run_simultaneously(*(partial(post_completion, customer, job) for job in jobs))

    assert get_own_profile(provider)["completedJobCount"] == 8
