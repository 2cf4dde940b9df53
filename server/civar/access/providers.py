from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select

from civar.access.users import is_reachable
from civar.models.portfolio import CertificationState, PortfolioItem
from civar.models.provider import ProviderProfile
from civar.models.review import Review


def select_visible_provider(viewer_id: UUID, provider_id: UUID) -> Select[ProviderProfile]:
    """A paused profile stays visible: pausing only removes it from search and lead matching."""
    statement = select(ProviderProfile).where(ProviderProfile.user_id == provider_id)
    if viewer_id == provider_id:
        return statement
    return statement.where(is_reachable(provider_id, viewer_id))


def is_portfolio_item_published() -> ColumnElement[bool]:
    return and_(
        ~PortfolioItem.hidden,
        PortfolioItem.certification_state.is_distinct_from(CertificationState.REJECTED),
    )


def can_see_portfolio_item(viewer_id: UUID) -> ColumnElement[bool]:
    return or_(
        PortfolioItem.provider_id == viewer_id,
        and_(is_portfolio_item_published(), is_reachable(PortfolioItem.provider_id, viewer_id)),
    )


def can_see_review(viewer_id: UUID) -> ColumnElement[bool]:
    """A block never hides a review from its two parties."""
    is_party = or_(Review.provider_id == viewer_id, Review.customer_id == viewer_id)
    return and_(~Review.hidden, or_(is_party, is_reachable(Review.provider_id, viewer_id)))
