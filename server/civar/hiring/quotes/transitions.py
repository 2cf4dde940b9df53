"""The steps that every change to a quote shares."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import lock_one
from civar.core.lifecycle import Actor
from civar.hiring.quotes.lifecycle import QUOTE_LIFECYCLE, QuoteAction
from civar.hiring.quotes.summaries import get_current_state
from civar.models.notification import NotificationType
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User
from civar.notifications.delivery import notify_users


async def lock_quote(session: AsyncSession, quote: Quote) -> QuoteRequest:
    """Lock the request of `quote`, which guards all of its quotes, and reload both rows."""
    quote_request = await lock_one(
        session, select(QuoteRequest).where(QuoteRequest.id == quote.request_id)
    )
    await session.refresh(quote)
    return quote_request


def apply_action(
    quote: Quote, quote_request: QuoteRequest, action: QuoteAction, actor: Actor
) -> None:
    current_state = get_current_state(quote, quote_request)
    quote.state = QUOTE_LIFECYCLE.get_next_state(current_state, action, actor)


async def notify_customer(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    quote_request: QuoteRequest,
    provider: User,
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
