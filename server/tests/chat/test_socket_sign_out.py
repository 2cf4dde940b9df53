import json
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from civar.access.sessions import load_session_user
from civar.core.clock import get_now
from civar.core.events import SessionEndedEvent
from civar.models.auth import AuthSession
from dev.app import create_dev_app
from tests.builders.chat import build_message
from tests.builders.sockets import CONNECT_ERROR, DISCONNECT, connect_socket, request_connection


@pytest.fixture
def other_server(server, settings):
    """An app on the same database, which receives none of `server`'s events."""
    overrides = {"session_check_interval_seconds": 0.05}
    app = create_dev_app(settings.model_copy(update=overrides), [], has_demo_data=False)
    with TestClient(app) as client:
        yield replace(server, client=client)


def test_sign_out_during_the_handshake_refuses_the_socket(server, customer, monkeypatch):
    async def load_user_then_sign_out(session, auth_session_id):
        user = await load_session_user(session, auth_session_id)
        await server.publisher.publish([SessionEndedEvent(auth_session_id)])
        return user

    monkeypatch.setattr("civar.realtime.server.load_session_user", load_user_then_sign_out)

    with request_connection(server, {"token": customer.token}) as socket:
        packet = socket.websocket.receive_text()

    assert json.loads(packet.removeprefix(CONNECT_ERROR))["data"]["code"] == "unauthenticated"


def test_sign_out_whose_event_is_lost_disconnects_the_socket(customer, other_server):
    with connect_socket(replace(customer, server=other_server)) as socket:
        customer.post("/auth/sign-out")

        assert socket.receive_packet(DISCONNECT) == ""


def test_session_expiry_disconnects_the_socket(server, customer, other_server):
    with connect_socket(replace(customer, server=other_server)) as socket:
        with server.open_session() as session:
            session.execute(update(AuthSession).values(expires_at=get_now()))

        assert socket.receive_packet(DISCONNECT) == ""


def test_session_check_keeps_the_socket_of_a_valid_session(
    customer, provider, conversation, other_server
):
    with (
        connect_socket(replace(customer, server=other_server)) as valid_socket,
        connect_socket(replace(provider, server=other_server)) as ended_socket,
    ):
        provider.post("/auth/sign-out")
        ended_socket.receive_packet(DISCONNECT)

        assert valid_socket.call("message:send", build_message(conversation))["sequence"] == 1
