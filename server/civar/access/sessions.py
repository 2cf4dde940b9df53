"""Session tokens, and the route parameters that name who may call a route."""

from collections.abc import Awaitable, Callable
from functools import cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.users import STATUS_CHANGE_LOCK
from civar.core.clock import get_now
from civar.core.errors import ForbiddenError, UnauthenticatedError
from civar.core.localization import LocalizedText
from civar.core.runtime import DatabaseSession, get_runtime
from civar.core.settings import Settings
from civar.models.auth import AuthSession
from civar.models.user import Role, User

TOKEN_ALGORITHM = "HS256"

SESSION_USER = (
    select(User)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("id"), AuthSession.expires_at > bindparam("now"))
)
# The share lock makes a suspension or deletion request wait for this user's running writes.
LOCKED_SESSION_USER = SESSION_USER.with_for_update(read=True, key_share=True, of=User)


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
    user_message = LocalizedText(
        tr="Hesabın askıya alındığı için bunu yapamazsın.",
        en="You can't do this while your account is suspended.",
    )


class DeletionPendingError(ForbiddenError):
    code = "deletion_pending"
    user_message = LocalizedText(
        tr="Hesabın silinmeyi bekliyor. Devam etmek için silme talebini iptal et.",
        en="Your account is scheduled for deletion. Cancel the deletion to continue.",
    )


class RoleRequiredError(ForbiddenError):
    code = "role_required"
    user_message = LocalizedText(
        tr="Hesabında bu işlem için gereken rol yok.",
        en="Your account doesn't have the role that this needs.",
    )


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Return the id of the session that `token` names."""
    key = load_signing_key(settings.secret_key)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], {"require": ["exp", "sid"]})
    except (jwt.InvalidTokenError, UnicodeError) as exception:
        raise UnauthenticatedError from exception
    return UUID(claims["sid"])


def check_active(user: User) -> None:
    if user.deletion_requested_at:
        raise DeletionPendingError
    if user.suspended_at:
        raise AccountSuspendedError


async def load_session_user(
    session: AsyncSession, auth_session_id: UUID, *, is_write: bool = False
) -> User:
    """Load the session's user. For a write, the account must be active and stays so."""
    statement = LOCKED_SESSION_USER if is_write else SESSION_USER
    user = await session.scalar(statement, {"id": auth_session_id, "now": get_now()})
    if user is None:
        raise UnauthenticatedError
    if is_write:
        check_active(user)
    return user


async def get_auth_session_id(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> UUID:
    if bearer is None:
        raise UnauthenticatedError
    return decode_token((await get_runtime(request)).settings, bearer.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_user_in_any_status(auth_session_id: AuthSessionId, session: DatabaseSession) -> User:
    return await load_session_user(session, auth_session_id)


def require_user(role: Role | None = None) -> Callable[..., Awaitable[User]]:
    async def get_user(
        request: Request, auth_session_id: AuthSessionId, session: DatabaseSession
    ) -> User:
        is_write = request.method != "GET"
        if is_write and role is Role.MODERATOR:
            # A decision may change a status, so this lock must precede the moderator's row lock.
            await session.execute(STATUS_CHANGE_LOCK)
        user = await load_session_user(session, auth_session_id, is_write=is_write)
        if role and role not in user.roles:
            raise RoleRequiredError(role=role)
        if role is Role.MODERATOR:
            check_active(user)
        return user

    return get_user


# These refuse a suspended account, or one awaiting deletion, on every method but GET.
# `CurrentModerator` refuses it on GET too.
CurrentUser = Annotated[User, Depends(require_user())]
CurrentCustomer = Annotated[User, Depends(require_user(Role.CUSTOMER))]
CurrentProvider = Annotated[User, Depends(require_user(Role.PROVIDER))]
CurrentModerator = Annotated[User, Depends(require_user(Role.MODERATOR))]
# Only for signing out and for requesting or cancelling deletion.
UserInAnyStatus = Annotated[User, Depends(get_user_in_any_status)]
