from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from civar.models.notification import Notification, NotificationType
from civar.models.user import Role, User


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
    """Store one notification for each of `user_ids`, who open `target_id` in `role`."""
    if not user_ids:
        return
    shared_values = {
        "type": notification_type,
        "role": role,
        "target_id": target_id,
        "actor_id": actor.id if actor else None,
        "service_id": service_id,
    }
    await session.execute(
        insert(Notification), [{**shared_values, "user_id": user_id} for user_id in user_ids]
    )
