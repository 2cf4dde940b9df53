from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.geometry import QUOTE_REQUEST_GRID_DEGREES, round_to_grid
from civar.core.pagination import PAGE_SIZE, Items, Page, decode_cursor, encode_cursor
from civar.search.listings import build_listing
from civar.search.queries import fetch_nearest_providers
from civar.search.schemas import (
    MAX_RADIUS_KM,
    Coverage,
    PagedSearchFilters,
    ProviderListing,
    SearchFilters,
)

MAX_PIN_COUNT = 200
MAX_COVERAGE_COUNT = 50
COVERAGE_SAMPLE_SIZE = 5


async def search_providers(
    session: AsyncSession, *, viewer_id: UUID, filters: PagedSearchFilters
) -> Page[ProviderListing]:
    rows = await fetch_nearest_providers(
        session,
        filters=filters,
        viewer_id=viewer_id,
        row_limit=PAGE_SIZE + 1,
        after=decode_cursor(filters.cursor, (float, UUID)) if filters.cursor else None,
    )
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor((last_row.chord_km, last_row.user_id))
    items = [build_listing(row, filters) for row in rows[:PAGE_SIZE]]
    return Page[ProviderListing](items=items, next_cursor=next_cursor)


async def list_pins(
    session: AsyncSession, *, viewer_id: UUID, filters: SearchFilters
) -> Items[ProviderListing]:
    rows = await fetch_nearest_providers(
        session, filters=filters, viewer_id=viewer_id, row_limit=MAX_PIN_COUNT
    )
    return Items[ProviderListing](items=[build_listing(row, filters) for row in rows])


def build_coverage_filters(
    *, service_id: UUID, lat: float, lng: float, available_only: bool = False
) -> SearchFilters:
    """Center on the quote request's public position, as `is_lead_of` does."""
    return SearchFilters(
        lat=round_to_grid(lat, QUOTE_REQUEST_GRID_DEGREES),
        lng=round_to_grid(lng, QUOTE_REQUEST_GRID_DEGREES),
        radius=MAX_RADIUS_KM,
        service=service_id,
        available_now=available_only,
    )


async def find_covering_provider_ids(
    session: AsyncSession,
    *,
    service_id: UUID,
    lat: float,
    lng: float,
    customer_id: UUID,
    limit: int,
    available_only: bool = False,
) -> list[UUID]:
    """Return the nearest listed providers for whom a quote request at this position is a lead."""
    filters = build_coverage_filters(
        service_id=service_id, lat=lat, lng=lng, available_only=available_only
    )
    rows = await fetch_nearest_providers(
        session, filters=filters, viewer_id=customer_id, row_limit=limit, requires_coverage=True
    )
    return [row.user_id for row in rows]


async def get_coverage(
    session: AsyncSession, *, service_id: UUID, lat: float, lng: float, customer_id: UUID
) -> Coverage:
    filters = build_coverage_filters(service_id=service_id, lat=lat, lng=lng)
    rows = await fetch_nearest_providers(
        session,
        filters=filters,
        viewer_id=customer_id,
        row_limit=MAX_COVERAGE_COUNT + 1,
        requires_coverage=True,
    )
    return Coverage(
        count=min(len(rows), MAX_COVERAGE_COUNT),
        has_more=len(rows) > MAX_COVERAGE_COUNT,
        providers=[build_listing(row, filters) for row in rows[:COVERAGE_SAMPLE_SIZE]],
    )
