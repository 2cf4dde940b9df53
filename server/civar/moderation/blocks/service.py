"""Features apply a block through the predicates of `access.users`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.contacts import select_visible_user
from civar.access.loading import load_one
from civar.access.users import OwnAccountError
from civar.accounts.summaries import summarize_customer, summarize_user
from civar.core.pagination import Page, fetch_page
from civar.hiring.quotes.withdrawal import withdraw_matching_quotes
from civar.models.provider import ProviderProfile
from civar.models.user import Block, User
from civar.moderation.blocks.schemas import BlockedUser


async def block_user(session: AsyncSession, *, user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise OwnAccountError
    await load_one(session, select_visible_user(user.id, blocked_id))
    await session.execute(
        insert(Block).values(blocker_id=user.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    # A sent quote would keep counting on its request and notify one party of the other's actions.
    # Sorted, so that two users who block each other lock their requests in the same order.
    for provider_id, customer_id in sorted([(user.id, blocked_id), (blocked_id, user.id)]):
        await withdraw_matching_quotes(session, provider_id=provider_id, customer_id=customer_id)


async def unblock_user(session: AsyncSession, *, user: User, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == user.id, Block.blocked_id == blocked_id)
    )


def summarize_blocked_user(user: User, is_provider: bool, blocked_at: datetime) -> BlockedUser:
    summary = summarize_user(user) if is_provider else summarize_customer(user)
    return BlockedUser(**dict(summary), blocked_at=blocked_at)


async def list_blocked_users(
    session: AsyncSession, *, user: User, cursor: str | None
) -> Page[BlockedUser]:
    is_provider = exists().where(ProviderProfile.user_id == User.id)
    return await fetch_page(
        session,
        select(User, is_provider, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user.id),
        sort_keys=(Block.created_at, Block.blocked_id),
        cursor=cursor,
        build_item=summarize_blocked_user,
    )
