"""The columns of a provider's listing, and their conversion to a response."""

from typing import Any

from sqlalchemy import ColumnElement, FromClause, Row, Select, literal_column, select, true

from civar.catalog.service import summarize_service
from civar.core.geometry import calculate_distance_km
from civar.models.provider import ProviderProfile, ProviderService
from civar.models.user import User
from civar.photos.urls import build_photo_url
from civar.search.schemas import ProviderListing, SearchCenter

PROFILE_COLUMNS = (
    ProviderProfile.user_id,
    ProviderProfile.verified,
    ProviderProfile.search_rating,
    ProviderProfile.rating_count,
    ProviderProfile.public_lat,
    ProviderProfile.public_lng,
    ProviderProfile.province,
    ProviderProfile.district,
    ProviderProfile.radius_km,
    (ProviderProfile.available_now & ProviderProfile.is_listed).label("is_available"),
)


def select_listings(
    profiles: FromClause, *service_conditions: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """Join `profiles`, which has `PROFILE_COLUMNS`, to the user and the first matching service."""
    first_service = (
        select(ProviderService.service_id, ProviderService.price_hint)
        .where(ProviderService.provider_id == profiles.c.user_id, *service_conditions)
        .order_by(ProviderService.sort_order)
        .limit(literal_column("1"))
        .lateral("first_service")
    )
    return (
        select(profiles, User.display_name, User.avatar_photo_id, first_service)
        .join_from(profiles, User, User.id == profiles.c.user_id)
        .join(first_service, true())
    )


def build_listing(row: Row[*tuple[Any, ...]], center: SearchCenter) -> ProviderListing:
    distance_km = calculate_distance_km(center.lat, center.lng, row.public_lat, row.public_lng)
    covers_center = distance_km <= row.radius_km
    return ProviderListing(
        id=row.user_id,
        display_name=row.display_name,
        avatar_url=build_photo_url(row.avatar_photo_id),
        verified=row.verified,
        rating_avg=row.search_rating or None,
        rating_count=row.rating_count,
        lat=row.public_lat,
        lng=row.public_lng,
        province=row.province,
        district=row.district,
        distance_km=round(distance_km, 3),
        covers_center=covers_center,
        available_now=row.is_available and covers_center,
        service=summarize_service(row.service_id),
        price_hint=row.price_hint,
    )
