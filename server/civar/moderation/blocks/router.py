from uuid import UUID

from fastapi import APIRouter, status

from civar.access.sessions import CurrentUser
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.moderation.blocks import service
from civar.moderation.blocks.schemas import BlockedUser

router = APIRouter(prefix="/me/blocks")


@router.get("")
async def list_blocked_users(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[BlockedUser]:
    return await service.list_blocked_users(session, user=user, cursor=cursor)


@router.put("/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
async def block_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.block_user(session, user=user, blocked_id=user_id)


@router.delete("/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
async def unblock_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.unblock_user(session, user=user, blocked_id=user_id)
