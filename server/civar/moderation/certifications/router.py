from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentModerator
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.moderation.certifications import service
from civar.moderation.certifications.schemas import CertificationDecisionInput, PendingCertification
from civar.moderation.decisions.schemas import DecisionSummary

router = APIRouter(prefix="/certifications")


@router.get("")
async def list_pending_certifications(
    moderator: CurrentModerator, session: DatabaseSession, cursor: Cursor = None
) -> Page[PendingCertification]:
    return await service.list_pending_certifications(session, moderator=moderator, cursor=cursor)


@router.post("/{item_id}/decision")
async def decide_certification(
    item_id: UUID,
    values: CertificationDecisionInput,
    moderator: CurrentModerator,
    session: DatabaseSession,
) -> DecisionSummary:
    return await service.decide_certification(
        session, moderator=moderator, item_id=item_id, values=values
    )
