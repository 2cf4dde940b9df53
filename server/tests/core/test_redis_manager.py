import asyncio

import socketio

from civar.realtime.managers import RedisManager
from dev.ports import find_free_port


def test_emit_returns_without_contacting_redis():
    manager = RedisManager(f"redis://127.0.0.1:{find_free_port()}")
    socket_server = socketio.AsyncServer(client_manager=manager)

    asyncio.run(socket_server.emit("message:new", {}, room="user:1"))

    assert [message["event"] for message in manager.drain_pending_messages()] == ["message:new"]
