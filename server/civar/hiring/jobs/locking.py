"""Row locks for a change to a job, in the lock order: users, quote request, job.

The other party is share-locked first, because their deletion request locks them and then their
jobs, and a notification to them would otherwise deadlock with it.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.jobs import is_job_party, select_own_job
from civar.access.loading import add_row_lock, load_one
from civar.core.parameters import JOB_ID, VIEWER_ID
from civar.hiring.jobs.queries import build_counterpart_id
from civar.models.job import Job
from civar.models.quote_request import QuoteRequest
from civar.models.user import User

LOCKED_OTHER_PARTY = (
    select(User)
    .join(Job, User.id == build_counterpart_id(VIEWER_ID))
    .where(Job.id == JOB_ID, is_job_party(VIEWER_ID))
    .with_for_update(read=True, key_share=True, of=User)
)
LOCKED_JOB_REQUEST = add_row_lock(
    select(QuoteRequest).join(Job, Job.request_id == QuoteRequest.id).where(Job.id == JOB_ID)
)
LOCKED_JOB = add_row_lock(select_own_job(VIEWER_ID, JOB_ID))


async def lock_job(session: AsyncSession, *, user: User, job_id: UUID) -> tuple[Job, User]:
    """Return the job and its other party, for a change that leaves the quote request as it is."""
    parameters = {"viewer_id": user.id, "job_id": job_id}
    other_party = await load_one(session, LOCKED_OTHER_PARTY, parameters)
    return await load_one(session, LOCKED_JOB, parameters), other_party


async def lock_job_with_request(
    session: AsyncSession, *, user: User, job_id: UUID
) -> tuple[Job, QuoteRequest | None]:
    """Return the job and its quote request, if it has one, for closing both."""
    parameters = {"viewer_id": user.id, "job_id": job_id}
    await load_one(session, LOCKED_OTHER_PARTY, parameters)
    quote_request = await session.scalar(LOCKED_JOB_REQUEST, parameters)
    return await load_one(session, LOCKED_JOB, parameters), quote_request
