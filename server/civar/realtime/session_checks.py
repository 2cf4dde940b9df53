"""Disconnects the sockets of sessions whose end this process received no event for.

A session expires without a `SessionEndedEvent`, and a Redis outage loses another process's event.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
import structlog
from sqlalchemy import Uuid, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from civar.core.parameters import NOW
from civar.core.runtime import Runtime
from civar.models.auth import AuthSession
from civar.realtime.rooms import get_session_room, list_connected_session_ids

SESSION_ID = func.unnest(bindparam("session_ids", type_=ARRAY(Uuid))).column_valued("session_id")
ENDED_SESSION_IDS = select(SESSION_ID).where(
    ~exists().where(AuthSession.id == SESSION_ID, AuthSession.expires_at > NOW)
)

logger = structlog.get_logger()


async def disconnect_ended_sessions(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    session_ids = list_connected_session_ids(socket_server)
    if not session_ids:
        return
    async with runtime.database.read() as session:
        ended_ids = await session.scalars(ENDED_SESSION_IDS, {"session_ids": session_ids})
    for auth_session_id in ended_ids:
        await socket_server.manager.disconnect_sockets(get_session_room(auth_session_id))


@asynccontextmanager
async def run_session_checks(
    socket_server: socketio.AsyncServer, runtime: Runtime
) -> AsyncIterator[None]:
    """Not a `ScheduledTask`, because every process must check its own sockets."""

    async def repeat_check() -> None:
        while True:
            await asyncio.sleep(runtime.settings.session_check_interval_seconds)
            try:
                await disconnect_ended_sessions(socket_server, runtime)
            except Exception as exception:
                logger.warning("session_check_failed", exc_info=exception)

    task = asyncio.create_task(repeat_check())
    yield
    task.cancel()
    await asyncio.wait([task])
