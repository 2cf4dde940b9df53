from fastapi import APIRouter, status

from civar.access.sessions import CurrentUser
from civar.core.runtime import DatabaseSession
from civar.moderation.reports import service
from civar.moderation.reports.schemas import OwnReport, ReportCreate

router = APIRouter()


@router.post("/reports", status_code=status.HTTP_201_CREATED)
async def create_report(
    values: ReportCreate, user: CurrentUser, session: DatabaseSession
) -> OwnReport:
    return await service.create_report(session, user=user, values=values)
