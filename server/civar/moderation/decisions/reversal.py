from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one, lock_one
from civar.access.moderation import check_about_others
from civar.core.clock import get_now
from civar.models.moderation import Decision, DecisionAction, ModerationCase, ReportState
from civar.models.portfolio import CertificationState, PortfolioItem
from civar.models.user import User
from civar.moderation.certifications.service import CERTIFICATION_OUTCOMES
from civar.moderation.decisions.effects import lock_subject, set_hidden, set_suspension
from civar.moderation.decisions.errors import (
    AlreadyReversedError,
    CaseAlreadyOpenError,
    CertificationChangedError,
)
from civar.moderation.decisions.history import IS_SANCTION, select_decisions, summarize_decision
from civar.moderation.decisions.schemas import DecisionSummary
from civar.moderation.targets import find_target
from civar.providers.listing import lock_existing_profile
from civar.providers.portfolio.service import refresh_verified


def is_in_effect_on_same_target(decision: Decision) -> ColumnElement[bool]:
    return and_(
        Decision.subject_id == decision.subject_id,
        Decision.target_type == decision.target_type,
        Decision.target_id == decision.target_id,
        Decision.reversed_at.is_(None),
    )


async def reverse_decision(
    session: AsyncSession, *, moderator: User, decision_id: UUID
) -> DecisionSummary:
    select_decision = select_decisions().where(Decision.id == decision_id)
    decision = await load_one(session, select_decision)
    check_about_others(
        moderator.id,
        subject_id=decision.subject_id,
        reviewed_provider_id=decision.reviewed_provider_id,
    )
    subject = await lock_subject(session, decision.subject_id, decision.action)
    decision = await lock_one(session, select_decision)
    if decision.reversed_at:
        raise AlreadyReversedError

    match decision.action:
        case DecisionAction.HIDE:
            if target := await find_target(session, decision.target_type, decision.target_id):
                await set_hidden(session, target, is_hidden=False)
        case DecisionAction.SUSPEND:
            await set_suspension(session, subject, reason=None)
        case DecisionAction.DISMISS:
            await reopen_case(session, decision)
        case DecisionAction.VERIFY | DecisionAction.REJECT:
            await reset_certification(session, decision)

    # Several cases can lead to the same sanction, and one reversal lifts it for all of them.
    is_same_sanction = IS_SANCTION & (Decision.action == decision.action)
    await session.execute(
        update(Decision)
        .where(
            is_in_effect_on_same_target(decision), (Decision.id == decision_id) | is_same_sanction
        )
        .values(reversed_at=get_now(), reversed_by_id=moderator.id)
    )
    return summarize_decision(await lock_one(session, select_decision))


async def reopen_case(session: AsyncSession, decision: Decision) -> None:
    try:
        await session.execute(
            update(ModerationCase)
            .where(ModerationCase.id == decision.case_id)
            .values(state=ReportState.OPEN)
        )
    except IntegrityError as exception:
        raise CaseAlreadyOpenError from exception


async def reset_certification(session: AsyncSession, decision: Decision) -> None:
    """Return the certification to the queue, unless it was edited after `decision`."""
    profile = await lock_existing_profile(session, decision.subject_id)
    has_later_decision = exists().where(
        is_in_effect_on_same_target(decision),
        Decision.action.in_(CERTIFICATION_OUTCOMES),
        Decision.created_at > decision.created_at,
    )
    decided_state, _ = CERTIFICATION_OUTCOMES[decision.action]
    item = await session.scalar(
        select(PortfolioItem).where(
            PortfolioItem.id == decision.target_id,
            PortfolioItem.certification_state == decided_state,
            ~has_later_decision,
        )
    )
    if item is None:
        raise CertificationChangedError
    item.certification_state = CertificationState.PENDING
    await refresh_verified(session, profile)
