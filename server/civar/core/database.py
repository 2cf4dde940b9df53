from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, Engine, NullPool, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from civar.core.events import EventPublisher, get_queued_events
from civar.core.settings import DatabaseSettings

APPLICATION_NAME = "civar"
CONNECT_TIMEOUT_SECONDS = 5
# TCP's defaults take hours to detect a host that lost power or its network. Until then, its row
# locks stay held, and requests to it keep their pooled connections.
KEEPALIVE_OPTIONS = {"keepalives_idle": 10, "keepalives_interval": 5, "keepalives_count": 3}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_command_engine(database_url: str) -> Engine:
    """Create a synchronous engine for a command, with no pool and no statement timeout."""
    return create_engine(
        build_driver_url(database_url),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


class Database:
    """The connection pool, and the only place that commits."""

    def __init__(self, settings: DatabaseSettings, event_publisher: EventPublisher) -> None:
        statement_timeout_ms = round(settings.database_statement_timeout_seconds * 1000)
        server_options = {
            "jit": "off",
            "timezone": "UTC",
            "statement_timeout": statement_timeout_ms,
            **{f"tcp_{name}": value for name, value in KEEPALIVE_OPTIONS.items()},
        }
        self.event_publisher = event_publisher
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            # The connection that was used last has the statements prepared.
            pool_use_lifo=True,
            pool_timeout=settings.database_pool_timeout_seconds,
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "application_name": APPLICATION_NAME,
                "options": " ".join(f"-c {name}={value}" for name, value in server_options.items()),
                **KEEPALIVE_OPTIONS,
            },
        )
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Run a transaction, commit it, and then publish the events that it queued."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
        if events := get_queued_events(session):
            await self.event_publisher.publish(events)

    def read(self) -> AsyncSession:
        """Open a session for reads alone, which saves the BEGIN and COMMIT round trips."""
        return AsyncSession(self.autocommit_engine, autoflush=False)
