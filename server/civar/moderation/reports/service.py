from uuid import UUID

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.rate_limits import REPORT_LIMIT, consume_rate_limit
from civar.access.users import OwnAccountError
from civar.core.errors import InvalidFieldsError
from civar.models.moderation import IS_OPEN, ModerationCase, Report, ReportReason, ReportState
from civar.models.user import User
from civar.moderation.reports.errors import REASON_RESERVED_FOR_PROVIDER, AlreadyReportedError
from civar.moderation.reports.schemas import OwnReport, ReportCreate
from civar.moderation.reports.visibility import load_visible_target
from civar.moderation.targets import Target


async def create_report(session: AsyncSession, *, user: User, values: ReportCreate) -> OwnReport:
    if values.target_id == user.id:
        raise OwnAccountError
    target = await load_visible_target(
        session, viewer_id=user.id, target_type=values.target_type, target_id=values.target_id
    )
    if target.subject_id == user.id:
        raise OwnAccountError
    if values.reason is ReportReason.JOB_NOT_DONE and target.reviewed_provider_id != user.id:
        raise InvalidFieldsError({"reason": REASON_RESERVED_FOR_PROVIDER})

    await consume_rate_limit(session, REPORT_LIMIT, user.id)
    report_id = await session.scalar(
        insert(Report)
        .values(
            case_id=await upsert_open_case(session, target, values.reason),
            reporter_id=user.id,
            reason=values.reason,
            details=values.details,
            snapshot=target.build_snapshot().model_dump(exclude_defaults=True),
            photo_ids=target.photo_ids,
        )
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id is None:
        raise AlreadyReportedError
    return OwnReport(
        id=report_id,
        reporter_id=user.id,
        target_type=target.type,
        target_id=target.id,
        reason=values.reason,
        state=ReportState.OPEN,
    )


async def upsert_open_case(session: AsyncSession, target: Target, reason: ReportReason) -> UUID:
    """Count one report in the open case of `target`, and return the case's id."""
    reasons = ModerationCase.reasons
    result = await session.execute(
        insert(ModerationCase)
        .values(
            target_type=target.type,
            target_id=target.id,
            subject_id=target.subject_id,
            reviewed_provider_id=target.reviewed_provider_id,
            reasons=[reason],
        )
        .on_conflict_do_update(
            index_elements=[ModerationCase.target_id, ModerationCase.target_type],
            index_where=IS_OPEN,
            set_={
                "report_count": ModerationCase.report_count + 1,
                "reasons": case(
                    (reasons.contains([reason]), reasons), else_=reasons.concat([reason])
                ),
            },
        )
        .returning(ModerationCase.id)
    )
    return result.scalar_one()
