from functools import cache

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.loading import load_one, lock_one
from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText
from civar.core.parameters import PROVIDER_ID
from civar.geo.places import Place
from civar.geo.service import locate_place
from civar.models.provider import ProviderProfile, ProviderService
from civar.models.user import User
from civar.providers.listing import lock_existing_profile, lock_profile, refresh_listing
from civar.providers.schemas import OwnProviderProfile, ProviderProfileInput, ProviderStatusUpdate
from civar.providers.summaries import build_own_profile

PHONE_REQUIRED = LocalizedText(
    tr="Müşterilerin arayabilmesi için numaranı yaz.",
    en="Enter your number so that customers can call you.",
)


@cache
def select_own_profile() -> Select[ProviderProfile]:
    return (
        select(ProviderProfile)
        .where(ProviderProfile.user_id == PROVIDER_ID)
        .options(joinedload(ProviderProfile.services))
    )


async def get_own_profile(session: AsyncSession, *, user: User) -> OwnProviderProfile:
    profile = await load_one(session, select_own_profile(), {"provider_id": user.id})
    return build_own_profile(profile)


async def save_profile(
    session: AsyncSession, *, user: User, values: ProviderProfileInput
) -> OwnProviderProfile:
    # A new profile has no row to lock, so the user's row serializes simultaneous first saves.
    await lock_one(session, select(User).where(User.id == user.id))
    profile = await lock_profile(session, user.id) or ProviderProfile(user=user, services=[])
    apply_profile_values(profile, values)
    session.add(profile)
    await session.flush()
    return build_own_profile(profile)


def apply_profile_values(profile: ProviderProfile, values: ProviderProfileInput) -> None:
    if values.show_phone and values.phone is None:
        raise InvalidFieldsError({"phone": PHONE_REQUIRED})
    place = locate_base(values)
    profile.bio = values.bio
    profile.experience_years = values.experience_years
    profile.phone = values.phone
    profile.show_phone = values.show_phone
    profile.base_lat = values.base_lat
    profile.base_lng = values.base_lng
    profile.base_address = values.base_address
    profile.province = place.province
    profile.district = place.district
    profile.radius_km = values.radius_km
    profile.weekly_hours = {day: hours.model_dump() for day, hours in values.weekly_hours.items()}
    if values.available_now is not None:
        profile.available_now = values.available_now
    profile.services = [
        ProviderService(service_id=each.service_id, price_hint=each.price_hint, sort_order=index)
        for index, each in enumerate(values.services)
    ]
    refresh_listing(profile)


def locate_base(values: ProviderProfileInput) -> Place:
    try:
        return locate_place(values.base_lat, values.base_lng, values.province, values.district)
    except InvalidFieldsError as error:
        if "lat" in error.field_errors:
            error.field_errors["baseLat"] = error.field_errors.pop("lat")
        raise


async def update_status(
    session: AsyncSession, *, user: User, update: ProviderStatusUpdate
) -> OwnProviderProfile:
    profile = await lock_existing_profile(session, user.id)
    if update.available_now is not None:
        profile.available_now = update.available_now
    if update.is_paused is not None:
        profile.is_paused = update.is_paused
    refresh_listing(profile)
    return build_own_profile(profile)
