from sqlalchemy.ext.asyncio import AsyncSession

from civar.models.notification import NotificationType
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User
from civar.notifications.delivery import notify_users


async def notify_customer(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    quote_request: QuoteRequest,
    provider: User | None = None,
) -> None:
    await notify_users(
        session,
        user_ids=[quote_request.customer_id],
        notification_type=notification_type,
        role=Role.CUSTOMER,
        target_id=quote_request.id,
        actor=provider,
        service_id=quote_request.service_id,
    )
