from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.loading import load_row
from civar.access.moderation import is_about_others
from civar.accounts.summaries import summarize_user
from civar.core.parameters import VIEWER_ID
from civar.models.moderation import Decision, ModerationCase, Report
from civar.models.user import User
from civar.moderation.cases.context import get_review_context, list_context_messages
from civar.moderation.cases.queue import select_cases, summarize_case
from civar.moderation.cases.schemas import CaseDetail, CaseReport
from civar.moderation.decisions.history import IS_SANCTION, select_decisions, summarize_decision
from civar.moderation.decisions.service import list_allowed_actions

MAX_REPORT_COUNT = 50
MAX_SANCTION_COUNT = 10


@cache
def select_case() -> Select[ModerationCase, dict[str, Any], int]:
    return select_cases(VIEWER_ID).where(ModerationCase.id == bindparam("case_id"))


@cache
def select_reports() -> Select[Report]:
    return (
        select(Report)
        .options(joinedload(Report.reporter, innerjoin=True))
        .where(Report.case_id == bindparam("case_id"))
        .order_by(Report.created_at, Report.id)
        .limit(MAX_REPORT_COUNT)
    )


@cache
def select_sanctions() -> Select[Decision]:
    return (
        select_decisions()
        .where(
            Decision.subject_id == bindparam("subject_id"),
            IS_SANCTION,
            is_about_others(Decision, VIEWER_ID),
        )
        .order_by(Decision.created_at.desc())
        .limit(MAX_SANCTION_COUNT)
    )


async def get_case(session: AsyncSession, *, moderator: User, case_id: UUID) -> CaseDetail:
    case, snapshot, sanction_count = await load_row(
        session, select_case(), {"viewer_id": moderator.id, "case_id": case_id}
    )
    reports = await session.scalars(select_reports(), {"case_id": case_id})
    sanctions = await session.scalars(
        select_sanctions(), {"viewer_id": moderator.id, "subject_id": case.subject_id}
    )
    return CaseDetail(
        **dict(summarize_case(case, snapshot, sanction_count)),
        reports=[
            CaseReport(
                id=report.id,
                reporter=summarize_user(report.reporter),
                reason=report.reason,
                details=report.details,
                snapshot=None if report.snapshot == snapshot else report.snapshot,
                created_at=report.created_at,
            )
            for report in reports
        ],
        messages=await list_context_messages(session, case),
        review=await get_review_context(session, case),
        sanctions=[summarize_decision(decision) for decision in sanctions],
        allowed_actions=list_allowed_actions(case, case.subject),
    )
