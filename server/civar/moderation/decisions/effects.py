"""The changes that decisions make. Callers hold `lock_subject`."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import lock_one
from civar.access.users import lock_account
from civar.chat.removal import set_message_hidden
from civar.core.clock import get_now
from civar.hiring.jobs.notifications import notify_of_suspension
from civar.models.moderation import (
    DecisionAction,
    ModerationCase,
    Report,
    ReportState,
    TargetType,
)
from civar.models.notification import NotificationType
from civar.models.portfolio import PortfolioItem
from civar.models.review import Review
from civar.models.user import User
from civar.moderation.restriction import apply_account_status
from civar.moderation.targets import Target
from civar.notifications.delivery import notify_users
from civar.providers.listing import lock_profile
from civar.providers.portfolio.service import refresh_verified
from civar.reviews.rating import recalculate_rating

OUTCOME_NOTIFICATION_TYPES = {
    ReportState.ACTIONED: NotificationType.REPORT_ACTIONED,
    ReportState.DISMISSED: NotificationType.REPORT_DISMISSED,
}


async def lock_subject(session: AsyncSession, subject_id: UUID, action: DecisionAction) -> User:
    """Serialize the decisions about one user. A suspension also blocks the user's writes."""
    if action is DecisionAction.SUSPEND:
        await lock_account(session, subject_id)
    return await lock_one(session, select(User).where(User.id == subject_id))


async def set_suspension(session: AsyncSession, user: User, *, reason: str | None) -> None:
    """Suspend `user` for `reason`, or lift the suspension if `reason` is None."""
    if reason and user.suspended_at is None:
        await notify_of_suspension(session, user=user)
    user.suspended_at = get_now() if reason else None
    user.suspension_reason = reason
    await apply_account_status(session, user=user)


async def set_hidden(session: AsyncSession, target: Target, *, is_hidden: bool) -> None:
    update_review = update(Review).where(Review.id == target.id)
    match target.type:
        case TargetType.REVIEW:
            result = await session.execute(
                update_review.values(hidden=is_hidden).returning(Review.provider_id)
            )
            await recalculate_rating(session, provider_id=result.scalar_one())
        case TargetType.REPLY:
            await session.execute(update_review.values(reply_hidden=is_hidden))
        case TargetType.MESSAGE:
            await set_message_hidden(session, message_id=target.id, is_hidden=is_hidden)
        case TargetType.PORTFOLIO:
            profile = await lock_profile(session, target.subject_id)
            await session.execute(
                update(PortfolioItem).where(PortfolioItem.id == target.id).values(hidden=is_hidden)
            )
            if profile:
                await refresh_verified(session, profile)


async def close_open_case(session: AsyncSession, target: Target, state: ReportState) -> UUID | None:
    """Close the open case of `target`, if any, notify its reporters and return its id."""
    case_id = await session.scalar(
        update(ModerationCase)
        .where(
            ModerationCase.target_id == target.id,
            ModerationCase.target_type == target.type,
            ModerationCase.state == ReportState.OPEN,
        )
        .values(state=state)
        .returning(ModerationCase.id)
    )
    if case_id is None:
        return None
    reporter_ids = await session.scalars(
        select(Report.reporter_id)
        .join(Report.reporter)
        .where(Report.case_id == case_id, User.erased_at.is_(None))
    )
    await notify_users(
        session,
        user_ids=reporter_ids.all(),
        notification_type=OUTCOME_NOTIFICATION_TYPES[state],
        role=None,
        target_id=case_id,
    )
    return case_id
