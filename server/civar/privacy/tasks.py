from datetime import timedelta

import structlog
from sqlalchemy import select

from civar.accounts.service import ERASURE_DELAY
from civar.core.clock import get_now
from civar.core.runtime import Runtime
from civar.core.scheduling import ScheduledTask
from civar.models.user import User
from civar.privacy.erasure import erase_account

logger = structlog.get_logger()


async def erase_due_accounts(runtime: Runtime) -> None:
    due_user_ids = select(User.id).where(
        User.deletion_requested_at <= get_now() - ERASURE_DELAY, User.erased_at.is_(None)
    )
    async with runtime.database.read() as session:
        user_ids = (await session.scalars(due_user_ids)).all()
    for user_id in user_ids:
        try:
            await erase_account(runtime, user_id)
        except Exception:
            # One failing account must not block the others. The next run retries it.
            logger.exception("erasure_failed", user_id=str(user_id))


TASKS = [ScheduledTask(erase_due_accounts, timedelta(minutes=30))]
