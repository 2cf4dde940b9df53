from fastapi import APIRouter

from civar.access.sessions import CurrentProvider
from civar.core.runtime import DatabaseSession
from civar.providers import service
from civar.providers.schemas import OwnProviderProfile, ProviderProfileInput, ProviderStatusUpdate

router = APIRouter(tags=["providers"])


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
