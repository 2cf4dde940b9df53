"""What a provider's earlier quotes tell them."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.hiring.leads.schemas import QuoteStatistics
from civar.models.quote import Quote, QuoteState
from civar.models.quote_request import QuoteRequest
from civar.models.user import User

HISTORY_QUOTE_COUNT = 100


def select_latest_quotes(provider_id: UUID) -> Select[Quote]:
    return (
        select(Quote)
        .where(Quote.provider_id == provider_id)
        .order_by(Quote.created_at.desc())
        .limit(HISTORY_QUOTE_COUNT)
    )


async def find_last_message(
    session: AsyncSession, *, provider: User, lead: QuoteRequest
) -> str | None:
    """Find the message of the provider's latest quote on another request for the same service."""
    quotes = select_latest_quotes(provider.id).subquery()
    message: str | None = await session.scalar(
        select(quotes.c.message)
        .join(QuoteRequest, QuoteRequest.id == quotes.c.request_id)
        .where(
            QuoteRequest.service_id == lead.service_id,
            QuoteRequest.id != lead.id,
            quotes.c.message != "",
        )
        .order_by(quotes.c.created_at.desc())
        .limit(1)
    )
    return message


async def get_quote_statistics(session: AsyncSession, *, provider: User) -> QuoteStatistics:
    is_decided = Quote.state.in_([QuoteState.ACCEPTED, QuoteState.DECLINED])
    quotes = select_latest_quotes(provider.id).where(is_decided).subquery()
    statement = select(func.count(), func.count().filter(quotes.c.state == QuoteState.ACCEPTED))
    decided_count, accepted_count = (await session.execute(statement)).one()
    return QuoteStatistics(
        decided_count=decided_count,
        accepted_count=accepted_count,
        win_rate=accepted_count / decided_count if decided_count else None,
    )
