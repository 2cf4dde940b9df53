from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from datetime import datetime
from typing import Protocol

from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.clock import get_now
from civar.models.auth import SignInRecord


class SignInState(BaseModel):
    """The code, send times and failure count of one e-mail address."""

    code_hash: str | None = None
    # When each unused code was sent. The last entry belongs to `code_hash`.
    sent_times: list[datetime] = []
    failure_count: int = 0
    locked_until: datetime | None = None


class CodeStore(Protocol):
    def edit_state(
        self, session: AsyncSession, address_hash: str
    ) -> AbstractAsyncContextManager[SignInState]:
        """Yield the address's state exclusively, and store it unless the block raises."""


class PostgresCodeStore:
    @asynccontextmanager
    async def edit_state(
        self, session: AsyncSession, address_hash: str
    ) -> AsyncIterator[SignInState]:
        now = get_now()
        # The upsert locks the row whether or not it existed.
        records = await session.scalars(
            insert(SignInRecord)
            .values(address_hash=address_hash, state={}, updated_at=now)
            .on_conflict_do_update(
                index_elements=[SignInRecord.address_hash], set_={"updated_at": now}
            )
            .returning(SignInRecord)
        )
        record = records.one()
        state = SignInState.model_validate(record.state)
        yield state
        record.state = state.model_dump(mode="json")
