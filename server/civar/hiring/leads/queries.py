import math
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    Uuid,
    and_,
    any_,
    bindparam,
    desc,
    exists,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_row
from civar.access.quote_requests import is_lead_of
from civar.access.users import UserId, is_reachable
from civar.core.geometry import EARTH_RADIUS_KM
from civar.core.pagination import PagedQuery
from civar.core.parameters import NOW, PROVIDER_ID
from civar.hiring.leads.schemas import LeadStatus
from civar.hiring.quote_requests.service import OPEN_DURATION
from civar.models.provider import ProviderProfile, ProviderService
from civar.models.quote import Quote
from civar.models.quote_request import LeadDismissal, QuoteRequest, QuoteRequestState


@dataclass(frozen=True)
class ServiceArea:
    """The services that a provider offers, and the circle around their public position."""

    provider_id: UUID
    lat: float
    lng: float
    radius_km: int
    service_ids: list[UUID]


@cache
def select_service_area() -> Select[*tuple[Any, ...]]:
    service_ids = select(ProviderService.service_id).where(
        ProviderService.provider_id == PROVIDER_ID
    )
    return select(
        ProviderProfile.public_lat,
        ProviderProfile.public_lng,
        ProviderProfile.radius_km,
        func.array(service_ids.scalar_subquery()),
    ).where(ProviderProfile.user_id == PROVIDER_ID)


async def load_service_area(session: AsyncSession, provider_id: UUID) -> ServiceArea:
    row = await load_row(session, select_service_area(), {"provider_id": provider_id})
    return ServiceArea(provider_id, *row)


def build_area_parameters(area: ServiceArea) -> dict[str, Any]:
    """Build the parameter values of `build_lead_query`, with the bounding box of `area`."""
    radius_radians = area.radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(radius_radians)
    lng_delta = math.degrees(math.asin(math.sin(radius_radians) / math.cos(math.radians(area.lat))))
    return {
        "provider_id": area.provider_id,
        "service_ids": area.service_ids,
        "min_lat": area.lat - lat_delta,
        "max_lat": area.lat + lat_delta,
        "min_lng": area.lng - lng_delta,
        "max_lng": area.lng + lng_delta,
    }


def select_candidates() -> Subquery:
    """Select a superset of the provider's leads, newest first.

    The partial index alone answers the nearby part. Sorting here lets PostgreSQL run the costlier
    access checks only until a page is full.
    """
    is_nearby = and_(
        QuoteRequest.service_id == any_(bindparam("service_ids", type_=ARRAY(Uuid))),
        QuoteRequest.public_lat.between(bindparam("min_lat"), bindparam("max_lat")),
        QuoteRequest.public_lng.between(bindparam("min_lng"), bindparam("max_lng")),
    )
    open_requests = select(QuoteRequest.created_at, QuoteRequest.id).where(
        QuoteRequest.state == QuoteRequestState.OPEN
    )
    return (
        open_requests.where(is_nearby)
        .union_all(open_requests.where(QuoteRequest.invited_provider_id == PROVIDER_ID, ~is_nearby))
        .order_by(desc("created_at"), desc("id"))
        .subquery()
    )


def is_quote_of(provider_id: UserId) -> ColumnElement[bool]:
    return and_(Quote.request_id == QuoteRequest.id, Quote.provider_id == provider_id)


def is_dismissal_of(provider_id: UserId) -> ColumnElement[bool]:
    return and_(
        LeadDismissal.request_id == QuoteRequest.id, LeadDismissal.provider_id == provider_id
    )


@cache
def build_lead_query(status: LeadStatus) -> PagedQuery:
    """Select quote requests, the quoted ones each with the provider's quote.

    The sort keys are the time at which the lead entered its list, and an id.
    """
    if status is LeadStatus.QUOTED:
        return PagedQuery(
            select(QuoteRequest, Quote)
            .join(Quote, is_quote_of(PROVIDER_ID))
            .where(is_reachable(QuoteRequest.customer_id, PROVIDER_ID)),
            sort_keys=[Quote.created_at, Quote.id],
        )

    unquoted_leads = select(QuoteRequest).where(
        is_lead_of(PROVIDER_ID), ~exists().where(is_quote_of(PROVIDER_ID))
    )
    if status is LeadStatus.DISMISSED:
        return PagedQuery(
            unquoted_leads.join(LeadDismissal, is_dismissal_of(PROVIDER_ID)).where(
                # The request of an older dismissal has closed, so the scan can stop there.
                LeadDismissal.created_at > NOW - OPEN_DURATION
            ),
            sort_keys=[LeadDismissal.created_at, LeadDismissal.request_id],
        )

    candidates = select_candidates()
    return PagedQuery(
        unquoted_leads.join(candidates, candidates.c.id == QuoteRequest.id).where(
            ~exists().where(is_dismissal_of(PROVIDER_ID))
        ),
        sort_keys=[candidates.c.created_at, candidates.c.id],
    )
