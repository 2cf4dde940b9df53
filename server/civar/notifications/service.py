from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.clock import get_now
from civar.core.counting import build_bounded_count
from civar.core.pagination import Page, fetch_page
from civar.models.notification import Notification
from civar.models.user import User
from civar.notifications.schemas import NotificationSummary, UnreadNotificationCount
from civar.notifications.summaries import summarize_notification

MAX_UNREAD_COUNT = 100


def select_with_actor(user_id: UUID) -> Select[Notification, User]:
    return (
        select(Notification, User)
        .outerjoin(User, User.id == Notification.actor_id)
        .where(Notification.user_id == user_id)
    )


async def list_notifications(
    session: AsyncSession, *, user: User, cursor: str | None
) -> Page[NotificationSummary]:
    return await fetch_page(
        session,
        select_with_actor(user.id),
        sort_keys=(Notification.created_at, Notification.id),
        cursor=cursor,
        build_item=summarize_notification,
    )


async def count_unread(session: AsyncSession, *, user: User) -> UnreadNotificationCount:
    unread_notifications = select(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    count = await session.scalar(
        select(build_bounded_count(unread_notifications, MAX_UNREAD_COUNT))
    )
    return UnreadNotificationCount(count=count)


async def mark_read(session: AsyncSession, *, user: User, target_id: UUID | None) -> None:
    statement = update(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if target_id:
        statement = statement.where(Notification.target_id == target_id)
    await session.execute(statement.values(read_at=get_now()))
