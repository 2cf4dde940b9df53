from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from civar.access.sessions import CurrentCustomer
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.hiring.quote_requests import queries, service
from civar.hiring.quote_requests.schemas import (
    QuoteRequestCreate,
    QuoteRequestDetail,
    QuoteRequestListItem,
    QuoteRequestUpdate,
)
from civar.models.quote_request import QuoteRequestState

router = APIRouter(tags=["quote requests"])


@router.post("/requests", status_code=201)
async def create_quote_request(
    body: QuoteRequestCreate, customer: CurrentCustomer, session: DatabaseSession
) -> QuoteRequestDetail:
    return await service.create_quote_request(session, customer=customer, body=body)


@router.get("/requests")
async def list_quote_requests(
    customer: CurrentCustomer,
    session: DatabaseSession,
    states: Annotated[list[QuoteRequestState], Query(alias="state", default_factory=list)],
    cursor: Cursor = None,
) -> Page[QuoteRequestListItem]:
    return await queries.list_quote_requests(
        session, customer=customer, states=states, cursor=cursor
    )


@router.get("/requests/{request_id}")
async def get_quote_request(
    request_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> QuoteRequestDetail:
    return await queries.get_quote_request(session, customer=customer, request_id=request_id)


@router.put("/requests/{request_id}")
async def update_quote_request(
    request_id: UUID, body: QuoteRequestUpdate, customer: CurrentCustomer, session: DatabaseSession
) -> QuoteRequestDetail:
    return await service.update_quote_request(
        session, customer=customer, request_id=request_id, body=body
    )


@router.post("/requests/{request_id}/cancel")
async def cancel_quote_request(
    request_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> QuoteRequestDetail:
    return await service.cancel_quote_request(session, customer=customer, request_id=request_id)


@router.post("/requests/{request_id}/still-needed")
async def confirm_still_needed(
    request_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> QuoteRequestDetail:
    return await service.confirm_still_needed(session, customer=customer, request_id=request_id)
