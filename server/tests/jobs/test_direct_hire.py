from tests.builders.chat import create_conversation, send_message
from tests.builders.jobs import (
    get_job,
    list_job_notifications,
    post_completion,
    post_direct_hire,
)
from tests.builders.moderation import block_user
from tests.builders.providers import create_provider
from tests.harness import read_error, read_json, run_simultaneously


def complete_direct_job(customer, provider):
    read_json(post_completion(customer, read_json(post_direct_hire(customer, provider))))


def get_hire_status(customer, provider):
    return read_json(customer.get(f"/providers/{provider.id}/direct-hire"))


def test_a_direct_hire_creates_an_active_job_without_a_quote(customer, provider):
    response = post_direct_hire(customer, provider, address="Moda Cad. 5", priceTry=900)

    job = get_job(provider, read_json(response))
    assert (job["state"], job["quoteId"], job["requestId"]) == ("active", None, None)
    assert (job["address"], job["agreedPriceTry"]) == ("Moda Cad. 5", 900)


def test_a_direct_hire_notifies_the_provider(customer, provider):
    job = read_json(post_direct_hire(customer, provider))

    assert list_job_notifications(provider, job) == ["directlyHired"]


def test_a_service_that_the_provider_does_not_offer_is_refused(customer, provider):
    response = post_direct_hire(customer, provider, service_slug="home-cleaning")

    assert list(response.json()["fieldErrors"]) == ["serviceId"]


def test_hiring_oneself_is_refused(server):
    user = create_provider(server, roles=("customer", "provider"))

    assert read_error(post_direct_hire(user, user)) == (403, "own_account")


def test_a_block_stops_a_direct_hire(customer, provider, job):
    block_user(provider, customer)

    assert read_error(post_direct_hire(customer, provider)) == (403, "counterpart_unavailable")


def test_a_double_tap_returns_the_same_job(customer, provider):
    def hire_provider():
        return read_json(post_direct_hire(customer, provider, clientId="tap"))["id"]

    first_id, second_id = run_simultaneously(hire_provider, hire_provider)

    assert first_id == second_id


def test_of_two_simultaneous_hires_the_second_names_the_active_job(customer, provider):
    responses = run_simultaneously(*[lambda: post_direct_hire(customer, provider)] * 2)

    created, refused = sorted(responses, key=lambda response: response.status_code)
    assert read_error(refused) == (409, "direct_job_active")
    assert refused.json()["details"] == {"jobId": read_json(created)["id"]}


def test_a_job_from_a_quote_does_not_stop_a_direct_hire(customer, provider, job):
    assert post_direct_hire(customer, provider).status_code == 201


def test_a_further_hire_without_a_new_provider_message_is_refused(customer, provider):
    conversation = create_conversation(customer, provider)
    send_message(customer, conversation)
    send_message(provider, conversation)
    complete_direct_job(customer, provider)

    send_message(customer, conversation)

    assert read_error(post_direct_hire(customer, provider)) == (409, "provider_message_required")


def test_a_further_hire_after_a_provider_message_is_accepted(customer, provider):
    conversation = create_conversation(customer, provider)
    send_message(customer, conversation)
    complete_direct_job(customer, provider)

    send_message(provider, conversation)

    assert post_direct_hire(customer, provider).status_code == 201


def test_the_status_names_the_active_direct_job(customer, provider):
    job = read_json(post_direct_hire(customer, provider))

    assert get_hire_status(customer, provider)["activeJobId"] == job["id"]


def test_the_status_asks_for_a_message_after_a_direct_job(customer, provider):
    complete_direct_job(customer, provider)

    assert get_hire_status(customer, provider) == {
        "activeJobId": None,
        "needsProviderMessage": True,
    }
