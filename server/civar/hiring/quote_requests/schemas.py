from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictFloat

from civar.accounts.summaries import ProviderSummary
from civar.catalog.entries import EmergencyType, QuestionType
from civar.catalog.schemas import ServiceId, ServiceSummary
from civar.core.localization import LocalizedText
from civar.core.schemas import ClientId, InputSchema, Latitude, Longitude, PriceTry, Schema
from civar.geo.schemas import PlaceName
from civar.hiring.quote_requests.lifecycle import QuoteRequestAction
from civar.models.quote_request import QuoteRequestState
from civar.photos.urls import PhotoUrl

MAX_ANSWER_COUNT = 6
MAX_PHOTO_COUNT = 6

AnswerValue = str | StrictFloat | None


class QuoteRequestUpdate(InputSchema):
    answers: Annotated[
        dict[str, AnswerValue],
        Field(
            max_length=MAX_ANSWER_COUNT,
            description="By question id: an option id, a number or a text. "
            "Choice questions need an answer; the others are optional.",
        ),
    ]
    description: Annotated[str, Field(min_length=20, max_length=1000)]
    photo_urls: list[PhotoUrl] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    lat: Latitude
    lng: Longitude
    address: Annotated[str, Field(max_length=200)] = ""
    province: PlaceName | None = None
    district: PlaceName | None = None
    date_from: date
    date_to: date
    budget_try: PriceTry | None = None
    is_urgent: bool = False


class QuoteRequestCreate(QuoteRequestUpdate):
    service_id: ServiceId
    client_id: ClientId | None = None
    provider_id: Annotated[
        UUID | None, Field(description="A provider who gets the lead at any distance.")
    ] = None


class Answer(Schema):
    question_id: str
    question_text: LocalizedText
    type: QuestionType
    value: str | float
    option_text: LocalizedText | None
    unit: LocalizedText | None


class QuoteRequestHeader(Schema):
    """The fields of a list row that are the same for the customer and for providers."""

    id: UUID
    service: ServiceSummary
    state: QuoteRequestState
    description: str
    photo_urls: list[str]
    province: str
    district: str
    date_from: date
    date_to: date
    budget_try: int | None
    is_urgent: bool
    quote_count: int
    created_at: datetime
    expires_at: datetime


class QuoteRequestContent(QuoteRequestHeader):
    """What the customer and providers both see. It holds no coordinates and no address."""

    answer_details: list[Answer]


class QuoteRequestListItem(QuoteRequestHeader):
    unviewed_quote_count: int
    lowest_price_try: int | None


class FollowUp(StrEnum):
    SUGGEST_PROVIDERS = "suggestProviders"
    ASK_IF_STILL_NEEDED = "askIfStillNeeded"


class QuoteRequestDetail(QuoteRequestContent):
    service_id: UUID
    answers: dict[str, str | float]
    lat: float
    lng: float
    address: str
    emergency: EmergencyType | None
    invited_provider: ProviderSummary | None
    job_id: UUID | None
    follow_up: FollowUp | None
    allowed_actions: list[QuoteRequestAction]
