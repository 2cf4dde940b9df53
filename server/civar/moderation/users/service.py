from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one
from civar.accounts.summaries import summarize_user
from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText
from civar.core.pagination import PAGE_SIZE, Page, fetch_page
from civar.core.text import split_folded_words
from civar.models.moderation import Decision, DecisionAction, TargetType
from civar.models.portfolio import PortfolioItem
from civar.models.review import Review
from civar.models.user import User
from civar.moderation import targets
from civar.moderation.users.schemas import (
    ModeratedUser,
    ModeratedUserDetail,
    UserContent,
    UserMatches,
)

# A shorter word has no trigram, so searching for it alone would scan every user.
MIN_WORD_LENGTH = 3
WORD_TOO_SHORT = LocalizedText(
    tr="En az üç harfli bir sözcük yaz.", en="Type a word of at least three letters."
)


def describe_user(user: User) -> ModeratedUser:
    return ModeratedUser(
        **dict(summarize_user(user)),
        email=user.auth_subject,
        roles=user.roles,
        status=user.status,
        suspension_reason=user.suspension_reason,
        created_at=user.created_at,
    )


async def search_users(session: AsyncSession, *, text: str) -> UserMatches:
    """Find the user whose e-mail address is `text`, or else users who match each of its words."""
    if user := await session.scalar(select(User).where(User.auth_subject == text.strip().lower())):
        return UserMatches(items=[describe_user(user)], has_more=False)

    words = split_folded_words(text)
    if all(len(word) < MIN_WORD_LENGTH for word in words):
        raise InvalidFieldsError({"text": WORD_TOO_SHORT})
    # There is no ORDER BY, which would have to read every match of a common name.
    result = await session.scalars(
        select(User)
        .where(*(User.search_text.like(f"%{word}%") for word in words))
        .limit(PAGE_SIZE + 1)
    )
    users = result.all()
    return UserMatches(
        items=[describe_user(user) for user in users[:PAGE_SIZE]], has_more=len(users) > PAGE_SIZE
    )


async def get_user(session: AsyncSession, *, user_id: UUID) -> ModeratedUserDetail:
    user = await load_one(session, select(User).where(User.id == user_id))
    decision_id = await session.scalar(
        select(Decision.id)
        .where(
            Decision.subject_id == user_id,
            Decision.action == DecisionAction.SUSPEND,
            Decision.reversed_at.is_(None),
        )
        .limit(1)
    )
    return ModeratedUserDetail(**dict(describe_user(user)), suspension_decision_id=decision_id)


async def list_user_content(
    session: AsyncSession, *, user_id: UUID, target_type: TargetType, cursor: str | None
) -> Page[UserContent]:
    """List the reviews, replies or portfolio items that `user_id` wrote, hidden ones included."""
    model: type[Review | PortfolioItem]
    condition: ColumnElement[bool]
    build_target: Callable[[Any], targets.Target]
    match target_type:
        case TargetType.REVIEW:
            model, build_target = Review, targets.build_review_target
            condition = Review.customer_id == user_id
        case TargetType.REPLY:
            model, build_target = Review, targets.build_reply_target
            condition = (Review.provider_id == user_id) & Review.reply_text.is_not(None)
        case _:
            model, build_target = PortfolioItem, targets.build_portfolio_target
            condition = PortfolioItem.provider_id == user_id

    def describe_content(row: Any) -> UserContent:
        target = build_target(row)
        return UserContent(
            id=target.id,
            target_type=target.type,
            snapshot=target.build_snapshot(),
            is_hidden=target.is_hidden,
            created_at=row.created_at,
        )

    return await fetch_page(
        session,
        select(model).where(condition),
        sort_keys=(model.created_at, model.id),
        cursor=cursor,
        build_item=describe_content,
    )
