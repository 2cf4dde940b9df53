"""Random sequences of actions on requests, quotes, jobs and reviews keep the invariants."""

from collections import Counter
from fractions import Fraction
from math import floor
from uuid import UUID

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from civar.hiring.quote_requests.tasks import expire_requests
from civar.models.job import Job
from civar.models.provider import ProviderProfile
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest
from civar.models.review import Review
from civar.reviews.rating import recalculate_rating
from tests.builders.accounts import create_customer
from tests.builders.jobs import (
    create_completed_job,
    post_cancellation,
    post_completion,
    post_review,
)
from tests.builders.providers import create_provider
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import create_quote, post_quote, post_quote_action

# Enough to pass both the expiry of a request and the review deadline.
MAX_ELAPSED_DAY_COUNT = 64
REQUEST_STATES_BY_JOB_STATE = {
    "active": "accepted",
    "completed": "completed",
    "cancelled": "cancelled",
}


def collect_result(response):
    """Return the result for a bundle. A refusal must be a missing row or a conflict."""
    assert response.status_code in (200, 201, 404, 409), response.text
    return response.json() if response.is_success else multiple()


class HiringMachine(RuleBasedStateMachine):
    quote_requests = Bundle("quote_requests")
    quotes = Bundle("quotes")
    jobs = Bundle("jobs")
    reviews = Bundle("reviews")

    def __init__(self, server, advance_clock):
        super().__init__()
        server.reset()
        self.server = server
        self.advance_clock = advance_clock
        self.customer = create_customer(server)
        self.providers = [create_provider(server) for _ in range(3)]
        self.elapsed_day_count = 0

    def load_rows(self, model):
        with self.server.open_session() as session:
            return session.scalars(select(model)).all()

    @initialize(target=quotes)
    def create_competing_quotes(self):
        quote_request = create_quote_request(self.customer)
        quotes = [create_quote(provider, quote_request) for provider in self.providers]
        return multiple(*({**quote, "providerIndex": index} for index, quote in enumerate(quotes)))

    @initialize(target=jobs)
    def create_completed_jobs(self):
        return multiple(*(create_completed_job(self.customer, self.providers[0]) for _ in range(3)))

    @rule(target=quote_requests)
    def create_request(self):
        return create_quote_request(self.customer)

    @rule(quote=quotes)
    def cancel_request(self, quote):
        collect_result(self.customer.post(f"/requests/{quote['requestId']}/cancel"))

    @rule(target=quotes, quote_request=quote_requests, provider_index=st.integers(0, 2))
    def send_quote(self, quote_request, provider_index):
        response = post_quote(self.providers[provider_index], quote_request)
        result = collect_result(response)
        return {**result, "providerIndex": provider_index} if response.is_success else result

    @rule(quote=quotes)
    def withdraw_quote(self, quote):
        collect_result(post_quote_action(self.providers[quote["providerIndex"]], quote, "withdraw"))

    @rule(quote=quotes)
    def decline_quote(self, quote):
        collect_result(post_quote_action(self.customer, quote, "decline"))

    @rule(target=jobs, quote=quotes)
    def accept_quote(self, quote):
        return collect_result(post_quote_action(self.customer, quote, "accept"))

    @rule(
        job=jobs,
        close=st.sampled_from([post_completion, post_cancellation]),
        is_customer=st.booleans(),
    )
    def close_job(self, job, close, is_customer):
        provider = next(each for each in self.providers if each.id == job["provider"]["id"])
        collect_result(close(self.customer if is_customer else provider, job))

    @rule(target=reviews, job=jobs, stars=st.integers(1, 5))
    def review_job(self, job, stars):
        return collect_result(post_review(self.customer, job, stars=stars))

    @rule(review=reviews, is_hidden=st.booleans())
    def set_review_hidden(self, review, is_hidden):
        async def update_review(runtime):
            async with runtime.database.begin() as session:
                row = await session.get(Review, UUID(review["id"]))
                row.hidden = is_hidden
                await recalculate_rating(session, provider_id=row.provider_id)

        self.server.run_task(update_review)

    @precondition(lambda self: self.elapsed_day_count < MAX_ELAPSED_DAY_COUNT)
    @rule()
    def advance_time(self):
        self.elapsed_day_count += 16
        self.advance_clock(days=16)
        self.server.run_task(expire_requests)

    @invariant()
    def check_that_each_accepted_quote_has_the_only_job_of_its_request(self):
        accepted = [quote for quote in self.load_rows(Quote) if quote.state == "accepted"]
        assert max(Counter(quote.request_id for quote in accepted).values(), default=1) == 1
        assert sorted((job.request_id, job.quote_id) for job in self.load_rows(Job)) == sorted(
            (quote.request_id, quote.id) for quote in accepted
        )

    @invariant()
    def check_that_requests_agree_with_their_quotes_and_jobs(self):
        states_by_id = {each.id: each.state for each in self.load_rows(QuoteRequest)}
        for quote in self.load_rows(Quote):
            assert quote.state != "sent" or states_by_id[quote.request_id] == "open"
        for job in self.load_rows(Job):
            assert states_by_id[job.request_id] == REQUEST_STATES_BY_JOB_STATE[job.state]

    @invariant()
    def check_that_each_rating_is_the_mean_of_the_visible_stars(self):
        visible_reviews = [review for review in self.load_rows(Review) if not review.hidden]
        for profile in self.load_rows(ProviderProfile):
            stars = [each.stars for each in visible_reviews if each.provider_id == profile.user_id]
            tenths = floor(Fraction(sum(stars) * 10, len(stars)) + Fraction(1, 2)) if stars else 0
            assert ((profile.rating_avg or 0) * 10, profile.rating_count) == (tenths, len(stars))


def test_random_action_sequences_keep_the_invariants(server, advance_clock):
    run_state_machine_as_test(
        seed(4)(lambda: HiringMachine(server, advance_clock)),
        settings=settings(
            max_examples=15,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
