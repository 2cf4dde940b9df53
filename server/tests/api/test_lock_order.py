"""A suspension or deletion request locks the user, then their quote requests and jobs."""

from contextlib import contextmanager

from civar.models.user import User
from tests.builders.jobs import create_job
from tests.builders.providers import create_provider
from tests.builders.quotes import create_quote, post_quote_action
from tests.harness import run_simultaneously


@contextmanager
def hold_account_lock(user):
    """A write that waits for this lock while it holds a quote request would deadlock."""
    with user.server.open_session() as session:
        session.get(User, user.id, with_for_update=True)
        yield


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
