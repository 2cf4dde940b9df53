from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.clock import get_now
from civar.core.lifecycle import Actor
from civar.core.runtime import Runtime
from civar.core.scheduling import ScheduledTask
from civar.hiring.quote_requests.follow_ups import needs_confirmation, needs_suggestions
from civar.hiring.quote_requests.lifecycle import QuoteRequestAction, apply_transition
from civar.hiring.quote_requests.notifications import notify_customer
from civar.hiring.quote_requests.queries import is_due_to_expire
from civar.models.notification import NotificationType
from civar.models.quote_request import QuoteRequest

BATCH_SIZE = 100


async def process_matching_requests(
    runtime: Runtime,
    condition: ColumnElement[bool],
    process_request: Callable[[AsyncSession, QuoteRequest], Awaitable[None]],
) -> None:
    """`process_request` must make the request stop matching `condition`.

    A request that another transaction has locked is left for the next run.
    """
    statement = (
        select(QuoteRequest)
        .where(condition)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True, of=QuoteRequest)
    )
    processed_count = BATCH_SIZE
    while processed_count == BATCH_SIZE:
        async with runtime.database.begin() as session:
            quote_requests = (await session.scalars(statement)).all()
            for quote_request in quote_requests:
                await process_request(session, quote_request)
        processed_count = len(quote_requests)


async def expire_request(session: AsyncSession, quote_request: QuoteRequest) -> None:
    await apply_transition(
        session, quote_request=quote_request, action=QuoteRequestAction.EXPIRE, actor=Actor.SYSTEM
    )
    await notify_customer(session, NotificationType.REQUEST_EXPIRED, quote_request=quote_request)


async def suggest_providers(session: AsyncSession, quote_request: QuoteRequest) -> None:
    quote_request.suggestions_sent_at = get_now()
    await notify_customer(
        session, NotificationType.REQUEST_WITHOUT_QUOTES, quote_request=quote_request
    )


async def ask_if_still_needed(session: AsyncSession, quote_request: QuoteRequest) -> None:
    quote_request.confirmation_sent_at = get_now()
    await notify_customer(
        session, NotificationType.REQUEST_STILL_NEEDED, quote_request=quote_request
    )


async def expire_requests(runtime: Runtime) -> None:
    await process_matching_requests(runtime, is_due_to_expire(), expire_request)


async def send_follow_ups(runtime: Runtime) -> None:
    await process_matching_requests(
        runtime, needs_suggestions() & QuoteRequest.suggestions_sent_at.is_(None), suggest_providers
    )
    await process_matching_requests(
        runtime,
        needs_confirmation() & QuoteRequest.confirmation_sent_at.is_(None),
        ask_if_still_needed,
    )


TASKS = [
    ScheduledTask(expire_requests, timedelta(minutes=5)),
    ScheduledTask(send_follow_ups, timedelta(minutes=15)),
]
