"""Erasure of an account. Each step can be repeated, and the last one marks the account erased."""

from uuid import UUID

from sqlalchemy import Executable, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.jobs import is_job_party
from civar.access.users import lock_account
from civar.chat.removal import erase_messages
from civar.core.clock import get_now
from civar.core.events import SessionEndedEvent, queue_event
from civar.core.runtime import Runtime
from civar.models.auth import AuthSession
from civar.models.job import Job, PriceChange
from civar.models.notification import Notification
from civar.models.photo import Photo
from civar.models.portfolio import PortfolioItem
from civar.models.provider import Favorite, ProviderProfile
from civar.models.quote import Quote
from civar.models.quote_request import LeadDismissal, QuoteRequest
from civar.models.review import Review
from civar.models.user import User
from civar.moderation.erasure import erase_moderation_data
from civar.photos.service import delete_photos


def build_erasure_statements(user_id: UUID) -> list[Executable]:
    """Rows of the user alone are deleted. Rows shared with another user lose the user's text."""
    provider_job_ids = select(Job.id).where(Job.provider_id == user_id)
    return [
        delete(QuoteRequest).where(QuoteRequest.customer_id == user_id),
        delete(LeadDismissal).where(LeadDismissal.provider_id == user_id),
        update(Quote).where(Quote.provider_id == user_id).values(message="", duration_text=""),
        update(Job).where(Job.customer_id == user_id).values(address=None, district=None),
        update(Job)
        .where(Job.provider_id == user_id)
        .values(quote_message=None, duration_text=None),
        update(Job)
        .where(is_job_party(user_id), Job.cancelled_by_id == user_id)
        .values(cancellation_reason=None),
        update(PriceChange).where(PriceChange.job_id.in_(provider_job_ids)).values(reason=""),
        update(Review)
        .where(Review.provider_id == user_id, Review.reply_text.is_not(None))
        .values(reply_text=None, replied_at=None),
        delete(PortfolioItem).where(PortfolioItem.provider_id == user_id),
        delete(ProviderProfile).where(ProviderProfile.user_id == user_id),
        delete(Favorite).where(
            or_(Favorite.customer_id == user_id, Favorite.provider_id == user_id)
        ),
        delete(Notification).where(
            or_(Notification.user_id == user_id, Notification.actor_id == user_id)
        ),
        update(User)
        .where(User.id == user_id)
        .values(
            auth_subject=None,
            display_name=None,
            roles=[],
            avatar_photo_id=None,
            push_token=None,
            suspension_reason=None,
            erased_at=get_now(),
        ),
    ]


async def end_sessions(session: AsyncSession, user_id: UUID) -> None:
    statement = delete(AuthSession).where(AuthSession.user_id == user_id).returning(AuthSession.id)
    for auth_session_id in await session.scalars(statement):
        queue_event(session, SessionEndedEvent(auth_session_id))


async def erase_account(runtime: Runtime, user_id: UUID) -> None:
    await delete_photos(runtime, condition=Photo.owner_id == user_id)
    async with runtime.database.begin() as session:
        await lock_account(session, user_id)
        await erase_moderation_data(session, user_id=user_id)
        for statement in build_erasure_statements(user_id):
            await session.execute(statement)
        await erase_messages(session, sender_id=user_id)
        await end_sessions(session, user_id)
