from itertools import product

import pytest

from tests.builders.jobs import (
    get_job,
    list_job_notifications,
    post_cancellation,
    post_completion,
    post_price_change,
    post_review,
    put_appointment,
    put_paid_price,
)
from tests.builders.quote_requests import get_quote_request
from tests.harness import read_error, read_json, run_simultaneously

ROLES = ["customer", "provider"]
SEND_ACTION = {
    "setAppointment": put_appointment,
    "requestPriceChange": post_price_change,
    "complete": post_completion,
    "cancel": post_cancellation,
    "review": post_review,
    "setPaidPrice": put_paid_price,
}
NEXT_STATES = {
    ("active", "setAppointment", "customer"): "active",
    ("active", "setAppointment", "provider"): "active",
    ("active", "requestPriceChange", "provider"): "active",
    ("active", "complete", "customer"): "completed",
    ("active", "complete", "provider"): "completed",
    ("active", "cancel", "customer"): "cancelled",
    ("active", "cancel", "provider"): "cancelled",
    ("completed", "review", "customer"): "completed",
    ("completed", "setPaidPrice", "customer"): "completed",
}
REFUSED_ROWS = [
    row
    for row in product(["active", "completed", "cancelled"], SEND_ACTION, ROLES)
    if row not in NEXT_STATES and row[1] != "review"
]


@pytest.fixture
def users(customer, provider):
    return {"customer": customer, "provider": provider}


def move_to_state(customer, job, state):
    if state != "active":
        read_json(
            {"completed": post_completion, "cancelled": post_cancellation}[state](customer, job)
        )


@pytest.mark.parametrize(("state", "action", "role"), NEXT_STATES)
def test_an_allowed_action_leads_to_its_next_state(users, job, state, action, role):
    move_to_state(users["customer"], job, state)

    read_json(SEND_ACTION[action](users[role], job))

    assert get_job(users[role], job)["state"] == NEXT_STATES[state, action, role]


@pytest.mark.parametrize(("state", "action", "role"), REFUSED_ROWS)
def test_any_other_action_is_a_conflict(users, job, state, action, role):
    move_to_state(users["customer"], job, state)

    assert read_error(SEND_ACTION[action](users[role], job)) == (409, "invalid_transition")


@pytest.mark.parametrize(
    ("state", "role", "expected_actions"),
    [
        ("active", "customer", ["setAppointment", "complete", "cancel"]),
        ("active", "provider", ["setAppointment", "requestPriceChange", "complete", "cancel"]),
        ("completed", "customer", ["review", "setPaidPrice", "hireAgain"]),
        ("completed", "provider", []),
        ("cancelled", "customer", ["repost"]),
        ("cancelled", "provider", []),
    ],
)
def test_a_job_lists_the_viewers_allowed_actions(users, job, state, role, expected_actions):
    move_to_state(users["customer"], job, state)

    assert get_job(users[role], job)["allowedActions"] == expected_actions


@pytest.mark.parametrize("state", ["completed", "cancelled"])
def test_the_request_follows_its_job(customer, job, state):
    move_to_state(customer, job, state)

    assert get_quote_request(customer, {"id": job["requestId"]})["state"] == state


@pytest.mark.parametrize(("role", "other_role"), [ROLES, ROLES[::-1]])
@pytest.mark.parametrize(
    ("action", "notification_type"),
    [
        ("setAppointment", "appointmentSet"),
        ("complete", "jobCompleted"),
        ("cancel", "jobCancelled"),
    ],
)
def test_a_change_notifies_only_the_other_party(
    users, job, role, other_role, action, notification_type
):
    read_json(SEND_ACTION[action](users[role], job))

    assert list_job_notifications(users[other_role], job)[-1] == notification_type
    assert notification_type not in list_job_notifications(users[role], job)


def test_a_cancellation_shows_who_cancelled_and_why(customer, provider, job):
    read_json(post_cancellation(provider, job, reason=" My van broke down. "))

    cancelled_job = get_job(customer, job)
    assert cancelled_job["cancelledBy"] == "provider"
    assert cancelled_job["cancellationReason"] == "My van broke down."


def test_a_cancellation_with_a_blank_reason_is_refused(customer, job):
    response = post_cancellation(customer, job, reason="  ")

    assert response.json()["fieldErrors"] == {"reason": "This is required."}


def test_simultaneous_complete_and_cancel_give_one_outcome(customer, provider, job):
    responses = run_simultaneously(
        lambda: post_completion(customer, job), lambda: post_cancellation(provider, job)
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert read_error(refused) == (409, "invalid_transition")
    assert get_job(customer, job)["state"] == read_json(accepted)["state"]
    assert (
        get_quote_request(customer, {"id": job["requestId"]})["state"] == accepted.json()["state"]
    )


def test_saving_the_same_appointment_again_notifies_once(customer, provider, job):
    appointment_at = read_json(put_appointment(customer, job))["appointmentAt"]

    read_json(
        customer.put(f"/jobs/{job['id']}/appointment", json={"appointmentAt": appointment_at})
    )

    assert list_job_notifications(provider, job).count("appointmentSet") == 1


@pytest.mark.parametrize(
    ("days_ahead", "expected_message"),
    [(-1, "That time has passed. Choose a later one."), (800, "Choose a date within two years.")],
)
def test_an_appointment_out_of_range_is_refused(customer, job, days_ahead, expected_message):
    response = put_appointment(customer, job, days_ahead=days_ahead)

    assert response.json()["fieldErrors"] == {"appointmentAt": expected_message}


def test_the_provider_cannot_enter_the_amount_paid(provider, job):
    response = post_completion(provider, job, paidPriceTry=1500)

    assert response.json()["fieldErrors"] == {
        "paidPriceTry": "The customer enters the amount paid."
    }
