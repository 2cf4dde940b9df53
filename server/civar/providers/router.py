from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentProvider, CurrentUser
from civar.core.runtime import DatabaseSession
from civar.core.schemas import Latitude, Longitude
from civar.providers import public_profile, service
from civar.providers.portfolio.router import router as portfolio_router
from civar.providers.schemas import (
    OwnProviderProfile,
    ProviderProfileInput,
    ProviderStatusUpdate,
    PublicProviderProfile,
)

router = APIRouter(tags=["providers"])
router.include_router(portfolio_router)


@router.get("/providers/{provider_id}")
async def get_provider(
    provider_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> PublicProviderProfile:
    return await public_profile.get_public_profile(
        session, viewer=user, provider_id=provider_id, lat=lat, lng=lng
    )


@router.get("/me/provider-profile")
async def get_own_provider_profile(
    user: CurrentProvider, session: DatabaseSession
) -> OwnProviderProfile:
    return await service.get_own_profile(session, user=user)


@router.put("/me/provider-profile")
async def save_provider_profile(
    values: ProviderProfileInput, user: CurrentProvider, session: DatabaseSession
) -> OwnProviderProfile:
    return await service.save_profile(session, user=user, values=values)


@router.patch("/me/provider-profile")
async def update_provider_status(
    update: ProviderStatusUpdate, user: CurrentProvider, session: DatabaseSession
) -> OwnProviderProfile:
    return await service.update_status(session, user=user, update=update)
