from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from civar.access.sessions import CurrentModerator
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.core.schemas import SearchText
from civar.models.moderation import TargetType
from civar.moderation.decisions.schemas import PublicContentType
from civar.moderation.users import service
from civar.moderation.users.schemas import ModeratedUserDetail, UserContent, UserMatches

router = APIRouter(prefix="/users")


@router.get("")
async def search_users(
    text: SearchText, _moderator: CurrentModerator, session: DatabaseSession
) -> UserMatches:
    return await service.search_users(session, text=text)


@router.get("/{user_id}")
async def get_moderated_user(
    user_id: UUID, _moderator: CurrentModerator, session: DatabaseSession
) -> ModeratedUserDetail:
    return await service.get_user(session, user_id=user_id)


@router.get("/{user_id}/content")
async def list_user_content(
    user_id: UUID,
    target_type: Annotated[PublicContentType, Query(alias="targetType")],
    _moderator: CurrentModerator,
    session: DatabaseSession,
    cursor: Cursor = None,
) -> Page[UserContent]:
    return await service.list_user_content(
        session, user_id=user_id, target_type=TargetType(target_type), cursor=cursor
    )
