from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.jobs import select_own_job
from civar.access.loading import load_row, lock_one
from civar.hiring.jobs.queries import build_counterpart_id
from civar.models.job import Job
from civar.models.quote_request import QuoteRequest
from civar.models.user import User


async def lock_job(session: AsyncSession, *, user: User, job_id: UUID) -> tuple[Job, User]:
    """Lock the other party, the job's quote request and the job. Return the job and that party.

    Callers may go on to share-lock the other party. Taking that lock first prevents a deadlock
    with their deletion request, which locks the user and then their jobs.
    """
    job, counterpart = await load_row(
        session,
        select_own_job(user.id, job_id)
        .add_columns(User)
        .join(User, User.id == build_counterpart_id(user.id))
        .with_for_update(read=True, key_share=True, of=User),
    )
    if job.request_id:
        await session.execute(
            select(QuoteRequest.id)
            .where(QuoteRequest.id == job.request_id)
            .with_for_update(key_share=True)
        )
    return await lock_one(session, select_own_job(user.id, job_id)), counterpart
