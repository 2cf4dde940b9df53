from datetime import datetime, timedelta

from civar.core.clock import get_now
from civar.models.user import User
from tests.builders.jobs import create_job, get_job
from tests.builders.leads import list_lead_ids
from tests.builders.notifications import list_notifications
from tests.builders.quote_requests import create_quote_request, get_quote_request
from tests.builders.quotes import create_quote, list_quotes
from tests.builders.search import list_ids, search_providers
from tests.harness import read_error, read_json, run_simultaneously


def request_deletion(user):
    return read_json(user.post("/me/deletion"))


def test_request_sets_the_status_and_an_erasure_date_in_30_days(customer):
    account = request_deletion(customer)

    delay = datetime.fromisoformat(account["erasureAt"]) - get_now()
    assert (account["status"], round(delay / timedelta(days=1))) == ("deletionRequested", 30)


def test_repeated_request_keeps_the_first_erasure_date(customer, advance_clock):
    erasure_at = request_deletion(customer)["erasureAt"]
    advance_clock(days=3)

    assert request_deletion(customer)["erasureAt"] == erasure_at


def test_simultaneous_requests_both_succeed(customer):
    responses = run_simultaneously(*[lambda: customer.post("/me/deletion")] * 2)

    assert [response.status_code for response in responses] == [200, 200]


def test_provider_leaves_search_at_once(customer, provider):
    request_deletion(provider)

    assert search_providers(customer) == []


def test_profile_gives_404_at_once(customer, provider):
    request_deletion(provider)

    assert read_error(customer.get(f"/providers/{provider.id}")) == (404, "not_found")


def test_sent_quotes_are_withdrawn(customer, provider):
    quote_request = create_quote_request(customer)
    create_quote(provider, quote_request)

    request_deletion(provider)

    assert list_quotes(customer, quote_request) == []


def test_open_requests_are_cancelled(customer, quote_request):
    request_deletion(customer)

    assert get_quote_request(customer, quote_request)["state"] == "cancelled"


def test_open_requests_leave_leads(customer, provider, quote_request):
    request_deletion(customer)

    assert list_lead_ids(provider) == []


def test_active_job_is_cancelled(customer, provider):
    job = create_job(customer, provider)

    request_deletion(customer)

    assert get_job(provider, job)["state"] == "cancelled"


def test_other_party_of_a_job_is_notified(customer, provider):
    create_job(customer, provider)

    request_deletion(customer)

    assert list_notifications(provider)[0]["title"]["en"] == "Deleted user cancelled the job"


def test_writes_are_refused_while_deletion_is_pending(customer):
    request_deletion(customer)

    assert read_error(customer.patch("/me", json={"locale": "en"})) == (403, "deletion_pending")


def test_cancelling_lists_the_provider_again(customer, provider):
    request_deletion(provider)

    read_json(provider.delete("/me/deletion"))

    assert list_ids(search_providers(customer)) == [provider.id]


def test_cancelling_does_not_lift_a_suspension(server, customer):
    with server.open_session() as session:
        session.get(User, customer.id).suspended_at = get_now()
    request_deletion(customer)

    assert read_json(customer.delete("/me/deletion"))["status"] == "suspended"


def test_cancelling_after_the_erasure_date_is_refused(customer, advance_clock):
    request_deletion(customer)
    advance_clock(days=30)

    assert read_error(customer.delete("/me/deletion")) == (409, "erasure_due")
