from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.jobs import is_job_party
from civar.access.users import CounterpartUnavailableError, lock_counterpart
from civar.core.clock import get_now
from civar.core.errors import InvalidFieldsError
from civar.core.lifecycle import Actor
from civar.core.localization import LocalizedText
from civar.hiring.jobs.errors import ReviewPeriodOverError
from civar.hiring.jobs.figures import recalculate_job_figures
from civar.hiring.jobs.lifecycle import (
    REVIEW_PERIOD,
    JobAction,
    apply_action,
    is_review_period_over,
)
from civar.hiring.jobs.locking import lock_job, lock_job_with_request
from civar.hiring.jobs.notifications import notify_counterpart
from civar.hiring.jobs.queries import get_job
from civar.hiring.jobs.schemas import JobDetail
from civar.hiring.price_changes.lifecycle import PriceChangeAction, close_pending_price_change
from civar.hiring.quote_requests.lifecycle import QuoteRequestAction, apply_transition
from civar.models.job import Job, JobState
from civar.models.notification import NotificationType
from civar.models.quote_request import QuoteRequest
from civar.models.user import User

CUSTOMER_ENTERS_PAID_PRICE = LocalizedText(
    tr="Ödenen tutarı müşteri girer.", en="The customer enters the amount paid."
)

# The action on the job's quote request and the other party's notification, by the closing state.
CLOSING_EFFECTS = {
    JobState.COMPLETED: (QuoteRequestAction.COMPLETE, NotificationType.JOB_COMPLETED),
    JobState.CANCELLED: (QuoteRequestAction.CANCEL, NotificationType.JOB_CANCELLED),
}


async def set_appointment(
    session: AsyncSession, *, user: User, job_id: UUID, appointment_at: datetime
) -> JobDetail:
    job, counterpart = await lock_job(session, user=user, job_id=job_id)
    apply_action(job, JobAction.SET_APPOINTMENT, user.id)
    await lock_counterpart(session, user=user, counterpart_id=counterpart.id)
    if job.appointment_at != appointment_at:
        job.appointment_at = appointment_at
        await notify_counterpart(session, job, user, NotificationType.APPOINTMENT_SET)
    return await get_job(session, user=user, job_id=job_id)


async def complete_job(
    session: AsyncSession, *, user: User, job_id: UUID, paid_price_try: int | None = None
) -> JobDetail:
    job, quote_request = await lock_job_with_request(session, user=user, job_id=job_id)
    if paid_price_try and user.id != job.customer_id:
        raise InvalidFieldsError({"paidPriceTry": CUSTOMER_ENTERS_PAID_PRICE})
    apply_action(job, JobAction.COMPLETE, user.id)
    job.completed_at = get_now()
    job.paid_price_try = paid_price_try
    await propagate_closing(session, job, quote_request, user)
    await recalculate_job_figures(session, provider_id=job.provider_id)
    return await get_job(session, user=user, job_id=job_id)


async def cancel_job(session: AsyncSession, *, user: User, job_id: UUID, reason: str) -> JobDetail:
    job, quote_request = await lock_job_with_request(session, user=user, job_id=job_id)
    await cancel_locked_job(session, job, quote_request, user, reason)
    return await get_job(session, user=user, job_id=job_id)


async def cancel_active_jobs(session: AsyncSession, *, user: User) -> None:
    """Cancel `user`'s active jobs in both roles. The caller holds `lock_account`."""
    job_ids = await session.scalars(
        select(Job.id).where(is_job_party(user.id), Job.is_active).order_by(Job.id)
    )
    # Cancelling locks the provider profile, which comes after every job in the lock order.
    locked_jobs = [
        await lock_job_with_request(session, user=user, job_id=job_id) for job_id in job_ids.all()
    ]
    for job, quote_request in locked_jobs:
        if job.state is JobState.ACTIVE:
            await cancel_locked_job(session, job, quote_request, user, reason=None)


async def cancel_locked_job(
    session: AsyncSession,
    job: Job,
    quote_request: QuoteRequest | None,
    user: User,
    reason: str | None,
) -> None:
    apply_action(job, JobAction.CANCEL, user.id)
    job.cancelled_by_id = user.id
    job.cancellation_reason = reason
    await propagate_closing(session, job, quote_request, user)
    if user.id == job.provider_id:
        await recalculate_job_figures(session, provider_id=job.provider_id)


async def propagate_closing(
    session: AsyncSession, job: Job, quote_request: QuoteRequest | None, user: User
) -> None:
    request_action, notification_type = CLOSING_EFFECTS[job.state]
    if quote_request:
        await apply_transition(
            session, quote_request=quote_request, action=request_action, actor=Actor.SYSTEM
        )
    await close_pending_price_change(session, job.id, PriceChangeAction.LAPSE, Actor.SYSTEM)
    await notify_counterpart(session, job, user, notification_type)


def check_review_period(job: Job, provider: User) -> None:
    """Check that the completed `job` still takes a review and an amount paid."""
    if is_review_period_over(job):
        raise ReviewPeriodOverError(day_count=REVIEW_PERIOD.days)
    if provider.erased_at:
        raise CounterpartUnavailableError


async def set_paid_price(
    session: AsyncSession, *, user: User, job_id: UUID, paid_price_try: int
) -> JobDetail:
    job, provider = await lock_job(session, user=user, job_id=job_id)
    apply_action(job, JobAction.SET_PAID_PRICE, user.id)
    check_review_period(job, provider)
    job.paid_price_try = paid_price_try
    await recalculate_job_figures(session, provider_id=job.provider_id)
    return await get_job(session, user=user, job_id=job_id)
