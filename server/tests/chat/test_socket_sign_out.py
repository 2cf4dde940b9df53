import json

from civar.access.sessions import load_session_user
from civar.core.events import SessionEndedEvent
from tests.builders.sockets import CONNECT_ERROR, request_connection


def test_sign_out_during_the_handshake_refuses_the_socket(server, customer, monkeypatch):
    async def load_user_then_sign_out(session, auth_session_id):
        user = await load_session_user(session, auth_session_id)
        await server.publisher.publish([SessionEndedEvent(auth_session_id)])
        return user

    monkeypatch.setattr("civar.realtime.server.load_session_user", load_user_then_sign_out)

    with request_connection(server, {"token": customer.token}) as socket:
        packet = socket.websocket.receive_text()

    assert json.loads(packet.removeprefix(CONNECT_ERROR))["data"]["code"] == "unauthenticated"
