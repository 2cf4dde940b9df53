from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, or_, select

from civar.access.users import UserId, is_reachable
from civar.core.geometry import build_distance_km_expression
from civar.core.parameters import NOW
from civar.models.provider import ProviderProfile, ProviderService
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest, QuoteRequestState


def select_own_quote_request(
    customer_id: UserId, request_id: UUID | SQLColumnExpression[UUID]
) -> Select[QuoteRequest]:
    return select(QuoteRequest).where(
        QuoteRequest.id == request_id, QuoteRequest.customer_id == customer_id
    )


def is_open() -> ColumnElement[bool]:
    return and_(QuoteRequest.state == QuoteRequestState.OPEN, QuoteRequest.expires_at > NOW)


def matches_provider(provider_id: UserId) -> ColumnElement[bool]:
    """Match the quote requests that `provider_id` may quote while they are open."""
    distance_km = build_distance_km_expression(
        ProviderProfile.public_lat,
        ProviderProfile.public_lng,
        QuoteRequest.public_lat,
        QuoteRequest.public_lng,
    )
    is_covered = (
        exists()
        .where(
            ProviderProfile.user_id == provider_id,
            ProviderService.provider_id == provider_id,
            ProviderService.service_id == QuoteRequest.service_id,
            distance_km <= ProviderProfile.radius_km,
        )
        .correlate_except(ProviderProfile, ProviderService)
    )
    return and_(
        QuoteRequest.customer_id != provider_id,
        is_reachable(QuoteRequest.customer_id, provider_id),
        or_(QuoteRequest.invited_provider_id == provider_id, is_covered),
    )


def is_lead_of(provider_id: UserId) -> ColumnElement[bool]:
    return and_(is_open(), matches_provider(provider_id))


def can_see_lead(provider_id: UserId) -> ColumnElement[bool]:
    """A provider keeps seeing a request that they quoted, to learn the outcome."""
    has_quoted = (
        exists()
        .where(Quote.request_id == QuoteRequest.id, Quote.provider_id == provider_id)
        .correlate_except(Quote)
    )
    return or_(
        is_lead_of(provider_id),
        and_(has_quoted, is_reachable(QuoteRequest.customer_id, provider_id)),
    )
