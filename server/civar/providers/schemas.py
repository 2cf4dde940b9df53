from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, field_validator

from civar.accounts.summaries import ProviderSummary
from civar.catalog.schemas import ServiceId, ServiceSummary
from civar.core.localization import LocalizedText
from civar.core.schemas import InputSchema, InvalidValueError, Latitude, Longitude, Schema
from civar.geo.schemas import PlaceName
from civar.providers.phone_numbers import normalize_phone_number
from civar.providers.portfolio.schemas import PublicPortfolioItem
from civar.providers.weekly_hours import OpeningStatus, WeeklyHours

DUPLICATE_SERVICE = LocalizedText(
    tr="Her hizmeti bir kez ekleyebilirsin.", en="Add each service only once."
)


class OfferedServiceInput(InputSchema):
    service_id: ServiceId
    price_hint: str = Field("", max_length=60)


class ProviderProfileInput(InputSchema):
    bio: str = Field("", max_length=2000)
    experience_years: int | None = Field(None, ge=0, le=70, strict=True)
    phone: Annotated[str | None, AfterValidator(normalize_phone_number)] = Field(
        None, max_length=30
    )
    show_phone: bool = False
    base_lat: Latitude
    base_lng: Longitude
    base_address: str = Field("", max_length=200)
    # The nearest district, if omitted.
    province: PlaceName | None = None
    district: PlaceName | None = None
    radius_km: int = Field(10, ge=1, le=100, strict=True)
    # Unchanged if omitted, so that saving a form does not undo the switch.
    available_now: bool | None = None
    weekly_hours: WeeklyHours = Field(default_factory=dict)
    services: list[OfferedServiceInput] = Field(min_length=1, max_length=30)

    @field_validator("services")
    @classmethod
    def reject_duplicates(cls, services: list[OfferedServiceInput]) -> list[OfferedServiceInput]:
        if len({each.service_id for each in services}) < len(services):
            raise InvalidValueError(DUPLICATE_SERVICE)
        return services


class ProviderStatusUpdate(InputSchema):
    """An omitted field is unchanged."""

    available_now: bool | None = None
    is_paused: bool | None = None


class OfferedService(Schema):
    service: ServiceSummary
    price_hint: str


class SharedProfileFields(ProviderSummary):
    """The fields that every signed-in user may see."""

    created_at: datetime
    bio: str
    experience_years: int | None
    province: str
    district: str
    radius_km: int
    available_now: bool
    is_paused: bool
    weekly_hours: WeeklyHours
    opening_status: OpeningStatus | None
    services: list[OfferedService]
    # The counts of 1-star to 5-star reviews, in that order.
    star_counts: list[int]
    completed_job_count: int
    price_adherence_rate: float | None
    cancellation_rate: float | None


class OwnProviderProfile(SharedProfileFields):
    phone: str | None
    formatted_phone: str | None
    show_phone: bool
    base_lat: float
    base_lng: float
    base_address: str


class PublicProviderProfile(SharedProfileFields):
    phone: str | None = Field(None, exclude_if=lambda phone: phone is None)
    # The public position.
    lat: float
    lng: float
    # Both are null without a search center.
    distance_km: float | None
    is_in_range: bool | None
    is_favorite: bool
    portfolio: list[PublicPortfolioItem]
