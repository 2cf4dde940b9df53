from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from civar.access.sessions import CurrentModerator
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.moderation.decisions import history, reversal, service
from civar.moderation.decisions.schemas import (
    CaseDecisionInput,
    DecisionSummary,
    HidingInput,
    SuspensionInput,
)

router = APIRouter()


@router.post("/cases/{case_id}/decision")
async def decide_case(
    case_id: UUID, values: CaseDecisionInput, moderator: CurrentModerator, session: DatabaseSession
) -> DecisionSummary:
    return await service.decide_case(session, moderator=moderator, case_id=case_id, values=values)


@router.post("/hidden-content")
async def hide_content(
    values: HidingInput, moderator: CurrentModerator, session: DatabaseSession
) -> DecisionSummary:
    return await service.hide_content(session, moderator=moderator, values=values)


@router.post("/users/{user_id}/suspension")
async def suspend_user(
    user_id: UUID, values: SuspensionInput, moderator: CurrentModerator, session: DatabaseSession
) -> DecisionSummary:
    return await service.suspend_user(
        session, moderator=moderator, user_id=user_id, reason=values.reason
    )


@router.get("/decisions")
async def list_decisions(
    moderator: CurrentModerator,
    session: DatabaseSession,
    subject_id: Annotated[UUID | None, Query(alias="subjectId")] = None,
    cursor: Cursor = None,
) -> Page[DecisionSummary]:
    return await history.list_decisions(
        session, moderator=moderator, subject_id=subject_id, cursor=cursor
    )


@router.post("/decisions/{decision_id}/reversal")
async def reverse_decision(
    decision_id: UUID, moderator: CurrentModerator, session: DatabaseSession
) -> DecisionSummary:
    return await reversal.reverse_decision(session, moderator=moderator, decision_id=decision_id)
