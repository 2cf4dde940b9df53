from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from civar.access.sessions import CurrentModerator
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.models.moderation import TargetType
from civar.moderation.cases import detail, queue
from civar.moderation.cases.schemas import CaseDetail, CaseSummary, OpenCounts

router = APIRouter()


@router.get("/open-counts")
async def count_open_items(moderator: CurrentModerator, session: DatabaseSession) -> OpenCounts:
    return await queue.count_open_items(session, moderator=moderator)


@router.get("/cases")
async def list_open_cases(
    moderator: CurrentModerator,
    session: DatabaseSession,
    target_type: Annotated[TargetType | None, Query(alias="targetType")] = None,
    cursor: Cursor = None,
) -> Page[CaseSummary]:
    return await queue.list_open_cases(
        session, moderator=moderator, target_type=target_type, cursor=cursor
    )


@router.get("/cases/{case_id}")
async def get_case(
    case_id: UUID, moderator: CurrentModerator, session: DatabaseSession
) -> CaseDetail:
    return await detail.get_case(session, moderator=moderator, case_id=case_id)
