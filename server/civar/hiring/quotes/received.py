"""The quotes of a request, as its customer reads them."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Subquery,
    and_,
    bindparam,
    case,
    cast,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import lazyload

from civar.access.loading import load_one, lock_one
from civar.access.quote_requests import select_own_quote_request
from civar.access.users import is_unblocked
from civar.accounts.summaries import summarize_provider
from civar.core.clock import get_now
from civar.core.geometry import build_distance_km_expression
from civar.core.lifecycle import Actor
from civar.core.pagination import Page, PagedQuery
from civar.core.parameters import REQUEST_ID, VIEWER_ID
from civar.hiring.quotes.schemas import QuoteLabel, QuoteSort, ReceivedQuote
from civar.hiring.quotes.summaries import describe_quote
from civar.models.provider import ProviderProfile
from civar.models.quote import Quote, QuoteState
from civar.models.quote_request import QuoteRequestState
from civar.models.user import User

LABELS_BY_SORT = {
    QuoteSort.PRICE: QuoteLabel.LOWEST_PRICE,
    QuoteSort.RATING: QuoteLabel.TOP_RATED,
    QuoteSort.DISTANCE: QuoteLabel.NEAREST,
}
# Sorts a missing rating or distance after every real one.
MISSING_SCORE = 1e9
OWN_QUOTE_REQUEST = select_own_quote_request(VIEWER_ID, REQUEST_ID)


def is_best(score: ColumnElement[Any]) -> ColumnElement[bool]:
    """Match the sent quotes with the lowest `score`, provided that another has a higher one."""
    sent_score = case((Quote.state == QuoteState.SENT, score))
    return and_(sent_score == func.min(sent_score).over(), sent_score < func.max(sent_score).over())


def rank_quotes(sort: QuoteSort) -> Subquery:
    """Select the sort keys and labels of all offered quotes, so that labels hold across pages."""
    distance_km = build_distance_km_expression(
        bindparam("lat", type_=Double),
        bindparam("lng", type_=Double),
        ProviderProfile.public_lat,
        ProviderProfile.public_lng,
    )
    rounded_distance_km = func.round(distance_km * 10, type_=Double) / 10
    scores: dict[QuoteSort, ColumnElement[Any]] = {
        QuoteSort.PRICE: cast(Quote.price_try, Double),
        QuoteSort.RATING: -cast(ProviderProfile.rating_avg, Double),
        QuoteSort.DISTANCE: rounded_distance_km,
    }
    state_rank = case(
        (Quote.state == QuoteState.ACCEPTED, 0), (Quote.state == QuoteState.SENT, 1), else_=2
    )
    is_offered = and_(
        Quote.state != QuoteState.WITHDRAWN,
        is_unblocked(Quote.provider_id, VIEWER_ID),
    )
    return (
        select(
            Quote.id,
            cast(state_rank, Double).label("state_rank"),
            func.coalesce(scores[sort], MISSING_SCORE, type_=Double).label("score"),
            rounded_distance_km.label("distance_km"),
            *(is_best(scores[each]).label(label.name) for each, label in LABELS_BY_SORT.items()),
        )
        .outerjoin(ProviderProfile, ProviderProfile.user_id == Quote.provider_id)
        .where(Quote.request_id == REQUEST_ID)
        .where(or_(Quote.state == QuoteState.ACCEPTED, is_offered))
        # Sorting here lets PostgreSQL join only one page of providers.
        .order_by("state_rank", "score", Quote.id)
        .subquery()
    )


@cache
def build_list_query(sort: QuoteSort) -> PagedQuery:
    ranks = rank_quotes(sort)
    label_columns = [ranks.c[label.name] for label in QuoteLabel]
    statement = (
        select(Quote, User, ProviderProfile, ranks.c.distance_km, *label_columns)
        .join_from(ranks, Quote, Quote.id == ranks.c.id)
        .join(User, User.id == Quote.provider_id)
        .outerjoin(ProviderProfile, ProviderProfile.user_id == Quote.provider_id)
        .options(lazyload(ProviderProfile.user))
    )
    return PagedQuery(
        statement, sort_keys=[ranks.c.state_rank, ranks.c.score, ranks.c.id], is_descending=False
    )


async def list_received_quotes(
    session: AsyncSession, *, customer: User, request_id: UUID, sort: QuoteSort, cursor: str | None
) -> Page[ReceivedQuote]:
    parameters = {"viewer_id": customer.id, "request_id": request_id}
    quote_request = await load_one(session, OWN_QUOTE_REQUEST, parameters)
    is_open = quote_request.current_state is QuoteRequestState.OPEN

    def build_item(
        quote: Quote,
        provider: User,
        profile: ProviderProfile | None,
        distance_km: float | None,
        *label_flags: bool | None,
    ) -> ReceivedQuote:
        labels = [label for label, is_set in zip(QuoteLabel, label_flags, strict=True) if is_set]
        return ReceivedQuote(
            **dict(describe_quote(quote, quote_request, Actor.CUSTOMER)),
            provider=summarize_provider(provider, profile),
            distance_km=distance_km,
            completed_job_count=profile.completed_job_count if profile else 0,
            price_adherence_rate=profile.price_adherence_rate if profile else None,
            labels=labels if is_open else [],
        )

    return await build_list_query(sort).fetch_page(
        session,
        parameters | {"lat": quote_request.lat, "lng": quote_request.lng},
        cursor=cursor,
        build_item=build_item,
    )


async def mark_quotes_viewed(
    session: AsyncSession, *, customer: User, request_id: UUID, quote_ids: list[UUID]
) -> None:
    await lock_one(session, select_own_quote_request(customer.id, request_id))
    await session.execute(
        update(Quote)
        .where(Quote.request_id == request_id, Quote.id.in_(quote_ids), Quote.viewed_at.is_(None))
        .values(viewed_at=get_now())
    )
