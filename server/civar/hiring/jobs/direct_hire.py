"""Jobs that a customer starts without a quote."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one
from civar.access.providers import select_visible_provider
from civar.access.rate_limits import HOUR, RateLimit, consume_rate_limit
from civar.access.users import lock_counterpart
from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText
from civar.core.parameters import PROVIDER_ID, VIEWER_ID
from civar.hiring.jobs.errors import DirectJobActiveError, ProviderMessageRequiredError
from civar.hiring.jobs.notifications import notify_counterpart
from civar.hiring.jobs.queries import get_job
from civar.hiring.jobs.schemas import DirectHireInput, DirectHireStatus, JobDetail
from civar.models.conversation import Conversation, Message
from civar.models.job import Job
from civar.models.notification import NotificationType
from civar.models.provider import ProviderService
from civar.models.user import User

DIRECT_HIRE_LIMIT = RateLimit(
    "direct_hire", 30, HOUR, LocalizedText(tr="saatte {count} iş", en="{count} hires an hour")
)
SERVICE_NOT_OFFERED = LocalizedText(
    tr="Uzman bu hizmeti vermiyor. Listesinden birini seç.",
    en="This pro doesn't offer that service. Choose one from their list.",
)


@cache
def select_last_direct_job() -> Select[UUID, bool, bool]:
    has_later_message = exists().where(
        Conversation.customer_id == VIEWER_ID,
        Conversation.provider_id == PROVIDER_ID,
        Message.conversation_id == Conversation.id,
        Message.sender_id == PROVIDER_ID,
        Message.sent_at > Job.created_at,
    )
    return (
        select(Job.id, Job.is_active, has_later_message.label("has_later_message"))
        .where(Job.customer_id == VIEWER_ID, Job.provider_id == PROVIDER_ID, Job.is_direct)
        .order_by(Job.is_active.desc(), Job.created_at.desc())
        .limit(1)
    )


async def get_direct_hire_status(
    session: AsyncSession, *, customer: User, provider_id: UUID
) -> DirectHireStatus:
    """A further direct job needs a message from the provider, which stops repeated reviews."""
    parameters = {"viewer_id": customer.id, "provider_id": provider_id}
    result = await session.execute(select_last_direct_job(), parameters)
    last_job = result.one_or_none()
    return DirectHireStatus(
        active_job_id=last_job.id if last_job and last_job.is_active else None,
        needs_provider_message=last_job is not None and not last_job.has_later_message,
    )


async def hire_provider(
    session: AsyncSession, *, customer: User, body: DirectHireInput
) -> JobDetail:
    """Create a direct job, or return the one that an earlier call stored with `body.client_id`."""
    await lock_counterpart(session, user=customer, counterpart_id=body.provider_id)
    # The counter's row lock also serializes this customer's hires.
    await consume_rate_limit(session, DIRECT_HIRE_LIMIT, customer.id)
    select_stored_id = select(Job.id).where(
        Job.customer_id == customer.id, Job.client_id == body.client_id
    )
    job_id = await session.scalar(select_stored_id) if body.client_id else None
    if job_id is None:
        job_id = (await insert_direct_job(session, customer, body)).id
    return await get_job(session, user=customer, job_id=job_id)


async def insert_direct_job(session: AsyncSession, customer: User, body: DirectHireInput) -> Job:
    profile = await load_one(session, select_visible_provider(customer.id, body.provider_id))
    if not await session.get(ProviderService, (body.provider_id, body.service_id)):
        raise InvalidFieldsError({"serviceId": SERVICE_NOT_OFFERED})
    status = await get_direct_hire_status(session, customer=customer, provider_id=body.provider_id)
    if status.active_job_id:
        raise DirectJobActiveError(job_id=status.active_job_id)
    if status.needs_provider_message:
        raise ProviderMessageRequiredError

    job = Job(
        is_direct=True,
        client_id=body.client_id,
        customer_id=customer.id,
        provider_id=body.provider_id,
        service_id=body.service_id,
        initial_price_try=body.price_try,
        agreed_price_try=body.price_try,
        address=body.address,
        # A direct job has no position, so the price guide counts it where the provider is based.
        province=profile.province,
        appointment_at=body.appointment_at,
    )
    session.add(job)
    await session.flush()
    await notify_counterpart(session, job, customer, NotificationType.DIRECTLY_HIRED)
    return job
