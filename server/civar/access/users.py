from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from civar.core.errors import ForbiddenError
from civar.core.localization import LocalizedText
from civar.models.user import Block, User

UserId = UUID | SQLColumnExpression[UUID]

OtherUser = aliased(User, name="other_users")

# Serializes status changes, because each goes on to lock rows that two users share. It is first in
# the lock order: its holder waits for user rows.
STATUS_CHANGE_LOCK = select(func.pg_advisory_xact_lock(func.hashtext("account_status")))


class OwnAccountError(ForbiddenError):
    code = "own_account"
    user_message = LocalizedText(
        tr="Bunu kendi hesabınla yapamazsın.", en="You can't do this with your own account."
    )


class CounterpartUnavailableError(ForbiddenError):
    """The other user is blocked, suspended or being deleted. The response does not say which."""

    code = "counterpart_unavailable"
    user_message = LocalizedText(
        tr="Bu kullanıcıya şu an ulaşılamıyor.", en="This person can't be reached right now."
    )


def is_active(user: type[User] = User) -> ColumnElement[bool]:
    """Match active rows of `user`, which is `User` or an alias of it in the statement."""
    return and_(user.suspended_at.is_(None), user.deletion_requested_at.is_(None))


def is_unblocked(first_id: UserId, second_id: UserId) -> ColumnElement[bool]:
    return and_(
        *(
            ~exists()
            .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
            .correlate_except(Block)
            for blocker_id, blocked_id in ((first_id, second_id), (second_id, first_id))
        )
    )


def is_reachable(other_id: UserId, viewer_id: UserId) -> ColumnElement[bool]:
    """Match if the user `other_id` is active, and neither of the two blocks the other."""
    is_other_active = (
        exists().where(OtherUser.id == other_id, is_active(OtherUser)).correlate_except(OtherUser)
    )
    return and_(is_other_active, is_unblocked(other_id, viewer_id))


def select_locked_counterpart(counterpart_id: UserId, user_id: UserId) -> Select[User]:
    """Select `counterpart_id` if reachable, with a lock that conflicts only with `lock_account`."""
    return (
        select(User)
        .where(User.id == counterpart_id, is_active(), is_unblocked(User.id, user_id))
        .with_for_update(read=True, key_share=True, of=User)
    )


LOCKED_COUNTERPART = select_locked_counterpart(bindparam("id"), bindparam("user_id"))


async def lock_counterpart(session: AsyncSession, *, user: User, counterpart_id: UUID) -> User:
    """Load the user whom `user` contacts or hires, and keep them active until the commit."""
    if counterpart_id == user.id:
        raise OwnAccountError
    counterpart = await session.scalar(
        LOCKED_COUNTERPART, {"id": counterpart_id, "user_id": user.id}
    )
    if counterpart is None:
        raise CounterpartUnavailableError
    return counterpart


async def lock_account(session: AsyncSession, user_id: UUID) -> User | None:
    """Wait for the writes by and to `user_id`, and block new ones, before a status change."""
    await session.execute(STATUS_CHANGE_LOCK)
    return await session.get(User, user_id, with_for_update=True, populate_existing=True)
