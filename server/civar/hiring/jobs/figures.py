"""The figures that a provider's profile derives from their jobs."""

from uuid import UUID

from sqlalchemy import and_, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.models.job import Job, JobState, PriceChange, PriceChangeState
from civar.models.provider import ProviderProfile

MIN_JOB_COUNT = 5

IS_COMPLETED = Job.state == JobState.COMPLETED
# A customer creates a direct job alone, so its price and its cancellation say nothing about the
# provider until the provider has named a price.
HAS_PROVIDER_COMMITTED = or_(
    ~Job.is_direct,
    exists().where(PriceChange.job_id == Job.id, PriceChange.state == PriceChangeState.APPROVED),
)
HAS_COMPARABLE_PRICE = and_(Job.paid_price_try.is_not(None), HAS_PROVIDER_COMMITTED)

JOB_COUNTS = select(
    func.count().filter(IS_COMPLETED),
    func.count().filter(HAS_COMPARABLE_PRICE),
    func.count().filter(HAS_COMPARABLE_PRICE, Job.paid_price_try <= Job.agreed_price_try),
    func.count().filter(Job.cancelled_by_id == Job.provider_id, HAS_PROVIDER_COMMITTED),
)


def calculate_rate(count: int, total_count: int) -> float | None:
    return count / total_count if total_count >= MIN_JOB_COUNT else None


async def recalculate_job_figures(session: AsyncSession, *, provider_id: UUID) -> None:
    is_profile = ProviderProfile.user_id == provider_id
    # Counting after the lock includes the jobs of every transaction that held it before.
    await session.execute(
        select(ProviderProfile.user_id).where(is_profile).with_for_update(key_share=True)
    )
    counts = await session.execute(JOB_COUNTS.where(Job.provider_id == provider_id))
    completed_count, comparable_count, adhering_count, cancelled_count = counts.one()
    await session.execute(
        update(ProviderProfile)
        .where(is_profile)
        .values(
            completed_job_count=completed_count,
            price_adherence_rate=calculate_rate(adhering_count, comparable_count),
            cancellation_rate=calculate_rate(cancelled_count, completed_count + cancelled_count),
        )
    )
