"""A minimal Socket.IO client over the test client's WebSocket."""

import json
from contextlib import contextmanager

SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"

# Engine.IO's message type, followed by Socket.IO's packet type.
CONNECT = "40"
DISCONNECT = "41"
EVENT = "42"
ACKNOWLEDGEMENT = "43"
CONNECT_ERROR = "44"
ACKNOWLEDGEMENT_ID = "1"


class Socket:
    def __init__(self, websocket):
        self.websocket = websocket

    def receive_packet(self, prefix):
        """Skip to the next packet that starts with `prefix`, and return the rest of it."""
        while not (packet := self.websocket.receive_text()).startswith(prefix):
            assert not packet.startswith((DISCONNECT, CONNECT_ERROR)), packet
        return packet.removeprefix(prefix)

    def call(self, name, *arguments):
        """Emit an event and return its acknowledgement."""
        self.websocket.send_text(EVENT + ACKNOWLEDGEMENT_ID + json.dumps([name, *arguments]))
        return json.loads(self.receive_packet(ACKNOWLEDGEMENT + ACKNOWLEDGEMENT_ID))[0]

    def receive_event(self):
        return tuple(json.loads(self.receive_packet(EVENT)))


@contextmanager
def request_connection(server, auth):
    with server.client.websocket_connect(
        SOCKET_PATH, headers={"Upgrade": "websocket"}
    ) as websocket:
        websocket.receive_text()
        websocket.send_text(CONNECT + json.dumps(auth))
        yield Socket(websocket)


@contextmanager
def connect_socket(user):
    with request_connection(user.server, {"token": user.token}) as socket:
        socket.receive_packet(CONNECT)
        yield socket
