import math
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.quote_requests import is_lead_of
from civar.access.users import is_reachable
from civar.core.errors import NotFoundError
from civar.core.geometry import EARTH_RADIUS_KM
from civar.hiring.leads.schemas import LeadStatus
from civar.models.provider import ProviderProfile, ProviderService
from civar.models.quote import Quote
from civar.models.quote_request import LeadDismissal, QuoteRequest


@dataclass(frozen=True)
class Coverage:
    """The services that a provider offers, and the circle around their public position."""

    provider_id: UUID
    lat: float
    lng: float
    radius_km: int
    service_ids: list[UUID]


async def load_coverage(session: AsyncSession, provider_id: UUID) -> Coverage:
    service_ids = select(ProviderService.service_id).where(
        ProviderService.provider_id == provider_id
    )
    statement = select(
        ProviderProfile.public_lat,
        ProviderProfile.public_lng,
        ProviderProfile.radius_km,
        func.array(service_ids.scalar_subquery()),
    ).where(ProviderProfile.user_id == provider_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError
    return Coverage(provider_id, *row)


def is_candidate(coverage: Coverage) -> ColumnElement[bool]:
    """Match a superset of the leads with conditions that the indexes can answer."""
    radius_degrees = math.degrees(coverage.radius_km / EARTH_RADIUS_KM)
    is_nearby = and_(
        QuoteRequest.service_id.in_(coverage.service_ids),
        QuoteRequest.public_lat.between(
            coverage.lat - radius_degrees, coverage.lat + radius_degrees
        ),
    )
    return or_(is_nearby, QuoteRequest.invited_provider_id == coverage.provider_id)


def is_quote_of(provider_id: UUID) -> ColumnElement[bool]:
    return and_(Quote.request_id == QuoteRequest.id, Quote.provider_id == provider_id)


def is_dismissal_of(provider_id: UUID) -> ColumnElement[bool]:
    return and_(
        LeadDismissal.request_id == QuoteRequest.id, LeadDismissal.provider_id == provider_id
    )


def select_leads(coverage: Coverage, status: LeadStatus) -> Select[*tuple[Any, ...]]:
    """Select the quote requests in `status`; for `QUOTED`, each with the provider's quote."""
    provider_id = coverage.provider_id
    if status is LeadStatus.QUOTED:
        return (
            select(QuoteRequest, Quote)
            .join(Quote, is_quote_of(provider_id))
            .where(is_reachable(QuoteRequest.customer_id, provider_id))
        )

    unquoted_leads = select(QuoteRequest).where(
        is_lead_of(provider_id), ~exists().where(is_quote_of(provider_id))
    )
    if status is LeadStatus.DISMISSED:
        return unquoted_leads.join(LeadDismissal, is_dismissal_of(provider_id))
    return unquoted_leads.where(
        is_candidate(coverage), ~exists().where(is_dismissal_of(provider_id))
    )
