from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from civar.access.sessions import CurrentCustomer, CurrentUser
from civar.catalog.schemas import ServiceId
from civar.core.pagination import Cursor, Items, Page
from civar.core.runtime import DatabaseSession
from civar.core.schemas import Latitude, Longitude
from civar.search import favorites, service
from civar.search.schemas import (
    Coverage,
    PagedSearchFilters,
    ProviderListing,
    SearchCenter,
    SearchFilters,
)

router = APIRouter(tags=["search"])


@router.get("/providers")
async def search_providers(
    user: CurrentUser, session: DatabaseSession, filters: Annotated[PagedSearchFilters, Query()]
) -> Page[ProviderListing]:
    """List providers, nearest first."""
    return await service.search_providers(session, viewer_id=user.id, filters=filters)


@router.get("/providers/pins")
async def list_provider_pins(
    user: CurrentUser, session: DatabaseSession, filters: Annotated[SearchFilters, Query()]
) -> Items[ProviderListing]:
    """List the nearest 200 providers, for the map."""
    return await service.list_pins(session, viewer_id=user.id, filters=filters)


@router.get("/providers/coverage")
async def get_provider_coverage(
    user: CurrentUser,
    session: DatabaseSession,
    service_id: Annotated[ServiceId, Query(alias="service")],
    lat: Latitude,
    lng: Longitude,
) -> Coverage:
    return await service.get_coverage(
        session, service_id=service_id, lat=lat, lng=lng, customer_id=user.id
    )


@router.get("/me/favorites")
async def list_favorites(
    user: CurrentUser,
    session: DatabaseSession,
    lat: Latitude,
    lng: Longitude,
    cursor: Cursor = None,
) -> Page[ProviderListing]:
    """List the user's favorites, newest first, with distances from `lat` and `lng`."""
    return await favorites.list_favorites(
        session, customer_id=user.id, center=SearchCenter(lat=lat, lng=lng), cursor=cursor
    )


@router.get("/me/favorites/ids")
async def list_favorite_ids(user: CurrentUser, session: DatabaseSession) -> Items[UUID]:
    return await favorites.list_favorite_ids(session, customer_id=user.id)


@router.put("/me/favorites/{provider_id}", status_code=HTTPStatus.NO_CONTENT)
async def add_favorite(user: CurrentCustomer, session: DatabaseSession, provider_id: UUID) -> None:
    await favorites.add_favorite(session, customer_id=user.id, provider_id=provider_id)


@router.delete("/me/favorites/{provider_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_favorite(user: CurrentUser, session: DatabaseSession, provider_id: UUID) -> None:
    await favorites.remove_favorite(session, customer_id=user.id, provider_id=provider_id)
