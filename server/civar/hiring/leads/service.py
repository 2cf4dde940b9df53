from functools import cache, partial
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.loading import load_one, load_row
from civar.access.quote_requests import can_see_lead, is_lead_of
from civar.accounts.summaries import summarize_customer
from civar.core.counting import build_bounded_count
from civar.core.pagination import Page
from civar.core.parameters import PROVIDER_ID, REQUEST_ID
from civar.hiring.leads.queries import (
    build_area_parameters,
    build_lead_query,
    is_dismissal_of,
    is_quote_of,
    load_service_area,
)
from civar.hiring.leads.quote_history import select_last_message
from civar.hiring.leads.schemas import Lead, LeadCounts, LeadDetail, LeadStatus
from civar.hiring.leads.summaries import build_lead
from civar.hiring.quote_requests.answers import describe_answers
from civar.models.job import Job
from civar.models.quote import Quote
from civar.models.quote_request import LeadDismissal, QuoteRequest
from civar.models.user import User

MAX_LEAD_COUNT = 50


async def list_leads(
    session: AsyncSession, *, provider: User, status: LeadStatus, cursor: str | None
) -> Page[Lead]:
    area = await load_service_area(session, provider.id)
    return await build_lead_query(status).fetch_page(
        session,
        build_area_parameters(area),
        cursor=cursor,
        build_item=partial(build_lead, area, status),
    )


@cache
def select_counts(max_count: int) -> Select[int, int]:
    new_count, quoted_count = (
        build_bounded_count(build_lead_query(status).statement, max_count)
        for status in (LeadStatus.NEW, LeadStatus.QUOTED)
    )
    return select(new_count, quoted_count)


async def count_leads(session: AsyncSession, *, provider: User) -> LeadCounts:
    area = await load_service_area(session, provider.id)
    new_count, quoted_count = await load_row(
        session, select_counts(MAX_LEAD_COUNT), build_area_parameters(area)
    )
    return LeadCounts(new=new_count, quoted=quoted_count, max_count=MAX_LEAD_COUNT)


@cache
def select_detail() -> Select[*tuple[Any, ...]]:
    is_dismissed = exists().where(is_dismissal_of(PROVIDER_ID))
    return (
        select(QuoteRequest, Quote, Job.id, is_dismissed, select_last_message(PROVIDER_ID))
        .select_from(QuoteRequest)
        .outerjoin(Quote, is_quote_of(PROVIDER_ID))
        .outerjoin(Job, Job.quote_id == Quote.id)
        .options(joinedload(QuoteRequest.customer, innerjoin=True))
        .where(QuoteRequest.id == REQUEST_ID, can_see_lead(PROVIDER_ID))
    )


async def get_lead(session: AsyncSession, *, provider: User, request_id: UUID) -> LeadDetail:
    area = await load_service_area(session, provider.id)
    quote_request, quote, job_id, is_dismissed, last_quote_message = await load_row(
        session, select_detail(), {"provider_id": provider.id, "request_id": request_id}
    )
    unquoted_status = LeadStatus.DISMISSED if is_dismissed else LeadStatus.NEW
    status = LeadStatus.QUOTED if quote else unquoted_status
    return LeadDetail(
        **dict(build_lead(area, status, quote_request, quote)),
        answer_details=describe_answers(quote_request.service_id, quote_request.answers),
        customer=summarize_customer(quote_request.customer),
        job_id=job_id,
        last_quote_message=last_quote_message,
    )


async def dismiss_lead(session: AsyncSession, *, provider: User, request_id: UUID) -> None:
    await load_one(
        session,
        select(QuoteRequest.id).where(QuoteRequest.id == request_id, is_lead_of(provider.id)),
    )
    await session.execute(
        insert(LeadDismissal)
        .values(provider_id=provider.id, request_id=request_id)
        .on_conflict_do_nothing()
    )


async def restore_lead(session: AsyncSession, *, provider: User, request_id: UUID) -> None:
    await session.execute(
        delete(LeadDismissal).where(
            LeadDismissal.provider_id == provider.id, LeadDismissal.request_id == request_id
        )
    )
