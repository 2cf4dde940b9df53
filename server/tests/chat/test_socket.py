import json

import pytest

from tests.builders.chat import build_message, emit_message
from tests.builders.photos import upload_photo
from tests.builders.sockets import CONNECT_ERROR, DISCONNECT, connect_socket, request_connection
from tests.harness import read_json


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 1}])
def test_connection_without_a_valid_token_is_refused(server, auth):
    with request_connection(server, auth) as socket:
        refusal = json.loads(socket.receive_packet(CONNECT_ERROR))

    assert refusal["data"]["code"] == "unauthenticated"


def test_sign_out_disconnects_the_socket(customer):
    with connect_socket(customer) as socket:
        customer.post("/auth/sign-out")

        assert socket.receive_packet(DISCONNECT) == ""


@pytest.mark.parametrize("arguments", [(), (None,), ("text",), ([],), ({}, {})])
def test_arguments_other_than_one_object_get_an_error(customer, arguments):
    with connect_socket(customer) as socket:
        assert socket.call("message:send", *arguments)["error"]["code"] == "malformed_input"


@pytest.mark.parametrize(
    "fields",
    [
        {"text": None},
        {"text": "   "},
        {"text": "a" * 2001},
        {"text": "a\x00"},
        {"text": "\ud800"},
        {"text": 5},
        {"clientId": ""},
        {"conversationId": "1"},
        {"photoUrl": "https://example.com/photo.jpg"},
        {"senderId": "1"},
    ],
    ids=lambda fields: ascii(fields)[:30],
)
def test_invalid_field_is_named_in_the_error(customer, conversation, fields):
    error = emit_message(customer, {**build_message(conversation), **fields})["error"]

    assert (error["code"], list(error["fieldErrors"])) == ("validation_failed", list(fields))


def test_text_with_a_photo_is_refused(customer, conversation):
    payload = build_message(conversation, photoUrl=upload_photo(customer))

    assert emit_message(customer, payload)["error"]["fieldErrors"] == {
        "text": "Send either a text or a photo."
    }


def test_oversized_event_gets_an_error_and_leaves_the_socket_open(customer, conversation):
    with connect_socket(customer) as socket:
        refusal = socket.call("message:send", build_message(conversation, "a" * 100_000))
        message = socket.call("message:send", build_message(conversation))

    assert (refusal["error"]["code"], message["sequence"]) == ("body_too_large", 1)


def test_unknown_event_gets_an_error(customer):
    with connect_socket(customer) as socket:
        assert socket.call("message:unknown", {})["error"]["code"] == "not_found"


def test_error_follows_a_language_change_on_an_open_socket(customer, conversation):
    with connect_socket(customer) as socket:
        read_json(customer.patch("/me", json={"locale": "tr"}))

        error = socket.call("message:send", None)["error"]

    assert error["message"] == "Gönderdiğin bilgiler okunamadı."


def test_openapi_file_describes_the_event_payloads(server):
    webhooks = server.client.app.openapi()["webhooks"]

    assert "MessageSend" in json.dumps(webhooks["message:send"]["post"]["requestBody"])
    assert "ChatMessage" in json.dumps(webhooks["message:new"]["get"]["responses"])
