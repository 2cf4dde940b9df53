from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select

from civar.access.users import UserId, is_reachable
from civar.models.portfolio import CertificationState, PortfolioItem
from civar.models.provider import ProviderProfile
from civar.models.review import Review


def select_visible_provider(viewer_id: UserId, provider_id: UserId) -> Select[ProviderProfile]:
    """A paused profile stays visible: pausing only removes it from search and lead matching."""
    return select(ProviderProfile).where(
        ProviderProfile.user_id == provider_id,
        or_(ProviderProfile.user_id == viewer_id, is_reachable(provider_id, viewer_id)),
    )


def is_portfolio_item_published() -> ColumnElement[bool]:
    return and_(
        ~PortfolioItem.hidden,
        PortfolioItem.certification_state.is_distinct_from(CertificationState.REJECTED),
    )


def can_see_portfolio_item(viewer_id: UserId) -> ColumnElement[bool]:
    return or_(
        PortfolioItem.provider_id == viewer_id,
        and_(is_portfolio_item_published(), is_reachable(PortfolioItem.provider_id, viewer_id)),
    )


def can_see_review(viewer_id: UUID) -> ColumnElement[bool]:
    """A block never hides a review from its two parties."""
    is_party = or_(Review.provider_id == viewer_id, Review.customer_id == viewer_id)
    return and_(~Review.hidden, or_(is_party, is_reachable(Review.provider_id, viewer_id)))
