"""Sending and editing a quote."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one, load_row
from civar.access.quote_requests import can_see_lead, matches_provider
from civar.access.quotes import load_own_quote
from civar.access.rate_limits import QUOTE_LIMIT, consume_rate_limit
from civar.access.users import CounterpartUnavailableError, is_unblocked, lock_counterpart
from civar.core.clock import get_now
from civar.core.lifecycle import Actor
from civar.core.parameters import PROVIDER_ID, REQUEST_ID
from civar.hiring.quote_requests.notifications import notify_customer
from civar.hiring.quotes.errors import QuoteExistsError, RequestClosedError
from civar.hiring.quotes.lifecycle import QuoteAction
from civar.hiring.quotes.schemas import QuoteDetail, QuoteInput
from civar.hiring.quotes.summaries import describe_quote
from civar.hiring.quotes.transitions import apply_action, lock_quote, lock_request
from civar.models.notification import NotificationType
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest, QuoteRequestState
from civar.models.user import User

# A lead that has closed matches too, so that it gives `RequestClosedError` instead of 404.
LEAD_CUSTOMER_ID = select(QuoteRequest.customer_id).where(
    QuoteRequest.id == REQUEST_ID, can_see_lead(PROVIDER_ID) | matches_provider(PROVIDER_ID)
)
QUOTE_PRECONDITIONS = select(
    exists().where(Quote.request_id == REQUEST_ID, Quote.provider_id == PROVIDER_ID),
    is_unblocked(PROVIDER_ID, QuoteRequest.customer_id),
).where(QuoteRequest.id == REQUEST_ID)


async def send_quote(
    session: AsyncSession, *, provider: User, request_id: UUID, terms: QuoteInput
) -> QuoteDetail:
    parameters = {"provider_id": provider.id, "request_id": request_id}
    customer_id = await load_one(session, LEAD_CUSTOMER_ID, parameters)
    await lock_counterpart(session, user=provider, counterpart_id=customer_id)
    await consume_rate_limit(session, QUOTE_LIMIT, provider.id)
    quote_request = await lock_request(session, request_id)

    # A quote or a block that held the request's lock is visible only now.
    is_duplicate, is_permitted = await load_row(session, QUOTE_PRECONDITIONS, parameters)
    if not is_permitted:
        raise CounterpartUnavailableError
    if is_duplicate:
        raise QuoteExistsError
    if quote_request.current_state is not QuoteRequestState.OPEN:
        raise RequestClosedError

    quote = Quote(request_id=request_id, provider_id=provider.id, **dict(terms))
    session.add(quote)
    quote_request.quote_count += 1
    quote_request.first_quoted_at = quote_request.first_quoted_at or get_now()
    await session.flush()
    await notify_customer(
        session, NotificationType.QUOTE_RECEIVED, quote_request=quote_request, provider=provider
    )
    return describe_quote(quote, quote_request, Actor.PROVIDER)


async def edit_quote(
    session: AsyncSession, *, provider: User, quote_id: UUID, terms: QuoteInput
) -> QuoteDetail:
    """Replace the terms. Unchanged terms keep the version, so a retry has no further effect."""
    quote = await load_own_quote(session, provider_id=provider.id, quote_id=quote_id)
    await lock_counterpart(session, user=provider, counterpart_id=quote.quote_request.customer_id)
    await consume_rate_limit(session, QUOTE_LIMIT, provider.id)
    quote_request = await lock_quote(session, quote)
    apply_action(quote, quote_request, QuoteAction.EDIT, Actor.PROVIDER)

    changes = {name: value for name, value in terms if getattr(quote, name) != value}
    if changes:
        for name, value in changes.items():
            setattr(quote, name, value)
        quote.version += 1
        quote.viewed_at = None
        await notify_customer(
            session, NotificationType.QUOTE_UPDATED, quote_request=quote_request, provider=provider
        )
    return describe_quote(quote, quote_request, Actor.PROVIDER)
