from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    case,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.loading import load_row
from civar.access.quote_requests import is_open, select_own_quote_request
from civar.access.users import is_reachable
from civar.accounts.summaries import summarize_provider
from civar.catalog.service import get_service_detail
from civar.core.pagination import Page, PagedQuery
from civar.core.parameters import NOW, REQUEST_ID, VIEWER_ID
from civar.hiring.quote_requests.follow_ups import needs_confirmation, needs_suggestions
from civar.hiring.quote_requests.lifecycle import get_allowed_actions
from civar.hiring.quote_requests.schemas import FollowUp, QuoteRequestDetail, QuoteRequestListItem
from civar.hiring.quote_requests.summaries import build_content, build_header
from civar.models.job import Job
from civar.models.provider import ProviderProfile
from civar.models.quote import Quote, QuoteState
from civar.models.quote_request import QuoteRequest, QuoteRequestState
from civar.models.user import User


def is_due_to_expire() -> ColumnElement[bool]:
    return and_(QuoteRequest.state == QuoteRequestState.OPEN, QuoteRequest.expires_at <= NOW)


def has_current_state(state: QuoteRequestState) -> ColumnElement[bool]:
    if state is QuoteRequestState.OPEN:
        return is_open()
    if state is QuoteRequestState.EXPIRED:
        return or_(QuoteRequest.state == state, is_due_to_expire())
    return QuoteRequest.state == state


def build_list_item(
    quote_request: QuoteRequest, unviewed_quote_count: int, lowest_price_try: int | None
) -> QuoteRequestListItem:
    return QuoteRequestListItem(
        **dict(build_header(quote_request)),
        unviewed_quote_count=unviewed_quote_count,
        lowest_price_try=lowest_price_try,
    )


@cache
def build_list_query(states: frozenset[QuoteRequestState]) -> PagedQuery:
    sent_quotes = (
        select(
            func.count().filter(Quote.viewed_at.is_(None)).label("unviewed_count"),
            func.min(Quote.price_try).label("lowest_price_try"),
        )
        .where(
            Quote.request_id == QuoteRequest.id,
            Quote.state == QuoteState.SENT,
            is_open(),
            is_reachable(Quote.provider_id, VIEWER_ID),
        )
        .correlate(QuoteRequest)
        .lateral()
    )
    statement = (
        select(QuoteRequest, sent_quotes.c.unviewed_count, sent_quotes.c.lowest_price_try)
        .join(sent_quotes, true())
        .where(QuoteRequest.customer_id == VIEWER_ID)
    )
    if states:
        statement = statement.where(or_(*map(has_current_state, states)))
    return PagedQuery(statement, sort_keys=[QuoteRequest.created_at, QuoteRequest.id])


async def list_quote_requests(
    session: AsyncSession,
    *,
    customer: User,
    states: Sequence[QuoteRequestState],
    cursor: str | None,
) -> Page[QuoteRequestListItem]:
    return await build_list_query(frozenset(states)).fetch_page(
        session, {"viewer_id": customer.id}, cursor=cursor, build_item=build_list_item
    )


@cache
def select_detail() -> Select[*tuple[Any, ...]]:
    follow_up_column = case(
        (needs_confirmation(), FollowUp.ASK_IF_STILL_NEEDED.value),
        (needs_suggestions(), FollowUp.SUGGEST_PROVIDERS.value),
    )
    is_invited = and_(
        ProviderProfile.user_id == QuoteRequest.invited_provider_id,
        is_reachable(ProviderProfile.user_id, VIEWER_ID),
    )
    return (
        select_own_quote_request(VIEWER_ID, REQUEST_ID)
        .add_columns(ProviderProfile, Job.id, follow_up_column)
        .select_from(QuoteRequest)
        .outerjoin(ProviderProfile, is_invited)
        .outerjoin(Job, Job.request_id == QuoteRequest.id)
        .options(joinedload(ProviderProfile.user, innerjoin=False))
    )


async def get_quote_request(
    session: AsyncSession, *, customer: User, request_id: UUID
) -> QuoteRequestDetail:
    quote_request, invited_profile, job_id, follow_up = await load_row(
        session, select_detail(), {"viewer_id": customer.id, "request_id": request_id}
    )
    return QuoteRequestDetail(
        **dict(build_content(quote_request)),
        service_id=quote_request.service_id,
        answers=quote_request.answers,
        lat=quote_request.lat,
        lng=quote_request.lng,
        address=quote_request.address,
        emergency=get_service_detail(quote_request.service_id).emergency,
        invited_provider=(
            summarize_provider(invited_profile.user, invited_profile) if invited_profile else None
        ),
        job_id=job_id,
        follow_up=follow_up,
        allowed_actions=get_allowed_actions(quote_request),
    )
