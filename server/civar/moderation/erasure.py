from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.models.moderation import Decision, ModerationCase, Report, ReportState, TargetType
from civar.models.user import Block


async def erase_moderation_data(session: AsyncSession, *, user_id: UUID) -> None:
    """Erase the text that `user_id` wrote or that describes them, and their blocks. Idempotent.

    A case's context is read from the live rows, so no copy of it needs erasing.
    """
    is_about_user = or_(
        ModerationCase.subject_id == user_id, ModerationCase.reviewed_provider_id == user_id
    )
    case_ids = select(ModerationCase.id).where(ModerationCase.subject_id == user_id)
    await session.execute(
        update(Report).where(Report.case_id.in_(case_ids)).values(snapshot={}, photo_ids=[])
    )
    for condition in (
        Report.case_id.in_(select(ModerationCase.id).where(is_about_user)),
        Report.reporter_id == user_id,
    ):
        await session.execute(update(Report).where(condition).values(details=None))
    # Reviews outlive their author, so their cases still need a decision.
    await session.execute(
        update(ModerationCase)
        .where(
            ModerationCase.subject_id == user_id,
            ModerationCase.state == ReportState.OPEN,
            ModerationCase.target_type != TargetType.REVIEW,
        )
        .values(state=ReportState.ACTIONED)
    )
    await session.execute(
        update(Decision).where(Decision.subject_id == user_id).values(reason=None, excerpt=None)
    )
    await session.execute(
        delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id))
    )
