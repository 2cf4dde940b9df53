"""Fixed-window rate limits. The counters are in PostgreSQL, so that workers share them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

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


HAS_RESET = RateLimitCounter.resets_at <= bindparam("now")
# Built once, because every message runs it.
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), count=1, resets_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "count": case((HAS_RESET, 1), else_=RateLimitCounter.count + 1),
            "resets_at": case(
                (HAS_RESET, bindparam("window_end")), else_=RateLimitCounter.resets_at
            ),
        },
    )
    .returning(RateLimitCounter.count, RateLimitCounter.resets_at)
    .execution_options(dml_strategy="raw")
)


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: UUID | str) -> None:
    """Count one use of `limit` by `subject`. A rollback returns the use."""
    now = get_now()
    parameters = {
        "counter_key": f"{limit.name}:{subject}",
        "now": now,
        "window_end": now + limit.window,
    }
    count, resets_at = (await session.execute(INCREMENT_COUNTER, parameters)).one()
    if count > limit.max_count:
        raise TooManyRequestsError(
            limit=limit.description.format(count=limit.max_count), retry_at=resets_at
        )
