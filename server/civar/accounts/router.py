from fastapi import APIRouter

from civar.access.sessions import CurrentUser
from civar.accounts import service
from civar.accounts.schemas import Account, AccountUpdate
from civar.core.runtime import DatabaseSession

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return await service.get_account(session, user=user)


@router.patch("/me")
async def update_account(
    update: AccountUpdate, user: CurrentUser, session: DatabaseSession
) -> Account:
    return await service.update_account(session, user=user, update=update)
