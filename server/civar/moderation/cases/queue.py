from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.moderation import is_about_others
from civar.access.users import UserId
from civar.accounts.summaries import summarize_user
from civar.core.counting import build_bounded_count
from civar.core.pagination import Page, fetch_page
from civar.models.moderation import IS_OPEN, Decision, ModerationCase, Report, TargetType
from civar.models.user import User
from civar.moderation.cases.schemas import CaseSummary, OpenCounts
from civar.moderation.certifications.service import select_pending_certifications
from civar.moderation.decisions.history import IS_SANCTION

MAX_OPEN_COUNT = 100

FIRST_SNAPSHOT = (
    select(Report.snapshot)
    .where(Report.case_id == ModerationCase.id)
    .order_by(Report.created_at, Report.id)
    .limit(1)
    .scalar_subquery()
)
SANCTION_COUNT = (
    select(func.count())
    .where(
        Decision.subject_id == ModerationCase.subject_id,
        IS_SANCTION,
        Decision.reversed_at.is_(None),
    )
    .scalar_subquery()
)


def select_cases(moderator_id: UserId) -> Select[ModerationCase, dict[str, Any], int]:
    return (
        select(ModerationCase, FIRST_SNAPSHOT, SANCTION_COUNT)
        .options(joinedload(ModerationCase.subject, innerjoin=True))
        .where(is_about_others(ModerationCase, moderator_id))
    )


def summarize_case(
    case: ModerationCase, snapshot: dict[str, Any], sanction_count: int
) -> CaseSummary:
    return CaseSummary(
        id=case.id,
        target_type=case.target_type,
        target_id=case.target_id,
        state=case.state,
        subject=summarize_user(case.subject),
        subject_status=case.subject.status,
        snapshot=snapshot,
        reasons=case.reasons,
        report_count=case.report_count,
        sanction_count=sanction_count,
        created_at=case.created_at,
    )


async def list_open_cases(
    session: AsyncSession, *, moderator: User, target_type: TargetType | None, cursor: str | None
) -> Page[CaseSummary]:
    statement = select_cases(moderator.id).where(IS_OPEN)
    if target_type:
        statement = statement.where(ModerationCase.target_type == target_type)
    return await fetch_page(
        session,
        statement,
        sort_keys=(ModerationCase.created_at, ModerationCase.id),
        cursor=cursor,
        build_item=summarize_case,
        is_descending=False,
    )


async def count_open_items(session: AsyncSession, *, moderator: User) -> OpenCounts:
    cases = select(ModerationCase).where(IS_OPEN, is_about_others(ModerationCase, moderator.id))
    result = await session.execute(
        select(
            build_bounded_count(cases, MAX_OPEN_COUNT).label("case_count"),
            build_bounded_count(select_pending_certifications(moderator.id), MAX_OPEN_COUNT).label(
                "certification_count"
            ),
        )
    )
    return OpenCounts.model_validate(result.one())
