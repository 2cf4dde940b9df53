from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from civar.auth.code_store import CodeStore
from civar.auth.codes import CodeService
from civar.core.database import Database
from civar.core.error_handling import add_error_handlers
from civar.core.mail import Mailer
from civar.core.middleware import BodyLimitMiddleware, CacheControlMiddleware, RequestLogMiddleware
from civar.core.runtime import Runtime
from civar.core.scheduling import ScheduledTask, create_scheduler
from civar.core.schemas import ErrorBody
from civar.core.settings import Settings
from civar.realtime.client_events import register_client_events
from civar.realtime.openapi import describe_events
from civar.realtime.server import (
    SocketEventPublisher,
    create_socket_server,
    register_connection_handler,
    run_socket_server,
)
from civar.realtime.session_checks import run_session_checks
from civar.routes import CLIENT_EVENTS, ROUTERS, SERVER_EVENTS

API_DESCRIPTION = """\
An error's `message` and `fieldErrors` are in English if `Accept-Language` starts with `en`, and in
Turkish otherwise. Statuses: 401 no valid session; 403 forbidden by role, account status or a block;
404 missing or not visible to the caller; 409 forbidden by the current state; 413 and 429 past a
size or rate limit; 422 invalid input; 503 temporarily unavailable.

`webhooks` lists the Socket.IO events. Connect to `/socket.io` over WebSocket with `auth: {token}`.
"""


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    code_store: CodeStore


def create_app(settings: Settings, adapters: Adapters, tasks: list[ScheduledTask]) -> FastAPI:
    socket_server = create_socket_server(settings)
    database = Database(settings, SocketEventPublisher(socket_server))
    runtime = Runtime(settings, database, adapters.mailer)
    register_connection_handler(socket_server, runtime)
    register_client_events(socket_server, runtime, CLIENT_EVENTS)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(runtime, tasks)
        async with run_socket_server(socket_server), run_session_checks(socket_server, runtime):
            scheduler.start()
            yield
            scheduler.shutdown()
        await database.engine.dispose()

    app = FastAPI(
        title="Civar",
        description=API_DESCRIPTION,
        version=version("civar"),
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        webhooks=describe_events(CLIENT_EVENTS, SERVER_EVENTS),
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "A refusal or failure"}},
    )
    app.state.runtime = runtime
    app.state.code_service = CodeService(runtime, adapters.code_store)

    for router in ROUTERS:
        app.include_router(router)
    app.mount("/socket.io", socketio.ASGIApp(socket_server))

    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
