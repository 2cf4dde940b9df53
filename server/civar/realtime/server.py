"""The Socket.IO server."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio
import structlog

from civar.access.sessions import decode_token, load_session_user
from civar.core.error_handling import convert_exception
from civar.core.errors import UnauthenticatedError
from civar.core.events import Event, SessionEndedEvent, UserEvent
from civar.core.localization import Locale
from civar.core.middleware import MAX_JSON_BYTES
from civar.core.runtime import Runtime
from civar.core.settings import Settings
from civar.realtime.managers import LocalManager, RedisManager
from civar.realtime.rooms import get_session_room, get_user_room

# A larger packet closes the transport without an acknowledgement. The margin lets the event
# handler refuse a payload above MAX_JSON_BYTES with an error instead.
MAX_PACKET_BYTES = 4 * MAX_JSON_BYTES

logger = structlog.get_logger()


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        client_manager=RedisManager(settings.redis_url) if settings.redis_url else LocalManager(),
        async_mode="asgi",
        # Polling would need sticky sessions.
        transports=["websocket"],
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
        # The default loggers add their own handlers, which print exception messages.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )


@asynccontextmanager
async def run_socket_server(socket_server: socketio.AsyncServer) -> AsyncIterator[None]:
    # The library starts its manager on the first connection, but a process with no sockets must
    # also relay its events.
    socket_server.manager.initialize()
    socket_server.manager_initialized = True
    yield
    await socket_server.shutdown()
    await socket_server.manager.shutdown()


def register_connection_handler(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    async def authenticate_socket(
        socket_id: str, _environ: dict[str, Any], auth: Any = None
    ) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            auth_session_id = decode_token(runtime.settings, str(token))
            # A sign-out during the lookup takes the socket out of this room again.
            session_room = get_session_room(auth_session_id)
            await socket_server.enter_room(socket_id, session_room)
            async with runtime.database.read() as session:
                user = await load_session_user(session, auth_session_id)
            if session_room not in socket_server.rooms(socket_id):
                raise UnauthenticatedError
            await socket_server.save_session(
                socket_id, {"auth_session_id": auth_session_id, "locale": user.locale}
            )
            await socket_server.enter_room(socket_id, get_user_room(user.id))
        except Exception as exception:
            body = convert_exception(exception).build_body(Locale.EN)
            raise socketio.exceptions.ConnectionRefusedError(
                body.code, body.model_dump(mode="json")
            ) from exception

    socket_server.on("connect", authenticate_socket)


class SocketEventPublisher:
    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self.socket_server = socket_server

    async def publish(self, events: list[Event]) -> None:
        try:
            for event in events:
                await self.publish_event(event)
        except Exception:
            logger.exception("event_publishing_failed")

    async def publish_event(self, event: Event) -> None:
        match event:
            case UserEvent(user_ids, name, payload):
                rooms = [get_user_room(user_id) for user_id in user_ids]
                await self.socket_server.emit(name, payload.model_dump(mode="json"), room=rooms)
            case SessionEndedEvent(auth_session_id):
                await self.socket_server.close_room(get_session_room(auth_session_id))
