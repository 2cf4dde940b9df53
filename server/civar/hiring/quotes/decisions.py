"""What a customer does with a quote."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_one
from civar.access.quotes import load_received_quote
from civar.access.users import lock_counterpart
from civar.core.lifecycle import Actor
from civar.hiring.jobs.queries import get_job
from civar.hiring.jobs.schemas import JobDetail
from civar.hiring.quote_requests.lifecycle import QuoteRequestAction, apply_transition
from civar.hiring.quotes.errors import QuoteChangedError
from civar.hiring.quotes.lifecycle import QuoteAction
from civar.hiring.quotes.schemas import QuoteDetail
from civar.hiring.quotes.summaries import describe_quote
from civar.hiring.quotes.transitions import apply_action, lock_quote
from civar.models.job import Job
from civar.models.notification import NotificationType
from civar.models.quote import DeclineReason, Quote, QuoteState
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User
from civar.notifications.delivery import notify_users


async def decline_quote(session: AsyncSession, *, customer: User, quote_id: UUID) -> QuoteDetail:
    quote = await load_received_quote(session, customer_id=customer.id, quote_id=quote_id)
    quote_request = await lock_quote(session, quote)
    apply_action(quote, quote_request, QuoteAction.DECLINE, Actor.CUSTOMER)
    quote.decline_reason = DeclineReason.DECLINED
    await notify_users(
        session,
        user_ids=[quote.provider_id],
        notification_type=NotificationType.QUOTE_DECLINED,
        role=Role.PROVIDER,
        target_id=quote_request.id,
        service_id=quote_request.service_id,
    )
    return describe_quote(quote, quote_request, Actor.CUSTOMER)


async def accept_quote(
    session: AsyncSession, *, customer: User, quote_id: UUID, version: int | None
) -> JobDetail:
    """Accept the quote and create its job. Accepting it again returns the same job."""
    quote = await load_received_quote(session, customer_id=customer.id, quote_id=quote_id)
    if quote.state is QuoteState.SENT:
        await lock_counterpart(session, user=customer, counterpart_id=quote.provider_id)
    quote_request = await lock_quote(session, quote)
    if quote.state is QuoteState.ACCEPTED:
        job_id = await load_one(session, select(Job.id).where(Job.quote_id == quote.id))
        return await get_job(session, user=customer, job_id=job_id)

    apply_action(quote, quote_request, QuoteAction.ACCEPT, Actor.CUSTOMER)
    if version not in (None, quote.version):
        raise QuoteChangedError(price_try=quote.price_try, version=quote.version)

    job = build_job(quote, quote_request)
    session.add(job)
    await apply_transition(
        session, quote_request=quote_request, action=QuoteRequestAction.ACCEPT, actor=Actor.CUSTOMER
    )
    await session.flush()
    await notify_users(
        session,
        user_ids=[quote.provider_id],
        notification_type=NotificationType.QUOTE_ACCEPTED,
        role=Role.PROVIDER,
        target_id=job.id,
        actor=customer,
        service_id=job.service_id,
    )
    return await get_job(session, user=customer, job_id=job.id)


def build_job(quote: Quote, quote_request: QuoteRequest) -> Job:
    return Job(
        request_id=quote_request.id,
        quote_id=quote.id,
        customer_id=quote_request.customer_id,
        provider_id=quote.provider_id,
        service_id=quote_request.service_id,
        initial_price_try=quote.price_try,
        agreed_price_try=quote.price_try,
        price_type=quote.price_type,
        includes_materials=quote.includes_materials,
        duration_text=quote.duration_text,
        quote_message=quote.message,
        address=quote_request.address,
        province=quote_request.province,
        district=quote_request.district,
    )
