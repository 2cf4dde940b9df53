from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from civar.accounts.summaries import ProviderSummary
from civar.core.schemas import InputSchema, PriceTry, Schema
from civar.hiring.quotes.lifecycle import QuoteAction
from civar.models.quote import DeclineReason, PriceType, QuoteState


class QuoteInput(InputSchema):
    price_try: PriceTry
    price_type: PriceType | None = None
    includes_materials: bool | None = None
    duration_text: Annotated[str, Field(min_length=1, max_length=60)]
    message: Annotated[str, Field(max_length=1000)] = ""


class QuoteAcceptance(InputSchema):
    # The version that the customer saw. Without it, the current terms are accepted.
    version: Annotated[int, Field(ge=1, le=2**31 - 1)] | None = None


class ViewedQuotes(InputSchema):
    quote_ids: Annotated[list[UUID], Field(max_length=100)]


class QuoteDetail(Schema):
    id: UUID
    request_id: UUID
    price_try: int
    price_type: PriceType | None
    includes_materials: bool | None
    duration_text: str
    message: str
    state: QuoteState
    decline_reason: DeclineReason | None
    version: int
    # When the customer first saw this version.
    viewed_at: datetime | None
    created_at: datetime
    allowed_actions: list[QuoteAction] = Field(default=[])


class QuoteSort(StrEnum):
    PRICE = "price"
    RATING = "rating"
    DISTANCE = "distance"


class QuoteLabel(StrEnum):
    LOWEST_PRICE = "lowestPrice"
    TOP_RATED = "topRated"
    NEAREST = "nearest"


class ReceivedQuote(QuoteDetail):
    """A quote as the request's customer sees it."""

    provider: ProviderSummary
    distance_km: float | None
    completed_job_count: int
    price_adherence_rate: float | None
    labels: list[QuoteLabel]
