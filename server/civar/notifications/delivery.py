from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.clock import get_now
from civar.core.events import UserEvent, queue_event
from civar.models.notification import Notification, NotificationType
from civar.models.user import Role, User
from civar.notifications.summaries import summarize_notification

NOTIFICATION_EVENT = "notification:new"

SHARED_COLUMNS = ("type", "role", "target_id", "actor_id", "service_id", "created_at")
# The recipients are one array parameter, so the statement is the same for 1 or 500 of them.
INSERT_NOTIFICATIONS = (
    insert(Notification)
    .from_select(
        ["id", "user_id", *SHARED_COLUMNS],
        select(
            func.gen_random_uuid(),
            func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
            *(
                bindparam(name, type_=Notification.__table__.c[name].type)
                for name in SHARED_COLUMNS
            ),
        ),
    )
    .returning(Notification.id, Notification.user_id)
    .execution_options(dml_strategy="raw")
)


async def notify_users(
    session: AsyncSession,
    *,
    user_ids: Sequence[UUID],
    notification_type: NotificationType,
    role: Role | None,
    target_id: UUID,
    actor: User | None = None,
    service_id: UUID | None = None,
) -> None:
    """Store and publish a notification for each of `user_ids`, who open `target_id` in `role`."""
    if not user_ids:
        return
    values = {
        "type": notification_type,
        "role": role,
        "target_id": target_id,
        "actor_id": actor.id if actor else None,
        "service_id": service_id,
        "created_at": get_now(),
    }
    rows = (await session.execute(INSERT_NOTIFICATIONS, {**values, "user_ids": [*user_ids]})).all()
    summary = summarize_notification(Notification(id=rows[0].id, **values), actor)
    for notification_id, user_id in rows:
        payload = summary.model_copy(update={"id": notification_id})
        queue_event(session, UserEvent([user_id], NOTIFICATION_EVENT, payload))
