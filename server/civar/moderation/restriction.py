"""The effects that a suspension and a deletion request share."""

from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.events import UserEvent, queue_event
from civar.core.schemas import Schema
from civar.hiring.quotes.withdrawal import withdraw_sent_quotes
from civar.models.user import User, UserStatus
from civar.providers.listing import lock_profile, refresh_listing

ACCOUNT_EVENT = "account:updated"


class AccountStatusChange(Schema):
    status: UserStatus


async def apply_account_status(session: AsyncSession, *, user: User) -> None:
    """Apply a change of `user.status`, in either direction, to quotes, search and open apps.

    The caller holds `lock_account`. This locks quote requests and then the provider profile.
    """
    if user.status is not UserStatus.ACTIVE:
        await withdraw_sent_quotes(session, provider=user)
    if profile := await lock_profile(session, user.id):
        refresh_listing(profile)
    queue_event(
        session, UserEvent([user.id], ACCOUNT_EVENT, AccountStatusChange(status=user.status))
    )
