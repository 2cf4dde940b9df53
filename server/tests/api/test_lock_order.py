"""A suspension or deletion request locks the user, then their quote requests and jobs."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from civar.access.users import STATUS_CHANGE_LOCK
from civar.models.user import User
from dev.waiting import wait_until
from tests.builders.accounts import create_moderator
from tests.builders.jobs import create_job
from tests.builders.moderation import post_suspension
from tests.builders.providers import create_provider
from tests.builders.quotes import create_quote, post_quote_action
from tests.harness import read_error, run_simultaneously
from tests.processes import count_blocked_statements


@contextmanager
def hold_account_lock(user):
    """A write that waits for this lock while it holds a quote request would deadlock."""
    with user.server.open_session() as session:
        session.get(User, user.id, with_for_update=True)
        yield


def run_status_changes(server, *calls):
    """Start all `calls`, and then grant them `STATUS_CHANGE_LOCK` in the given order."""
    database_url, futures = server.runtime.settings.database_url, []
    with ThreadPoolExecutor() as executor, server.open_session() as session:
        session.execute(STATUS_CHANGE_LOCK)
        for call in calls:
            futures.append(executor.submit(call))
            wait_until(lambda: count_blocked_statements(database_url, "%") == len(futures))
    return [read_error(future.result()) for future in futures]


def test_withdrawal_does_not_wait_for_the_customers_account(customer, provider, quote):
    with hold_account_lock(customer):
        assert post_quote_action(provider, quote, "withdraw").status_code == 200


def test_declining_does_not_wait_for_the_providers_account(customer, provider, quote):
    with hold_account_lock(provider):
        assert post_quote_action(customer, quote, "decline").status_code == 200


def test_acceptance_does_not_wait_for_another_providers_account(
    server, customer, quote_request, quote
):
    other_provider = create_provider(server)
    create_quote(other_provider, quote_request)

    with hold_account_lock(other_provider):
        assert post_quote_action(customer, quote, "accept").status_code == 200


def test_both_parties_of_a_job_can_request_deletion_simultaneously(customer, provider):
    create_job(customer, provider)

    responses = run_simultaneously(
        lambda: customer.post("/me/deletion"), lambda: provider.post("/me/deletion")
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_second_of_two_moderators_who_suspend_each_other_is_refused(server, moderator):
    other_moderator = create_moderator(server)

    results = run_status_changes(
        server,
        lambda: post_suspension(moderator, other_moderator),
        lambda: post_suspension(other_moderator, moderator),
    )

    assert results == [(200, None), (403, "account_suspended")]


def test_moderators_deletion_request_refuses_their_waiting_decision(server, moderator, provider):
    results = run_status_changes(
        server,
        lambda: moderator.post("/me/deletion"),
        lambda: post_suspension(moderator, provider),
    )

    assert results == [(200, None), (403, "deletion_pending")]
