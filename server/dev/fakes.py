"""Adapters for development and tests."""

import asyncio
import re
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from civar.auth.code_store import SignInState
from civar.core.mail import Mail


class MailSink:
    """Records and prints mail instead of sending it."""

    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        self.mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

    def find_last_code(self, recipient: str) -> str | None:
        for mail in reversed(self.mails):
            if mail.recipient == recipient and (match := re.search(r"\b\d{6}$", mail.subject)):
                return match.group()
        return None


class InMemoryCodeStore:
    def __init__(self) -> None:
        self.states: dict[str, SignInState] = defaultdict(SignInState)
        self.lock = asyncio.Lock()

    @asynccontextmanager
    async def edit_state(
        self, session: AsyncSession, address_hash: str
    ) -> AsyncIterator[SignInState]:
        async with self.lock:
            state = self.states[address_hash].model_copy(deep=True)
            yield state
            self.states[address_hash] = state
