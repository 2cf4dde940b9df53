from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.providers import select_visible_provider
from civar.core.errors import NotFoundError
from civar.core.geometry import calculate_distance_km
from civar.core.parameters import PROVIDER_ID, VIEWER_ID
from civar.models.provider import Favorite, ProviderProfile
from civar.models.user import User
from civar.providers.portfolio.service import list_published_items
from civar.providers.schemas import PublicProviderProfile
from civar.providers.summaries import collect_shared_fields


@cache
def select_profile() -> Select[*tuple[Any, ...]]:
    return (
        select_visible_provider(VIEWER_ID, PROVIDER_ID)
        .options(joinedload(ProviderProfile.services))
        .add_columns(
            exists().where(Favorite.customer_id == VIEWER_ID, Favorite.provider_id == PROVIDER_ID)
        )
    )


async def get_public_profile(
    session: AsyncSession, *, viewer: User, provider_id: UUID, lat: float | None, lng: float | None
) -> PublicProviderProfile:
    """Return the profile as customers see it, even to its owner."""
    parameters = {"viewer_id": viewer.id, "provider_id": provider_id}
    # The join repeats the profile for each of its services.
    row = (await session.execute(select_profile(), parameters)).unique().one_or_none()
    if row is None:
        raise NotFoundError
    profile, is_favorite = row

    distance_km = None
    if lat is not None and lng is not None:
        distance_km = calculate_distance_km(lat, lng, profile.public_lat, profile.public_lng)
    return PublicProviderProfile(
        **collect_shared_fields(profile),
        phone=profile.phone if profile.show_phone else None,
        lat=profile.public_lat,
        lng=profile.public_lng,
        distance_km=distance_km,
        is_in_range=None if distance_km is None else distance_km <= profile.radius_km,
        is_favorite=is_favorite,
        portfolio=await list_published_items(session, provider_id=provider_id),
    )
