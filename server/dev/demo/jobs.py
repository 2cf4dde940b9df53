"""The demo accounts' jobs in every state, each taken through the services."""

from datetime import datetime, time, timedelta
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel

from civar.core.clock import ISTANBUL
from civar.hiring.jobs import service as jobs
from civar.hiring.jobs.direct_hire import hire_provider
from civar.hiring.jobs.queries import get_job
from civar.hiring.jobs.schemas import DirectHireInput, JobDetail
from civar.hiring.price_changes import service as price_changes
from civar.hiring.price_changes.lifecycle import PriceChangeAction
from civar.hiring.price_changes.schemas import PriceChangeInput
from civar.hiring.quotes.decisions import accept_quote
from civar.hiring.quotes.schemas import QuoteInput
from civar.hiring.quotes.service import send_quote
from civar.models.user import Role, User
from civar.reviews import service as reviews
from civar.reviews.schemas import ReviewInput
from dev.demo.accounts import DEMO_CUSTOMER, DEMO_PROVIDER
from dev.demo.context import DemoContext, get_service
from dev.demo.data_files import read_yaml
from dev.demo.providers import list_profiles
from dev.demo.quote_requests import post_request

ADDRESS = "Caferağa Mah. Örnek Sok. No: 12 D: 5"


class JobEntry(BaseModel):
    parties: Literal["customer", "provider", "both"]
    service: str
    age_days: int
    # With `terms`, the job comes from a request and its quote. Without, it is a direct hire.
    description: str | None = None
    terms: QuoteInput | None = None
    price_try: int | None = None
    steps: list[dict[str, Any]]


async def start_job(context: DemoContext, entry: JobEntry, customer: User, provider: User) -> UUID:
    session = context.session
    if entry.terms is None:
        body = DirectHireInput(
            provider_id=provider.id,
            service_id=get_service(entry.service).id,
            address=ADDRESS,
            price_try=entry.price_try,
        )
        return (await hire_provider(session, customer=customer, body=body)).id

    quote_request = await post_request(
        context,
        customer,
        entry.service,
        description=entry.description,
        address=ADDRESS,
        provider_id=provider.id,
    )
    quote = await send_quote(
        session, provider=provider, request_id=quote_request.id, terms=entry.terms
    )
    return (await accept_quote(session, customer=customer, quote_id=quote.id, version=None)).id


async def run_step(
    context: DemoContext, job: JobDetail, customer: User, provider: User, step: dict[str, Any]
) -> None:
    session = context.session
    match step:
        case {"set_appointment": {"days_ahead": days_ahead, "hour": hour}}:
            day = context.start_time.astimezone(ISTANBUL) + timedelta(days=days_ahead)
            appointment_at = datetime.combine(day, time(hour), ISTANBUL)
            await jobs.set_appointment(
                session, user=customer, job_id=job.id, appointment_at=appointment_at
            )
        case {"request_price_change": fields}:
            await price_changes.request_price_change(
                session, user=provider, job_id=job.id, body=PriceChangeInput(**fields)
            )
        case {"decide": action}:
            await price_changes.decide_price_change(
                session,
                user=customer,
                price_change_id=job.price_changes[-1].id,
                action=PriceChangeAction(action),
            )
        case {"complete": paid_price_try}:
            await jobs.complete_job(
                session, user=customer, job_id=job.id, paid_price_try=paid_price_try
            )
        case {"provider_complete": None}:
            await jobs.complete_job(session, user=provider, job_id=job.id)
        case {"cancel": reason}:
            await jobs.cancel_job(session, user=customer, job_id=job.id, reason=reason)
        case {"provider_cancel": reason}:
            await jobs.cancel_job(session, user=provider, job_id=job.id, reason=reason)
        case {"review": fields}:
            body = ReviewInput(job_id=job.id, **fields)
            await reviews.create_review(session, user=customer, body=body)
        case {"reply": text} if job.review:
            await reviews.reply_to_review(
                session, provider=provider, review_id=job.review.id, text=text
            )
        case _:
            raise ValueError(f"Cannot run the demo job step {step!r}")


async def create_jobs(context: DemoContext) -> None:
    other_customers = iter(context.list_users(Role.CUSTOMER)[10:])
    for fields in read_yaml("jobs.yaml"):
        entry = JobEntry(**fields)
        customer, provider = context.get_user(DEMO_CUSTOMER), context.get_user(DEMO_PROVIDER)
        if entry.parties == "provider":
            customer = next(other_customers)
        elif entry.parties == "customer":
            provider = (await list_profiles(context, service_slug=entry.service))[0].user

        with context.set_clock_back(days=entry.age_days):
            job_id = await start_job(context, entry, customer, provider)
        for hours, step in enumerate(entry.steps, start=1):
            with context.set_clock_back(days=entry.age_days, hours=-hours):
                job = await get_job(context.session, user=customer, job_id=job_id)
                await run_step(context, job, customer, provider, step)
                await context.session.flush()
