from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentUser
from civar.core.runtime import DatabaseSession
from civar.hiring.jobs.schemas import JobDetail
from civar.hiring.price_changes import service
from civar.hiring.price_changes.lifecycle import PriceChangeAction
from civar.hiring.price_changes.schemas import PriceChangeInput

router = APIRouter(tags=["price changes"])


@router.post("/jobs/{job_id}/price-changes", status_code=201)
async def request_price_change(
    job_id: UUID, body: PriceChangeInput, user: CurrentUser, session: DatabaseSession
) -> JobDetail:
    return await service.request_price_change(session, user=user, job_id=job_id, body=body)


@router.post("/price-changes/{price_change_id}/approve")
async def approve_price_change(
    price_change_id: UUID, user: CurrentUser, session: DatabaseSession
) -> JobDetail:
    return await service.decide_price_change(
        session, user=user, price_change_id=price_change_id, action=PriceChangeAction.APPROVE
    )


@router.post("/price-changes/{price_change_id}/decline")
async def decline_price_change(
    price_change_id: UUID, user: CurrentUser, session: DatabaseSession
) -> JobDetail:
    return await service.decide_price_change(
        session, user=user, price_change_id=price_change_id, action=PriceChangeAction.DECLINE
    )
