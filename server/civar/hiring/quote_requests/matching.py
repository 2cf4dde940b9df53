from sqlalchemy.ext.asyncio import AsyncSession

from civar.models.notification import NotificationType
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role
from civar.notifications.delivery import notify_users


async def notify_matching_providers(session: AsyncSession, quote_request: QuoteRequest) -> None:
    invited_id = quote_request.invited_provider_id
    await notify_users(
        session,
        user_ids=[invited_id] if invited_id else [],
        notification_type=NotificationType.LEAD_RECEIVED,
        role=Role.PROVIDER,
        target_id=quote_request.id,
        service_id=quote_request.service_id,
    )
