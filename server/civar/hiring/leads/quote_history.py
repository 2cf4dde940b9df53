"""What a provider's earlier quotes tell them."""

from sqlalchemy import ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from civar.access.users import UserId
from civar.hiring.leads.schemas import QuoteStatistics
from civar.models.quote import Quote, QuoteState
from civar.models.quote_request import QuoteRequest
from civar.models.user import User

HISTORY_QUOTE_COUNT = 100


def select_latest_quotes(provider_id: UserId) -> Select[Quote]:
    return (
        select(Quote)
        .where(Quote.provider_id == provider_id)
        .order_by(Quote.created_at.desc())
        .limit(HISTORY_QUOTE_COUNT)
    )


def select_last_message(provider_id: UserId) -> ScalarSelect[str]:
    """Select the message of the provider's latest quote on another request for the same service.

    Correlates to the `QuoteRequest` of the enclosing statement.
    """
    quotes = select_latest_quotes(provider_id).subquery()
    quoted_request = aliased(QuoteRequest, name="quoted_requests")
    return (
        select(quotes.c.message)
        .join(quoted_request, quoted_request.id == quotes.c.request_id)
        .where(
            quoted_request.service_id == QuoteRequest.service_id,
            quoted_request.id != QuoteRequest.id,
            quotes.c.message != "",
        )
        .order_by(quotes.c.created_at.desc())
        .limit(1)
        .correlate(QuoteRequest)
        .scalar_subquery()
    )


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
