from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one, lock_one
from civar.access.moderation import check_about_others
from civar.core.errors import InvalidFieldsError, NotFoundError
from civar.core.lifecycle import InvalidTransitionError
from civar.core.validation import REQUIRED
from civar.models.moderation import DecisionAction, ModerationCase, ReportState, TargetType
from civar.models.user import User
from civar.moderation.decisions.effects import (
    close_open_case,
    lock_subject,
    set_hidden,
    set_suspension,
)
from civar.moderation.decisions.errors import AlreadyDecidedError
from civar.moderation.decisions.history import record_decision
from civar.moderation.decisions.schemas import CaseDecisionInput, DecisionSummary, HidingInput
from civar.moderation.targets import Target, build_user_target, find_target


def list_allowed_actions(case: ModerationCase, subject: User) -> list[DecisionAction]:
    preconditions = {
        DecisionAction.DISMISS: True,
        DecisionAction.HIDE: case.target_type is not TargetType.USER,
        DecisionAction.SUSPEND: subject.erased_at is None,
    }
    is_open = case.state is ReportState.OPEN
    return [action for action, is_met in preconditions.items() if is_open and is_met]


async def decide_case(
    session: AsyncSession, *, moderator: User, case_id: UUID, values: CaseDecisionInput
) -> DecisionSummary:
    """A suspension over reported content also hides it, as a decision of its own."""
    action = DecisionAction(values.action)
    if action is DecisionAction.SUSPEND and values.reason is None:
        raise InvalidFieldsError({"reason": REQUIRED})
    select_case = select(ModerationCase).where(ModerationCase.id == case_id)
    case = await load_one(session, select_case)
    check_about_others(
        moderator.id, subject_id=case.subject_id, reviewed_provider_id=case.reviewed_provider_id
    )
    subject = await lock_subject(session, case.subject_id, action)
    case = await lock_one(session, select_case)
    if case.state is not ReportState.OPEN:
        raise AlreadyDecidedError
    if action not in list_allowed_actions(case, subject):
        raise InvalidTransitionError(state=case.state, action=action)

    # The author may have deleted the target since the report.
    target = await find_target(session, case.target_type, case.target_id) or Target(
        case.target_type, case.target_id, subject_id=subject.id, content={}
    )
    if action is DecisionAction.DISMISS:
        await close_open_case(session, target, ReportState.DISMISSED)
        return await record_decision(
            session, action, target, moderator=moderator, subject=subject, case_id=case_id
        )
    if action is DecisionAction.HIDE:
        return await apply_hiding(session, target, moderator=moderator, subject=subject)

    decision = await apply_suspension(
        session, moderator=moderator, subject=subject, reason=values.reason, case_id=case_id
    )
    if target.type is not TargetType.USER:
        await apply_hiding(session, target, moderator=moderator, subject=subject)
    return decision


async def hide_content(
    session: AsyncSession, *, moderator: User, values: HidingInput
) -> DecisionSummary:
    target = await load_content(session, values)
    check_about_others(
        moderator.id, subject_id=target.subject_id, reviewed_provider_id=target.reviewed_provider_id
    )
    subject = await lock_subject(session, target.subject_id, DecisionAction.HIDE)
    target = await load_content(session, values)
    if target.is_hidden:
        raise AlreadyDecidedError
    return await apply_hiding(session, target, moderator=moderator, subject=subject)


async def suspend_user(
    session: AsyncSession, *, moderator: User, user_id: UUID, reason: str
) -> DecisionSummary:
    check_about_others(moderator.id, subject_id=user_id)
    subject = await lock_subject(session, user_id, DecisionAction.SUSPEND)
    if subject.erased_at:
        raise NotFoundError
    if subject.suspended_at:
        raise AlreadyDecidedError
    return await apply_suspension(session, moderator=moderator, subject=subject, reason=reason)


async def load_content(session: AsyncSession, values: HidingInput) -> Target:
    target = await find_target(session, TargetType(values.target_type), values.target_id)
    if target is None:
        raise NotFoundError
    return target


async def apply_hiding(
    session: AsyncSession, target: Target, *, moderator: User, subject: User
) -> DecisionSummary:
    case_id = await close_open_case(session, target, ReportState.ACTIONED)
    await set_hidden(session, target, is_hidden=True)
    return await record_decision(
        session, DecisionAction.HIDE, target, moderator=moderator, subject=subject, case_id=case_id
    )


async def apply_suspension(
    session: AsyncSession,
    *,
    moderator: User,
    subject: User,
    reason: str | None,
    case_id: UUID | None = None,
) -> DecisionSummary:
    target = build_user_target(subject)
    user_case_id = await close_open_case(session, target, ReportState.ACTIONED)
    await set_suspension(session, subject, reason=reason)
    return await record_decision(
        session,
        DecisionAction.SUSPEND,
        target,
        moderator=moderator,
        subject=subject,
        case_id=case_id or user_case_id,
        reason=reason,
    )
