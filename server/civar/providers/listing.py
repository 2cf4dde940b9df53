"""The derived columns that provider search reads."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from civar.catalog.loader import get_catalog
from civar.core.errors import NotFoundError
from civar.core.geometry import PROVIDER_GRID_DEGREES, convert_to_point, round_to_grid
from civar.models.provider import ProviderProfile
from civar.models.user import UserStatus


async def lock_profile(session: AsyncSession, provider_id: UUID) -> ProviderProfile | None:
    """Load a profile with its user and services, and lock it until the commit."""
    return await session.scalar(
        select(ProviderProfile)
        .where(ProviderProfile.user_id == provider_id)
        .options(selectinload(ProviderProfile.services))
        .with_for_update(key_share=True, of=ProviderProfile)
        .execution_options(populate_existing=True)
    )


async def lock_existing_profile(session: AsyncSession, provider_id: UUID) -> ProviderProfile:
    profile = await lock_profile(session, provider_id)
    if profile is None:
        raise NotFoundError
    return profile


def list_catalog_numbers(service_ids: list[UUID]) -> list[int]:
    catalog = get_catalog()
    services = [catalog.services[service_id] for service_id in service_ids]
    category_numbers = {catalog.categories[service.category_id].number for service in services}
    return sorted(category_numbers | {service.number for service in services})


def refresh_listing(profile: ProviderProfile) -> None:
    """Call after any change to the base, services, rating, pause or account status."""
    profile.public_lat = round_to_grid(profile.base_lat, PROVIDER_GRID_DEGREES)
    profile.public_lng = round_to_grid(profile.base_lng, PROVIDER_GRID_DEGREES)
    profile.search_position = list(convert_to_point(profile.public_lat, profile.public_lng))
    profile.catalog_numbers = list_catalog_numbers([each.service_id for each in profile.services])
    profile.search_rating = float(profile.rating_avg or 0)
    profile.is_listed = (
        profile.user.status is UserStatus.ACTIVE
        and bool(profile.services)
        and not profile.is_paused
    )
