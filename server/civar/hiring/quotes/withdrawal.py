"""Withdrawal of one quote by its provider, or of several after a block or a status change."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import add_row_lock
from civar.access.quotes import load_own_quote
from civar.core.lifecycle import Actor
from civar.hiring.quote_requests.notifications import notify_customer
from civar.hiring.quotes.lifecycle import QUOTE_LIFECYCLE, QuoteAction
from civar.hiring.quotes.schemas import QuoteDetail
from civar.hiring.quotes.summaries import describe_quote
from civar.hiring.quotes.transitions import apply_action, lock_quote
from civar.models.notification import NotificationType
from civar.models.quote import Quote, QuoteState
from civar.models.quote_request import QuoteRequest, QuoteRequestState
from civar.models.user import User


async def withdraw_quote(session: AsyncSession, *, provider: User, quote_id: UUID) -> QuoteDetail:
    quote = await load_own_quote(session, provider_id=provider.id, quote_id=quote_id)
    quote_request = await lock_quote(session, quote)
    apply_action(quote, quote_request, QuoteAction.WITHDRAW, Actor.PROVIDER)
    quote_request.quote_count -= 1
    await notify_of_withdrawal(session, quote_request=quote_request, provider=provider)
    return describe_quote(quote, quote_request, Actor.PROVIDER)


async def withdraw_sent_quotes(session: AsyncSession, *, provider: User) -> None:
    """Withdraw every sent quote of `provider`, whose account the caller has locked."""
    for quote_request in await withdraw_matching_quotes(session, provider_id=provider.id):
        await notify_of_withdrawal(session, quote_request=quote_request, provider=provider)


async def withdraw_matching_quotes(
    session: AsyncSession, *, provider_id: UUID, customer_id: UUID | None = None
) -> list[QuoteRequest]:
    """Withdraw the provider's sent quotes without notifying anyone, and return their requests.

    `customer_id` limits this to the quotes that one customer received. All of that customer's open
    requests are then locked, which waits for a quote that is being sent.
    """
    is_sent_by_provider = (Quote.provider_id == provider_id) & (Quote.state == QuoteState.SENT)
    is_in_scope = (
        QuoteRequest.customer_id == customer_id
        if customer_id
        else QuoteRequest.id.in_(select(Quote.request_id).where(is_sent_by_provider))
    )
    open_requests = select(QuoteRequest).where(
        is_in_scope, QuoteRequest.state == QuoteRequestState.OPEN
    )
    quote_requests = await session.scalars(add_row_lock(open_requests.order_by(QuoteRequest.id)))
    quote_requests_by_id = {quote_request.id: quote_request for quote_request in quote_requests}
    if not quote_requests_by_id:
        return []

    next_state = QUOTE_LIFECYCLE.get_next_state(QuoteState.SENT, QuoteAction.WITHDRAW, Actor.SYSTEM)
    request_ids = await session.scalars(
        update(Quote)
        .where(is_sent_by_provider, Quote.request_id.in_(quote_requests_by_id))
        .values(state=next_state)
        .returning(Quote.request_id)
    )
    affected_requests = [quote_requests_by_id[request_id] for request_id in request_ids]
    for quote_request in affected_requests:
        quote_request.quote_count -= 1
    return affected_requests


async def notify_of_withdrawal(
    session: AsyncSession, *, quote_request: QuoteRequest, provider: User
) -> None:
    await notify_customer(
        session, NotificationType.QUOTE_WITHDRAWN, quote_request=quote_request, provider=provider
    )
