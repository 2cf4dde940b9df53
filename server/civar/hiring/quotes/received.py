"""The quotes of a request, as its customer reads them."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    CTE,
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
from sqlalchemy.orm import lazyload, load_only

from civar.access.loading import load_one, lock_one
from civar.access.quote_requests import select_own_quote_request
from civar.access.users import is_unblocked
from civar.accounts.summaries import (
    PROFILE_SUMMARY_COLUMNS,
    USER_SUMMARY_COLUMNS,
    summarize_provider,
)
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


def select_offers() -> CTE:
    """Select the offered quotes, with a column for each `QuoteSort` in which lower is better."""
    lat, lng = bindparam("lat", type_=Double), bindparam("lng", type_=Double)
    distance_km = build_distance_km_expression(
        lat, lng, ProviderProfile.public_lat, ProviderProfile.public_lng
    )
    is_offered = and_(
        Quote.state != QuoteState.WITHDRAWN, is_unblocked(Quote.provider_id, VIEWER_ID)
    )
    return (
        select(
            Quote.id,
            Quote.state,
            cast(Quote.price_try, Double).label(QuoteSort.PRICE),
            (-cast(ProviderProfile.rating_avg, Double)).label(QuoteSort.RATING),
            (func.round(distance_km * 10, type_=Double) / 10).label(QuoteSort.DISTANCE),
        )
        .outerjoin(ProviderProfile, ProviderProfile.user_id == Quote.provider_id)
        .where(Quote.request_id == REQUEST_ID, or_(Quote.state == QuoteState.ACCEPTED, is_offered))
        .cte("offers")
        # Inlined, the distance would be calculated again at each use.
        .prefix_with("MATERIALIZED")
    )


def is_best(offers: CTE, sort: QuoteSort) -> ColumnElement[bool]:
    """Match the sent quotes with the lowest score, provided that another has a higher one."""
    sent_score = case((offers.c.state == QuoteState.SENT, offers.c[sort]))
    return and_(sent_score == func.min(sent_score).over(), sent_score < func.max(sent_score).over())


def rank_quotes(sort: QuoteSort) -> Subquery:
    """Select the sort keys and labels of all offered quotes, so that labels hold across pages."""
    offers = select_offers()
    state_rank = case(
        (offers.c.state == QuoteState.ACCEPTED, 0), (offers.c.state == QuoteState.SENT, 1), else_=2
    )
    return (
        select(
            offers.c.id,
            cast(state_rank, Double).label("state_rank"),
            func.coalesce(offers.c[sort], MISSING_SCORE, type_=Double).label("score"),
            offers.c[QuoteSort.DISTANCE].label("distance_km"),
            *(is_best(offers, each).label(label.name) for each, label in LABELS_BY_SORT.items()),
        )
        # Sorting here lets PostgreSQL join only one page of providers.
        .order_by("state_rank", "score", offers.c.id)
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
        .options(
            load_only(*USER_SUMMARY_COLUMNS),
            load_only(
                *PROFILE_SUMMARY_COLUMNS,
                ProviderProfile.completed_job_count,
                ProviderProfile.price_adherence_rate,
            ),
            lazyload(ProviderProfile.user),
        )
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
