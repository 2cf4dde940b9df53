from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.sessions import encode_token
from civar.accounts.service import get_account
from civar.auth.codes import CodeService
from civar.auth.schemas import CodeVerification, SignInResult
from civar.core.clock import get_now
from civar.core.events import SessionEndedEvent, queue_event
from civar.core.localization import Locale
from civar.models.auth import AuthSession
from civar.models.user import User

SESSION_LIFETIME = timedelta(days=180)


async def get_or_create_user(session: AsyncSession, *, email: str, locale: Locale) -> User:
    users = await session.scalars(
        insert(User)
        .values(auth_subject=email, locale=locale)
        # An update that changes nothing, so that the existing row is returned.
        .on_conflict_do_update(index_elements=[User.auth_subject], set_={"locale": User.locale})
        .returning(User)
    )
    return users.one()


async def sign_in(
    session: AsyncSession,
    *,
    code_service: CodeService,
    verification: CodeVerification,
    locale: Locale,
) -> SignInResult:
    await code_service.consume_code(email=verification.email, code=verification.code)
    user = await get_or_create_user(session, email=verification.email, locale=locale)
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return SignInResult(
        token=encode_token(code_service.runtime.settings, auth_session),
        user=await get_account(session, user=user),
    )


async def sign_out(session: AsyncSession, *, user: User, auth_session_id: UUID) -> None:
    user.push_token = None
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    queue_event(session, SessionEndedEvent(auth_session_id))
