from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.moderation import is_about_others
from civar.accounts.summaries import summarize_user
from civar.core.pagination import Page, fetch_page
from civar.models.moderation import Decision, DecisionAction
from civar.models.user import User
from civar.moderation.decisions.schemas import DecisionSummary
from civar.moderation.targets import Target

IS_SANCTION = Decision.action.in_((DecisionAction.HIDE, DecisionAction.SUSPEND))


def select_decisions() -> Select[Decision]:
    return select(Decision).options(
        joinedload(Decision.subject, innerjoin=True),
        joinedload(Decision.moderator, innerjoin=True),
        joinedload(Decision.reversed_by),
    )


def summarize_decision(decision: Decision) -> DecisionSummary:
    return DecisionSummary(
        id=decision.id,
        action=decision.action,
        target_type=decision.target_type,
        target_id=decision.target_id,
        case_id=decision.case_id,
        subject=summarize_user(decision.subject),
        moderator=summarize_user(decision.moderator),
        reason=decision.reason,
        excerpt=decision.excerpt,
        created_at=decision.created_at,
        reversed_at=decision.reversed_at,
        reversed_by=summarize_user(decision.reversed_by) if decision.reversed_by else None,
    )


async def record_decision(
    session: AsyncSession,
    action: DecisionAction,
    target: Target,
    *,
    moderator: User,
    subject: User,
    case_id: UUID | None = None,
    reason: str | None = None,
) -> DecisionSummary:
    has_excerpt = target.id != subject.id and subject.erased_at is None
    decision = Decision(
        action=action,
        target_type=target.type,
        target_id=target.id,
        subject=subject,
        reviewed_provider_id=target.reviewed_provider_id,
        case_id=case_id,
        moderator=moderator,
        reason=reason,
        excerpt=target.build_snapshot().build_excerpt() if has_excerpt else None,
        reversed_by=None,
    )
    session.add(decision)
    await session.flush()
    return summarize_decision(decision)


async def list_decisions(
    session: AsyncSession, *, moderator: User, subject_id: UUID | None, cursor: str | None
) -> Page[DecisionSummary]:
    statement = select_decisions().where(is_about_others(Decision, moderator.id))
    if subject_id:
        statement = statement.where(Decision.subject_id == subject_id)
    return await fetch_page(
        session,
        statement,
        sort_keys=(Decision.created_at, Decision.id),
        cursor=cursor,
        build_item=summarize_decision,
    )
