from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import add_row_lock, load_one, lock_one
from civar.access.providers import select_visible_provider
from civar.access.quote_requests import is_open, select_own_quote_request
from civar.access.rate_limits import QUOTE_REQUEST_LIMIT, consume_rate_limit
from civar.access.users import lock_counterpart
from civar.core.clock import get_now
from civar.core.lifecycle import Actor
from civar.hiring.quote_requests.columns import build_column_values
from civar.hiring.quote_requests.errors import RequestAlreadyQuotedError
from civar.hiring.quote_requests.lifecycle import QuoteRequestAction, apply_transition
from civar.hiring.quote_requests.matching import notify_matching_providers
from civar.hiring.quote_requests.queries import get_quote_request
from civar.hiring.quote_requests.schemas import (
    QuoteRequestCreate,
    QuoteRequestDetail,
    QuoteRequestUpdate,
)
from civar.models.photo import AttachmentType
from civar.models.quote_request import QuoteRequest
from civar.models.user import User
from civar.photos.attachments import attach_photos, detach_photos

OPEN_DURATION = timedelta(days=30)


async def create_quote_request(
    session: AsyncSession, *, customer: User, body: QuoteRequestCreate
) -> QuoteRequestDetail:
    """Create a request, or return the one that an earlier call stored with `body.client_id`."""
    select_stored_id = select(QuoteRequest.id).where(
        QuoteRequest.customer_id == customer.id, QuoteRequest.client_id == body.client_id
    )
    request_id = await session.scalar(select_stored_id) if body.client_id else None
    if request_id is None:
        quote_request = await insert_quote_request(session, customer=customer, body=body)
        request_id = (
            quote_request.id if quote_request else await load_one(session, select_stored_id)
        )
    return await get_quote_request(session, customer=customer, request_id=request_id)


async def insert_quote_request(
    session: AsyncSession, *, customer: User, body: QuoteRequestCreate
) -> QuoteRequest | None:
    """Return None if a concurrent transaction stored `body.client_id` first."""
    column_values = build_column_values(body.service_id, body)
    if body.provider_id:
        await lock_counterpart(session, user=customer, counterpart_id=body.provider_id)
        await load_one(session, select_visible_provider(customer.id, body.provider_id))
    await consume_rate_limit(session, QUOTE_REQUEST_LIMIT, customer.id)

    now = get_now()
    quote_request = await session.scalar(
        insert(QuoteRequest)
        .values(
            customer_id=customer.id,
            client_id=body.client_id,
            service_id=body.service_id,
            invited_provider_id=body.provider_id,
            created_at=now,
            expires_at=now + OPEN_DURATION,
            **column_values,
        )
        .on_conflict_do_nothing(index_elements=["customer_id", "client_id"])
        .returning(QuoteRequest)
    )
    if quote_request:
        await attach_request_photos(session, quote_request)
        await notify_matching_providers(session, quote_request)
    return quote_request


async def attach_request_photos(session: AsyncSession, quote_request: QuoteRequest) -> None:
    await attach_photos(
        session,
        owner_id=quote_request.customer_id,
        photo_ids=quote_request.photo_ids,
        attachment_type=AttachmentType.QUOTE_REQUEST,
        attachment_id=quote_request.id,
        field_name="photoUrls",
    )


async def update_quote_request(
    session: AsyncSession, *, customer: User, request_id: UUID, body: QuoteRequestUpdate
) -> QuoteRequestDetail:
    quote_request = await lock_one(session, select_own_quote_request(customer.id, request_id))
    await apply_transition(
        session, quote_request=quote_request, action=QuoteRequestAction.EDIT, actor=Actor.CUSTOMER
    )
    if quote_request.first_quoted_at:
        raise RequestAlreadyQuotedError
    for name, value in build_column_values(quote_request.service_id, body).items():
        setattr(quote_request, name, value)
    await detach_photos(session, attachment_id=request_id)
    await attach_request_photos(session, quote_request)
    return await get_quote_request(session, customer=customer, request_id=request_id)


async def cancel_quote_request(
    session: AsyncSession, *, customer: User, request_id: UUID
) -> QuoteRequestDetail:
    quote_request = await lock_one(session, select_own_quote_request(customer.id, request_id))
    await apply_transition(
        session, quote_request=quote_request, action=QuoteRequestAction.CANCEL, actor=Actor.CUSTOMER
    )
    return await get_quote_request(session, customer=customer, request_id=request_id)


async def confirm_still_needed(
    session: AsyncSession, *, customer: User, request_id: UUID
) -> QuoteRequestDetail:
    quote_request = await lock_one(session, select_own_quote_request(customer.id, request_id))
    quote_request.need_confirmed_at = get_now()
    return await get_quote_request(session, customer=customer, request_id=request_id)


async def cancel_open_requests(session: AsyncSession, *, customer: User) -> None:
    open_requests = select(QuoteRequest).where(QuoteRequest.customer_id == customer.id, is_open())
    quote_requests = await session.scalars(add_row_lock(open_requests.order_by(QuoteRequest.id)))
    for quote_request in quote_requests.all():
        await apply_transition(
            session,
            quote_request=quote_request,
            action=QuoteRequestAction.CANCEL,
            actor=Actor.CUSTOMER,
        )
