from datetime import timedelta

from sqlalchemy import update

from civar.models.notification import Notification
from dev.demo.context import DemoContext

UNREAD_PERIOD = timedelta(hours=5)


async def mark_older_notifications_read(context: DemoContext) -> None:
    await context.session.execute(
        update(Notification)
        .where(Notification.created_at < context.start_time - UNREAD_PERIOD)
        .values(read_at=Notification.created_at)
    )
