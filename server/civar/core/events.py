"""Live events. Services queue them on the session; they are published after the commit."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.schemas import Schema


@dataclass(frozen=True)
class UserEvent:
    user_ids: list[UUID]
    name: str
    payload: Schema


@dataclass(frozen=True)
class SessionEndedEvent:
    """Closes the sockets of one sign-in session."""

    auth_session_id: UUID


Event = UserEvent | SessionEndedEvent


class EventPublisher(Protocol):
    async def publish(self, events: list[Event]) -> None:
        """Deliver `events` in order if possible. Never raises: the write is already stored."""


def get_queued_events(session: AsyncSession) -> list[Event]:
    events: list[Event] = session.info.setdefault("events", [])
    return events


def queue_event(session: AsyncSession, event: Event) -> None:
    get_queued_events(session).append(event)
