from uuid import uuid4

from tests.builders.sockets import connect_socket
from tests.harness import read_json


def create_conversation(customer, provider, *, request_id=None):
    body = {"providerId": provider.id, "requestId": request_id}
    return read_json(customer.post("/conversations", json=body))


def build_message(conversation, text="Merhaba", **fields):
    return {"conversationId": conversation["id"], "clientId": str(uuid4()), "text": text, **fields}


def emit_message(user, payload):
    """Return the acknowledgement of `message:send`, which may be `{"error": ...}`."""
    with connect_socket(user) as socket:
        return socket.call("message:send", payload)


def send_message(user, conversation, text="Merhaba", *, photo_url=None):
    """Return the stored message. A message with `photo_url` has no text."""
    payload = build_message(conversation, None if photo_url else text, photoUrl=photo_url)
    acknowledgement = emit_message(user, payload)
    assert "error" not in acknowledgement, acknowledgement
    return acknowledgement


def get_history(user, conversation, **params):
    return read_json(user.get(f"/conversations/{conversation['id']}/messages", params=params))


def list_texts(user, conversation, **params):
    return [message["text"] for message in get_history(user, conversation, **params)["items"]]


def get_conversation(user, conversation):
    return read_json(user.get(f"/conversations/{conversation['id']}"))


def get_unread_count(user):
    return read_json(user.get("/conversations/unread-count"))["count"]


def mark_read(user, conversation, sequence):
    response = user.post(f"/conversations/{conversation['id']}/read", json={"sequence": sequence})
    assert response.status_code == 204, response.text
