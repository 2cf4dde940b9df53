import math
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, and_, desc, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_row
from civar.access.quote_requests import is_lead_of
from civar.access.users import is_reachable
from civar.core.clock import get_now
from civar.core.geometry import EARTH_RADIUS_KM
from civar.core.pagination import SortKey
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


@dataclass(frozen=True)
class LeadSelection:
    """Selects quote requests; the quoted ones each with the provider's quote."""

    statement: Select[*tuple[Any, ...]]
    # The time at which the lead entered its list, and an id.
    sort_keys: list[SortKey]


async def load_service_area(session: AsyncSession, provider_id: UUID) -> ServiceArea:
    service_ids = select(ProviderService.service_id).where(
        ProviderService.provider_id == provider_id
    )
    statement = select(
        ProviderProfile.public_lat,
        ProviderProfile.public_lng,
        ProviderProfile.radius_km,
        func.array(service_ids.scalar_subquery()),
    ).where(ProviderProfile.user_id == provider_id)
    row = await load_row(session, statement)
    return ServiceArea(provider_id, *row)


def is_in_bounding_box(area: ServiceArea) -> ColumnElement[bool]:
    radius_radians = area.radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(radius_radians)
    lng_delta = math.degrees(math.asin(math.sin(radius_radians) / math.cos(math.radians(area.lat))))
    return and_(
        QuoteRequest.public_lat.between(area.lat - lat_delta, area.lat + lat_delta),
        QuoteRequest.public_lng.between(area.lng - lng_delta, area.lng + lng_delta),
    )


def select_candidates(area: ServiceArea) -> Subquery:
    """Select a superset of the provider's leads, newest first.

    The partial index alone answers the nearby part. Sorting here lets PostgreSQL run the costlier
    access checks only until a page is full.
    """
    is_nearby = and_(QuoteRequest.service_id.in_(area.service_ids), is_in_bounding_box(area))
    open_requests = select(QuoteRequest.created_at, QuoteRequest.id).where(
        QuoteRequest.state == QuoteRequestState.OPEN
    )
    return (
        open_requests.where(is_nearby)
        .union_all(
            open_requests.where(QuoteRequest.invited_provider_id == area.provider_id, ~is_nearby)
        )
        .order_by(desc("created_at"), desc("id"))
        .subquery()
    )


def is_quote_of(provider_id: UUID) -> ColumnElement[bool]:
    return and_(Quote.request_id == QuoteRequest.id, Quote.provider_id == provider_id)


def is_dismissal_of(provider_id: UUID) -> ColumnElement[bool]:
    return and_(
        LeadDismissal.request_id == QuoteRequest.id, LeadDismissal.provider_id == provider_id
    )


def select_leads(area: ServiceArea, status: LeadStatus) -> LeadSelection:
    provider_id = area.provider_id
    if status is LeadStatus.QUOTED:
        return LeadSelection(
            select(QuoteRequest, Quote)
            .join(Quote, is_quote_of(provider_id))
            .where(is_reachable(QuoteRequest.customer_id, provider_id)),
            sort_keys=[Quote.created_at, Quote.id],
        )

    unquoted_leads = select(QuoteRequest).where(
        is_lead_of(provider_id), ~exists().where(is_quote_of(provider_id))
    )
    if status is LeadStatus.DISMISSED:
        return LeadSelection(
            unquoted_leads.join(LeadDismissal, is_dismissal_of(provider_id)).where(
                # The request of an older dismissal has closed, so the scan can stop there.
                LeadDismissal.created_at > get_now() - OPEN_DURATION
            ),
            sort_keys=[LeadDismissal.created_at, LeadDismissal.request_id],
        )

    candidates = select_candidates(area)
    return LeadSelection(
        unquoted_leads.join(candidates, candidates.c.id == QuoteRequest.id).where(
            ~exists().where(is_dismissal_of(provider_id))
        ),
        sort_keys=[candidates.c.created_at, candidates.c.id],
    )
