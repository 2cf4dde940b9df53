"""The parts of a quote request that its customer and providers both see."""

from civar.catalog.service import summarize_service
from civar.hiring.quote_requests.answers import describe_answers
from civar.hiring.quote_requests.schemas import QuoteRequestContent, QuoteRequestHeader
from civar.models.quote_request import QuoteRequest
from civar.photos.urls import build_photo_url


def build_header(quote_request: QuoteRequest) -> QuoteRequestHeader:
    return QuoteRequestHeader(
        id=quote_request.id,
        service=summarize_service(quote_request.service_id),
        state=quote_request.current_state,
        description=quote_request.description,
        photo_urls=[build_photo_url(photo_id) for photo_id in quote_request.photo_ids],
        province=quote_request.province,
        district=quote_request.district,
        date_from=quote_request.date_from,
        date_to=quote_request.date_to,
        budget_try=quote_request.budget_try,
        is_urgent=quote_request.is_urgent,
        quote_count=quote_request.quote_count,
        created_at=quote_request.created_at,
        expires_at=quote_request.expires_at,
    )


def build_content(quote_request: QuoteRequest) -> QuoteRequestContent:
    return QuoteRequestContent(
        **dict(build_header(quote_request)),
        answer_details=describe_answers(quote_request.service_id, quote_request.answers),
    )
