from datetime import timedelta
from typing import Any

from pydantic import BaseModel

from civar.catalog.entries import QuestionType, ServiceEntry
from civar.core.clock import get_today
from civar.hiring.quote_requests.schemas import AnswerValue, QuoteRequestCreate
from civar.hiring.quote_requests.service import cancel_quote_request, insert_quote_request
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User
from dev.demo.accounts import DEMO_CUSTOMER
from dev.demo.context import DemoContext, get_service
from dev.demo.data_files import NEIGHBORHOODS_BY_REGION, read_yaml
from dev.demo.photos import add_photo
from dev.demo.portfolio_images import draw_artwork_image
from dev.demo.providers import KADIKOY


class RequestEntry(BaseModel):
    service: str
    age_hours: float
    description: str
    answers: dict[str, AnswerValue]
    artwork: list[str] = []
    budget_try: int | None = None
    is_urgent: bool = False
    is_cancelled: bool = False


def choose_answers(context: DemoContext, service: ServiceEntry) -> dict[str, AnswerValue]:
    return {
        question.id: context.random.choice(question.options[:2]).id
        for question in service.questions
        if question.type is QuestionType.CHOICE
    }


async def post_request(
    context: DemoContext,
    customer: User,
    service_slug: str,
    position: tuple[float, float] = KADIKOY,
    **body_overrides: Any,
) -> QuoteRequest:
    """Post a request at the current time. `body_overrides` are fields of `QuoteRequestCreate`."""
    service = get_service(service_slug)
    is_urgent = body_overrides.get("is_urgent", False)
    date_from = get_today() + timedelta(days=0 if is_urgent else context.random.randint(2, 5))
    fields = {
        "service_id": service.id,
        "answers": choose_answers(context, service),
        "description": f"{service.name.tr} için fiyat almak istiyorum.",
        "lat": position[0],
        "lng": position[1],
        "address": f"Örnek Sok. No: {context.random.randint(1, 60)} D: 5",
        "date_from": date_from,
        "date_to": date_from + timedelta(days=0 if is_urgent else context.random.randint(2, 6)),
        **body_overrides,
    }
    quote_request = await insert_quote_request(
        context.session, customer=customer, body=QuoteRequestCreate.model_validate(fields)
    )
    assert quote_request, "A request without client_id cannot conflict"
    return quote_request


async def post_entry(
    context: DemoContext, customer: User, position: tuple[float, float], entry: RequestEntry
) -> None:
    body = entry.model_dump(include={"description", "answers", "budget_try", "is_urgent"})
    with context.set_clock_back(hours=entry.age_hours):
        images = [draw_artwork_image(name, len(name)) for name in entry.artwork]
        body["photo_urls"] = [add_photo(context, customer, image).id for image in images]
        quote_request = await post_request(context, customer, entry.service, position, **body)
        if entry.is_cancelled:
            await cancel_quote_request(
                context.session, customer=customer, request_id=quote_request.id
            )


async def create_quote_requests(context: DemoContext) -> None:
    entries = read_yaml("quote_requests.yaml")
    demo_customer = context.get_user(DEMO_CUSTOMER)
    other_customers = context.list_users(Role.CUSTOMER)[-len(entries["nearby"]) :]
    for customer, fields in zip(other_customers, entries["nearby"], strict=True):
        neighborhood = context.random.choice(NEIGHBORHOODS_BY_REGION["kadikoy"])
        position = (neighborhood.lat, neighborhood.lng)
        await post_entry(context, customer, position, RequestEntry(**fields))
    for fields in entries["own"]:
        await post_entry(context, demo_customer, KADIKOY, RequestEntry(**fields))
