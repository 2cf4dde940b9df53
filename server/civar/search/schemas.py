from pydantic import Field

from civar.accounts.summaries import ProviderSummary
from civar.catalog.schemas import CategoryId, ServiceId, ServiceSummary
from civar.core.schemas import Latitude, Longitude, Schema

MAX_RADIUS_KM = 100


class SearchCenter(Schema):
    lat: Latitude
    lng: Longitude


class SearchFilters(SearchCenter):
    radius: float = Field(default=10, gt=0, le=MAX_RADIUS_KM, description="In km.")
    category: CategoryId | None = None
    service: ServiceId | None = None
    min_rating: float | None = Field(default=None, ge=0, le=5)
    available_now: bool = False


class PagedSearchFilters(SearchFilters):
    cursor: str | None = Field(default=None, max_length=300)


class ProviderListing(ProviderSummary):
    """A provider as seen from a search center. `lat` and `lng` are the public position."""

    lat: float
    lng: float
    province: str
    district: str
    distance_km: float
    covers_center: bool = Field(description="The provider's own radius reaches the center.")
    available_now: bool = Field(description="The provider is available and covers the center.")
    service: ServiceSummary = Field(description="The provider's first service that matches.")
    price_hint: str


class Coverage(Schema):
    """The providers who would get a quote request as a lead."""

    count: int
    has_more: bool = Field(description="Counting stopped at `count`.")
    providers: list[ProviderListing] = Field(description="The nearest few.")
