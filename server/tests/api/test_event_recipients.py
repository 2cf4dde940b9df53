"""Who receives each event that the server emits."""

import pytest

from civar.routes import SERVER_EVENTS
from tests.api.calls import get_call, send_call
from tests.builders.chat import send_message

USER_NAMES = ("no_role", "unrelated", "competitor", "customer", "provider", "moderator")
BOTH_PARTIES = {"customer", "provider"}


def send_named_call(scenario, caller, call_name):
    send_call(scenario, caller, get_call(call_name)).raise_for_status()


def send_chat_message(scenario):
    send_message(scenario.users["customer"], {"id": scenario.values["conversation"]})


def mark_chat_read(scenario):
    send_named_call(scenario, "provider", "POST /conversations/{conversation}/read")


def edit_quote(scenario):
    send_named_call(scenario, "provider", "PUT /quotes/{quote}")


def suspend_provider(scenario):
    send_named_call(scenario, "moderator", "POST /moderation/users/{provider}/suspension")


TRIGGERS_AND_RECIPIENTS = {
    "message:new": (send_chat_message, BOTH_PARTIES),
    "message:read": (mark_chat_read, BOTH_PARTIES),
    "conversation:update": (send_chat_message, BOTH_PARTIES),
    "notification:new": (edit_quote, {"customer"}),
    "account:updated": (suspend_provider, {"provider"}),
}


@pytest.mark.parametrize("event_name", SERVER_EVENTS)
def test_event_reaches_only_the_users_that_it_concerns(scenario, event_name):
    trigger_event, expected_recipients = TRIGGERS_AND_RECIPIENTS[event_name]
    server = scenario.server
    scenario.restore("customer")
    server.publisher.events.clear()

    trigger_event(scenario)

    recipients = {
        name for name in USER_NAMES if server.list_events(scenario.users[name], event_name)
    }
    assert recipients == expected_recipients
