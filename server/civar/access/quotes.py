from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest


def select_quote_with_request(quote_id: UUID) -> Select[Quote]:
    return (
        select(Quote)
        .join(Quote.quote_request)
        .options(contains_eager(Quote.quote_request))
        .where(Quote.id == quote_id)
    )


def select_own_quote(provider_id: UUID, quote_id: UUID) -> Select[Quote]:
    return select_quote_with_request(quote_id).where(Quote.provider_id == provider_id)


def select_received_quote(customer_id: UUID, quote_id: UUID) -> Select[Quote]:
    return select_quote_with_request(quote_id).where(QuoteRequest.customer_id == customer_id)
