from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, union, update

from civar.core.clock import get_now
from civar.core.mail import Mail, MailUnavailableError
from civar.core.runtime import Runtime
from civar.core.scheduling import ScheduledTask
from civar.models.conversation import Message
from civar.models.notification import Notification
from civar.models.user import User, UserStatus
from civar.notifications.digest import build_digest
from civar.notifications.service import select_with_actor
from civar.notifications.summaries import summarize_notification

EMAIL_DELAY = timedelta(minutes=10)
# A digest that fails is retried until its items are this old.
EMAIL_RETRY_PERIOD = timedelta(days=1)
RETENTION = timedelta(days=90)
DELETION_BATCH_SIZE = 5000


def is_notification_due(cutoff: datetime) -> ColumnElement[bool]:
    return and_(
        Notification.is_email_pending,
        Notification.read_at.is_(None),
        Notification.created_at.between(cutoff - EMAIL_RETRY_PERIOD, cutoff),
    )


def is_message_due(cutoff: datetime) -> ColumnElement[bool]:
    return and_(
        Message.is_email_pending,
        Message.read_at.is_(None),
        ~Message.hidden,
        Message.sent_at.between(cutoff - EMAIL_RETRY_PERIOD, cutoff),
    )


async def load_digest(runtime: Runtime, user_id: UUID, cutoff: datetime) -> Mail | None:
    async with runtime.database.read() as session:
        user = await session.get_one(User, user_id)
        if not (user.auth_subject and user.emails_enabled and user.status is UserStatus.ACTIVE):
            return None
        rows = await session.execute(
            select_with_actor(user_id)
            .where(is_notification_due(cutoff))
            .order_by(Notification.created_at.desc())
        )
        notifications = [summarize_notification(*row) for row in rows]
        message_count = await session.scalar(
            select(func.count()).where(Message.recipient_id == user_id, is_message_due(cutoff))
        )
    if not (notifications or message_count):
        return None
    return build_digest(
        recipient=user.auth_subject,
        locale=user.locale,
        notifications=notifications,
        message_count=message_count or 0,
    )


async def clear_pending_email(runtime: Runtime, user_id: UUID, cutoff: datetime) -> None:
    async with runtime.database.begin() as session:
        for statement in (
            update(Notification).where(
                Notification.user_id == user_id, is_notification_due(cutoff)
            ),
            update(Message).where(Message.recipient_id == user_id, is_message_due(cutoff)),
        ):
            await session.execute(statement.values(is_email_pending=False))


async def email_unread_items(runtime: Runtime) -> None:
    cutoff = get_now() - EMAIL_DELAY
    async with runtime.database.read() as session:
        recipients = union(
            select(Notification.user_id).where(is_notification_due(cutoff)),
            select(Message.recipient_id).where(is_message_due(cutoff)),
        )
        user_ids = (await session.scalars(recipients)).all()

    for user_id in user_ids:
        try:
            if digest := await load_digest(runtime, user_id, cutoff):
                await runtime.mailer.send(digest)
        except MailUnavailableError:
            continue
        await clear_pending_email(runtime, user_id, cutoff)


async def delete_old_notifications(runtime: Runtime) -> None:
    old_ids = (
        select(Notification.id)
        .where(Notification.created_at < get_now() - RETENTION)
        .limit(DELETION_BATCH_SIZE)
    )
    statement = delete(Notification).where(Notification.id.in_(old_ids)).returning(Notification.id)
    deleted_count = DELETION_BATCH_SIZE
    while deleted_count == DELETION_BATCH_SIZE:
        async with runtime.database.begin() as session:
            deleted_count = len((await session.scalars(statement)).all())


TASKS = [
    ScheduledTask(email_unread_items, timedelta(minutes=5)),
    ScheduledTask(delete_old_notifications, timedelta(hours=1)),
]
