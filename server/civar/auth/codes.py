"""One-time codes that prove control of an e-mail address."""

import hmac
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request

from civar.access.rate_limits import CLIENT_CODE_LIMIT, HOUR, consume_rate_limit
from civar.auth.code_store import CodeStore, SignInState
from civar.auth.errors import (
    AddressLockedError,
    CodeExpiredError,
    CodeIncorrectError,
    CodeResendTooSoonError,
)
from civar.core.clock import ISTANBUL, get_now
from civar.core.errors import AppError, TooManyRequestsError
from civar.core.localization import Locale, LocalizedText
from civar.core.mail import Mail, MailUnavailableError
from civar.core.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5
MAX_UNUSED_CODES_PER_HOUR = 5

HOURLY_LIMIT = LocalizedText(tr="bir adrese saatte {count} kod", en="{count} codes an hour")
MAIL_SUBJECT = LocalizedText(tr="Civar kodun: {code}", en="Your Civar code: {code}")
MAIL_BODY = LocalizedText(
    tr="Civar kodun: {code}\n\nKod 10 dakika geçerli. Kimseyle paylaşma.\n"
    "Bu kodu sen istemediysen bu e-postayı yok sayabilirsin.\n",
    en="Your Civar code is {code}\n\nIt is valid for 10 minutes. Don't share it with anyone.\n"
    "If you didn't request it, you can ignore this e-mail.\n",
)


def check_unlocked(state: SignInState) -> None:
    if state.locked_until and state.locked_until > get_now():
        raise AddressLockedError(locked_until=state.locked_until.astimezone(ISTANBUL))


def record_code(state: SignInState, code_hash: str) -> None:
    now = get_now()
    sent_times = [sent_time for sent_time in state.sent_times if sent_time > now - HOUR]
    if sent_times and now < sent_times[-1] + RESEND_DELAY:
        raise CodeResendTooSoonError(resend_available_at=sent_times[-1] + RESEND_DELAY)
    if len(sent_times) >= MAX_UNUSED_CODES_PER_HOUR:
        raise TooManyRequestsError(
            limit=HOURLY_LIMIT.format(count=MAX_UNUSED_CODES_PER_HOUR),
            retry_at=sent_times[0] + HOUR,
        )
    state.code_hash, state.sent_times = code_hash, [*sent_times, now]


def discard_code(state: SignInState) -> None:
    """Delete the current code, so that it counts toward neither the delay nor the hourly limit."""
    state.code_hash, state.sent_times = None, state.sent_times[:-1]


def record_failure(state: SignInState) -> AppError:
    state.failure_count += 1
    if state.failure_count < MAX_FAILURE_COUNT:
        return CodeIncorrectError(remaining_attempt_count=MAX_FAILURE_COUNT - state.failure_count)
    state.code_hash, state.failure_count = None, 0
    state.locked_until = get_now() + LOCK_DURATION
    return AddressLockedError(locked_until=state.locked_until.astimezone(ISTANBUL))


@dataclass(frozen=True)
class CodeService:
    """Uses its own transactions, because a refused attempt must still be counted."""

    runtime: Runtime
    code_store: CodeStore

    async def send_code(self, *, email: str, locale: Locale, client_address: str) -> datetime:
        """Send a new code to `email`, and return when the next one may be requested."""
        async with self.runtime.database.begin() as session:
            await consume_rate_limit(session, CLIENT_CODE_LIMIT, self.hash_value(client_address))

        code = f"{secrets.randbelow(1_000_000):06d}"
        code_hash = self.hash_value(f"{email}:{code}")
        async with self.edit_state(email) as state:
            check_unlocked(state)
            record_code(state, code_hash)
        resend_available_at = state.sent_times[-1] + RESEND_DELAY

        subject, body = (text.format(code=code) for text in (MAIL_SUBJECT, MAIL_BODY))
        try:
            await self.runtime.mailer.send(
                Mail(email, subject.translate(locale), body.translate(locale))
            )
        except MailUnavailableError:
            async with self.edit_state(email) as state:
                if state.code_hash == code_hash:
                    discard_code(state)
            raise
        return resend_available_at

    async def consume_code(self, *, email: str, code: str) -> None:
        async with self.edit_state(email) as state:
            check_unlocked(state)
            if state.code_hash is None or get_now() >= state.sent_times[-1] + CODE_LIFETIME:
                raise CodeExpiredError
            if hmac.compare_digest(state.code_hash, self.hash_value(f"{email}:{code}")):
                discard_code(state)
                state.failure_count = 0
                return
            error = record_failure(state)
        raise error

    @asynccontextmanager
    async def edit_state(self, email: str) -> AsyncIterator[SignInState]:
        async with (
            self.runtime.database.begin() as session,
            self.code_store.edit_state(session, self.hash_value(email)) as state,
        ):
            yield state

    def hash_value(self, value: str) -> str:
        secret_key = self.runtime.settings.secret_key.get_secret_value()
        return hmac.digest(secret_key.encode(), value.encode(), "sha256").hex()


async def get_code_service(request: Request) -> CodeService:
    code_service: CodeService = request.app.state.code_service
    return code_service


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


CurrentCodeService = Annotated[CodeService, Depends(get_code_service)]
ClientAddress = Annotated[str, Depends(get_client_address)]
