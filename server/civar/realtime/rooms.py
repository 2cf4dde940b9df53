"""Each socket is in its user's room and its sign-in session's room."""

from uuid import UUID

import socketio

SESSION_ROOM_PREFIX = "session:"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(auth_session_id: UUID) -> str:
    return f"{SESSION_ROOM_PREFIX}{auth_session_id}"


def list_connected_session_ids(socket_server: socketio.AsyncServer) -> list[UUID]:
    """List the sign-in sessions that have a socket on this process."""
    return [
        UUID(room.removeprefix(SESSION_ROOM_PREFIX))
        for room in socket_server.manager.rooms.get("/", {})
        if room and room.startswith(SESSION_ROOM_PREFIX)
    ]
