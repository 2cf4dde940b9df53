from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from civar.access.loading import load_one
from civar.core.parameters import QUOTE_ID, VIEWER_ID
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest

QUOTE_WITH_REQUEST = (
    select(Quote)
    .join(Quote.quote_request)
    .options(contains_eager(Quote.quote_request))
    .where(Quote.id == QUOTE_ID)
)
OWN_QUOTE = QUOTE_WITH_REQUEST.where(Quote.provider_id == VIEWER_ID)
RECEIVED_QUOTE = QUOTE_WITH_REQUEST.where(QuoteRequest.customer_id == VIEWER_ID)


async def load_own_quote(session: AsyncSession, *, provider_id: UUID, quote_id: UUID) -> Quote:
    return await load_one(session, OWN_QUOTE, {"viewer_id": provider_id, "quote_id": quote_id})


async def load_received_quote(session: AsyncSession, *, customer_id: UUID, quote_id: UUID) -> Quote:
    return await load_one(session, RECEIVED_QUOTE, {"viewer_id": customer_id, "quote_id": quote_id})
