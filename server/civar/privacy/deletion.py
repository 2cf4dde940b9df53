"""The deletion request, which hides an account until `erasure` empties it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.users import lock_account
from civar.accounts.schemas import Account
from civar.accounts.service import ERASURE_DELAY, get_account
from civar.core.clock import get_now
from civar.core.errors import UnauthenticatedError
from civar.hiring.jobs.service import cancel_active_jobs
from civar.hiring.quote_requests.service import cancel_open_requests
from civar.models.user import User
from civar.moderation.restriction import apply_account_status
from civar.privacy.errors import ErasureDueError


async def lock_own_account(session: AsyncSession, user_id: UUID) -> User:
    user = await lock_account(session, user_id)
    if user is None or user.erased_at:
        raise UnauthenticatedError
    return user


async def request_deletion(session: AsyncSession, *, user_id: UUID) -> Account:
    """A repeated request keeps the first erasure date."""
    user = await lock_own_account(session, user_id)
    if user.deletion_requested_at is None:
        user.deletion_requested_at = get_now()
        await cancel_open_requests(session, customer=user)
        await cancel_active_jobs(session, user=user)
        await apply_account_status(session, user=user)
    return await get_account(session, user=user)


async def request_deletion_by_email(session: AsyncSession, *, email: str) -> Account | None:
    user_id = await session.scalar(select(User.id).where(User.auth_subject == email))
    return await request_deletion(session, user_id=user_id) if user_id else None


async def cancel_deletion(session: AsyncSession, *, user_id: UUID) -> Account:
    user = await lock_own_account(session, user_id)
    if user.deletion_requested_at and user.deletion_requested_at + ERASURE_DELAY <= get_now():
        raise ErasureDueError
    user.deletion_requested_at = None
    await apply_account_status(session, user=user)
    return await get_account(session, user=user)
