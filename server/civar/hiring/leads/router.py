from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentProvider
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.hiring.leads import quote_history, service
from civar.hiring.leads.schemas import Lead, LeadCounts, LeadDetail, LeadStatus, QuoteStatistics

router = APIRouter(tags=["leads"])


@router.get("/leads")
async def list_leads(
    provider: CurrentProvider,
    session: DatabaseSession,
    status: LeadStatus = LeadStatus.NEW,
    cursor: Cursor = None,
) -> Page[Lead]:
    return await service.list_leads(session, provider=provider, status=status, cursor=cursor)


@router.get("/leads/counts")
async def count_leads(provider: CurrentProvider, session: DatabaseSession) -> LeadCounts:
    return await service.count_leads(session, provider=provider)


@router.get("/leads/{request_id}")
async def get_lead(
    request_id: UUID, provider: CurrentProvider, session: DatabaseSession
) -> LeadDetail:
    return await service.get_lead(session, provider=provider, request_id=request_id)


@router.post("/leads/{request_id}/dismiss", status_code=204)
async def dismiss_lead(
    request_id: UUID, provider: CurrentProvider, session: DatabaseSession
) -> None:
    await service.dismiss_lead(session, provider=provider, request_id=request_id)


@router.post("/leads/{request_id}/restore", status_code=204)
async def restore_lead(
    request_id: UUID, provider: CurrentProvider, session: DatabaseSession
) -> None:
    await service.restore_lead(session, provider=provider, request_id=request_id)


@router.get("/me/quote-statistics")
async def get_quote_statistics(
    provider: CurrentProvider, session: DatabaseSession
) -> QuoteStatistics:
    return await quote_history.get_quote_statistics(session, provider=provider)
