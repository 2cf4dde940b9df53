"""A target as its reporter sees it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.contacts import select_visible_user
from civar.access.conversations import can_see_message
from civar.access.loading import load_one
from civar.access.providers import can_see_portfolio_item, can_see_review
from civar.access.quote_requests import can_see_lead
from civar.models.conversation import Message
from civar.models.moderation import TargetType
from civar.models.portfolio import PortfolioItem
from civar.models.provider import ProviderProfile
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest
from civar.models.review import Review
from civar.moderation import targets
from civar.moderation.targets import Target


async def load_visible_target(
    session: AsyncSession, *, viewer_id: UUID, target_type: TargetType, target_id: UUID
) -> Target:
    review = select(Review).where(Review.id == target_id, can_see_review(viewer_id))
    match target_type:
        case TargetType.REVIEW:
            return targets.build_review_target(await load_one(session, review))
        case TargetType.REPLY:
            reply = review.where(Review.reply_text.is_not(None), ~Review.reply_hidden)
            return targets.build_reply_target(await load_one(session, reply))
        case TargetType.MESSAGE:
            message = select(Message).where(Message.id == target_id, can_see_message(viewer_id))
            return targets.build_message_target(await load_one(session, message))
        case TargetType.PORTFOLIO:
            item = select(PortfolioItem).where(
                PortfolioItem.id == target_id, can_see_portfolio_item(viewer_id)
            )
            return targets.build_portfolio_target(await load_one(session, item))
        case TargetType.USER:
            return await load_user_target(session, viewer_id=viewer_id, user_id=target_id)


async def load_user_target(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> Target:
    """Quotes and leads are reported through their author, so the snapshot includes their text."""
    user = await load_one(session, select_visible_user(viewer_id, user_id))
    bio = select(ProviderProfile.bio).where(ProviderProfile.user_id == user_id)
    quote_message = (
        select(Quote.message)
        .join(Quote.quote_request)
        .where(Quote.provider_id == user_id, QuoteRequest.customer_id == viewer_id)
        .order_by(Quote.created_at.desc())
    )
    request_description = (
        select(QuoteRequest.description)
        .where(QuoteRequest.customer_id == user_id, can_see_lead(viewer_id))
        .order_by(QuoteRequest.created_at.desc())
    )
    result = await session.execute(
        select(
            bio.label("text"),
            quote_message.limit(1).label("quote_message"),
            request_description.limit(1).label("request_description"),
        )
    )
    texts = {name: text or None for name, text in result.mappings().one().items()}
    return targets.build_user_target(user, **texts)
