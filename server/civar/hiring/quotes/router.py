from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentCustomer, CurrentProvider
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.hiring.jobs.schemas import JobDetail
from civar.hiring.quotes import decisions, received, service, withdrawal
from civar.hiring.quotes.schemas import (
    QuoteAcceptance,
    QuoteDetail,
    QuoteInput,
    QuoteSort,
    ReceivedQuote,
    ViewedQuotes,
)

router = APIRouter(tags=["quotes"])


@router.post("/requests/{request_id}/quotes", status_code=201)
async def send_quote(
    request_id: UUID, terms: QuoteInput, provider: CurrentProvider, session: DatabaseSession
) -> QuoteDetail:
    return await service.send_quote(session, provider=provider, request_id=request_id, terms=terms)


@router.put("/quotes/{quote_id}")
async def edit_quote(
    quote_id: UUID, terms: QuoteInput, provider: CurrentProvider, session: DatabaseSession
) -> QuoteDetail:
    return await service.edit_quote(session, provider=provider, quote_id=quote_id, terms=terms)


@router.post("/quotes/{quote_id}/withdraw")
async def withdraw_quote(
    quote_id: UUID, provider: CurrentProvider, session: DatabaseSession
) -> QuoteDetail:
    """Withdraw a sent quote. The provider cannot quote that request again."""
    return await withdrawal.withdraw_quote(session, provider=provider, quote_id=quote_id)


@router.get("/requests/{request_id}/quotes")
async def list_received_quotes(
    request_id: UUID,
    customer: CurrentCustomer,
    session: DatabaseSession,
    sort: QuoteSort = QuoteSort.PRICE,
    cursor: Cursor = None,
) -> Page[ReceivedQuote]:
    """List the accepted quote, then the sent ones, then the declined ones, each in `sort` order."""
    return await received.list_received_quotes(
        session, customer=customer, request_id=request_id, sort=sort, cursor=cursor
    )


@router.post("/requests/{request_id}/quotes/viewed", status_code=204)
async def mark_quotes_viewed(
    request_id: UUID, viewed: ViewedQuotes, customer: CurrentCustomer, session: DatabaseSession
) -> None:
    await received.mark_quotes_viewed(
        session, customer=customer, request_id=request_id, quote_ids=viewed.quote_ids
    )


@router.post("/quotes/{quote_id}/decline")
async def decline_quote(
    quote_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> QuoteDetail:
    return await decisions.decline_quote(session, customer=customer, quote_id=quote_id)


@router.post("/quotes/{quote_id}/accept")
async def accept_quote(
    quote_id: UUID,
    customer: CurrentCustomer,
    session: DatabaseSession,
    acceptance: QuoteAcceptance | None = None,
) -> JobDetail:
    version = acceptance.version if acceptance else None
    return await decisions.accept_quote(
        session, customer=customer, quote_id=quote_id, version=version
    )
