"""Fixed-window rate limits. The counters are in PostgreSQL, so that workers share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, case, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningInsert

from civar.core.clock import get_now
from civar.core.errors import TooManyRequestsError
from civar.core.localization import LocalizedText
from civar.models.auth import RateLimitCounter

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    description: LocalizedText


MESSAGE_LIMIT = RateLimit(
    "message",
    120,
    MINUTE,
    LocalizedText(tr="dakikada {count} mesaj", en="{count} messages a minute"),
)
QUOTE_REQUEST_LIMIT = RateLimit(
    "quote_request",
    30,
    HOUR,
    LocalizedText(tr="saatte {count} talep", en="{count} requests an hour"),
)
QUOTE_LIMIT = RateLimit(
    "quote", 200, HOUR, LocalizedText(tr="saatte {count} teklif", en="{count} quotes an hour")
)
PHOTO_LIMIT = RateLimit(
    "photo", 300, HOUR, LocalizedText(tr="saatte {count} fotoğraf", en="{count} photos an hour")
)
REPORT_LIMIT = RateLimit(
    "report", 50, HOUR, LocalizedText(tr="saatte {count} şikâyet", en="{count} reports an hour")
)
EXPORT_LIMIT = RateLimit(
    "export", 10, HOUR, LocalizedText(tr="saatte {count} indirme", en="{count} downloads an hour")
)
CLIENT_CODE_LIMIT = RateLimit(
    "client_code",
    300,
    HOUR,
    LocalizedText(tr="aynı ağdan saatte {count} kod", en="{count} codes an hour from one network"),
)


def build_counter_increment(*conditions: ColumnElement[bool]) -> ReturningInsert[int, datetime]:
    """Build the upsert that counts one use if `conditions` hold.

    `build_counter_parameters` gives its parameters, and `check_use_count` checks its row.
    """
    window_end = bindparam("window_end", type_=RateLimitCounter.resets_at.type)
    has_reset = RateLimitCounter.resets_at <= bindparam("now")
    first_use = select(bindparam("counter_key", type_=Text), literal(1), window_end)
    return (
        insert(RateLimitCounter)
        .from_select(["key", "count", "resets_at"], first_use.where(*conditions))
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "count": case((has_reset, 1), else_=RateLimitCounter.count + 1),
                "resets_at": case((has_reset, window_end), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.count, RateLimitCounter.resets_at)
    )


INCREMENT_COUNTER = build_counter_increment().execution_options(dml_strategy="raw")


def build_counter_parameters(limit: RateLimit, subject: UUID | str) -> dict[str, Any]:
    now = get_now()
    return {"counter_key": f"{limit.name}:{subject}", "now": now, "window_end": now + limit.window}


def check_use_count(limit: RateLimit, use_count: int, resets_at: datetime) -> None:
    if use_count > limit.max_count:
        raise TooManyRequestsError(
            limit=limit.description.format(count=limit.max_count), retry_at=resets_at
        )


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    """Count one use of `limit` by `subject`. A rollback undoes the increment."""
    result = await session.execute(INCREMENT_COUNTER, build_counter_parameters(limit, subject))
    check_use_count(limit, *result.one())
