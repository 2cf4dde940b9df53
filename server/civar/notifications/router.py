from fastapi import APIRouter, status

from civar.access.sessions import CurrentUser
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.notifications import service
from civar.notifications.schemas import (
    NotificationSelection,
    NotificationSummary,
    UnreadNotificationCount,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[NotificationSummary]:
    return await service.list_notifications(session, user=user, cursor=cursor)


@router.get("/unread-count")
async def count_unread_notifications(
    user: CurrentUser, session: DatabaseSession
) -> UnreadNotificationCount:
    return await service.count_unread(session, user=user)


@router.post("/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(
    selection: NotificationSelection, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.mark_read(session, user=user, target_id=selection.target_id)
