"""The steps that every change to a quote shares."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import add_row_lock, load_one
from civar.core.lifecycle import Actor
from civar.core.parameters import REQUEST_ID
from civar.hiring.quotes.lifecycle import QUOTE_LIFECYCLE, QuoteAction
from civar.hiring.quotes.summaries import get_current_state
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest

LOCKED_REQUEST = add_row_lock(select(QuoteRequest).where(QuoteRequest.id == REQUEST_ID))


async def lock_request(session: AsyncSession, request_id: UUID) -> QuoteRequest:
    """The lock of a quote request guards all of its quotes."""
    return await load_one(session, LOCKED_REQUEST, {"request_id": request_id})


async def lock_quote(session: AsyncSession, quote: Quote) -> QuoteRequest:
    """Lock the request of `quote`, and reload both rows."""
    quote_request = await lock_request(session, quote.request_id)
    await session.refresh(quote)
    return quote_request


def apply_action(
    quote: Quote, quote_request: QuoteRequest, action: QuoteAction, actor: Actor
) -> None:
    current_state = get_current_state(quote, quote_request)
    quote.state = QUOTE_LIFECYCLE.get_next_state(current_state, action, actor)
