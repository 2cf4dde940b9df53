"""The providers who are notified of a new request. Every matching provider sees it in Leads."""

from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from civar.models.notification import NotificationType
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role
from civar.notifications.delivery import notify_users
from civar.search.service import find_covering_provider_ids

MAX_NOTIFIED_PROVIDER_COUNT = 50


async def find_recipient_ids(session: AsyncSession, quote_request: QuoteRequest) -> set[UUID]:
    find_nearest_ids = partial(
        find_covering_provider_ids,
        session,
        service_id=quote_request.service_id,
        lat=quote_request.lat,
        lng=quote_request.lng,
        customer_id=quote_request.customer_id,
        limit=MAX_NOTIFIED_PROVIDER_COUNT,
    )
    provider_ids = await find_nearest_ids(available_only=True) if quote_request.is_urgent else []
    if len(provider_ids) < MAX_NOTIFIED_PROVIDER_COUNT:
        provider_ids = list(dict.fromkeys(provider_ids + await find_nearest_ids()))

    recipient_ids = set(provider_ids[:MAX_NOTIFIED_PROVIDER_COUNT])
    if quote_request.invited_provider_id:
        recipient_ids.add(quote_request.invited_provider_id)
    return recipient_ids


async def notify_matching_providers(session: AsyncSession, quote_request: QuoteRequest) -> None:
    await notify_users(
        session,
        user_ids=list(await find_recipient_ids(session, quote_request)),
        notification_type=(
            NotificationType.URGENT_LEAD_RECEIVED
            if quote_request.is_urgent
            else NotificationType.LEAD_RECEIVED
        ),
        role=Role.PROVIDER,
        target_id=quote_request.id,
        service_id=quote_request.service_id,
    )
