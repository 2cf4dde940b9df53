from datetime import timedelta

from sqlalchemy import delete

from civar.core.clock import get_now
from civar.core.runtime import Runtime
from civar.core.scheduling import ScheduledTask
from civar.models.auth import AuthSession, RateLimitCounter, SignInRecord

# Longer than a code, a lock and the hourly limit last.
SIGN_IN_RECORD_RETENTION = timedelta(hours=2)


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_now()
    for statement in (
        delete(SignInRecord).where(SignInRecord.updated_at < now - SIGN_IN_RECORD_RETENTION),
        delete(AuthSession).where(AuthSession.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.resets_at < now),
    ):
        async with runtime.database.begin() as session:
            await session.execute(statement)


TASKS = [ScheduledTask(delete_expired_credentials, timedelta(minutes=10))]
