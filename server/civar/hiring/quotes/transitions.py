"""The steps that every change to a quote shares."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import lock_one
from civar.core.lifecycle import Actor
from civar.hiring.quotes.lifecycle import QUOTE_LIFECYCLE, QuoteAction
from civar.hiring.quotes.summaries import get_current_state
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest


async def lock_quote(session: AsyncSession, quote: Quote) -> QuoteRequest:
    """Lock the request of `quote`, which guards all of its quotes, and reload both rows."""
    quote_request = await lock_one(
        session, select(QuoteRequest).where(QuoteRequest.id == quote.request_id)
    )
    await session.refresh(quote)
    return quote_request


def apply_action(
    quote: Quote, quote_request: QuoteRequest, action: QuoteAction, actor: Actor
) -> None:
    current_state = get_current_state(quote, quote_request)
    quote.state = QUOTE_LIFECYCLE.get_next_state(current_state, action, actor)
