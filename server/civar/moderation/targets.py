"""What can be reported or hidden, in one form for every target type."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.schemas import Schema
from civar.models.conversation import Message
from civar.models.moderation import TargetType
from civar.models.portfolio import PortfolioItem
from civar.models.review import Review
from civar.models.user import User
from civar.photos.urls import build_photo_url

MAX_EXCERPT_LENGTH = 200


class Snapshot(Schema):
    """A copy of a target's content. Every field is empty after its author's erasure."""

    title: str | None = None
    text: str | None = None
    stars: int | None = None
    photo_urls: list[str] = Field(default_factory=list)
    # For a user: their latest quote to the reporter, and their latest lead that the reporter sees.
    quote_message: str | None = None
    request_description: str | None = None

    def build_excerpt(self) -> str | None:
        return (self.title or self.text or "")[:MAX_EXCERPT_LENGTH] or None


@dataclass(frozen=True)
class Target:
    type: TargetType
    id: UUID
    subject_id: UUID
    # The fields of `Snapshot`, except the photos.
    content: dict[str, Any]
    photo_ids: list[UUID] = field(default_factory=list)
    reviewed_provider_id: UUID | None = None
    is_hidden: bool = False

    def build_snapshot(self) -> Snapshot:
        return Snapshot(
            **self.content, photo_urls=[build_photo_url(each) for each in self.photo_ids]
        )


def build_review_target(review: Review) -> Target:
    return Target(
        TargetType.REVIEW,
        review.id,
        subject_id=review.customer_id,
        content={"text": review.text, "stars": review.stars},
        reviewed_provider_id=review.provider_id,
        is_hidden=review.hidden,
    )


def build_reply_target(review: Review) -> Target:
    return Target(
        TargetType.REPLY,
        review.id,
        subject_id=review.provider_id,
        content={"text": review.reply_text},
        is_hidden=review.reply_hidden,
    )


def build_message_target(message: Message) -> Target:
    return Target(
        TargetType.MESSAGE,
        message.id,
        subject_id=message.sender_id,
        content={"text": message.text},
        photo_ids=[message.photo_id] if message.photo_id else [],
        is_hidden=message.hidden,
    )


def build_portfolio_target(item: PortfolioItem) -> Target:
    return Target(
        TargetType.PORTFOLIO,
        item.id,
        subject_id=item.provider_id,
        content={"title": item.title, "text": item.description or None},
        photo_ids=item.photo_ids,
        is_hidden=item.hidden,
    )


def build_user_target(user: User, **texts: str | None) -> Target:
    return Target(
        TargetType.USER,
        user.id,
        subject_id=user.id,
        content={"title": user.display_name, **texts},
        photo_ids=[user.avatar_photo_id] if user.avatar_photo_id else [],
    )


async def find_target(
    session: AsyncSession, target_type: TargetType, target_id: UUID
) -> Target | None:
    """Load the latest state of a target, hidden or not. Return None if it was deleted."""
    match target_type:
        case TargetType.REVIEW:
            review = await session.get(Review, target_id, populate_existing=True)
            return build_review_target(review) if review else None
        case TargetType.REPLY:
            review = await session.get(Review, target_id, populate_existing=True)
            return build_reply_target(review) if review and review.reply_text else None
        case TargetType.MESSAGE:
            message = await session.get(Message, target_id, populate_existing=True)
            return build_message_target(message) if message else None
        case TargetType.PORTFOLIO:
            item = await session.get(PortfolioItem, target_id, populate_existing=True)
            return build_portfolio_target(item) if item else None
        case TargetType.USER:
            user = await session.get(User, target_id)
            return build_user_target(user) if user else None
