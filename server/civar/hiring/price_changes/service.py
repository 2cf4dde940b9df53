from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one
from civar.access.users import lock_counterpart
from civar.core.errors import InvalidFieldsError
from civar.core.lifecycle import Actor
from civar.core.localization import LocalizedText
from civar.core.parameters import JOB_ID
from civar.hiring.jobs.lifecycle import JobAction, apply_action, get_actor
from civar.hiring.jobs.locking import lock_job
from civar.hiring.jobs.notifications import notify_counterpart
from civar.hiring.jobs.queries import get_job
from civar.hiring.jobs.schemas import JobDetail
from civar.hiring.price_changes.errors import PriceChangeReplacedError, TooManyPriceChangesError
from civar.hiring.price_changes.lifecycle import (
    PRICE_CHANGE_LIFECYCLE,
    PriceChangeAction,
    close_pending_price_change,
)
from civar.hiring.price_changes.schemas import PriceChangeInput
from civar.models.job import PriceChange, PriceChangeState
from civar.models.notification import NotificationType
from civar.models.user import User

MAX_PRICE_CHANGE_COUNT = 20
LAST_PRICE_CHANGE = (
    select(PriceChange)
    .where(PriceChange.job_id == JOB_ID)
    .order_by(PriceChange.number.desc())
    .limit(1)
)

PRICE_UNCHANGED = LocalizedText(
    tr="Bu, anlaşılan fiyatla aynı. Yeni toplam tutarı yaz.",
    en="That is the agreed price. Enter the new total.",
)


def is_retry(body: PriceChangeInput, last_change: PriceChange | None) -> bool:
    return (
        last_change is not None
        and last_change.state is PriceChangeState.PENDING
        and (last_change.price_try, last_change.reason) == (body.price_try, body.reason)
    )


async def request_price_change(
    session: AsyncSession, *, user: User, job_id: UUID, body: PriceChangeInput
) -> JobDetail:
    """Ask the customer for a new total. It replaces a request that is still pending."""
    job, customer = await lock_job(session, user=user, job_id=job_id)
    apply_action(job, JobAction.REQUEST_PRICE_CHANGE, user.id)
    await lock_counterpart(session, user=user, counterpart_id=customer.id)
    if body.price_try == job.agreed_price_try:
        raise InvalidFieldsError({"priceTry": PRICE_UNCHANGED})

    last_change = await session.scalar(LAST_PRICE_CHANGE, {"job_id": job_id})
    if not is_retry(body, last_change):
        number = last_change.number + 1 if last_change else 1
        if number > MAX_PRICE_CHANGE_COUNT:
            raise TooManyPriceChangesError(max_count=MAX_PRICE_CHANGE_COUNT)
        if last_change:
            await close_pending_price_change(
                session, job_id, PriceChangeAction.REPLACE, Actor.PROVIDER
            )
        session.add(
            PriceChange(
                job_id=job_id,
                number=number,
                previous_price_try=job.agreed_price_try,
                price_try=body.price_try,
                reason=body.reason,
            )
        )
        await notify_counterpart(session, job, user, NotificationType.PRICE_CHANGE_REQUESTED)
    return await get_job(session, user=user, job_id=job_id)


async def decide_price_change(
    session: AsyncSession, *, user: User, price_change_id: UUID, action: PriceChangeAction
) -> JobDetail:
    is_target = PriceChange.id == price_change_id
    job_id = await load_one(session, select(PriceChange.job_id).where(is_target))
    job, provider = await lock_job(session, user=user, job_id=job_id)
    price_change = await load_one(session, select(PriceChange).where(is_target))
    if price_change.state is PriceChangeState.REPLACED:
        raise PriceChangeReplacedError
    price_change.state = PRICE_CHANGE_LIFECYCLE.get_next_state(
        price_change.state, action, get_actor(job, user.id)
    )
    await lock_counterpart(session, user=user, counterpart_id=provider.id)
    if price_change.state is PriceChangeState.APPROVED:
        job.agreed_price_try = price_change.price_try
        await notify_counterpart(session, job, user, NotificationType.PRICE_CHANGE_APPROVED)
    else:
        await notify_counterpart(session, job, user, NotificationType.PRICE_CHANGE_DECLINED)
    return await get_job(session, user=user, job_id=job_id)
