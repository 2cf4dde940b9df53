from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from civar.access.quote_requests import is_lead_of, is_open
from civar.catalog.service import summarize_service
from civar.hiring.leads.service import dismiss_lead
from civar.hiring.quotes.decisions import decline_quote
from civar.hiring.quotes.received import mark_quotes_viewed
from civar.hiring.quotes.schemas import QuoteInput
from civar.hiring.quotes.service import send_quote
from civar.models.quote_request import QuoteRequest
from civar.models.user import User
from dev.demo.accounts import DEMO_CUSTOMER, DEMO_PROVIDER
from dev.demo.context import DemoContext, get_service
from dev.demo.data_files import read_yaml
from dev.demo.providers import list_profiles

TERMS_BY_SERVICE_ID = {
    get_service(slug).id: [QuoteInput(**fields) for fields in entries]
    for slug, entries in read_yaml("quotes.yaml").items()
}


async def list_competitors(context: DemoContext, quote_request: QuoteRequest) -> list[User]:
    """Return the providers of the request's service but the demo provider, nearest first."""
    profiles = await list_profiles(
        context,
        service_slug=summarize_service(quote_request.service_id).slug,
        near=(quote_request.lat, quote_request.lng),
    )
    return [each.user for each in profiles if each.user is not context.get_user(DEMO_PROVIDER)]


async def add_quote(
    context: DemoContext, quote_request: QuoteRequest, provider: User, terms_index: int
) -> UUID:
    """Send a quote early in the request's life."""
    age = context.start_time - quote_request.created_at
    with context.set_clock_back(hours=age / timedelta(hours=1) * (0.95 - terms_index * 0.05)):
        quote = await send_quote(
            context.session,
            provider=provider,
            request_id=quote_request.id,
            terms=TERMS_BY_SERVICE_ID[quote_request.service_id][terms_index],
        )
    return quote.id


async def quote_demo_customer(context: DemoContext) -> None:
    demo_provider = context.get_user(DEMO_PROVIDER)
    quote_requests = await context.session.scalars(
        select(QuoteRequest).where(
            QuoteRequest.customer == context.get_user(DEMO_CUSTOMER),
            QuoteRequest.service_id.in_(TERMS_BY_SERVICE_ID),
            is_open(),
        )
    )
    for quote_request in quote_requests.all():
        providers = await list_competitors(context, quote_request)
        if quote_request.service_id == get_service("leak-repair").id:
            providers.insert(0, demo_provider)
        for index in range(len(TERMS_BY_SERVICE_ID[quote_request.service_id])):
            await add_quote(context, quote_request, providers[index], index)


async def answer_demo_leads(context: DemoContext) -> None:
    """Act on the demo provider's oldest leads, and give some of the others a competing quote."""
    session, provider = context.session, context.get_user(DEMO_PROVIDER)
    leads = await session.scalars(
        select(QuoteRequest)
        .where(is_lead_of(provider.id), QuoteRequest.customer != context.get_user(DEMO_CUSTOMER))
        .order_by(QuoteRequest.created_at)
    )
    dismissed_lead, declined_lead, viewed_lead, *new_leads = leads.all()

    await dismiss_lead(session, provider=provider, request_id=dismissed_lead.id)

    quote_id = await add_quote(context, declined_lead, provider, 0)
    customer = await session.get_one(User, declined_lead.customer_id)
    with context.set_clock_back(hours=30):
        await decline_quote(session, customer=customer, quote_id=quote_id)

    quote_id = await add_quote(context, viewed_lead, provider, 0)
    customer = await session.get_one(User, viewed_lead.customer_id)
    with context.set_clock_back(hours=3):
        await mark_quotes_viewed(
            session, customer=customer, request_id=viewed_lead.id, quote_ids=[quote_id]
        )

    for lead in new_leads[:-2:2]:
        await add_quote(context, lead, (await list_competitors(context, lead))[0], 1)


async def create_quotes(context: DemoContext) -> None:
    await quote_demo_customer(context)
    await answer_demo_leads(context)
